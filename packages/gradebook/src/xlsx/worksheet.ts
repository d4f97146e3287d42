import { PAPERS, type ExportOptions } from '../options';
import { lineCount } from '../print/measure';
import { contentWidth, MARGIN } from '../print/printout';
import { escapeString, type SharedStrings } from './sharedStrings';
import { FONT_SIZE, NAMESPACE, styleIndex, type StyleName } from './styles';

export type Cell = string | number | null | { formula: string; value: number | null };

export interface SheetColumn {
  heading: string;
  /** In points. */
  width: number;
  style: StyleName;
}

export interface Sheet {
  name: string;
  columns: SheetColumn[];
  /** A second header row, which stays in view and out of the filter's way. */
  subheader?: Cell[];
  rows: Cell[][];
}

const PAPER_CODES = { letter: 1, a4: 9 };
/** Excel measures columns in digits of the default font. */
const DIGIT_WIDTH = 5.25;
const LINE_HEIGHT = 13;
const TALLEST_ROW = 409;
/** Shrinking to fit the page stops where the text would be under 8 points. */
const LEAST_SCALE = 8 / FONT_SIZE;

export function columnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnName(Math.floor(index / 26) - 1) + letter;
}

export const headerRowsOf = (sheet: Sheet): number => (sheet.subheader ? 2 : 1);

export function filterRange(sheet: Sheet, anchor = ''): string {
  const top = headerRowsOf(sheet);
  const corner = (column: number, row: number): string =>
    anchor + columnName(column) + anchor + row;
  return `${corner(0, top)}:${corner(sheet.columns.length - 1, top + sheet.rows.length)}`;
}

function sheetData({ columns, subheader, rows }: Sheet, strings: SharedStrings): string {
  const names = columns.map((_, index) => columnName(index));
  const drawRow = (cells: Cell[], number: number, styles: string[], attributes = ''): string => {
    let xml = `<row r="${number}"${attributes}>`;
    for (let index = 0; index < cells.length; index++) {
      const cell = cells[index] ?? null;
      if (cell === null) continue;
      const start = `<c r="${names[index]}${number}"${styles[index]}`;
      if (typeof cell === 'number') xml += `${start}><v>${cell}</v></c>`;
      else if (typeof cell === 'string')
        xml += `${start} t="s"><v>${strings.indexOf(cell)}</v></c>`;
      else
        xml += `${start}${cell.value === null ? ' t="str"' : ''}><f>${cell.formula}</f><v>${cell.value ?? ''}</v></c>`;
    }
    return `${xml}</row>`;
  };
  const stylesOf = (choose: (column: SheetColumn) => StyleName): string[] =>
    columns.map((column) => ` s="${styleIndex(choose(column))}"`);
  const linesIn = (text: Cell | undefined, { width }: SheetColumn): number =>
    typeof text === 'string' ? lineCount(text, FONT_SIZE, width) : 1;
  // Viewers do not all fit a row to its wrapped text.
  const height = (lines: number): string =>
    lines > 1 ? ` ht="${Math.min(TALLEST_ROW, lines * LINE_HEIGHT + 3)}" customHeight="1"` : '';

  // The filter's buttons cover a row's last line, so the row that has them gets one more.
  const headingLines = Math.max(...columns.map((column) => linesIn(column.heading, column)));
  const header = [
    drawRow(
      columns.map(({ heading }) => heading),
      1,
      stylesOf(({ style }) => (style === 'text' ? 'heading' : 'figureHeading')),
      height(subheader ? headingLines : headingLines + 1),
    ),
  ];
  if (subheader) {
    const styles = stylesOf(({ style }) => (style === 'text' ? 'heading' : 'maximum'));
    header.push(drawRow(subheader, 2, styles, height(2)));
  }
  const bodyStyles = stylesOf(({ style }) => style);
  const textColumns = [...columns.entries()].filter(([, { style }]) => style === 'text');
  const body = rows.map((cells, index) => {
    const lines = Math.max(...textColumns.map(([at, column]) => linesIn(cells[at], column)));
    return drawRow(cells, header.length + index + 1, bodyStyles, height(lines));
  });
  return `<sheetData>${header.join('')}${body.join('')}</sheetData>`;
}

function printSetup(
  sheet: Sheet,
  title: string,
  options: ExportOptions,
): { fits: boolean; xml: string } {
  const { paper, labels, date } = options;
  const width = sheet.columns.reduce((sum, column) => sum + column.width, 0);
  const upright = width * LEAST_SCALE <= contentWidth(PAPERS[paper]) * 0.9;
  const fits = width * LEAST_SCALE <= PAPERS[paper].height - 2 * MARGIN;
  // In a page header "&" starts a code, and Excel allows 255 characters.
  const caption = [...title].slice(0, 100).join('').replace(/&/g, '&&');
  const xml =
    '<pageMargins left="0.5" right="0.5" top="0.8" bottom="0.8" header="0.4" footer="0.4"/>' +
    `<pageSetup paperSize="${PAPER_CODES[paper]}" fitToHeight="0" orientation="${upright ? 'portrait' : 'landscape'}"/>` +
    `<headerFooter><oddHeader>${escapeString(`&L&B${caption}&R&A`)}</oddHeader>` +
    `<oddFooter>${escapeString(`&L${date}&R${labels.page} &P ${labels.of} &N`)}</oddFooter></headerFooter>`;
  return { fits, xml };
}

export function worksheetXml(
  sheet: Sheet,
  strings: SharedStrings,
  title: string,
  options: ExportOptions,
): string {
  const frozen = headerRowsOf(sheet);
  const print = printSetup(sheet, title, options);
  const whole = `A1:${columnName(sheet.columns.length - 1)}${frozen + sheet.rows.length}`;
  // A column's style also formats a figure that is later typed into one of its empty cells.
  const columns = sheet.columns.map(
    ({ width, style }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${(width / DIGIT_WIDTH).toFixed(1)}" style="${styleIndex(style)}" customWidth="1"/>`,
  );
  return (
    `<worksheet ${NAMESPACE}><sheetPr><pageSetUpPr fitToPage="${Number(print.fits)}"/></sheetPr><dimension ref="${whole}"/>` +
    `<sheetViews><sheetView workbookViewId="0"><pane xSplit="1" ySplit="${frozen}" topLeftCell="B${frozen + 1}" activePane="bottomRight" state="frozen"/></sheetView></sheetViews>` +
    `<sheetFormatPr defaultRowHeight="${LINE_HEIGHT + 3}" customHeight="1"/><cols>${columns.join('')}</cols>${sheetData(sheet, strings)}<autoFilter ref="${filterRange(sheet)}"/>${print.xml}` +
    `<ignoredErrors><ignoredError sqref="${whole}" numberStoredAsText="1"/></ignoredErrors></worksheet>`
  );
}
