import { openRows, splitIndex, type BookLayout } from '@textbook/book-text';
import { contractVersionHeader, type Material, type StoredImage } from '@textbook/contract';
import axios from 'axios';
import { ApiError, type Account, type FailureCode } from '@/data';
import { StorageError, type Transfer, type TransferReply } from '@/platform/transfer';
import type { BookStore } from './bookStore';
import { downloadBytes, type DownloadFailure, type PackCopy } from './copies';
import { checkSender, fetchRange, type RemoteFile, type Sink } from './fetchRange';

/** About what a full page of a textbook takes in the database. */
const INDEX_BYTES_PER_PAGE = 10_000;

const refusals: Record<number, FailureCode> = {
  403: 'forbidden',
  404: 'notFound',
  409: 'versionChanged',
  429: 'throttled',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

type Move = (transfer: Transfer) => Promise<TransferReply>;

export interface Job {
  account: Account;
  store: BookStore;
  material: Material;
  signal: AbortSignal;
}

function bodyOf({ status, body }: TransferReply): string {
  if (status === 200 || status === 206) return body;
  throw new ApiError(refusals[status] ?? (status >= 500 ? 'internal' : 'noConnection'));
}

/** Fetches what a file still lacks, a range at a time. What arrives stays, however this ends. */
async function fetchRest(
  { files }: BookStore,
  file: RemoteFile & { fileName: string },
  send: (move: Move) => Promise<TransferReply>,
  { signal, onProgress }: Pick<Transfer, 'signal' | 'onProgress'>,
): Promise<void> {
  const sink: Sink = {
    size: await files.size(file.fileName),
    async append(bytes) {
      // After a cancel, a write would bring back a file that has been deleted.
      if (signal.aborted) throw new Error('The download was cancelled');
      await files.write(file.fileName, sink.size, bytes);
      sink.size += bytes.length;
      onProgress(sink.size);
    },
  };
  onProgress(sink.size);
  while (sink.size < file.bytes) {
    bodyOf(await send((transfer) => fetchRange(transfer, file, sink)));
  }
}

export async function fetchFile(
  { account, store, material, signal }: Job,
  fileName: string,
  onProgress: (bytes: number) => void,
): Promise<void> {
  const { files } = store;
  const { id, version, fileKey: key, sizeBytes: bytes, pageCount } = material;
  const needed = downloadBytes(material) + pageCount * INDEX_BYTES_PER_PAGE;
  if (files.freeBytes() < needed - (await files.size(fileName))) throw new StorageError('noSpace');
  const call = { params: { id }, query: { version }, signal, onProgress() {} };
  const send = (move: Move): Promise<TransferReply> => account.transfer('downloadFile', call, move);
  await fetchRest(store, { key, bytes, fileName }, send, { signal, onProgress });
}

export async function checkFile({ store, material }: Job, fileName: string): Promise<void> {
  const found = await store.files.sha256(fileName).catch((error: unknown) => {
    throw error instanceof StorageError ? error : new ApiError('noConnection');
  });
  if (found !== material.sha256) throw new Error('It is another file');
}

async function fetchIndexText({ account, material, signal }: Omit<Job, 'store'>): Promise<string> {
  const { id, version } = material;
  const call = { params: { id }, query: { version }, signal, onProgress() {} };
  const move: Move = async ({ url, onProgress, ...options }) => {
    const { status, data, headers } = await axios.get<string>(url, {
      ...options,
      responseType: 'text',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
      validateStatus: null,
    });
    checkSender(status, headers[contractVersionHeader]);
    return { status, body: data };
  };
  return bodyOf(await account.transfer('downloadIndex', call, move));
}

/** A book's page labels and outline, where the book itself is not wanted. Nothing is stored. */
export async function fetchLayout(job: Omit<Job, 'store'>): Promise<BookLayout> {
  return (await openRows(splitIndex(await fetchIndexText(job)))).header;
}

/** Gives the size of the index. `onArrived` is awaited before it is stored. */
export async function fetchIndex(
  job: Job,
  name: string,
  onArrived?: () => Promise<void>,
): Promise<number> {
  const text = await fetchIndexText(job);
  await onArrived?.();
  await job.store.indexes.write(name, splitIndex(text));
  const { pageCount } = await job.store.indexes.open(name);
  if (pageCount !== job.material.pageCount) throw new Error('It is another index');
  return text.length;
}

export async function fetchPack(
  { account, store, material: { id }, signal }: Job,
  pack: PackCopy,
  onProgress: (bytes: number) => void = () => undefined,
): Promise<void> {
  const { files, pictures } = store;
  if (files.freeBytes() < pack.bytes) throw new StorageError('noSpace');
  const call = { params: { id }, query: { key: pack.key }, signal, onProgress() {} };
  const send = (move: Move): Promise<TransferReply> =>
    account.transfer('downloadPicture', call, move);
  try {
    await fetchRest(store, pack, send, { signal, onProgress });
    await pictures.check(pack);
  } catch (error) {
    if (!isInterruption(failureOf(error))) await files.remove(pack.fileName);
    throw error;
  }
}

export async function fetchImage(
  account: Account,
  id: string,
  { key, bytes }: StoredImage,
): Promise<Uint8Array> {
  let image = new Uint8Array();
  const call = { params: { id }, query: { key }, signal: account.signal, onProgress() {} };
  const move: Move = async ({ url, onProgress, ...options }) => {
    const { status, data } = await axios.get<ArrayBuffer>(url, {
      ...options,
      responseType: 'arraybuffer',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
      validateStatus: null,
    });
    image = new Uint8Array(data);
    return { status, body: '' };
  };
  bodyOf(await account.transfer('downloadPicture', call, move));
  if (image.length !== bytes) throw new Error('It is another image');
  return image;
}

/** Whether the server was merely out of reach or busy, so that what has arrived is still good. */
export const isInterruption = (failure: DownloadFailure | undefined): boolean =>
  failure === 'noConnection' || failure === 'unavailable' || failure === 'throttled';

/** Whether the network or the server was at fault, so that another try may succeed. */
export const isTransient = (failure: DownloadFailure | undefined): boolean =>
  isInterruption(failure) || failure === 'internal' || failure === 'damaged';

/** `damaged`: what arrived is not what the server holds. */
export function failureOf(error: unknown): DownloadFailure {
  if (error instanceof ApiError) return error.code;
  return error instanceof StorageError ? error.reason : 'damaged';
}
