import type { BookFolder } from './bookFolder';
import { StorageError } from './transfer';

const isNamed = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

const storageError = (error: unknown): StorageError =>
  new StorageError(isNamed(error, 'QuotaExceededError') ? 'noSpace' : 'noStorage');

/** Browsers deny storage to pages on plain HTTP, and some do in private windows. */
async function allBooks(): Promise<FileSystemDirectoryHandle> {
  try {
    const root = await navigator.storage.getDirectory();
    return await root.getDirectoryHandle('books', { create: true });
  } catch (error) {
    throw storageError(error);
  }
}

/** Safari before 26 has the folder, and no way for a page to write into it. */
function checkBrowser(): void {
  const needed = [
    FileSystemFileHandle.prototype.createWritable,
    globalThis.TransformStream,
    crypto.subtle,
  ];
  if (needed.some((feature) => !feature)) throw new StorageError('oldBrowser');
}

async function deleteIfThere(parent: FileSystemDirectoryHandle, name: string): Promise<void> {
  await parent.removeEntry(name, { recursive: true }).catch((error: unknown) => {
    if (!isNamed(error, 'NotFoundError')) throw error;
  });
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
  const folder = async (): Promise<FileSystemDirectoryHandle> =>
    (await allBooks()).getDirectoryHandle(accountKey, { create: true });
  const read = async (name: string): Promise<File> =>
    (await (await folder()).getFileHandle(name)).getFile();

  async function create(name: string): Promise<WritableStream> {
    try {
      return await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
    } catch (error) {
      throw error instanceof StorageError ? error : storageError(error);
    }
  }

  return {
    async list() {
      const names = [];
      for await (const name of (await folder()).keys()) names.push(name);
      return names;
    },

    async freeBytes() {
      await allBooks();
      checkBrowser();
      const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
      return quota - usage;
    },

    async download(name, { url, headers, signal, onProgress }) {
      const reply = await fetch(url, { headers, signal, cache: 'no-store' });
      if (!reply.ok || !reply.body) return { status: reply.status, body: await reply.text() };
      // Without this a browser that runs low on space may delete the books.
      void navigator.storage.persist?.();
      const file = await create(name);
      try {
        await reply.body.pipeThrough(counting(onProgress)).pipeTo(file);
      } catch (error) {
        throw isNamed(error, 'QuotaExceededError') ? new StorageError('noSpace') : error;
      }
      return { status: reply.status, body: '' };
    },

    async measure(name) {
      const file = await read(name);
      const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
      return { size: file.size, sha256: toHex(digest) };
    },

    open: read,
    remove: async (name) => deleteIfThere(await folder(), name),
    erase: async () => deleteIfThere(await allBooks(), accountKey),
  };
}
