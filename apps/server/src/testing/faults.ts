import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../db/open';
import { filesOf } from '../features/materials';
import type { TestUser } from './client';
import { freshFetch } from './replica';
import { storedFiles, type StorageSettings } from './storage';

/** For what waits on the 15 seconds of a dead server's claim, and then on a busy machine. */
export const PATIENCE = { timeout: 90_000, interval: 200 };

/** The stores that the environment offers, for `describe.each`. */
export const stores = [
  { store: 'a folder', bucket: false },
  ...(process.env.S3_ENDPOINT ? [{ store: 'a bucket', bucket: true }] : []),
];

/**
 * Comments from several connections at once, until each has failed. A comment's text is its id.
 * Only a teacher may write this fast.
 */
export function commentUntilFailure(author: TestUser, post: { id: string }) {
  const acknowledged: string[] = [];
  async function write() {
    for (;;) {
      const id = randomUUID();
      const error = await author.comment(post, id, { id }).then(
        () => null,
        (error) => error,
      );
      if (error) return { id, error };
      acknowledged.push(id);
      // Stays under the rate limit.
      await sleep(40);
    }
  }
  return { acknowledged, failed: Promise.all(Array.from({ length: 4 }, write)) };
}

/** Where the stored files differ from those that the school's only teacher should have. */
export async function unaccountedFiles(storage: StorageSettings, teacher: TestUser) {
  const materials = Object.values((await freshFetch(teacher)).materials);
  const wanted = materials.flatMap(filesOf);
  const stored = await storedFiles(storage);
  return [
    ...stored.filter((name) => !wanted.includes(name)).map((name) => `stray ${name}`),
    ...wanted.filter((name) => !stored.includes(name)).map((name) => `missing ${name}`),
  ];
}

export async function downloaded(user: TestUser, { id }: { id: string }) {
  return Buffer.from(await (await user.send('downloadFile', { params: { id } })).arrayBuffer());
}

/** Resolves once a server has taken up the book's text, which then keeps it busy for a moment. */
export async function untilIndexing(storage: StorageSettings, { fileKey }: { fileKey: string }) {
  const db = await openDatabase(storage);
  const jobs = db.selectFrom('jobs').select('id').where('fileKey', '=', fileKey);
  while (await jobs.where('claim', 'is', null).executeTakeFirst()) await sleep(10);
  await db.destroy();
}
