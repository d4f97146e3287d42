import { afterAll } from 'vitest';
import { filesOf } from '../features/materials';
import { ApiRefusal } from './client';
import { startTestServer, type TestServer } from './start';
import { storedFiles } from './storage';

/** One server for a Vitest file, closed after its last test. */
export async function serverForFile(settings?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(settings);
  afterAll(() => server.close());
  return server;
}

/** The code that a call is refused with, or `ok`. */
export function outcome(reply: Promise<unknown>) {
  return reply.then(
    () => 'ok',
    (error) => (error instanceof ApiRefusal ? error.code : Promise.reject(error)),
  );
}

export const inMs = (ms: number) => new Date(Date.now() + ms).toISOString();
export const HOUR = 3_600_000;
export const quiz = { kind: 'quiz', title: 'Cells', date: '2027-01-04', maxScore: 20 } as const;

/** Stored files that no material refers to. */
export async function strayFiles({ services, settings }: TestServer) {
  const names = await storedFiles(settings);
  const live = services.db.selectFrom('materials').selectAll().where('deleted', '=', false);
  const wanted = (await live.execute()).flatMap(filesOf);
  return names.filter((name) => !wanted.includes(name));
}
