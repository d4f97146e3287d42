import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Viewer } from '../../http/handler';
import type { Db } from '../../db/schema';
import { refuse } from '../../refusal';
import { limitGuesses } from '../throttles';

/** Argon2id, at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

let decoy: Promise<string> | undefined;

/** Takes as long without an account as with one, so timing tells nobody which addresses exist. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await (decoy ??= hashPassword(randomUUID()))), password);
}

/** For actions that someone at an unlocked device must not be able to take. */
export async function confirmPassword(
  db: Db,
  viewer: Viewer,
  address: string,
  password: string,
): Promise<void> {
  const guesser = { secret: 'ownPassword', by: viewer.id, address } as const;
  const right = await limitGuesses(db, guesser, () =>
    passwordMatches(viewer.passwordHash, password),
  );
  if (!right) refuse('wrongPassword');
}
