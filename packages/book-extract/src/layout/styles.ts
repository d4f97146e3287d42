import type { Style } from '@textbook/book-text';
import { baselineOf, sizeOf, type Box, type Glyph } from './glyph';

/** A superscript or subscript is at most this large, and this far off its line's baseline in ems. */
const SCRIPT = { size: 0.9, shift: 0.1 };

/** Collects the styles of a page's text as it is written. */
export class StyleWriter {
  private readonly styles: Style[] = [];

  /** `usual` is an ordinary letter of the glyph's line, and `start` its own place in the text. */
  add(glyph: Glyph, usual: Box, start: number): void {
    const size = Math.round(sizeOf(glyph) * 10) / 10;
    const small = size < SCRIPT.size * sizeOf(usual);
    const shift = small ? (baselineOf(glyph) - baselineOf(usual)) / sizeOf(usual) : 0;
    const [raised, lowered] = [shift < -SCRIPT.shift, shift > SCRIPT.shift];
    const { bold, italic, code, math } = glyph.face;
    const last = this.styles.at(-1);
    const sameFace =
      last?.bold === bold && last.italic === italic && last.code === code && last.math === math;
    if (sameFace && last.size === size && last.raised === raised && last.lowered === lowered)
      return;
    if (last) last.end = start;
    this.styles.push({ start, end: start, size, bold, italic, code, math, raised, lowered });
  }

  endAt(textLength: number): Style[] {
    const last = this.styles.at(-1);
    if (last) last.end = textLength;
    return this.styles;
  }
}
