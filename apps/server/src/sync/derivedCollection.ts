import type { RecordOf } from '@textbook/contract';
import { pageOf } from '../db/paging';
import type { Db, Row } from '../db/schema';
import type { Write } from '../db/writer';
import { isNews, type HeldByUsers } from './collection';
import { createSaver, toAnnouncements, type EventOf, type Saver, type Sighting } from './save';

type Name = 'groups' | 'materials';

/** One user's records, one record as each of its viewers sees it, or both. */
export type Scope = { userId: string; id?: string } | { userId?: string; id: string };

interface Definition<Table extends Name> {
  name: Table;
  /** Tombstones included, for those who once could see a record. */
  read(db: Db, scope: Scope): Promise<{ userId: string; record: RecordOf<Table> }[]>;
}

export interface DerivedCollection<Table extends Name>
  extends HeldByUsers<Table>, Saver<Table, Table> {
  /** For a write that has changed who sees a record by way of another table. */
  announce(write: Write, id: string): void;
  /** For a write that has changed what a user sees by way of another table. */
  announceTo(write: Write, userId: string, event?: EventOf<Table>): void;
}

/** Records that differ from viewer to viewer, since they depend on the viewer's memberships. */
export function derivedCollection<Table extends Name>({
  name,
  read,
}: Definition<Table>): DerivedCollection<Table> {
  const sightingsOf = async (db: Db, scope: Scope): Promise<Sighting<Table>[]> =>
    (await read(db, scope)).map(({ userId, record }) => [{ userId }, record]);

  const saver = createSaver<Table, Table, Row<Name>>({ name, table: name }, ({ id }, { db }) =>
    sightingsOf(db, { id }),
  );

  return {
    heldBy: 'user',
    ...saver,
    announce: (write, id) => saver.announce(write, { id }),

    announceTo(write, userId, event) {
      write.announce(async () =>
        toAnnouncements(write, name, await sightingsOf(write.db, { userId }), event),
      );
    },

    readers: (db, userId, since) => [
      async (range) => {
        const records = (await read(db, { userId })).map(({ record }) => record);
        const news = records.filter((record) => isNews(record, since));
        return pageOf(news, { by: ({ id }) => [id] }, range);
      },
    ],
  };
}
