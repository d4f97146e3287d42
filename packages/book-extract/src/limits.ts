export interface Limits {
  /** A longer PDF is refused. */
  pages: number;
  /** How long opening a file, or extracting one page's text, may take. */
  stepMs: number;
  /** How long reading one page as a scan may take. It runs at the lowest priority. */
  scanMs: number;
  /** How much memory one worker process may hold. */
  memoryBytes: number;
}

export const DEFAULT_LIMITS: Limits = {
  pages: 10_000,
  stepMs: 30_000,
  scanMs: 600_000,
  memoryBytes: 1024 * 1024 * 1024,
};

/** A page that kills its worker may have used up the time limit, so a book may have only a few. */
export const MAX_FAILED_PAGES = 4;
