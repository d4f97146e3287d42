import type { Database, Queries } from './database';

/** How far an account's records are up to date. */
export interface SyncPoint {
  /** Names the history that the stamps belong to. A restored server begins another. */
  epoch: string | null;
  /** The server's stamp to catch up from, once a first fetch is whole. */
  since: string | null;
  syncedAt: string | null;
  /** Milliseconds by which the server's clock is ahead of the device's. */
  clockOffset: number;
}

export const neverSynced: SyncPoint = { epoch: null, since: null, syncedAt: null, clockOffset: 0 };

/** One user on one server. Every other table is partitioned by its `key`. */
export interface AccountRow extends SyncPoint {
  key: string;
  server: string;
  userId: string;
}

export async function findAccountRow(
  database: Queries,
  server: string,
  userId: string,
): Promise<AccountRow | undefined> {
  const [row] = await database.all<AccountRow>(
    `select key, server, user_id as userId, epoch, since, synced_at as syncedAt,
       clock_offset as clockOffset
     from accounts where server = ? and user_id = ?`,
    server,
    userId,
  );
  return row;
}

export async function addAccountRow(
  database: Queries,
  identity: Pick<AccountRow, 'key' | 'server' | 'userId'>,
): Promise<AccountRow> {
  const { key, server, userId } = identity;
  await database.run(
    'insert into accounts (key, server, user_id) values (?, ?, ?)',
    key,
    server,
    userId,
  );
  return { ...identity, ...neverSynced };
}

export function saveSyncPoint(database: Queries, key: string, point: SyncPoint): Promise<void> {
  return database.run(
    'update accounts set epoch = ?, since = ?, synced_at = ?, clock_offset = ? where key = ?',
    point.epoch,
    point.since,
    point.syncedAt,
    point.clockOffset,
    key,
  );
}

/** Drops what the server can send again. Books, drafts and unsent changes stay. */
export function clearCachedRecords(database: Database, key: string): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run('delete from records where account = ?', key);
    await tx.run('update accounts set since = null, synced_at = null where key = ?', key);
  });
}

export function eraseAccount(database: Database, key: string): Promise<void> {
  return database.transaction(async (tx) => {
    for (const table of ['records', 'outbox', 'local_values', 'book_rows']) {
      await tx.run(`delete from ${table} where account = ?`, key);
    }
    await tx.run('delete from accounts where key = ?', key);
  });
}
