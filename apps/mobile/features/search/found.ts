import type {
  BestMatches,
  Book,
  Hit,
  Hits,
  Mark,
  MatchOptions,
  SearchResults,
  SearchState,
  Snippet,
  WordForm,
} from '@textbook/book-text';
import type { Material } from '@textbook/contract';

/** About the rows that a list holds at first. */
const BATCH = 12;
const BATCHES_KEPT = 40;

/** The phrase as it was typed, and its words near each other. */
export type PagedList = 'exact' | 'near';

/** One result of a search, by its list and its place there, from 0. */
export interface HitRef {
  list: PagedList | 'best';
  index: number;
}

/** A list's snippets, which are made a batch at a time as the screen reaches them. */
export interface Snippets {
  hits: Hits;
  peek: (index: number) => Snippet | undefined;
  load: (index: number) => Promise<Snippet | undefined>;
}

/** A finished search. */
export interface Found extends Record<PagedList, Snippets> {
  query: string;
  best: BestMatches;
  forms: WordForm[];
}

/** A batch starts with the first hit that the list shows, so one read fills the first screen. */
function snippetsOf(hits: Hits): Snippets {
  const first = firstInText(hits);
  const batches = new Map<number, { ready: Promise<Hit[]>; read?: Hit[] }>();
  const startOf = (index: number): number => first + BATCH * Math.floor((index - first) / BATCH);
  const snippetIn = (batch: Hit[] | undefined, index: number): Snippet | undefined =>
    batch?.find((hit) => hit.index === index)?.snippet;

  return {
    hits,
    peek: (index) => snippetIn(batches.get(startOf(index))?.read, index),
    async load(index) {
      const start = startOf(index);
      const batch = batches.get(start) ?? { ready: hits.hits(start, start + BATCH) };
      batches.set(start, batch);
      const [oldest = start] = batches.keys();
      if (batches.size > BATCHES_KEPT) batches.delete(oldest);
      batch.read = await batch.ready;
      return snippetIn(batch.read, index);
    },
  };
}

/** The first hit outside the contents and the index, if there is one. */
export const firstInText = (hits: Hits): number =>
  hits.groups().find(({ listing }) => !listing)?.first ?? 0;

export const leadingList = (results: Pick<SearchResults, 'count'>): PagedList =>
  results.count > 0 ? 'exact' : 'near';

/** Resolves with the first screen ready, so the list never shows up blank. */
export async function find(book: Book, query: string, options: MatchOptions): Promise<Found> {
  const results = await book.search(query, options);
  const lists = { exact: snippetsOf(results), near: snippetsOf(results.near) };
  const [best, forms] = await Promise.all([
    results.best(),
    results.forms(),
    lists[leadingList(results)].load(firstInText(results.leading)),
  ]);
  return { query, best, forms, ...lists };
}

export const countOf = (found: Found, list: HitRef['list']): number =>
  list === 'best' ? found.best.passages.length : found[list].hits.count;

export const pageOf = (found: Found, { list, index }: HitRef): number =>
  list === 'best' ? (found.best.passages[index]?.page ?? 1) : found[list].hits.pageOf(index);

/** All that a search marks on a page. */
export async function marksOn(found: Found, page: number): Promise<(Mark & HitRef)[]> {
  const ofList = async (list: PagedList): Promise<(Mark & HitRef)[]> =>
    (await found[list].hits.marksOn(page)).map((mark) => ({ ...mark, list }));
  const best = found.best.passages.flatMap((passage, index) =>
    passage.page === page ? { list: 'best' as const, index, rects: passage.rects() } : [],
  );
  return [...(await ofList('exact')), ...(await ofList('near')), ...best];
}

export function searchStateOf(
  book: Book,
  { processing }: Pick<Material, 'processing'>,
): SearchState {
  return processing === 'failed' ? { kind: 'unavailable' } : book.searchState;
}

/**
 * The result after or before the `current` one in its list, or from the page in view if the reader
 * has left it. `null` if nothing was found.
 */
export function stepHit(
  found: Found,
  current: HitRef | null,
  page: number,
  step: 1 | -1,
): HitRef | null {
  const list =
    current?.list ?? (['exact', 'near', 'best'] as const).find((one) => countOf(found, one) > 0);
  if (!list) return null;
  let index = current ? current.index + step : 0;
  if (list !== 'best' && !(current && pageOf(found, current) === page)) {
    const { hits } = found[list];
    index = step > 0 ? hits.firstFrom(page) : hits.firstFrom(page + 1) - 1;
  }
  const count = countOf(found, list);
  return { list, index: (index + count) % count };
}
