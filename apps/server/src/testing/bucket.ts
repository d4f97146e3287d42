import { randomUUID } from 'node:crypto';
import {
  CreateBucketCommand,
  DeleteBucketCommand,
  DeleteObjectCommand,
  ListObjectsV2Command,
} from '@aws-sdk/client-s3';
import { s3Client } from '../storage/s3Client';
import type { S3Settings } from '../storage/store';

/** A new, empty bucket in the store that `env` names. */
export async function createBucket(env = process.env): Promise<S3Settings> {
  const s3 = {
    endpoint: env.S3_ENDPOINT ?? '',
    accessKeyId: env.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: env.S3_SECRET_ACCESS_KEY ?? '',
    bucket: `test-${randomUUID()}`,
  };
  await s3Client(s3).send(new CreateBucketCommand({ Bucket: s3.bucket }));
  return s3;
}

export async function listBucket(s3: S3Settings) {
  const { Contents } = await s3Client(s3).send(new ListObjectsV2Command({ Bucket: s3.bucket }));
  return (Contents ?? []).map(({ Key = '' }) => Key);
}

export async function removeBucket(s3: S3Settings) {
  const [client, Bucket] = [s3Client(s3), s3.bucket];
  for (const Key of await listBucket(s3))
    await client.send(new DeleteObjectCommand({ Bucket, Key }));
  await client.send(new DeleteBucketCommand({ Bucket }));
}
