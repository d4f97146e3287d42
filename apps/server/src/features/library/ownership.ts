import type { SelectQueryBuilder } from 'kysely';
import { attachedIds, attaches } from '../../db/attachments';
import type { Db, Tables } from '../../db/schema';
import type { Write } from '../../db/writer';
import { materials } from './collection';

// A material is its uploader's for as long as she teaches with it. When only her colleagues do,
// as after a hand-over, it becomes theirs, so that she cannot take it from their classes.

/** A group has a material if it is shared with it, or waits for it in one of these. */
const scheduledPosts = (db: Db): SelectQueryBuilder<Tables, 'posts', object> =>
  db.selectFrom('posts').where('scheduledFor', 'is not', null).where('deleted', '=', false);

/** Those of a group's materials that this user owns. */
export async function materialIdsOf(db: Db, groupId: string, ownerId: string): Promise<string[]> {
  const scheduled = await scheduledPosts(db)
    .select(['materialIds', 'quote'])
    .where('groupId', '=', groupId)
    .execute();
  const shared = await db
    .selectFrom('shares')
    .select('materialId')
    .where((eb) => eb.and({ groupId, deleted: false }))
    .execute();
  const used = new Set([
    ...shared.map(({ materialId }) => materialId),
    ...scheduled.flatMap(attachedIds),
  ]);
  const owned = db.selectFrom('materials').select('id').where('ownerId', '=', ownerId);
  const rows = await owned.where('deleted', '=', false).execute();
  return rows.map(({ id }) => id).filter((id) => used.has(id));
}

/** The teachers whose groups have a material, earliest first. An ended group has no join code. */
async function teachersWith(db: Db, materialId: string): Promise<string[]> {
  const shared = await db
    .selectFrom('shares')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select('teacherId')
    .where((eb) => eb.and({ materialId, deleted: false }))
    .where('joinCode', 'is not', null)
    .orderBy('firstSharedStamp')
    .execute();
  const scheduled = await scheduledPosts(db)
    .innerJoin('groups', 'groups.id', 'groupId')
    .select('teacherId')
    .where(attaches(materialId))
    .where('joinCode', 'is not', null)
    .execute();
  return [...shared, ...scheduled].map(({ teacherId }) => teacherId);
}

/**
 * Gives a material to the first colleague whose group has it, if there is one. Unless its owner is
 * `leaving` it, she keeps it while a group of her own has it too. Says whether it has passed.
 */
export async function passOn(
  write: Write,
  materialId: string,
  { leaving = false } = {},
): Promise<boolean> {
  const { db, stamp } = write;
  const owner = db.selectFrom('materials').select('ownerId').where('id', '=', materialId);
  const { ownerId } = await owner.executeTakeFirstOrThrow();
  const teacherIds = await teachersWith(db, materialId);
  const heirId = teacherIds.find((id) => id !== ownerId);
  if (!heirId || (!leaving && teacherIds.includes(ownerId))) return false;

  await db
    .insertInto('formerOwners')
    .values({ materialId, userId: ownerId, stamp })
    .onConflict((earlier) => earlier.columns(['materialId', 'userId']).doUpdateSet({ stamp }))
    .execute();
  await materials.update(write, { id: materialId }, { ownerId: heirId });
  return true;
}
