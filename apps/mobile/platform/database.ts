import { openDatabaseAsync, type SQLiteBindParams, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

/**
 * Each page is a call to the disk, and in a private window a message to another process. With pages
 * of 32 KB and a cache of 16 MB, a large first fetch takes a tenth of the time there. The log is
 * kept to 4 MB, since a browser reads all of it at each start.
 */
const SETTINGS = `
  pragma page_size = 32768;
  pragma cache_size = -16000;
  pragma journal_mode = wal;
  pragma wal_autocheckpoint = 125`;

type Connection = Pick<SQLiteDatabase, 'execAsync' | 'getAllAsync'> & {
  runAsync(sql: string, params: SQLiteBindParams): Promise<unknown>;
};

/** In browsers, `runAsync` replaces the cause of any failure with "Error finalizing statement". */
function keepingCauses(database: SQLiteDatabase): Connection {
  return {
    execAsync: database.execAsync.bind(database),
    getAllAsync: database.getAllAsync.bind(database),
    async runAsync(sql, params) {
      const statement = await database.prepareAsync(sql);
      return statement
        .executeAsync(params)
        .finally(() => statement.finalizeAsync().catch(() => undefined));
    },
  };
}

/** One file serves every account, since in browsers expo-sqlite has room for only six files. */
export async function openDeviceDatabase(): Promise<Connection> {
  const database = await openDatabaseAsync('textbook.db');
  const inBrowser = Platform.OS === 'web';
  // Browsers lack the shared memory that a write-ahead log needs under any other locking mode.
  if (inBrowser) await database.execAsync('pragma locking_mode = exclusive');
  await database.execAsync(SETTINGS);
  return inBrowser ? keepingCauses(database) : database;
}
