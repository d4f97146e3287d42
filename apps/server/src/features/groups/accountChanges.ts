import type { Write } from '../../db/writer';
import { stale } from '../../realtime/announcements';
import { refuse } from '../../refusal';
import { announceMember, membersOf } from './memberRecords';
import { changeMembership } from './memberships';
import { placesOf } from './places';

export async function announceRenameToGroups(write: Write, userId: string): Promise<void> {
  const { db, stamp } = write;
  const memberships = await db
    .updateTable('memberships')
    .set({ stamp, nameStamp: stamp })
    .where('userId', '=', userId)
    .returning(['groupId', 'teaches'])
    .execute();
  for (const { groupId, teaches } of memberships) {
    if (teaches) {
      await db.updateTable('groups').set({ stamp }).where('id', '=', groupId).execute();
      write.tell({ groupId }, stale);
    } else await announceMember(write, groupId, userId);
  }
}

/** Nobody can reach the group again, so its register goes. */
async function closeGroup({ db }: Write, groupId: string): Promise<void> {
  const people = membersOf(db, groupId).where('active', '=', true).where('email', 'is not', null);
  if (await people.limit(1).executeTakeFirst()) refuse('stillTeaching');
  await db.updateTable('groups').set({ joinCode: null }).where('id', '=', groupId).execute();
  await db.deleteFrom('grades').where('groupId', '=', groupId).execute();
}

/** For an account that is being deleted. A pupil with marks keeps their row in the register. */
export async function withdrawFromGroups(
  write: Write,
  user: { id: string; displayName: string },
): Promise<void> {
  for (const { id: groupId, teaches } of await placesOf(write.db, user.id)) {
    if (teaches) {
      await closeGroup(write, groupId);
      continue;
    }
    const own = membersOf(write.db, groupId).where('userId', '=', user.id);
    const membership = await own.executeTakeFirstOrThrow();
    const marks = write.db.selectFrom('grades').select('studentId').where('groupId', '=', groupId);
    const marked = await marks.where('studentId', '=', user.id).limit(1).executeTakeFirst();
    const change = marked
      ? { registerName: membership.registerName ?? user.displayName }
      : { registerName: null, active: false, left: true };
    await changeMembership(write, membership, change);
  }
}
