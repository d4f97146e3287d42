import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, sqlitePath } from '../../db/open';
import type { Db } from '../../db/schema';
import type { Settings } from '../../settings';
import { folderStore } from '../../storage/folderStore';
import { DATABASE, FILES, verify } from './backupFolder';
import { copySchool, withEmptySchool } from './emptySchool';
import { accountsIn, describeUndone, readOldAccounts } from './undoneAccounts';

/** Lends `use` an upgraded copy of a backup's database, so the backup itself never changes. */
async function withWorkingCopy(
  backup: string,
  dataDir: string,
  use: (db: Db) => Promise<void>,
): Promise<void> {
  const clear = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  await clear();
  try {
    await mkdir(dataDir, { mode: 0o700 });
    // `copyFile` would keep the mode of a backup that was made read-only.
    await writeFile(sqlitePath(dataDir), createReadStream(join(backup, DATABASE)));
    const db = await openDatabase({ dataDir });
    await use(db).finally(() => db.destroy());
  } finally {
    await clear();
  }
}

export async function restore(
  settings: Settings,
  backup: string,
  oldSchool?: string,
): Promise<string> {
  await verify(backup);
  const oldAccounts = await readOldAccounts(settings.dataDir, oldSchool);
  let undone = '';
  await withEmptySchool(settings, (school) =>
    withWorkingCopy(backup, join(settings.dataDir, 'restoring'), async (db) => {
      // This tells devices that what they hold may have been undone.
      await db.updateTable('clock').set({ epoch: randomUUID() }).execute();
      await copySchool({ db, files: await folderStore(join(backup, FILES)) }, school);
      undone = describeUndone(oldAccounts, await accountsIn(db));
    }),
  );
  return `The school is restored. Start the server. Everyone must sign in again.\n${undone}`;
}
