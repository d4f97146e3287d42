import type { Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { refuse } from '../../refusal';
import { materialIdsOf, passOn } from '../library';
import { findAccess, memberOf, requireTeacher } from './access';
import { groups, members, selectMembers, toGroup } from './collections';
import { acceptName, addMembership, announceAccess, changeMembership } from './memberships';

type Taught = Pick<Row<'groups'>, 'id' | 'teacherId'>;

/** The two swap roles. Each then sees other records of the group, and must fetch it again. */
async function changeTeacher(write: Write, group: Taught, colleagueId: string): Promise<void> {
  const { stamp } = write;
  const groupId = group.id;
  await groups.update(write, group, { teacherId: colleagueId });
  for (const userId of [group.teacherId, colleagueId]) {
    const teaches = userId === colleagueId;
    const standing = { teaches, taught: !teaches, asksToTeach: false, muted: false };
    const stamps = { joinedStamp: stamp, nameStamp: stamp, accessStamp: stamp };
    await members.update(
      write,
      { groupId, userId },
      { ...standing, active: true, left: false, ...stamps },
    );
    await acceptName(write, userId, { groupId });
    announceAccess(write, userId, { joins: true });
  }
  // The teacher's view of a member must be later than the classmate's view that it replaces.
  await members.updateAll(write, { groupId }, {});
  for (const id of await materialIdsOf(write.db, groupId, group.teacherId)) await passOn(write, id);
}

/** Only to a colleague who has joined, so a mistyped address can never get a class's grades. */
export const handOverGroup: Handlers['handOverGroup'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const access = await memberOf(write.db, viewer.id, params.id);
    // This is a retry of a hand-over that succeeded.
    if (access.teacherId === body.userId && (access.teaches || access.taught))
      return toGroup(access);
    requireTeacher(access);
    const colleague = await selectMembers(write.db)
      .where((eb) =>
        eb.and({ groupId: access.id, userId: body.userId, active: true, role: 'teacher' }),
      )
      .where('users.disabled', '=', false)
      .executeTakeFirst();
    await changeTeacher(write, access, (colleague ?? refuse('notColleague')).userId);
    return toGroup(await memberOf(write.db, viewer.id, params.id));
  });

export const askToTeach: Handlers['askToTeach'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const access = await memberOf(write.db, viewer.id, params.id);
    if (!access.taught) refuse('forbidden');
    await changeMembership(write, access, body);
    return toGroup(await memberOf(write.db, viewer.id, params.id));
  });

/** For a teacher who has left the school: the colleague need not be in the group, and she is removed. */
export async function replaceTeacher(
  write: Write,
  group: Taught,
  colleagueId: string,
): Promise<void> {
  const key = { groupId: group.id, userId: colleagueId };
  if (!(await findAccess(write.db, colleagueId, group.id))) await addMembership(write, key, false);
  await changeTeacher(write, group, colleagueId);
  const former = await memberOf(write.db, group.teacherId, group.id);
  await changeMembership(write, former, { active: false, left: false });
}
