import { groupBy, type CollectionName, type Frame } from '@textbook/contract';
import { inBatches } from '../db/rows';
import type { Db } from '../db/schema';
import type { BusEvent } from './bus';

export type GroupRole = 'teacher' | 'member';

export const roleOf = ({ teaches }: { teaches: boolean }): GroupRole =>
  teaches ? 'teacher' : 'member';

/** A group's audience is whoever has that role in it at the commit. */
export type Audience = { userId: string } | { groupId: string; role: GroupRole };

export interface Announcement {
  to: Audience;
  /** What the audience has to catch up on, should it miss the frame. */
  collection?: CollectionName;
  frame: Frame;
}

/** Stands in for records that are too many to send, or that must be fetched with their history. */
export const stale: Frame = { type: 'stale' };

/** Notes which collections of which users and groups have changed, so a catch-up reads no other. */
export async function markActivity(db: Db, all: Announcement[], stamp: string): Promise<void> {
  const marks = new Map(
    all.flatMap(({ to, collection }) => {
      const holderId = 'userId' in to ? to.userId : to.groupId;
      return collection ? [[holderId + collection, { holderId, collection, stamp }] as const] : [];
    }),
  );
  for (const rows of inBatches([...marks.values()])) {
    await db
      .insertInto('activity')
      .values(rows)
      .onConflict((old) => old.columns(['holderId', 'collection']).doUpdateSet({ stamp }))
      .execute();
  }
}

/** Keyed by the group's id followed by the role. */
async function usersByRole(db: Db, groupIds: string[]): Promise<Map<string, { userId: string }[]>> {
  if (groupIds.length === 0) return new Map();
  const memberships = await db
    .selectFrom('memberships')
    .select(['groupId', 'userId', 'teaches'])
    .where('groupId', 'in', groupIds)
    .where('active', '=', true)
    .execute();
  return groupBy(memberships, (membership) => membership.groupId + roleOf(membership));
}

/** Names the users that each frame goes to. Equal frames become one event. */
export async function toEvents(db: Db, all: Announcement[]): Promise<BusEvent[]> {
  const groupIds = new Set(all.flatMap(({ to }) => ('groupId' in to ? to.groupId : [])));
  const inGroups = await usersByRole(db, [...groupIds]);

  const events = new Map<string, { frame: Frame; users: Set<string> }>();
  for (const { to, frame } of all) {
    const key = JSON.stringify(frame);
    const event = events.get(key) ?? { frame, users: new Set() };
    const users = 'userId' in to ? [to] : (inGroups.get(to.groupId + to.role) ?? []);
    for (const { userId } of users) event.users.add(userId);
    events.set(key, event);
  }
  return [...events.values()].map(({ frame, users }) => ({ to: [...users], frame }));
}
