import type { Mark } from '@textbook/contract';
import { averageOf, type Percent } from './arithmetic';

export interface Statistics {
  marked: number;
  average: Percent;
  median: Percent;
  lowest: Percent;
  highest: Percent;
}

export function statisticsOf(percents: readonly Percent[]): Statistics {
  const sorted = Float64Array.from(percents.filter((percent) => percent !== null)).sort();
  const middle = (sorted.length - 1) / 2;
  return {
    marked: sorted.length,
    average: averageOf(percents),
    median: averageOf([sorted[Math.floor(middle)] ?? null, sorted[Math.ceil(middle)] ?? null]),
    lowest: sorted[0] ?? null,
    highest: sorted[sorted.length - 1] ?? null,
  };
}

/** How many percents fall in each of ten bands: under 10, under 20, and so on up to 90–100. */
export function distributionOf(percents: readonly Percent[]): number[] {
  const bands = percents.flatMap((percent) =>
    percent === null ? [] : Math.min(9, Math.floor(percent / 10)),
  );
  return Array.from({ length: 10 }, (_, band) => bands.filter((each) => each === band).length);
}

/** How many of these are to be marked, which excused work is not. */
export const countExpected = (marks: readonly (Mark | undefined)[]): number =>
  marks.filter((mark) => mark?.status !== 'excused').length;
