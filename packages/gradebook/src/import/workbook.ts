import { read, SSF, type CellObject } from '@e965/xlsx';
import { importLimits, sheetOf, UnreadableSheet, type Sheet } from './sheet';

const isoDate = (serial: number, date1904: boolean): string =>
  SSF.format('yyyy-mm-dd', serial, { date1904 });

/** Without the binary noise that a formula leaves. */
const figure = (value: number): string => String(Number(value.toPrecision(12)));

/** A number keeps its value, however few decimals it shows. Its format says what kind it is. */
function textOf(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.t === 'e') return '#ERROR';
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  const format = String(cell.z ?? '').replace(/"[^"]*"|\\./g, '');
  if (format.includes('%')) return `${figure(cell.v * 100)}%`;
  // A sign that is only written after the number does not scale it.
  if (String(cell.z).includes('%')) return `${figure(cell.v)}%`;
  return SSF.is_date(format) ? isoDate(cell.v, date1904) : figure(cell.v);
}

/** The visible tabs of an xlsx, xls or ods file. */
export function readWorkbook(bytes: Uint8Array): Sheet[] {
  let workbook;
  try {
    workbook = read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: importLimits.rows + 1,
    });
  } catch (error) {
    throw new UnreadableSheet(/password/i.test(String(error)) ? 'locked' : 'notASheet');
  }
  const { SheetNames, Sheets, Workbook } = workbook;
  const date1904 = Workbook?.WBProps?.date1904 ?? false;
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    const rows = Array.from(Sheets[name]?.['!data'] ?? [], (cells = []) =>
      Array.from(cells, (cell) => textOf(cell, date1904)),
    );
    return sheetOf(name, rows);
  });
}
