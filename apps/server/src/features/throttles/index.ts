import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { refuse } from '../../refusal';
import { fromNow, MINUTE, now } from '../../time';

// Counts are in the database, so that they hold across servers and restarts.
const WINDOW_MS = 5 * MINUTE;

/** Wrong guesses in a window, for one account from one address. */
const GUESSES = {
  password: 10,
  passwordOnKnownDevice: 10,
  ownPassword: 10,
  joinCode: 10,
  teacherCode: 50,
};

/** Times as many for one account from all addresses, so that no one address can lock it. */
const FROM_ALL_ADDRESSES = 10;

/**
 * A whole school shares an address, so no count shuts it out. Past this many wrong guesses, which
 * typos do not reach, each account there merely gets fewer.
 */
const SUSPECT_ADDRESS = 1000;
const GUESSES_WHEN_SUSPECT = 3;

/** Uses in a window from one address. */
const USES = { signUp: 3000, support: 200 };

/** Hashed, since a password is sometimes typed where the e-mail address belongs. */
const keyOf = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

/** Adds one in a single statement, so that parallel attempts cannot slip under a limit. */
async function count(db: Db, key: string): Promise<number> {
  const lapsed = sql`throttles."resetAt" <= ${now()}`;
  const row = await db
    .insertInto('throttles')
    .values({ key, count: 1, resetAt: fromNow(WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else throttles.count + 1 end`,
        resetAt: sql`case when ${lapsed} then excluded."resetAt" else throttles."resetAt" end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return row.count;
}

async function uncount(db: Db, key: string): Promise<void> {
  const update = db.updateTable('throttles').set((eb) => ({ count: eb('count', '-', 1) }));
  await update.where('key', '=', key).where('count', '>', 0).execute();
}

/** Runs `guess` unless too many have failed. Only a guess that gives nothing stays counted. */
export async function limitGuesses<Found>(
  db: Db,
  { secret, by, address }: { secret: keyof typeof GUESSES; by: string; address: string },
  guess: () => Promise<Found>,
): Promise<Found> {
  const counted: string[] = [];
  const add = (key: string): Promise<number> => (counted.push(key), count(db, key));
  let wrong = false;
  try {
    const suspect = (await add(keyOf(secret, 'from', address))) > SUSPECT_ADDRESS;
    const allowed = suspect ? GUESSES_WHEN_SUSPECT : GUESSES[secret];
    if ((await add(keyOf(secret, 'by', by, address))) > allowed) refuse('throttled');
    if ((await add(keyOf(secret, 'by', by))) > GUESSES[secret] * FROM_ALL_ADDRESSES) {
      refuse('throttled');
    }
    const found = await guess();
    wrong = !found;
    return found;
  } finally {
    if (!wrong) for (const key of counted) await uncount(db, key);
  }
}

export async function limitUses(db: Db, action: keyof typeof USES, address: string): Promise<void> {
  if ((await count(db, keyOf(action, address))) > USES[action]) refuse('throttled');
}

export async function forgetLapsedThrottles(db: Db): Promise<void> {
  await db.deleteFrom('throttles').where('resetAt', '<=', now()).execute();
}
