import { indexPage, type IndexedPage, type PageSize } from '@textbook/book-text';
import type { LineBlock } from '../blocks/block';
import { findBlocks } from '../blocks/find-blocks';
import { readBullets } from '../layout/bullets';
import { readBars } from '../layout/fractions';
import { asDisplayed, type Glyph } from '../layout/glyph';
import { intoLines } from '../layout/lines';
import { pageContent } from '../layout/page-content';
import { marginNumbers } from '../printed-numbers';
import type { Speller } from '../scan/spelling';
import { withBackdrop } from './backdrop';
import { UNREADABLE } from './characters';
import { readDrawings } from './drawings';
import { readGlyphs } from './glyphs';
import { readLinks } from './links';
import { pdfium, scratch, scratchFloat } from './pdfium';
import { loadFilledPage } from './typed-text';

export interface ExtractedPage {
  indexed: IndexedPage;
  needsScan: boolean;
  /** One of these may be its printed page number. */
  numbers: number[];
}

/** A scanner's app or a library often stamps a few words of real text on each picture. */
const LONGEST_STAMP = 120;
const PICTURE_OBJECTS = { image: 3, form: 5 };

function isPicture(page: number, { width, height }: PageSize): boolean {
  let area = 0;
  for (let index = pdfium.FPDFPage_CountObjects(page) - 1; index >= 0; index--) {
    const object = pdfium.FPDFPage_GetObject(page, index);
    if (!Object.values(PICTURE_OBJECTS).includes(pdfium.FPDFPageObj_GetType(object))) continue;
    pdfium.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
    area += (scratchFloat(2) - scratchFloat(0)) * (scratchFloat(3) - scratchFloat(1));
  }
  return area > 0.7 * width * height;
}

/** A font's own codes are often ASCII. This share of control codes among them shows they are not. */
const GIBBERISH = 0.08;

const isUnreadable = ({ text }: Glyph): boolean =>
  text.length === 1 ? text === UNREADABLE : text.includes(UNREADABLE);

/** The glyphs whose meaning is known. None on a page of gibberish, which reads better as a scan. */
export function readableGlyphs(glyphs: Glyph[]): Glyph[] {
  const readable = glyphs.filter((glyph) => !isUnreadable(glyph));
  const guessed = glyphs.filter(({ unmapped }) => unmapped).length > glyphs.length / 2;
  return readable.length > glyphs.length * (guessed ? 1 - GIBBERISH : 0.5) ? readable : [];
}

/** Whether they are a reading of a scan. Its figures are then still to be found. */
export const isTextLayer = (glyphs: Glyph[]): boolean =>
  glyphs.length > LONGEST_STAMP &&
  glyphs.filter(({ face }) => face.hidden).length > glyphs.length / 2;

interface OpenPage {
  document: number;
  page: number;
  size: PageSize;
}

export function indexBlocks(
  blocks: LineBlock[],
  { document, page, size }: OpenPage,
): Omit<ExtractedPage, 'needsScan'> {
  const content = pageContent(blocks, size);
  const indexed = indexPage({ ...content, links: readLinks(document, page, size) });
  return { indexed, numbers: marginNumbers(content.text) };
}

export async function extractPage(
  speller: Speller,
  document: number,
  number: number,
  size: PageSize,
): Promise<ExtractedPage> {
  const page = loadFilledPage(document, number);
  if (!page) return { indexed: indexPage(pageContent([], size)), needsScan: false, numbers: [] };
  const drawn = readGlyphs(page, size);
  await speller.spell(drawn, page, size);
  const glyphs = readableGlyphs(drawn);
  const needsScan =
    glyphs.length === 0
      ? pdfium.FPDFPage_CountObjects(page) > 0
      : (glyphs.length <= LONGEST_STAMP || isTextLayer(glyphs)) && isPicture(page, size);
  // The large brackets of a formula have no text, and belong in its picture.
  const unread = glyphs.length < drawn.length ? drawn.filter(isUnreadable) : [];
  const signs = unread.map((glyph) => ({
    ...asDisplayed(glyph, glyph.turn),
    plain: false,
    sign: glyph.face.math,
  }));
  const drawings = readDrawings(page);
  const read = readBars(glyphs, drawings);
  const lines = intoLines(read.glyphs);
  const found = findBlocks(lines, [...readBullets(lines, read.drawings), ...signs], size);
  // A scan's image is its text.
  const blocks = needsScan ? found : withBackdrop(found, drawings, { document, number, size });
  return { ...indexBlocks(blocks, { document, page, size }), needsScan };
}
