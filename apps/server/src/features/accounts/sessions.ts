import { randomUUID } from 'node:crypto';
import { precompiled } from '../../db/precompiled';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Viewer } from '../../http/handler';
import { DAY, fromNow, isoTime, now } from '../../time';
import { digest, familyOf, firstRefreshToken, type TokenSigner } from '../../tokens';

/** How long a sign-in lasts unused: past a summer holiday. */
export const SESSION_MS = 180 * DAY;

export interface Session {
  sessionId: string;
  refreshToken: string;
}

const userOfSession = precompiled((db, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select((eb) => eb.selectFrom('clock').select('ms').$asScalar().as('clock'))
    .select((eb) => eb.selectFrom('clock').select('epoch').$asScalar().as('epoch'))
    .where('sessions.id', '=', sessionId),
);

/** Looked up on every request, so that a sign-out holds at once, on every server. */
export async function findViewer(db: Db, sessionId: string): Promise<Viewer | undefined> {
  const [row] = await userOfSession(db, sessionId);
  return row && !row.disabled
    ? Object.assign(row, { sessionId, asOf: isoTime(row.clock) })
    : undefined;
}

/** Past `most` sign-ins, the one unused for longest ends. */
export async function startSession(write: Write, userId: string, most: number): Promise<Session> {
  const own = write.db.selectFrom('sessions').select('id').where('userId', '=', userId);
  const others = await own.orderBy('expiresAt', 'desc').execute();
  for (const { id } of others.slice(most - 1)) await endSession(write, { id, userId });

  const session = { sessionId: randomUUID(), refreshToken: firstRefreshToken() };
  await write.db
    .insertInto('sessions')
    .values({
      id: session.sessionId,
      userId,
      familyHash: digest(familyOf(session.refreshToken)),
      tokenHash: digest(session.refreshToken),
      expiresAt: fromNow(SESSION_MS),
    })
    .execute();
  return session;
}

export function findSession(db: Db, refreshToken: string): Promise<Row<'sessions'> | undefined> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('familyHash', '=', digest(familyOf(refreshToken)))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
}

/**
 * Until its successor is used, a token gives that same successor again: refreshes can race, and
 * replies get lost. After that only a thief holds it, so it ends the sign-in and gives `null`.
 */
export async function rotateToken(
  write: Write,
  signer: TokenSigner,
  session: Row<'sessions'>,
  presented: string,
): Promise<Session | null> {
  const refreshToken = signer.successor(presented);
  const tokenHash = digest(refreshToken);
  if (session.tokenHash !== digest(presented) && session.tokenHash !== tokenHash) {
    await endSession(write, session);
    return null;
  }
  await write.db
    .updateTable('sessions')
    .set({ tokenHash, expiresAt: fromNow(SESSION_MS) })
    .where('id', '=', session.id)
    .execute();
  return { sessionId: session.id, refreshToken };
}

export async function endSession(
  write: Write,
  { id, userId }: { id: string; userId: string },
): Promise<void> {
  await write.db.deleteFrom('sessions').where('id', '=', id).execute();
  write.disconnect(userId, id);
}

/** Ends a user's sign-ins, bar the one to keep, and closes all their sockets. */
export async function endSessions(write: Write, userId: string, keep = ''): Promise<void> {
  const own = write.db.deleteFrom('sessions').where('userId', '=', userId);
  await own.where('id', '!=', keep).execute();
  write.disconnect(userId);
}

export async function forgetExpiredSessions(db: Db): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
}
