import type { BookLayout } from '@textbook/book-text';
import { EMPTY_PAGE, pack, type BuiltIndex } from './built-index';
import { PdfRefusal } from './refusal';
import type { PdfWorker } from './workers/pdf-worker';

/** Starting a worker costs about as much as this many pages. */
const PAGES_PER_WORKER = 60;
/** Each page that fails may have used up the time limit. */
const MOST_FAILED_PAGES = 5;

/** Runs a job on a worker of its own, once one is free. */
export type WithWorker = <Result>(job: (worker: PdfWorker) => Promise<Result>) => Promise<Result>;

export async function extractText(
  layout: BookLayout,
  mostWorkers: number,
  withWorker: WithWorker,
): Promise<BuiltIndex> {
  const pages = layout.sizes.map(() => EMPTY_PAGE);
  const pending: number[] = [];
  const remaining = [...layout.sizes.entries()].reverse();
  let failed = 0;

  async function work(worker: PdfWorker): Promise<void> {
    for (let next = remaining.pop(); next; next = remaining.pop()) {
      const [index, size] = next;
      try {
        const { indexed, needsScan } = await worker.run('text', index + 1, size);
        pages[index] = indexed;
        if (needsScan) pending.push(index + 1);
      } catch (error) {
        if (error instanceof PdfRefusal && ++failed <= MOST_FAILED_PAGES) continue;
        remaining.length = 0;
        if (!(error instanceof PdfRefusal)) throw error;
      }
    }
  }

  const length = Math.min(mostWorkers, Math.ceil(pages.length / PAGES_PER_WORKER));
  await Promise.all(Array.from({ length }, () => withWorker(work)));
  pending.sort((a, b) => a - b);
  return pack({ ...layout, extracted: true, scan: { total: pending.length, pending }, pages });
}
