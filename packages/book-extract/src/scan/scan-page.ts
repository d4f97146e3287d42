import type { IndexedPage, PageSize } from '@textbook/book-text';
import { areLevel, gapBetween, type Line, type Turn } from '../layout/glyph';
import { intoLines } from '../layout/lines';
import { readGlyphs } from '../pdf/glyphs';
import { indexLines, readableGlyphs } from '../pdf/page-text';
import { renderGrey, type Bitmap } from '../pdf/render';
import { loadFilledPage } from '../pdf/typed-text';
import { inkBeside } from './ink';
import type { Recogniser } from './recogniser';
import { asLine, evenOutSizes } from './words';

/** About 240 dots an inch on A4. A scan's stated size is often arbitrary, so it is not used. */
const LONG_SIDE_PIXELS = 2800;
/** A page is often laid on the scanner sideways or upside down. */
const OTHER_TURNS = [1, 3, 2];

interface Attempt {
  turn: Turn;
  bitmap: Bitmap;
  lines: Line[];
  trusted: number;
  /** How many words Tesseract saw, however doubtful. */
  seen: number;
}

async function readBestTurn(
  recogniser: Recogniser,
  page: number,
  size: PageSize,
): Promise<Attempt> {
  async function readTurned(turn: Turn): Promise<Attempt> {
    const scale = LONG_SIDE_PIXELS / Math.max(size.width, size.height);
    const bitmap = renderGrey(page, size, scale, turn);
    const read = await recogniser.read(bitmap, 'page');
    const lines = read.map((line) => asLine(line, turn, bitmap));
    const seen = read.flatMap(({ words }) => words).length;
    return { turn, bitmap, lines, trusted: lines.flat().length, seen };
  }

  let latest = await readTurned(0);
  let best = latest;
  for (const turn of OTHER_TURNS) {
    if (latest.trusted >= latest.seen / 2) break;
    latest = await readTurned(turn);
    if (latest.trusted > best.trusted) best = latest;
  }
  return best;
}

/** What can be read on a page's picture, with the little text of its own that it may have. */
export async function scanPage(
  recogniser: Recogniser,
  document: number,
  number: number,
  size: PageSize,
): Promise<IndexedPage> {
  const page = loadFilledPage(document, number);
  const own = readableGlyphs(readGlyphs(page, size));
  const { lines, bitmap, turn } = await readBestTurn(recogniser, page, size);
  const scanned = evenOutSizes(lines).map((line) =>
    line.filter(
      (word) => !own.some((glyph) => areLevel(glyph, word) && gapBetween(glyph, word) < 0),
    ),
  );
  const all = [...intoLines(own), ...scanned].filter((line) => line.length > 0);
  const ink = inkBeside(all.flat(), bitmap, turn);
  return indexLines(all, ink, { document, page, size }).indexed;
}
