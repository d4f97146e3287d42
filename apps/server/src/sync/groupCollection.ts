import type { CollectionName, RecordOf, TeacherCollection } from '@textbook/contract';
import type { Db, Row } from '../db/schema';
import { roleOf, type GroupRole } from '../realtime/announcements';
import { refuse } from '../refusal';
import {
  matching,
  mayBeNews,
  newsReader,
  selectRows,
  type GroupViewer,
  type HeldByGroups,
  type StampedTable,
  type Storage,
} from './collection';
import { createSaver, type Saver, type Sighting } from './save';

type View<Name extends CollectionName, Found> = (row: Found) => RecordOf<Name> | undefined;

interface Definition<
  Name extends CollectionName,
  Table extends StampedTable,
  Found,
> extends Storage<Name, Table, Found> {
  /** What each role sees of a row. Members are refused one of the contract's `teacherCollections`. */
  views: Partial<Record<GroupRole, View<Name, Found>>> &
    (Name extends TeacherCollection ? { member?: never } : { member: unknown });
}

/** What a viewer may do in the group of the row that they asked for. */
export type Standing = GroupViewer &
  Pick<Row<'groups'>, 'archived'> &
  Pick<Row<'memberships'>, 'muted'>;

export interface GroupCollection<Name extends CollectionName, Table extends StampedTable, Found>
  extends HeldByGroups<Name>, Saver<Name, Table> {
  storage: Storage<Name, Table, Found>;
  /** What this viewer sees of a row of their group, if anything. */
  view(viewer: Pick<GroupViewer, 'teaches'>, row: Found): RecordOf<Name> | undefined;
  /** The row with this id, even a deleted one. Refuses a user who may not see it. */
  find(db: Db, userId: string, id: string): Promise<{ row: Found; standing: Standing }>;
  /** All of a group's live records. Refuses a viewer whose role sees none. */
  readAll(db: Db, viewer: GroupViewer): Promise<RecordOf<Name>[]>;
}

/** Rows with a `groupId`, which only that group's active members see. */
export function groupCollection<
  Name extends CollectionName,
  Table extends StampedTable,
  Found = Row<Table>,
>({ views, ...storage }: Definition<Name, Table, Found>): GroupCollection<Name, Table, Found> {
  const { table } = storage;
  const viewOf = (viewer: Pick<GroupViewer, 'teaches'>): View<Name, Found> =>
    views[roleOf(viewer)] ?? refuse('forbidden');

  function sightingsOf(row: Found): Sighting<Name>[] {
    const { groupId } = row as { groupId: string };
    return (['teacher', 'member'] as const).flatMap((role): Sighting<Name>[] => {
      const record = views[role]?.(row);
      return record ? [[{ groupId, role }, record]] : [];
    });
  }

  return {
    heldBy: 'group',
    storage,
    ...createSaver(storage, sightingsOf),
    view: (viewer, row) => views[roleOf(viewer)]?.(row),

    readers(db, { groupId, teaches, joinedStamp }, since) {
      const view = views[roleOf({ teaches })];
      const scope = { match: { groupId }, since, joinedStamp };
      return view ? [newsReader(db, storage, view, scope)] : [];
    },

    async find(db, userId, id) {
      const found = await selectRows(db, storage)
        .innerJoin('memberships', 'memberships.groupId', `${table}.groupId`)
        .innerJoin('groups', 'groups.id', `${table}.groupId`)
        .select(['archived', 'teaches', 'muted', 'joinedStamp'])
        .where(matching(table, { id }))
        .where('memberships.userId', '=', userId)
        .where('memberships.active', '=', true)
        .executeTakeFirst();
      const { archived, teaches, muted, joinedStamp, ...row } = (found ??
        refuse('notFound')) as unknown as Standing;
      const standing = { groupId: row.groupId, archived, teaches, muted, joinedStamp };
      return viewOf(standing)(row as Found) ? { row: row as Found, standing } : refuse('notFound');
    },

    async readAll(db, viewer) {
      const view = viewOf(viewer);
      const rows = await selectRows(db, storage)
        .where(matching(table, { groupId: viewer.groupId }))
        .where(mayBeNews(storage, undefined))
        .execute();
      return rows.flatMap((row) => view(row as Found) ?? []).filter(({ deleted }) => !deleted);
    },
  };
}
