import { maxCount } from '@textbook/contract';
import { createHttp } from './api/http';
import { eraseAccount, type AccountRow } from './database/accountRows';
import type { Database } from './database/database';
import type { Environment } from './environment';

type Identity = Pick<AccountRow, 'key' | 'server' | 'userId'>;

/** Those of one server's accounts that it says are deleted. None if it cannot be asked. */
export async function findDeleted(
  { vault }: Environment,
  accounts: Identity[],
): Promise<Identity[]> {
  const [first] = accounts;
  if (!first) return [];
  const userIds = accounts.slice(-maxCount.accountsOnDevice).map(({ userId }) => userId);
  const deleted = await createHttp(first.server, vault)
    .send('findDeletedAccounts', { body: { userIds } })
    .catch(() => undefined);
  return accounts.filter(({ userId }) => deleted?.userIds.includes(userId));
}

/** The row goes last, so that an erasure which is cut short is found and done again. */
export async function eraseFromDevice(
  environment: Environment,
  database: Database,
  key: string,
): Promise<void> {
  await environment.eraseBooks(key);
  await eraseAccount(database, key);
}
