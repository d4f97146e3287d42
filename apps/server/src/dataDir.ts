import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import Database from 'better-sqlite3';
import { hasSqlite, isPostgres, type DatabaseSettings } from './db/open';
import { attempt } from './failure';

/** What a move to PostgreSQL renames the SQLite database to. */
export const movedPath = (dataDir: string): string => join(dataDir, 'moved-to-postgres.sqlite');

/** Node has no file locks, but SQLite's are the operating system's, and end with the process. */
function lock(dataDir: string): () => void {
  const holder = new Database(join(dataDir, 'server.lock'), { timeout: 1000 });
  try {
    holder.exec('pragma journal_mode = memory; begin exclusive');
    return () => holder.close();
  } catch (error) {
    holder.close();
    const taken = error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY';
    throw taken ? new Error('another server is running on it. Stop that one first.') : error;
  }
}

/** Makes the folder and, on SQLite, keeps other servers out of it. Gives the way to let go. */
export function claimDataDir({ dataDir, databaseUrl }: DatabaseSettings): Promise<() => void> {
  return attempt(`use DATA_DIR ${resolve(dataDir)}`, async () => {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
    if (databaseUrl) return () => undefined;
    if (existsSync(movedPath(dataDir))) {
      throw new Error('its school was moved to PostgreSQL. Set DATABASE_URL.');
    }
    return lock(dataDir);
  });
}

/** Serving PostgreSQL beside a SQLite school that was never moved would show an empty school. */
export function refuseUnmovedSchool({ dataDir, databaseUrl }: DatabaseSettings): void {
  if (!isPostgres(databaseUrl) || !hasSqlite(dataDir)) return;
  throw new Error(
    `Cannot use DATABASE_URL: DATA_DIR ${resolve(dataDir)} holds a SQLite school. Move it with move-to-postgres, or unset DATABASE_URL.`,
  );
}
