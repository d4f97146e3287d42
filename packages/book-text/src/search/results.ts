import type { BookLayout, OutlineEntry } from '../format/header';
import type { StoredPage } from '../format/page-row';
import { chapters } from '../navigation';
import { rangeRects } from '../page/rects';
import type { Rect } from '../page/types';
import type { TextRange } from '../text/characters';
import { sourceRange, type Folded } from '../text/fold';
import type { Matcher } from '../text/match';
import { snippetAround, type Snippet } from '../text/snippet';

export interface Hit {
  /** Its place among all the hits, from 0. */
  index: number;
  page: number;
  /** Where it is in the page's text. */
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
  folded: Folded[];
  loadPages(pages: number[]): Promise<StoredPage[]>;
}

/** Counts at once. Snippets and rectangles are made only for the hits that are asked for. */
export class SearchResults {
  readonly count: number;
  private readonly book: Searched;
  private readonly matcher: Matcher;
  /** How many hits come before each page, and then the count of all. */
  private readonly before = [0];

  constructor(book: Searched, matcher: Matcher) {
    let count = 0;
    for (const page of book.folded) this.before.push((count += matcher.count(page)));
    this.count = count;
    this.book = book;
    this.matcher = matcher;
  }

  /** The page of the hit at `index`. */
  pageOf(index: number): number {
    let [low, high] = [1, this.before.length - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.firstFrom(middle + 1) > index) high = middle;
      else low = middle + 1;
    }
    return low;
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
    const stored = await this.book.loadPages(pages);
    return stored.flatMap((text, place) => this.hitsIn(text, pages[place] ?? 0, from, to));
  }

  /** The hits of one page with their rectangles, to mark them there. */
  async onPage(page: number): Promise<PlacedHit[]> {
    if (this.firstFrom(page) === this.firstFrom(page + 1)) return [];
    const stored = await this.book.loadPages([page]);
    return stored.flatMap((text) =>
      this.hitsIn(text, page, 0, this.count).map((hit) => ({
        ...hit,
        rects: rangeRects(text, hit.range),
      })),
    );
  }

  private hitsIn({ text, anchors }: StoredPage, page: number, from: number, to: number): Hit[] {
    const folded = this.book.folded[page - 1];
    const first = this.firstFrom(page);
    const skipped = Math.max(0, from - first);
    const ranges = folded ? this.matcher.ranges(folded).slice(skipped, to - first) : [];
    return ranges.map((found, place) => {
      const range = sourceRange(text, anchors, found);
      const snippet = snippetAround(text, range, this.matcher.needle);
      return { index: first + skipped + place, page, range, snippet };
    });
  }
}
