import { maxCount } from './limits';
import { compareText } from './lists';

/** The stamps from one to another, both included. */
export type Span = [from: string, to: string];

export const spansCover = (spans: readonly Span[], stamp: string): boolean =>
  spans.some(([from, to]) => from <= stamp && stamp <= to);

/** In order and without overlaps. Past the limit, the oldest are joined across their gaps. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const [from, to] of [...spans].sort(([a], [b]) => compareText(a, b))) {
    const last = joined.at(-1);
    if (!last || from > last[1]) joined.push([from, to]);
    else if (to > last[1]) last[1] = to;
  }
  const kept = joined.slice(-maxCount.readSpans);
  if (kept[0] && joined[0]) kept[0][0] = joined[0][0];
  return kept;
}
