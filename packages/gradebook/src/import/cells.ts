import type { Mark } from '@textbook/contract';
import { parseMark, parseScore, type MarkReading } from '../entry/score';

/** How registers show that there is no mark. */
const NO_MARK = /^([-–—]*|n\/a)$/i;
const DIGITS = /^\d{1,9}([.,]\d{1,9})?$/;
const PERCENT = /^(\d{1,3})(?:[.,](\d+))?\s*%$/;
/** In hundredths: whole points, halves, quarters and tenths. */
const USUAL_STEPS = [100, 50, 25, 10];

export const isBlank = (cell: string): boolean => NO_MARK.test(cell);

/** Whether a cell is meant as a mark, right or wrong. */
export function isMark(cell: string): boolean {
  // Most cells, and each is asked about several times.
  if (DIGITS.test(cell)) return true;
  if (isBlank(cell)) return false;
  const reading = parseMark(cell, Infinity);
  return !('problem' in reading) || reading.problem !== 'notANumber' || PERCENT.test(cell);
}

export const isFigure = (cell: string): boolean => !/^[a-z ]*$/i.test(cell) && isMark(cell);

export const isWords = (cell: string): boolean => !isBlank(cell) && !isMark(cell);

/** The number in a cell that holds nothing else. */
export function numberIn(cell: string): number | undefined {
  const reading = parseScore(cell, Infinity);
  return 'score' in reading ? (reading.score ?? undefined) : undefined;
}

/** The number that all the cells hold, if they hold the same. */
export const onlyNumber = (cells: string[]): number | undefined =>
  new Set(cells).size === 1 ? numberIn(cells[0]?.replace(/^\//, '') ?? '') : undefined;

/** A percent has been rounded, so this is the plainest score that gives it: 28.8% of 80 is 23. */
function fromPercent(whole: string, decimals: string, maxScore: number): MarkReading {
  const percent = Number(`${whole}.${decimals}0`);
  if (percent > 100) return { problem: 'outOfRange' };
  const exact = percent * maxScore;
  const slack = (maxScore * 0.5) / 10 ** Math.max(1, decimals.length) + 1e-6;
  const plain = USUAL_STEPS.map((step) => Math.round(exact / step) * step).find(
    (hundredths) => Math.abs(hundredths - exact) <= slack,
  );
  return {
    score: Math.min(maxScore, (plain ?? Math.round(exact)) / 100),
    status: null,
    late: false,
  };
}

const rescaled = (mark: Required<Mark>, outOf: number, maxScore: number): MarkReading =>
  mark.score === null || outOf === maxScore
    ? mark
    : { ...mark, score: Math.round((mark.score * maxScore * 100) / outOf) / 100 };

/** Reads a cell as a mark out of `maxScore`. Its column may be out of another, such as 100. */
export function readCell(cell: string, maxScore: number, outOf = maxScore): MarkReading {
  const isPercent = outOf === 100 && maxScore !== 100;
  const [, whole, decimals = ''] =
    PERCENT.exec(cell) ?? (isPercent ? PERCENT.exec(`${cell}%`) : null) ?? [];
  if (whole) return fromPercent(whole, decimals, maxScore);
  const reading = parseMark(isBlank(cell) ? '' : cell, outOf);
  return 'problem' in reading ? reading : rescaled(reading, outOf, maxScore);
}
