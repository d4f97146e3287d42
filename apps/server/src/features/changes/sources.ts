import { collectionNames, type CollectionName } from '@textbook/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import type { GroupViewer, HeldByGroups, HeldByUsers, Reader } from '../../sync/collection';
import { users } from '../accounts';
import { assessments, grades } from '../grades';
import { groups, listAccess, members } from '../groups';
import { materials } from '../library';
import { messages, threads } from '../messages';
import { personalCollections } from '../personal';
import { comments, completions, posts, reports } from '../wall';

/** Each collection of the contract must be here to compile. */
const collections: { [Name in CollectionName]: HeldByGroups<Name> | HeldByUsers<Name> } = {
  users,
  groups,
  members,
  materials,
  posts,
  comments,
  completions,
  reports,
  threads,
  messages,
  assessments,
  grades,
  ...personalCollections,
};

/** A run of records, with its place in the order of a catch-up. */
export interface Source {
  /** The collection's rank in the contract, the group or user that holds the records, and a number. */
  key: string;
  collection: CollectionName;
  read: Reader<unknown>;
}

export const SOURCE_KEY = /^\d+:[\w-]+:\d+$/;

function toSources(collection: CollectionName, holder: string, all: Reader<unknown>[]): Source[] {
  const rank = String(collectionNames.indexOf(collection)).padStart(2, '0');
  return all.map((read, part) => ({ key: `${rank}:${holder}:${part}`, collection, read }));
}

export function groupSources(
  db: Db,
  viewer: GroupViewer,
  since: string | undefined,
  names: CollectionName[] = collectionNames,
): Source[] {
  return names.flatMap((name) => {
    const collection = collections[name];
    if (collection.heldBy !== 'group') return [];
    return toSources(name, viewer.groupId, collection.readers(db, viewer, since));
  });
}

function userSources(
  db: Db,
  userId: string,
  since: string | undefined,
  names: CollectionName[] = collectionNames,
): Source[] {
  return names.flatMap((name) => {
    const collection = collections[name];
    if (collection.heldBy !== 'user') return [];
    return toSources(name, userId, collection.readers(db, userId, since));
  });
}

interface Activity {
  holderId: string;
  collection: CollectionName;
  /** `null` for a collection of the user's own. */
  teaches: boolean | null;
}

/** The collections that have changed since, of this user and of their groups. */
function activitySince(db: Db, userId: string, since: string): Promise<Activity[]> {
  const recent = db
    .selectFrom('activity')
    .select(['holderId', 'collection'])
    .where('activity.stamp', '>', since);
  return recent
    .innerJoin('memberships', 'groupId', 'holderId')
    .select('teaches')
    .where('userId', '=', userId)
    .where('active', '=', true)
    .$castTo<Activity>()
    .unionAll(recent.select(sql.lit(null).as('teaches')).where('holderId', '=', userId))
    .execute();
}

interface CatchUp {
  since: string | undefined;
  /** The clock at the first page. */
  startedAt: string;
  /** Whether a group that is new to the caller comes with all that it holds. */
  backfill: boolean;
}

/** Where a user's changes can be. With nothing to fetch, a catch-up costs one query. */
export async function changedSources(
  db: Db,
  userId: string,
  { since, startedAt, backfill }: CatchUp,
): Promise<Source[]> {
  const activity = since === undefined ? undefined : await activitySince(db, userId, since);
  const own = activity?.filter(({ teaches }) => teaches === null).map((one) => one.collection);

  const mayHaveJoined = backfill && (own?.includes('groups') ?? true);
  const joined = (mayHaveJoined ? await listAccess(db, { userId }) : []).filter(
    ({ active, joinedStamp }) => active && joinedStamp > (since ?? ''),
  );
  const joinedIds = new Set(joined.map(({ groupId }) => groupId));

  return [
    ...userSources(db, userId, since, own),
    // A group joined between two pages is left for the next catch-up, which brings it whole.
    ...joined
      .filter(({ joinedStamp }) => joinedStamp <= startedAt)
      .flatMap((access) => groupSources(db, access, since)),
    ...(activity ?? []).flatMap(({ holderId: groupId, collection, teaches }) =>
      teaches === null || joinedIds.has(groupId)
        ? []
        : groupSources(db, { groupId, teaches, joinedStamp: '' }, since, [collection]),
    ),
  ];
}
