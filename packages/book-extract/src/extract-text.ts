import type { IndexContent } from '@textbook/book-text';
import { EMPTY_PAGE } from './built-index';
import { PdfRefusal } from './refusal';
import type { PdfWorker } from './workers/pdf-worker';

/** Starting a worker costs about as much as this many pages. */
const PAGES_PER_WORKER = 80;
/** A page that kills its worker may have used up the time limit, so few are put up with. */
const MOST_FAILED_PAGES = 5;

/** Starts `work` on one more worker, or gives `null` if none is free. */
type Recruit = (work: (worker: PdfWorker) => Promise<void>) => Promise<void> | null;

export async function extractText(leader: PdfWorker, recruit: Recruit): Promise<IndexContent> {
  const layout = await leader.run('layout');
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
        const pageAtFault = error instanceof PdfRefusal;
        if (!pageAtFault || ++failed === MOST_FAILED_PAGES) remaining.length = 0;
        if (!pageAtFault) throw error;
      }
    }
  }

  const length = Math.floor(pages.length / PAGES_PER_WORKER);
  await Promise.all([work(leader), ...Array.from({ length }, () => recruit(work))]);
  pending.sort((a, b) => a - b);
  return { ...layout, extracted: true, scan: { total: pending.length, pending }, pages };
}
