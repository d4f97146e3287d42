import type { TextRange } from '../text/characters';
import { spacingAt, type FoldedPage } from '../text/fold';
import { endAcrossLines, splitsWord, type Matcher } from '../text/match';

/** A match that runs over a page end: its part on each of the two pages, in their folded text. */
export interface Crossing {
  before: TextRange;
  after: TextRange;
}

/** What the next page must start with, once the query's spelling of the page end is taken off. */
function pastPageEnd(rest: string, page: FoldedPage, next: FoldedPage): string {
  if (page.hyphenated) return rest.replace(/^- ?/, '');
  if (rest.startsWith(' ')) return rest.slice(1);
  const spacing = spacingAt(page.text.charAt(page.end - 1), next.text.charAt(next.start), true);
  return spacing === 'space' ? '' : rest;
}

/** The match that starts in the body of one page and ends in that of the next, if there is one. */
export function findCrossing(
  { needle, wholeWord }: Matcher,
  page: FoldedPage,
  next: FoldedPage,
): Crossing | undefined {
  if (page.start >= page.end || next.start >= next.end) return undefined;
  const last = page.text.charAt(page.end - 1);
  const first = next.text.charAt(next.start);
  for (let at = needle.indexOf(last); at >= 0; at = needle.indexOf(last, at + 1)) {
    if (!needle.includes(first, at + 1)) break;
    const rest = pastPageEnd(needle.slice(at + 1), page, next);
    const end = rest.startsWith(first) ? endAcrossLines(next, rest, next.start) : -1;
    if (end < 0 || (wholeWord && splitsWord(next, end))) continue;
    const lead = needle.slice(0, at + 1);
    // It is shorter in the book than in the query where a line end was left out.
    for (let start = Math.max(page.start, page.end - lead.length); start < page.end; start++) {
      if (endAcrossLines(page, lead, start) !== page.end) continue;
      if (wholeWord && splitsWord(page, start)) break;
      return { before: { start, end: page.end }, after: { start: next.start, end } };
    }
  }
  return undefined;
}
