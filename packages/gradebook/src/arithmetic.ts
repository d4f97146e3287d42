// Binary fractions turn 23/80 into 28.7, so all rounding is done on whole numbers:
// scores in hundredths, percents in tenths.

/** A percent with one decimal, or `null` for a blank. */
export type Percent = number | null;

function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function percentOf(score: number, maxScore: number): number {
  return divideHalfUp(Math.round(score * 100) * 1000, Math.round(maxScore * 100)) / 10;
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
