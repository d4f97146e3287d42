import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { Db, Row } from '../../db/schema';
import type { Context } from '../../http/handler';
import { refuse } from '../../refusal';
import { checkGuesses, limitGuesses, type Guesser } from '../throttles';

/** Hashing shares Node's four worker threads with files and gzip, so it gets only two of them. */
const inTurn = pLimit(2);

/** Argon2id, at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => inTurn(() => hash(password));

let decoy: Promise<string> | undefined;

/**
 * The first of `accounts` that has this password. It takes as long without an account as with one,
 * so timing tells nobody which addresses exist. The caller counts the guess with `limitGuesses`.
 */
export function findByPassword<Account extends Pick<Row<'users'>, 'passwordHash'>>(
  db: Db,
  guesser: Guesser,
  accounts: Account[],
  password: string,
): Promise<Account | undefined> {
  return inTurn(async () => {
    // Checked in its turn, so that a flood of guesses at one account costs few hashes.
    await checkGuesses(db, guesser);
    if (accounts.length === 0) await verify(await (decoy ??= hash(randomUUID())), password);
    for (const account of accounts) {
      if (account.passwordHash && (await verify(account.passwordHash, password))) return account;
    }
    return undefined;
  });
}

/** Guesses are counted against one password, so a new one lifts the throttle. */
export const guessedAt = (name: string, account?: Pick<Row<'users'>, 'passwordHash'>): string =>
  account?.passwordHash ?? name;

/** For actions that someone at an unlocked device must not be able to take. Any of `passwords` will do. */
export async function confirmPassword(
  { db, transact, viewer, request }: Context<'changePassword' | 'deleteAccount'>,
  ...passwords: string[]
): Promise<void> {
  const by = guessedAt(viewer.id, viewer);
  const guesser = { secret: 'ownPassword', by, address: request.ip } as const;
  let right: typeof viewer | undefined;
  for (const password of passwords) right ??= await findByPassword(db, guesser, [viewer], password);
  if (!(await transact((write) => limitGuesses(write, guesser, () => right)))) {
    refuse('wrongPassword');
  }
}
