import { COLORS, type PrintColumn, type Section } from '../print/printout';
import { paragraph, runs, twips } from './markup';
import { shading } from './styles';

const BODY_STYLES = { text: 'Cell', figure: 'Figure', average: 'FigureBold' };

const row = (cells: string[], properties = ''): string =>
  `<w:tr><w:trPr><w:cantSplit/>${properties}</w:trPr>${cells.join('')}</w:tr>`;

function bodyCell(text: string, { holds }: PrintColumn, properties: string): string {
  // Figures need no escaping, and there may be fifty thousand of them.
  const content = holds === 'text' ? runs(text) : text && `<w:r><w:t>${text}</w:t></w:r>`;
  return `<w:tc>${paragraph(BODY_STYLES[holds], content, properties)}</w:tc>`;
}

function shadedCell(text: string, { width, holds }: PrintColumn, detail?: string): string {
  const properties = `<w:tcW w:w="${twips(width)}" w:type="dxa"/>${shading(COLORS.header)}<w:vAlign w:val="bottom"/>`;
  const heading = paragraph(holds === 'text' ? 'CellBold' : 'FigureBold', runs(text));
  return `<w:tc><w:tcPr>${properties}</w:tcPr>${heading}${detail ? paragraph('Detail', runs(detail)) : ''}</w:tc>`;
}

export function tableXml({ columns, rows, total }: Section): string {
  const width = columns.reduce((sum, column) => sum + twips(column.width), 0);
  const grid = columns.map((column) => `<w:gridCol w:w="${twips(column.width)}"/>`);
  const header = columns.map((column) => shadedCell(column.heading, column, column.detail));
  const body = rows.map((cells, at) => {
    // The total is never alone on a page.
    const properties = total && at === rows.length - 1 ? '<w:keepNext/>' : '';
    return row(columns.map((column, index) => bodyCell(cells[index] ?? '', column, properties)));
  });
  const foot = total
    ? row(columns.map((column, index) => shadedCell(total[index] ?? '', column)))
    : '';
  return (
    `<w:tbl><w:tblPr><w:tblStyle w:val="GradeTable"/><w:tblW w:w="${width}" w:type="dxa"/><w:tblLayout w:type="fixed"/><w:tblLook w:val="0420"/></w:tblPr>` +
    `<w:tblGrid>${grid.join('')}</w:tblGrid>${row(header, '<w:tblHeader/>')}${body.join('')}${foot}</w:tbl>`
  );
}
