import { areLevel, gapBetween, heightOf, middleOf, type Glyph } from './glyph';
import { letterUnder, withoutMarks } from './marks';

/** Indic, Myanmar and Khmer vowels that are drawn before their consonants, and typed after them. */
const DRAWN_FIRST =
  /^(?:\u093f|\u09bf|\u09c7|\u09c8|\u0a3f|\u0abf|\u0b47|[\u0bc6-\u0bc8]|[\u0d46-\u0d48]|\u0dd9|\u1031|[\u17c1-\u17c3])$/;
const ENDS_IN_VIRAMA = /(?:\u094d|\u09cd|\u0a4d|\u0acd|\u0b4d|\u0d4d|\u17d2)$/;
const NUKTA_OR_VIRAMA = /^(?:\u093c|\u09bc|\u0a3c|\u094d|\u09cd|\u0a4d|\u0acd|\u0b4d)$/;

const isSign = ({ text }: Glyph): boolean =>
  text >= '\u0900' && text < '\u1ab0' && /^\p{M}+$/u.test(text);

const touches = (a: Glyph, b: Glyph): boolean =>
  areLevel(a, b) && gapBetween(a, b) < 0.15 * heightOf(a);

/** The last glyph of the consonants that are joined to the one at `index`. */
function clusterEnd(glyphs: Glyph[], index: number): Glyph | undefined {
  const [glyph, next] = [glyphs[index], glyphs[index + 1]];
  const joined =
    glyph && next && (ENDS_IN_VIRAMA.test(glyph.text) || NUKTA_OR_VIRAMA.test(next.text));
  return joined ? clusterEnd(glyphs, index + 1) : glyph;
}

/** A Thai tone mark is typed after its vowel, but before the ring of "ำ". */
const MISPLACED_TONE = /([\u0e48-\u0e4c](?=[\u0e31-\u0e3a])|\u0e4d(?=[\u0e48-\u0e4b]))(.)/;

/** Makes one glyph of each Indic or Thai letter and its signs, in the order that they are typed. */
export function attachVowelSigns(glyphs: Glyph[]): Glyph[] {
  if (!glyphs.some(isSign)) return glyphs;
  return withoutMarks(glyphs, (sign, index, last) => {
    if (!isSign(sign)) return false;
    const next = glyphs[index + 1];
    const drawnFirst = DRAWN_FIRST.test(sign.text);
    const inTypedOrder = last && areLevel(last, sign) && sign.left < last.left;
    if (drawnFirst && !inTypedOrder && next && touches(sign, next)) {
      (clusterEnd(glyphs, index + 1) ?? next).text += sign.text;
      Object.assign(next, { left: sign.left, space: sign.space });
      return true;
    }
    // PDFium moves a sign that is raised or lowered to the end of its word, or further.
    const follows = last && touches(last, sign) && (drawnFirst || middleOf(sign) > last.left);
    const letter = follows ? last : letterUnder(sign, glyphs, index);
    if (!letter) return false;
    letter.text = (letter.text + sign.text).replace(MISPLACED_TONE, '$2$1');
    letter.right = Math.max(letter.right, sign.right);
    return true;
  });
}
