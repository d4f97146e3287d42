import { File, FileMode } from 'expo-file-system';
import type { BookFile } from './bookFolder';

/** A stretch of a stored file, without `end`. It is shorter where the file ends sooner. */
export async function readBytes(file: BookFile, start: number, end: number): Promise<Uint8Array> {
  const handle = new File(String(file)).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}
