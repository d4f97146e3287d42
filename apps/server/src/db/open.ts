import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Kysely, Migrator, sql } from 'kysely';
import { attempt } from '../failure';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import { postgresDialect, SERVER_NAME } from './postgres';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

export type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export function isPostgres(databaseUrl: string | undefined): databaseUrl is string {
  return databaseUrl !== undefined && databaseUrl !== ':memory:';
}

export const sqlitePath = (dataDir: string): string => join(dataDir, 'school.sqlite');

/** Unlike `existsSync`, it fails on a folder that this user may not open. */
export const hasSqlite = (dataDir: string): boolean =>
  Boolean(statSync(sqlitePath(dataDir), { throwIfNoEntry: false }));

/** The URL is never shown, since it can hold a password. */
const nameOf = ({ databaseUrl, dataDir }: DatabaseSettings): string =>
  databaseUrl ? 'the database at DATABASE_URL' : resolve(sqlitePath(dataDir));

async function migrationsRun(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

/** In another encoding, the first emoji or Chinese name would fail to save. */
async function requireUtf8(db: Db): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  if (rows[0]?.server_encoding !== 'UTF8') {
    throw new Error('its encoding is not UTF8. Create it with `createdb -E UTF8 -T template0`.');
  }
}

function connect(
  settings: DatabaseSettings,
  prepare: (db: Db, migrationsRun: string[]) => unknown,
): Promise<Db> {
  const { databaseUrl, dataDir } = settings;
  return attempt(`open ${nameOf(settings)}`, async () => {
    const dialect = isPostgres(databaseUrl)
      ? postgresDialect(databaseUrl)
      : sqliteDialect(databaseUrl ?? sqlitePath(dataDir));
    const db = new Kysely<Tables>({ dialect });
    try {
      if (isPostgres(databaseUrl)) await requireUtf8(db);
      const run = await migrationsRun(db);
      if (run.some((name) => !(name in migrations))) {
        throw new Error('a newer release has written it. Upgrade this program.');
      }
      await prepare(db, run);
      return db;
    } catch (error) {
      await db.destroy();
      throw error;
    }
  });
}

const isOutdated = (run: string[]): boolean => run.length < Object.keys(migrations).length;

/** An older server would fail on the new tables, or damage them. SQLite has a lock file. */
async function requireNoOlderServer(db: Db): Promise<void> {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and application_name like ${`${SERVER_NAME} %`}
  `.execute(db);
  // Read again, since that server may be of this release, and have just upgraded it.
  if (rows.length > 0 && isOutdated(await migrationsRun(db))) {
    throw new Error('a server of an earlier release is running on it. Stop all of them first.');
  }
}

/** Opens the database, creating it if need be, and brings its tables up to date. */
export function openDatabase(settings: DatabaseSettings): Promise<Db> {
  return connect(settings, async (db, run) => {
    if (isPostgres(settings.databaseUrl) && isOutdated(run)) await requireNoOlderServer(db);
    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
  });
}

/** Lends `use` a school that exists. It is not upgraded, since an older server may be running. */
export async function withAnyRelease<Result>(
  settings: DatabaseSettings,
  use: (db: Db) => Promise<Result>,
  check?: (migrationsRun: string[]) => void,
): Promise<Result> {
  if (!settings.databaseUrl && !hasSqlite(settings.dataDir)) {
    throw new Error(
      `There is no school in ${resolve(settings.dataDir)}. Give the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  const db = await connect(settings, (_db, run) => {
    if (run.length === 0) throw new Error('it holds no school.');
    check?.(run);
  });
  return use(db).finally(() => db.destroy());
}

/** The same, for work that needs this release's tables. */
export function withSchool<Result>(
  settings: DatabaseSettings,
  use: (db: Db) => Promise<Result>,
): Promise<Result> {
  return withAnyRelease(settings, use, (run) => {
    if (isOutdated(run)) {
      throw new Error('it is from an earlier release. Start the server once to upgrade it.');
    }
  });
}
