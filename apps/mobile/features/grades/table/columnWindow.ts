import { textWidth } from '@textbook/gradebook';
import { useState } from 'react';

const HEADING_SIZE = 13;
const HEADING_PADDING = 12;
const HEADING_LINES = 3;

/** Room for a heading in full: its longest word on one line, and all of it in about three. */
export function headingWidth(heading: string): number {
  const words = heading.split(' ').map((word) => textWidth(word, HEADING_SIZE));
  return Math.max(...words, textWidth(heading, HEADING_SIZE) / HEADING_LINES) + HEADING_PADDING;
}

/** The columns in view, of a table that is wider than its screen. */
export interface ColumnWindow {
  first: number;
  /** One for each column in view. */
  widths: number[];
  total: number;
  turn(pages: 1 | -1): void;
  shift(columns: number): void;
  /** Moves as little as it takes to show this column. */
  reveal(column: number): void;
}

/** How many of these fit side by side. One always does. */
function countFitting(widths: number[], room: number): number {
  let used = 0;
  const over = widths.findIndex((width) => (used += width) > room);
  return Math.max(1, over < 0 ? widths.length : over);
}

/**
 * Moves by whole columns, as a spreadsheet does, so that names stay in view and only the columns
 * that show are drawn. They share the spare room, up to `maxWidth`.
 */
export function useColumnWindow(
  needed: number[],
  room: number,
  maxWidth: number,
  opening: { first: number } | { last: number },
): ColumnWindow {
  const [wanted, setWanted] = useState<number>();
  const endingAt = (end: number): number =>
    Math.max(0, end - countFitting(needed.slice(0, end).reverse(), room));
  const start = 'first' in opening ? opening.first : endingAt(opening.last + 1);
  const first = Math.min(wanted ?? start, endingAt(needed.length));
  const shown = needed.slice(first, first + countFitting(needed.slice(first), room));
  const share = (room - shown.reduce((sum, width) => sum + width, 0)) / shown.length;
  return {
    first,
    widths: shown.map((width) => Math.max(0, Math.min(width + share, Math.max(width, maxWidth)))),
    total: needed.length,
    turn: (pages) => setWanted(pages > 0 ? first + shown.length : endingAt(first)),
    shift: (columns) => setWanted(Math.max(0, first + columns)),
    reveal(column) {
      if (column < first) setWanted(column);
      else if (column >= first + shown.length) setWanted(endingAt(column + 1));
    },
  };
}
