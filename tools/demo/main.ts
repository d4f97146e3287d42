import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { settingsFrom } from '../../apps/server/src/environment';
import { startServer } from '../../apps/server/src/server';
import { defaultSettings } from '../../apps/server/src/settings';
import { emailOf, names, PASSWORD } from './people';
import { seedSchool } from './seed';

// DATA_DIR and DATABASE_URL are not read, so that known passwords never reach a real school.
const { DEMO_DIR, HOST, PORT } = process.env;
const settings = settingsFrom({ HOST, PORT });
const folder = DEMO_DIR || '.demo-data';
const dataDir = join(folder, 'school');

/** Seeds beside the school's folder and then renames, so that an interrupted run starts afresh. */
async function seed(): Promise<void> {
  const unfinished = join(folder, 'unfinished');
  await rm(unfinished, { recursive: true, force: true });
  const server = await startServer({ ...defaultSettings, dataDir: unfinished, port: 0 });
  await seedSchool(server.url).finally(server.close);
  await rename(unfinished, dataDir);
}

if (!existsSync(dataDir)) await seed();
const server = await startServer({ ...settings, dataDir });
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());

console.log(`The sample school is at ${server.url}

  Teacher   ${emailOf(names.teacher)}
  Student   ${emailOf(names.student)}
  Password  ${PASSWORD}

Delete ${folder} to start again.`);
