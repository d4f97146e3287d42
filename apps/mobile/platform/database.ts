import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

/** One file serves every account, since in browsers expo-sqlite has room for only six files. */
export async function openDeviceDatabase(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync('textbook.db');
  // Browsers lack the shared memory that a write-ahead log needs under any other locking mode.
  if (Platform.OS === 'web') await connection.execAsync('pragma locking_mode = exclusive');
  await connection.execAsync(
    'pragma page_size = 16384; pragma journal_mode = wal; pragma cache_size = -16000; pragma wal_autocheckpoint = 250',
  );
  return connection;
}
