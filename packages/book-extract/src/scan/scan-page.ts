import type { IndexedPage, PageSize } from '@textbook/book-text';
import type { LineBlock } from '../blocks/block';
import { findBlocks } from '../blocks/find-blocks';
import {
  areLevel,
  around,
  gapBetween,
  heightOf,
  type Glyph,
  type Line,
  type Turn,
} from '../layout/glyph';
import { intoLines } from '../layout/lines';
import { readGlyphs } from '../pdf/glyphs';
import { indexBlocks, isTextLayer, readableGlyphs } from '../pdf/page-text';
import { renderGrey, type Bitmap } from '../pdf/render';
import { loadFilledPage } from '../pdf/typed-text';
import { withFaces } from './faces';
import { inkBeside, letterShade } from './ink';
import type { Recogniser } from './recogniser';
import { asLine, evenOutSizes } from './words';

/** About 240 dots an inch on A4. A scan's stated size is often arbitrary, so it is not used. */
const LONG_SIDE_PIXELS = 2800;
/** A page is often laid on the scanner sideways or upside down. */
const OTHER_TURNS = [1, 3, 2];

const scaleOf = ({ width, height }: PageSize): number => LONG_SIDE_PIXELS / Math.max(width, height);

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
    const bitmap = renderGrey(page, size, scaleOf(size), turn);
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

/** A scan that brings its own text needs no reading, but has figures that only its picture shows. */
function withTextLayer(own: Glyph[], page: number, size: PageSize): LineBlock[] {
  const lines = evenOutSizes(intoLines(own));
  const turn = own[0]?.turn ?? 0;
  const bitmap = renderGrey(page, size, scaleOf(size), turn);
  // Its words are seldom set as high as those in the picture.
  const words = lines.map(around).map((line) => {
    const room = 0.2 * heightOf(line);
    return { ...line, top: line.top - room, bottom: line.bottom + room };
  });
  return findBlocks(lines, inkBeside(words, bitmap, turn), size);
}

async function readBlocks(
  recogniser: Recogniser,
  own: Glyph[],
  page: number,
  size: PageSize,
): Promise<LineBlock[]> {
  const { lines, bitmap, turn, trusted, seen } = await readBestTurn(recogniser, page, size);
  const scanned = withFaces(evenOutSizes(lines), bitmap, letterShade(bitmap)).map((line) =>
    line.filter(
      (word) => !own.some((glyph) => areLevel(glyph, word) && gapBetween(glyph, word) < 0),
    ),
  );
  const all = [...intoLines(own), ...scanned].filter((line) => line.length > 0);
  const ink = inkBeside(all.flat(), bitmap, turn);
  if (trusted > seen / 2 || ink.length === 0) return findBlocks(all, ink, size);
  // Handwriting, a photograph or an unknown script: the few words that were read would mislead.
  const box = { left: 0, top: 0, right: size.width, bottom: size.height };
  return [{ kind: 'picture', lines: all, box }];
}

/** What can be read on a page's picture, with the text of its own that it may have. */
export async function scanPage(
  recogniser: Recogniser,
  document: number,
  number: number,
  size: PageSize,
): Promise<IndexedPage> {
  const page = loadFilledPage(document, number);
  const own = readableGlyphs(readGlyphs(page, size));
  const blocks = isTextLayer(own)
    ? withTextLayer(own, page, size)
    : await readBlocks(recogniser, own, page, size);
  return indexBlocks(blocks, { document, page, size }).indexed;
}
