import { edgeAt, runEnd } from '../page/runs';
import { PAGE_UNITS, type PageContent, type Rect, type Run } from '../page/types';
import type { TextRange } from '../text/characters';

/** In page units: what storing a rectangle may have moved its sides by. */
const SLACK = 1;

type Stretch = [from: number, to: number];

function stretches({ x, y, w, h }: Rect, { vertical }: Run): { along: Stretch; across: Stretch } {
  const wide: Stretch = [x * PAGE_UNITS, (x + w) * PAGE_UNITS];
  const high: Stretch = [y * PAGE_UNITS, (y + h) * PAGE_UNITS];
  return vertical ? { along: high, across: wide } : { along: wide, across: high };
}

const holds = ([from, to]: Stretch, value: number): boolean => from < value && value < to;

/** The runs that a rectangle was made from or, if it was made elsewhere, whose middle it covers. */
function runsUnder(page: PageContent, rect: Rect): Run[] {
  const level = page.runs.filter((run) =>
    holds(stretches(rect, run).across, (run.top + run.bottom) / 2),
  );
  const exact = level.filter((run) => {
    const [from, to] = stretches(rect, run).across;
    return Math.abs(to - from - Math.abs(run.bottom - run.top)) <= SLACK;
  });
  return exact.some((run) => coveredIn(run, rect).length > 0) ? exact : level;
}

/** A character without width, such as an accent, goes with the one before it. */
function coveredIn(run: Run, rect: Rect): number[] {
  const { along } = stretches(rect, run);
  const offsets: number[] = [];
  for (let offset = run.start; offset < runEnd(run); offset++) {
    const [near, far] = [edgeAt(run, offset), edgeAt(run, offset + 1)];
    const covered = near === far ? offsets.at(-1) === offset - 1 : holds(along, (near + far) / 2);
    if (covered) offsets.push(offset);
  }
  return offsets;
}

/** The words under these rectangles, in order: the way back from `rangeRects`. */
export function rangesIn(page: PageContent, rects: readonly Rect[]): TextRange[] {
  const offsets = rects
    .flatMap((rect) => runsUnder(page, rect).flatMap((run) => coveredIn(run, rect)))
    .sort((a, b) => a - b);
  const ranges: TextRange[] = [];
  for (const offset of offsets) {
    const last = ranges.at(-1);
    if (last && page.text.slice(last.end, offset).trim() === '') last.end = offset + 1;
    else ranges.push({ start: offset, end: offset + 1 });
  }
  return ranges;
}
