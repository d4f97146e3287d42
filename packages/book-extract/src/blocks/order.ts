import { heightOf, widthOf } from '../layout/glyph';
import { isAbove, sharedHeight, type Area } from './block';
import { isProse } from './rows';

/** Ordering takes the square of their number. More than this are a chart's labels, in no order. */
const MAX_AREAS = 500;

/** Whether two paragraphs stand in columns side by side, and `a` in the one that is read first. */
function isColumnBefore(a: Area, b: Area): boolean {
  const [row] = a.rows;
  const before = row?.leftwards ? a.left >= b.right : a.right <= b.left;
  const isColumn = ({ kind, rows }: Area): boolean =>
    kind === 'paragraph' && rows.length > 2 && rows.some(isProse);
  const alike = Math.abs(widthOf(a) - widthOf(b)) < 0.15 * widthOf(a);
  return (
    before &&
    alike &&
    sharedHeight(a, b) > 0.3 * Math.min(heightOf(a), heightOf(b)) &&
    isColumn(a) &&
    isColumn(b)
  );
}

function inDrawnOrder(areas: Area[]): Area[] {
  const drawn = areas.filter(({ rows }) => rows.length > 0);
  drawn.sort((a, b) => (a.rows[0]?.order ?? 0) - (b.rows[0]?.order ?? 0));
  for (const picture of areas.filter(({ rows }) => rows.length === 0)) {
    const above = drawn.findLastIndex((area) => isAbove(area, picture));
    const before = above >= 0 ? above : drawn.findLastIndex(({ top }) => top < picture.top);
    drawn.splice(before + 1, 0, picture);
  }
  return drawn;
}

/**
 * Most programs draw a page in the order that it is read in. So that order stands, except that
 * nothing comes before what is above it, or in the column before it.
 */
export function inReadingOrder(areas: Area[]): Area[] {
  const drawn = inDrawnOrder(areas);
  if (drawn.length > MAX_AREAS) return drawn;
  const ordered: Area[] = [];
  const seen = new Set<Area>();
  function place(area: Area): void {
    seen.add(area);
    for (const other of drawn) {
      if (!seen.has(other) && (isAbove(other, area) || isColumnBefore(other, area))) place(other);
    }
    ordered.push(area);
  }
  for (const area of drawn) if (!seen.has(area)) place(area);
  return ordered;
}
