import type { TextRange } from '../text/characters';
import { findInText } from '../text/match';
import { lowest } from '../lowest';
import { rangeRects } from './rects';
import { rangeText } from './selection';
import type { PageContent, Rect } from './types';

/** What `rangeText` may have changed or left out. */
const LAYOUT = /[-\s\u2010\u2011\u00ad]/;

/** Where a quote ends if it starts at `start`, or -1. */
function quoteEnd(text: string, start: number, quote: string): number {
  let at = start;
  for (let index = 0; index < quote.length;) {
    if (text[at] === quote[index]) [at, index] = [at + 1, index + 1];
    else if (quote[index] === ' ') index++;
    else if (LAYOUT.test(text.charAt(at))) at++;
    else return -1;
  }
  return at;
}

/** Every range whose text is the quote, letter for letter. Unlike hits, they may overlap. */
function exactRanges(page: PageContent, quote: string): TextRange[] {
  const ranges: TextRange[] = [];
  const first = quote.charAt(0);
  for (let at = page.text.indexOf(first); at >= 0; at = page.text.indexOf(first, at + 1)) {
    const range = { start: at, end: quoteEnd(page.text, at, quote) };
    if (range.end > at && rangeText(page, range) === quote) ranges.push(range);
  }
  return ranges;
}

/**
 * Finds a quoted passage on a page again: as it was copied, or failing that as search would.
 * Of several, it takes the one whose first rectangle is nearest to `near`.
 */
export function findPassage(page: PageContent, quote: string, near?: Rect): TextRange | null {
  if (quote.trim() === '') return null;
  const exact = exactRanges(page, quote.trim());
  const distance = (range: TextRange): number => {
    const [first] = rangeRects(page, range);
    if (!near || !first) return Infinity;
    return Math.hypot(first.x - near.x, first.y - near.y, first.w - near.w, first.h - near.h);
  };
  return lowest(exact.length > 0 ? exact : findInText(page.text, quote), distance) ?? null;
}
