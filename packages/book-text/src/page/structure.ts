import type { TextRange } from '../text/characters';
import { compoundsOf, joinLines } from '../text/join-lines';
import type { PageContent, Rect } from './types';

/** How type is set. */
export interface Typeface {
  /** In PDF points, to a tenth. */
  size: number;
  bold: boolean;
  italic: boolean;
  /** Monospaced. */
  code: boolean;
  /** In a font for formulas, whose slant is no emphasis. */
  math: boolean;
  /** A superscript, or a note's number. */
  raised: boolean;
  lowered: boolean;
}

/** A stretch of a page's text in one typeface, with the white space that follows it. */
export interface Style extends Typeface, TextRange {}

/** A block is stored with its kind's place in this list. */
export const BLOCK_KINDS = [
  'paragraph',
  'heading',
  // Of a list, or a line of a table of contents.
  'item',
  'caption',
  'code',
  'footnote',
  // A running head or a page number.
  'margin',
  // A figure, table or formula. Its range is the text inside it, and may be empty.
  'picture',
] as const;

export type BlockKind = (typeof BLOCK_KINDS)[number];

export interface Block extends TextRange {
  kind: BlockKind;
  rect: Rect;
  /** Where a paragraph goes on in another column, its place in each. `rect` is around them all. */
  parts?: Rect[];
}

/** To the web, or to a page of the book and a fraction of the way down it. */
export type Link = { rect: Rect } & ({ url: string } | { page: number; y: number });

/** What version 2 of the index adds to a page. In version 1 the lists are empty. */
export interface PageStructure {
  /** In order, and without gaps. */
  readonly styles: readonly Style[];
  /** In reading order, which is the order of the text. Only a line end lies between two. */
  readonly blocks: readonly Block[];
  readonly links: readonly Link[];
}

/** A block's text as it is read: on one line, with broken words made whole. Code keeps its lines. */
export function blockText(page: PageContent, { kind, start, end }: Block): string {
  const text = page.text.slice(start, end);
  if (kind !== 'code') return joinLines(text, compoundsOf(page));
  return text.replaceAll('\u200a', '');
}
