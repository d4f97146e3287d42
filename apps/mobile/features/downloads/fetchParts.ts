import { openRows, splitIndex, type BookLayout } from '@textbook/book-text';
import type { Material, StoredImage } from '@textbook/contract';
import axios from 'axios';
import { ApiError, type Account, type FailureCode } from '@/data';
import { StorageError, type Transfer, type TransferReply } from '@/platform/transfer';
import type { BookStore } from './bookStore';
import { downloadBytes, type DownloadFailure, type PackCopy } from './copies';

/** About what a full page of a textbook takes in the database. */
const INDEX_BYTES_PER_PAGE = 10_000;

/** Phones do not give the body of a refused download, so its status has to tell. */
const refusals: Record<number, FailureCode> = {
  403: 'forbidden',
  404: 'notFound',
  409: 'versionChanged',
  429: 'throttled',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

export interface Job {
  account: Account;
  store: BookStore;
  material: Material;
  signal: AbortSignal;
}

async function request(
  { account, material: { id, version }, signal }: Omit<Job, 'store'>,
  route: 'downloadFile' | 'downloadIndex',
  move: (transfer: Transfer) => Promise<TransferReply>,
  onProgress: Transfer['onProgress'] = () => undefined,
): Promise<string> {
  const call = { params: { id }, query: { version }, signal, onProgress };
  return bodyOf(await account.transfer(route, call, move));
}

function bodyOf({ status, body }: TransferReply): string {
  if (status !== 200)
    throw new ApiError(refusals[status] ?? (status >= 500 ? 'internal' : 'noConnection'));
  return body;
}

export async function fetchFile(
  job: Job,
  name: string,
  onProgress: (bytes: number) => void,
): Promise<void> {
  const { files } = job.store;
  const { sizeBytes, pageCount, sha256 } = job.material;
  const needed = downloadBytes(job.material) + pageCount * INDEX_BYTES_PER_PAGE;
  if ((await files.freeBytes()) < needed) {
    throw new StorageError('noSpace');
  }
  await request(job, 'downloadFile', (transfer) => files.download(name, transfer), onProgress);
  const found = await files.measure(name);
  if (found.size !== sizeBytes || found.sha256 !== sha256) throw new Error('It is another file');
}

function fetchIndexText(job: Omit<Job, 'store'>): Promise<string> {
  return request(job, 'downloadIndex', async ({ url, onProgress, ...options }) => {
    const { status, data } = await axios.get<string>(url, {
      ...options,
      responseType: 'text',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
      validateStatus: null,
    });
    return { status, body: data };
  });
}

/** A book's page labels and outline, where the book itself is not wanted. Nothing is stored. */
export async function fetchLayout(job: Omit<Job, 'store'>): Promise<BookLayout> {
  return (await openRows(splitIndex(await fetchIndexText(job)))).header;
}

/** Gives the size of the index. */
export async function fetchIndex(job: Job, name: string): Promise<number> {
  const text = await fetchIndexText(job);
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
  const { key, fileName, bytes } = pack;
  if ((await store.files.freeBytes()) < bytes) throw new StorageError('noSpace');
  const call = { params: { id }, query: { key }, signal, onProgress };
  bodyOf(
    await account.transfer('downloadPicture', call, (to) => store.files.download(fileName, to)),
  );
  if ((await store.files.measure(fileName)).size !== bytes) throw new Error('It is another pack');
  await store.pictures.check(pack);
}

export async function fetchImage(
  account: Account,
  id: string,
  { key, bytes }: StoredImage,
): Promise<Uint8Array> {
  let image = new Uint8Array();
  const call = { params: { id }, query: { key }, signal: account.signal, onProgress() {} };
  const move = async ({ url, onProgress, ...options }: Transfer): Promise<TransferReply> => {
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

const TRANSIENT: (DownloadFailure | undefined)[] = [
  'noConnection',
  'unavailable',
  'internal',
  'damaged',
];

/** Whether the network or the server was at fault, so that another try may succeed. */
export const isTransient = (failure: DownloadFailure | undefined): boolean =>
  TRANSIENT.includes(failure);

/** `damaged`: what arrived is not what the server holds, as when a Wi-Fi login page answers. */
export function failureOf(error: unknown): DownloadFailure {
  if (error instanceof ApiError) return error.code;
  return error instanceof StorageError ? error.reason : 'damaged';
}
