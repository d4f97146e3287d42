import type { Book, Hit, MatchOptions } from '@textbook/book-text';
import { useCallback, useEffect, useMemo } from 'react';
import { useResolved } from '@/components/useResolved';
import { useIndexOpener, type BookCopy } from '@/features/downloads';
import { byName } from '@/locales/formats';
import { searchStateOf } from './found';
import type { QueryInput } from './useQueryInput';

/** The rest of a book's hits are a tap away, in its own search. */
const HITS_SHOWN = 3;

interface Shelved {
  copy: BookCopy;
  book: Book;
}

export interface LibraryResults {
  query: string;
  /** The book with most hits first. Books without any are here too, for their notes. */
  books: (Shelved & { count: number; hits: Hit[] })[];
  /** Those whose text is missing, damaged or not yet whole. */
  skipped: BookCopy[];
}

async function searchShelf(
  copies: readonly BookCopy[],
  shelf: Promise<Shelved[]>,
  query: string,
  options: MatchOptions,
): Promise<LibraryResults> {
  const outcomes = await Promise.allSettled(
    (await shelf).map(async (shelved) => {
      const results = await shelved.book.search(query, options);
      return { ...shelved, count: results.count, hits: await results.hits(0, HITS_SHOWN) };
    }),
  );
  const books = fulfilled(outcomes).sort(
    (a, b) => b.count - a.count || byName(a.copy.title, b.copy.title),
  );
  const whole = books.filter(({ book, copy }) => searchStateOf(book, copy).kind === 'ready');
  return { query, books, skipped: copies.filter((copy) => !whole.some((b) => b.copy === copy)) };
}

const fulfilled = <Value>(outcomes: PromiseSettledResult<Value>[]): Value[] =>
  outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));

/** Searches every downloaded book. One that cannot be read does not hide the others' hits. */
export function useLibrarySearch(
  copies: readonly BookCopy[],
  { query, options }: QueryInput,
): LibraryResults | undefined {
  const open = useIndexOpener();
  const shelf = useMemo(
    () =>
      Promise.allSettled(copies.map(async (copy) => ({ copy, book: await open(copy) }))).then(
        fulfilled,
      ),
    [copies, open],
  );

  // While the first letters are typed.
  useEffect(() => {
    void shelf.then((books) => Promise.allSettled(books.map(({ book }) => book.prepareSearch())));
  }, [shelf]);

  const { latest } = useResolved(
    useCallback(
      async () => (query ? searchShelf(copies, shelf, query, options) : undefined),
      [copies, shelf, query, options],
    ),
  );
  return query ? latest : undefined;
}
