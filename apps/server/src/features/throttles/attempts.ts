import { createHash } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import { refuse } from '../../refusal';
import { fromNow, MINUTE, now } from '../../time';

// Counts are in the database, so that they hold across servers and restarts. They change inside
// writes, which take turns, so parallel attempts cannot slip under a limit.
const WINDOW_MS = 5 * MINUTE;

/** Wrong guesses in a window, for one account from one address. */
const GUESSES = {
  password: 10,
  passwordOnKnownDevice: 10,
  ownPassword: 10,
  joinCode: 10,
  teacherCode: 50,
};

/** An account gets this many times as many from all addresses, so that one cannot lock it. */
const FROM_ALL_ADDRESSES = 10;

/**
 * A whole school shares an address, so no count shuts it out. Past this many wrong guesses, which
 * typos do not reach, each account there merely gets fewer.
 */
const SUSPECT_ADDRESS = 1000;
const GUESSES_WHEN_SUSPECT = 3;

/** Uses in a window. */
const USES = { signUp: 3000, supportBySender: 10, supportByStrangers: 1000 };

export interface Guesser {
  secret: keyof typeof GUESSES;
  by: string;
  address: string;
}

/** Hashed, since a password is sometimes typed where the e-mail address belongs. */
const keyOf = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

const keysOf = ({ secret, by, address }: Guesser): string[] => [
  keyOf(secret, 'from', address),
  keyOf(secret, 'by', by, address),
  keyOf(secret, 'by', by),
];

/** A window that ends too far ahead was opened while the clock was fast. */
const lapsed = (): RawBuilder<boolean> =>
  sql`(throttles."resetAt" not between ${now()} and ${fromNow(2 * WINDOW_MS)})`;

async function addOne(db: Db, keys: string[]): Promise<number[]> {
  const rows = await db
    .insertInto('throttles')
    .values(keys.map((key) => ({ key, count: 1, resetAt: fromNow(WINDOW_MS) })))
    .onConflict((conflict) => {
      const over = lapsed();
      return conflict.column('key').doUpdateSet({
        count: sql`case when ${over} then 1 else throttles.count + 1 end`,
        resetAt: sql`case when ${over} then excluded."resetAt" else throttles."resetAt" end`,
      });
    })
    .returning('count')
    .execute();
  return rows.map(({ count }) => count);
}

/** Refuses someone who is out of guesses. Only inside a write is the answer final. */
export async function checkGuesses(db: Db, guesser: Guesser): Promise<void> {
  const keys = keysOf(guesser);
  const open = db
    .selectFrom('throttles')
    .selectAll()
    .where(sql<boolean>`not ${lapsed()}`);
  const rows = await open.where('key', 'in', keys).execute();
  const [fromAddress = 0, fromHere = 0, fromAnywhere = 0] = keys.map(
    (key) => rows.find((row) => row.key === key)?.count,
  );
  const usual = GUESSES[guesser.secret];
  const allowed = fromAddress >= SUSPECT_ADDRESS ? GUESSES_WHEN_SUSPECT : usual;
  if (fromHere >= allowed || fromAnywhere >= usual * FROM_ALL_ADDRESSES) refuse('throttled');
}

/**
 * Runs `guess` unless too many have failed, and counts it if it gives nothing. Refuse a wrong guess
 * only after the write, since a refusal inside it would undo the count.
 */
export async function limitGuesses<Found>(
  { db }: Write,
  guesser: Guesser,
  guess: () => Found | Promise<Found>,
): Promise<Found> {
  await checkGuesses(db, guesser);
  const found = await guess();
  if (!found) await addOne(db, keysOf(guesser));
  return found;
}

export async function countUse({ db }: Write, use: keyof typeof USES, by: string): Promise<void> {
  const [count = 0] = await addOne(db, [keyOf(use, by)]);
  if (count > USES[use]) refuse('throttled');
}

export async function forgetLapsedThrottles(db: Db): Promise<void> {
  await db.deleteFrom('throttles').where(lapsed()).execute();
}
