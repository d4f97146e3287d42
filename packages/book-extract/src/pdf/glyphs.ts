import type { PageSize } from '@textbook/book-text';
import { upright, type Box, type Glyph } from '../layout/glyph';
import { pdfium, scratch, scratchFloat } from './pdfium';

const LINE_END_HYPHEN = 2;

export function readGlyphs(page: number, size: PageSize): Glyph[] {
  const rotation = pdfium.FPDFPage_GetRotation(page);
  pdfium.FPDF_GetPageBoundingBox(page, scratch);
  const [x0 = 0, y1 = 0, x1 = 0, y0 = 0] = [0, 1, 2, 3].map(scratchFloat);
  const display = (l: number, t: number, r: number, b: number): Box => {
    if (rotation === 0) return { left: l - x0, right: r - x0, top: y1 - t, bottom: y1 - b };
    if (rotation === 1) return { left: b - y0, right: t - y0, top: l - x0, bottom: r - x0 };
    if (rotation === 2) return { left: x1 - r, right: x1 - l, top: b - y0, bottom: t - y0 };
    return { left: y1 - t, right: y1 - b, top: x1 - r, bottom: x1 - l };
  };
  pdfium.FPDFPage_SetRotation(page, 0);
  const text = pdfium.FPDFText_LoadPage(page);
  pdfium.FPDFPage_SetRotation(page, rotation);
  const glyphs: Glyph[] = [];
  let spaceBefore = false;
  for (let index = 0, count = pdfium.FPDFText_CountChars(text); index < count; index++) {
    const code = pdfium.FPDFText_GetUnicode(text, index);
    if (code <= 32 && code !== LINE_END_HYPHEN) {
      spaceBefore = true;
      continue;
    }
    pdfium.FPDFText_GetLooseCharBox(text, index, scratch);
    const box = display(scratchFloat(0), scratchFloat(1), scratchFloat(2), scratchFloat(3));
    if (box.right < 0 || box.bottom < 0 || box.left > size.width || box.top > size.height) continue;
    const character = code === LINE_END_HYPHEN ? '-' : String.fromCodePoint(code);
    glyphs.push({ ...upright(box, rotation), text: character, turn: rotation, spaceBefore });
    spaceBefore = false;
  }
  pdfium.FPDFText_ClosePage(text);
  return glyphs;
}
