import type { IndexContent } from '@textbook/book-text';
import { PdfRefusal } from './refusal';
import type { PdfWorker } from './workers/pdf-worker';

// Every device fetches each index, so they come soon at first and then more seldom.
const FIRST_BATCH = 4;
const LARGEST_BATCH = 32;

/** Reads the next few scanned pages into the index. One that crashes its worker stays as it was. */
export async function scanBatch(index: IndexContent, worker: PdfWorker): Promise<IndexContent> {
  const { total, pending } = index.scan;
  const batch = Math.min(Math.max(total - pending.length, FIRST_BATCH), LARGEST_BATCH);
  for (const page of pending.splice(0, batch)) {
    const size = index.sizes[page - 1];
    try {
      const read = size && (await worker.run('scan', page, size));
      // An earlier reading may have had a language that the server has since lost.
      const known = index.pages[page - 1]?.folded.text.length ?? 0;
      if (read && read.folded.text.length >= known / 2) index.pages[page - 1] = read;
    } catch (error) {
      if (!(error instanceof PdfRefusal)) throw error;
    }
  }
  return worker.run('finish', index);
}
