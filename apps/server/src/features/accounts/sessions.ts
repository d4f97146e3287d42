import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Viewer } from '../../http/handler';
import type { Limits } from '../../settings';
import { fromNow, isoTime } from '../../time';
import { digest, familyOf, firstRefreshToken } from '../../tokens';
import { expiryTime } from './expiry';

export interface Session {
  sessionId: string;
  refreshToken: string;
}

/** Looked up on every request, so that a sign-out holds at once, on every server. */
export async function findViewer(db: Db, sessionId: string): Promise<Viewer | undefined> {
  // Plain SQL, since building it would cost more than running it.
  const { rows } = await sql<Row<'users'> & { clock: number; epoch: string }>`
    select users.*, clock.ms as clock, clock.epoch from sessions, users, clock
    where sessions.id = ${sessionId} and users.id = sessions."userId"`.execute(db);
  const [row] = rows;
  return row && !row.disabled
    ? Object.assign(row, { sessionId, asOf: isoTime(row.clock) })
    : undefined;
}

/** Past the limit on sign-ins, the one unused for longest ends. */
export async function startSession(
  write: Write,
  userId: string,
  lifetimeMs: number,
  { signInsPerUser }: Limits,
): Promise<Session> {
  const own = write.db.selectFrom('sessions').select('id').where('userId', '=', userId);
  const others = await own.orderBy('expiresAt', 'desc').execute();
  for (const { id } of others.slice(signInsPerUser - 1)) await endSession(write, { id, userId });

  const session = { sessionId: randomUUID(), refreshToken: firstRefreshToken() };
  await write.db
    .insertInto('sessions')
    .values({
      id: session.sessionId,
      userId,
      familyHash: digest(familyOf(session.refreshToken)),
      tokenHash: digest(session.refreshToken),
      expiresAt: fromNow(lifetimeMs),
    })
    .execute();
  return session;
}

export async function findSession(
  db: Db,
  refreshToken: string,
): Promise<Row<'sessions'> | undefined> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('familyHash', '=', digest(familyOf(refreshToken)))
    .where('expiresAt', '>', await expiryTime(db))
    .executeTakeFirst();
}

/**
 * Until its successor is used, a token gives that same successor again: refreshes can race, and
 * replies get lost. After that only a thief holds it, so it ends the sign-in and gives `null`.
 */
export async function rotateToken(
  write: Write,
  session: Row<'sessions'>,
  { token: presented, successor: refreshToken }: { token: string; successor: string },
  lifetimeMs: number,
): Promise<Session | null> {
  const tokenHash = digest(refreshToken);
  if (session.tokenHash !== digest(presented) && session.tokenHash !== tokenHash) {
    await endSession(write, session);
    return null;
  }
  await write.db
    .updateTable('sessions')
    .set({ tokenHash, expiresAt: fromNow(lifetimeMs) })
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

/** Ends a user's sign-ins, all but `exceptId`, and closes all their sockets. */
export async function endSessions(write: Write, userId: string, exceptId = ''): Promise<void> {
  const own = write.db.deleteFrom('sessions').where('userId', '=', userId);
  await own.where('id', '!=', exceptId).execute();
  write.disconnect(userId);
}
