import type { BookLayout, OutlineEntry, PageSize } from '@textbook/book-text';
import { PdfRefusal } from '../refusal';
import { pdfium, readString, scratch, scratchFloat } from './pdfium';
import { isPortfolio } from './portfolio';

const MAX_OUTLINE_ENTRIES = 5000;
const LONGEST_TITLE = 200;
const GO_TO_ACTION = 1;

const tidy = (text: string): string =>
  [...text.replace(/[\s\p{Cc}]+/gu, ' ').trim()].slice(0, LONGEST_TITLE).join('');

function pageSize(document: number, index: number): PageSize | null {
  if (!pdfium.FPDF_GetPageSizeByIndexF(document, index, scratch)) return null;
  const [width = 0, height = 0] = [0, 1].map((at) => Math.round(scratchFloat(at) * 100) / 100);
  return width > 0 && height > 0 && Number.isFinite(width + height) ? { width, height } : null;
}

/** The page a bookmark leads to, or 0. */
function targetPage(document: number, bookmark: number): number {
  const action = pdfium.FPDFBookmark_GetAction(bookmark);
  if (action && pdfium.FPDFAction_GetType(action) !== GO_TO_ACTION) return 0;
  const destination = pdfium.FPDFBookmark_GetDest(document, bookmark);
  return destination ? pdfium.FPDFDest_GetDestPageIndex(document, destination) + 1 : 0;
}

function readOutline(document: number, pageCount: number): OutlineEntry[] {
  // A damaged outline can loop.
  const seen = new Set<number>();
  const childrenOf = (parent: number, depth: number): OutlineEntry[] => {
    const entries: OutlineEntry[] = [];
    let bookmark = pdfium.FPDFBookmark_GetFirstChild(document, parent);
    while (bookmark && !seen.has(bookmark) && seen.size < MAX_OUTLINE_ENTRIES) {
      seen.add(bookmark);
      const title = tidy(readString((...to) => pdfium.FPDFBookmark_GetTitle(bookmark, ...to)));
      const children = childrenOf(bookmark, depth + 1);
      const page = targetPage(document, bookmark) || (children[0]?.page ?? 0);
      if (title && page >= 1 && page <= pageCount) entries.push({ title, page, depth });
      entries.push(...children);
      bookmark = pdfium.FPDFBookmark_GetNextSibling(document, bookmark);
    }
    return entries;
  };
  return childrenOf(0, 0);
}

/** Page sizes, labels and outline, read without parsing any page's content. */
export function readLayout(document: number, maxPages: number): BookLayout {
  const length = pdfium.FPDF_GetPageCount(document);
  if (length > maxPages) throw new PdfRefusal('too-many-pages');
  if (isPortfolio(document)) throw new PdfRefusal('portfolio');
  const sizes = Array.from({ length }, (_none, index) => pageSize(document, index));
  // One broken page does not cost the class the rest of the book.
  const usual = sizes.find((size) => size !== null);
  if (!usual) throw new PdfRefusal('damaged');
  const labels = sizes.map((_size, index) =>
    tidy(readString((...to) => pdfium.FPDF_GetPageLabel(document, index, ...to))),
  );
  return {
    sizes: sizes.map((size) => size ?? usual),
    labels: labels.some(Boolean) ? labels : [],
    outline: readOutline(document, length),
  };
}
