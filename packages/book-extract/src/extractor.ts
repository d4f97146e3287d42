import { availableParallelism } from 'node:os';
import type { BookLayout } from '@textbook/book-text';
import { EMPTY_PAGE, pack, unpack, type BuiltIndex } from './built-index';
import { extractText, type WithWorker } from './extract-text';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { readScans } from './read-scans';
import { PdfWorker } from './workers/pdf-worker';
import { Slots } from './workers/slots';

export interface ExtractorOptions {
  /** A folder of Tesseract `*.traineddata` files. Scans are read in all of them, and in English. */
  ocrFolder?: string;
  limits?: Partial<Limits>;
}

/**
 * The three steps from an upload to its finished index. Call them for any number of books at once:
 * each step has its own bounded set of worker processes, so no step waits for another.
 * An abort kills the step's workers, and rejects with the signal's reason.
 * `PdfRefusal` blames the file; any other error is the machine's, and worth another try.
 */
export interface Extractor {
  /** Quick, for the upload request: an index with page sizes, labels and outline, but no text. */
  inspect(path: string, signal?: AbortSignal): Promise<BuiltIndex>;
  /** The index of the PDF's own text. A page that hangs or exhausts its worker is left empty. */
  extractText(path: string, signal?: AbortSignal): Promise<BuiltIndex>;
  /**
   * Reads the pages that `stored` lists as unread scans, and yields better indexes as it goes. The
   * last has `pagesToScan` 0. To resume after a restart, pass the last index that was stored.
   */
  readScans(path: string, stored: Uint8Array, signal?: AbortSignal): AsyncGenerator<BuiltIndex>;
}

const INSPECTIONS_AT_ONCE = 4;
const MOST_TEXT_WORKERS = 4;

/** Make one for the whole process. It holds no worker while idle, so it needs no closing. */
export function createExtractor({ ocrFolder, limits }: ExtractorOptions = {}): Extractor {
  const textWorkers = Math.min(availableParallelism(), MOST_TEXT_WORKERS);
  const inspections = new Slots(INSPECTIONS_AT_ONCE);
  const extractions = new Slots(textWorkers);
  const scans = new Slots(1);

  function workersFrom(slots: Slots, path: string, signal?: AbortSignal): WithWorker {
    const job = { path, ocrFolder, limits: { ...DEFAULT_LIMITS, ...limits } };
    return (work) =>
      slots.use(signal, () => {
        const worker = new PdfWorker(job, signal);
        return work(worker).finally(() => worker.close());
      });
  }

  const readLayout = (path: string, signal?: AbortSignal): Promise<BookLayout> =>
    workersFrom(inspections, path, signal)((worker) => worker.run('layout'));

  return {
    async inspect(path, signal) {
      const layout = await readLayout(path, signal);
      const pages = layout.sizes.map(() => EMPTY_PAGE);
      return pack({ ...layout, extracted: false, scan: { total: 0, pending: [] }, pages });
    },
    async extractText(path, signal) {
      const layout = await readLayout(path, signal);
      return extractText(layout, textWorkers, workersFrom(extractions, path, signal));
    },
    async *readScans(path, stored, signal) {
      yield* readScans(await unpack(stored), workersFrom(scans, path, signal));
    },
  };
}

/** Extracts the text and reads the scans in one go, for tools and checks. */
export async function indexFully(path: string, options?: ExtractorOptions): Promise<BuiltIndex> {
  const extractor = createExtractor(options);
  let index = await extractor.extractText(path);
  for await (const better of extractor.readScans(path, index.gzipped)) index = better;
  return index;
}
