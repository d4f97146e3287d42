import { randomUUID } from 'node:crypto';
import type { Tokens } from '@textbook/contract';
import type { Row } from '../../db/schema';
import type { Handlers } from '../../http/handler';
import { refuse } from '../../refusal';
import { countUse, limitGuesses, type Guesser } from '../throttles';
import { knownDevice, rememberDevice } from './knownDevices';
import { findByPassword, guessedAt, hashPassword } from './passwords';
import { endSession, findSession, rotateToken, startSession, type Session } from './sessions';
import { checkTeacherCode } from './teacherCode';
import { handOverTokens, heldToken, lifetimeOf, takeBackToken, type Exchange } from './transport';
import { findByEmail, users } from './user';

function admit(exchange: Exchange, user: Row<'users'>, session: Session): Tokens {
  rememberDevice(exchange, user);
  return handOverTokens(exchange, user, session);
}

export const signUp: Handlers['signUp'] = async (context) => {
  const { transact, settings, body, request } = context;
  if (body.role === 'teacher') await checkTeacherCode(context);
  await transact((write) => countUse(write, 'signUp', request.ip));
  const passwordHash = await hashPassword(body.password);

  const { user, session } = await transact(async (write) => {
    if ((await findByEmail(write.db, body.email)).length > 0) refuse('emailTaken');
    const user = await users.put(write, {
      id: randomUUID(),
      email: body.email.normalize('NFC'),
      passwordHash,
      displayName: body.displayName,
      role: body.role,
      pushEnabled: true,
      schoolName: null,
      disabled: false,
      createdAt: write.now,
    });
    return {
      user,
      session: await startSession(write, user.id, lifetimeOf(context), settings.limits),
    };
  });
  return admit(context, user, session);
};

export const signIn: Handlers['signIn'] = async (context) => {
  const { db, transact, settings, body, request } = context;
  const accounts = await findByEmail(db, body.email);
  const deviceId = accounts[0] && knownDevice(context, accounts[0]);
  const by = guessedAt(body.email.normalize('NFC'), accounts[0]);
  const guesser: Guesser = deviceId
    ? { secret: 'passwordOnKnownDevice', by, address: deviceId }
    : { secret: 'password', by, address: request.ip };
  const checked = await findByPassword(db, guesser, accounts, body.password);

  const admitted = await transact((write) =>
    limitGuesses(write, guesser, async () => {
      if (!checked) return undefined;
      // The password may have been changed while it was being checked.
      const current = await findByEmail(write.db, body.email);
      const user = current.find(({ passwordHash }) => passwordHash === checked.passwordHash);
      if (!user) return undefined;
      if (user.disabled) refuse('accountDisabled');
      return {
        user,
        session: await startSession(write, user.id, lifetimeOf(context), settings.limits),
      };
    }),
  );
  return admitted ? admit(context, admitted.user, admitted.session) : refuse('wrongCredentials');
};

export const refresh: Handlers['refresh'] = async (context) => {
  const token = heldToken(context) ?? refuse('unauthenticated');
  const { user, session } = await context.transact(async (write) => {
    const held = (await findSession(write.db, token)) ?? refuse('unauthenticated');
    const owner = write.db.selectFrom('users').selectAll().where('id', '=', held.userId);
    const user = await owner.executeTakeFirstOrThrow();
    const successor = context.signer.successor(token);
    return {
      user,
      session: await rotateToken(write, held, { token, successor }, lifetimeOf(context)),
    };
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
