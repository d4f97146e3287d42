import type { Db } from '../../db/schema';
import type { Write } from '../../db/writer';
import { materials } from './collection';

// A material is its uploader's for as long as she teaches with it. When only her colleagues do,
// as after a hand-over, it becomes theirs, so that she cannot take it from their classes.

interface Use {
  materialId: string;
  groupId: string;
  teacherId: string;
}

/** Groups have a material if it is shared with them, or waits for them in a scheduled post. */
async function usesOf(db: Db, scope: { groupId: string } | { materialId: string }): Promise<Use[]> {
  const shared = await db
    .selectFrom('shares')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['materialId', 'groupId', 'teacherId'])
    .where((eb) => eb.and({ ...scope, deleted: false }))
    .where('joinCode', 'is not', null)
    .orderBy('firstSharedStamp')
    .execute();
  const scheduled = await db
    .selectFrom('posts')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['materialIds', 'quote', 'groupId', 'teacherId'])
    .where('scheduledFor', 'is not', null)
    .where('deleted', '=', false)
    .where('joinCode', 'is not', null)
    .execute();
  const waiting = scheduled.flatMap(({ materialIds, quote, ...group }) =>
    materialIds.concat(quote?.materialId ?? []).map((materialId) => ({ materialId, ...group })),
  );
  const inScope = (use: Use): boolean =>
    'groupId' in scope ? use.groupId === scope.groupId : use.materialId === scope.materialId;
  return [...shared, ...waiting.filter(inScope)];
}

/** Those of a group's materials that this user owns. */
export async function materialIdsOf(db: Db, groupId: string, ownerId: string): Promise<string[]> {
  const used = new Set((await usesOf(db, { groupId })).map(({ materialId }) => materialId));
  const owned = db.selectFrom('materials').select('id').where('ownerId', '=', ownerId);
  const rows = await owned.where('deleted', '=', false).execute();
  return rows.map(({ id }) => id).filter((id) => used.has(id));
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
  const teacherIds = (await usesOf(db, { materialId })).map(({ teacherId }) => teacherId);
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
