import { pdfium, runtime } from './pdfium';

/** A portfolio's own pages are only a cover that asks for another viewer. */
const MAX_COVER_PAGES = 2;
const NOT_INCREMENTAL = 2;
const COLLECTION = /\/Collection\s*(?:<<|\d+ \d+ R)/;
const OVERLAP = 40;

/**
 * Whether a PDF is a folder of other files. PDFium has no call that reads the catalogue's
 * `Collection`, but it writes the catalogue out as plain text when it saves a copy.
 */
export function isPortfolio(document: number): boolean {
  if (pdfium.FPDF_GetPageCount(document) > MAX_COVER_PAGES) return false;
  if (pdfium.FPDFDoc_GetAttachmentCount(document) === 0) return false;
  let tail = '';
  let found = false;
  const write = runtime.addFunction((_writer, data = 0, bytes = 0) => {
    const text = tail + Buffer.from(runtime.HEAPU8.buffer, data, bytes).toString('latin1');
    found ||= COLLECTION.test(text);
    tail = text.slice(-OVERLAP);
    return Number(!found);
  }, 'iiii');
  const writer = pdfium.malloc(8);
  runtime.HEAPU32.set([1, write], writer / 4);
  pdfium.FPDF_SaveAsCopy(document, writer, NOT_INCREMENTAL);
  return found;
}
