import { EMPHASIS, type SearchPage } from '../format/text-part';
import { overlaps } from '../text/characters';
import type { Matcher } from '../text/match';
import type { BookText } from './book-text';
import { blockAt, evidenceAt, isStressed, isTogether, styleAt, type Evidence } from './evidence';
import { pagesOfEntry } from './listings';
import { windowsOf, type Window } from './near';
import { FIT, type Term } from './term';

/** What each kind of evidence adds, in log odds. docs/benchmarks.md says how they were chosen. */
const WEIGHTS = {
  inflected: -0.6,
  derived: -2,
  begun: -3,
  joined: -1.5,
  spread: -1,
  reordered: -1,
  split: -2,
  qualifies: -0.7,
  heading: 1,
  headingShare: 2,
  stressed: 3,
  bold: 0.5,
  inStressedTerm: 1,
  code: 0.7,
  opensBlock: 0.8,
  opensEntry: 1.3,
  isEntry: 1,
  signature: 1.1,
  declared: 0.5,
  synopsis: 1,
  repeated: 0.8,
  passed: -0.5,
  subject: 1,
  named: 1.5,
  explained: 1,
  inDefinition: 1.5,
  question: -2.5,
  aside: -1.5,
  inCodeBlock: -0.2,
  // The rest compare a place with the others in the book.
  phrase: 2,
  uses: 1.1,
  usesInProse: 0.4,
  withExample: 0.7,
  usesAfter: 0.3,
  usesBefore: -0.4,
  usesLately: -0.3,
  later: -0.6,
  first: 0.3,
  firstOnPage: 0.4,
  firstStressed: 0.9,
  oftenStressed: -0.5,
  titled: 0.6,
  titleShare: 1.2,
  frontMatter: -2,
  indexed: 5,
} satisfies Record<keyof Evidence, number> & Record<string, number>;

type Kind = keyof typeof WEIGHTS;
const KINDS = Object.keys(WEIGHTS) as Kind[];

/** Past this many places, only the pages that the outline or the index names are looked at. */
const MAX_PLACES = 400;
/** How many places are scored in full. */
const SHORTLIST = 40;
const MAX_PER_PAGE = 6;
/** A term that was in use on so many pages before is no longer new. */
const RECENT_PAGES = 5;
const ROMAN = /^[ivxl]+$/i;

/** Where all the terms stand together, and how likely it is that they are taught there. */
export interface Place {
  page: number;
  window: Window;
  score: number;
  evidence: Record<Kind, number>;
}

/** What a quick look shows of a place. */
interface Candidate {
  page: number;
  text: SearchPage;
  window: Window;
  /** Whether the words stand together, as typed or inflected. */
  close: boolean;
  phrase: boolean;
  stressed: boolean;
  inCodeBlock: boolean;
  inCodeType: boolean;
  firstOnPage: boolean;
  promise: number;
}

function raise(shares: Map<number, number>, page: number, share: number): void {
  shares.set(page, Math.max(shares.get(page) ?? 0, Math.min(1, share)));
}

/** For each page where a section starts whose title has the terms, how much of the title they are. */
function titleShares({ headings }: BookText, terms: readonly Term[]): Map<number, number> {
  const shares = new Map<number, number>();
  const length = terms.reduce((sum, { text }) => sum + text.length + 1, -1);
  for (const { words, page } of headings) {
    if (terms.every((term) => term.isIn(words))) raise(shares, page, length / words.length);
  }
  return shares;
}

/** The pages that the book's own index names. An entry with many pages says less of each. */
function indexShares(book: BookText, terms: readonly Term[]): Map<number, number> {
  const shares = new Map<number, number>();
  const windowsOn = windowsOf(terms);
  for (
    let at = book.listings.indexOf('index');
    at >= 0;
    at = book.listings.indexOf('index', at + 1)
  ) {
    for (const window of windowsOn(at + 1).filter(isClose)) {
      const pages = pagesOfEntry(book.pages[at]?.text ?? '', window, book.header);
      for (const page of pages) raise(shares, page, 1 / Math.sqrt(pages.length));
    }
  }
  return shares;
}

const isClose = (window: Window): boolean =>
  isTogether(window) && window.words.every(({ fit }) => fit <= FIT.inflected);

function candidatesOn(
  page: number,
  text: SearchPage,
  windows: readonly Window[],
  phrase?: Matcher,
): Candidate[] {
  const typed = phrase?.ranges(text) ?? [];
  const candidates: Candidate[] = [];
  for (const window of windows) {
    const block = blockAt(text, window.start);
    if (block.kind === 'margin') continue;
    const close = isClose(window);
    const heading = block.kind === 'heading';
    const style = styleAt(text, window.start);
    const stressed = !heading && isStressed(style, window);
    const asTyped = typed.length > 0 && typed.some((range) => overlaps(range, window));
    const opens = window.start - block.start <= 2;
    const signs = Number(close) + Number(asTyped) + Number(stressed || heading) + Number(opens);
    const firstOnPage = !heading && !candidates.some((other) => other.firstOnPage);
    const promise = 3 * signs - 0.2 * candidates.length;
    candidates.push({
      page,
      text,
      window,
      close,
      phrase: asTyped,
      stressed,
      inCodeBlock: block.kind === 'code',
      inCodeType: (style.emphasis & EMPHASIS.code) !== 0,
      firstOnPage,
      promise,
    });
  }
  return candidates;
}

/**
 * The places where the terms are likeliest to be taught, best first. Those that also have `phrase`
 * as it was typed count more.
 */
export function rank(book: BookText, terms: readonly Term[], phrase?: Matcher): Place[] {
  const windowsOn = windowsOf(terms);
  const titled = titleShares(book, terms);
  const indexed = indexShares(book, terms);
  const named = new Set([...titled.keys(), ...indexed.keys()]);
  /** By page: the close uses on it, and the pages with some before it. */
  const uses: Candidate[][] = [];
  const earlier: number[] = [];
  let candidates: Candidate[] = [];
  const stressed: Candidate[] = [];
  let [places, usingPages] = [0, 0];

  book.pages.forEach((text, at) => {
    const page = at + 1;
    if (book.listings[at] || (places > MAX_PLACES && !named.has(page))) return;
    const windows = windowsOn(page);
    if (windows.length === 0) return;
    places += windows.length;
    const onPage = candidatesOn(page, text, windows, phrase);
    const close = onPage.filter((candidate) => candidate.close);
    stressed.push(...close.filter((candidate) => candidate.stressed));
    const ofPage = 3 * Number(named.has(page)) + Math.log((1 + close.length) / (1 + usingPages));
    for (const candidate of onPage.sort((a, b) => b.promise - a.promise).slice(0, MAX_PER_PAGE)) {
      candidate.promise += ofPage;
      candidates.push(candidate);
    }
    uses[page] = close;
    earlier[page] = close.length > 0 ? usingPages++ : usingPages;
  });

  // "pH" is a word of the book, and so not the start of "photosynthesis".
  const finished = candidates.filter(({ window }) =>
    window.words.every(({ fit }) => fit < FIT.begun),
  );
  if (finished.length > 0) candidates = finished;

  const logUses = (first: number, last = first): number =>
    Math.log(uses.slice(Math.max(0, first), last + 1).reduce((sum, { length }) => sum + length, 1));
  return candidates
    .sort((a, b) => b.promise - a.promise)
    .slice(0, SHORTLIST)
    .map((candidate): Place => {
      const { page, text, window } = candidate;
      const onPage = uses[page] ?? [];
      const inProse = onPage.filter(({ inCodeBlock }) => !inCodeBlock);
      const evidence = Object.assign(evidenceAt(text, window, book.language), {
        phrase: Number(candidate.phrase),
        uses: logUses(page),
        usesInProse: Math.log(1 + inProse.length),
        // The prose names it in code type, and a listing shows it at work.
        withExample: Number(
          inProse.length < onPage.length && inProse.some(({ inCodeType }) => inCodeType),
        ),
        usesAfter: logUses(page + 1, page + 2),
        usesBefore: logUses(page - 1),
        usesLately: logUses(page - RECENT_PAGES, page - 1),
        later: Math.log(1 + (earlier[page] ?? 0)),
        first: Number(earlier[page] === 0),
        firstOnPage: Number(candidate.firstOnPage),
        firstStressed: Number(candidate === stressed[0]),
        // A word that is stressed wherever it stands is a name, or stands for a value.
        oftenStressed: candidate.stressed ? Math.log(stressed.length || 1) : 0,
        titled: Number(titled.has(page)),
        titleShare: titled.get(page) ?? 0,
        frontMatter: Number(ROMAN.test(book.header.labels[page - 1] ?? '')),
        indexed: indexed.get(page) ?? 0,
      });
      let score = 0;
      for (const kind of KINDS) score += WEIGHTS[kind] * evidence[kind];
      return { page, window, score, evidence };
    })
    .sort((a, b) => b.score - a.score || a.page - b.page);
}
