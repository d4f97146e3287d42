import { collectionNames, type CollectionName, type Thread } from '@textbook/contract';
import type { Queries } from '../database/database';
import {
  applyWrites,
  emptyTables,
  NO_PARENT,
  writeOf,
  type AnyRecord,
  type Tables,
  type Write,
} from '@textbook/replica';

// Rows cross to and from SQLite as one JSON text, which is many times faster than one by one.

/** So many of the latest threads are loaded whole at a start, and open without a wait. */
export const RECENT_THREADS = 20;

const OF_COLLECTIONS = `select collection, json from records
  where account = ? and collection in (select value from json_each(?))`;

const OF_THREADS = `select collection, json from records
  where account = ? and collection = 'messages' and parent in (select value from json_each(?))`;

const LAST_OF_THREADS = `select 'messages' as collection, (
    select json from records indexed by messages_by_time
    where account = ? and collection = 'messages' and parent = thread.value
    order by json ->> 'createdAt' desc, json ->> 'stamp' desc limit 1
  ) as json from json_each(?) as thread`;

const UNREAD_OF_THREADS = `select collection, json from records indexed by unread_messages
  where account = ? and collection = 'messages' and json ->> 'readAt' is null
    and +parent in (select value from json_each(?))`;

async function read(
  database: Queries,
  select: string,
  account: string,
  among: string[],
): Promise<Write[]> {
  if (among.length === 0) return [];
  const rows = await database.all<{ collection: CollectionName; list: string | null }>(
    `select collection, '[' || group_concat(json) || ']' as list from (${select}) group by collection`,
    account,
    JSON.stringify(among),
  );
  const writes: Write[] = [];
  for (const { collection, list } of rows) {
    for (const record of JSON.parse(list ?? '[]') as AnyRecord[]) {
      writes.push(writeOf(collection, record));
    }
  }
  return writes;
}

export const loadMessages = (
  database: Queries,
  account: string,
  threadIds: string[],
): Promise<Write[]> => read(database, OF_THREADS, account, threadIds);

interface Loaded {
  records: Tables;
  /** Those of which only the last message and the unread ones are loaded. */
  partlyLoadedThreads: ReadonlySet<string>;
}

/** Messages pile up for years, so with `leaveHistory` older threads give only what their list shows. */
export async function loadRecords(
  database: Queries,
  account: string,
  { leaveHistory }: { leaveHistory: boolean },
): Promise<Loaded> {
  const names = collectionNames.filter((name) => name !== 'messages' || !leaveHistory);
  const tables = applyWrites(emptyTables, await read(database, OF_COLLECTIONS, account, names));
  if (!leaveHistory) return { records: tables, partlyLoadedThreads: new Set() };

  const ids = (Object.values(tables.threads[NO_PARENT] ?? {}) as Thread[])
    .sort((a, b) => (a.lastMessageAt < b.lastMessageAt ? 1 : -1))
    .map(({ id }) => id);
  const older = ids.slice(RECENT_THREADS);
  const messages = await Promise.all([
    loadMessages(database, account, ids.slice(0, RECENT_THREADS)),
    read(database, LAST_OF_THREADS, account, older),
    read(database, UNREAD_OF_THREADS, account, older),
  ]);
  return { records: applyWrites(tables, messages.flat()), partlyLoadedThreads: new Set(older) };
}

export async function storeWrites(tx: Queries, account: string, writes: Write[]): Promise<void> {
  // Of several writes to one address the last counts, as in `applyWrites`.
  const byAddress = new Map(
    writes.map((write) => [`${write.collection}/${write.parent}/${write.key}`, write]),
  );
  const puts = [...byAddress.values()].filter(({ record }) => record);
  const deletions = [...byAddress.values()].filter(({ record }) => !record);
  if (puts.length > 0) {
    await tx.run(
      `insert or replace into records
       select ?, value ->> 'collection', value ->> 'parent', value ->> 'key', value -> 'record'
       from json_each(?)`,
      account,
      JSON.stringify(puts),
    );
  }
  if (deletions.length > 0) {
    await tx.run(
      `delete from records where account = ? and (collection, parent, key) in
       (select value ->> 'collection', value ->> 'parent', value ->> 'key' from json_each(?))`,
      account,
      JSON.stringify(deletions),
    );
  }
}
