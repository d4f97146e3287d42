import { spawnTestServer } from '../../apps/server/src/testing/spawn';

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

/** The real server as `npm start` runs it, on SQLite in a folder that goes when it stops. */
export async function startServerProcess(
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  const { url, close } = await spawnTestServer({ DATABASE_URL: '', ...settings });
  return { url, stop: close };
}
