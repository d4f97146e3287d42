import { clamp, textWidth, widest } from '../print/measure';
import { FONT_SIZE, type StyleName } from './styles';

export type Value = string | number | null;

/** Where there is a formula, the value is its result, for viewers that do not calculate. */
export type Cell = Value | { value: Value; style?: StyleName; formula?: string };

/** Gives the formula of the cell in this row and column, such as 2 and "B". */
export type Formula = (row: number, column: string) => string;

export interface SheetColumn {
  heading: string;
  /** In points. */
  width: number;
  style: StyleName;
  /** For each of its rows. Neighbours with the same function share one formula in the file. */
  formula?: Formula;
  /** Its formula works on whole ranges, as if entered with Ctrl+Shift+Enter. */
  isArray?: boolean;
  /** A step on the way to a figure, folded out of sight. */
  isFolded?: boolean;
}

/** What may be typed into a range: whatever makes a formula true, or an item of a list. */
export interface Validation {
  range: string;
  type: 'custom' | 'list';
  formula: string;
  message?: string;
}

export interface Sheet {
  name: string;
  /** At the top of its printed pages. */
  title: string;
  columns: SheetColumn[];
  /** More header rows, which stay in view and out of the filter's way. */
  subheaders?: Cell[][];
  rows: Cell[][];
  totals?: Cell[][];
  /** Whether its heading has buttons to sort and filter. */
  sortable?: boolean;
  validations?: Validation[];
}

const CELL_INSET = 8;
const INDENT = 8;

export const valueOf = (cell: Cell | undefined): Value =>
  (typeof cell === 'object' && cell ? cell.value : cell) ?? null;

export const headerRowsOf = ({ subheaders = [] }: Sheet): number => 1 + subheaders.length;

export function columnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnName(Math.floor(index / 26) - 1) + letter;
}

export function textColumn(heading: string, texts: string[], maxWidth = 240): SheetColumn {
  const width = clamp(widest([heading, ...texts], FONT_SIZE) + CELL_INSET + INDENT, 80, maxWidth);
  return { heading, width, style: 'text' };
}

/** Wide enough for the heading's longest word, and for all of it in two or three lines. */
export function figureColumn(heading: string, style: StyleName, formula?: Formula): SheetColumn {
  const needed = Math.max(
    widest(heading.split(' '), FONT_SIZE),
    textWidth(heading, FONT_SIZE) / 2.5,
  );
  return { heading, width: clamp(needed + CELL_INSET, 64, 140), style, formula };
}
