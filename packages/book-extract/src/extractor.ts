import { stat } from 'node:fs/promises';
import { availableParallelism, constants } from 'node:os';

import { INDEX_VERSION, type IndexContent } from '@textbook/book-text';
import { EMPTY_PAGE, NO_TRAITS, pack, unpack, type BuiltIndex } from './built-index';
import { extractText } from './extract-text';
import { cutPack, type Pack, type PackProgress } from './images/packs';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { keepingOldText } from './rebuild';
import { scanBatch } from './scan-batch';
import { WorkerPool } from './workers/pool';

export interface ExtractorOptions {
  /** A folder of Tesseract `*.traineddata` files. Scans are read in all of them, and in English. */
  ocrFolder?: string;
  limits?: Partial<Limits>;
  /** How many may share a long book. By default one for each core, up to four. */
  workersPerBook?: number;
}

/**
 * The steps from an upload to its finished index. Call them for any number of books at once:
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
  /**
   * One step of bringing an index of an earlier version up to date, on a worker that no upload needs.
   * No page loses its text meanwhile. Call it again with the result until `pagesToScan` is 0.
   */
  rebuild(path: string, stored: Uint8Array, signal?: AbortSignal): Promise<BuiltIndex>;
  /** The next pack of the pictures that a finished index names. None if they are all cut. */
  cutPictures(
    path: string,
    stored: Uint8Array,
    before: PackProgress,
    signal?: AbortSignal,
  ): Promise<Pack | undefined>;
}

const { PRIORITY_NORMAL, PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;
const MAX_WORKERS_PER_BOOK = 4;

/** Make one for the whole process. It holds no worker while idle, so it needs no closing. */
export function createExtractor({
  ocrFolder,
  limits,
  workersPerBook = Math.min(availableParallelism(), MAX_WORKERS_PER_BOOK),
}: ExtractorOptions = {}): Extractor {
  const inspectors = new WorkerPool(4, PRIORITY_NORMAL);
  // Each book has a worker of its own, so a long or hanging one never holds up the next.
  const leaders = new WorkerPool(3, PRIORITY_BELOW_NORMAL);
  const extras = new WorkerPool(workersPerBook - 1, PRIORITY_BELOW_NORMAL);
  const scanners = new WorkerPool(1, PRIORITY_LOW);
  const rebuilders = new WorkerPool(1, PRIORITY_LOW);
  const cutters = new WorkerPool(1, PRIORITY_LOW);
  const settings = { ocrFolder, limits: { ...DEFAULT_LIMITS, ...limits } };
  // At the lowest priority, a page may wait long for a core.
  const patient = { ocrFolder, limits: { ...settings.limits, stepMs: settings.limits.scanMs } };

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
      let index: IndexContent = await unpack(stored);
      // The worker is given up after each batch, so that a long scan takes turns with a short one.
      while (index.scan.pending.length > 0) {
        const before = index;
        index = await scanners.use({ ...settings, path }, signal, (worker) =>
          scanBatch(before, worker),
        );
        yield await pack(index);
      }
    },
    async rebuild(path, stored, signal) {
      const old = await unpack(stored);
      const content = await rebuilders.use({ ...patient, path }, signal, async (worker) =>
        old.version === INDEX_VERSION
          ? scanBatch(old, worker)
          : keepingOldText(await extractText(worker, async () => undefined, 0), old),
      );
      return pack(content);
    },
    cutPictures: (path, stored, before, signal) =>
      cutters.use({ ...patient, path }, signal, async (worker) =>
        cutPack(await unpack(stored), before, worker),
      ),
  };
}

/** Extracts the text and reads the scans in one go, for tools and checks. */
export async function indexFully(path: string, options?: ExtractorOptions): Promise<BuiltIndex> {
  const extractor = createExtractor(options);
  let index = await extractor.extractText(path);
  for await (const better of extractor.readScans(path, index.gzipped)) index = better;
  return index;
}
