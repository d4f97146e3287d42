import type { Box, Turn } from '../layout/glyph';
import { pdfium, scratch, scratchDouble, scratchFloat } from './pdfium';

/** How one text object of a page is set. */
export interface Setting {
  /** On the page as its content describes it, before the page's own rotation. */
  turn: Turn;
  slanted: boolean;
  /** Whether upright letters are sheared, in place of an italic font. */
  sheared: boolean;
  /** The font size in points. */
  em: number;
}

const SAMPLES = 40;

/** A character's box, as wide as its advance or its ink. */
export function looseBox(textPage: number, index: number): Box {
  pdfium.FPDFText_GetLooseCharBox(textPage, index, scratch);
  return {
    left: scratchFloat(0),
    top: scratchFloat(1),
    right: scratchFloat(2),
    bottom: scratchFloat(3),
  };
}

export function inkBox(textPage: number, index: number): Box {
  pdfium.FPDFText_GetCharBox(textPage, index, scratch, scratch + 8, scratch + 16, scratch + 24);
  return {
    left: scratchDouble(0),
    right: scratchDouble(1),
    bottom: scratchDouble(2),
    top: scratchDouble(3),
  };
}

/** Where on the baseline a character starts, as a box without size. */
export function origin(textPage: number, index: number): Box {
  pdfium.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
  const x = scratchDouble(0);
  const y = scratchDouble(1);
  return { left: x, right: x, top: y, bottom: y };
}

export function settingAt(textPage: number, index: number): Setting {
  pdfium.FPDFText_GetMatrix(textPage, index, scratch);
  const [a = 1, b = 0, c = 0, d = 1] = [0, 1, 2, 3].map(scratchFloat);
  const fontSize = pdfium.FPDFText_GetFontSize(textPage, index);
  const sign = Math.sign(fontSize);
  const quarters = Math.atan2(-b * sign, a * sign) / (Math.PI / 2);
  return {
    turn: (Math.round(quarters) + 4) % 4 || 0,
    slanted: Math.abs(quarters - Math.round(quarters)) > 0.1,
    sheared: Math.abs(a * c + b * d) > 0.1 * Math.hypot(a, b) * Math.hypot(c, d),
    em: Math.abs((fontSize * (a * d - b * c)) / Math.hypot(a, b)),
  };
}

function usualTurn(textPage: number): Turn {
  const count = pdfium.FPDFText_CountChars(textPage);
  const votes = [0, 0, 0, 0];
  for (let index = 0; index < count; index += Math.ceil(count / SAMPLES)) {
    if (pdfium.FPDFText_IsGenerated(textPage, index)) continue;
    const { turn } = settingAt(textPage, index);
    votes[turn] = (votes[turn] ?? 0) + 1;
  }
  return votes.indexOf(Math.max(...votes));
}

/** PDFium scrambles text that is not upright, so the page is turned to suit its text meanwhile. */
export function loadTextPage(page: number): number {
  const rotation = pdfium.FPDFPage_GetRotation(page);
  const loadTurned = (turn: Turn): number => {
    if (turn === rotation) return pdfium.FPDFText_LoadPage(page);
    pdfium.FPDFPage_SetRotation(page, turn);
    const textPage = pdfium.FPDFText_LoadPage(page);
    pdfium.FPDFPage_SetRotation(page, rotation);
    return textPage;
  };
  const displayed = loadTurned(rotation);
  const righting = (4 - usualTurn(displayed)) % 4;
  if (righting === rotation) return displayed;
  pdfium.FPDFText_ClosePage(displayed);
  return loadTurned(righting);
}

/** From a box in the content's coordinates, whose y rises, to the cropped and rotated page. */
export function displayOf(page: number): (box: Box) => Box {
  const rotation = pdfium.FPDFPage_GetRotation(page);
  pdfium.FPDF_GetPageBoundingBox(page, scratch);
  const [x0 = 0, y1 = 0, x1 = 0, y0 = 0] = [0, 1, 2, 3].map(scratchFloat);
  return ({ left: l, right: r, top: t, bottom: b }) => {
    if (rotation === 0) return { left: l - x0, right: r - x0, top: y1 - t, bottom: y1 - b };
    if (rotation === 1) return { left: b - y0, right: t - y0, top: l - x0, bottom: r - x0 };
    if (rotation === 2) return { left: x1 - r, right: x1 - l, top: b - y0, bottom: t - y0 };
    return { left: y1 - t, right: y1 - b, top: x1 - r, bottom: x1 - l };
  };
}
