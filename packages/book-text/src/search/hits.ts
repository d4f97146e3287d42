import { firstWhere } from '../bisect';
import type { OutlineEntry } from '../format/header';
import type { StoredPage } from '../format/page-row';
import { rangeRects } from '../page/rects';
import type { Rect } from '../page/types';
import type { TextRange } from '../text/characters';
import { sourceRange } from '../text/fold';
import { compoundsOf, joinLines } from '../text/join-lines';
import { snippetOfWords, type Snippet } from '../text/snippet';
import type { BookText } from './book-text';

export interface Hit {
  /** Its place in its list, from 0. */
  index: number;
  /** The page that it starts on. */
  page: number;
  /** Where it is in that page's text, from its first word to its last. */
  range: TextRange;
  snippet: Snippet;
}

export interface PlacedHit extends Hit {
  rects: Rect[];
}

export type Mark = Pick<PlacedHit, 'index' | 'rects'>;

/** The hits from `first` on, `count` of them, that lie in one chapter. */
export interface HitGroup {
  chapter: OutlineEntry | null;
  /** Whether they are in a table of contents or an index. */
  listing: boolean;
  first: number;
  count: number;
}

/** A hit in folded text: the ranges to mark, and what runs on to the next page. */
export interface Match {
  words: TextRange[];
  rest?: TextRange;
}

interface Source {
  /** The folded query. */
  needle: string;
  countOn(page: number): number;
  matchesOn(page: number): Match[];
}

/** Folded ranges in the page's own text. Neighbouring words become one range. */
export function wordsIn(page: StoredPage, words: readonly TextRange[]): TextRange[] {
  const joined: TextRange[] = [];
  for (const { start, end } of words) {
    const last = joined.at(-1);
    if (last && start - last.end <= 1) last.end = end;
    else joined.push({ start, end });
  }
  return joined.map((range) => sourceRange(page.text, page.anchors, range));
}

export const rectsOf = (page: StoredPage, words: readonly TextRange[]): Rect[] =>
  wordsIn(page, words).flatMap((range) => rangeRects(page, range));

/** A range of a page's folded text as the book spells it. */
export function spelling(page: StoredPage, word: TextRange): string {
  const { start, end } = sourceRange(page.text, page.anchors, word);
  return joinLines(page.text.slice(start, end), compoundsOf(page));
}

/** Hits in page order. Counts at once, and makes snippets and rectangles only on demand. */
export class Hits {
  readonly count: number;
  protected readonly book: BookText;
  private readonly source: Source;
  /** How many hits come before each page, and then the count of all. */
  private readonly before = [0];

  constructor(book: BookText, source: Source) {
    let count = 0;
    for (let page = 1; page <= book.pages.length; page++) {
      this.before.push((count += source.countOn(page)));
    }
    this.count = count;
    this.book = book;
    this.source = source;
  }

  /** The page of the hit at `index`. */
  pageOf(index: number): number {
    return firstWhere(this.book.pages.length, (page) => this.firstFrom(page + 1) > index);
  }

  /** The index of the first hit on or after a page; `count` if there is none. */
  firstFrom(page: number): number {
    return this.before[Math.max(page, 1) - 1] ?? this.count;
  }

  /** All the hits by chapter, in order. Without an outline, the chapter is `null`. */
  groups(): HitGroup[] {
    const { stretches } = this.book;
    return stretches
      .map(({ page, chapter, listing }, place) => {
        const first = this.firstFrom(page);
        const count = this.firstFrom(stretches[place + 1]?.page ?? Infinity) - first;
        return { chapter, listing, first, count };
      })
      .filter(({ count }) => count > 0);
  }

  /** The hits from index `from` up to, but without, `to`. Reads the pages they are on in one go. */
  async hits(from: number, to: number): Promise<Hit[]> {
    const wanted: { index: number; page: number; match: Match }[] = [];
    for (let index = Math.max(from, 0); index < Math.min(to, this.count);) {
      const page = this.pageOf(index);
      const first = this.firstFrom(page);
      for (const match of this.source.matchesOn(page).slice(index - first, to - first)) {
        wanted.push({ index: index++, page, match });
      }
      index = this.firstFrom(page + 1);
    }
    const pages = [
      ...new Set(wanted.flatMap(({ page, match }) => (match.rest ? [page, page + 1] : page))),
    ];
    const stored = await this.book.loadPages(pages);
    return wanted.flatMap(({ index, page, match }) => {
      const own = stored[pages.indexOf(page)];
      if (!own) return [];
      const words = wordsIn(own, match.words);
      const range = { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
      const next = stored[pages.indexOf(page + 1)];
      const quoted =
        match.rest && next ? acrossPages(own, range, next, match.rest) : { text: own.text, words };
      const snippet = snippetOfWords(quoted.text, quoted.words, this.source.needle);
      return { index, page, range, snippet };
    });
  }

  /** The hits that start on a page, with their rectangles there. */
  async onPage(page: number): Promise<PlacedHit[]> {
    const hits = await this.hits(this.firstFrom(page), this.firstFrom(page + 1));
    const marks = hits.length > 0 ? (await this.marksOn(page)).slice(-hits.length) : [];
    return hits.map((hit, place) => ({ ...hit, rects: marks[place]?.rects ?? [] }));
  }

  /** All that is to be marked on a page: its own hits, after the end of one from the page before. */
  async marksOn(page: number): Promise<Mark[]> {
    const first = this.firstFrom(page);
    const rest = this.source.matchesOn(page - 1).at(-1)?.rest;
    const own = this.source.matchesOn(page).map(({ words }, at) => ({ index: first + at, words }));
    const marked = rest ? [{ index: first - 1, words: [rest] }, ...own] : own;
    const [text] = marked.length > 0 ? await this.book.loadPages([page]) : [];
    return marked.map(({ index, words }) => ({ index, rects: text ? rectsOf(text, words) : [] }));
  }
}

/** Two pages' text with nothing between their bodies, and where a hit that joins them is in it. */
function acrossPages(
  page: StoredPage,
  { start, end }: TextRange,
  next: StoredPage,
  after: TextRange,
): { text: string; words: TextRange[] } {
  const lineEnd = page.text.indexOf('\n', end);
  const before = `${lineEnd < 0 ? page.text : page.text.slice(0, lineEnd)}\n`;
  const rest = sourceRange(next.text, next.anchors, after);
  return {
    text: before + next.text.slice(rest.start),
    words: [{ start, end: before.length + rest.end - rest.start }],
  };
}
