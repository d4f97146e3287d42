import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import { PdfRefusal, type RefusalReason } from '@textbook/book-extract';
import { maxUploadBytes, type ErrorCode } from '@textbook/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import { invalidField } from '../../http/errors';
import { turnToMove } from '../../http/pacing';
import { addJob } from '../../jobs/claim';
import { Outage } from '../../outage';
import { refuse } from '../../refusal';
import type { Services } from '../../services';
import { NO_PICTURES } from './pictures';
import { withNewFile, withStoredIndex, type StoredIndex } from './storedFiles';

const FIELD_BYTES = 16 * 1024;
const MAX_FIELDS = 16;
/** Books leave this much of the disk to the database, so that the rest of the school goes on. */
const SPARE_DISK_BYTES = 64 * 1024 * 1024;
/** A whole book flushed at once would hold up the database's commits on the same disk. */
const FLUSHED_AS_IT_COMES = { flags: 'as', highWaterMark: 1024 * 1024 };

const REFUSALS: Record<RefusalReason, ErrorCode> = {
  'not-pdf': 'notPdf',
  damaged: 'pdfDamaged',
  password: 'pdfLocked',
  portfolio: 'pdfPortfolio',
  'too-many-pages': 'tooManyPages',
};

export type ReceivedPdf = StoredIndex &
  typeof NO_PICTURES &
  Pick<Row<'materials'>, 'fileKey' | 'sizeBytes' | 'sha256' | 'pageCount' | 'processing'>;

/** Reads a form up to the start of its file, so that the rest can be refused before it is stored. */
export async function openUpload(request: FastifyRequest): Promise<MultipartFile> {
  if (Number(request.headers['content-length']) > maxUploadBytes + FIELD_BYTES * MAX_FIELDS) {
    refuse('fileTooLarge');
  }
  // One byte more, since the parser calls a file that only reaches its limit truncated.
  const limits = { fileSize: maxUploadBytes + 1, fieldSize: FIELD_BYTES, fields: MAX_FIELDS };
  const part = await request.file({ limits }).catch(() => undefined);
  return part ?? refuse('invalid', 'Send multipart/form-data: the fields, and then `file`');
}

export function readFields<Schema extends z.ZodType>(
  { fields }: MultipartFile,
  schema: Schema,
): z.output<Schema> {
  const values = Object.entries(fields).map(([name, field]) => {
    const value = field && 'value' in field ? field.value : undefined;
    return [name, name === 'groupIds' && typeof value === 'string' ? readJson(value) : value];
  });
  const result = schema.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;
  const [{ path = [], message = '' } = {}] = result.error.issues;
  throw invalidField(path.join('.'), message);
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    refuse('invalid', 'groupIds: Send a JSON array');
  }
}

async function roomBeside(path: string): Promise<number> {
  const { bavail, bsize } = await statfs(dirname(path));
  return bavail * bsize - SPARE_DISK_BYTES;
}

async function saveTo(
  path: string,
  { file }: MultipartFile,
  freeBytes: number,
): Promise<{ sizeBytes: number; sha256: string }> {
  const room = await roomBeside(path);
  const hash = createHash('sha256');
  let sizeBytes = 0;
  async function* measured(): AsyncGenerator<Buffer> {
    try {
      for await (const chunk of file) {
        sizeBytes += chunk.length;
        if (sizeBytes > Math.min(maxUploadBytes, freeBytes, room)) break;
        await turnToMove(chunk.length);
        hash.update(chunk);
        yield chunk;
      }
    } catch {
      refuse('invalid', 'The upload was cut short');
    }
  }
  await pipeline(measured, createWriteStream(path, FLUSHED_AS_IT_COMES));
  if (sizeBytes > maxUploadBytes) refuse('fileTooLarge');
  if (sizeBytes > freeBytes) refuse('storageQuota');
  // Checked again, since other uploads may have taken the same room.
  if (sizeBytes > room || (await roomBeside(path)) < 0)
    throw new Outage('serverFull', 'The disk is nearly full');
  return { sizeBytes, sha256: hash.digest('hex') };
}

function refusePdf(error: unknown): never {
  if (error instanceof PdfRefusal) refuse(REFUSALS[error.reason]);
  throw error;
}

/**
 * Stores the file and a first index, with page sizes only, and has `record` put them on a material.
 * It gives `false` if the write turned out to be a repeat, and the files are then dropped.
 */
export async function receivePdf(
  services: Services,
  upload: MultipartFile,
  freeBytes: number,
  record: (write: Write, pdf: ReceivedPdf) => Promise<boolean>,
): Promise<void> {
  const { files, extractor, transact } = services;
  await withNewFile(services, 'pdf', async (fileKey, commitFile) => {
    const { layout, ...measures } = await files.create(fileKey, async (path) => ({
      ...(await saveTo(path, upload, freeBytes)),
      layout: await extractor.inspect(path).catch(refusePdf),
    }));

    await withStoredIndex(services, layout, (index, commitIndex) =>
      transact(async (write) => {
        const pdf = { fileKey, ...measures, ...index, pageCount: layout.pageCount };
        if (!(await record(write, { ...pdf, ...NO_PICTURES, processing: 'pending' }))) return;
        await commitFile(write.db);
        await commitIndex(write.db);
        await addJob(write.db, 'extractText', fileKey);
      }),
    );
  });
}
