import { indexPage, type IndexedPage, type PageSize } from '@textbook/book-text';
import type { Worker } from 'tesseract.js';
import { findBlocks } from '../blocks/find-blocks';
import { areLevel, gapBetween, upright, type Line, type Turn } from '../layout/glyph';
import { intoLines } from '../layout/lines';
import { pageContent } from '../layout/page-content';
import { readGlyphs } from '../pdf/glyphs';
import { readLinks } from '../pdf/links';
import { loadPage } from '../pdf/open';
import { readableGlyphs } from '../pdf/page-text';
import { renderGrey } from '../pdf/render';
import { PdfRefusal } from '../refusal';
import { asLine, linesOf } from './words';

/** About 240 dots an inch on A4. A scan's stated size is often arbitrary, so it is not used. */
const LONG_SIDE_PIXELS = 2800;
/** A page is often laid on the scanner sideways or upside down. */
const TURNS = [0, 1, 3, 2];

interface Attempt {
  lines: Line[];
  trusted: number;
  /** How many words Tesseract saw, however doubtful. */
  seen: number;
}

async function readTurned(
  recogniser: Worker,
  page: number,
  size: PageSize,
  turn: Turn,
): Promise<Attempt> {
  const scale = LONG_SIDE_PIXELS / Math.max(size.width, size.height);
  const frame = upright({ left: 0, right: size.width, top: 0, bottom: size.height }, turn);
  const width = Math.ceil((frame.right - frame.left) * scale);
  const height = Math.ceil((frame.bottom - frame.top) * scale);
  const pixels = renderGrey(page, width, height, (4 - turn) % 4);
  const image = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  const { data } = await recogniser
    .recognize(image, {}, { text: false, blocks: true })
    .catch((cause: unknown) => Promise.reject(new PdfRefusal('damaged', { cause })));
  const read = linesOf(data);
  const lines = read.map((line) => asLine(line, turn, { scale, x: frame.left, y: frame.top }));
  return { lines, trusted: lines.flat().length, seen: read.flatMap(({ words }) => words).length };
}

async function readBestTurn(recogniser: Worker, page: number, size: PageSize): Promise<Line[]> {
  let best: Attempt | undefined;
  for (const turn of TURNS) {
    const attempt = await readTurned(recogniser, page, size, turn);
    if (!best || attempt.trusted > best.trusted) best = attempt;
    if (attempt.trusted >= attempt.seen / 2) break;
  }
  return best?.lines ?? [];
}

/** What can be read on a page's picture, after the little text of its own that it may have. */
export async function scanPage(
  recogniser: Worker,
  document: number,
  number: number,
  size: PageSize,
): Promise<IndexedPage> {
  const page = loadPage(document, number);
  const own = readableGlyphs(readGlyphs(page, size));
  const scanned = (await readBestTurn(recogniser, page, size)).map((line) =>
    line.filter(
      (word) => !own.some((glyph) => areLevel(glyph, word) && gapBetween(glyph, word) < 0),
    ),
  );
  const lines = [...intoLines(own), ...scanned].filter((line) => line.length > 0);
  const content = pageContent(findBlocks(lines, [], size), size);
  return indexPage({ ...content, links: readLinks(document, page, size) });
}
