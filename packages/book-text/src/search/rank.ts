import { EMPHASIS } from '../format/text-part';
import type { BookText } from './book-text';
import { blockAt, evidenceAt, styleAt } from './evidence';
import { pagesOfEntry } from './listings';
import { overlap, type Window } from './near';
import type { Matcher } from '../text/match';
import type { Term } from './term';
import { FIT } from './term';

/** In log odds. docs/benchmarks.md says how they were chosen. */
export const WEIGHTS: Record<string, number> = {
  inflected: -0.5,
  derived: -2,
  begun: -3,
  joined: -1.5,
  spread: -1.5,
  reordered: -1,
  heading: 1,
  headingShare: 2,
  stressed: 3,
  inStressedTerm: 1,
  code: 0.5,
  opensBlock: 0.5,
  opensEntry: 1,
  quoted: 1,
  named: 1.5,
  explained: 1,
  inDefinition: 1.5,
  question: -1,
  aside: -1,
  footnote: -0.5,
  listing: -0.5,
  phrase: 1,
  uses: 1,
  usesAfter: 0.3,
  usesBefore: -0.3,
  later: -0.7,
  first: 0.5,
  firstStressed: 1,
  titleShare: 1,
  titled: 0.5,
  frontMatter: -2,
  indexed: 5,
};

/** Past this many places, only the pages that the outline or the index names are looked at. */
const MAX_PLACES = 600;
const SHORTLIST = 60;
const MAX_PER_PAGE = 6;

export interface Place {
  page: number;
  window: Window;
  score: number;
  evidence?: Record<string, number>;
}

export interface Sought {
  terms: readonly Term[];
  /** The query as it was typed. */
  phrase: Matcher;
  windowsOn(page: number): Window[];
}

/** For each page where a section starts whose title has the terms, how much of the title they are. */
function titleShares({ headings }: BookText, terms: readonly Term[]): Map<number, number> {
  const shares = new Map<number, number>();
  const length = terms.reduce((sum, { text }) => sum + text.length + 1, -1);
  for (const { words, page } of headings) {
    if (!terms.every((term) => term.isIn(words))) continue;
    shares.set(page, Math.max(shares.get(page) ?? 0, Math.min(1, length / words.length)));
  }
  return shares;
}

/** The pages that the book's own index names. An entry with many pages says less of each. */
function indexShares(book: BookText, sought: Sought): Map<number, number> {
  const shares = new Map<number, number>();
  book.listings.forEach((listing, at) => {
    if (listing !== 'index') return;
    for (const window of sought.windowsOn(at + 1)) {
      if (window.words.some(({ fit }) => fit > FIT.inflected)) continue;
      const pages = pagesOfEntry(book.pages[at]?.text ?? '', window, book.header);
      for (const page of pages) {
        shares.set(page, Math.max(shares.get(page) ?? 0, 1 / Math.sqrt(pages.length)));
      }
    }
  });
  return shares;
}

const ROMAN = /^[ivxl]+$/i;

/** The places where the terms are likeliest to be taught, best first. */
export function rank(book: BookText, sought: Sought): Place[] {
  const titled = titleShares(book, sought.terms);
  const indexed = indexShares(book, sought);
  const uses: number[] = [];
  const order: number[] = [];
  const rough: Place[] = [];
  let [places, pagesBefore] = [0, 0];
  let firstStressed: Window | undefined;

  book.pages.forEach((text, at) => {
    const page = at + 1;
    const named = titled.has(page) || indexed.has(page);
    if (book.listings[at] || (places > MAX_PLACES && !named)) return;
    const windows = sought.windowsOn(page);
    if (windows.length === 0) return;
    places += windows.length;
    const onPage: Place[] = [];
    let close = 0;
    for (const window of windows) {
      const { start, end, words } = window;
      const block = blockAt(text, start);
      if (block.kind === 'margin') continue;
      const style = styleAt(text, start);
      const length = words.reduce((sum, word) => sum + word.end - word.start + 1, 0);
      const good = end - start < length + 12 && words.every(({ fit }) => fit <= FIT.inflected);
      if (good) close++;
      const stressed =
        (style.emphasis & (EMPHASIS.bold | EMPHASIS.italic)) !== 0 &&
        style.end - style.start < length + 3;
      if (good && stressed && block.kind !== 'heading') firstStressed ??= window;
      const score =
        3 * Number(good) +
        3 * Number(stressed || block.kind === 'heading') +
        2 * Number(start - block.start <= 2) +
        3 * Number(named) -
        Math.log(1 + pagesBefore) -
        0.2 * onPage.length;
      onPage.push({ page, window, score });
    }
    uses[page] = close;
    order[page] = pagesBefore;
    if (close > 0) pagesBefore++;
    for (const place of onPage.sort((a, b) => b.score - a.score).slice(0, MAX_PER_PAGE)) {
      place.score += Math.log(1 + close);
      rough.push(place);
    }
  });

  const usesOn = (...pages: number[]): number =>
    Math.log(1 + pages.reduce((sum, page) => sum + (uses[page] ?? 0), 0));
  return rough
    .sort((a, b) => b.score - a.score)
    .slice(0, SHORTLIST)
    .flatMap(({ page, window }) => {
      const text = book.pages[page - 1];
      if (!text) return [];
      const evidence: Record<string, number> = {
        ...evidenceAt(text, window, book.language),
        phrase: Number(
          sought.phrase.isPhrase &&
            sought.phrase.ranges(text).some((range) => overlap(range, window)),
        ),
        uses: usesOn(page),
        usesAfter: usesOn(page + 1, page + 2),
        usesBefore: usesOn(page - 1),
        later: Math.log(1 + (order[page] ?? 0)),
        first: Number(order[page] === 0),
        firstStressed: Number(window === firstStressed),
        titled: Number(titled.has(page)),
        titleShare: titled.get(page) ?? 0,
        frontMatter: Number(ROMAN.test(book.header.labels[page - 1] ?? '')),
        indexed: indexed.get(page) ?? 0,
      };
      let score = 0;
      for (const name in evidence) score += (WEIGHTS[name] ?? 0) * (evidence[name] ?? 0);
      return { page, window, score, evidence };
    })
    .sort((a, b) => b.score - a.score || a.page - b.page);
}
