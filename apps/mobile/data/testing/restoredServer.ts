import { join } from 'node:path';
import { startTestServer } from '@textbook/server/testing';
import { onTestFinished } from 'vitest';
import { admin, newStorage, onSqlite } from '../../../server/src/admin/testing/schools';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A server for this test alone. */
export async function serve(settings = {}): Promise<TestServer> {
  const server = await startTestServer(settings);
  onTestFinished(() => server.close());
  return server;
}

/** Gives the function that takes the school back to this moment, at the same address. */
export async function backUp(server: TestServer): Promise<() => Promise<TestServer>> {
  const backup = join((await newStorage(onSqlite)).dataDir, 'backup');
  await admin(server.settings, 'backup', backup);
  return async () => {
    await server.stop();
    const storage = await newStorage();
    await admin(storage, 'restore', backup);
    return serve({ ...storage, port: server.settings.port });
  };
}
