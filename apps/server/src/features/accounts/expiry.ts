import type { Db } from '../../db/schema';
import { DAY, MINUTE, now } from '../../time';

// A clock that jumps a year ahead would find every sign-in expired. So after a jump, sign-ins are
// judged by the last trusted time, until the clock is corrected or has held for some days.

/** How long a sign-in lasts unused. It must outlast a summer holiday. */
export const SESSION_MS = 180 * DAY;

export const SWEEP_INTERVAL_MS = 10 * MINUTE;
const MAX_JUMP_MS = DAY;
const SWEEPS_TO_TRUST = (7 * DAY) / SWEEP_INTERVAL_MS;

const hasJumped = (trustedTime: string): boolean =>
  Date.now() - Date.parse(trustedTime) > MAX_JUMP_MS;

/** Sign-ins, and deleted comments' texts, that expire at or before this time are over. */
export async function expiryTime(db: Db): Promise<string> {
  const { trustedTime } = await db.selectFrom('school').selectAll().executeTakeFirstOrThrow();
  return hasJumped(trustedTime) ? trustedTime : now();
}

export async function forgetExpiredSessions(db: Db): Promise<void> {
  const { trustedTime, clockDoubts } = await db
    .selectFrom('school')
    .selectAll()
    .executeTakeFirstOrThrow();
  if (hasJumped(trustedTime) && clockDoubts < SWEEPS_TO_TRUST) {
    await db
      .updateTable('school')
      .set({ clockDoubts: clockDoubts + 1 })
      .execute();
    return;
  }
  await db.updateTable('school').set({ trustedTime: now(), clockDoubts: 0 }).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
}
