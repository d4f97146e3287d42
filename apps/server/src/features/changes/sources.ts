import {
  collectionNames,
  personalRoutes,
  type CollectionName,
  type PersonalCollection,
  type RecordOf,
} from '@textbook/contract';
import { isNews, type Page, type Range } from '../../db/paging';
import type { Db } from '../../db/schema';
import type { Viewer } from '../../http/handler';
import { later } from '../../time';
import { toUser } from '../accounts';
import { readAssessmentChanges, readGradeChanges } from '../grades';
import { placesOf, readMembers, toGroup, type Place } from '../groups';
import { readMaterials } from '../library';
import { readMessageChanges, readThreadChanges } from '../messages';
import { readPersonalChanges } from '../personal';
import { readCommentChanges, readPostChanges } from '../wall';

/** One run of records that an index gives in order, such as the comments of one group. */
export interface Source {
  /** Sorts as the contract orders collections, holders first. */
  key: string;
  collection: CollectionName;
  read(range: Range): Promise<Page<unknown>>;
}

const byKey = (a: Source, b: Source): number => (a.key < b.key ? -1 : 1);

function source<Name extends CollectionName>(
  collection: Name,
  part: string,
  read: (range: Range) => Promise<Page<RecordOf<Name>>>,
): Source {
  const rank = String(collectionNames.indexOf(collection)).padStart(2, '0');
  return { key: `${rank}.${part}`, collection, read };
}

/** For collections that the limits keep to a few thousand records. */
const whole = <Item>(items: Item[]): Page<Item> => ({ items, next: null });

function commentSource(db: Db, place: Place, since: string | undefined): Source {
  return source('comments', place.id, (range) => readCommentChanges(db, place, since, range));
}

function groupSources(db: Db, place: Place, since: string | undefined): Source[] {
  const { id, teaches } = place;
  const wall = [
    source('members', id, async () => whole(await readMembers(db, place, since))),
    source('posts', id, (range) => readPostChanges(db, place, since, range)),
  ];
  const register = [
    source('assessments', id, (range) => readAssessmentChanges(db, place, since, range)),
    source('grades', id, (range) => readGradeChanges(db, place, since, range)),
  ];
  return teaches ? [...wall, ...register] : wall;
}

function ownSources(db: Db, viewer: Viewer, since: string | undefined): Source[] {
  const userId = viewer.id;
  return [
    source('users', '', async () => whole([toUser(viewer)].filter((user) => isNews(user, since)))),
    source('threads', '', (range) => readThreadChanges(db, userId, since, range)),
    ...(['senderId', 'recipientId'] as const).map((as) =>
      source('messages', as, (range) => readMessageChanges(db, { userId, as }, since, range)),
    ),
    ...(Object.keys(personalRoutes) as PersonalCollection[]).map((collection) =>
      source(collection, '', (range) =>
        readPersonalChanges(db, { userId, collection }, since, range),
      ),
    ),
  ];
}

/**
 * Where this viewer's changes can be. Groups and users that no write has told anything since are
 * left out, so a catch-up with nothing to fetch costs the one query here.
 */
export async function sourcesFor(
  db: Db,
  viewer: Viewer,
  since: string | undefined,
  startedAt: string,
): Promise<Source[]> {
  const isNew = (stamp: string): boolean => stamp > (since ?? '');
  const places = await placesOf(db, viewer.id);
  // A group joined between two pages is left for the next catch-up, which brings it whole.
  const current = places.filter(({ active, joinedAt }) => active && joinedAt <= startedAt);
  const busy = current.filter(({ activityStamp, joinedAt }) =>
    isNew(later(activityStamp, joinedAt)),
  );
  const comments = current
    .filter((place) => isNew(place.commentStamp) || busy.includes(place))
    .map((place) => commentSource(db, place, since));
  if (busy.length === 0 && !isNew(viewer.activityStamp)) return comments.sort(byKey);

  const news = <Item extends { stamp: string; deleted: boolean }>(records: Item[]): Page<Item> =>
    whole(records.filter((record) => isNews(record, since)));
  return [
    source('groups', '', async () => news(places.map(toGroup))),
    source('materials', '', async () => news(await readMaterials(db, viewer.id))),
    ...comments,
    ...busy.flatMap((place) => groupSources(db, place, since)),
    ...(isNew(viewer.activityStamp) ? ownSources(db, viewer, since) : []),
  ].sort(byKey);
}
