import { COLORS } from '../print/printout';

export const NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
export const FONT_SIZE = 10;

const FORMATS = { general: 0, oneDecimal: 164, date: 165 };

interface CellStyle {
  format?: keyof typeof FORMATS;
  bold?: boolean;
  shaded?: boolean;
  /** Text is marked as such, so that "=1+1" or "007" stays text when someone edits the cell. */
  text?: 'left' | 'right';
}

const STYLES = {
  number: {},
  percent: { format: 'oneDecimal' },
  average: { format: 'oneDecimal', bold: true },
  date: { format: 'date' },
  text: { text: 'left' },
  heading: { bold: true, shaded: true, text: 'left' },
  figureHeading: { bold: true, shaded: true, text: 'right' },
  maximum: { bold: true, shaded: true },
} satisfies Record<string, CellStyle>;

export type StyleName = keyof typeof STYLES;

/** The workbook's first style is that of the cells outside our tables. */
export const styleIndex = (name: StyleName): number => Object.keys(STYLES).indexOf(name) + 1;

function cellFormat({ format = 'general', bold, shaded, text }: CellStyle): string {
  const across = text ? `horizontal="${text}" wrapText="1"` : 'horizontal="right"';
  return (
    `<xf numFmtId="${FORMATS[format]}" fontId="${bold ? 1 : 0}" fillId="${shaded ? 2 : 0}" borderId="1" xfId="0"${text ? ' quotePrefix="1"' : ''}` +
    ' applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
    `<alignment ${across} vertical="${shaded ? 'top' : 'center'}"${text === 'left' ? ' indent="1"' : ''}/></xf>`
  );
}

export function stylesXml(): string {
  const font = (weight: string): string =>
    `<font>${weight}<sz val="${FONT_SIZE}"/><name val="Arial"/><family val="2"/></font>`;
  const plain = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>';
  const formats = [plain, ...Object.values<CellStyle>(STYLES).map(cellFormat)];
  const rules = ['left', 'right', 'top', 'bottom'].map(
    (side) => `<${side} style="thin"><color rgb="FF${COLORS.rule}"/></${side}>`,
  );
  return (
    `<styleSheet ${NAMESPACE}>` +
    `<numFmts count="2"><numFmt numFmtId="${FORMATS.oneDecimal}" formatCode="0.0"/><numFmt numFmtId="${FORMATS.date}" formatCode="yyyy\\-mm\\-dd"/></numFmts>` +
    `<fonts count="2">${font('')}${font('<b/>')}</fonts>` +
    '<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>' +
    `<fill><patternFill patternType="solid"><fgColor rgb="FF${COLORS.header}"/><bgColor indexed="64"/></patternFill></fill></fills>` +
    `<borders count="2"><border><left/><right/><top/><bottom/><diagonal/></border><border>${rules.join('')}<diagonal/></border></borders>` +
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>' +
    `<cellXfs count="${formats.length}">${formats.join('')}</cellXfs>` +
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>'
  );
}
