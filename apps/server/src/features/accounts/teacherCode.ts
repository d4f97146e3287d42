import type { FastifyRequest } from 'fastify';
import type { Context, Handlers } from '../../http/handler';
import { refuse } from '../../refusal';
import type { Services } from '../../services';
import { digest } from '../../tokens';
import { limitGuesses } from '../throttles';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1]?)$/i;
/** What the Android emulator calls its host's loopback. */
const EMULATOR_HOST = '10.0.2.2';
const PROXY_HEADER = /^(x-forwarded-.*|forwarded|via|x-real-ip)$/;

function namesLoopback(url: string): boolean {
  const host = URL.canParse(url) ? new URL(url).hostname : '';
  return LOOPBACK.test(host) || host === EMULATOR_HOST;
}

/** A proxy that adds no header still shows in the address that was typed, or speaks HTTP/1.0. */
function cameThroughProxy({ headers, raw }: FastifyRequest): boolean {
  const typed = [`http://${headers.host}`, headers.origin].filter((url) => url !== undefined);
  return (
    Object.keys(headers).some((name) => PROXY_HEADER.test(name)) ||
    !typed.every(namesLoopback) ||
    raw.httpVersion === '1.0'
  );
}

/** Whether even a request from this machine, through no proxy, needs the code. */
export const alwaysNeedsTeacherCode = ({ teacherCode, host }: Services['settings']): boolean =>
  teacherCode !== undefined || !LOOPBACK.test(host);

/** The one in the settings, or else the one that was made with the database. */
export async function readTeacherCode({
  db,
  settings,
}: Pick<Services, 'db' | 'settings'>): Promise<string> {
  if (settings.teacherCode) return settings.teacherCode;
  const school = await db.selectFrom('school').select('teacherCode').executeTakeFirstOrThrow();
  return school.teacherCode;
}

const tidy = (code = ''): string => code.normalize('NFKC').replace(/\s/g, '').toLowerCase();

export async function checkTeacherCode(context: Context<'signUp'>): Promise<void> {
  const { transact, settings, body, request } = context;
  if (!alwaysNeedsTeacherCode(settings) && !cameThroughProxy(request)) return;
  const typed = tidy(body.teacherCode) || refuse('teacherCodeRequired');
  const right = digest(typed) === digest(tidy(await readTeacherCode(context)));
  const guesser = { secret: 'teacherCode', by: request.ip, address: request.ip } as const;
  if (!(await transact((write) => limitGuesses(write, guesser, () => right)))) {
    refuse('teacherCodeWrong');
  }
}

export const getTeacherCode: Handlers['getTeacherCode'] = async (context) => {
  if (context.viewer.role !== 'teacher') refuse('forbidden');
  return { teacherCode: await readTeacherCode(context) };
};
