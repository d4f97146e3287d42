import type { Material } from '@textbook/contract';
import { defineLocal, type FailureCode } from '@/data';
import type { StorageError } from '@/platform/transfer';

/** A pack of a book's pictures, with its name in the account's folder. */
export type PackCopy = NonNullable<Material['packs']>[number] & { fileName: string };

/** A book on this device. It describes itself, because it outlives the material's sharing. */
export interface BookCopy extends Pick<
  Material,
  | 'title'
  | 'subject'
  | 'createdAt'
  | 'version'
  | 'sha256'
  | 'indexVersion'
  | 'processing'
  | 'pageCount'
  | 'sizeBytes'
  | 'cover'
> {
  materialId: string;
  /** A copy from before this was kept gets it while its material is still there. */
  ownerId?: string;
  /** Its name in the account's folder. */
  fileName: string;
  /** The name of its rows in the database. */
  indexName: string;
  indexBytes: number;
  /** The first so many of the material's, in their order. */
  packs?: PackCopy[];
}

export type DownloadFailure = FailureCode | StorageError['reason'] | 'damaged';

/** The file of a download that has not ended. It outlasts a restart and a sign-out. */
export interface Part extends Pick<BookCopy, 'fileName' | 'sha256'> {
  /** When it began or last grew, in milliseconds. */
  activeAt: number;
  /** How often in a row the app has closed while checking the whole file and storing its index. */
  kills: number;
}

export interface Progress {
  /** From 0 to 1. */
  progress: number;
  /** What is on the device so far. */
  bytes: number;
  /** Why it is waiting, if it is. It goes on by itself. */
  interruption?: DownloadFailure;
  failure?: never;
}

/** A download that is under way, or that failed. */
export type Attempt = Progress | { failure: DownloadFailure };

export type DownloadState = 'none' | 'downloading' | 'downloaded' | 'stale' | 'error';

/** All are keyed by material. A copy is recorded only once its file and index are whole. */
export const copies = defineLocal<BookCopy>('bookCopies');
export const attempts = defineLocal<Attempt>('downloadAttempts', { volatile: true });
export const parts = defineLocal<Part>('partialDownloads');

type Edition = Pick<Material, 'version' | 'sha256'>;

export function stateOf(
  material: Edition | undefined,
  copy: Edition | undefined,
  attempt: Attempt | undefined,
): DownloadState {
  if (attempt && !attempt.failure) return 'downloading';
  // Without the material there is nothing to retry.
  if (attempt && material) return 'error';
  if (!copy) return 'none';
  if (!material) return 'downloaded';
  // A server restored from a backup can give other bytes the same version, or a lower one.
  return material.version > copy.version || material.sha256 !== copy.sha256
    ? 'stale'
    : 'downloaded';
}

/** A pack's name follows from its book's, so that one which was cut short is found again. */
export const packsOf = (book: string, { packs = [] }: Pick<Material, 'packs'>): PackCopy[] =>
  packs.map((pack) => ({ ...pack, fileName: `${book}.${pack.key.replace(/\W/g, '-')}` }));

const packBytes = ({ packs = [] }: Pick<Material, 'packs'>): number =>
  packs.reduce((sum, { bytes }) => sum + bytes, 0);

export const downloadBytes = (book: Pick<Material, 'sizeBytes' | 'packs'>): number =>
  book.sizeBytes + packBytes(book);

export interface Unfinished extends Pick<Progress, 'bytes'> {
  materialId: string;
}

export const bytesUsed = (books: readonly BookCopy[], unfinished: Unfinished[] = []): number =>
  books.reduce((sum, book) => sum + downloadBytes(book) + book.indexBytes, 0) +
  unfinished.reduce((sum, { bytes }) => sum + bytes, 0);
