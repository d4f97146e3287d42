import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import { materials } from './collection';

export async function sharedGroupIds(db: Db, materialId: string): Promise<string[]> {
  const live = db.selectFrom('shares').select('groupId').where('deleted', '=', false);
  return (await live.where('materialId', '=', materialId).execute()).map((row) => row.groupId);
}

/** Does nothing if the group has the material already. */
export async function share(write: Write, materialId: string, groupId: string): Promise<void> {
  const live = { stamp: write.stamp, deleted: false, withoutPost: false };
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

/** For the materials of a post that is deleted: the group keeps them, whatever other posts lose. */
export async function keepShares(
  write: Write,
  materialIds: string[],
  groupId: string,
): Promise<void> {
  if (materialIds.length === 0) return;
  const kept = write.db.updateTable('shares').set({ withoutPost: true });
  await kept.where('materialId', 'in', materialIds).where('groupId', '=', groupId).execute();
}

export async function unshareUnlessKept(
  write: Write,
  materialId: string,
  groupId: string,
): Promise<void> {
  const match = { materialId, groupId, deleted: false, withoutPost: false };
  const found = write.db
    .selectFrom('shares')
    .select('groupId')
    .where((eb) => eb.and(match));
  if (await found.executeTakeFirst()) await unshare(write, materialId, groupId);
}
