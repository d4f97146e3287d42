import { PAGE_UNITS, type PageText, type Point, type Run } from './types';

export const runEnd = (run: Run): number => run.start + run.edges.length - 1;

/** Where the caret before `offset` stands along a run. An offset outside it gives its nearer end. */
export function edgeAt(run: Run, offset: number): number {
  return run.edges[Math.min(Math.max(offset, run.start), runEnd(run)) - run.start] ?? 0;
}

export function pointOn(run: Run, along: number, across: number): Point {
  const [x, y] = run.vertical ? [across, along] : [along, across];
  return { x: x / PAGE_UNITS, y: y / PAGE_UNITS };
}

export const alongRun = (run: Run, { x, y }: Point): number => (run.vertical ? y : x) * PAGE_UNITS;

/** How far `value` lies outside the stretch between two ends, in either order. */
export function outside(value: number, one: number, other: number): number {
  return Math.max(0, Math.min(one, other) - value, value - Math.max(one, other));
}

/** Leaving a line counts for more than passing its end, so a drag into the margin keeps its line. */
const ACROSS_WEIGHT = 8;

/** The run nearest to a point, and how far it is in PDF points. */
export function nearestRun(page: PageText, point: Point): { run: Run; distance: number } | null {
  const { width, height } = page.size;
  let nearest = null;
  let lowest = Infinity;
  for (const run of page.runs) {
    const [length, depth] = run.vertical ? [height, width] : [width, height];
    const across = (run.vertical ? point.x : point.y) * PAGE_UNITS;
    const past = outside(alongRun(run, point), edgeAt(run, 0), edgeAt(run, Infinity)) * length;
    const beside = outside(across, run.top, run.bottom) * depth;
    // Where close lines overlap, the one whose middle is nearer wins.
    const offCentre = Math.abs(across - (run.top + run.bottom) / 2);
    const cost = past + beside * ACROSS_WEIGHT + offCentre;
    if (cost >= lowest) continue;
    lowest = cost;
    nearest = { run, distance: Math.hypot(past, beside) / PAGE_UNITS };
  }
  return nearest;
}
