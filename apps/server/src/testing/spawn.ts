import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createStorage, environmentOf } from './storage';

export type SpawnedServer = Awaited<ReturnType<typeof spawnTestServer>>;

// Found from the working folder, since Jest has no `import.meta`.
const main = join(
  dirname(createRequire(join(process.cwd(), 'index.js')).resolve('@textbook/server/testing')),
  '../main.ts',
);

/** A whole run names a fresh build, which starts several times quicker, as do its book workers. */
export const SERVER_COMMAND = process.env.TEST_SERVER_BUILD
  ? [process.execPath, process.env.TEST_SERVER_BUILD]
  : [process.execPath, '--import', 'tsx', main];

/**
 * A server in a process of its own, set up by `env`. A database, folder or bucket named there is used
 * as it is, which lets two servers share it. An empty `DATABASE_URL` means SQLite.
 */
export async function spawnTestServer(
  env: Record<string, string> = {},
  { command = SERVER_COMMAND, cwd = process.cwd() } = {},
) {
  const storage = await createStorage({
    ...('DATABASE_URL' in env && { postgres: false }),
    ...(('DATA_DIR' in env || 'S3_BUCKET' in env) && { bucket: false }),
  });
  const settings = {
    HOST: '127.0.0.1',
    PORT: '0',
    ...environmentOf(storage),
    ...env,
  };
  let child: ChildProcess;
  let output = '';

  function launch() {
    child = spawn(command[0]!, command.slice(1), {
      cwd,
      env: { ...process.env, ...settings },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    const from = output.length;
    return new Promise<string>((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream?.on('data', (chunk) => {
          output += chunk;
          const url = /http:\/\/[\d.]+:\d+(?=\D)/.exec(output.slice(from))?.[0];
          if (url) resolve(url);
        });
      }
      child.on('close', () => reject(new Error(`The server ended:\n${output.slice(from)}`)));
    });
  }

  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (child.exitCode !== null || child.signalCode !== null) return child.exitCode;
    child.kill(signal);
    await once(child, 'exit');
    return child.exitCode;
  }

  const url = await launch().catch(async (error) => {
    await storage.remove();
    throw error;
  });
  settings.PORT = new URL(url).port;

  return {
    url,
    /** Its environment. */
    settings,
    dataDir: settings.DATA_DIR,
    databaseUrl: settings.DATABASE_URL,
    pid: () => child.pid ?? 0,
    /** All that it has printed. */
    output: () => output,
    /** Ends it, by default as `kill -9` does, and keeps its data. Gives its exit code. */
    kill,
    /** Starts it again, on the same port and data. */
    async restart() {
      await kill();
      await launch();
    },
    /** Ends it and removes its data. */
    async close() {
      await kill();
      await storage.remove();
    },
  };
}
