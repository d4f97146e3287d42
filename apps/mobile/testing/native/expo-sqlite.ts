import Database from 'better-sqlite3';

const files = new Map<string, Database.Database>();

export function deleteAllDatabases() {
  files.clear();
}

/** Puts a database file's bytes in place, as an earlier release left them. */
export function installDatabase(name: string, image: Buffer) {
  files.set(name, new Database(image));
}

/** Real SQL. Opening a name again gives the same data, as after a restart. */
export async function openDatabaseAsync(name: string) {
  const database = files.get(name) ?? new Database(':memory:');
  files.set(name, database);
  return {
    execAsync: async (sql: string) => void database.exec(sql),
    runAsync: async (sql: string, params: unknown[]) => database.prepare(sql).run(...params),
    getAllAsync: async (sql: string, params: unknown[]) => database.prepare(sql).all(...params),
  };
}
