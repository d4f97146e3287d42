import { heightOf, widthOf, type Box } from '../layout/glyph';

export const TATWEEL = '\u0640';
/** In ems. PDFium gives a space a hair of ink, and the flattest letter is about 0.17 high. */
const STRETCH = { thinnest: 0.02, thickest: 0.14 };

/** The letters of each ligature that Unicode has a code for. */
const CODED_LIGATURES = new Set(
  Array.from({ length: 0xfefd - 0xfb1d }, (_none, index) =>
    String.fromCharCode(0xfb1d + index).normalize('NFKC'),
  ),
);

/** PDFium reverses the letters of a right-to-left ligature, unless its font names it by one code. */
export function ligatureAsTyped(text: string): string {
  const reversed = /^[\u0590-\u08ff]+$/.test(text) && !CODED_LIGATURES.has(text);
  return reversed ? [...text].reverse().join('') : text;
}

/**
 * Whether a character is the stroke that stretches a word to fill its line. Files give it any name,
 * so it is known by its ink: flat, on the baseline, and with no room before it.
 */
export function isStretch(ink: Box, pen: Box, em: number): boolean {
  const height = heightOf(ink) / em;
  const flat =
    height > STRETCH.thinnest && height < STRETCH.thickest && widthOf(ink) > 1.5 * heightOf(ink);
  return flat && Math.abs(ink.bottom - pen.top) < 0.05 * em && ink.left - pen.left < 0.01 * em;
}
