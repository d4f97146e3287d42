import type { CollectionName } from '@textbook/contract';
import type { Queries } from '../database/database';
import {
  applyWrites,
  emptyTables,
  writeOf,
  type AnyRecord,
  type Tables,
  type Write,
} from '@textbook/replica';

// Rows cross to and from SQLite as one JSON text, which is many times faster than one by one.

export async function loadRecords(database: Queries, account: string): Promise<Tables> {
  const rows = await database.all<{ collection: CollectionName; list: string }>(
    `select collection, '[' || group_concat(json) || ']' as list
     from records where account = ? group by collection`,
    account,
  );
  const writes = rows.flatMap(({ collection, list }) =>
    (JSON.parse(list) as AnyRecord[]).map((record) => writeOf(collection, record)),
  );
  return applyWrites(emptyTables, writes);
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
