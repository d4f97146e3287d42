import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import { postgresDialect } from './postgres';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

export function isPostgres(databaseUrl: string | undefined): databaseUrl is string {
  return databaseUrl !== undefined && databaseUrl !== ':memory:';
}

/** Opens the database and brings its tables up to date. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Db> {
  const dialect = isPostgres(databaseUrl)
    ? postgresDialect(databaseUrl)
    : sqliteDialect(databaseUrl ?? join(dataDir, 'school.sqlite'));
  const db = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
