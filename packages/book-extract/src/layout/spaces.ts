import { gapBetween, heightOf, isLetter, type Glyph, type Line } from './glyph';

// Gaps, as shares of the height of the line.
const TRACKING = 0.025;
const NARROWEST_SPACE = 0.1;
const THIN_SPACE = 0.14;
const WIDEST_TRACKING = 0.38;
const WIDEST_CLUSTER = 0.9;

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

/** In a word whose letters are all spread out, as in a heading or a listing, no gap is sure. */
function doubtSpreadLetters(letters: Glyph[], spreadGaps: number): void {
  if (spreadGaps < 2 || spreadGaps < 0.7 * letters.length) return;
  for (const letter of letters) if (letter.space === 'guessed') letter.space = 'doubtful';
}

/** Corrects PDFium's guesses at where the words of a line part. */
export function settleSpaces(line: Line, spacesAreDrawn: boolean): void {
  // The letters that follow a letter, since the last sure space.
  let letters: Glyph[] = [];
  let spreadGaps = 0;
  line.forEach((glyph, index) => {
    const last = line[index - 1];
    if (!last || glyph.staysInLine) return;
    const gap = gapShare(last, glyph);
    if (last.rough || (glyph.rough && glyph.left < last.left)) {
      const unfounded = glyph.space === 'guessed' && spacesAreDrawn && gap < WIDEST_CLUSTER;
      if (unfounded) glyph.space = 'doubtful';
    } else if (glyph.space === 'none' && gap > NARROWEST_SPACE) {
      glyph.space = gap > THIN_SPACE ? 'guessed' : 'doubtful';
    }
    if (glyph.space === 'drawn' || gap > WIDEST_TRACKING) {
      doubtSpreadLetters(letters, spreadGaps);
      [letters, spreadGaps] = [[], 0];
    } else if (isLetter(glyph) && isLetter(last)) {
      letters.push(glyph);
      if (gap > TRACKING) spreadGaps++;
    }
  });
  doubtSpreadLetters(letters, spreadGaps);
}
