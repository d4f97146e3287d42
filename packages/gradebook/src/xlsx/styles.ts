import type { Mark } from '@textbook/contract';
import type { MarkCodes } from '../notation';
import { COLORS } from '../print/printout';
import { escapeMarkup } from '../text';

export const NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
export const FONT_SIZE = 10;

/** Those below it are built in. */
const FIRST_FORMAT_ID = 164;

interface CellStyle {
  format?: (codes: MarkCodes) => string;
  bold?: boolean;
  shaded?: boolean;
  /** Text is marked as such, so that "=1+1" or "007" stays text when someone edits the cell. */
  text?: boolean;
  align?: 'left' | 'right';
}

/**
 * Shows a mark's codes beside a percent that stays a number. The four parts are for a positive, a
 * negative, zero and a blank, so "EX" and "NH" go once the work is given a score.
 */
const flagged =
  ({ status, late }: Omit<Mark, 'score'>) =>
  (codes: MarkCodes): string => {
    const suffix = (when: Mark['status']): string => {
      const shown = [when && status === when && codes[when], late && codes.late].filter(Boolean);
      return shown.length > 0 ? `" ${shown.join(' ')}"` : '';
    };
    return `0.0${suffix(null)};-0.0;0.0${suffix('missing')};@${suffix('excused')}`;
  };

const oneDecimal = (): string => '0.0';

/** The first is the workbook's default, which a cell need not name. */
const STYLES = {
  number: {},
  percent: { format: oneDecimal },
  average: { format: oneDecimal, bold: true },
  date: { format: () => 'yyyy\\-mm\\-dd' },
  text: { text: true, align: 'left' },
  code: { align: 'right' },
  grade: { bold: true, align: 'right' },
  heading: { bold: true, shaded: true, text: true, align: 'left' },
  figureHeading: { bold: true, shaded: true, text: true, align: 'right' },
  subheading: { bold: true, shaded: true, align: 'right' },
  total: { format: oneDecimal, bold: true, shaded: true, align: 'right' },
  lateScore: {
    format: ({ late }) => `General" ${late}";-General;0" ${late}";@" ${late}"`,
    align: 'right',
  },
  late: { format: flagged({ late: true }), align: 'right' },
  excused: { format: flagged({ status: 'excused' }), align: 'right' },
  excusedLate: { format: flagged({ status: 'excused', late: true }), align: 'right' },
  missing: { format: flagged({ status: 'missing' }), align: 'right' },
  missingLate: { format: flagged({ status: 'missing', late: true }), align: 'right' },
} satisfies Record<string, CellStyle>;

export type StyleName = keyof typeof STYLES;

export const STYLE_INDEXES = Object.fromEntries(
  Object.keys(STYLES).map((name, index) => [name, index]),
) as Record<StyleName, number>;

function cellFormat({ format, bold, shaded, text, align }: CellStyle, index: number): string {
  const attributes =
    `numFmtId="${format ? FIRST_FORMAT_ID + index : 0}" fontId="${bold ? 1 : 0}" fillId="${shaded ? 2 : 0}" borderId="${shaded ? 1 : 0}" xfId="0"` +
    `${text ? ' quotePrefix="1"' : ''} applyNumberFormat="1" applyAlignment="1"`;
  const across = align ? ` horizontal="${align}"` : '';
  const wrap = text || shaded ? ' wrapText="1"' : '';
  return `<xf ${attributes}><alignment${across} vertical="${shaded ? 'top' : 'center'}"${wrap}${align === 'left' ? ' indent="1"' : ''}/></xf>`;
}

export function stylesXml(codes: MarkCodes): string {
  const font = (weight: string): string =>
    `<font>${weight}<sz val="${FONT_SIZE}"/><name val="Arial"/><family val="2"/></font>`;
  const styles = Object.values<CellStyle>(STYLES);
  const formats = styles.flatMap(({ format }, index) =>
    format
      ? `<numFmt numFmtId="${FIRST_FORMAT_ID + index}" formatCode="${escapeMarkup(format(codes))}"/>`
      : [],
  );
  // A fill hides the sheet's grid, so shaded cells draw their own.
  const rules = ['left', 'right', 'top', 'bottom'].map(
    (side) => `<${side} style="thin"><color rgb="FF${COLORS.rule}"/></${side}>`,
  );
  return (
    `<styleSheet ${NAMESPACE}><numFmts count="${formats.length}">${formats.join('')}</numFmts>` +
    `<fonts count="2">${font('')}${font('<b/>')}</fonts>` +
    '<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>' +
    `<fill><patternFill patternType="solid"><fgColor rgb="FF${COLORS.header}"/><bgColor indexed="64"/></patternFill></fill></fills>` +
    `<borders count="2"><border><left/><right/><top/><bottom/><diagonal/></border><border>${rules.join('')}<diagonal/></border></borders>` +
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>' +
    `<cellXfs count="${styles.length}">${styles.map(cellFormat).join('')}</cellXfs>` +
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>'
  );
}
