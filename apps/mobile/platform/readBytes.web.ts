import type { BookFile } from './bookFolder';

export async function readBytes(file: BookFile, start: number, end: number): Promise<Uint8Array> {
  return new Uint8Array(await (file as Blob).slice(start, end).arrayBuffer());
}
