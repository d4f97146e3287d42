import { gapBetween, heightOf, isLetter, type Glyph, type Line, type Space } from './glyph';

// Gaps, as shares of the height of the line.
const TRACKING = 0.025;
const NARROWEST_SPACE = 0.1;
const THIN_SPACE = 0.14;
const WORD_GAP = 0.2;
const WIDEST_TRACKING = 0.38;
const WIDEST_CLUSTER = 0.9;

const LIGATURE = /^(f[fijlt]+|Th|[\ufb00-\ufb06])$/;

const gapShare = (a: Glyph, b: Glyph): number =>
  gapBetween(a, b) / Math.max(heightOf(a), heightOf(b));

/** Whether two glyphs stand so far apart that a reader sees a space. */
export const areApart = (a: Glyph, b: Glyph): boolean => gapShare(a, b) > NARROWEST_SPACE;

/** Some programs draw every space. Others, TeX among them, only leave a gap. */
export function drawsSpaces(glyphs: Glyph[]): boolean {
  let balance = 0;
  for (const { space } of glyphs) balance += space === 'drawn' ? 4 : space === 'guessed' ? -1 : 0;
  return balance >= 0;
}

/** A letter that follows a letter, and the gap between them. */
interface Step {
  glyph: Glyph;
  gap: number;
}

/** Where all letters are spread out, as in a heading or a listing, only a wider gap is a space. */
function doubtSpreadLetters(steps: Step[]): void {
  const spread = steps.filter(({ gap }) => gap > TRACKING).map(({ gap }) => gap);
  if (spread.length < 2 || spread.length < 0.7 * steps.length) return;
  const widest = (spread.sort((a, b) => a - b)[spread.length >> 1] ?? 0) + WORD_GAP;
  for (const { glyph, gap } of steps) {
    if (glyph.space === 'guessed' && gap < widest) glyph.space = 'doubtful';
  }
}

function spaceBetween(last: Glyph, glyph: Glyph, gap: number, spacesAreDrawn: boolean): Space {
  const { space } = glyph;
  if (last.rough || (glyph.rough && glyph.left < last.left)) {
    return space === 'guessed' && spacesAreDrawn && gap < WIDEST_CLUSTER ? 'doubtful' : space;
  }
  // Page layout programs hide a space under a ligature, to keep their count of characters.
  if (space !== 'none') return gap < TRACKING && LIGATURE.test(last.text) ? 'doubtful' : space;
  if (gap <= NARROWEST_SPACE) return 'none';
  return gap > THIN_SPACE ? 'guessed' : 'doubtful';
}

/** Corrects PDFium's view of where the words of a line part. */
export function settleSpaces(line: Line, spacesAreDrawn: boolean): void {
  let steps: Step[] = [];
  line.forEach((glyph, index) => {
    const last = line[index - 1];
    if (!last || glyph.staysInLine) return;
    const gap = gapShare(last, glyph);
    glyph.space = spaceBetween(last, glyph, gap, spacesAreDrawn);
    if (glyph.space === 'drawn' || gap > WIDEST_TRACKING) {
      doubtSpreadLetters(steps);
      steps = [];
    } else if (isLetter(glyph) && isLetter(last)) {
      steps.push({ glyph, gap });
    }
  });
  doubtSpreadLetters(steps);
}
