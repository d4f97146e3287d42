import type { Material } from '@textbook/contract';
import { precompiled } from '../../db/precompiled';
import type { Db, Row } from '../../db/schema';
import { refuse } from '../../refusal';
import { later } from '../../time';

/** A way by which a material reaches a viewer, or once did. */
interface Reach {
  groupId: string;
  live: boolean;
  stamp: string;
}

export interface MaterialView {
  row: Row<'materials'>;
  reaches: Reach[];
}

const sharedWith = (db: Db, userId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('shares', 'shares.groupId', 'memberships.groupId')
    .innerJoin('materials', 'materials.id', 'shares.materialId')
    .selectAll('materials')
    .select(['shares.groupId', 'shares.stamp as shareStamp', 'shares.deleted as unshared'])
    .select(['active', 'joinedAt', 'accessStamp'])
    .where('memberships.userId', '=', userId)
    // Leaves out what was unshared before they came, and what was first shared after they went.
    .where((eb) =>
      eb('shares.deleted', '=', false).or('shares.stamp', '>', eb.ref('firstJoinedAt')),
    )
    .where((eb) => eb('active', '=', true).or('firstSharedAt', '<', eb.ref('accessStamp')));

const ownedBy = (db: Db, userId: string) =>
  db.selectFrom('materials').selectAll().where('ownerId', '=', userId);

const [allShared, allOwned] = [precompiled(sharedWith), precompiled(ownedBy)];

/** Every material that the user can or once could see, or the one with this id. */
export async function viewMaterials(db: Db, userId: string, id?: string): Promise<MaterialView[]> {
  const owned = await (id
    ? ownedBy(db, userId).where('id', '=', id).execute()
    : allOwned(db, userId));
  const shared = await (id
    ? sharedWith(db, userId).where('materials.id', '=', id).execute()
    : allShared(db, userId));

  const views = new Map<string, MaterialView>();
  for (const row of owned) {
    views.set(row.id, { row, reaches: [] });
  }
  for (const row of shared) {
    const { groupId, active, unshared, shareStamp, joinedAt, accessStamp } = row;
    const stamp = active ? later(shareStamp, joinedAt) : accessStamp;
    const reaches = views.get(row.id)?.reaches ?? [];
    reaches.push({ groupId, live: active && !unshared, stamp });
    // The later row of the two queries is the one that agrees with its shares.
    views.set(row.id, { row, reaches });
  }
  return [...views.values()].sort((a, b) => (a.row.createdAt < b.row.createdAt ? 1 : -1));
}

export function toMaterial({ row, reaches }: MaterialView, userId: string): Material {
  const { id, ownerId, createdAt } = row;
  const groupIds = reaches.flatMap(({ live, groupId }) => (live ? groupId : [])).sort();
  const owns = ownerId === userId;
  const reachStamp = reaches.map(({ stamp }) => stamp).reduce(later, owns ? row.stamp : '');
  const known = { id, ownerId, createdAt, groupIds };

  if (row.deleted || (!owns && groupIds.length === 0)) {
    const texts = { title: '', subject: '', fileKey: '', sha256: '', textIndexKey: '' };
    const numbers = { sizeBytes: 0, pageCount: 0, version: 0, indexVersion: 0 };
    return {
      ...known,
      ...texts,
      ...numbers,
      processing: 'ready',
      stamp: reachStamp,
      deleted: true,
    };
  }
  const { title, subject, fileKey, sha256, textIndexKey } = row;
  const { sizeBytes, pageCount, version, indexVersion, processing } = row;
  return {
    ...known,
    ...{ title, subject, fileKey, sha256, textIndexKey },
    ...{ sizeBytes, pageCount, version, indexVersion, processing },
    stamp: later(row.stamp, reachStamp),
    deleted: false,
  };
}

/** Tombstones included. */
export async function readMaterials(db: Db, userId: string, id?: string): Promise<Material[]> {
  return (await viewMaterials(db, userId, id)).map((view) => toMaterial(view, userId));
}

export async function visibleMaterial(
  db: Db,
  userId: string,
  id: string,
): Promise<{ row: Row<'materials'>; material: Material }> {
  const view = (await viewMaterials(db, userId, id))[0] ?? refuse('notFound');
  const material = toMaterial(view, userId);
  return material.deleted ? refuse('notFound') : { row: view.row, material };
}

export async function ownMaterial(db: Db, userId: string, id: string): Promise<Material> {
  const { material } = await visibleMaterial(db, userId, id);
  return material.ownerId === userId ? material : refuse('forbidden');
}
