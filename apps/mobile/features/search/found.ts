import type { Book, MatchOptions, SearchResults, SearchState, Snippet } from '@textbook/book-text';
import type { Material } from '@textbook/contract';

/** About the rows that a list holds at first. */
const BATCH = 16;
const BATCHES_KEPT = 40;

/** A finished search, whose snippets are made a batch at a time as the list reaches them. */
export interface Found {
  query: string;
  results: SearchResults;
  peek: (index: number) => Snippet | undefined;
  load: (index: number) => Promise<Snippet | undefined>;
}

/** Resolves with the first screen of snippets ready, so the list never shows up blank. */
export async function find(book: Book, query: string, options: MatchOptions): Promise<Found> {
  const results = await book.search(query, options);
  const batches = new Map<number, { ready: Promise<Snippet[]>; snippets?: Snippet[] }>();
  const startOf = (index: number): number => index - (index % BATCH);

  async function readBatch(start: number): Promise<Snippet[]> {
    const snippets = (await results.hits(start, start + BATCH)).map((hit) => hit.snippet);
    const batch = batches.get(start);
    if (batch) batch.snippets = snippets;
    return snippets;
  }

  async function load(index: number): Promise<Snippet | undefined> {
    const start = startOf(index);
    const batch = batches.get(start) ?? { ready: readBatch(start) };
    batches.set(start, batch);
    const [oldest = start] = batches.keys();
    if (batches.size > BATCHES_KEPT) batches.delete(oldest);
    return (await batch.ready)[index - start];
  }

  await load(0);
  const peek: Found['peek'] = (index) => batches.get(startOf(index))?.snippets?.[index % BATCH];
  return { query, results, peek, load };
}

export function searchStateOf(
  book: Book,
  { processing }: Pick<Material, 'processing'>,
): SearchState {
  return processing === 'failed' ? { kind: 'unavailable' } : book.searchState;
}

/** The hit after or before the `current` one, or from the page in view if the reader has left it. */
export function stepHit(
  results: SearchResults,
  current: number | null,
  page: number,
  step: 1 | -1,
): number {
  const onPage = current !== null && results.pageOf(current) === page;
  const fromPage = step > 0 ? results.firstFrom(page) : results.firstFrom(page + 1) - 1;
  return ((onPage ? current + step : fromPage) + results.count) % results.count;
}
