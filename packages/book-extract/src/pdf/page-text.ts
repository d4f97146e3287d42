import { indexPage, type IndexedPage, type PageSize } from '@textbook/book-text';
import { intoLines } from '../layout/lines';
import { pageContent } from '../layout/page-content';
import { readGlyphs } from './glyphs';
import { loadPage } from './open';
import { pdfium } from './pdfium';

export interface ExtractedPage {
  indexed: IndexedPage;
  needsScan: boolean;
}

export function extractPage(document: number, number: number, size: PageSize): ExtractedPage {
  const page = loadPage(document, number);
  const glyphs = readGlyphs(page, size);
  return {
    indexed: indexPage(pageContent(intoLines(glyphs), size)),
    needsScan: glyphs.length === 0 && pdfium.FPDFPage_CountObjects(page) > 0,
  };
}
