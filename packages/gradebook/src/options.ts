import type { Labels } from './labels';

/** Portrait sizes, in points. */
export const PAPERS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export type Paper = keyof typeof PAPERS;

export interface ExportOptions {
  /** The class in one table, or a page for each of the table's students. */
  content: 'table' | 'reports';
  includeComments: boolean;
  /** These two add a column to a spreadsheet. */
  includeNumbers?: boolean;
  includeEmails?: boolean;
  paper: Paper;
  /** The day of the export, `YYYY-MM-DD`. */
  date: string;
  locale: string;
  labels: Labels;
}
