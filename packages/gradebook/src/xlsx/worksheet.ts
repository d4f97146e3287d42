import { PAPERS, type ExportOptions, type Paper } from '../options';
import { contentWidth, MARGIN } from '../print/printout';
import { escapeString, type SharedStrings } from './sharedStrings';
import { columnName, headerRowsOf, type Sheet, type SheetColumn, type Validation } from './sheet';
import { ROW_HEIGHT, sheetData } from './sheetData';
import { FONT_SIZE, NAMESPACE, STYLE_INDEXES } from './styles';

const PAPER_CODES = { letter: 1, a4: 9 };
/** Excel measures columns in digits of the default font. */
const DIGIT_WIDTH = 5.25;
/** Shrinking to fit the page stops where the text would be under 8 points. */
const MIN_SCALE = 8 / FONT_SIZE;
/** So many rows fit on a page. */
const SHORT_SHEET = 12;

export function filterRange(sheet: Sheet, anchor = ''): string {
  const top = headerRowsOf(sheet);
  const corner = (column: number, row: number): string =>
    anchor + columnName(column) + anchor + row;
  return `${corner(0, top)}:${corner(sheet.columns.length - 1, top + sheet.rows.length)}`;
}

/** A column's style also formats a figure that is later typed into one of its empty cells. */
function columnXml({ width, style, isFolded }: SheetColumn, index: number): string {
  const folded = isFolded ? ' hidden="1" outlineLevel="1"' : '';
  return `<col min="${index + 1}" max="${index + 1}" width="${(width / DIGIT_WIDTH).toFixed(1)}" style="${STYLE_INDEXES[style]}" customWidth="1"${folded}/>`;
}

function validationsXml(validations: Validation[]): string {
  const rules = validations.map(
    ({ range, type, formula, message }) =>
      `<dataValidation type="${type}" allowBlank="1" showErrorMessage="1"${message ? ` error="${escapeString(message)}"` : ''} sqref="${range}">` +
      `<formula1>${escapeString(formula)}</formula1></dataValidation>`,
  );
  return rules.length > 0 ? `<dataValidations>${rules.join('')}</dataValidations>` : '';
}

const printedWidth = ({ columns }: Sheet): number =>
  MIN_SCALE * columns.reduce((sum, { width, isFolded }) => sum + (isFolded ? 0 : width), 0);

const fitsAcross = (sheet: Sheet, paper: Paper): boolean =>
  printedWidth(sheet) <= PAPERS[paper].height - 2 * MARGIN;

/** What each printed page repeats. Only where needed: LibreOffice opens these slowly. */
export const printTitles = (sheet: Sheet, paper: Paper): string[] => [
  ...(fitsAcross(sheet, paper) ? [] : ['$A:$A']),
  ...(sheet.rows.length > SHORT_SHEET ? [`$1:$${headerRowsOf(sheet)}`] : []),
];

function printSetup(sheet: Sheet, key: string, { paper, labels, date }: ExportOptions): string {
  const upright = printedWidth(sheet) <= contentWidth(PAPERS[paper]) * 0.9;
  // In a page header "&" starts a code, and Excel allows 255 characters.
  const caption = [...sheet.title].slice(0, 100).join('').replace(/&/g, '&&');
  return (
    '<printOptions gridLines="1"/><pageMargins left="0.5" right="0.5" top="0.8" bottom="0.8" header="0.4" footer="0.4"/>' +
    `<pageSetup paperSize="${PAPER_CODES[paper]}" fitToHeight="0" orientation="${upright ? 'portrait' : 'landscape'}"/>` +
    `<headerFooter><oddHeader>${escapeString(`&L&B${caption}&R&A`)}</oddHeader>` +
    `<oddFooter>${escapeString(`&L${date}&C${key}&R${labels.page} &P ${labels.of} &N`)}</oddFooter></headerFooter>`
  );
}

/** `key` explains the codes, at the foot of each printed page. */
export function worksheetXml(
  sheet: Sheet,
  strings: SharedStrings,
  key: string,
  options: ExportOptions,
): string {
  const { columns, rows, totals = [], validations = [] } = sheet;
  const frozen = headerRowsOf(sheet);
  const whole = `A1:${columnName(columns.length - 1)}${frozen + rows.length + totals.length}`;
  const outline = columns.some(({ isFolded }) => isFolded) ? ' outlineLevelCol="1"' : '';
  return (
    `<worksheet ${NAMESPACE}>${fitsAcross(sheet, options.paper) ? '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>' : ''}<dimension ref="${whole}"/>` +
    `<sheetViews><sheetView workbookViewId="0"><pane xSplit="1" ySplit="${frozen}" topLeftCell="B${frozen + 1}" activePane="bottomRight" state="frozen"/></sheetView></sheetViews>` +
    `<sheetFormatPr defaultRowHeight="${ROW_HEIGHT}" customHeight="1"${outline}/><cols>${columns.map(columnXml).join('')}</cols>${sheetData(sheet, strings)}` +
    `${sheet.sortable ? `<autoFilter ref="${filterRange(sheet)}"/>` : ''}${validationsXml(validations)}${printSetup(sheet, key, options)}` +
    `<ignoredErrors><ignoredError sqref="${whole}" numberStoredAsText="1" formulaRange="1"/></ignoredErrors></worksheet>`
  );
}
