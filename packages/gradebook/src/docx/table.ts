import { COLORS, GAP, sharedWidth, type PrintColumn, type TableBlock } from '../print/printout';
import { cell, cellWidth, KEEP_NEXT, paragraph, row, runs, shading, table } from './markup';

/** A heading row, with and without stripes. */
const LOOKS = { striped: '0420', plain: '0620' };

const BODY_STYLES = { text: 'Cell', figure: 'Figure', average: 'FigureBold' };

const without = (side: 'top' | 'bottom'): string =>
  `<w:tcBorders><w:${side} w:val="nil"/></w:tcBorders>`;

function plainCell(text: string, { holds }: PrintColumn): string {
  if (text === '') return '<w:tc><w:p/></w:tc>';
  // There may be fifty thousand figures. They need no escaping, and take the table's style.
  if (holds === 'figure') return `<w:tc><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:tc>`;
  return cell(paragraph(BODY_STYLES[holds], runs(text)));
}

/** A cell that stays on a page with the row below. */
const keptCell = (text: string, { holds }: PrintColumn, properties?: string): string =>
  cell(paragraph(BODY_STYLES[holds], runs(text), KEEP_NEXT), properties);

/** A column's heading, which stays with the rows below it, or else its `total`. */
function shadedCell(column: PrintColumn, total?: string): string {
  const { width, holds } = column;
  const [text, detail, keep] =
    total === undefined ? [column.heading, column.detail, KEEP_NEXT] : [total];
  const heading = paragraph(holds === 'text' ? 'CellBold' : 'FigureBold', runs(text), keep);
  return cell(
    heading + (detail ? paragraph('Detail', runs(detail)) : ''),
    `${cellWidth(width)}${shading(COLORS.header)}<w:vAlign w:val="bottom"/>`,
  );
}

export function tableXml({ columns, rows, notes, total, staysWhole }: TableBlock): string {
  const header = columns.map((column) => shadedCell(column));
  const span = `<w:gridSpan w:val="${columns.length}"/>${without('top')}`;
  const body = rows.map((cells, at) => {
    const draw = (each: (text: string, column: PrintColumn) => string): string =>
      row(columns.map((column, index) => each(cells[index] ?? '', column)).join(''));
    // Neither a note nor the total is ever first on a page.
    const note = notes?.[at];
    const isBeforeTotal = total && at === rows.length - 1;
    if (!note) return draw(staysWhole || isBeforeTotal ? keptCell : plainCell);
    return (
      draw((text, column) => keptCell(text, column, without('bottom'))) +
      row(cell(paragraph('Remark', runs(note), isBeforeTotal ? KEEP_NEXT : ''), span))
    );
  });
  const foot = total
    ? row(columns.map((column, index) => shadedCell(column, total[index] ?? '')).join(''))
    : '';
  return table(
    'Grades',
    columns.map(({ width }) => width),
    row(header.join(''), '<w:tblHeader/>') + body.join('') + foot,
    notes ? LOOKS.plain : LOOKS.striped,
  );
}

/** Boxes of equal width in a row, with an empty cell for each gap. */
export function boxesXml(style: string, boxes: string[], width: number, properties = ''): string {
  const each = sharedWidth(width, boxes.length);
  const gap = cell('<w:p/>', cellWidth(GAP));
  return table(
    style,
    boxes.flatMap(() => [GAP, each]).slice(1),
    row(boxes.map((content) => cell(content, cellWidth(each) + properties)).join(gap)),
  );
}
