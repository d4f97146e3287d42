// Binary fractions turn 23/80 into 28.7, so all rounding is done on whole numbers:
// scores in hundredths, percents in tenths.

/** A percent with one decimal, or `null` for a blank. */
export type Percent = number | null;

const hundredths = (value: number): number => Math.round(value * 100);

function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function percentOf(score: number, maxScore: number): number {
  return divideHalfUp(hundredths(score) * 1000, hundredths(maxScore)) / 10;
}

/** The mean of the percents as shown, so that a reader can recompute it. Blanks do not count. */
export function averageOf(percents: readonly Percent[]): Percent {
  let tenths = 0;
  let count = 0;
  for (const percent of percents) {
    if (percent === null) continue;
    tenths += Math.round(percent * 10);
    count += 1;
  }
  return count === 0 ? null : divideHalfUp(tenths, count) / 10;
}

/** The exact sum of scores, maxima or weights. */
export function sumOf(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + hundredths(value), 0) / 100;
}

/** The weighted mean of each part's exact fraction, rounded once. Blank if nothing has a weight. */
export function weightedPercentOf(
  parts: readonly { weight: number; earned: number; possible: number }[],
): Percent {
  // The common denominator outgrows a double from three parts on.
  let [numerator, denominator, weights] = [0n, 1n, 0n];
  for (const part of parts) {
    const weight = BigInt(hundredths(part.weight));
    const possible = BigInt(hundredths(part.possible));
    numerator = numerator * possible + weight * BigInt(hundredths(part.earned)) * denominator;
    denominator *= possible;
    weights += weight;
  }
  const whole = denominator * weights;
  return whole === 0n ? null : Number((2000n * numerator + whole) / (2n * whole)) / 10;
}
