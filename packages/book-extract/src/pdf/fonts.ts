import { sizeOf, widthOf, type Face, type Glyph } from '../layout/glyph';
import { pdfium, readString } from './pdfium';
import { signsOf } from './tex-signs';
import type { Setting } from './text-page';

// A font descriptor's flags. Its stem width and its flag for fixed pitch are wrong too often to use.
const ITALIC_FLAG = 0x40;
const BOLD_FLAG = 0x40000;
const FILL_AND_STROKE = 2;
const INVISIBLE = 3;

// Words in a font's name, and the letters that TeX and Linux Libertine have in their place.
const BOLD =
  /bold|black|heavy|demi|-Medi(?:Ital)?$|[-,]Bd|W[6-9]$|^(?:CM|EC|SF|LH|TC)(?:B|SSBX|SX|SO|RB|MIB)|^Lin[A-Za-z]+[OT][BZ]I?$/i;
const ITALIC = /ital|obli|slant|kursiv|It$|^(?:CM|EC|SF|LH|TC)(?:TI|SL|BI|BL|SI|IT|BXTI|BXSL|SSI)/i;
const CODE =
  /mono(?!type)|courier|consol|menlo|monaco|typewriter|code|^Tt-|^(?:CM|EC|SF|LH|TC|T1X|TX)(?:S?L?TT|ITT)/i;
const MATH =
  /math|symbol|^(?:CM(?:MI|SY|EX|BSY)|MS[AB]M|EU[FRS]|rsfs|r?[tp]x(?:mi|sy|ex)|MT(?:MI|SY|EX|-?Extra))|--M-/i;

export const fontName = (font: number): string =>
  readString((...to) => pdfium.FPDFFont_GetBaseFontName(font, ...to), 'utf8');

function readFace(font: number): Face {
  const name = fontName(font).replace(/^[A-Z]{6}\+/, '');
  const flags = Math.max(0, pdfium.FPDFFont_GetFlags(font));
  return {
    bold: (flags & BOLD_FLAG) !== 0 || BOLD.test(name),
    italic: (flags & ITALIC_FLAG) !== 0 || ITALIC.test(name),
    code: CODE.test(name) && !/unicode/i.test(name),
    math: MATH.test(name),
    signs: signsOf(name),
  };
}

/** The faces of one page's fonts. PDFium may give a font's handle to another on the next page. */
export class PageFonts {
  private readonly faces = new Map<number, Face>();

  /** Some programs thicken or shear a plain font, for want of a bold or italic one. */
  faceOf(object: number, { sheared }: Setting): Face {
    const font = pdfium.FPDFTextObj_GetFont(object);
    const mode = pdfium.FPDFTextObj_GetTextRenderMode(object);
    const key = font * 32 + mode * 2 + Number(sheared);
    let face = this.faces.get(key);
    if (!face) {
      this.faces.set(key, (face = readFace(font)));
      face.bold ||= mode === FILL_AND_STROKE;
      face.hidden = mode === INVISIBLE;
      face.italic ||= sheared;
    }
    return face;
  }
}

const NARROW = new Set('iltr');
const WIDE = new Set('mwnodu');
const SAME_WIDTH = 0.02;

/** Marks as code each face whose narrow letters are as wide as its broad ones, whatever its name. */
export function findMonospaced(glyphs: Glyph[]): void {
  const widths = new Map<Face, { narrow?: number; wide?: number }>();
  for (const glyph of glyphs) {
    const kind = NARROW.has(glyph.text) ? 'narrow' : WIDE.has(glyph.text) && 'wide';
    if (!kind) continue;
    const seen = widths.get(glyph.face) ?? {};
    if (seen[kind] === undefined)
      widths.set(glyph.face, { ...seen, [kind]: widthOf(glyph) / sizeOf(glyph) });
  }
  for (const [face, { narrow = 0, wide = 1 }] of widths) {
    face.code ||= !face.math && Math.abs(narrow - wide) < SAME_WIDTH;
  }
}
