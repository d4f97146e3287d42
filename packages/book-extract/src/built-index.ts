import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createGzip, gunzip } from 'node:zlib';
import {
  hasText,
  indexPage,
  openRows,
  readIndex,
  splitIndex,
  writeIndex,
  type Book,
  type IndexContent,
} from '@textbook/book-text';
import type { Cover } from './images/draw';

export interface BuiltIndex {
  /** UTF-8 text, gzipped. Store it as it is, and serve it with `Content-Encoding: gzip`. */
  gzipped: Buffer;
  pageCount: number;
  hasText: boolean;
  /** How many pages `readScans` has still to read. */
  pagesToScan: number;
  /** Comes with the PDF's own text, unless its first page cannot be drawn. */
  cover?: Cover;
}

export const EMPTY_PAGE = indexPage({ text: '', runs: [] });

export const NO_TRAITS = { language: '', bodySize: 0 };

const CHUNK = 256 * 1024;

function* inChunks(rows: Iterable<string>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
    chunk += row;
    if (chunk.length < CHUNK) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** Compresses a piece at a time, so that a large book never holds up the event loop. */
export async function pack({
  cover,
  ...content
}: IndexContent & Pick<BuiltIndex, 'cover'>): Promise<BuiltIndex> {
  return {
    cover,
    gzipped: await buffer(
      Readable.from(inChunks(writeIndex(content))).pipe(createGzip({ chunkSize: CHUNK, level: 5 })),
    ),
    pageCount: content.sizes.length,
    hasText: hasText(content.pages),
    pagesToScan: content.scan.pending.length,
  };
}

const unzip = async (gzipped: Uint8Array): Promise<string> =>
  (await promisify(gunzip)(gzipped)).toString();

export const unpack = async (gzipped: Uint8Array): Promise<IndexContent & { version: number }> =>
  readIndex(await unzip(gzipped));

/** Opens a stored index as a device would. */
export const openIndex = async (gzipped: Uint8Array): Promise<Book> =>
  openRows(splitIndex(await unzip(gzipped)));
