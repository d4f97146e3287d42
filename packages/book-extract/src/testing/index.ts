import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { indexFully } from '../extractor';

export {
  makeDamagedPdf,
  makeHeavyPdf,
  makeIllustratedPdf,
  makeLockedPdf,
  makePdf,
  makePdfWithAttachment,
  makeScannedPdf,
} from './pdfs';

/** Gives `use` the path of a temporary file with these bytes. */
export async function withFile<Result>(bytes: Uint8Array, use: (path: string) => Promise<Result>) {
  const folder = await mkdtemp(join(tmpdir(), 'textbook-pdf-'));
  try {
    await writeFile(join(folder, 'book.pdf'), bytes);
    return await use(join(folder, 'book.pdf'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** The finished index of a PDF, as a device downloads it. */
export async function makeIndex(pdf: Uint8Array): Promise<string> {
  return gunzipSync((await withFile(pdf, indexFully)).gzipped).toString();
}
