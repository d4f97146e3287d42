import type { PageSize, Rect, Typeface } from '@textbook/book-text';

/** Clockwise quarter turns of text on the displayed page, from 0 to 3. */
export type Turn = number;

/** Edges in PDF points, as seen with the page turned so that the text is upright. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A space is in the file, or is guessed from a gap, or may as well not be one. */
export type Space = 'none' | 'drawn' | 'guessed' | 'doubtful';

/** What a font says of the text that is set in it. */
export interface Face extends Pick<Typeface, 'bold' | 'italic' | 'code' | 'math'> {
  /** Not painted, as the text that a scanner's program lays over its picture. */
  hidden?: boolean;
  /** What its codes stand for, where the file does not say. */
  signs?: Record<string, string>;
}

export const PLAIN: Face = { bold: false, italic: false, code: false, math: false };

/** One drawn character. Its box is as high as its line, not just as its ink. */
export interface Glyph extends Box {
  /** More than one character for a ligature, or for a letter with its accents. */
  text: string;
  turn: Turn;
  /** What parts it from the glyph before. */
  space: Space;
  face: Face;
  /** Set where the file spells out a cluster itself. PDFium then knows only part of its width. */
  rough?: boolean;
  /** Set where the text is only the font's own code for the glyph, which may be right or not. */
  unmapped?: boolean;
  /** Set where the file fails to name a glyph. It tells this glyph from the book's others. */
  unknown?: string;
  /** Set in slanted text, whose glyphs follow each other without being level. */
  staysInLine?: boolean;
  /** Set in a fraction that is written out on one line: where the page has it. */
  printed?: Box;
  /** Set in a small reading over or beside a Japanese word. */
  ruby?: boolean;
  /** Set once the glyph is known to be read from right to left. */
  leftwards?: boolean;
}

/** Glyphs of one turn that stand side by side. */
export type Line = Glyph[];

/** A box on the displayed page, as seen by text of the given turn. */
export function upright({ left, right, top, bottom }: Box, turn: Turn): Box {
  if (turn === 0) return { left, right, top, bottom };
  if (turn === 1) return { left: top, right: bottom, top: -right, bottom: -left };
  if (turn === 2) return { left: -right, right: -left, top: -bottom, bottom: -top };
  return { left: -bottom, right: -top, top: left, bottom: right };
}

/** Undoes `upright`. */
export const asDisplayed = (box: Box, turn: Turn): Box => upright(box, (4 - turn) % 4);

export function rectOf(box: Box, { width, height }: PageSize): Rect {
  const [x, y] = [box.left / width, box.top / height];
  return { x, y, w: widthOf(box) / width, h: heightOf(box) / height };
}

/** Whether its first UTF-16 unit is in a range. Comparing the strings is several times slower. */
export function startsWithin({ text }: Glyph, first: number, end: number): boolean {
  const code = text.charCodeAt(0);
  return code >= first && code < end;
}

export function isLetter({ text }: Glyph): boolean {
  const code = text.charCodeAt(0);
  // This runs for every glyph, and most are ASCII.
  return code < 0x80 ? (code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a : /^\p{L}/u.test(text);
}

/** Whether it ends in an Arabic letter that joins the one after it. */
export const joinsNext = ({ text }: Glyph): boolean =>
  text.charCodeAt(0) >= 0x626 && /(?![اةدذرزژو])[\u0626-\u064a\u067e-\u06cc]\p{M}*$/u.test(text);

export const heightOf = (box: Box): number => box.bottom - box.top;
export const widthOf = (box: Box): number => box.right - box.left;
export const middleOf = (box: Box): number => (box.left + box.right) / 2;

/** A glyph's box reaches this far above and below its baseline, in ems. */
export const ASCENT = 0.86;
export const DESCENT = 0.24;

/** A glyph's type size in points. */
export const sizeOf = (glyph: Box): number => heightOf(glyph) / (ASCENT + DESCENT);
export const baselineOf = (glyph: Box): number => glyph.bottom - DESCENT * sizeOf(glyph);

/** The smallest box around some, of which there must be one. */
export function around(boxes: readonly Box[]): Box {
  const box = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { left, right, top, bottom } of boxes) {
    if (left < box.left) box.left = left;
    if (right > box.right) box.right = right;
    if (top < box.top) box.top = top;
    if (bottom > box.bottom) box.bottom = bottom;
  }
  return box;
}

/** The room between two boxes along their line; negative where they overlap. */
export const gapBetween = (a: Box, b: Box): number => Math.max(b.left - a.right, a.left - b.right);

/** Whether two glyphs are level enough to be in one line, as a subscript is with its letter. */
export function areLevel(a: Glyph, b: Glyph): boolean {
  const shared = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return a.turn === b.turn && shared >= 0.45 * Math.min(heightOf(a), heightOf(b));
}

/** The median height of some glyphs, or 0 of none. */
export function usualHeight(glyphs: Glyph[]): number {
  const middle = glyphs.length >> 1;
  const guess = glyphs[middle] ? heightOf(glyphs[middle]) : 0;
  // Most lines are in one size, which needs no sorting.
  let same = 0;
  for (const glyph of glyphs) if (heightOf(glyph) === guess) same++;
  return same > middle ? guess : (new Float64Array(glyphs.map(heightOf)).sort()[middle] ?? 0);
}
