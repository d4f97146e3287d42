import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { BuiltIndex } from '@textbook/book-extract';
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

export function withStoredIndex<Result>(
  services: Services,
  { gzipped }: BuiltIndex,
  use: (index: StoredIndex, commit: CommitFile) => Promise<Result>,
): Promise<Result> {
  return withNewFile(services, 'index.gz', async (textIndexKey, commit) => {
    await services.files.create(textIndexKey, (path) => writeFile(path, gzipped));
    return use({ textIndexKey, indexBytes: gzipped.length }, commit);
  });
}

/** For a version that is replaced or deleted: stops its indexing, and has its files removed. */
export async function discardFiles(
  db: Db,
  { fileKey, textIndexKey }: Pick<Row<'materials'>, 'fileKey' | 'textIndexKey'>,
): Promise<void> {
  await db.deleteFrom('jobs').where('fileKey', '=', fileKey).execute();
  await addJob(db, 'removeFile', fileKey);
  await addJob(db, 'removeFile', textIndexKey);
}
