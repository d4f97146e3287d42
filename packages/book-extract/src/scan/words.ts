import type { Line as ReadLine, Word } from 'tesseract.js';
import {
  ASCENT,
  baselineOf,
  DESCENT,
  PLAIN,
  sizeOf,
  usualHeight,
  type Line,
  type Turn,
} from '../layout/glyph';
import { RIGHT_TO_LEFT } from '../layout/right-to-left';
import type { Bitmap } from '../pdf/render';

// Tesseract's confidence, from 0 to 100. It reads pictures and stains as doubtful words.
const SURE_LINE = 60;
const SURE_WORD = 80;
const REAL_WORD = /\p{L}{3}|[\u3040-\u9fff]/u;

const isSure = ({ confidence, text }: Word): boolean =>
  confidence >= SURE_WORD && REAL_WORD.test(text);

/** In a sure line every word counts, since a rare term gets little confidence even when right. */
function trustedWords({ words, confidence, bbox }: ReadLine): Word[] {
  const sideways = bbox.y1 - bbox.y0 > 1.5 * (bbox.x1 - bbox.x0);
  if (sideways) return [];
  const sure = words.filter(isSure);
  const wholeLine = confidence >= SURE_LINE && (sure.length > 0 || confidence >= 90);
  return wholeLine ? words.filter(({ text }) => text.trim() !== '') : sure;
}

/** A line's words as glyphs. */
export function asLine(line: ReadLine, turn: Turn, { scale, x, y }: Bitmap): Line {
  const { baseline, rowAttributes } = line;
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  return trustedWords(line).map(({ text, bbox }) => {
    // A scan is seldom straight, so each word takes the baseline at its own place.
    const base = baseline.y0 + slope * ((bbox.x0 + bbox.x1) / 2 - baseline.x0);
    return {
      text: text.trim(),
      turn,
      space: 'drawn',
      face: PLAIN,
      leftwards: RIGHT_TO_LEFT.test(text),
      left: x + bbox.x0 / scale,
      right: x + bbox.x1 / scale,
      top: y + (base - 0.9 * rowAttributes.rowHeight) / scale,
      bottom: y + (base + 0.3 * rowAttributes.rowHeight) / scale,
    };
  });
}

/** Tesseract judges each line's size by itself, to about this share. */
const SIZE_ERROR = 0.15;

/** Gives the page's usual size to the lines that are near it, so that they make paragraphs. */
export function evenOutSizes(lines: Line[]): Line[] {
  const usual = usualHeight(lines.flat()) / (ASCENT + DESCENT);
  return lines.map((line) =>
    line.map((word) => {
      if (Math.abs(sizeOf(word) - usual) > SIZE_ERROR * usual) return word;
      const baseline = baselineOf(word);
      return { ...word, top: baseline - ASCENT * usual, bottom: baseline + DESCENT * usual };
    }),
  );
}
