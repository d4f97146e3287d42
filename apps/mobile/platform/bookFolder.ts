import { Directory, File, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { keepingAwake } from './keepAwake';
import { StorageError, type Transfer, type TransferReply } from './transfer';

/**
 * For a PDF view: a `file://` URI on phones, and the file itself in browsers. Never store the URI,
 * since iOS moves the app's folder with each update.
 */
export type BookFile = string | Blob;

/** One account's book files, by name. */
export interface BookFolder {
  list(): Promise<string[]>;
  /** The room that is left on the device, in bytes. */
  freeBytes(): Promise<number>;
  /** Streams a reply into a file. After a failure part of it may be there. */
  download(name: string, transfer: Transfer): Promise<TransferReply>;
  measure(name: string): Promise<{ size: number; sha256: string }>;
  open(name: string): Promise<BookFile>;
  /** A file that is not there is no error. */
  remove(name: string): Promise<void>;
  /** Removes the folder itself. */
  erase(): Promise<void>;
}

/** Both platforms give the status of a refusal only in the error's message. */
const REFUSAL = /response has status:? (\d{3})/;

/** Their message for a full disk is translated, so the disk is asked instead. */
const NEARLY_FULL_BYTES = 5_000_000;

async function deleteIfThere(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export function openBookFolder(accountKey: string): BookFolder {
  const folder = new Directory(Paths.document, 'books', accountKey);
  const file = (name: string): File => new File(folder, name);

  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    freeBytes: async () => Paths.availableDiskSpace,

    async download(name, { url, headers, signal, onProgress }) {
      let received = 0;
      try {
        folder.create({ intermediates: true, idempotent: true });
        const download = File.downloadFileAsync(url, file(name), {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress((received = bytesWritten)),
        });
        await keepingAwake(download);
        return { status: 200, body: '' };
      } catch (error) {
        const status = REFUSAL.exec(String(error))?.[1];
        if (status) return { status: Number(status), body: '' };
        // iOS has by now deleted what it received, and Android has not.
        const released = file(name).exists ? 0 : received;
        if (Paths.availableDiskSpace - released < NEARLY_FULL_BYTES) {
          throw new StorageError('noSpace');
        }
        throw error;
      }
    },

    async measure(name) {
      const { uri, size } = file(name);
      // expo-crypto would need the whole book in memory. This reads it in pieces, natively.
      const path = decodeURIComponent(uri.replace('file://', ''));
      return { size, sha256: await BlobUtil.fs.hash(path, 'sha256') };
    },

    open: async (name) => file(name).uri,
    remove: (name) => deleteIfThere(file(name)),
    erase: () => deleteIfThere(folder),
  };
}
