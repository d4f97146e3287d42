import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

/** The real server as `npm start` runs it, on a free port and a folder that goes when it stops. */
export async function startServerProcess(
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  const folder = mkdtempSync(join(tmpdir(), 'textbook-test-'));
  // Nothing else is inherited, so that a DATABASE_URL in the shell cannot aim tests at real data.
  const env = {
    PATH: process.env.PATH,
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: folder,
    ...settings,
  };
  const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (output) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(String(output)) ?? [];
      if (address) resolve(address);
    });
    exited.then(([code]) => reject(new Error(`The server exited with ${code}`)), reject);
  });

  return {
    url,
    async stop() {
      server.kill();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
