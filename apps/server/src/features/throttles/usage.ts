import { sql } from 'kysely';
import type { Write } from '../../db/writer';
import { refuse } from '../../refusal';
import type { Limits } from '../../settings';
import { MINUTE } from '../../time';

/**
 * Counts a new comment or message, in one query. Each puts its sender in debt for a while, and one
 * that goes past a burst's worth of debt is refused, which undoes its count.
 */
export async function limitSending({ db }: Write, userId: string, limits: Limits): Promise<void> {
  const now = Date.now();
  const cost = Math.floor(MINUTE / limits.sendsPerMinute);
  const ceiling = now + cost * limits.sendsInBurst;
  const held = sql.ref('usage.sendDebtUntil');
  // A debt far past the ceiling was run up while the clock was fast.
  const stands = sql`${held} between ${now} and ${ceiling + MINUTE}`;
  const { sendDebtUntil } = await db
    .insertInto('usage')
    .values({ userId, sendDebtUntil: now + cost })
    .onConflict((old) =>
      old.column('userId').doUpdateSet({
        sendDebtUntil: sql`case when ${stands} then ${held} else ${now} end + ${cost}`,
      }),
    )
    .returning('sendDebtUntil')
    .executeTakeFirstOrThrow();
  if (sendDebtUntil > ceiling) refuse('sendingTooFast');
}

/** Keeps the size of an account's personal records. A write that makes them smaller always passes. */
export async function limitPersonalBytes(
  { db }: Write,
  userId: string,
  growth: number,
  limits: Limits,
): Promise<void> {
  if (growth === 0) return;
  const { personalBytes } = await db
    .insertInto('usage')
    .values({ userId, personalBytes: growth })
    .onConflict((old) =>
      old.column('userId').doUpdateSet((eb) => ({
        personalBytes: eb('usage.personalBytes', '+', growth),
      })),
    )
    .returning('personalBytes')
    .executeTakeFirstOrThrow();
  if (growth > 0 && personalBytes > limits.personalBytesPerUser) refuse('personalDataFull');
}
