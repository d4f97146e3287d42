const FIRST_MS = 1000;
const LONGEST_MS = 20_000;

/** Doubles with each failure, with jitter so that a whole school does not retry in step. */
export function backoff(failures: number): number {
  const ceiling = Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1));
  return ceiling * (0.5 + Math.random() / 2);
}
