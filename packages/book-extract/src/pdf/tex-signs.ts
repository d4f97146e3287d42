/**
 * TeX's formula fonts often come without a Unicode map. PDFium then knows most glyphs by their
 * names, and gives the font's own code for the rest: a prime as "0", a sum as "P".
 */

/** Drawn before the sign that it strikes through. */
export const NEGATION = '\u0338';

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
  [/MSAM/, { 6: '⩽', '>': '⩾', '\x03': '□', '\x04': '■' }],
  [/Dingbats/, { r: '❒', o: '❏', q: '❑', l: '●', n: '■', 3: '✓', 4: '✔', 7: '✗', 8: '✘' }],
];

/** The signs of a font by their codes, if it is one of these. */
export const signsOf = (fontName: string): Record<string, string> | undefined =>
  FONTS.find(([name]) => name.test(fontName))?.[1];
