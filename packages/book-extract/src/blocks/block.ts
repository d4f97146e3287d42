import type { BlockKind } from '@textbook/book-text';
import { around, heightOf, widthOf, type Box, type Line } from '../layout/glyph';
import type { Row } from './rows';

/** A path or an image. A plain one may be only the frame or the ground of some text. */
export interface Drawing extends Box {
  plain: boolean;
  /** PDFium's handle, if it is an image. */
  image?: number;
  /** A sign of a formula whose meaning the file does not give. */
  sign?: boolean;
}

/** A block while it is being found. Its box is as the page's usual text sees it. */
export interface Area extends Box {
  kind: BlockKind;
  rows: Row[];
  /** Its box in each column, if it is in several. */
  columns?: Box[];
}

/** A block before its text is written. Its box is on the displayed page. */
export interface LineBlock {
  kind: BlockKind;
  lines: Line[];
  box: Box;
  parts?: Box[];
}

export function areaOf(kind: BlockKind, rows: Row[], more: Box[] = []): Area {
  const { left, right, top, bottom } = around([...rows, ...more]);
  return { left, right, top, bottom, kind, rows };
}

/** In points. */
const THICKEST_RULE = 3.5;

export const isRule = (box: Box): boolean => Math.min(widthOf(box), heightOf(box)) < THICKEST_RULE;

/** How far two boxes overlap from side to side; negative where they are apart. */
export const sharedWidth = (a: Box, b: Box): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const sharedHeight = (a: Box, b: Box): number =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const areNear = (a: Box, b: Box, across: number, down = across): boolean =>
  sharedWidth(a, b) >= -across && sharedHeight(a, b) >= -down;

/** Whether most of `inner` lies in `outer`. */
export const holds = (outer: Box, inner: Box): boolean =>
  sharedWidth(outer, inner) > 0.7 * widthOf(inner) &&
  sharedHeight(outer, inner) > 0.5 * heightOf(inner);

export const isAbove = (a: Box, b: Box): boolean =>
  sharedWidth(a, b) > 0 &&
  a.top < b.top &&
  sharedHeight(a, b) < 0.3 * Math.min(heightOf(a), heightOf(b));

/** Some boxes, and the box around them. */
export interface Cluster<Part> extends Box {
  parts: Part[];
}

/** Gathers boxes until no two clusters are near each other. */
export function cluster<Part extends Box>(
  parts: Part[],
  near: (a: Box, b: Box) => boolean,
): Cluster<Part>[] {
  const clusters: Cluster<Part>[] = [];
  for (const part of parts) {
    const { left, right, top, bottom } = part;
    let grown: Cluster<Part> = { left, right, top, bottom, parts: [part] };
    for (let at = clusters.length - 1; at >= 0; at--) {
      const other = clusters[at];
      if (!other || !near(other, grown)) continue;
      for (const each of grown.parts) other.parts.push(each);
      grown = Object.assign(other, around([other, grown]));
      clusters.splice(at, 1);
      at = clusters.length;
    }
    clusters.push(grown);
  }
  return clusters;
}
