import { join } from 'node:path';
import { spawnTestServer } from './spawn';
import { createStorage, environmentOf } from './storage';

/** Two processes on one PostgreSQL database. They share a folder, or else a bucket and no folder. */
export async function spawnCluster({ bucket }: { bucket: boolean }) {
  const storage = await createStorage({ postgres: true, bucket });
  const spawn = (name: string) => {
    const dataDir = bucket ? join(storage.dataDir, name) : storage.dataDir;
    return spawnTestServer(environmentOf({ ...storage, dataDir }));
  };
  const servers = await Promise.all([spawn('first'), spawn('second')]);
  return {
    storage,
    servers,
    async close() {
      await Promise.all(servers.map((server) => server.close()));
      await storage.remove();
    },
  };
}
