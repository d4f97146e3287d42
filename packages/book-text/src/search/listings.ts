import type { BookLayout } from '../format/header';
import type { TextRange } from '../text/characters';

/** Pages that only point to other pages. */
export type Listing = 'contents' | 'index';

/** Without leaders, a list counts only in this share of a book's pages, at its start or end. */
const OUTER_SHARE = 0.12;
const MIN_ENTRIES = 5;
/** On average, an entry is at most this many characters long. */
const ENTRY_LENGTH = { withLeaders: 200, contents: 70, index: 45 };

const LEADER_TO_PAGE = /\. ?\. ?\. ?(?:\d+|[ivxl]+)(?=[ ,]|$)/g;
const WORD_THEN_PAGE = /[\p{L})?] (\d{1,4})(?= |$)/gu;
const COMMA_THEN_PAGE = /[\p{L})], (\d{1,4})(?=[ ,-]|$)/gu;

function pageNumbers(text: string, pattern: RegExp, pageCount: number): number[] {
  return [...text.matchAll(pattern)]
    .map(([, digits]) => Number(digits))
    .filter((number) => number <= pageCount);
}

/** Page numbers in a table of contents rise, and unlike those of a list, not one by one. */
function riseAsContents(numbers: number[]): boolean {
  const steps = numbers.slice(1).map((number, place) => number - (numbers[place] ?? 0));
  const rising = steps.filter((step) => step >= 0);
  return rising.length >= 0.8 * steps.length && rising.some((step) => step > 1);
}

/** What kind of list a page's folded text is, if any. */
export function listingOf(text: string, page: number, pageCount: number): Listing | undefined {
  const fills = (entries: number, length: number): boolean =>
    entries >= MIN_ENTRIES && entries * length >= text.length;
  const [early, late] = [page <= OUTER_SHARE * pageCount, page > (1 - OUTER_SHARE) * pageCount];
  if (text.includes('. . . . .') || text.includes('.....')) {
    const entries = text.match(LEADER_TO_PAGE)?.length ?? 0;
    // The last page of a list may have a single entry.
    const short = (early || late) && entries * ENTRY_LENGTH.withLeaders >= text.length;
    if (short || fills(entries, ENTRY_LENGTH.withLeaders)) return late ? 'index' : 'contents';
  }
  if (late) {
    const { length } = pageNumbers(text, COMMA_THEN_PAGE, pageCount);
    return fills(length, ENTRY_LENGTH.index) ? 'index' : undefined;
  }
  const numbers = early ? pageNumbers(text, WORD_THEN_PAGE, pageCount) : [];
  const isContents = fills(numbers.length, ENTRY_LENGTH.contents) && riseAsContents(numbers);
  return isContents ? 'contents' : undefined;
}

/** An entry follows the numbers of the one before, or the letter that heads its group. */
const ENTRY_START = /(?:^|\d |(?:^| )\p{L} |inde[xk]\p{L}* )$/u;
const REFERENCES = /^(?: ?\([^)]*\))?[ ,.]+(\d+(?:-\d+)?(?:, \d+(?:-\d+)?)*)/;

/** The pages that an index gives for these words of its text, if they are a whole entry. */
export function pagesOfEntry(text: string, words: TextRange, { labels }: BookLayout): number[] {
  if (!ENTRY_START.test(text.slice(Math.max(0, words.start - 12), words.start))) return [];
  const [, references] = REFERENCES.exec(text.slice(words.end, words.end + 200)) ?? [];
  return (references?.split(', ') ?? []).map((reference) => {
    const printed = parseInt(reference, 10);
    return labels.indexOf(String(printed)) + 1 || printed;
  });
}
