import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { BuiltIndex } from '@textbook/book-extract';
import type { Material, StoredImage } from '@textbook/contract';
import type { Db, Row } from '../../db/schema';
import { addJob } from '../../jobs/claim';
import type { Services } from '../../services';

/** Call inside the write that refers to the file. A file that is never committed is removed. */
export type CommitFile = (db: Db) => Promise<void>;

export type StoredIndex = Pick<Row<'materials'>, 'textIndexKey' | 'indexBytes'>;

/** Lends `use` a key for a new file. Its removal is arranged first, so no crash leaves it behind. */
export function withNewFile<Result>(
  { jobs, files }: Services,
  extension: string,
  use: (key: string, commit: CommitFile) => Promise<Result>,
): Promise<Result> {
  const key = `${randomUUID()}.${extension}`;
  return jobs.unlessFinished('removeFile', key, async (claim) => {
    let committed = false;
    try {
      return await use(key, async (db) => {
        await claim.finish(db);
        committed = true;
      });
    } finally {
      // Not left to the job, which cannot run on a full disk, and may have run before the file came.
      if (!committed) await files.remove(key).catch(() => undefined);
    }
  });
}

export function withStoredBytes<Result>(
  services: Services,
  extension: string,
  content: Uint8Array,
  use: (file: StoredImage, commit: CommitFile) => Promise<Result>,
): Promise<Result> {
  return withNewFile(services, extension, async (key, commit) => {
    await services.files.create(key, (path) => writeFile(path, content));
    return use({ key, bytes: content.length }, commit);
  });
}

export function withStoredIndex<Result>(
  services: Services,
  { gzipped }: BuiltIndex,
  use: (index: StoredIndex, commit: CommitFile) => Promise<Result>,
): Promise<Result> {
  return withStoredBytes(services, 'index.gz', gzipped, ({ key, bytes }, commit) =>
    use({ textIndexKey: key, indexBytes: bytes }, commit),
  );
}

export function materialOf(db: Db, fileKey: string): Promise<Row<'materials'>> {
  const material = db.selectFrom('materials').selectAll().where('fileKey', '=', fileKey);
  return material.executeTakeFirstOrThrow();
}

type WithFiles = Pick<Material | Row<'materials'>, 'fileKey' | 'textIndexKey' | 'cover' | 'packs'>;

export function picturesOf({ cover, packs = [] }: WithFiles): StoredImage[] {
  return [...(cover ? [cover.small, cover.large] : []), ...packs];
}

/** The keys of every file that a material refers to. */
export function filesOf(material: WithFiles): string[] {
  return [material.fileKey, material.textIndexKey, ...picturesOf(material).map(({ key }) => key)];
}

/** For a version that is replaced or deleted: stops the work on it, and has its files removed. */
export async function discardFiles(db: Db, material: WithFiles): Promise<void> {
  await db.deleteFrom('jobs').where('fileKey', '=', material.fileKey).execute();
  for (const key of filesOf(material)) await addJob(db, 'removeFile', key);
}
