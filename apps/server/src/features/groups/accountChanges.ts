import { selectMarks } from '../../db/marks';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import { refuse } from '../../refusal';
import { groups, listAccess, memberRow, members, selectMembers } from './collections';
import { acceptName, changeMembership, MAY_RENAME, noTermDetails } from './memberships';

/** Members and groups show the user's name, so their records change with it. */
export async function renameInGroups(write: Write, userId: string): Promise<void> {
  await acceptName(write, userId, MAY_RENAME);
  await groups.updateAll(write, { teacherId: userId }, {});
}

const presentIn = (db: Db, groupId: string): ReturnType<typeof selectMembers> =>
  selectMembers(db)
    .where('groupId', '=', groupId)
    .where('active', '=', true)
    .where('email', 'is not', null);

/** Removes the members of a teacher's groups. Gives the names of the groups that had any. */
export async function dismissClasses(write: Write, teacherId: string): Promise<string[]> {
  const names = [];
  for (const { groupId, teaches, name } of await listAccess(write.db, { userId: teacherId })) {
    const present = teaches ? await presentIn(write.db, groupId).execute() : [];
    for (const member of present)
      await changeMembership(write, member, { active: false, left: false });
    if (present.length > 0) names.push(name);
  }
  return names;
}

/** Nobody can reach the group again, so its register goes. */
async function endGroup(write: Write, groupId: string): Promise<void> {
  if (await presentIn(write.db, groupId).limit(1).executeTakeFirst()) refuse('stillTeaching');
  await groups.update(write, { id: groupId }, { joinCode: null, grading: null });
  await members.updateAll(write, { groupId }, noTermDetails);
  await write.db.deleteFrom('grades').where('groupId', '=', groupId).execute();
}

/** For an account whose name has just been erased. A pupil with marks stays in the register. */
export async function withdrawFromGroups(write: Write, userId: string): Promise<void> {
  for (const { groupId, teaches } of await listAccess(write.db, { userId })) {
    if (teaches) {
      await endGroup(write, groupId);
      continue;
    }
    const membership = await memberRow(write.db, groupId, userId);
    const marks = selectMarks(write.db).select('studentId').where('groupId', '=', groupId);
    const marked = await marks.where('studentId', '=', userId).limit(1).executeTakeFirst();
    const change = marked
      ? { registerName: membership.registerName ?? membership.displayName }
      : { registerName: null, ...noTermDetails, active: false, left: true };
    await changeMembership(write, membership, change);
  }
  await acceptName(write, userId, {});
}
