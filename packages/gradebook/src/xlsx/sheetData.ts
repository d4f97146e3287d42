import { lineCount } from '../print/measure';
import { escapeString, type SharedStrings } from './sharedStrings';
import {
  columnName,
  headerRowsOf,
  valueOf,
  type Cell,
  type Sheet,
  type SheetColumn,
} from './sheet';
import { FONT_SIZE, STYLE_INDEXES, type StyleName } from './styles';

export const ROW_HEIGHT = 16;
const LINE_HEIGHT = 13;
const MAX_ROW_HEIGHT = 409;

const styleAttribute = (name: StyleName): string =>
  STYLE_INDEXES[name] === 0 ? '' : ` s="${STYLE_INDEXES[name]}"`;

const linesIn = (cell: Cell | undefined, { width, isFolded }: SheetColumn): number => {
  const value = valueOf(cell);
  return typeof value === 'string' && !isFolded ? lineCount(value, FONT_SIZE, width) : 1;
};

/** Viewers do not all fit a row to its wrapped text. */
const heightAttribute = (lines: number): string =>
  lines > 1
    ? ` ht="${Math.min(MAX_ROW_HEIGHT, ROW_HEIGHT + (lines - 1) * LINE_HEIGHT)}" customHeight="1"`
    : '';

/** Gives each row's formula elements. A block's formula is written once, in its first cell. */
function formulasOf(sheet: Sheet): (row: number) => string[] {
  const { columns } = sheet;
  const top = headerRowsOf(sheet) + 1;
  const bottom = top + sheet.rows.length - 1;
  const first: string[] = [];
  const later: string[] = [];
  let blocks = 0;
  columns.forEach(({ formula, isArray }, index) => {
    if (!formula || isArray) return void (first[index] = later[index] = '');
    const startsBlock = formula !== columns[index - 1]?.formula;
    if (startsBlock) blocks += 1;
    first[index] = later[index] = `<f t="shared" si="${blocks - 1}"/>`;
    if (!startsBlock) return;
    let end = index;
    while (columns[end + 1]?.formula === formula) end += 1;
    const name = columnName(index);
    first[index] =
      `<f t="shared" ref="${name}${top}:${columnName(end)}${bottom}" si="${blocks - 1}">${escapeString(formula(top, name))}</f>`;
  });

  const arrays = [...columns.entries()].filter(([, { isArray }]) => isArray);
  return (row) => {
    const formulas = row === top ? first : later;
    // An array formula cannot be shared.
    for (const [index, { formula }] of arrays) {
      const name = columnName(index);
      formulas[index] =
        `<f t="array" ref="${name}${row}">${escapeString(formula?.(row, name) ?? '')}</f>`;
    }
    return formulas;
  };
}

/** The cells of a sheet. Every byte here is deflated, so nothing that has a default is written. */
export function sheetData(sheet: Sheet, strings: SharedStrings): string {
  const { columns, subheaders = [], rows, totals = [] } = sheet;
  const names = columns.map((_, index) => columnName(index));
  const drawn: string[] = [];

  function draw(cells: Cell[], styles: string[], lines: number, formulas: string[] = []): void {
    const row = drawn.length + 1;
    let xml = `<row r="${row}"${heightAttribute(lines)}>`;
    let follows = false;
    for (let index = 0; index < cells.length; index++) {
      let value = cells[index] ?? null;
      let style = styles[index];
      let formula = formulas[index];
      if (typeof value === 'object' && value) {
        if (value.style) style = styleAttribute(value.style);
        if (value.formula) formula = `<f>${escapeString(value.formula)}</f>`;
        value = value.value;
      }
      if (formula) {
        // Some readers need a shared formula's address to work out its references.
        xml +=
          typeof value === 'number'
            ? `<c r="${names[index]}${row}"${style}>${formula}<v>${value}</v></c>`
            : `<c r="${names[index]}${row}"${style} t="str">${formula}<v>${value ? escapeString(value) : ''}</v></c>`;
      } else if (value !== null) {
        // A cell that follows another needs no address.
        const start = follows ? `<c${style}` : `<c r="${names[index]}${row}"${style}`;
        xml +=
          typeof value === 'number'
            ? `${start}><v>${value}</v></c>`
            : `${start} t="s"><v>${strings.indexOf(value)}</v></c>`;
      } else if (style !== styles[index] || row <= top || row > bottom) {
        xml += `<c r="${names[index]}${row}"${style}/>`;
      }
      follows = value !== null;
    }
    drawn.push(`${xml}</row>`);
  }

  const top = headerRowsOf(sheet);
  const bottom = top + rows.length;
  const shaded = (figures: (column: SheetColumn) => StyleName): string[] =>
    columns.map((column) => styleAttribute(column.style === 'text' ? 'heading' : figures(column)));
  const drawWhole = (cells: Cell[], styles: string[]): void => {
    // The filter's buttons cover a row's last line, so the row that has them gets one more.
    const extra = sheet.sortable && drawn.length + 1 === top ? 1 : 0;
    const lines = Math.max(...columns.map((column, index) => linesIn(cells[index], column)));
    draw(
      columns.map((_, index) => cells[index] ?? null),
      styles,
      lines + extra,
    );
  };

  drawWhole(
    columns.map(({ heading }) => heading),
    shaded(() => 'figureHeading'),
  );
  for (const cells of subheaders)
    drawWhole(
      cells,
      shaded(() => 'subheading'),
    );
  const styles = columns.map(({ style }) => styleAttribute(style));
  const texts = [...columns.entries()].filter(([, { style }]) => style === 'text');
  const formulasAt = formulasOf(sheet);
  for (const cells of rows) {
    const lines = Math.max(...texts.map(([index, column]) => linesIn(cells[index], column)));
    draw(cells, styles, lines, formulasAt(drawn.length + 1));
  }
  for (const cells of totals)
    drawWhole(
      cells,
      shaded(({ style }) => (style === 'percent' ? 'total' : 'subheading')),
    );
  return `<sheetData>${drawn.join('')}</sheetData>`;
}
