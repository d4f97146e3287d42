import { countRows } from '../../db/rows';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import { stale } from '../../realtime/announcements';
import { checkLimit } from '../../refusal';
import type { Limits } from '../../settings';
import { materials } from '../library';
import { groups, members } from './collections';

type Key = Pick<Row<'memberships'>, 'groupId' | 'userId'>;

export async function checkRoom(db: Db, limits: Limits, { groupId, userId }: Key): Promise<void> {
  const active = db.selectFrom('memberships').where('active', '=', true);
  const joined = await countRows(active.where('userId', '=', userId));
  checkLimit(joined + 1, limits.groupsPerUser, 'groups for one person');
  const pupils = active.where('groupId', '=', groupId).where('teaches', '=', false);
  checkLimit((await countRows(pupils)) + 1, limits.membersPerGroup, 'members in a group');
}

/** A membership decides which groups and materials its user sees. One who joins must catch up. */
export function announceAccess(write: Write, userId: string, { joins }: { joins: boolean }): void {
  const event = joins ? () => stale : undefined;
  groups.announceTo(write, userId, event);
  materials.announceTo(write, userId, event);
}

async function profileName(db: Db, userId: string): Promise<string> {
  const user = db.selectFrom('users').select('displayName').where('id', '=', userId);
  return (await user.executeTakeFirstOrThrow()).displayName;
}

/** Copies the user's present name to the memberships that match `where`, if it differs. */
export async function acceptName(
  write: Write,
  userId: string,
  where: Partial<Row<'memberships'>>,
): Promise<void> {
  const displayName = await profileName(write.db, userId);
  await members.updateAll(
    write,
    (eb) => eb.and({ userId, ...where }).and('displayName', '!=', displayName),
    { displayName, nameStamp: write.stamp },
  );
}

/** Only a member who may comment can change what their comments are signed with. */
export const MAY_RENAME = { active: true, muted: false };

export const noTermDetails = { studentNumber: null, termOverride: null, termComment: null };

export async function addMembership(write: Write, key: Key, teaches: boolean): Promise<void> {
  const { stamp, now } = write;
  await members.put(write, {
    ...key,
    teaches,
    taught: false,
    asksToTeach: false,
    active: true,
    left: false,
    muted: false,
    displayName: await profileName(write.db, key.userId),
    registerName: null,
    ...noTermDetails,
    joinedAt: now,
    firstJoinedStamp: stamp,
    joinedStamp: stamp,
    nameStamp: stamp,
    accessStamp: stamp,
  });
  announceAccess(write, key.userId, { joins: true });
}

/** The member hears only of what changes their own picture of the group. */
export async function changeMembership(
  write: Write,
  before: Key & Pick<Row<'memberships'>, 'active' | 'muted' | 'asksToTeach'>,
  change: Partial<
    Pick<Row<'memberships'>, 'active' | 'left' | 'muted' | 'asksToTeach' | 'registerName'>
  >,
): Promise<void> {
  const { stamp, now } = write;
  const { active = before.active, muted = before.muted } = change;
  const joins = active && !before.active;
  const asksToTeach = active && (change.asksToTeach ?? before.asksToTeach);
  const differs = muted !== before.muted || asksToTeach !== before.asksToTeach;
  const noticed = active !== before.active || (active && differs);

  await members.update(write, before, {
    ...change,
    asksToTeach,
    ...(joins && { joinedAt: now, joinedStamp: stamp }),
    ...(noticed && { accessStamp: stamp }),
  });
  if (!noticed) return;
  await acceptName(write, before.userId, { groupId: before.groupId, ...MAY_RENAME });
  announceAccess(write, before.userId, { joins });
}
