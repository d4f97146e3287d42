import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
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

/** One file serves every account, since in browsers expo-sqlite has room for only six files. */
export async function openDeviceDatabase(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync('textbook.db');
  // Browsers lack the shared memory that a write-ahead log needs under any other locking mode.
  if (Platform.OS === 'web') await connection.execAsync('pragma locking_mode = exclusive');
  await connection.execAsync(SETTINGS);
  return connection;
}
