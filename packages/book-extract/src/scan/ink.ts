import type { Drawing } from '../blocks/block';
import { asDisplayed, heightOf, type Box, type Turn } from '../layout/glyph';
import type { Bitmap } from '../pdf/render';

/** In pixels: about the width of a letter. */
const CELL = 16;
/** Ink is this much darker than the paper, and fills this share of a cell. Less is a speck. */
const INK = { contrast: 50, share: 0.08 };
/** The scanner's lid and the book's fold leave shadows within this share of the edge. */
const EDGE = 0.04;

function paperShade(pixels: Uint8Array): number {
  const sample = pixels.filter((_shade, at) => at % 997 === 0).sort();
  return sample[Math.floor(sample.length * 0.8)] ?? 255;
}

/** The shade that parts the letters of a scan from its paper. */
export const letterShade = ({ pixels }: Bitmap): number => 0.6 * paperShade(pixels);

/** The ink on a scan that is not in any of its `words`, as a strip for each row of cells. */
export function inkBeside(words: Box[], bitmap: Bitmap, turn: Turn): Drawing[] {
  const { width, height, scale, x, y } = bitmap;
  const pixels = bitmap.pixels.slice();
  const darkest = paperShade(pixels) - INK.contrast;
  for (const word of words) {
    const room = 0.3 * heightOf(word);
    const [left = 0, right = 0] = [word.left - room, word.right + room].map((edge) =>
      Math.min(Math.max(Math.round((edge - x) * scale), 0), width),
    );
    const top = Math.max(Math.round((word.top - y) * scale), 0);
    for (let row = top; row < (word.bottom - y) * scale; row++) {
      pixels.fill(255, row * width + left, row * width + right);
    }
  }

  function isInked(left: number, top: number): boolean {
    let dark = 0;
    for (let row = top; row < top + CELL; row++) {
      for (let at = row * width + left, end = at + CELL; at < end; at++) {
        if ((pixels[at] ?? 255) < darkest) dark++;
      }
    }
    return dark > INK.share * CELL * CELL;
  }

  const strips: Box[] = [];
  for (let top = Math.round(EDGE * height); top < (1 - EDGE) * height; top += CELL) {
    let strip: Box | undefined;
    for (let left = Math.round(EDGE * width); left < (1 - EDGE) * width; left += CELL) {
      const right = x + (left + CELL) / scale;
      if (!isInked(left, top)) strip = undefined;
      else if (strip) strip.right = right;
      else
        strips.push(
          (strip = {
            left: x + left / scale,
            right,
            top: y + top / scale,
            bottom: y + (top + CELL) / scale,
          }),
        );
    }
  }
  return strips.map((strip) => ({ ...asDisplayed(strip, turn), plain: false }));
}
