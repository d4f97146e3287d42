import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import { stale } from '../../realtime/announcements';

export async function sharedGroupIds(db: Db, materialId: string): Promise<string[]> {
  const live = db.selectFrom('shares').select('groupId').where('deleted', '=', false);
  return (await live.where('materialId', '=', materialId).execute()).map((row) => row.groupId);
}

/** Does nothing if the group has the material already. */
export async function share(write: Write, materialId: string, groupId: string): Promise<void> {
  const live = { stamp: write.stamp, deleted: false };
  const added = await write.db
    .insertInto('shares')
    .values({ materialId, groupId, firstSharedAt: write.stamp, ...live })
    .onConflict((earlier) =>
      earlier
        .columns(['materialId', 'groupId'])
        .doUpdateSet(live)
        .where('shares.deleted', '=', true),
    )
    .returning('groupId')
    .executeTakeFirst();
  if (added) write.tell({ groupId }, { type: 'material.shared', materialId, groupId });
}

export async function unshare(write: Write, materialId: string, groupId: string): Promise<void> {
  await write.db
    .updateTable('shares')
    .set({ stamp: write.stamp, deleted: true })
    .where('materialId', '=', materialId)
    .where('groupId', '=', groupId)
    .execute();
  write.tell({ groupId }, stale);
}

/** For a change to the material's own row. */
export async function announceMaterial(
  write: Write,
  { id, ownerId }: { id: string; ownerId: string },
): Promise<void> {
  write.tell({ userId: ownerId }, stale);
  for (const groupId of await sharedGroupIds(write.db, id)) write.tell({ groupId }, stale);
}
