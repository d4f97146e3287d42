import Database from 'better-sqlite3';
import type { Connection } from '../database/database';

/** Real SQL on a disk that can fill up, for an app that can die between any two statements. */
export function createUnreliableDisk(database = new Database(':memory:')) {
  let living: Connection | undefined;
  let countdown: { writes: number; onDeath(): void } | undefined;

  function die() {
    living = undefined;
    countdown?.onDeath();
    countdown = undefined;
    if (database.inTransaction) database.exec('rollback');
  }

  const disk = {
    full: false,
    /** For a newly started app. The one before it never hears from the database again. */
    connect(): Connection {
      die();
      const ask = async <T>(query: () => T) =>
        living === connection ? query() : new Promise<never>(() => undefined);
      const write = (statement: () => unknown) => {
        if (living === connection && countdown && countdown.writes-- === 0) die();
        return ask(() => void statement());
      };
      const connection: Connection = {
        execAsync: (sql) => write(() => database.exec(sql)),
        runAsync: (sql, params) =>
          write(() => {
            if (disk.full)
              throw new Database.SqliteError('database or disk is full', 'SQLITE_FULL');
            database.prepare(sql).run(...params);
          }),
        getAllAsync: (sql, params) => ask(() => database.prepare(sql).all(...params)),
      };
      return (living = connection);
    },
    /** Lets this many statements through, and resolves when the app has died at the next. */
    killAfter: (writes: number) =>
      new Promise<void>((onDeath) => (countdown = { writes, onDeath })),
    /** Every row of every table, as text. */
    contents() {
      const tables = database.prepare(`select name from sqlite_schema where type = 'table'`);
      const rowsOf = (table) => database.prepare(`select * from ${table}`).all();
      return JSON.stringify(tables.pluck().all().map(rowsOf));
    },
  };
  return disk;
}
