import type { Material } from '@textbook/contract';
import { sql } from 'kysely';
import type { Db, Row } from '../../db/schema';
import { refuse } from '../../refusal';
import { derivedCollection, type Scope } from '../../sync/derivedCollection';
import { later } from '../../time';

/** A group through which a viewer has a material, or once had it. */
interface ViewerShare {
  groupId: string;
  live: boolean;
  stamp: string;
}

interface MaterialView {
  userId: string;
  row: Row<'materials'>;
  shares: ViewerShare[];
  /** When the material passed from them to a colleague, if it has. */
  passedOnStamp?: string;
}

/** Each material with each user who can or once could see it. */
export async function viewMaterials(db: Db, { userId, id }: Scope): Promise<MaterialView[]> {
  let owned = db
    .selectFrom('materials')
    .selectAll()
    .select(['ownerId as userId', sql<string>`''`.as('passedOnStamp')]);
  let passedOn = db
    .selectFrom('formerOwners')
    .innerJoin('materials', 'materials.id', 'materialId')
    .selectAll('materials')
    .select(['userId', 'formerOwners.stamp as passedOnStamp']);
  let shared = db
    .selectFrom('memberships')
    .innerJoin('shares', 'shares.groupId', 'memberships.groupId')
    .innerJoin('materials', 'materials.id', 'shares.materialId')
    .selectAll('materials')
    .select(['shares.groupId', 'shares.stamp as shareStamp', 'shares.deleted as unshared'])
    .select(['userId', 'active', 'joinedStamp', 'accessStamp'])
    // Leaves out what was unshared before they came, and what was first shared after they went.
    .where((eb) =>
      eb('shares.deleted', '=', false).or('shares.stamp', '>', eb.ref('firstJoinedStamp')),
    )
    .where((eb) => eb('active', '=', true).or('firstSharedStamp', '<', eb.ref('accessStamp')));
  if (userId) {
    owned = owned.where('ownerId', '=', userId);
    passedOn = passedOn.where('userId', '=', userId);
    shared = shared.where('userId', '=', userId);
  }
  if (id) {
    owned = owned.where('id', '=', id);
    passedOn = passedOn.where('id', '=', id);
    shared = shared.where('materials.id', '=', id);
  }

  const views = new Map<string, MaterialView>();
  for (const { passedOnStamp, ...row } of await owned.unionAll(passedOn).execute()) {
    views.set(row.userId + row.id, { userId: row.userId, row, shares: [], passedOnStamp });
  }
  for (const row of await shared.execute()) {
    const { groupId, active, unshared, shareStamp, joinedStamp, accessStamp } = row;
    const stamp = active ? later(shareStamp, joinedStamp) : accessStamp;
    const { shares = [], passedOnStamp } = views.get(row.userId + row.id) ?? {};
    shares.push({ groupId, live: active && !unshared, stamp });
    // The row of the last query is the one that agrees with its shares.
    views.set(row.userId + row.id, { userId: row.userId, row, shares, passedOnStamp });
  }
  return [...views.values()];
}

export function toMaterial({ userId, row, shares, passedOnStamp = '' }: MaterialView): Material {
  const { id, ownerId, createdAt } = row;
  const groupIds = shares.flatMap(({ live, groupId }) => (live ? groupId : [])).sort();
  const owns = ownerId === userId;
  const accessStamp = shares
    .map(({ stamp }) => stamp)
    .reduce(later, owns ? row.stamp : passedOnStamp);
  const known = { id, ownerId, createdAt, groupIds };

  if (row.deleted || (!owns && groupIds.length === 0)) {
    const texts = { title: '', subject: '', fileKey: '', sha256: '', textIndexKey: '' };
    const numbers = { sizeBytes: 0, pageCount: 0, version: 0, indexVersion: 0 };
    return {
      ...known,
      ...texts,
      ...numbers,
      processing: 'ready',
      photos: false,
      stamp: accessStamp,
      deleted: true,
    };
  }
  const { title, subject, fileKey, sha256, textIndexKey } = row;
  const { sizeBytes, pageCount, version, indexVersion, processing, photos } = row;
  return {
    ...known,
    ...{ title, subject, fileKey, sha256, textIndexKey },
    ...{ sizeBytes, pageCount, version, indexVersion, processing, photos },
    ...(row.cover && { cover: row.cover }),
    packs: row.packs,
    stamp: later(row.stamp, accessStamp),
    deleted: false,
  };
}

export const materials = derivedCollection({
  name: 'materials',
  read: async (db, scope) =>
    (await viewMaterials(db, scope)).map((view) => ({
      userId: view.userId,
      record: toMaterial(view),
    })),
});

/** Tombstones included. */
export async function readMaterials(db: Db, userId: string, id?: string): Promise<Material[]> {
  return (await viewMaterials(db, { userId, id })).map(toMaterial);
}

export async function visibleMaterial(
  db: Db,
  userId: string,
  id: string,
): Promise<{ row: Row<'materials'>; material: Material }> {
  const view = (await viewMaterials(db, { userId, id }))[0] ?? refuse('notFound');
  const material = toMaterial(view);
  return material.deleted ? refuse('notFound') : { row: view.row, material };
}

export async function ownMaterial(db: Db, userId: string, id: string): Promise<Material> {
  const { material } = await visibleMaterial(db, userId, id);
  return material.ownerId === userId ? material : refuse('forbidden');
}

/** For attaching or quoting: her own, or a colleague's that came with a group that she now teaches. */
export async function usableMaterial(db: Db, userId: string, id: string): Promise<Material> {
  const { material } = await visibleMaterial(db, userId, id);
  if (material.ownerId === userId) return material;
  const taught = db.selectFrom('groups').select('id').where('teacherId', '=', userId);
  const found = await taught.where('id', 'in', material.groupIds).executeTakeFirst();
  return found ? material : refuse('forbidden');
}
