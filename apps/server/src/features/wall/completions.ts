import type { Tick } from '@textbook/contract';
import type { Write } from '../../db/writer';
import { groupCollection } from '../../sync/groupCollection';
import { sync } from '../personal';

export const completions = groupCollection({
  name: 'completions',
  table: 'completions',
  tombstones: true,
  views: { teacher: (row) => row },
});

/** Copies ticks for the teacher. A removed member's count too, since they may be let back. */
async function followTicks(write: Write, userId: string, ticks: Tick[]): Promise<void> {
  const unticked = new Map(ticks.map(({ id, deleted }) => [id, deleted]));
  const known = await write.db
    .selectFrom('posts')
    .innerJoin('memberships', 'memberships.groupId', 'posts.groupId')
    .leftJoin('completions', (held) =>
      held.onRef('postId', '=', 'posts.id').on('completions.userId', '=', userId),
    )
    .select(['posts.id as postId', 'posts.groupId', 'completions.deleted'])
    .where('posts.id', 'in', [...unticked.keys()])
    .where('posts.deleted', '=', false)
    .where('memberships.userId', '=', userId)
    .execute();
  const changed = known
    .filter(({ postId, deleted }) => (deleted ?? true) !== unticked.get(postId))
    .map((row) => ({ ...row, userId, deleted: row.deleted === false }));
  await completions.putAll(write, changed);
}

export const ticks = sync('ticks', followTicks);

export async function eraseCompletions(write: Write, userId: string): Promise<void> {
  const groups = write.db.selectFrom('memberships').select('groupId');
  for (const { groupId } of await groups.where('userId', '=', userId).execute()) {
    await completions.updateAll(write, { groupId, userId, deleted: false }, { deleted: true });
  }
}
