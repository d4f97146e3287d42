import { groupBy, type CollectionName, type Frame, type RecordOf } from '@textbook/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { inBatches, keyOf, primaryKeys, toStored, untyped, type AnyRow } from '../db/rows';
import type { Row, Tables } from '../db/schema';
import type { Write } from '../db/writer';
import { stale, type Announcement, type Audience } from '../realtime/announcements';
import { matching, selectRows, type StampedTable, type Storage } from './collection';

/** More than this in one frame could fill a slow socket, so devices fetch the records instead. */
const MAX_FRAME_CHARACTERS = 64_000;

/** The frame that carries a record, where the API has a special one. Otherwise it is `changed`. */
export type EventOf<Name extends CollectionName> = (record: RecordOf<Name>) => Frame;

type Values<Table extends StampedTable> = Omit<Row<Table>, 'stamp'>;

/** Column values to match, or any condition. */
type Where<Table extends StampedTable> =
  Partial<Row<Table>> | ((eb: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>);

/** The one way to change records: it saves rows, stamps them, and announces them to their viewers. */
export interface Saver<Name extends CollectionName, Table extends StampedTable> {
  /** Adds a row, or replaces the one with its key. */
  put(write: Write, values: Values<Table>, event?: EventOf<Name>): Promise<Row<Table>>;
  putAll(write: Write, values: Values<Table>[]): Promise<void>;
  /** Changes the row with this key, which must exist. Columns that are `undefined` stay. */
  update(
    write: Write,
    key: Partial<Row<Table>>,
    change: Partial<Values<Table>>,
    event?: EventOf<Name>,
  ): Promise<Row<Table>>;
  updateAll(write: Write, where: Where<Table>, change: Partial<Values<Table>>): Promise<void>;
}

/** A record as one audience sees it. */
export type Sighting<Name extends CollectionName> = [Audience, RecordOf<Name>];

/** Frames for the records that this write has changed in the eyes of each audience. */
export function toAnnouncements<Name extends CollectionName>(
  { stamp }: Write,
  collection: Name,
  sightings: Sighting<Name>[],
  event?: EventOf<Name>,
): Announcement[] {
  const changed = sightings.filter(([, record]) => record.stamp === stamp);
  if (event) return changed.map(([to, record]) => ({ to, collection, frame: event(record) }));

  const byAudience = groupBy(changed, ([to]) => Object.values(to).join());
  return [...byAudience.values()].map((seen) => {
    const [[to]] = seen;
    const records = seen.map(([, record]) => record);
    const fits = JSON.stringify(records).length <= MAX_FRAME_CHARACTERS;
    const frame: Frame = fits ? { type: 'changed', changes: { [collection]: records } } : stale;
    return { to, collection, frame };
  });
}

/** `sightingsOf` gives each audience's view of a row, as the row is when the write ends. */
export function createSaver<Name extends CollectionName, Table extends StampedTable, Found>(
  storage: Storage<Name, Table, Found>,
  sightingsOf: (row: Found, write: Write) => Sighting<Name>[] | Promise<Sighting<Name>[]>,
): Saver<Name, Table> & { announce(write: Write, row: AnyRow): void } {
  const { name, table } = storage;
  type Saved = Map<string, { row: AnyRow; event?: EventOf<Name> }>;
  const savedBy = new WeakMap<Write, Saved>();

  async function announce(write: Write, saved: Saved): Promise<Announcement[]> {
    const plain: Sighting<Name>[][] = [];
    const special: Announcement[][] = [];
    for (const { row, event } of saved.values()) {
      const joined =
        storage.select &&
        (await selectRows(write.db, storage)
          .where(matching(table, keyOf(table, row)))
          .executeTakeFirst());
      if (storage.select && !joined) continue;
      const sightings = await sightingsOf((joined ?? row) as Found, write);
      if (event) special.push(toAnnouncements(write, name, sightings, event));
      else plain.push(sightings);
    }
    return [...special.flat(), ...toAnnouncements(write, name, plain.flat())];
  }

  // A device takes one record for each stamp, so a row that is saved twice is announced once.
  function note(write: Write, rows: AnyRow[], event?: EventOf<Name>): void {
    const saved: Saved = savedBy.get(write) ?? new Map();
    if (!savedBy.has(write)) write.announce(() => announce(write, saved));
    savedBy.set(write, saved);
    for (const row of rows) {
      const key = Object.values(keyOf(table, row)).join();
      saved.set(key, { row, event: event ?? saved.get(key)?.event });
    }
  }

  async function upsert(write: Write, values: object[], event?: EventOf<Name>): Promise<AnyRow[]> {
    const rows = values.map((each) => ({ ...each, stamp: write.stamp }));
    const key: string[] = primaryKeys[table];
    const others = Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
    for (const batch of inBatches(rows)) {
      await untyped(write.db)
        .insertInto(table as string)
        .values(batch.map(toStored))
        .onConflict((old) =>
          old
            .columns(key)
            .doUpdateSet(({ ref }) =>
              Object.fromEntries(others.map((column) => [column, ref(`excluded.${column}`)])),
            ),
        )
        .execute();
    }
    note(write, rows, event);
    return rows;
  }

  async function update(
    write: Write,
    where: Where<Table>,
    change: object,
    event?: EventOf<Name>,
  ): Promise<AnyRow[]> {
    const rows = await untyped(write.db)
      .updateTable(table as string)
      .set({ ...toStored(change), stamp: write.stamp })
      .where(typeof where === 'function' ? (where as never) : matching(table, where))
      .returningAll()
      .execute();
    note(write, rows, event);
    return rows;
  }

  return {
    announce: (write, row) => note(write, [row]),
    put: async (write, values, event) => (await upsert(write, [values], event))[0] as Row<Table>,
    async putAll(write, values) {
      await upsert(write, values);
    },
    async update(write, key, change, event) {
      const [row] = await update(write, keyOf(table, key) as typeof key, change, event);
      if (!row) throw new Error(`The row to change in ${table} is missing`);
      return row as Row<Table>;
    },
    async updateAll(write, where, change) {
      await update(write, where, change);
    },
  };
}
