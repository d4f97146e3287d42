import type { Glyph } from './glyph';
import { letterUnder, withoutMarks } from './marks';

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
/** Indic and Thai marks are left to `attachVowelSigns`. */
const ACCENT = new RegExp(
  `^(?:[${Object.keys(MARKS).join('')}]|(?:(?![\\u0900-\\u1aaf])\\p{Mn})+)$`,
  'u',
);

export const isLoneAccent = (text: string): boolean => text in MARKS;

/** Gives each accent that was drawn by itself to the letter that it stands on. */
export function attachAccents(glyphs: Glyph[]): Glyph[] {
  return withoutMarks(glyphs, (glyph, index, last) => {
    if (!ACCENT.test(glyph.text)) return false;
    const letter =
      letterUnder(glyph, glyphs, index) ?? (isLoneAccent(glyph.text) ? undefined : last);
    if (!letter) return false;
    const base = letter.text === 'ı' ? 'i' : letter.text;
    letter.text = (base + (MARKS[glyph.text] ?? glyph.text)).normalize('NFC');
    return true;
  });
}
