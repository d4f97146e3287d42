import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect, type SqliteStatement } from 'kysely';

const MOST_CACHED_STATEMENTS = 1000;

/** SQLite has neither type, so columns declared with them are read as PostgreSQL reads them. */
const REVIVERS: Record<string, (stored: unknown) => unknown> = {
  boolean: (stored) => stored === 1,
  json: (stored) => JSON.parse(String(stored)),
};

const bind = (parameters: readonly unknown[]): unknown[] =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

function prepare(database: Database.Database, sql: string): SqliteStatement {
  const statement = database.prepare<[unknown[]], Record<string, unknown>>(sql);
  const revived = (statement.reader ? statement.columns() : []).flatMap(({ name, type }) => {
    const revive = REVIVERS[type?.toLowerCase() ?? ''];
    return revive ? [{ name, revive }] : [];
  });

  function all(parameters: readonly unknown[]): unknown[] {
    const rows = statement.all(bind(parameters));
    for (const { name, revive } of revived) {
      for (const row of rows) if (row[name] !== null) row[name] = revive(row[name]);
    }
    return rows;
  }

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

  const cache = new Map<string, SqliteStatement>();
  const dialect = new SqliteDialect({
    database: {
      close: () => database.close(),
      prepare(sql) {
        if (cache.size >= MOST_CACHED_STATEMENTS) cache.clear();
        const statement = cache.get(sql) ?? prepare(database, sql);
        cache.set(sql, statement);
        return statement;
      },
    },
  });
  return Object.assign(dialect, { createAdapter: () => new TransactionalAdapter() });
}
