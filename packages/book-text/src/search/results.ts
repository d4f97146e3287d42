import type { BookLayout, OutlineEntry } from '../format/header';
import type { StoredPage } from '../format/page-row';
import { chapters } from '../navigation';
import { rangeRects } from '../page/rects';
import type { Rect } from '../page/types';
import { firstWhere } from '../bisect';
import type { TextRange } from '../text/characters';
import { sourceRange, type FoldedPage } from '../text/fold';
import type { Matcher } from '../text/match';
import { snippetAround, type Snippet } from '../text/snippet';
import { findCrossing, type Crossing } from './page-end';

export interface Hit {
  /** Its place among all the hits, from 0. */
  index: number;
  /** The page that it starts on. */
  page: number;
  /** Where it is in that page's text. */
  range: TextRange;
  snippet: Snippet;
}

export interface PlacedHit extends Hit {
  rects: Rect[];
}

/** The hits from `first` on, `count` of them, that lie in one chapter. */
export interface HitGroup {
  chapter: OutlineEntry | null;
  first: number;
  count: number;
}

interface Searched {
  layout: BookLayout;
  folded: FoldedPage[];
  loadPages(pages: number[]): Promise<StoredPage[]>;
}

type Loaded = Map<number, StoredPage | undefined>;

/** Counts at once. Snippets and rectangles are made only for the hits that are asked for. */
export class SearchResults {
  readonly count: number;
  private readonly book: Searched;
  private readonly matcher: Matcher;
  /** How many hits come before each page, and then the count of all. */
  private readonly before = [0];
  /** The hits that run over a page end, by the page they start on. Each is that page's last. */
  private readonly crossings = new Map<number, Crossing>();

  constructor(book: Searched, matcher: Matcher) {
    let count = 0;
    book.folded.forEach((page, place) => {
      const next = book.folded[place + 1];
      const crossing = next && findCrossing(matcher, page, next);
      if (crossing) this.crossings.set(place + 1, crossing);
      this.before.push((count += matcher.count(page) + (crossing ? 1 : 0)));
    });
    this.count = count;
    this.book = book;
    this.matcher = matcher;
  }

  /** The page of the hit at `index`. */
  pageOf(index: number): number {
    return firstWhere(this.book.folded.length, (page) => this.firstFrom(page + 1) > index);
  }

  /** The index of the first hit on or after a page; `count` if there is none. */
  firstFrom(page: number): number {
    return this.before[Math.max(page, 1) - 1] ?? this.count;
  }

  /** All the hits by chapter, in order. Without an outline, one group whose chapter is `null`. */
  groups(): HitGroup[] {
    const all = [null, ...chapters(this.book.layout)];
    return all
      .map((chapter, place) => {
        const first = this.firstFrom(chapter?.page ?? 1);
        return { chapter, first, count: this.firstFrom(all[place + 1]?.page ?? Infinity) - first };
      })
      .filter(({ count }) => count > 0);
  }

  /** The hits from index `from` up to, but without, `to`. Reads the pages they are on in one go. */
  async hits(from: number, to: number): Promise<Hit[]> {
    const pages: number[] = [];
    for (let index = Math.max(from, 0); index < Math.min(to, this.count);) {
      const page = this.pageOf(index);
      pages.push(page);
      index = this.firstFrom(page + 1);
    }
    const stored = await this.load(pages);
    return pages.flatMap((page) => this.hitsIn(stored, page, from, to));
  }

  /** The hits that start on a page, with their rectangles there. */
  async onPage(page: number): Promise<PlacedHit[]> {
    if (this.firstFrom(page) === this.firstFrom(page + 1)) return [];
    const stored = await this.load([page]);
    const text = stored.get(page);
    return this.hitsIn(stored, page, 0, this.count).map((hit) => ({
      ...hit,
      rects: text ? rangeRects(text, hit.range) : [],
    }));
  }

  /** All that is to be marked on a page: its own hits, after the end of one from the page before. */
  async marksOn(page: number): Promise<Pick<PlacedHit, 'index' | 'rects'>[]> {
    const own = await this.onPage(page);
    const crossing = this.crossings.get(page - 1);
    const text = crossing && (await this.load([page])).get(page);
    if (!crossing || !text) return own;
    const rects = rangeRects(text, sourceRange(text.text, text.anchors, crossing.after));
    return [{ index: this.firstFrom(page) - 1, rects }, ...own];
  }

  /** These pages, and those that a hit of theirs runs on to. */
  private async load(pages: number[]): Promise<Loaded> {
    const wanted = [
      ...new Set(pages.flatMap((page) => (this.crossings.has(page) ? [page, page + 1] : [page]))),
    ];
    const stored = await this.book.loadPages(wanted);
    return new Map(wanted.map((page, place) => [page, stored[place]]));
  }

  private hitsIn(stored: Loaded, page: number, from: number, to: number): Hit[] {
    const [own, next] = [stored.get(page), stored.get(page + 1)];
    const folded = this.book.folded[page - 1];
    if (!own || !folded) return [];
    const crossing = this.crossings.get(page);
    const ranges = [...this.matcher.ranges(folded), ...(crossing ? [crossing.before] : [])];
    const first = this.firstFrom(page);
    const skipped = Math.max(0, from - first);
    return ranges.slice(skipped, to - first).map((found, place) => {
      const range = sourceRange(own.text, own.anchors, found);
      const quoted =
        found === crossing?.before && next
          ? acrossPages(own, range, next, crossing)
          : { text: own.text, range };
      const snippet = snippetAround(quoted.text, quoted.range, this.matcher.needle);
      return { index: first + skipped + place, page, range, snippet };
    });
  }
}

/** Two pages' text with nothing between their bodies, and where a hit that joins them is in it. */
function acrossPages(
  page: StoredPage,
  { start, end }: TextRange,
  next: StoredPage,
  { after }: Crossing,
): { text: string; range: TextRange } {
  const lineEnd = page.text.indexOf('\n', end);
  const before = `${lineEnd < 0 ? page.text : page.text.slice(0, lineEnd)}\n`;
  const rest = sourceRange(next.text, next.anchors, after);
  return {
    text: before + next.text.slice(rest.start),
    range: { start, end: before.length + rest.end - rest.start },
  };
}
