import { editSet, type Material } from '@textbook/contract';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { findAccess, teacherOfAll } from '../groups';
import { materials, ownMaterial, passOn, readMaterials, unshare, viewMaterials } from '../library';
import {
  detachFromScheduledPosts,
  postMaterial,
  renameAutomaticPosts,
  withdrawAutomaticPosts,
} from '../wall';
import { discardFiles } from './storedFiles';

/** A group that she has handed to a colleague keeps the material. */
async function withdraw(write: Write, { id, ownerId }: Material, groupId: string): Promise<void> {
  if (!(await findAccess(write.db, ownerId, groupId))?.teaches) return;
  await unshare(write, id, groupId);
  await withdrawAutomaticPosts(write, id, groupId);
}

export const updateMaterial: Handlers['updateMaterial'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const old = await ownMaterial(write.db, viewer.id, params.id);
    const { groupIds: groupEdit, ...details } = body;
    const groupIds = editSet(old.groupIds, groupEdit);
    const added = groupIds.filter((groupId) => !old.groupIds.includes(groupId));
    await teacherOfAll(write.db, viewer.id, added);

    await materials.update(write, old, details);
    for (const groupId of old.groupIds) {
      if (!groupIds.includes(groupId)) await withdraw(write, old, groupId);
    }
    if (details.title && details.title !== old.title)
      await renameAutomaticPosts(write, old.id, details.title);
    await postMaterial(write, { ...old, ...details }, added);
    return ownMaterial(write.db, viewer.id, old.id);
  });

async function remove(write: Write, material: Material): Promise<void> {
  for (const groupId of material.groupIds) await withdraw(write, material, groupId);
  if (await passOn(write, material.id, { leaving: true })) {
    return detachFromScheduledPosts(write, material);
  }
  await materials.update(write, material, { title: '', subject: '', deleted: true });
  await discardFiles(write.db, material);
}

export const deleteMaterial: Handlers['deleteMaterial'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    // A retry finds it deleted, or passed on.
    const [known] = await viewMaterials(write.db, { userId: viewer.id, id: params.id });
    if (known && (known.row.ownerId === viewer.id ? known.row.deleted : known.passedOnStamp))
      return;
    await remove(write, await ownMaterial(write.db, viewer.id, params.id));
  });

export async function deleteMaterialsOf(write: Write, ownerId: string): Promise<void> {
  for (const material of await readMaterials(write.db, ownerId)) {
    if (material.ownerId === ownerId && !material.deleted) await remove(write, material);
  }
}
