import { around, heightOf, widthOf, type Box } from '../layout/glyph';
import { holds, isAbove, sharedHeight, sharedWidth } from './block';
import { BULLET, ENUMERATOR, SECTION_NUMBER } from './labels';
import { isContentsLine, isNumberedFormula, isProse, type Row } from './rows';

/** Gaps that part cells. The one after a list's marker or a heading's number does not. */
function cellGaps(row: Row): Box[] {
  if (row.code || isContentsLine(row) || isNumberedFormula(row)) return [];
  const marked = [BULLET, ENUMERATOR, SECTION_NUMBER].some((marker) => marker.test(row.text));
  return marked ? row.gaps.slice(1) : row.gaps;
}

function isNextRow(above: Row, row: Row): boolean {
  const inLine = (gap: Box): boolean =>
    cellGaps(row).some((own) => sharedWidth(gap, own) > 0.5 * row.size);
  const near = row.top - above.bottom < 2.5 * row.size && row.order - above.order <= 3;
  return near && isAbove(above, row) && cellGaps(above).some(inLine);
}

/** Rows under each other whose gaps are in line. */
function alignedTables(rows: Row[]): Box[] {
  const tables: Row[][] = [];
  for (const row of rows.filter((each) => cellGaps(each).length > 0)) {
    const above = tables.at(-1)?.at(-1);
    if (above && isNextRow(above, row)) tables.at(-1)?.push(row);
    else tables.push([row]);
  }
  const isTable = (table: Row[]): boolean =>
    table.length > (table.every(({ gaps }) => gaps.length > 1) ? 1 : 2);
  return tables.filter(isTable).map(around);
}

/** Cells side by side, between two rules of the same length. */
function ruledTables(rows: Row[], rules: Box[], em: number): Box[] {
  const long = rules.filter((rule) => widthOf(rule) > 8 * em).sort((a, b) => a.top - b.top);
  return long.flatMap((rule, at) => {
    const isPair = (other: Box): boolean =>
      Math.abs(other.left - rule.left) + Math.abs(other.right - rule.right) < em;
    const band = around([rule, long.slice(at + 1).find(isPair) ?? rule]);
    const inside = rows.filter((row) => holds(band, row));
    const hasCells = (row: Row, place: number): boolean =>
      cellGaps(row).length > 0 ||
      inside.slice(0, place).some((other) => sharedHeight(other, row) > 0.8 * heightOf(row));
    const isText = (row: Row): boolean => row.code || row.math || isProse(row);
    const isTable =
      inside.filter(hasCells).length >= inside.length / 3 &&
      inside.filter(isText).length < inside.length / 3;
    return isTable ? band : [];
  });
}

/** Tables that have no rules between their columns. */
export const findTables = (rows: Row[], rules: Box[], em: number): Box[] => [
  ...alignedTables(rows),
  ...ruledTables(rows, rules, em),
];
