import { heightOf, isLetter, middleOf, widthOf, type Glyph } from './glyph';
import { areApart } from './spaces';

/** Accents that old TeX draws as glyphs of their own, and the marks that they stand for. */
const MARKS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '^': '\u0302',
  '˜': '\u0303',
  '~': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
  '˛': '\u0328',
};
/** Indic and Thai marks are left out: their place in the text is not given by their place on it. */
const ACCENT = new RegExp(
  `^(?:[${Object.keys(MARKS).join('')}]|(?:(?![\\u0900-\\u1aaf])\\p{Mn})+)$`,
  'u',
);

/** PDFium moves an accent about within its line, and no further. */
const REACH = 150;

export const isLoneAccent = (text: string): boolean => text in MARKS;

function distance(accent: Glyph, letter: Glyph): number {
  const rise = Math.abs(letter.bottom - accent.bottom) / heightOf(letter);
  const offCentre = Math.abs(middleOf(accent) - middleOf(letter)) / widthOf(letter);
  const carries = accent.turn === letter.turn && rise < 0.7 && offCentre < 0.5;
  return carries && isLetter(letter) && !ACCENT.test(letter.text) ? offCentre + rise : NaN;
}

function letterUnder(accent: Glyph, near: Glyph[]): Glyph | undefined {
  let nearest;
  let least = Infinity;
  for (const letter of near) {
    const away = distance(accent, letter);
    if (away < least) [nearest, least] = [letter, away];
  }
  return nearest;
}

/** Gives each accent that was drawn by itself to the letter that it stands on. */
export function attachAccents(glyphs: Glyph[]): Glyph[] {
  const kept: Glyph[] = [];
  let afterAccent = false;
  glyphs.forEach((glyph, index) => {
    const last = kept.at(-1);
    const letter =
      ACCENT.test(glyph.text) &&
      (letterUnder(glyph, glyphs.slice(Math.max(0, index - REACH), index + REACH)) ??
        (isLoneAccent(glyph.text) ? undefined : last));
    if (letter) {
      const base = letter.text === 'ı' ? 'i' : letter.text;
      letter.text = (base + (MARKS[glyph.text] ?? glyph.text)).normalize('NFC');
    } else {
      // The spaces that PDFium puts around a stray accent say nothing of the words.
      if (afterAccent && last && glyph.space !== 'drawn')
        glyph.space = areApart(last, glyph) ? 'guessed' : 'none';
      kept.push(glyph);
    }
    afterAccent = Boolean(letter);
  });
  return kept;
}
