import { randomUUID } from 'node:crypto';
import type { Tokens } from '@textbook/contract';
import type { Db, Row } from '../../db/schema';
import type { Context, Handlers } from '../../http/handler';
import { refuse } from '../../refusal';
import { limitGuesses, limitUses } from '../throttles';
import { knownDevice, rememberDevice } from './knownDevices';
import { hashPassword, passwordMatches } from './passwords';
import { endSession, findSession, rotateToken, startSession, type Session } from './sessions';
import { digest } from '../../tokens';
import { handOverTokens, heldToken, takeBackToken, type Exchange } from './transport';

function findByEmail(db: Db, email: string): Promise<Row<'users'> | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

function admit(exchange: Exchange, user: Row<'users'>, session: Session): Tokens {
  rememberDevice(exchange, user);
  return handOverTokens(exchange, user, session);
}

const tidyCode = (code = ''): string => code.normalize('NFKC').replace(/\s/g, '').toLowerCase();

async function checkTeacherCode({ db, settings, body, request }: Context<'signUp'>): Promise<void> {
  if (body.role !== 'teacher' || !settings.teacherCode) return;
  const typed = tidyCode(body.teacherCode) || refuse('teacherCodeRequired');
  const guesser = { secret: 'teacherCode', by: request.ip, address: request.ip } as const;
  const matches = async (): Promise<boolean> =>
    digest(typed) === digest(tidyCode(settings.teacherCode));
  if (!(await limitGuesses(db, guesser, matches))) refuse('teacherCodeWrong');
}

export const signUp: Handlers['signUp'] = async (context) => {
  const { db, transact, settings, body, request } = context;
  await checkTeacherCode(context);
  await limitUses(db, 'signUp', request.ip);
  const passwordHash = await hashPassword(body.password);

  const { user, session } = await transact(async (write) => {
    if (await findByEmail(write.db, body.email)) refuse('emailTaken');
    const user = {
      id: randomUUID(),
      email: body.email,
      passwordHash,
      displayName: body.displayName,
      role: body.role,
      pushEnabled: true,
      disabled: false,
      createdAt: write.stamp,
      stamp: write.stamp,
      activityStamp: write.stamp,
    };
    await write.db.insertInto('users').values(user).execute();
    return { user, session: await startSession(write, user.id, settings.limits.signInsPerUser) };
  });
  return admit(context, user, session);
};

export const signIn: Handlers['signIn'] = async (context) => {
  const { db, transact, settings, body, request } = context;
  const account = await findByEmail(db, body.email);
  const deviceId = account && knownDevice(context, account);
  const guesser = deviceId
    ? ({ secret: 'passwordOnKnownDevice', by: body.email, address: deviceId } as const)
    : ({ secret: 'password', by: body.email, address: request.ip } as const);
  const checkedHash = await limitGuesses(
    db,
    guesser,
    async () =>
      (await passwordMatches(account?.passwordHash, body.password)) && account?.passwordHash,
  );
  if (!checkedHash) refuse('wrongCredentials');

  const { user, session } = await transact(async (write) => {
    // The password may have been changed while it was being checked.
    const user = await findByEmail(write.db, body.email);
    if (user?.passwordHash !== checkedHash) refuse('wrongCredentials');
    if (user.disabled) refuse('accountDisabled');
    return { user, session: await startSession(write, user.id, settings.limits.signInsPerUser) };
  });
  return admit(context, user, session);
};

export const refresh: Handlers['refresh'] = async (context) => {
  const token = heldToken(context) ?? refuse('unauthenticated');
  const { user, session } = await context.transact(async (write) => {
    const held = (await findSession(write.db, token)) ?? refuse('unauthenticated');
    const owner = write.db.selectFrom('users').selectAll().where('id', '=', held.userId);
    const user = await owner.executeTakeFirstOrThrow();
    return { user, session: await rotateToken(write, context.signer, held, token) };
  });
  // Refused only now, since a refusal inside the write would undo the ending of the sign-in.
  if (!session || user.disabled) refuse('unauthenticated');
  return admit(context, user, session);
};

export const signOut: Handlers['signOut'] = async (context) => {
  const session = await findSession(context.db, heldToken(context) ?? '');
  if (session) await context.transact((write) => endSession(write, session));
  takeBackToken(context);
};
