import type { Frame } from '@textbook/contract';
import type { Db } from '../db/schema';
import type { BusEvent } from './bus';

/** A group's audience is whoever is in it when the write ends. */
export type Audience = { userId: string } | { groupId: string; only?: 'teacher' | 'members' };

/** For a change that differs from viewer to viewer. Each user gets it once for a write. */
export const stale: Frame = { type: 'stale' };

async function markActivity(
  db: Db,
  table: 'users' | 'groups',
  ids: string[],
  activityStamp: string,
): Promise<void> {
  if (ids.length === 0) return;
  await db.updateTable(table).set({ activityStamp }).where('id', 'in', ids).execute();
}

/** What one write has to say, gathered until it ends. */
export class Announcements {
  private readonly frames = new Map<Frame, Audience[]>();
  private readonly disconnections: BusEvent[] = [];

  readonly tell = (audience: Audience, frame: Frame): void => {
    this.frames.set(frame, [...(this.frames.get(frame) ?? []), audience]);
  };

  readonly disconnect = (userId: string, sessionId?: string): void => {
    this.disconnections.push({ disconnect: { userId, sessionId } });
  };

  /** Marks each audience as having news, and names the users that each frame goes to. */
  async address(db: Db, stamp: string): Promise<BusEvent[]> {
    const audiences = [...this.frames.values()].flat();
    const userIds = [...new Set(audiences.flatMap((to) => ('userId' in to ? to.userId : [])))];
    const groupIds = [...new Set(audiences.flatMap((to) => ('groupId' in to ? to.groupId : [])))];
    await markActivity(db, 'users', userIds, stamp);
    await markActivity(db, 'groups', groupIds, stamp);

    const memberships =
      groupIds.length === 0
        ? []
        : await db
            .selectFrom('memberships')
            .select(['groupId', 'userId', 'teaches'])
            .where('groupId', 'in', groupIds)
            .where('active', '=', true)
            .execute();

    function usersIn(audience: Audience): string[] {
      if ('userId' in audience) return [audience.userId];
      return memberships
        .filter(({ groupId }) => groupId === audience.groupId)
        .filter(({ teaches }) => !audience.only || teaches === (audience.only === 'teacher'))
        .map(({ userId }) => userId);
    }

    const frames = [...this.frames].map(([frame, to]) => ({
      to: [...new Set(to.flatMap(usersIn))],
      frame,
    }));
    return [...this.disconnections, ...frames];
  }
}
