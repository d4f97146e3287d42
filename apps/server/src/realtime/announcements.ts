import type { Frame } from '@textbook/contract';
import type { Db } from '../db/schema';
import { send } from '../db/send';
import type { BusEvent } from './bus';

/** A group's audience is whoever is in it at the commit. */
type Audience = { userId: string } | { groupId: string; only?: 'teacher' | 'members' };

export interface Voice {
  /**
   * Sends a frame once the write is committed, and marks the audience as having something to catch
   * up on. So every change to a record must be told to all who may see it.
   */
  tell(audience: Audience, frame: Frame): void;
  /** Closes a user's sockets once the write is committed: those of one sign-in, or all. */
  disconnect(userId: string, sessionId?: string): void;
}

/** For a change that differs from viewer to viewer. Each user gets it once for a commit. */
export const stale: Frame = { type: 'stale' };

type Told = [Audience, Frame];

const isComment = ([, { type }]: Told): boolean =>
  type === 'comment.new' || type === 'comment.deleted';

const usersOf = (told: Told[]): string[] => [
  ...new Set(told.flatMap(([to]) => ('userId' in to ? to.userId : []))),
];
const groupsOf = (told: Told[]): string[] => [
  ...new Set(told.flatMap(([to]) => ('groupId' in to ? to.groupId : []))),
];

async function markActivity(db: Db, told: Told[], stamp: string): Promise<void> {
  const marks = [
    ['users', 'activityStamp', usersOf(told)],
    ['groups', 'activityStamp', groupsOf(told.filter((one) => !isComment(one)))],
    ['groups', 'commentStamp', groupsOf(told.filter(isComment))],
  ] as const;
  for (const [table, column, ids] of marks.filter(([, , ids]) => ids.length > 0)) {
    const update = db.updateTable(table).set({ [column]: stamp });
    await send(db, update.where('id', 'in', ids).compile());
  }
}

/** What the writes of one transaction have to say, gathered until it ends. */
export class Announcements {
  private readonly told: Told[] = [];
  private readonly disconnections: BusEvent[] = [];

  /** Keeps what `work` says, unless it fails. */
  async gather<Result>(work: (voice: Voice) => Promise<Result>): Promise<Result> {
    const own = new Announcements();
    const result = await work({
      tell: (audience, frame) => own.told.push([audience, frame]),
      disconnect: (userId, sessionId) =>
        own.disconnections.push({ disconnect: { userId, sessionId } }),
    });
    this.told.push(...own.told);
    this.disconnections.push(...own.disconnections);
    return result;
  }

  /** Marks each audience as having news, and names the users that each frame goes to. */
  async address(db: Db, stamp: string): Promise<BusEvent[]> {
    await markActivity(db, this.told, stamp);

    const groupIds = groupsOf(this.told);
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

    const recipients = new Map<Frame, string[]>();
    for (const [audience, frame] of this.told) {
      recipients.set(frame, [...(recipients.get(frame) ?? []), ...usersIn(audience)]);
    }
    const frames = [...recipients].map(([frame, to]) => ({ to: [...new Set(to)], frame }));
    return [...this.disconnections, ...frames];
  }
}
