import type { CollectionName, RecordOf } from '@textbook/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AnyRow } from '../db/rows';
import type { Db, Row } from '../db/schema';
import { refuse } from '../refusal';
import {
  matching,
  newsReader,
  selectRows,
  type HeldByUsers,
  type StampedTable,
  type Storage,
} from './collection';
import { createSaver, type Saver, type Sighting } from './save';

interface Definition<
  Name extends CollectionName,
  Table extends StampedTable,
  Found,
> extends Storage<Name, Table, Found> {
  /** The columns that name the users who see a row. Each needs an index with `stamp`, or few rows. */
  viewers: (keyof Row<Table> & string)[];
  /** For a table that several collections share: what sets this one's rows apart. */
  match?: Partial<Row<Table>>;
  view(row: Found): RecordOf<Name>;
}

export interface UserCollection<Name extends CollectionName, Table extends StampedTable, Found>
  extends HeldByUsers<Name>, Saver<Name, Table> {
  view(row: Found): RecordOf<Name>;
  /** The condition for the rows that a user sees. */
  seenBy(userId: string): RawBuilder<boolean>;
  /** The record with this id. Refuses a user who may not see it. */
  find(db: Db, userId: string, id: string): Promise<RecordOf<Name>>;
}

/** Rows that name their own viewers, who all see the same. */
export function userCollection<
  Name extends CollectionName,
  Table extends StampedTable,
  Found = Row<Table>,
>(definition: Definition<Name, Table, Found>): UserCollection<Name, Table, Found> {
  const { viewers, match, view, ...storage } = definition;
  const matchesOf = (userId: string): AnyRow[] =>
    viewers.map((column) => ({ [column]: userId, ...match }));

  function seenBy(userId: string): RawBuilder<boolean> {
    const ways = matchesOf(userId).map((values) => matching(storage.table, values));
    return sql`(${sql.join(ways, sql` or `)})`;
  }

  const sightingsOf = (row: Found): Sighting<Name>[] =>
    viewers.map((column) => [{ userId: String((row as AnyRow)[column]) }, view(row)]);

  return {
    heldBy: 'user',
    ...createSaver(storage, sightingsOf),
    view,
    seenBy,

    readers: (db, userId, since) =>
      matchesOf(userId).map((values) => newsReader(db, storage, view, { match: values, since })),

    async find(db, userId, id) {
      const row = await selectRows(db, storage)
        .where(matching(storage.table, { id }))
        .where(seenBy(userId))
        .executeTakeFirst();
      return row ? view(row as Found) : refuse('notFound');
    },
  };
}
