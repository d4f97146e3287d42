import { z } from 'zod';
import { setEdit } from './edits';
import { id, idList, line, replicated, timestamp } from './fields';
import { maxCount, maxLength } from './limits';
import { defineRoutes, list, listQuery } from './route';

/** A file that `downloadPicture` gives. */
const storedImage = z.object({ key: z.string(), bytes: z.int() });
export type StoredImage = z.infer<typeof storedImage>;

/** A material as one viewer sees it. Once it reaches them through no group, it is `deleted`. */
export const material = z.object({
  id,
  ownerId: id,
  title: z.string(),
  subject: z.string(),
  fileKey: z.string(),
  sizeBytes: z.int(),
  /** Of the file, in hexadecimal. */
  sha256: z.string(),
  pageCount: z.int(),
  version: z.int(),
  textIndexKey: z.string(),
  /** Rises with each better index, so a device can fetch that without the book. */
  indexVersion: z.int(),
  processing: z.enum(['pending', 'ready', 'failed']),
  /** Its first page as WebP, once that is drawn. `aspect` is its width over its height. */
  cover: z.object({ small: storedImage, large: storedImage, aspect: z.number() }).optional(),
  /** The pictures cut from it so far. Each pack has the pages after those of the one before. */
  packs: z.array(storedImage.extend({ lastPage: z.int() })).optional(),
  /** Each page is a photo, so a wall shows it as a picture. */
  photos: z.boolean(),
  createdAt: timestamp,
  /** The viewer's groups that it is shared with. */
  groupIds: z.array(id),
  ...replicated,
});
export type Material = z.infer<typeof material>;

/** One per group that a material reaches the user through; a private one has no group. */
const libraryItem = z.object({
  userId: id,
  materialId: id,
  subjectId: id.nullable(),
  groupId: id.nullable(),
  material,
  deleted: z.boolean(),
});

export const materialDetails = z.object({
  title: line(maxLength.materialTitle),
  subject: line(maxLength.subject),
  groupIds: idList(maxCount.targetGroups),
});
export type MaterialDetails = z.infer<typeof materialDetails>;

const fileKind = {
  photos: z.enum(['true', 'false']).optional().describe('Whether each page is a photo'),
};

/** Asking for a version keeps a file and its index from straddling a replacement. */
const versionQuery = z.object({ version: z.coerce.number().int().optional() });

export const materialRoutes = defineRoutes({
  listLibrary: {
    method: 'GET',
    path: '/library',
    summary: 'The materials you own or were sent',
    query: listQuery,
    reply: list(libraryItem),
  },
  uploadMaterial: {
    method: 'POST',
    path: '/materials',
    summary: 'Upload a PDF to groups (`groupIds` is a JSON array), with a post on each wall',
    upload: materialDetails.extend({ id: id.optional(), ...fileKind }),
    reply: material,
    collection: 'materials',
  },
  getMaterial: { method: 'GET', path: '/materials/:id', summary: 'One material', reply: material },
  updateMaterial: {
    method: 'PATCH',
    path: '/materials/:id',
    summary: 'Change a material’s title, subject or groups',
    body: materialDetails.extend({ groupIds: setEdit(maxCount.targetGroups) }).partial(),
    reply: material,
    collection: 'materials',
  },
  replaceMaterialFile: {
    method: 'PUT',
    path: '/materials/:id/file',
    summary: 'Replace the file, as a new version',
    upload: z.object(fileKind),
    reply: material,
    collection: 'materials',
  },
  deleteMaterial: {
    method: 'DELETE',
    path: '/materials/:id',
    summary: 'Delete a material and its shares',
  },
  downloadFile: {
    method: 'GET',
    path: '/materials/:id/file',
    summary: 'The PDF',
    query: versionQuery,
    download: 'application/pdf',
  },
  downloadIndex: {
    method: 'GET',
    path: '/materials/:id/index',
    summary: 'The page-text index',
    query: versionQuery,
    download: 'text/plain',
  },
  downloadPicture: {
    method: 'GET',
    path: '/materials/:id/pictures',
    summary: 'A cover or a pack of pictures, by the key that the material gives',
    query: z.object({ key: z.string() }),
    download: 'application/octet-stream',
  },
});
