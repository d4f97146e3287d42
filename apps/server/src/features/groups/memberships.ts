import type { Member } from '@textbook/contract';
import { countRows } from '../../db/count';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import { stale } from '../../realtime/announcements';
import { checkLimit } from '../../refusal';
import type { Limits } from '../../settings';
import { readMaterials } from '../library';
import { announceMember } from './memberRecords';
import { placesOf, toGroup } from './places';

type Key = Pick<Row<'memberships'>, 'groupId' | 'userId'>;

export async function checkRoom(db: Db, limits: Limits, { groupId, userId }: Key): Promise<void> {
  const active = db.selectFrom('memberships').where('active', '=', true);
  const groups = await countRows(active.where('userId', '=', userId));
  checkLimit(groups + 1, limits.groupsPerUser, 'groups for one person');
  const pupils = active.where('groupId', '=', groupId).where('teaches', '=', false);
  checkLimit((await countRows(pupils)) + 1, limits.membersPerGroup, 'members in a group');
}

export async function addMembership(write: Write, key: Key, teaches: boolean): Promise<void> {
  const { stamp } = write;
  const standing = { teaches, active: true, left: false, muted: false };
  const stamps = { firstJoinedAt: stamp, joinedAt: stamp, nameStamp: stamp, accessStamp: stamp };
  const membership = { ...key, ...standing, ...stamps, stamp };
  await write.db.insertInto('memberships').values(membership).execute();
  write.tell({ userId: key.userId }, stale);
}

/** Tells the member only what changes their own picture of the group. */
export async function changeMembership(
  write: Write,
  before: Key & Pick<Row<'memberships'>, 'active' | 'muted'>,
  change: Partial<Pick<Row<'memberships'>, 'active' | 'left' | 'muted' | 'registerName'>>,
): Promise<Member> {
  const { db, stamp } = write;
  const { groupId, userId } = before;
  const { active = before.active, muted = before.muted } = change;
  const returns = active && !before.active;
  const noticed = active !== before.active || (active && muted !== before.muted);

  await db
    .updateTable('memberships')
    .set({
      ...change,
      stamp,
      ...(returns && { joinedAt: stamp }),
      ...(noticed && { accessStamp: stamp }),
    })
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();

  if (returns) write.tell({ userId }, stale);
  else if (noticed) {
    const groups = (await placesOf(db, userId, groupId)).map(toGroup);
    const materials = (await readMaterials(db, userId)).filter((lost) => lost.stamp === stamp);
    write.tell({ userId }, { type: 'changed', changes: { groups, ...(!active && { materials }) } });
  }
  return announceMember(write, groupId, userId);
}
