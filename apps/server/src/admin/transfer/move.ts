import { rename } from 'node:fs/promises';
import { resolve } from 'node:path';
import { claimDataDir, movedPath } from '../../dataDir';
import { hasSqlite, isPostgres, sqlitePath, withSchool } from '../../db/open';
import type { Settings } from '../../settings';
import { openFileStore } from '../../storage/open';
import { copySchool, withEmptySchool } from './emptySchool';

/** `settings` are those that the servers will have, and `dataDir` is where the school is now. */
export async function moveToPostgres(settings: Settings, dataDir: string): Promise<string> {
  if (!isPostgres(settings.databaseUrl)) {
    throw new Error('Set DATABASE_URL to the PostgreSQL database that the school should move to.');
  }
  if (!hasSqlite(dataDir)) throw new Error(`There is no SQLite school in ${dataDir}`);

  const release = await claimDataDir({ dataDir });
  try {
    const files = await openFileStore({ dataDir });
    await withSchool({ dataDir }, (db) =>
      withEmptySchool(settings, (target) => copySchool({ db, files }, target)),
    );
    // A server that is started without DATABASE_URL must not carry on with the old records.
    await rename(sqlitePath(dataDir), movedPath(dataDir));
  } finally {
    release();
  }
  return `The school is on PostgreSQL. Its old database is kept as ${resolve(movedPath(dataDir))}`;
}
