import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { Db } from '../../db/schema';
import { filesOf } from '../../features/materials';
import type { FileStore } from '../../storage/store';

export interface School {
  db: Db;
  files: FileStore;
}

export interface BookFile {
  key: string;
  title: string;
}

/** The PDFs, indexes and pictures that the database refers to. */
export async function filesInUse(db: Db): Promise<BookFile[]> {
  const books = await db
    .selectFrom('materials')
    .select(['title', 'fileKey', 'textIndexKey', 'cover', 'packs'])
    .where('deleted', '=', false)
    .execute();
  return books.flatMap((book) => filesOf(book).map((key) => ({ key, title: book.title })));
}

export function missingFile({ key, title }: BookFile): Error {
  return new Error(
    `The file ${key} of the book "${title}" is missing. Check DATA_DIR and the S3 settings. ` +
      'If the file is lost, have its teacher delete the book.',
  );
}

/** `null` if there is no such file. */
export async function checksumOf(files: FileStore, key: string): Promise<string | null> {
  const content = await files.read(key);
  if (!content) return null;
  const hash = createHash('sha256');
  for await (const chunk of content) hash.update(chunk);
  return hash.digest('hex');
}

/** Gives whether there was such a file. */
export async function copyFile(from: FileStore, to: FileStore, key: string): Promise<boolean> {
  const content = await from.read(key);
  if (!content) return false;
  await to
    .create(key, (path) => pipeline(content, createWriteStream(path, { mode: 0o600 })))
    .finally(() => content.destroy());
  return true;
}
