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

/** One drawn character. Its box is as high as its line, not just as its ink. */
export interface Glyph extends Box {
  /** More than one character for a ligature, or for a letter with its accents. */
  text: string;
  turn: Turn;
  /** What parts it from the glyph before. */
  space: Space;
  /** Set where the file spells out a cluster itself. PDFium then knows only part of its width. */
  rough?: boolean;
  /** Set where the text is only the font's own code for the glyph, which may be right or not. */
  unmapped?: boolean;
  /** Set in slanted text, whose glyphs follow each other without being level. */
  staysInLine?: boolean;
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

// The first test is much quicker, and this runs for every glyph.
export const isLetter = ({ text }: Glyph): boolean =>
  /^[a-zA-Z]/.test(text) || /^\p{L}/u.test(text);

/** Whether it ends in an Arabic letter that joins the one after it. */
export const joinsNext = ({ text }: Glyph): boolean =>
  text >= '\u0626' && /(?![اةدذرزژو])[\u0626-\u064a\u067e-\u06cc]\p{M}*$/u.test(text);

export const heightOf = (box: Box): number => box.bottom - box.top;
export const widthOf = (box: Box): number => box.right - box.left;
export const middleOf = (box: Box): number => (box.left + box.right) / 2;

/** The room between two boxes along their line; negative where they overlap. */
export const gapBetween = (a: Box, b: Box): number => Math.max(b.left - a.right, a.left - b.right);

/** Whether two glyphs are level enough to be in one line, as a subscript is with its letter. */
export function areLevel(a: Glyph, b: Glyph): boolean {
  const shared = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return a.turn === b.turn && shared >= 0.45 * Math.min(heightOf(a), heightOf(b));
}

/** The median height of some glyphs, or 0 of none. */
export function usualHeight(glyphs: Glyph[]): number {
  return new Float64Array(glyphs.map(heightOf)).sort()[glyphs.length >> 1] ?? 0;
}
