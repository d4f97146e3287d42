import { stat } from 'node:fs/promises';
import { availableParallelism, constants } from 'node:os';

import { EMPTY_PAGE, NO_TRAITS, pack, unpack, type BuiltIndex } from './built-index';
import { extractText } from './extract-text';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { scanBatch } from './scan-batch';
import { WorkerPool } from './workers/pool';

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
  /**
   * The index of the PDF's own text. A page that hangs or exhausts its worker is left empty, and a
   * book with more than a few of them is refused as damaged.
   */
  extractText(path: string, signal?: AbortSignal): Promise<BuiltIndex>;
  /**
   * Reads the pages that `stored` lists as unread scans, and yields better indexes as it goes. The
   * last has `pagesToScan` 0. To resume after a restart, pass the last index that was stored.
   */
  readScans(path: string, stored: Uint8Array, signal?: AbortSignal): AsyncGenerator<BuiltIndex>;
}

const { PRIORITY_NORMAL, PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;
const MOST_WORKERS_ON_A_BOOK = 4;

/** Make one for the whole process. It holds no worker while idle, so it needs no closing. */
export function createExtractor({ ocrFolder, limits }: ExtractorOptions = {}): Extractor {
  const inspectors = new WorkerPool(4, PRIORITY_NORMAL);
  // Each book has a worker of its own, so a long or hanging one never holds up the next.
  const leaders = new WorkerPool(3, PRIORITY_BELOW_NORMAL);
  const extraCores = Math.min(availableParallelism(), MOST_WORKERS_ON_A_BOOK) - 1;
  const extras = new WorkerPool(extraCores, PRIORITY_BELOW_NORMAL);
  const scanners = new WorkerPool(1, PRIORITY_LOW);
  const settings = { ocrFolder, limits: { ...DEFAULT_LIMITS, ...limits } };

  return {
    async inspect(path, signal) {
      const job = { ...settings, path };
      const layout = await inspectors.use(job, signal, (worker) => worker.run('layout'));
      const pages = layout.sizes.map(() => EMPTY_PAGE);
      return pack({
        ...layout,
        ...NO_TRAITS,
        extracted: false,
        scan: { total: 0, pending: [] },
        pages,
      });
    },
    async extractText(path, signal) {
      const job = { ...settings, path };
      const { size } = await stat(path);
      const content = await leaders.use(job, signal, (leader) =>
        extractText(
          leader,
          (work) => (extras.anyFree ? extras.use(job, signal, work) : Promise.resolve()),
          size,
        ),
      );
      return pack(content);
    },
    async *readScans(path, stored, signal) {
      let index = await unpack(stored);
      // The worker is given up after each batch, so that a long scan takes turns with a short one.
      while (index.scan.pending.length > 0) {
        const before = index;
        index = await scanners.use({ ...settings, path }, signal, (worker) =>
          scanBatch(before, worker),
        );
        yield await pack(index);
      }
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
