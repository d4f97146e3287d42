// Saves a small school, its backup and a device as this release writes them, for later ones to open:
//   npx tsx tools/make-fixtures.ts
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { seedSampleSchool } from '../apps/server/src/admin/testing/sampleSchool';
import { backUp } from '../apps/server/src/admin/transfer/backup';
import { startServer } from '../apps/server/src/server';
import { defaultSettings } from '../apps/server/src/settings';
import manifest from '../package.json' with { type: 'json' };

const folder = join('fixtures', manifest.version);
const dataDir = join(folder, 'server');
if (existsSync(dataDir)) throw new Error(`${dataDir} exists, and a released fixture never changes`);

const settings = { ...defaultSettings, dataDir, port: 0 };
const server = await startServer(settings);
try {
  const { db } = server.services;
  const { ana } = await seedSampleSchool(server.url);
  await db.updateTable('sessions').set({ expiresAt: '2999-01-01T00:00:00.000Z' }).execute();
  const signIn = JSON.stringify({ refreshToken: ana.tokens.refreshToken }, null, 2);
  await writeFile(join(folder, 'sign-in.json'), `${signIn}\n`);
} finally {
  await server.close();
}
await backUp(settings, join(folder, 'backup'));
await rm(join(dataDir, 'server.lock'));

// The app runs only under Jest here, so its own test does the saving.
const deviceTest = ['data/formats', '--selectProjects', 'ios', '-t', 'what it has written'];
execFileSync('npm', ['run', '-s', 'test:phones', '--', ...deviceTest], {
  env: { ...process.env, FIXTURE_DIR: resolve(folder) },
  stdio: 'inherit',
});
