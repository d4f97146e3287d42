import type { Database, Queries } from './database';

/** A group that the device holds or has been asked for. Without `joinedStamp` it is still to fetch. */
interface HeldGroup {
  /** The group's own, when its contents were fetched to the end. */
  joinedStamp?: string;
  /** The contract versions that they were fetched under, as "app/server". */
  versions?: string;
  /** The contract version of an app that could not read a record of its gradebook. */
  skippedBy?: number;
}

export type HeldGroups = Readonly<Record<string, HeldGroup>>;

/** How far an account's records are up to date. */
export interface SyncPoint {
  /** Names the history that the stamps belong to. A restored server begins another. */
  epoch: string | null;
  /** The server's stamp to catch up from, once the first page has come. */
  since: string | null;
  syncedAt: string | null;
  /** Milliseconds by which the server's clock is ahead of the device's. */
  clockOffset: number;
  /** The contract versions that the account's own records were fetched under, once they are whole. */
  ownVersions: string | null;
  groups: HeldGroups;
}

export const neverSynced: SyncPoint = {
  epoch: null,
  since: null,
  syncedAt: null,
  clockOffset: 0,
  ownVersions: null,
  groups: {},
};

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
  const [row] = await database.all<Omit<AccountRow, 'groups'> & { groups: string }>(
    `select key, server, user_id as userId, epoch, since, synced_at as syncedAt,
       clock_offset as clockOffset, own_versions as ownVersions, held_groups as "groups"
     from accounts where server = ? and user_id = ?`,
    server,
    userId,
  );
  return row && { ...row, groups: JSON.parse(row.groups) as HeldGroups };
}

export function listAccounts(
  database: Queries,
  server: string,
): Promise<Pick<AccountRow, 'key' | 'server' | 'userId'>[]> {
  return database.all(
    'select key, server, user_id as userId from accounts where server = ?',
    server,
  );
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
    `update accounts
     set epoch = ?, since = ?, synced_at = ?, clock_offset = ?, own_versions = ?, held_groups = ?
     where key = ?`,
    point.epoch,
    point.since,
    point.syncedAt,
    point.clockOffset,
    point.ownVersions,
    JSON.stringify(point.groups),
    key,
  );
}

/** Drops what the server can send again. Books, drafts and unsent changes stay. */
export function clearCachedRecords(database: Database, key: string): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run('delete from records where account = ?', key);
    await tx.run(
      `update accounts set since = null, synced_at = null, own_versions = null, held_groups = '{}'
       where key = ?`,
      key,
    );
  });
}

export function eraseAccount(database: Database, key: string): Promise<void> {
  return database.transaction(async (tx) => {
    for (const table of ['records', 'outbox', 'local_values', 'book_rows', 'covers']) {
      await tx.run(`delete from ${table} where account = ?`, key);
    }
    await tx.run('delete from accounts where key = ?', key);
  });
}
