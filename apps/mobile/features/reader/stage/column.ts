import {
  rangeRects,
  type PageStructure,
  type PageText,
  type Point,
  type Rect,
} from '@textbook/book-text';

/** Enough to outvote a heading over several columns, an indent and a paragraph's last line. */
const LINES_MEASURED = 11;
/** How far above or below the nearest line a point may be, in fractions of the page. */
const REACH = 0.04;

export type Column = Pick<Rect, 'x' | 'w'>;

const spans = ({ x, w }: Rect, point: Point): boolean => x <= point.x && point.x <= x + w;
const distanceTo = ({ y, h }: Rect, point: Point): number =>
  Math.max(0, y - point.y, point.y - y - h);

/** The column of text, or the picture, that a point is in. A block may span two, so lines are measured. */
export function columnAt(page: PageText & PageStructure, point: Point): Column | undefined {
  const picture = page.blocks.find(
    ({ kind, rect }) => kind === 'picture' && spans(rect, point) && distanceTo(rect, point) === 0,
  );
  if (picture) return picture.rect;

  const lines = rangeRects(page, { start: 0, end: page.text.length })
    .filter((line) => spans(line, point) && line.w * page.size.width > line.h * page.size.height)
    .sort((a, b) => distanceTo(a, point) - distanceTo(b, point))
    .slice(0, LINES_MEASURED);
  if (!lines[0] || distanceTo(lines[0], point) > REACH) return undefined;
  const widths = lines.map(({ w }) => w).sort((a, b) => b - a);
  const usual = widths[Math.floor(widths.length / 4)] ?? 0;
  const own = lines.filter(({ w }) => w <= usual * 1.25);
  const x = Math.min(...own.map((line) => line.x));
  return { x, w: Math.max(...own.map((line) => line.x + line.w)) - x };
}
