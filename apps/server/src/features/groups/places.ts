import type { Group } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import { precompiled } from '../../db/precompiled';
import type { Db, Row, Tables } from '../../db/schema';
import { later } from '../../time';

/** A group, with one user's standing in it, past or present. */
export interface Place
  extends
    Row<'groups'>,
    Pick<Row<'memberships'>, 'teaches' | 'active' | 'left' | 'muted' | 'joinedAt' | 'accessStamp'> {
  teacherName: string;
  teacherEmail: string | null;
}

function selectPlaces(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'memberships' | 'groups' | 'users', Place> {
  return db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('users', 'users.id', 'groups.teacherId')
    .selectAll('groups')
    .select(['teaches', 'active', 'left', 'muted', 'joinedAt', 'accessStamp'])
    .select(['users.displayName as teacherName', 'users.email as teacherEmail'])
    .where('memberships.userId', '=', userId);
}

const allPlaces = precompiled(selectPlaces);
const placeIn = precompiled((db, userId: string, groupId: string) =>
  selectPlaces(db, userId).where('memberships.groupId', '=', groupId),
);

/** All of a user's places, or the one in a given group. */
export function placesOf(db: Db, userId: string, groupId?: string): Promise<Place[]> {
  return groupId ? placeIn(db, userId, groupId) : allPlaces(db, userId);
}

export function toGroup(place: Place): Group {
  const { id, teacherId, createdAt, joinedAt, accessStamp } = place;
  const known = { id, teacherId, createdAt, joinedAt };
  if (!place.active) {
    const blank = { teacherName: '', teacherEmail: '', name: '', subject: '', term: '' };
    return { ...known, ...blank, archived: false, muted: false, stamp: accessStamp, deleted: true };
  }
  const { teacherName, name, subject, term, archived, muted, joinCode } = place;
  return {
    ...known,
    teacherName,
    teacherEmail: place.teacherEmail ?? '',
    name,
    subject,
    term,
    ...(place.teaches && joinCode && { joinCode }),
    archived,
    muted,
    stamp: later(place.stamp, accessStamp),
    deleted: false,
  };
}
