import { randomUUID } from 'node:crypto';
import { routes, type Material } from '@textbook/contract';
import type { Db } from '../../db/schema';
import type { Handlers } from '../../http/handler';
import { checkLimit, refuse } from '../../refusal';
import type { Limits } from '../../settings';
import { teacherOfAll } from '../groups';
import { materials, ownMaterial, readMaterials } from '../library';
import { postMaterial } from '../wall';
import { openUpload, readFields, receivePdf } from './receive';
import { discardFiles } from './storedFiles';

/** The room for a material, once the teacher's other ones are counted. */
async function freeBytes(db: Db, limits: Limits, ownerId: string, id: string): Promise<number> {
  const others = await db
    .selectFrom('materials')
    .select(({ fn, eb }) => [
      fn.countAll<number>().as('count'),
      fn.sum<number | null>(eb('sizeBytes', '+', eb.ref('pictureBytes'))).as('bytes'),
    ])
    .where('ownerId', '=', ownerId)
    .where('id', '!=', id)
    .where('deleted', '=', false)
    .executeTakeFirstOrThrow();
  checkLimit(others.count + 1, limits.materialsPerTeacher, 'materials for one teacher');
  return limits.storageBytesPerTeacher - (others.bytes ?? 0);
}

async function earlierUpload(db: Db, ownerId: string, id: string): Promise<Material | undefined> {
  const sameId = db.selectFrom('materials').select('ownerId').where('id', '=', id);
  const existing = await sameId.executeTakeFirst();
  if (existing && existing.ownerId !== ownerId) refuse('idTaken');
  return existing && (await readMaterials(db, ownerId, id))[0];
}

// Both routes check before the file is stored, for a quick refusal, and again in their write.

export const uploadMaterial: Handlers['uploadMaterial'] = async (context) => {
  const { db, settings, viewer, request } = context;
  if (viewer.role !== 'teacher') refuse('forbidden');
  const upload = await openUpload(request);
  const fields = readFields(upload, routes.uploadMaterial.upload);
  const { id = randomUUID(), groupIds, title, subject } = fields;
  const details = { title, subject, photos: fields.photos === 'true' };

  const earlier = await earlierUpload(db, viewer.id, id);
  if (earlier) {
    upload.file.resume();
    return earlier;
  }
  const admit = async (current: Db): Promise<number> => {
    await teacherOfAll(current, viewer.id, groupIds);
    return freeBytes(current, settings.limits, viewer.id, id);
  };

  await receivePdf(context, upload, await admit(db), async (write, pdf) => {
    if (await earlierUpload(write.db, viewer.id, id)) return false;
    if (pdf.sizeBytes > (await admit(write.db))) refuse('storageQuota');
    const first = { version: 1, indexVersion: 1, createdAt: write.now };
    const material = { id, ownerId: viewer.id, ...details, ...pdf, ...first, deleted: false };
    await materials.put(write, material);
    await postMaterial(write, material, groupIds);
    return true;
  });
  return ownMaterial(db, viewer.id, id);
};

export const replaceMaterialFile: Handlers['replaceMaterialFile'] = async (context) => {
  const { db, settings, viewer, request } = context;
  const { id } = await ownMaterial(db, viewer.id, context.params.id);
  const room = (current: Db): Promise<number> => freeBytes(current, settings.limits, viewer.id, id);
  const free = await room(db);
  const upload = await openUpload(request);
  const photos = readFields(upload, routes.replaceMaterialFile.upload).photos === 'true';

  await receivePdf(context, upload, free, async (write, pdf) => {
    const old = await ownMaterial(write.db, viewer.id, id);
    // The same bytes are a retry, and no reason for a class to download the book again.
    if (old.sha256 === pdf.sha256) return false;
    if (pdf.sizeBytes > (await room(write.db))) refuse('storageQuota');
    const next = { version: old.version + 1, indexVersion: old.indexVersion + 1 };
    await materials.update(write, old, { ...pdf, ...next, photos });
    await discardFiles(write.db, old);
    return true;
  });
  return ownMaterial(db, viewer.id, id);
};
