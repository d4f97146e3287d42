import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect, type SqliteStatement } from 'kysely';

const MAX_CACHED_STATEMENTS = 1000;
const CACHE_KIB = 48 * 1024;

/** SQLite has neither type, so columns declared with them are read as PostgreSQL reads them. */
const REVIVERS: Record<string, (stored: unknown) => unknown> = {
  boolean: (stored) => stored === 1,
  json: (stored) => JSON.parse(String(stored)),
};

const bind = (parameters: readonly unknown[]): unknown[] =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

function prepare(database: Database.Database, sql: string): SqliteStatement {
  const statement = database.prepare<[unknown[]], unknown[]>(sql);
  // Rows come as arrays, since objects are made here much faster than in the native module.
  const columns = (statement.reader ? statement.raw().columns() : []).map(({ name, type }) => ({
    name,
    revive: REVIVERS[type?.toLowerCase() ?? ''],
  }));
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));

  const all = (parameters: readonly unknown[]): unknown[] =>
    statement.all(bind(parameters)).map((values) => {
      const row: Record<string, unknown> = { ...blank };
      columns.forEach(({ name, revive }, index) => {
        const value = values[index];
        if (value !== null) row[name] = revive ? revive(value) : value;
      });
      return row;
    });

  return {
    reader: statement.reader,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(bind(parameters)),
  };
}

/** Kysely assumes otherwise, and would leave half a migration behind after a crash. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  const database = new Database(path);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = FAST');
  database.pragma(`cache_size = -${CACHE_KIB}`);

  const cache = new Map<string, SqliteStatement>();
  const dialect = new SqliteDialect({
    database: {
      close: () => database.close(),
      prepare(sql) {
        // On a full disk SQLite rolls back by itself, and a second try's error would hide the cause.
        if (sql === 'rollback' && !database.inTransaction) return prepare(database, 'select 1');
        if (cache.size >= MAX_CACHED_STATEMENTS) cache.clear();
        const statement = cache.get(sql) ?? prepare(database, sql);
        cache.set(sql, statement);
        return statement;
      },
    },
  });
  return Object.assign(dialect, { createAdapter: () => new TransactionalAdapter() });
}
