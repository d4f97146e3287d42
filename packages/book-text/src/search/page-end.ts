import type { TextRange } from '../text/characters';
import { spacingAt, type FoldedPage } from '../text/fold';
import type { Matcher } from '../text/match';

/** A match that runs over a page end: its part on each of the two pages, in their folded text. */
export interface Crossing {
  before: TextRange;
  after: TextRange;
}

const within = (offsets: number[], from: number, to: number, shift: number): number[] =>
  offsets.filter((offset) => offset > from && offset < to).map((offset) => offset + shift);

/** The match that starts in the body of one page and ends in that of the next, if there is one. */
export function findCrossing(
  matcher: Matcher,
  page: FoldedPage,
  next: FoldedPage,
): Crossing | undefined {
  if (page.start >= page.end || next.start >= next.end) return undefined;
  const { needle, isPhrase } = matcher;
  const last = page.text.charAt(page.end - 1);
  const first = next.text.charAt(next.start);
  const lastAt = last === '-' ? 0 : needle.indexOf(last);
  if (lastAt < 0 || !needle.includes(first, lastAt + 1)) return undefined;
  const spacing = page.hyphenated ? 'none' : spacingAt(last, first, true);
  if (spacing === 'space' && !isPhrase) return undefined;

  // The two bodies are joined as two lines would be. The book may have more spaces than the query.
  const reach = 2 * needle.length + 1;
  const from = Math.max(page.start, page.end - reach);
  const to = Math.min(next.end, next.start + reach);
  const seam = page.end - from;
  const head = page.text.slice(from, page.end) + (spacing === 'space' ? ' ' : '');
  const shift = head.length - next.start;
  const joined = (list: 'hyphens' | 'breaks', atSeam: boolean): number[] => [
    ...within(page[list], from, page.end, -from),
    ...(atSeam ? [seam] : []),
    ...within(next[list], next.start, to, shift),
  ];
  const match = matcher
    .ranges({
      text: head + next.text.slice(next.start, to),
      hyphens: joined('hyphens', page.hyphenated),
      breaks: joined('breaks', spacing === 'either'),
    })
    .find(({ start, end }) => start < seam && end > head.length);
  return (
    match && {
      before: { start: from + match.start, end: page.end },
      after: { start: next.start, end: match.end - shift },
    }
  );
}
