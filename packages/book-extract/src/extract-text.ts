import type { BookLayout, IndexContent } from '@textbook/book-text';
import { EMPTY_PAGE, NO_TRAITS } from './built-index';
import type { Cover } from './images/draw';
import { MAX_FAILED_PAGES } from './limits';
import { PageQueue } from './page-queue';
import type { ExtractedPage } from './pdf/page-text';
import { labelsFrom } from './printed-numbers';
import { PdfRefusal } from './refusal';
import type { PdfWorker } from './workers/pdf-worker';

/** Starting a worker costs about as much as this many pages. */
const PAGES_PER_WORKER = 80;
/** A large file is taken for a long one, so that its workers start before its pages are counted. */
const BYTES_PER_WORKER = 2_000_000;

/** Starts `work` on one more worker, if one is free. */
type Recruit = (work: (worker: PdfWorker) => Promise<void>) => Promise<void>;

/** The extraction of one book, which any number of workers can join. */
class Extraction {
  private readonly layout: BookLayout;
  private readonly queue: PageQueue;
  private readonly pages = new Map<number, ExtractedPage>();
  private failed = 0;
  private givenUp = false;

  constructor(layout: BookLayout) {
    this.layout = layout;
    this.queue = new PageQueue(layout.sizes.length);
  }

  get pageCount(): number {
    return this.layout.sizes.length;
  }

  async work(worker: PdfWorker): Promise<void> {
    for (const index of this.queue.share()) {
      const size = this.layout.sizes[index];
      if (!size || this.givenUp) return;
      try {
        this.pages.set(index, await worker.run('text', index + 1, size));
      } catch (error) {
        if (error instanceof PdfRefusal && ++this.failed <= MAX_FAILED_PAGES) continue;
        this.givenUp = true;
        throw error;
      }
    }
  }

  async cover(worker: PdfWorker): Promise<Cover | undefined> {
    const [size] = this.layout.sizes;
    try {
      return size && (await worker.run('cover', size));
    } catch (error) {
      if (error instanceof PdfRefusal) return undefined;
      throw error;
    }
  }

  content(): IndexContent {
    const { layout } = this;
    const pages = layout.sizes.map((_size, index) => this.pages.get(index));
    const pending = pages.flatMap((page, index) => (page?.needsScan ? index + 1 : []));
    const printed = pages.map((page) => page?.numbers ?? []);
    return {
      ...layout,
      labels: layout.labels.length > 0 ? layout.labels : labelsFrom(printed),
      ...NO_TRAITS,
      extracted: true,
      scan: { total: pending.length, pending },
      pages: pages.map((page) => page?.indexed ?? EMPTY_PAGE),
    };
  }
}

export async function extractText(
  leader: PdfWorker,
  recruit: Recruit,
  fileBytes: number,
): Promise<IndexContent & { cover: Cover | undefined }> {
  const started = leader.run('layout').then((layout) => new Extraction(layout));
  const join = async (worker: PdfWorker): Promise<void> => {
    const [extraction] = await Promise.all([started, worker.run('open')]);
    await extraction.work(worker);
  };
  const extras = (wanted: number): Promise<unknown> =>
    Promise.all(Array.from({ length: Math.floor(wanted) }, () => recruit(join)));
  // The cover is drawn here, since a worker of its own would cost more than it does.
  let cover: Cover | undefined;
  const begin = async (extraction: Extraction): Promise<void> => {
    cover = await extraction.cover(leader);
    await extraction.work(leader);
  };
  const lead = (extraction: Extraction): Promise<unknown> =>
    Promise.all([begin(extraction), extras(extraction.pageCount / PAGES_PER_WORKER)]);

  await Promise.all([started.then(lead), extras(fileBytes / BYTES_PER_WORKER)]);
  return { ...(await leader.run('finish', (await started).content())), cover };
}
