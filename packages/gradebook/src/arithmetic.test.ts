import fc from 'fast-check';
import { expect, test } from 'vitest';
import { averageOf, percentOf } from './arithmetic';
import { distributionOf, statisticsOf } from './statistics';

const runs = { seed: 5, numRuns: 5000 };

/** Whether `tenths` is the fraction rounded half up: tenths - ½ ≤ n/d < tenths + ½. */
const rounds = (tenths: number, n: bigint, d: bigint) =>
  (2n * BigInt(tenths) - 1n) * d <= 2n * n && 2n * n < (2n * BigInt(tenths) + 1n) * d;
const inTenths = (percent: number) => Number(percent.toFixed(1).replace('.', ''));

test.each([
  [23, 80, 28.8],
  [5.75, 20, 28.8],
  [3.3, 24, 13.8],
  [2, 3, 66.7],
  [0, 20, 0],
  [12.5, 12.5, 100],
])('%d of %d is %d percent', (score, maximum, percent) => {
  expect(percentOf(score, maximum)).toBe(percent);
});

test('a percent is the exact fraction, rounded half up', () => {
  const maximum = fc.oneof(
    fc.integer({ min: 1, max: 100_000_000 }),
    fc.constantFrom(2000, 8000, 1600),
  );
  const pair = maximum.chain((max) => fc.tuple(fc.integer({ min: 0, max }), fc.constant(max)));
  fc.assert(
    fc.property(pair, ([score, max]) =>
      rounds(inTenths(percentOf(score / 100, max / 100)), BigInt(score) * 1000n, BigInt(max)),
    ),
    runs,
  );
});

test('an average is the exact mean of the percents that are not blank, rounded half up', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.integer({ min: 0, max: 1000 }))), (row) => {
      const marked = row.filter((tenths) => tenths !== null);
      const average = averageOf(row.map((tenths) => (tenths === null ? null : tenths / 10)));
      if (average === null) return marked.length === 0;
      const sum = BigInt(marked.reduce((a, b) => a + b));
      return rounds(inTenths(average), sum, BigInt(marked.length));
    }),
    runs,
  );
});

test('statistics count zeros and leave out blanks', () => {
  expect(statisticsOf([100, null, 0, 9.9, 60.2])).toEqual({
    marked: 4,
    average: 42.5,
    median: 35.1,
    lowest: 0,
    highest: 100,
  });
  expect(statisticsOf([null])).toEqual({
    marked: 0,
    average: null,
    median: null,
    lowest: null,
    highest: null,
  });
  expect(distributionOf([0, 9.9, 10, 90, 100, null])).toEqual([2, 1, 0, 0, 0, 0, 0, 0, 0, 2]);
});
