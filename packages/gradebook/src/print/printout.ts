/** A document laid out for paper, in points. The docx and the print HTML both draw this. */
export interface Printout {
  title: string;
  /** The line at the foot of each page, beside its number. */
  footer: string;
  page: PageSize;
  chapters: Chapter[];
}

export interface PageSize {
  width: number;
  height: number;
}

/** Pages that are handed out together, such as one student's. They are numbered from 1. */
export interface Chapter {
  /** At the top of each of its pages. */
  header?: { left: string; right: string };
  blocks: Block[];
}

/** Each starts with some lines of text, which stay on a page with what follows them. */
export type Block = TableBlock | TilesBlock | ChartBlock | SignaturesBlock;

export interface Line {
  style: 'title' | 'subtitle' | 'heading' | 'note' | 'body';
  text: string;
}

/** The only block that may run over several pages. */
export interface TableBlock {
  type: 'table';
  lines: Line[];
  startsPage?: boolean;
  /** It moves to the next page rather than be split. */
  staysWhole?: boolean;
  /** It holds more columns of the table before it. */
  continues?: boolean;
  /** Names the table again on the pages that it runs on to. */
  caption: string;
  columns: PrintColumn[];
  rows: string[][];
  /** For each row, a text under it that is as wide as the table. */
  notes?: string[];
  total?: string[];
}

export interface PrintColumn {
  heading: string;
  /** Small print under the heading. */
  detail?: string;
  width: number;
  /** Figures are ours, never a user's text, and short enough never to wrap. */
  holds: 'text' | 'figure' | 'average';
}

/** The main figures, large and side by side. */
export interface TilesBlock {
  type: 'tiles';
  lines: Line[];
  tiles: { label: string; value: string }[];
}

/** Percents as columns, from 0 to 100. */
export interface ChartBlock {
  type: 'chart';
  lines: Line[];
  /** For a reader who cannot see it. */
  description: string;
  bars: { label: string; percent: number; figure: string }[];
}

export interface SignaturesBlock {
  type: 'signatures';
  lines: Line[];
  /** What is to be written on each line. */
  captions: string[];
}

export const MARGIN = 36;
export const FOOTER_HEIGHT = 18;
export const CELL_PADDING = { x: 4, y: 2.25 };
export const NOTE_INDENT = 12;
export const TILE_PADDING = { x: 9, y: 6 };
/** Between tiles, and between the lines for signatures. */
export const GAP = 9;
/** Room for a hand to write above a line. */
export const SIGNATURE_HEIGHT = 30;
/** Up to `maxLabelled` bars have their figures. More would touch, and get a grid instead. */
export const CHART = { height: 96, maxLabelled: 16 };
export const COLORS = {
  text: '1B1C20',
  quiet: '5C5D66',
  accent: '05629E',
  bar: '27B1FA',
  rule: 'C9CCD2',
  header: 'E3F2FC',
  stripe: 'F5F6F8',
};

/** Font size, line height, and the space above and below. Multiples of 0.75 are whole pixels. */
export const TYPE = {
  title: { size: 20, line: 24, above: 0, below: 3 },
  subtitle: { size: 11, line: 15, above: 0, below: 3 },
  heading: { size: 11, line: 15, above: 12, below: 4.5 },
  note: { size: 9, line: 12, above: 0, below: 6 },
  body: { size: 10, line: 13.5, above: 0, below: 0 },
  tile: { size: 18, line: 22.5, above: 0, below: 0 },
  header: { size: 9, line: 12, above: 0, below: 12 },
  cell: { size: 9, line: 12, above: 0, below: 0 },
  small: { size: 8.5, line: 10.5, above: 0, below: 0 },
};

export const contentWidth = (page: PageSize): number => page.width - 2 * MARGIN;

/** The width of each of `count` boxes that stand side by side. */
export const sharedWidth = (width: number, count: number): number =>
  (width - GAP * (count - 1)) / count;
