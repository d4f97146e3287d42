import { around, heightOf, middleOf, widthOf, type Box } from '../layout/glyph';
import {
  areaOf,
  areNear,
  cluster,
  holds,
  isAbove,
  sharedWidth,
  type Area,
  type Cluster,
  type Drawing,
} from './block';
import { isCaption } from './kinds';
import { BULLET, ENUMERATOR, SENTENCE_END } from './labels';
import { isContentsLine } from './paragraphs';
import { isProse, type Row } from './rows';

/** In points. */
const THICKEST_RULE = 3.5;
const TOUCHING = 2;
/** A page with more clusters than this is a map or a plot, and is taken as one figure. */
const MAX_DRAWINGS = 20_000;

export const isRule = (box: Box): boolean => Math.min(widthOf(box), heightOf(box)) < THICKEST_RULE;

const sizeOfArea = (box: Box): number => widthOf(box) * heightOf(box);

/** A table has a rule between two of its columns, where a frame has them only at its sides. */
function hasColumns(lines: Cluster<Drawing>, em: number): boolean {
  return lines.parts.some(
    (rule) =>
      heightOf(rule) > 0.7 * em &&
      isRule(rule) &&
      rule.left > lines.left + 1.5 * em &&
      rule.right < lines.right - 1.5 * em,
  );
}

/** The figures and ruled tables that a page's drawings make. Frames and grounds of text are none. */
export function drawnPictures(drawings: Drawing[], rows: Row[], em: number): Box[] {
  if (drawings.length > MAX_DRAWINGS) return [around(drawings)];
  const text = rows.filter(
    (row) =>
      isProse(row) || (row.code && row.size > 0.75 * em) || (row.size > 1.3 * em && row.words > 0),
  );
  const isGround = (drawing: Drawing): boolean => {
    if (!drawing.plain || widthOf(drawing) < 3 * em) return false;
    const inside = text.filter((row) => holds(drawing, row));
    if (heightOf(drawing) < 2.5 * em)
      return (
        inside.length > 0 ||
        rows.some((row) => row.words > 0 && holds(drawing, row) && widthOf(drawing) > 20 * em)
      );
    return inside.some((row) => row.size > 0.85 * em || row.code);
  };
  const marks = drawings.filter((drawing) => isRule(drawing) || !isGround(drawing));
  return cluster(marks, (a, b) => areNear(a, b, TOUCHING)).filter((figure) => {
    if (Math.min(widthOf(figure), heightOf(figure)) < 1.5 * em) return false;
    const inside = text.filter((row) => holds(figure, row));
    if (inside.length === 0 || hasColumns(figure, em))
      return inside.length < 12 || rows.some((row) => row.gaps.length > 0 && holds(figure, row));
    const covered = inside.reduce((sum, row) => sum + sizeOfArea(row), 0) / sizeOfArea(figure);
    const hasArt = figure.parts.some((part) => Math.min(widthOf(part), heightOf(part)) > 1.5 * em);
    return hasArt && covered < 0.15 && inside.length < 8;
  });
}

/** Gaps that part cells. The one after a list's marker or a heading's number does not. */
function cellGaps(row: Row): Box[] {
  if (row.code || isContentsLine(row)) return [];
  const marked =
    BULLET.test(row.text) || ENUMERATOR.test(row.text) || /^[\d.]+ \p{L}/u.test(row.text);
  return marked
    ? row.gaps.filter(({ left }) => left > row.left + row.firstWordWidth + 1)
    : row.gaps;
}

/** Tables without rules between their columns: rows under each other, with gaps in line. */
export function alignedTables(rows: Row[]): Box[] {
  const tables: Row[][] = [];
  for (const row of rows) {
    const gaps = cellGaps(row);
    if (gaps.length === 0) continue;
    const table = tables.at(-1);
    const above = table?.at(-1);
    const follows =
      above &&
      isAbove(above, row) &&
      row.top - above.bottom < 2.5 * row.size &&
      row.order - above.order <= 3 &&
      cellGaps(above).some((gap) => gaps.some((own) => sharedWidth(gap, own) > 0.5 * row.size));
    if (follows) table?.push(row);
    else tables.push([row]);
  }
  return tables
    .filter(
      (table) =>
        table.length >= 3 || (table.length === 2 && table.every(({ gaps }) => gaps.length > 1)),
    )
    .map(around);
}

/** Takes out the rows that lie in one of `boxes`, as the text of those pictures. */
export function fillPictures(boxes: Box[], rows: Row[]): { pictures: Area[]; rest: Row[] } {
  let rest = rows;
  const pictures = cluster(boxes, (a, b) => areNear(a, b, 0)).map((box) => {
    const isInside = (row: Row): boolean => holds(box, row) && !isCaption(row);
    const inside = rest.filter(isInside);
    rest = rest.filter((row) => !isInside(row));
    return areaOf('picture', inside, [box]);
  });
  return { pictures, rest };
}

const OPERATOR = /[=<>≤≥≈≠∈⊂⊆→⇒⇔∑∏∫√±×]/;

/** Whether a paragraph is a formula on lines of its own. */
function isFormula({ kind, rows, ...box }: Area, prose: Row[]): boolean {
  if (kind === 'code' || kind === 'caption' || kind === 'heading') return false;
  if (!rows.some(({ math, text }) => math || OPERATOR.test(text))) return false;
  if (rows.some((row) => row.wordShare > 0.45 || (isProse(row) && row.words > 4))) return false;
  const flat = rows.every(({ lines }) => lines.length === 1);
  if (kind === 'item') return !flat && rows.every(({ words }) => words === 0);
  const em = rows[0]?.size ?? 0;
  const flush = prose.some(
    (row) =>
      Math.abs(row.left - box.left) < 0.3 * em && Math.abs(middleOf(row) - middleOf(box)) > em,
  );
  return !flush || rows.every(({ words }) => words === 0);
}

/** Whether a paragraph may be the label of a figure, or a piece of a formula. */
function isScrap({ kind, rows }: Area, em: number): boolean {
  if (kind === 'caption' || (kind === 'code' && rows.length > 1)) return false;
  return rows.every(
    (row) =>
      row.words === 0 ||
      (row.size < 0.9 * em && !isProse(row)) ||
      (kind === 'paragraph' &&
        row.words < 3 &&
        !row.math &&
        !SENTENCE_END.test(row.text) &&
        !/^\p{Ll}|,$/u.test(row.text)),
  );
}

/** Makes pictures of formulas, and gives each picture the labels, rules and signs that it touches. */
export function gatherPictures(pictures: Area[], texts: Area[], marks: Box[], em: number): Area[] {
  const prose = texts.flatMap(({ rows }) => rows).filter(isProse);
  const formulas = new Set(texts.filter((area) => isFormula(area, prose)));
  const scraps = texts.filter((area) => !formulas.has(area) && isScrap(area, em));
  const loose = new Set([...formulas, ...scraps]);
  const fixed = texts.filter((area) => !loose.has(area));
  const fixedRows = fixed.flatMap(({ rows }) => rows);
  const free = marks.filter((mark) => !fixedRows.some((row) => areNear(row, mark, 0, -0.1 * em)));

  // Two pieces join unless running text would come to lie in their picture.
  const belong = (a: Box, b: Box): boolean => {
    if (!areNear(a, b, 2.5 * em, 0.8 * em) && !areNear(a, b, Infinity, -0.3 * em)) return false;
    const both = around([a, b]);
    const crosses = (row: Row): boolean =>
      areNear(both, row, -em, -0.3 * em) &&
      !areNear(a, row, -em, -0.3 * em) &&
      !areNear(b, row, -em, -0.3 * em);
    const oneColumn =
      areNear(a, b, 2.5 * em, 0.8 * em) ||
      prose.some((row) => sharedWidth(row, a) > 0 && sharedWidth(row, b) > 0);
    return oneColumn && !fixedRows.some(crosses);
  };
  const seeds = new Set<Box>([...pictures, ...formulas]);
  const pieces: (Area | Box)[] = [...pictures, ...loose, ...free];
  const gathered = cluster(pieces, belong).flatMap(({ parts }) => {
    const areas = parts.filter((part) => 'rows' in part);
    if (!parts.some((part) => seeds.has(part))) return areas;
    const rows = areas.flatMap((area) => area.rows).sort((a, b) => a.order - b.order);
    return areaOf('picture', rows, parts);
  });
  return [...fixed, ...gathered];
}
