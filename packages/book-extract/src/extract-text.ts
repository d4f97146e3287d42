import type { IndexContent } from '@textbook/book-text';
import { EMPTY_PAGE } from './built-index';
import { PageQueue } from './page-queue';
import { labelsFrom } from './printed-numbers';
import { PdfRefusal } from './refusal';
import type { PdfWorker } from './workers/pdf-worker';

/** Starting a worker costs about as much as this many pages. */
const PAGES_PER_WORKER = 80;
/** A page that kills its worker may have used up the time limit, so few are put up with. */
const MOST_FAILED_PAGES = 4;

/** Starts `work` on one more worker, or gives `null` if none is free. */
type Recruit = (work: (worker: PdfWorker) => Promise<void>) => Promise<void> | null;

export async function extractText(leader: PdfWorker, recruit: Recruit): Promise<IndexContent> {
  const layout = await leader.run('layout');
  const pages = layout.sizes.map(() => EMPTY_PAGE);
  const printed = layout.sizes.map((): number[] => []);
  const pending: number[] = [];
  const queue = new PageQueue(pages.length);
  let failed = 0;
  let givenUp = false;

  async function work(worker: PdfWorker): Promise<void> {
    for (const index of queue.share()) {
      const size = layout.sizes[index];
      if (!size || givenUp) return;
      try {
        const { indexed, needsScan, numbers } = await worker.run('text', index + 1, size);
        pages[index] = indexed;
        printed[index] = numbers;
        if (needsScan) pending.push(index + 1);
      } catch (error) {
        if (error instanceof PdfRefusal && ++failed <= MOST_FAILED_PAGES) continue;
        givenUp = true;
        throw error;
      }
    }
  }

  const length = Math.floor(pages.length / PAGES_PER_WORKER);
  await Promise.all([work(leader), ...Array.from({ length }, () => recruit(work))]);
  pending.sort((a, b) => a - b);
  const labels = layout.labels.length > 0 ? layout.labels : labelsFrom(printed);
  return { ...layout, labels, extracted: true, scan: { total: pending.length, pending }, pages };
}
