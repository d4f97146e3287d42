import { sql } from 'kysely';
import {
  MAX_BATCH_ROWS,
  primaryKeys,
  toStored,
  type AnyRow,
  type KeyedTable as Table,
} from '../../db/rows';
import type { Db } from '../../db/schema';

async function* batchesOf(db: Db, table: Table): AsyncGenerator<AnyRow[]> {
  const key: string[] = primaryKeys[table];
  const columns = sql.join(key.map((column) => sql.ref(column)));
  for (let rest = sql``; ;) {
    const { rows } = await sql<AnyRow>`
      select * from ${sql.table(table)} ${rest} order by ${columns} limit ${MAX_BATCH_ROWS}
    `.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    rest = sql`where (${columns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

/** Copies between two transactions, of either kind of database, into one that has no accounts. */
export async function copyTables(from: Db, to: Db, except: Table[] = []): Promise<void> {
  // Even a school without accounts has rows in these.
  for (const table of ['clock', 'school', 'throttles'] as const)
    await to.deleteFrom(table).execute();
  for (const table of Object.keys(primaryKeys) as Table[]) {
    if (except.includes(table)) continue;
    for await (const rows of batchesOf(from, table)) {
      await to.insertInto(table).values(rows.map(toStored)).execute();
    }
  }
}
