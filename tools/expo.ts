import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const appFolder = fileURLToPath(new URL('../apps/mobile', import.meta.url));

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its online services. A failure carries what it printed. */
export async function expo(
  args: string[],
  { cwd = appFolder, env = {} }: { cwd?: string; env?: Record<string, string> } = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
    maxBuffer: Infinity,
  });
}
