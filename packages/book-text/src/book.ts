import { partRows, readPart } from './format/document';
import { readHeader, type IndexHeader } from './format/header';
import { StoredPage } from './format/page-row';
import { check } from './format/read';
import type { SearchPage } from './format/text-part';
import type { PageStructure } from './page/structure';
import type { PageText } from './page/types';
import { prepareText, type BookText } from './search/book-text';
import { SearchResults } from './search/results';
import { inSlices } from './search/slices';
import { lookUpIn, suggestFrom } from './search/suggest';
import { Vocabulary } from './search/vocabulary';
import type { MatchOptions } from './text/match';

/** Gives the rows that `splitIndex` put at these positions, in the order asked. At most 200 a call. */
export type ReadRows = (positions: number[]) => Promise<readonly (string | undefined)[]>;

export type SearchState =
  /** The server has not extracted the text yet. */
  | { kind: 'indexing' }
  /** The server is reading pages as scans. What it has read can be searched. */
  | { kind: 'scanning'; done: number; total: number }
  | { kind: 'ready' }
  /** The book has no text at all. */
  | { kind: 'unavailable' };

const PAGES_KEPT = 200;

/** One book's index, read from its stored rows as they are needed. Get one from `openBook`. */
export class Book {
  /** Page sizes, labels and outline. */
  readonly header: IndexHeader;
  private readonly readRows: ReadRows;
  private readonly recentPages = new Map<number, StoredPage>();
  private text?: Promise<BookText>;
  private vocabulary?: Promise<Vocabulary>;

  constructor(header: IndexHeader, readRows: ReadRows) {
    this.header = header;
    this.readRows = readRows;
  }

  get pageCount(): number {
    return this.header.sizes.length;
  }

  get searchState(): SearchState {
    const { extracted, hasText, scan } = this.header;
    if (!extracted) return { kind: 'indexing' };
    if (scan.pending.length === 0) return { kind: hasText ? 'ready' : 'unavailable' };
    return { kind: 'scanning', done: scan.total - scan.pending.length, total: scan.total };
  }

  /** A page's text and geometry, for the selection functions, with its styles, blocks and links. */
  async page(page: number): Promise<PageText & PageStructure> {
    const [text] = await this.loadPages([page]);
    if (!text) throw new RangeError(`The book has no page ${page}`);
    return text;
  }

  /** Loads the text that search reads. `search` does so itself; call this to have it done sooner. */
  async prepareSearch(): Promise<void> {
    await this.loadText();
  }

  /** The query is text, never a pattern. Its length is the caller's to limit. */
  async search(query: string, options?: MatchOptions): Promise<SearchResults> {
    return new SearchResults(await this.loadText(), query, options);
  }

  /** For a query with few hits or none: the nearest one that has more, as the book spells it. */
  async suggest(query: string, options?: MatchOptions): Promise<string | null> {
    const { pages, language } = await this.loadText();
    this.vocabulary ??= Vocabulary.of(pages.map(({ text }) => text));
    return suggestFrom(
      {
        vocabulary: await this.vocabulary,
        isStopWord: (word) => language.isStopWord(word),
        lookUp: async (other) => lookUpIn(await this.search(other, options)),
      },
      query,
    );
  }

  private loadText(): Promise<BookText> {
    this.text ??= this.readText().catch((error: unknown) => {
      this.text = undefined;
      throw error;
    });
    return this.text;
  }

  private async readText(): Promise<BookText> {
    const pages: SearchPage[] = [];
    const rows = await this.readRows(partRows(this.pageCount));
    await inSlices(rows, (row) => pages.push(...readPart(row)));
    check(pages.length === this.pageCount, 'text part');
    return prepareText(this.header, pages, (wanted) => this.loadPages(wanted));
  }

  private async loadPages(pages: number[]): Promise<StoredPage[]> {
    const found = new Map(pages.map((page) => [page, this.recentPages.get(page)]));
    const missing = pages.filter((page) => !found.get(page) && this.header.sizes[page - 1]);
    for (let first = 0; first < missing.length; first += PAGES_KEPT) {
      const batch = missing.slice(first, first + PAGES_KEPT);
      const rows = await this.readRows(batch);
      batch.forEach((page, place) => {
        const size = this.header.sizes[page - 1];
        found.set(page, size && new StoredPage(rows[place], size));
      });
    }
    found.forEach((text, page) => text && this.keep(page, text));
    return pages.flatMap((page) => found.get(page) ?? []);
  }

  private keep(page: number, text: StoredPage): void {
    this.recentPages.delete(page);
    this.recentPages.set(page, text);
    if (this.recentPages.size <= PAGES_KEPT) return;
    const [oldest = page] = this.recentPages.keys();
    this.recentPages.delete(oldest);
  }
}

/** Reads only the header. This and every method of the book reject damage with `IndexFormatError`. */
export async function openBook(readRows: ReadRows): Promise<Book> {
  const [header] = await readRows([0]);
  return new Book(readHeader(header), readRows);
}

/** Opens an index that is in memory, not in a database. */
export function openRows(rows: readonly string[]): Promise<Book> {
  return openBook(async (positions) => positions.map((position) => rows[position]));
}
