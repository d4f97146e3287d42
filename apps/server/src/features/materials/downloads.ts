import { Readable } from 'node:stream';
import type { Row } from '../../db/schema';
import type { Context, Handlers } from '../../http/handler';
import { paced } from '../../http/pacing';
import { refuse } from '../../refusal';
import type { ByteRange } from '../../storage/store';
import { visibleMaterial } from '../library';
import { picturesOf } from './storedFiles';

interface StoredFile {
  key: string;
  size: number;
  headers: Record<string, string>;
}

/** One range. Any other form is ignored, as HTTP allows, and the whole file is sent. */
function readRange(header: string | undefined, size: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (first) return { start: Number(first), end: Math.min(Number(last || size), size - 1) };
  return last ? { start: Math.max(0, size - Number(last)), end: size - 1 } : undefined;
}

async function download(
  context: Context<'downloadFile' | 'downloadIndex' | 'downloadPicture'>,
  pick: (material: Row<'materials'>) => StoredFile,
  missingKey?: string,
): Promise<Readable | undefined> {
  const { db, files, viewer, params, query, request, reply } = context;
  const { row } = await visibleMaterial(db, viewer.id, params.id);
  if ('version' in query && query.version !== undefined && query.version !== row.version)
    refuse('versionChanged');
  const { key, size, headers } = pick(row);
  if (key === missingKey) throw new Error(`The stored file ${key} is missing`);

  const etag = `"${key}"`;
  const sameFile = (request.headers['if-range'] ?? etag) === etag;
  const range = sameFile ? readRange(request.headers.range, size) : undefined;
  if (range && range.start > range.end) {
    reply.code(416).header('content-range', `bytes */${size}`);
    return undefined;
  }

  const stream = await files.read(key, range);
  // A better index or a new version may have taken its place just now.
  if (!stream) return download(context, pick, key);
  reply.headers({
    ...headers,
    etag,
    'accept-ranges': 'bytes',
    'content-disposition': 'attachment',
    'content-length': range ? range.end - range.start + 1 : size,
  });
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  if (request.method !== 'HEAD') return paced(stream);
  // Fastify would read the whole book only to throw it away.
  stream.destroy();
  return Readable.from([]);
}

export const downloadFile: Handlers['downloadFile'] = (context) =>
  download(context, ({ fileKey, sizeBytes }) => ({
    key: fileKey,
    size: sizeBytes,
    headers: { 'content-type': 'application/pdf' },
  }));

export const downloadIndex: Handlers['downloadIndex'] = (context) =>
  download(context, ({ textIndexKey, indexBytes }) => ({
    key: textIndexKey,
    size: indexBytes,
    headers: { 'content-type': 'text/plain; charset=utf-8', 'content-encoding': 'gzip' },
  }));

export const downloadPicture: Handlers['downloadPicture'] = (context) =>
  download(context, (material) => {
    const { key, bytes } =
      picturesOf(material).find((picture) => picture.key === context.query.key) ??
      refuse('notFound');
    const type = key.endsWith('.webp') ? 'image/webp' : 'application/octet-stream';
    return { key, size: bytes, headers: { 'content-type': type } };
  });
