import { lowest } from '../lowest';
import { PAGE_UNITS, type PageSize, type PageText, type Point, type Run } from './types';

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

/** How far a point is past the ends of a run, and beside it, in PDF points. */
function awayFrom(run: Run, point: Point, { width, height }: PageSize): [number, number] {
  const [length, depth] = run.vertical ? [height, width] : [width, height];
  const across = (run.vertical ? point.x : point.y) * PAGE_UNITS;
  const past = outside(alongRun(run, point), edgeAt(run, 0), edgeAt(run, Infinity));
  return [
    (past * length) / PAGE_UNITS,
    (outside(across, run.top, run.bottom) * depth) / PAGE_UNITS,
  ];
}

function shareColumn(a: Run, b: Run): boolean {
  const reaches = (from: Run, to: Run): boolean =>
    [0, Infinity].some((end) => !outside(edgeAt(from, end), edgeAt(to, 0), edgeAt(to, Infinity)));
  return a.vertical === b.vertical && (reaches(a, b) || reaches(b, a));
}

/** The run that a point means, and how far it is in PDF points. */
export function nearestRun(page: PageText, point: Point): { run: Run; distance: number } | null {
  const measured = page.runs.map((run) => {
    const [past, beside] = awayFrom(run, point, page.size);
    const across = run.vertical ? point.x : point.y;
    const offCentre = Math.abs(across - (run.top + run.bottom) / 2 / PAGE_UNITS);
    return { run, beside, offCentre, distance: Math.hypot(past, beside) };
  });
  // Where close lines overlap, the one whose middle is nearer wins.
  const nearestOf = (runs: typeof measured): (typeof measured)[number] | undefined =>
    lowest(runs, ({ distance, offCentre }) => distance + offCentre);
  const nearest = nearestOf(measured);
  if (!nearest) return null;
  // Past the end of a short line, a point still means that line, and not a longer one nearby.
  const level = measured.filter(({ run, beside }) => beside === 0 && shareColumn(run, nearest.run));
  return nearestOf(level) ?? nearest;
}
