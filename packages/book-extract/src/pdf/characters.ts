import { pdfium } from './pdfium';

/** PDFium's code for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 2;

/** TeX fonts without a Unicode map keep their ligatures at these codes, in OT1 and in T1. */
const LIGATURES = ['ff', 'fi', 'fl', 'ffi', 'ffl'];
const FIRST_LIGATURE = { ot1: 0x0b, t1: 0x1b };

export const SOFT_HYPHEN = '\u00ad';
/** Where PDFium sees a line end, which is also at many a subscript. */
export const LINE_END = '\n';
/** Stands for a glyph whose meaning the file does not give. */
export const UNREADABLE = '\ufffd';

/** Word's bullets, which it gives as private codes of Symbol and Wingdings. */
const BULLETS = /[\uf0b7\uf0a7\uf0a8\uf0d8\uf0fc\uf076\uf06e]/;

/** A letter that stands next to a character in the same piece of text. */
function letterBeside(textPage: number, index: number): number | undefined {
  const object = pdfium.FPDFText_GetTextObject(textPage, index);
  return [index - 1, index + 1].find(
    (beside) =>
      pdfium.FPDFText_GetTextObject(textPage, beside) === object &&
      /[a-z]/.test(String.fromCharCode(pdfium.FPDFText_GetUnicode(textPage, beside))),
  );
}

function controlCode(textPage: number, index: number, code: number): string {
  if (pdfium.FPDFText_IsGenerated(textPage, index)) return LINE_END;
  if (code === LINE_END_HYPHEN && pdfium.FPDFText_IsHyphen(textPage, index)) return '-';
  const letter = letterBeside(textPage, index);
  if (!pdfium.FPDFText_HasUnicodeMapError(textPage, index)) {
    if (/\s/.test(String.fromCharCode(code))) return ' ';
    return letter === undefined ? '' : UNREADABLE;
  }
  const ligature = LIGATURES[code - FIRST_LIGATURE.ot1] ?? LIGATURES[code - FIRST_LIGATURE.t1];
  const inTexFont = letter !== undefined && pdfium.FPDFText_HasUnicodeMapError(textPage, letter);
  return ligature && inTexFont ? ligature : UNREADABLE;
}

/** A character's text; " " for any space, and "" for what is never seen. */
export function characterAt(textPage: number, index: number): string {
  const code = pdfium.FPDFText_GetUnicode(textPage, index);
  if (code < 0x20) return controlCode(textPage, index, code);
  if (code < 0x7f) return String.fromCharCode(code);
  const character = code <= 0x10ffff ? String.fromCodePoint(code) : UNREADABLE;
  if (BULLETS.test(character)) return '•';
  if (/[\p{Cc}\p{Co}\ufffe\uffff]/u.test(character)) return UNREADABLE;
  if (character === SOFT_HYPHEN) return character;
  return /\p{Cf}/u.test(character) ? '' : character.replace(/\s/, ' ');
}
