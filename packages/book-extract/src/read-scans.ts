import type { IndexContent } from '@textbook/book-text';
import { pack, type BuiltIndex } from './built-index';
import type { WithWorker } from './extract-text';
import { PdfRefusal } from './refusal';
import type { PdfWorker } from './workers/pdf-worker';

// Every device fetches each index, so they come soon at first and then more seldom.
const FIRST_BATCH = 4;
const LARGEST_BATCH = 32;

async function scanBatch(index: IndexContent, worker: PdfWorker): Promise<void> {
  const { total, pending } = index.scan;
  const batch = Math.min(Math.max(total - pending.length, FIRST_BATCH), LARGEST_BATCH);
  for (const page of pending.splice(0, batch)) {
    const size = index.sizes[page - 1];
    try {
      if (size) index.pages[page - 1] = await worker.run('scan', page, size);
    } catch (error) {
      if (!(error instanceof PdfRefusal)) throw error;
    }
  }
}

/** Gives up its worker after each batch, so that a long scan takes turns with a short one. */
export async function* readScans(
  index: IndexContent,
  withWorker: WithWorker,
): AsyncGenerator<BuiltIndex> {
  while (index.scan.pending.length > 0) {
    await withWorker((worker) => scanBatch(index, worker));
    yield await pack(index);
  }
}
