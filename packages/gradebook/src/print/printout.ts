/** A document laid out for paper, in points. The docx and the print HTML both draw this. */
export interface Printout {
  title: string;
  /** The line at the foot of each page, beside its number. */
  footer: string;
  page: PageSize;
  sections: Section[];
}

export interface PageSize {
  width: number;
  height: number;
}

/** Some lines of text, then a table that may run over several pages. */
export interface Section {
  startsPage: boolean;
  lines: Line[];
  /** Names the table again on the pages that it runs on to. */
  caption: string;
  columns: PrintColumn[];
  rows: string[][];
  total?: string[];
}

export interface Line {
  style: 'title' | 'subtitle' | 'heading' | 'note';
  text: string;
}

export interface PrintColumn {
  heading: string;
  /** Small print under the heading. */
  detail?: string;
  width: number;
  /** Figures are short enough never to wrap. */
  holds: 'text' | 'figure' | 'average';
}

export const MARGIN = 36;
export const FOOTER_HEIGHT = 18;
export const CELL_PADDING = { x: 4, y: 2.25 };
export const COLORS = {
  text: '1B1C20',
  quiet: '5C5D66',
  accent: '05629E',
  rule: 'C9CCD2',
  header: 'E3F2FC',
  stripe: 'F5F6F8',
};

/** Font size, line height, and the space above and below. Multiples of 0.75 are whole pixels. */
export const TYPE = {
  title: { size: 20, line: 24, above: 0, below: 3 },
  subtitle: { size: 11, line: 15, above: 0, below: 3 },
  heading: { size: 11, line: 15, above: 9, below: 4.5 },
  note: { size: 9, line: 12, above: 0, below: 6 },
  cell: { size: 9, line: 12, above: 0, below: 0 },
  small: { size: 8.5, line: 10.5, above: 0, below: 0 },
};

export const contentWidth = (page: PageSize): number => page.width - 2 * MARGIN;
