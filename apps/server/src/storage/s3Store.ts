import { createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  PutObjectCommand,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import { Outage } from '../outage';
import { s3Client } from './s3Client';
import type { Scratch } from './scratch';
import type { FileStore, S3Settings } from './store';

const INSUFFICIENT_STORAGE = 507;
/** The statuses by which a store asks for another try. */
const TRY_AGAIN = [500, 503];
const RETRY_PAUSES_MS = [250, 1000];

/** Whatever is wrong with the store, the caller did nothing wrong and may try again. */
function storeFailed(error: Partial<S3ServiceException>): never {
  const full = error.$metadata?.httpStatusCode === INSUFFICIENT_STORAGE;
  throw new Outage(full ? 'serverFull' : 'unavailable', `The file store failed: ${error.message}`);
}

/** PDFs are opened by path, so files pass through `scratch` on their way in and to be indexed. */
export async function s3Store(settings: S3Settings, scratch: Scratch): Promise<FileStore> {
  const client = s3Client(settings);
  const { bucket: Bucket, endpoint } = settings;

  await client.send(new HeadBucketCommand({ Bucket })).catch((error: S3ServiceException) => {
    const status = error.$metadata?.httpStatusCode;
    const causes: Record<number, string> = {
      403: 'its keys are refused',
      404: 'it does not exist',
    };
    const cause = (status && causes[status]) || error.message;
    throw new Error(`Cannot open the bucket "${Bucket}" at ${endpoint}: ${cause}`);
  });

  const read: FileStore['read'] = (Key, range) => {
    const Range = range && `bytes=${range.start}-${range.end}`;
    return client.send(new GetObjectCommand({ Bucket, Key, Range })).then(
      ({ Body }) => Body as Readable,
      (error: Error) => (error instanceof NoSuchKey ? null : storeFailed(error)),
    );
  };

  async function putOnce(Key: string, path: string): Promise<void> {
    const file = await open(path);
    try {
      const content = { ContentLength: (await file.stat()).size, Body: file.createReadStream() };
      await client.send(new PutObjectCommand({ Bucket, Key, ...content }));
    } finally {
      await file.close();
    }
  }

  /** The SDK retries other requests itself, but cannot rewind a stream. */
  function put(key: string, path: string, [pause, ...later] = RETRY_PAUSES_MS): Promise<void> {
    return putOnce(key, path).catch(async (error: Partial<S3ServiceException>) => {
      if (!pause || !TRY_AGAIN.includes(error.$metadata?.httpStatusCode ?? 0)) storeFailed(error);
      await sleep(pause);
      return put(key, path, later);
    });
  }

  return {
    create: (key, fill) =>
      scratch(async (path) => {
        const result = await fill(path);
        await put(key, path);
        return result;
      }),
    withPath: (key, use) =>
      scratch(async (path) => {
        const content = await read(key);
        if (!content) throw new Error(`The stored file ${key} is missing`);
        await pipeline(content, createWriteStream(path));
        return use(path);
      }),
    read,
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(storeFailed);
    },
  };
}
