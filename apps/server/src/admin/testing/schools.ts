import { onTestFinished } from 'vitest';
import { startTestServer, type TestUser } from '../../testing';
import { createStorage, environmentOf, type StorageSettings } from '../../testing/storage';
import { runCommandLine } from '../commandLine';

export const onSqlite = { postgres: false, bucket: false };

/** Like `createStorage`, until the test ends. */
export async function newStorage(kind?: Parameters<typeof createStorage>[0]) {
  const { remove, ...storage } = await createStorage(kind);
  onTestFinished(remove);
  return storage;
}

/** A server on this storage, until the test ends. */
export async function serveFrom(storage: StorageSettings) {
  const server = await startTestServer(storage);
  onTestFinished(() => server.close());
  return server;
}

export const admin = (storage: StorageSettings, ...words: string[]) =>
  runCommandLine(words, environmentOf(storage));

export async function download(user: TestUser, { id }: { id: string }, part: 'File' | 'Index') {
  const response = await user.send(`download${part}`, { params: { id } });
  if (!response.ok) throw new Error(`The download got ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
