import type { BookFolder } from './bookFolder';
import { StorageError } from './transfer';

/** Browsers deny storage to pages on plain HTTP, and some do in private windows. */
async function storageRoot(): Promise<FileSystemDirectoryHandle> {
  try {
    return await navigator.storage.getDirectory();
  } catch {
    throw new StorageError('noStorage');
  }
}

const toHex = (bytes: ArrayBuffer): string =>
  Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');

function counting(onProgress: (bytes: number) => void): TransformStream<Uint8Array, Uint8Array> {
  let received = 0;
  return new TransformStream({
    transform(chunk, stream) {
      stream.enqueue(chunk);
      onProgress((received += chunk.length));
    },
  });
}

export function openBookFolder(accountKey: string): BookFolder {
  const folder = async (): Promise<FileSystemDirectoryHandle> => {
    const books = await (await storageRoot()).getDirectoryHandle('books', { create: true });
    return books.getDirectoryHandle(accountKey, { create: true });
  };
  const read = async (name: string): Promise<File> =>
    (await (await folder()).getFileHandle(name)).getFile();

  return {
    async list() {
      const names = [];
      for await (const name of (await folder()).keys()) names.push(name);
      return names;
    },

    async freeBytes() {
      await storageRoot();
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async download(name, { url, headers, signal, onProgress }) {
      const reply = await fetch(url, { headers, signal, cache: 'no-store' });
      if (!reply.ok || !reply.body) return { status: reply.status, body: await reply.text() };
      // Without this a browser that runs low on space may delete the books.
      void navigator.storage.persist();
      try {
        const file = await (await folder()).getFileHandle(name, { create: true });
        await reply.body.pipeThrough(counting(onProgress)).pipeTo(await file.createWritable());
      } catch (error) {
        const full = error instanceof DOMException && error.name === 'QuotaExceededError';
        throw full ? new StorageError('noSpace') : error;
      }
      return { status: reply.status, body: '' };
    },

    async measure(name) {
      const file = await read(name);
      const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
      return { size: file.size, sha256: toHex(digest) };
    },

    open: read,
    remove: async (name) => (await folder()).removeEntry(name),
  };
}
