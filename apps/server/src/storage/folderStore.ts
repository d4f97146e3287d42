import { mkdir, open, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { FileStore } from './store';

const READ_CHUNK_BYTES = 512 * 1024;

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export async function folderStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true });
  const pathOf = (key: string): string => join(resolve(folder), key);

  return {
    async create(key, fill) {
      const result = await fill(pathOf(key));
      await flush(pathOf(key), 'r+');
      // The file's name is part of the folder. Windows can flush no folder, and needs none flushed.
      if (process.platform !== 'win32') await flush(folder, 'r');
      return result;
    },
    withPath: (key, use) => use(pathOf(key)),
    async read(key, range) {
      try {
        const handle = await open(pathOf(key));
        return handle.createReadStream({ ...range, highWaterMark: READ_CHUNK_BYTES });
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
