import { heightOf, isLetter, middleOf, widthOf, type Glyph } from './glyph';
import { spaceByGap } from './spaces';

/** PDFium moves a mark about within its line, and no further. */
const REACH = 150;

/** Unicode counts these two accents as letters. */
const LETTER_LIKE = /^[ˆˇ]$/;

function distance(mark: Glyph, letter: Glyph): number {
  const rise = Math.abs(letter.bottom - mark.bottom) / heightOf(letter);
  const offCentre = Math.abs(middleOf(mark) - middleOf(letter)) / widthOf(letter);
  const carries = mark.turn === letter.turn && rise < 0.7 && offCentre < 0.5;
  return carries && isLetter(letter) && !LETTER_LIKE.test(letter.text) ? offCentre + rise : NaN;
}

/** The letter that a mark stands on, among the glyphs drawn around `index`. */
export function letterUnder(mark: Glyph, glyphs: Glyph[], index: number): Glyph | undefined {
  let nearest;
  let least = Infinity;
  for (const letter of glyphs.slice(Math.max(0, index - REACH), index + REACH)) {
    const away = distance(mark, letter);
    if (away < least) [nearest, least] = [letter, away];
  }
  return nearest;
}

/** Leaves out each glyph that `attach` gave to a letter. `last` is the latest one that stayed. */
export function withoutMarks(
  glyphs: Glyph[],
  attach: (glyph: Glyph, index: number, last: Glyph | undefined) => boolean,
): Glyph[] {
  const kept: Glyph[] = [];
  let afterMark = false;
  glyphs.forEach((glyph, index) => {
    const last = kept.at(-1);
    const attached = attach(glyph, index, last);
    if (!attached) {
      // The spaces that PDFium puts around a stray mark say nothing of the words.
      if (afterMark && last && !last.rough && glyph.space !== 'drawn')
        glyph.space = spaceByGap(last, glyph);
      kept.push(glyph);
    }
    afterMark = attached;
  });
  return kept;
}
