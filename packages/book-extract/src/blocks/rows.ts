import { commonest } from '../commonest';
import {
  around,
  baselineOf,
  gapBetween,
  heightOf,
  isLetter,
  sizeOf,
  startsWithin,
  usualHeight,
  widthOf,
  type Box,
  type Glyph,
  type Line,
} from '../layout/glyph';
import { FORMULA_NUMBER, LAST_NUMBER, LEADER } from './labels';

/** A line as a reader sees it. A fraction or a stacked index makes several `Line`s of one. */
export interface Row extends Box {
  lines: Line[];
  /** Its place in the order that the page is drawn in. */
  order: number;
  text: string;
  size: number;
  baseline: number;
  leftwards: boolean;
  /** Whether nearly all of it is set so. */
  bold: boolean;
  code: boolean;
  /** How many words it has, and the share of its glyphs that are in them. */
  words: number;
  wordShare: number;
  /** Whether any of it is in a font for formulas. */
  math: boolean;
  /** The gaps in it that are too wide for a space, as between the cells of a table. */
  gaps: Box[];
  firstWordWidth: number;
  /** Whether it starts with a raised sign, as a footnote does. */
  startsRaised: boolean;
  /** Whether the rows around it show it to be running text. */
  wrapped: boolean;
}

// In ems.
const WIDE_GAP = 1.4;
const MIN_PROSE_WIDTH = 10;

/** Shorter ones may be the names in a formula: sin, log, max. */
const MIN_WORD_LENGTH = 4;
const NEARLY_ALL = 0.85;

/** Each character of these scripts counts as half a word. */
const isUnspaced = (glyph: Glyph): boolean => startsWithin(glyph, 0x2e80, 0xa000);
const startsWord = ({ space }: Glyph): boolean => space === 'drawn' || space === 'guessed';

function countWords(glyphs: Glyph[]): { words: number; wordShare: number } {
  let [words, inWords, letters, units] = [0, 0, 0, 0];
  for (const glyph of glyphs) {
    const { length } = glyph.text;
    units += length;
    if (startsWord(glyph)) letters = 0;
    if (isUnspaced(glyph)) {
      words += length / 2;
      inWords += length;
    } else if (glyph.face.math || !isLetter(glyph)) {
      letters = 0;
    } else if (letters >= MIN_WORD_LENGTH) {
      inWords += length;
    } else if ((letters += length) >= MIN_WORD_LENGTH) {
      words++;
      inWords += letters;
    }
  }
  return { words, wordShare: inWords / units };
}

function wideGaps(line: Line, size: number): Box[] {
  const gaps: Box[] = [];
  // Where the direction changes, the next glyph to be read is not the next on the page.
  const placed = line.some(({ leftwards }) => leftwards)
    ? line.toSorted((a, b) => b.right - a.right)
    : line;
  placed.forEach((glyph, index) => {
    const last = placed[index - 1];
    if (!last || gapBetween(last, glyph) < WIDE_GAP * size) return;
    const [left, right] = [Math.min(last.right, glyph.right), Math.max(last.left, glyph.left)];
    gaps.push({ left, right, top: glyph.top, bottom: glyph.bottom });
  });
  return gaps;
}

function textOf(line: Line): string {
  let text = '';
  for (const glyph of line) text += text && startsWord(glyph) ? ` ${glyph.text}` : glyph.text;
  return text;
}

/** Code, formulas and Latin letters among Japanese are often in another size than their text. */
function textHeight(glyphs: Glyph[]): number {
  const usual = usualHeight(glyphs);
  const unspaced = glyphs.filter((glyph) => isUnspaced(glyph) && heightOf(glyph) > 0.85 * usual);
  if (unspaced.length > 0) return usualHeight(unspaced);
  const isText = (glyph: Glyph): boolean =>
    !glyph.face.code && !glyph.face.math && heightOf(glyph) > 0.85 * usual;
  return (!glyphs.every(isText) && usualHeight(glyphs.filter(isText))) || usual;
}

function measure(lines: Line[], order: number): Row[] {
  const glyphs = lines.length === 1 ? (lines[0] ?? []) : lines.flat();
  const height = textHeight(glyphs);
  const [first] = glyphs;
  const usual = glyphs.find((glyph) => heightOf(glyph) === height);
  if (!first || !usual) return [];
  const size = sizeOf(usual);
  let [bold, code, math, leftwards] = [0, 0, 0, 0];
  for (const glyph of glyphs) {
    if (glyph.face.math) math++;
    else if (glyph.face.bold) bold++;
    // A listing's line numbers are small, and in another font.
    if (glyph.face.code || (code === 0 && heightOf(glyph) < 0.8 * height)) code++;
    if (glyph.leftwards) leftwards++;
  }
  const wordEnd = glyphs.findIndex(
    (glyph, at) => at > 0 && (startsWord(glyph) || isUnspaced(glyph)),
  );
  const box = around(glyphs);
  // A drop capital reaches down beside the next rows.
  if (heightOf(first) > 1.8 * height) box.bottom = usual.bottom;
  const { words, wordShare } = countWords(glyphs);
  const row = {
    left: box.left,
    right: box.right,
    top: box.top,
    bottom: box.bottom,
    words,
    wordShare,
    lines,
    order,
    text: lines.map(textOf).join(' '),
    size,
    baseline: baselineOf(usual),
    leftwards: leftwards > glyphs.length / 2,
    bold: bold > NEARLY_ALL * (glyphs.length - math),
    code: code > NEARLY_ALL * glyphs.length,
    math: math > 0,
    wrapped: false,
    gaps: lines.flatMap((line) => wideGaps(line, size)),
    firstWordWidth: widthOf(around(wordEnd < 0 ? glyphs : glyphs.slice(0, wordEnd))),
    startsRaised:
      heightOf(first) < 0.9 * height && baselineOf(first) < baselineOf(usual) - 0.15 * size,
  };
  return [row];
}

/** Whether a line goes on with the row that `band` encloses the first line of. */
function goesOn(row: Box, band: Box, line: Box, em: number): boolean {
  const middle = (line.top + line.bottom) / 2;
  // Rows of one size may be set solid, with no room between them.
  const reach = (heightOf(line) > 0.95 * heightOf(band) ? 0.35 : 0.45) * em;
  const level = middle > band.top - reach && middle < band.bottom + reach;
  const within = middle > band.top && middle < band.bottom;
  return (
    level && gapBetween(row, line) < WIDE_GAP * em && (within || line.left > row.left + em / 2)
  );
}

/** Joins lines of one turn into rows, and measures them. */
export function intoRows(lines: Line[]): Row[] {
  const rows: { lines: Line[]; box: Box; band: Box; longest: number }[] = [];
  for (const line of lines) {
    const box = around(line);
    const height = usualHeight(line);
    const band = line.find((glyph) => heightOf(glyph) === height) ?? box;
    const row = rows.at(-1);
    if (row && goesOn(row.box, row.band, band, sizeOf(row.band))) {
      row.lines.push(line);
      row.box = around([row.box, box]);
      if (line.length > row.longest) Object.assign(row, { band, longest: line.length });
    } else {
      rows.push({ lines: [line], box, band, longest: line.length });
    }
  }
  return rows.flatMap((row, order) => measure(row.lines, order));
}

/** Whether a row is running text, and not a label, a formula or the cells of a table. */
export const isProse = (row: Row): boolean =>
  row.wrapped ||
  (row.words >= 3 &&
    row.wordShare > 0.3 &&
    row.gaps.length < 2 &&
    !isNumberedFormula(row) &&
    widthOf(row) > MIN_PROSE_WIDTH * row.size);

export const isNumberedFormula = ({ text, gaps, right, size, math, words }: Row): boolean =>
  (math || words === 0) &&
  FORMULA_NUMBER.test(text) &&
  right - (gaps.at(-1)?.right ?? -Infinity) < 4 * size;

export function isContentsLine({ text, gaps, right, size, words }: Row): boolean {
  const end = text.slice(-16);
  const setApart = gaps.length < 3 && right - (gaps.at(-1)?.right ?? -Infinity) < 2.5 * size;
  return (setApart && words > 0 && LAST_NUMBER.test(end)) || LEADER.test(end);
}

export const isSameSize = (a: number, b: number): boolean =>
  Math.abs(a - b) < 0.06 * Math.max(a, b);

/** The size of a page's running text, even where its footnotes or listings are longer. */
export function bodySizeOf(rows: Row[]): number {
  const usualOf = (some: Row[]): number | undefined =>
    commonest(some, ({ size, text }) => [Math.round(size * 5) / 5, text.length]);
  const prose = rows.filter((row) => isProse(row) && !row.bold && !row.code);
  const usual = usualOf(prose) ?? usualOf(rows) ?? 10;
  const larger = prose.filter(({ size }) => size > 1.06 * usual && size < 1.4 * usual);
  return (larger.length >= 3 && usualOf(larger)) || usual;
}
