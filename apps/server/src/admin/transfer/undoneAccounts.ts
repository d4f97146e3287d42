import { resolve } from 'node:path';
import { withAnyRelease } from '../../db/open';
import type { Db, Row } from '../../db/schema';
import { printable } from '../support';

export type Account = Pick<Row<'users'>, 'id' | 'email' | 'passwordHash' | 'disabled'>;

/** Every release has these columns. */
export const accountsIn = (db: Db): Promise<Account[]> =>
  db.selectFrom('users').select(['id', 'email', 'passwordHash', 'disabled']).execute();

/**
 * The accounts of the school that a restore replaces. `named` is its folder or PostgreSQL address.
 * Without one it is looked for in `DATA_DIR.old`, where it may well be missing or damaged.
 */
export async function readOldAccounts(
  dataDir: string,
  named?: string,
): Promise<Account[] | undefined> {
  if (!named) {
    const setAside = { dataDir: `${resolve(dataDir)}.old` };
    return withAnyRelease(setAside, accountsIn).catch(() => undefined);
  }
  const settings = /^postgres(ql)?:/i.test(named)
    ? { dataDir, databaseUrl: named }
    : { dataDir: named };
  return withAnyRelease(settings, accountsIn);
}

type Undone = (old: Account, restored: Account) => boolean;

const UNDONE: Record<string, Undone> = {
  'Enabled again. To shut them out, run disable': (old, restored) =>
    old.email !== null && old.disabled && !restored.disabled,
  'Back on an old password. To end it, run reset-password': (old, restored) =>
    old.email !== null && old.passwordHash !== restored.passwordHash,
  'Deleted by their owners, and now back': (old) => old.email === null,
};

/** Says whom the restore has let back in. */
export function describeUndone(oldAccounts: Account[] | undefined, accounts: Account[]): string {
  const old = new Map(oldAccounts?.map((account) => [account.id, account]));
  if (!accounts.some(({ id }) => old.has(id))) {
    return 'The old school was not found, so check for accounts that were disabled or given a new password since the backup: that is undone.';
  }
  const lists = Object.entries(UNDONE).flatMap(([heading, isUndone]) => {
    const emails = accounts.flatMap((account) => {
      const before = old.get(account.id);
      return before && account.email && isUndone(before, account) ? printable(account.email) : [];
    });
    return emails.length > 0 ? [`${heading}:`, ...emails.sort().map((email) => `  ${email}`)] : [];
  });
  return lists.join('\n') || 'No account was enabled again or given an old password.';
}
