import { IndexFormatError, splitIndex } from '@textbook/book-text';
import type { Material } from '@textbook/contract';
import axios from 'axios';
import { ApiError, errorFromReply, type Account } from '@/data';
import { StorageError, type Transfer, type TransferReply } from '@/platform/transfer';
import type { BookStore } from './bookStore';
import type { DownloadFailure } from './copies';

/** About what a full page of a textbook takes in the database. */
const INDEX_BYTES_PER_PAGE = 10_000;
const INDEX_TIMEOUT_MS = 300_000;

/** Phones do not give the body of a refused download, so its status has to tell. */
const refusals = { 401: 'unauthenticated', 404: 'notFound', 409: 'versionChanged' } as const;

/** What arrived is not what the server holds: it was cut short, or a Wi-Fi login page answered. */
class DamagedDownload extends Error {}

export interface Job {
  account: Account;
  store: BookStore;
  material: Material;
  signal: AbortSignal;
}

function request(
  { account, material: { id, version }, signal }: Job,
  route: 'downloadFile' | 'downloadIndex',
  send: (transfer: Omit<Transfer, 'onProgress'>) => Promise<TransferReply>,
): Promise<string> {
  const url = account.urlOf(route, { params: { id }, query: { version } });
  return account.authorized(async (token) => {
    const headers = { authorization: `Bearer ${token}` };
    const { status, body } = await send({ url, headers, signal });
    if (status === 200) return body;
    if (status in refusals) throw new ApiError(refusals[status as keyof typeof refusals]);
    throw errorFromReply(status, null);
  });
}

export async function fetchFile(
  job: Job,
  name: string,
  onProgress: (bytes: number) => void,
): Promise<void> {
  const { files } = job.store;
  const { sizeBytes, pageCount, sha256 } = job.material;
  if ((await files.freeBytes()) < sizeBytes + pageCount * INDEX_BYTES_PER_PAGE) {
    throw new StorageError('noSpace');
  }
  await request(job, 'downloadFile', (sent) => files.download(name, { ...sent, onProgress }));
  const found = await files.measure(name);
  if (found.size !== sizeBytes || found.sha256 !== sha256) throw new DamagedDownload();
}

/** Gives the size of the index. */
export async function fetchIndex(job: Job, name: string): Promise<number> {
  const text = await request(job, 'downloadIndex', async ({ url, ...options }) => {
    const { status, data } = await axios.get<string>(url, {
      ...options,
      responseType: 'text',
      timeout: INDEX_TIMEOUT_MS,
      validateStatus: null,
    });
    return { status, body: data };
  });
  await job.store.indexes.write(name, splitIndex(text));
  const { pageCount } = await job.store.indexes.open(name);
  if (pageCount !== job.material.pageCount) throw new DamagedDownload();
  return text.length;
}

export function failureOf(error: unknown): DownloadFailure {
  if (error instanceof ApiError) return error.code;
  if (error instanceof StorageError) return error.reason;
  if (error instanceof DamagedDownload || error instanceof IndexFormatError) return 'damaged';
  // SQLite's words. In a browser, a spent quota reaches it as an I/O error.
  return /disk is full|disk I\/O error/.test(String(error)) ? 'noSpace' : 'noConnection';
}
