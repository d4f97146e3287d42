import type { TextRange } from '../text/characters';
import { edgeAt, nearestRun, pointOn, runEnd } from './runs';
import type { PageContent, PageText, Point, Rect, Run } from './types';

/** A line across the text, from the tops of the letters to their feet. */
export interface Caret {
  top: Point;
  bottom: Point;
}

interface Span {
  run: Run;
  from: number;
  to: number;
}

const runsIn = (page: PageContent, { start, end }: TextRange): Run[] =>
  start < end ? page.runs.filter((run) => run.start < end && runEnd(run) > start) : [];

function trimmed(text: string, { start, end }: TextRange): TextRange {
  const passage = text.slice(start, end);
  return {
    start: start + passage.length - passage.trimStart().length,
    end: start + passage.trimEnd().length,
  };
}

function touches({ run: a, from, to }: Span, { run: b, ...other }: Span): boolean {
  const sameLine = a.vertical === b.vertical && a.top === b.top && a.bottom === b.bottom;
  const slack = Math.abs(a.bottom - a.top) / 2;
  return sameLine && other.from <= to + slack && from <= other.to + slack;
}

/** The rectangles that cover a range: one for each line, or for each part of a line it covers. */
export function rangeRects(page: PageContent, selected: TextRange): Rect[] {
  const range = trimmed(page.text, selected);
  const spans: Span[] = [];
  for (const run of runsIn(page, range)) {
    const ends = [edgeAt(run, range.start), edgeAt(run, range.end)];
    const span = { run, from: Math.min(...ends), to: Math.max(...ends) };
    for (let last = spans.at(-1); last && touches(last, span); last = spans.at(-1)) {
      span.from = Math.min(span.from, last.from);
      span.to = Math.max(span.to, last.to);
      spans.pop();
    }
    if (span.to > span.from) spans.push(span);
  }
  return spans.map(({ run, from, to }) => {
    const near = pointOn(run, from, Math.min(run.top, run.bottom));
    const far = pointOn(run, to, Math.max(run.top, run.bottom));
    return { ...near, w: far.x - near.x, h: far.y - near.y };
  });
}

function caretAt(run: Run, offset: number): Caret {
  const along = edgeAt(run, offset);
  return { top: pointOn(run, along, run.top), bottom: pointOn(run, along, run.bottom) };
}

/** Where a selection's two handles stand, or `null` if it covers nothing that is drawn. */
export function rangeHandles(
  page: PageContent,
  range: TextRange,
): { start: Caret; end: Caret } | null {
  const runs = runsIn(page, range);
  const [first, last] = [runs[0], runs.at(-1)];
  if (!first || !last) return null;
  return { start: caretAt(first, range.start), end: caretAt(last, range.end) };
}

export type Side = 'top' | 'right' | 'bottom' | 'left';

/** The side of a rectangle where the feet of its letters are, and so where an underline goes. */
export function underlineSide(page: PageText, { x, y, w, h }: Rect): Side {
  const run = nearestRun(page, { x: x + w / 2, y: y + h / 2 })?.run;
  if (!run) return 'bottom';
  if (run.vertical) return run.bottom < run.top ? 'left' : 'right';
  return run.bottom < run.top ? 'top' : 'bottom';
}
