import { around, heightOf, widthOf, type Box } from '../layout/glyph';
import { areNear, cluster, holds, isRule, type Cluster, type Drawing } from './block';
import { isProse, type Row } from './rows';

/** In points. */
const TOUCHING = 2;
/** Finding figures takes the square of their number, so more are joined by squares of this side. */
const MAX_DRAWINGS = 1000;
const FIRST_SQUARE = 8;
/** A drawing around more rows of text than this, or more filled with it, is only their frame. */
const FRAME = { rows: 8, filled: 0.15 };

const extentOf = (box: Box): number => widthOf(box) * heightOf(box);
const narrowSide = (box: Box): number => Math.min(widthOf(box), heightOf(box));

/** Joins the many small drawings of a map or a plot with those that have about the same place. */
export function thinOut(drawings: Drawing[], side = FIRST_SQUARE): Drawing[] {
  if (drawings.length <= MAX_DRAWINGS) return drawings;
  const squares = new Map<string, Drawing>();
  for (const drawing of drawings) {
    const { left, right, top, bottom } = drawing;
    const square = [left, right, top, bottom].map((edge) => Math.floor(edge / side)).join();
    const other = squares.get(square);
    squares.set(
      square,
      other
        ? {
            ...around([other, drawing]),
            plain: other.plain && drawing.plain,
            image: other.image ?? drawing.image,
          }
        : drawing,
    );
  }
  return thinOut([...squares.values()], 2 * side);
}

/** A table has a rule between two of its columns, where a frame has them only at its sides. */
function hasColumns({ parts, left, right }: Cluster<Drawing>, em: number): boolean {
  const isInner = (rule: Box): boolean => Math.min(rule.left - left, right - rule.right) > 1.5 * em;
  return parts.some((part) => isRule(part) && heightOf(part) > 0.7 * em && isInner(part));
}

/** A table with sentences in its cells has rules between its rows too. */
function hasRows({ parts, top, bottom }: Cluster<Drawing>, em: number): boolean {
  const isInner = (rule: Box): boolean => Math.min(rule.top - top, bottom - rule.bottom) > em;
  return parts.some((part) => isRule(part) && widthOf(part) > 3 * em && isInner(part));
}

/** The figures and ruled tables that a page's drawings make. Frames and grounds of text are none. */
export function findFigures(drawings: Drawing[], rows: Row[], em: number): Box[] {
  const isText = (row: Row): boolean =>
    isProse(row) || (row.code && row.size > 0.75 * em) || (row.size > 1.3 * em && row.words > 0);
  const text = rows.filter(isText);

  function isGround(drawing: Drawing): boolean {
    if (!drawing.plain || isRule(drawing) || widthOf(drawing) < 3 * em) return false;
    const isBanner = heightOf(drawing) < 2.5 * em && widthOf(drawing) > 20 * em;
    const carried = isBanner ? rows : text.filter(({ size, code }) => code || size > 0.85 * em);
    return carried.some((row) => holds(drawing, row));
  }

  function isFigure(figure: Cluster<Drawing>): boolean {
    if (narrowSide(figure) < 1.5 * em) return false;
    const inside = text.filter((row) => holds(figure, row));
    if (inside.length === 0) return true;
    const few = inside.length < FRAME.rows;
    // Columns of running text may have a rule between them too.
    if (hasColumns(figure, em))
      return few || hasRows(figure, em) || rows.some((row) => row.gaps[0] && holds(figure, row));
    const filled = inside.reduce((sum, row) => sum + extentOf(row), 0) / extentOf(figure);
    return few && filled < FRAME.filled && figure.parts.some((part) => narrowSide(part) > 1.5 * em);
  }

  const marks = drawings.filter((drawing) => !isGround(drawing));
  return cluster(marks, (a, b) => areNear(a, b, TOUCHING)).filter(isFigure);
}
