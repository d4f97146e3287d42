import { editSet, type Material } from '@textbook/contract';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { teacherOfAll } from '../groups';
import { materials, ownMaterial, readMaterials, unshare } from '../library';
import { postMaterial, renameAutomaticPosts, withdrawAutomaticPosts } from '../wall';
import { discardFiles } from './storedFiles';

async function withdraw(write: Write, materialId: string, groupId: string): Promise<void> {
  await unshare(write, materialId, groupId);
  await withdrawAutomaticPosts(write, materialId, groupId);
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
      if (!groupIds.includes(groupId)) await withdraw(write, old.id, groupId);
    }
    if (details.title && details.title !== old.title)
      await renameAutomaticPosts(write, old.id, details.title);
    await postMaterial(write, { ...old, ...details }, added);
    return ownMaterial(write.db, viewer.id, old.id);
  });

async function remove(write: Write, material: Material): Promise<void> {
  await materials.update(write, material, { title: '', subject: '', deleted: true });
  for (const groupId of material.groupIds) await withdraw(write, material.id, groupId);
  await discardFiles(write.db, material);
}

export const deleteMaterial: Handlers['deleteMaterial'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    const [known] = await readMaterials(write.db, viewer.id, params.id);
    if (known?.deleted && known.ownerId === viewer.id) return;
    await remove(write, await ownMaterial(write.db, viewer.id, params.id));
  });

export async function deleteMaterialsOf(write: Write, ownerId: string): Promise<void> {
  for (const material of await readMaterials(write.db, ownerId)) {
    if (material.ownerId === ownerId && !material.deleted) await remove(write, material);
  }
}
