import type { Member } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Place } from './places';

type MemberRow = Row<'memberships'> & Pick<Row<'users'>, 'displayName' | 'email'>;

/** Everyone who is or was in the group, its teacher aside. */
export function membersOf(
  db: Db,
  groupId: string,
): SelectQueryBuilder<Tables, 'memberships' | 'users', MemberRow> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['displayName', 'email'])
    .where('groupId', '=', groupId)
    .where('teaches', '=', false);
}

function forClassmates({ groupId, userId, displayName, nameStamp }: MemberRow): Member {
  return { groupId, userId, displayName, stamp: nameStamp, deleted: false };
}

function forTeacher(row: MemberRow): Member {
  const { active, left, joinedAt, email, registerName, muted, stamp } = row;
  const status = active ? 'active' : 'removed';
  const standing = { status, left, joinedAt, email: email ?? '', registerName, muted } as const;
  return { ...forClassmates(row), ...standing, stamp };
}

export async function readMembers(db: Db, place: Place, since = ''): Promise<Member[]> {
  const stamp = place.teaches ? 'memberships.stamp' : 'nameStamp';
  const rows = await membersOf(db, place.id)
    .where(stamp, '>', place.joinedAt > since ? '' : since)
    .orderBy('firstJoinedAt')
    .execute();
  return rows.map(place.teaches ? forTeacher : forClassmates);
}

/** Tells the teacher of a membership changed in this write, and classmates if they can see it. */
export async function announceMember(
  write: Write,
  groupId: string,
  userId: string,
): Promise<Member> {
  const query = membersOf(write.db, groupId).where('userId', '=', userId);
  const row = await query.executeTakeFirstOrThrow();
  const tell = (only: 'teacher' | 'members', member: Member): void =>
    write.tell({ groupId, only }, { type: 'changed', changes: { members: [member] } });
  tell('teacher', forTeacher(row));
  if (row.nameStamp === write.stamp) tell('members', forClassmates(row));
  return forTeacher(row);
}
