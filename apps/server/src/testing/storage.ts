import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import type { Settings } from '../settings';
import { createTestDatabase } from './database';

export type StorageSettings = Pick<Settings, 'dataDir' | 'databaseUrl' | 's3'>;

const STORED_PATH = /(files|scratch[\\/].+)[\\/]./;

// Loaded only when needed, as in the server.
const buckets = () => import('./bucket');

/** Somewhere for one school's data: by default, in the best that the environment offers. */
export async function createStorage({
  postgres = Boolean(process.env.DATABASE_URL),
  bucket = Boolean(process.env.S3_ENDPOINT),
} = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'textbook-server-'));
  const database = postgres ? await createTestDatabase(process.env.DATABASE_URL ?? '') : undefined;
  const s3 = bucket ? await (await buckets()).createBucket() : undefined;
  return {
    dataDir,
    databaseUrl: database?.url,
    s3,
    async remove() {
      await database?.drop();
      if (s3) await (await buckets()).removeBucket(s3);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** The variables that point a process at this storage, and at no other that it would inherit. */
export function environmentOf({ dataDir, databaseUrl, s3 }: StorageSettings) {
  return {
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl ?? '',
    S3_ENDPOINT: s3?.endpoint ?? '',
    S3_BUCKET: s3?.bucket ?? '',
    S3_ACCESS_KEY_ID: s3?.accessKeyId ?? '',
    S3_SECRET_ACCESS_KEY: s3?.secretAccessKey ?? '',
  };
}

/** The names of all books and indexes, whole or not, in the folder or bucket and on their way. */
export async function storedFiles({ dataDir, s3 }: StorageSettings) {
  const paths = await readdir(dataDir, { recursive: true });
  const local = paths.filter((path) => STORED_PATH.test(path)).map((path) => basename(path));
  const names = s3 ? [...local, ...(await (await buckets()).listBucket(s3))] : local;
  return names.filter((name) => name !== 'token-secret');
}
