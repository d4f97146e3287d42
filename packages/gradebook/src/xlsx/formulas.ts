// Only functions that Excel 2016, LibreOffice and Google Sheets all have: so no MINIFS, LET or FILTER.
import { columnName } from './sheet';

/** Rounds half up to one decimal. A half is exact in tenths, once the binary noise is cleared. */
export const fromTenths = (tenths: string): string => `ROUND(ROUND(${tenths},9),0)/10`;

export const percentFormula = (part: string, whole: string): string =>
  fromTenths(`${part}/${whole}*1000`);

export const unlessEmpty = (range: string, formula: string): string =>
  `IF(COUNT(${range})=0,"",${formula})`;

export const meanFormula = (range: string, mean: 'AVERAGE' | 'MEDIAN' = 'AVERAGE'): string =>
  unlessEmpty(range, fromTenths(`${mean}(${range})*10`));

/** A fixed range of another sheet. Columns count from 0, and rows from 1. */
export const rangeOf = (
  sheet: string,
  [left, right]: [number, number],
  [top, bottom]: [number, number],
): string => `'${sheet}'!$${columnName(left)}$${top}:$${columnName(right)}$${bottom}`;

/** MATCH reads `*`, `?` and `~` as wildcards, stops at 255 characters, and may confuse symbols. */
const ORDINARY_NAME = /^\p{L}[\p{L}\p{M}\d .,'’()@_+-]{0,250}$/u;

/**
 * Finds the position in a range of the student named in this row. Sheets refer to each other by name,
 * not by row, so that sorting one never gives a student another's marks.
 */
export function studentFinder(names: readonly string[]): (range: string, row: number) => string {
  return names.every((name) => ORDINARY_NAME.test(name))
    ? (range, row) => `MATCH($A${row},${range},0)`
    : (range, row) => `SUMPRODUCT(MATCH(TRUE,EXACT(${range},$A${row}),0))`;
}
