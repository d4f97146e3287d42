import type { Db } from '../../db/schema';
import { refuse } from '../../refusal';
import { listAccess, type GroupAccess } from './collections';

export async function findAccess(
  db: Db,
  userId: string,
  groupId: string,
): Promise<GroupAccess | undefined> {
  return (await listAccess(db, { userId, id: groupId }))[0];
}

/** To anyone who is not in it, a group and all that it holds do not exist. */
export async function memberOf(db: Db, userId: string, groupId: string): Promise<GroupAccess> {
  const access = await findAccess(db, userId, groupId);
  return access?.active ? access : refuse('notFound');
}

/** Goes by who teaches this group, never by the account's role. */
export function requireTeacher<Group extends { teaches: boolean }>(group: Group): Group {
  return group.teaches ? group : refuse('forbidden');
}

export async function teacherOf(db: Db, userId: string, groupId: string): Promise<GroupAccess> {
  return requireTeacher(await memberOf(db, userId, groupId));
}

export function requireOpen<Group extends { archived: boolean }>(group: Group): Group {
  return group.archived ? refuse('groupArchived') : group;
}

/** For sending something new to these groups. */
export async function teacherOfAll(db: Db, userId: string, groupIds: string[]): Promise<void> {
  for (const groupId of groupIds) requireOpen(await teacherOf(db, userId, groupId));
}

/** Whether one of the two teaches a group that the other is in. */
export async function sharesClass(db: Db, userId: string, otherId: string): Promise<boolean> {
  const shared = await db
    .selectFrom('memberships as mine')
    .innerJoin('memberships as theirs', 'theirs.groupId', 'mine.groupId')
    .innerJoin('users', 'users.id', 'theirs.userId')
    .select('mine.groupId')
    .where('mine.userId', '=', userId)
    .where('theirs.userId', '=', otherId)
    .where('mine.active', '=', true)
    .where('theirs.active', '=', true)
    .whereRef('mine.teaches', '!=', 'theirs.teaches')
    .where('users.email', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return shared !== undefined;
}
