import { Directory, File, FileMode, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { StorageError } from './transfer';

/**
 * For a PDF view: a `file://` URI on phones, and the file itself in browsers. Never store the URI,
 * since iOS moves the app's folder with each update.
 */
export type BookFile = string | Blob;

/** One account's book files, by name. */
export interface BookFolder {
  list(): Promise<string[]>;
  /** The room that is left on the device, in bytes. Browsers do not tell, and give `Infinity`. */
  freeBytes(): number;
  /** 0 for a file that is not there. */
  size(name: string): Promise<number>;
  /**
   * Creates the file if need be. This and `sha256` reject with a `StorageError`, unless a browser
   * cannot fetch their code.
   */
  write(name: string, offset: number, bytes: Uint8Array): Promise<void>;
  sha256(name: string): Promise<string>;
  open(name: string): Promise<BookFile>;
  /** A file that is not there is no error. */
  remove(name: string): Promise<void>;
  /** Removes the folder itself. */
  erase(): Promise<void>;
}

/** The system's message for a full disk is translated, so the disk is asked instead. */
const NEARLY_FULL_BYTES = 5_000_000;

/** react-native-blob-util does not decode a URI. */
export const pathOf = ({ uri }: File): string => decodeURIComponent(uri.replace('file://', ''));

function fail(): never {
  throw new StorageError(Paths.availableDiskSpace < NEARLY_FULL_BYTES ? 'noSpace' : 'diskFailed');
}

async function deleteIfThere(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

async function writeAt(file: File, offset: number, bytes: Uint8Array): Promise<void> {
  // iOS opens only a file that exists.
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.ReadWrite);
  try {
    handle.offset = offset;
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function openBookFolder(accountKey: string): BookFolder {
  const folder = new Directory(Paths.document, 'books', accountKey);
  const file = (name: string): File => new File(folder, name);

  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    freeBytes: () => Paths.availableDiskSpace,
    size: async (name) => (file(name).exists ? file(name).size : 0),
    write: (name, offset, bytes) => writeAt(file(name), offset, bytes).catch(fail),
    // expo-crypto would need the whole book in memory. This reads it in pieces, natively.
    sha256: (name) => BlobUtil.fs.hash(pathOf(file(name)), 'sha256').catch(fail),
    open: async (name) => file(name).uri,
    remove: (name) => deleteIfThere(file(name)),
    erase: () => deleteIfThere(folder),
  };
}
