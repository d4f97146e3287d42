import type { Group, Member } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../db/schema';
import { refuse } from '../../refusal';
import { derivedCollection, type Scope } from '../../sync/derivedCollection';
import { groupCollection } from '../../sync/groupCollection';
import { later } from '../../time';

/** A group, with one user's membership of it, past or present. */
export interface GroupAccess
  extends
    Row<'groups'>,
    Omit<
      Row<'memberships'>,
      | 'studentNumber'
      | 'termOverride'
      | 'termComment'
      | 'stamp'
      | 'nameStamp'
      | 'firstJoinedStamp'
      | 'displayName'
      | 'registerName'
    > {
  teacherName: string;
  teacherEmail: string | null;
}

export function listAccess(db: Db, { userId, id }: Scope): Promise<GroupAccess[]> {
  let query = db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('users', 'users.id', 'groups.teacherId')
    .selectAll('groups')
    .select(['groupId', 'userId', 'teaches', 'taught', 'asksToTeach', 'active', 'left', 'muted'])
    .select(['joinedAt', 'joinedStamp', 'accessStamp'])
    .select(['users.displayName as teacherName', 'users.email as teacherEmail']);
  if (userId) query = query.where('userId', '=', userId);
  if (id) query = query.where('groupId', '=', id);
  return query.execute();
}

export function toGroup(access: GroupAccess): Group {
  const { id, teacherId, teaches, createdAt, joinedAt, joinedStamp, accessStamp } = access;
  const known = { id, teacherId, teaches, createdAt, joinedAt, joinedStamp };
  if (!access.active) {
    const blank = { teacherName: '', teacherEmail: '', name: '', subject: '', term: '' };
    return { ...known, ...blank, archived: false, muted: false, stamp: accessStamp, deleted: true };
  }
  const { teacherName, name, subject, term, archived, muted, joinCode, grading } = access;
  const { closed, taught, asksToTeach } = access;
  return {
    ...known,
    teacherName,
    teacherEmail: access.teacherEmail ?? '',
    name,
    subject,
    term,
    ...(teaches && joinCode && { joinCode, closed }),
    ...(taught && { asksToTeach }),
    ...(teaches && grading && { grading }),
    archived,
    muted,
    stamp: later(access.stamp, accessStamp),
    deleted: false,
  };
}

export const groups = derivedCollection({
  name: 'groups',
  read: async (db, scope) =>
    (await listAccess(db, scope)).map((row) => ({ userId: row.userId, record: toGroup(row) })),
});

export type MemberRow = Row<'memberships'> & Pick<Row<'users'>, 'role' | 'email'>;

type MemberQuery = SelectQueryBuilder<Tables, 'memberships' | 'users', MemberRow>;

export function selectMemberships(db: Db): MemberQuery {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['users.role', 'users.email']);
}

/** Everyone who is or was in a group, its teacher aside. */
export const selectMembers = (db: Db): MemberQuery =>
  selectMemberships(db).where('teaches', '=', false);

export async function memberRow(db: Db, groupId: string, userId: string): Promise<MemberRow> {
  const member = selectMembers(db).where('groupId', '=', groupId).where('userId', '=', userId);
  return (await member.executeTakeFirst()) ?? refuse('notFound');
}

function forClassmates({ groupId, userId, displayName, taught, nameStamp }: MemberRow): Member {
  return {
    groupId,
    userId,
    displayName,
    ...(taught && { taught }),
    stamp: nameStamp,
    deleted: false,
  };
}

export function forTeacher(row: MemberRow): Member {
  const { role, active, left, joinedAt, joinedStamp, email, registerName, muted, stamp } = row;
  const status = active ? 'active' : 'removed';
  const standing = { status, left, joinedAt, email: email ?? '', registerName, muted } as const;
  const { studentNumber, termOverride, termComment } = row;
  const term = {
    ...(studentNumber && { studentNumber }),
    ...(termOverride && { termOverride }),
    ...(termComment && { termComment }),
  };
  const request = row.asksToTeach ? ({ asksToTeach: true } as const) : {};
  return { ...forClassmates(row), role, ...standing, ...term, ...request, joinedStamp, stamp };
}

/** The teacher is no member. One who was a member until a hand-over has a tombstone. */
function unlessTeacher(view: (row: MemberRow) => Member): (row: MemberRow) => Member | undefined {
  return (row) => {
    if (!row.teaches) return view(row);
    const { groupId, userId, joinedStamp: stamp } = row;
    const tombstone = { groupId, userId, displayName: '', stamp, deleted: true };
    return stamp === row.firstJoinedStamp ? undefined : tombstone;
  };
}

export const members = groupCollection({
  name: 'members',
  table: 'memberships',
  select: selectMemberships,
  views: { teacher: unlessTeacher(forTeacher), member: unlessTeacher(forClassmates) },
});
