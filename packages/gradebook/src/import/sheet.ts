import type { Term } from './vocabulary';

/** The cells of a table as text, in rows of equal length. */
export interface Sheet {
  /** A workbook's tab. Empty for pasted cells and CSV. */
  name: string;
  rows: string[][];
  /** Rows whose cells may have slipped from under their headings. */
  brokenRows?: number[];
  /**
   * For this app's own export, where nothing need be inferred: what the rows under the headings
   * hold, before the students', and what each column is. One without a term is an assessment's.
   */
  known?: { factRows: ('date' | 'kind' | 'maximum' | 'category')[]; terms: (Term | undefined)[] };
}

/** Several times the largest class. Past them, a preview would freeze a phone. */
export const importLimits = {
  rows: 20_000,
  cells: 200_000,
  characters: 2_000_000,
  bytes: 5_000_000,
};

const REASONS = {
  empty: 'The sheet has no cells.',
  tooLarge: 'The sheet is too large.',
  locked: 'The file has a password.',
  notASheet: 'The file is not an xlsx, xls, ods or CSV file.',
};

/** Why a file or pasted text gives no sheet. */
export class UnreadableSheet extends Error {
  constructor(readonly reason: keyof typeof REASONS) {
    super(REASONS[reason]);
  }
}

/** Blank rows at the top and in between stay, since a bare column is read by position. */
export function sheetOf(name: string, cells: readonly (readonly string[])[]): Sheet {
  const trimmed = cells.map((row) => row.map((cell) => cell.trim()));
  const lengths = trimmed.map((row) => row.findLastIndex(Boolean) + 1);
  const width = lengths.reduce((widest, length) => Math.max(widest, length), 0);
  const height = lengths.findLastIndex(Boolean) + 1;
  if (height > importLimits.rows || width * height > importLimits.cells) {
    throw new UnreadableSheet('tooLarge');
  }
  const rows = trimmed
    .slice(0, height)
    .map((row) => Array.from({ length: width }, (_, column) => row[column] ?? ''));
  return { name, rows };
}

export const columnOf = (rows: readonly string[][], column: number): string[] =>
  rows.map((row) => row[column] ?? '');

export const transpose = ({ name, rows }: Sheet): Sheet => ({
  name,
  rows: (rows[0] ?? []).map((_, column) => columnOf(rows, column)),
});

/** Only `body` and `otherTable` rows can be a student's. */
export type RowKind =
  | 'title'
  | 'heading'
  | 'maximum'
  | 'date'
  | 'kind'
  | 'category'
  | 'summary'
  | 'body'
  /** Under a later heading, which may give its columns other meanings. */
  | 'otherTable';
