// Writes and hashes a browser's book files. The page sends one request at a time.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { StorageError } from './transfer';

/** It names the file, since Safari cannot post a handle. Without `write` it asks for the SHA-256. */
export interface FileRequest {
  path: string[];
  name: string;
  write?: { offset: number; bytes: Uint8Array };
}

export type FileReply = { result: string } | { failure: StorageError['reason'] };

/** TypeScript has these only in its library for workers, which cannot be used beside the DOM's. */
interface AccessHandle {
  read(target: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  flush(): void;
  close(): void;
}
type WorkerFile = FileSystemFileHandle & { createSyncAccessHandle(): Promise<AccessHandle> };

const READ_BYTES = 1024 * 1024;
const MAX_OPEN_TRIES = 50;
const RETRY_MS = 100;
/** For a file that another worker has open. The second is WebKit's. */
const HELD = ['NoModificationAllowedError', 'InvalidStateError'];

/** Just after a reload, the worker of the page before may still have the file. */
async function open({ path, name, write }: FileRequest): Promise<AccessHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const part of path) folder = await folder.getDirectoryHandle(part, { create: true });
  const file = (await folder.getFileHandle(name, { create: !!write })) as WorkerFile;
  for (let tries = 1; ; tries++) {
    try {
      return await file.createSyncAccessHandle();
    } catch (error) {
      if (tries === MAX_OPEN_TRIES || !HELD.includes((error as Error).name)) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

/** Web Crypto would need the whole book in memory. */
function hash(file: AccessHandle): string {
  const digest = sha256.create();
  const block = new Uint8Array(READ_BYTES);
  for (let at = 0, count; (count = file.read(block, { at })) > 0; at += count) {
    digest.update(block.subarray(0, count));
  }
  return bytesToHex(digest.digest());
}

async function serve(request: FileRequest): Promise<FileReply> {
  const file = await open(request);
  try {
    if (request.write) {
      const { bytes, offset } = request.write;
      // On a full disk some browsers write less, and throw nothing.
      const whole = file.write(bytes, { at: offset }) === bytes.length;
      return whole ? { result: '' } : { failure: 'noSpace' };
    }
    // A book is recorded as downloaded once its hash is right, so by then it must be on the disk.
    file.flush();
    return { result: hash(file) };
  } finally {
    file.close();
  }
}

self.onmessage = async ({ data }: MessageEvent<FileRequest>) => {
  const reply = await serve(data).catch(({ name }: Error): FileReply => ({
    failure: name === 'QuotaExceededError' ? 'noSpace' : 'diskFailed',
  }));
  self.postMessage(reply);
};
