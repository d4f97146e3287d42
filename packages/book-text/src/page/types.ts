/** A place on the displayed page, in fractions of its width and height, from its top left. */
export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  w: number;
  h: number;
}

/** The displayed size of a page in PDF points, after its crop and rotation. */
export interface PageSize {
  width: number;
  height: number;
}

/** Runs measure the displayed page in this many steps, across and down. */
export const PAGE_UNITS = 4096;

/** Characters that follow each other in one direction on one line. */
export interface Run {
  /** The offset of its first character in the page's text. */
  start: number;
  /** Whether it runs along the y axis of the displayed page. */
  vertical: boolean;
  /** Where the tops and the feet of its letters lie, on the other axis. Either may be larger. */
  top: number;
  bottom: number;
  /** Where each UTF-16 unit starts, and then where the last one ends. They may rise or fall. */
  edges: number[];
}

/** A page's text in reading order, with "\n" between lines, and where it stands. */
export interface PageContent {
  readonly text: string;
  readonly runs: readonly Run[];
  /** The hyphens at its line ends that belong to their words, each with the letters around it. */
  readonly compounds?: readonly string[];
}

export interface PageText extends PageContent {
  readonly size: PageSize;
}
