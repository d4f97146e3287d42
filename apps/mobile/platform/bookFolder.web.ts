import pLimit from 'p-limit';
import type { BookFolder } from './bookFolder';
import type { FileReply, FileRequest } from './bookFolderWorker';
import { StorageError } from './transfer';

const isNamed = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

/** A file that the worker has open cannot be deleted, so changes take turns. */
const inTurn = pLimit(1);
let worker: Worker | undefined;

/** Safari before 26 lets only a worker write to a file. */
function askWorker(request: FileRequest): Promise<string> {
  return new Promise((resolve, reject) => {
    worker ??= new Worker(new URL('./bookFolderWorker', window.location.href));
    worker.onmessage = ({ data }: MessageEvent<FileReply>) =>
      'failure' in data ? reject(new StorageError(data.failure)) : resolve(data.result);
    worker.onerror = () => {
      worker?.terminate();
      worker = undefined;
      reject(new Error('The file worker did not load'));
    };
    worker.postMessage(request);
  });
}

/** Browsers deny storage to pages on plain HTTP, and some do in private windows. */
async function folderAt(...path: string[]): Promise<FileSystemDirectoryHandle> {
  try {
    let folder = await navigator.storage.getDirectory();
    for (const name of path) folder = await folder.getDirectoryHandle(name, { create: true });
    return folder;
  } catch (error) {
    throw new StorageError(isNamed(error, 'QuotaExceededError') ? 'noSpace' : 'noStorage');
  }
}

async function deleteIfThere(parent: FileSystemDirectoryHandle, name: string): Promise<void> {
  await parent.removeEntry(name, { recursive: true }).catch((error: unknown) => {
    if (!isNamed(error, 'NotFoundError')) throw error;
  });
}

export function openBookFolder(accountKey: string): BookFolder {
  const path = ['books', accountKey];
  const folder = (): Promise<FileSystemDirectoryHandle> => folderAt(...path);
  const open = async (name: string): Promise<File> =>
    (await (await folder()).getFileHandle(name)).getFile();

  return {
    async list() {
      const names = [];
      for await (const name of (await folder()).keys()) names.push(name);
      return names;
    },

    freeBytes: () => Infinity,

    async size(name) {
      try {
        return (await inTurn(() => open(name))).size;
      } catch (error) {
        if (isNamed(error, 'NotFoundError')) return 0;
        throw error instanceof StorageError ? error : new StorageError('diskFailed');
      }
    },

    async write(name, offset, bytes) {
      // Without this a browser that runs low on space may delete the books.
      if (offset === 0) void navigator.storage.persist?.();
      await inTurn(() => askWorker({ path, name, write: { offset, bytes } }));
    },

    sha256: (name) => inTurn(() => askWorker({ path, name })),
    open,
    remove: (name) => inTurn(async () => deleteIfThere(await folder(), name)),
    erase: () => inTurn(async () => deleteIfThere(await folderAt('books'), accountKey)),
  };
}
