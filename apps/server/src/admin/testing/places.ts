import { onTestFinished } from 'vitest';
import type { Settings } from '../../settings';
import { startTestServer, type TestUser } from '../../testing';
import { createStorage, environmentOf } from '../../testing/storage';
import { runCommandLine } from '../commandLine';

type Place = Pick<Settings, 'dataDir' | 'databaseUrl' | 's3'>;

export const onSqlite = { postgres: false, bucket: false };

/** Like `createStorage`, until the test ends. */
export async function newPlace(kind?: Parameters<typeof createStorage>[0]) {
  const { remove, ...place } = await createStorage(kind);
  onTestFinished(remove);
  return place;
}

/** A server on this place, until the test ends. */
export async function serveFrom(place: Place) {
  const server = await startTestServer(place);
  onTestFinished(() => server.close());
  return server;
}

export const admin = (place: Place, ...words: string[]) =>
  runCommandLine(words, environmentOf(place));

export async function download(user: TestUser, { id }: { id: string }, part: 'File' | 'Index') {
  const response = await user.send(`download${part}`, { params: { id } });
  if (!response.ok) throw new Error(`The download got ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
