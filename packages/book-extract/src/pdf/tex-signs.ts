import { baselineOf, heightOf, sizeOf, type Box, type Glyph } from '../layout/glyph';

/**
 * TeX's formula fonts often come without a Unicode map. PDFium then knows most glyphs by their
 * names, and gives the font's own code for the rest: a prime as "0", a sum as "P".
 */

/** Strikes another sign through. */
const NEGATION = '\u0338';

/** These have the names of ordinary letters, so they are wrong even with a map. */
export const DOUBLE_STRUCK = { C: 'ℂ', H: 'ℍ', N: 'ℕ', P: 'ℙ', Q: 'ℚ', R: 'ℝ', Z: 'ℤ' };

const FONTS: [name: RegExp, signs: Record<string, string>][] = [
  [
    /CMB?SY|LMMathSymbols/,
    {
      ...{ 0: '′', 3: '∋', 4: '△', 6: NEGATION, '@': 'ℵ', '<': 'ℜ', '=': 'ℑ', '>': '⊤' },
      ...{ b: '⌊', c: '⌋', d: '⌈', e: '⌉', h: '⟨', i: '⟩', k: '‖', r: '∇', t: '⊔', u: '⊓' },
      ...{ '\x06': '±', '\x07': '∓', '\x1c': '≪', '\x1d': '≫', "'": '≃', '`': '⊢', 7: '' },
    },
  ],
  [/CMMI|LMMathItalic/, { '`': 'ℓ', '\x0f': 'ϵ', '"': 'ε', '%': 'ϱ', '?': '⋆', '~': '' }],
  [
    /CMEX|LMMathExtension/,
    { P: '∑', X: '∑', Q: '∏', Y: '∏', R: '∫', Z: '∫', H: '∮', I: '∮', S: '⋃', T: '⋂', L: '⨁' },
  ],
  [/MSBM/, DOUBLE_STRUCK],
  [/MSAM/, { 6: '⩽', '>': '⩾', '\x03': '□', '\x04': '■' }],
  [/Dingbats/, { r: '❒', o: '❏', q: '❑', l: '●', n: '■', 3: '✓', 4: '✔', 7: '✗', 8: '✘' }],
];

/** The signs of a font by their codes, if it is one of these. */
export const signsOf = (fontName: string): Record<string, string> | undefined =>
  FONTS.find(([name]) => name.test(fontName))?.[1];

/** TeX makes "≠" of a slash and "=", and "↦" of a stub, which has no text, and an arrow. */
export function withNegations(glyphs: Glyph[]): Glyph[] {
  return glyphs.filter(({ text, space, left }, index) => {
    if (text !== NEGATION && text !== '') return true;
    // It has no width, so PDFium may give it before or after the sign that starts at its place.
    const [before, after] = [glyphs[index - 1], glyphs[index + 1]];
    const distance = (glyph?: Glyph): number => Math.abs((glyph?.left ?? Infinity) - left);
    const sign = distance(before) < distance(after) ? before : after;
    if (sign) sign.text = (sign.text + text).normalize();
    if (after && (sign === after || space !== 'none')) after.space = space;
    return false;
  });
}

export const HANGING_SIGN = /^[∑∏∫∮⋃⋂⨁]$/;
/** In ems. A taller sign is in a displayed formula. */
const HANGING = { drop: 0.77, height: 1.25 };

/** A small sum or integral hangs from its own baseline, which is far over that of its line. */
export function lowerToLine(glyph: Glyph, ink: Box): void {
  const em = sizeOf(glyph);
  if (heightOf(ink) > HANGING.height * em || ink.top < baselineOf(glyph) - 0.2 * em) return;
  glyph.top += HANGING.drop * em;
  glyph.bottom += HANGING.drop * em;
}
