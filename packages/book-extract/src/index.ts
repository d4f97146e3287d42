/**
 * Builds a book's index from its PDF, in worker processes. `Extractor` describes the steps.
 *
 * A bundle of the server needs `@textbook/book-extract/book-worker` as a second entry point, written
 * as ESM to `book-worker.js` in the same folder.
 */
export { openIndex, type BuiltIndex } from './built-index';
export { createExtractor, indexFully, type Extractor } from './extractor';
export type { Cover } from './images/draw';
export { PICTURE_BYTES_PER_PAGE, type Pack, type PackProgress } from './images/packs';
export { PdfRefusal, type RefusalReason } from './refusal';
