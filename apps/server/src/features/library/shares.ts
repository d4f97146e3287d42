import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import { materials } from './collection';

export async function sharedGroupIds(db: Db, materialId: string): Promise<string[]> {
  const live = db.selectFrom('shares').select('groupId').where('deleted', '=', false);
  return (await live.where('materialId', '=', materialId).execute()).map((row) => row.groupId);
}

/** Does nothing if the group has the material already. */
export async function share(write: Write, materialId: string, groupId: string): Promise<void> {
  const live = { stamp: write.stamp, deleted: false };
  const added = await write.db
    .insertInto('shares')
    .values({ materialId, groupId, firstSharedStamp: write.stamp, ...live })
    .onConflict((earlier) =>
      earlier
        .columns(['materialId', 'groupId'])
        .doUpdateSet(live)
        .where('shares.deleted', '=', true),
    )
    .returning('groupId')
    .executeTakeFirst();
  if (!added) return;
  materials.announce(write, materialId);
  write.announce(() =>
    (['teacher', 'member'] as const).map((role) => ({
      to: { groupId, role },
      frame: { type: 'material.shared', materialId, groupId },
    })),
  );
}

export async function unshare(write: Write, materialId: string, groupId: string): Promise<void> {
  await write.db
    .updateTable('shares')
    .set({ stamp: write.stamp, deleted: true })
    .where('materialId', '=', materialId)
    .where('groupId', '=', groupId)
    .execute();
  materials.announce(write, materialId);
}
