import {
  inSlices,
  type BestMatches,
  type Book,
  type Hit,
  type MatchOptions,
  type Passage,
  type WordForm,
} from '@textbook/book-text';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useResolved } from '@/components/useResolved';
import { useIndexOpener, type BookCopy } from '@/features/downloads';
import { byName } from '@/locales/formats';
import { firstInText, leadingList, searchStateOf, type PagedList } from './found';
import type { QueryInput } from './useQueryInput';

/** The rest of a book's hits are a tap away, in its own search. */
const HITS_SHOWN = 2;
const PASSAGES_SHOWN = 3;
const FORMS_SHOWN = 3;

interface Shelved {
  copy: BookCopy;
  book: Book;
}

export interface BookResult extends Shelved {
  /** The list that `count` and `hits` are of. */
  list: PagedList;
  count: number;
  hits: Hit[];
  best: BestMatches;
  forms: WordForm[];
}

export interface LibraryResults {
  query: string;
  /** The best passages of all the books. `index` is a passage's place among those of its own. */
  best: (Shelved & { passage: Passage; index: number })[];
  forms: WordForm[];
  /** The book with the best passage first. Books without hits are here too, for their notes. */
  books: BookResult[];
  /** Those whose text is missing, damaged or not yet whole. */
  skipped: BookCopy[];
}

/** A book that fails is left out, and so is named among the skipped. */
function skip(): void {}

async function openAll(
  copies: readonly BookCopy[],
  open: (copy: BookCopy) => Promise<Book>,
): Promise<Shelved[]> {
  const books: Shelved[] = [];
  await inSlices(copies, (copy) => open(copy).then((book) => books.push({ copy, book }), skip));
  return books;
}

async function searchBook(
  shelved: Shelved,
  query: string,
  options: MatchOptions,
): Promise<BookResult> {
  const results = await shelved.book.search(query, options);
  const { leading } = results;
  const first = firstInText(leading);
  const [hits, best, forms] = await Promise.all([
    leading.hits(first, first + HITS_SHOWN),
    results.best(),
    results.forms(),
  ]);
  return { ...shelved, list: leadingList(results), count: leading.count, hits, best, forms };
}

/** Those that lack a word of the query are no match for another book's. */
const fullPassages = ({ best }: BookResult): Passage[] =>
  best.without.length > 0 ? [] : best.passages;

function mergedForms(books: readonly BookResult[]): WordForm[] {
  const merged = new Map<string, WordForm>();
  for (const { word, count } of books.flatMap(({ forms }) => forms)) {
    const key = word.toLowerCase();
    merged.set(key, { word, count: count + (merged.get(key)?.count ?? 0) });
  }
  return [...merged.values()].sort((a, b) => b.count - a.count).slice(0, FORMS_SHOWN);
}

function ranked(query: string, copies: readonly BookCopy[], books: BookResult[]): LibraryResults {
  const score = (result: BookResult): number => fullPassages(result)[0]?.score ?? -Infinity;
  books.sort((a, b) => score(b) - score(a) || byName(a.copy.title, b.copy.title));
  const best = books
    .flatMap((result) =>
      fullPassages(result).map((passage, index) => ({
        copy: result.copy,
        book: result.book,
        passage,
        index,
      })),
    )
    .sort((a, b) => b.passage.score - a.passage.score)
    .slice(0, PASSAGES_SHOWN);
  const whole = books.filter(({ book, copy }) => searchStateOf(book, copy).kind === 'ready');
  const skipped = copies.filter((copy) => !whole.some((result) => result.copy === copy));
  return { query, best, forms: mergedForms(books), books, skipped };
}

/** Searches every downloaded book. One that cannot be read does not hide the others' hits. */
export function useLibrarySearch(
  copies: readonly BookCopy[],
  { query, options }: QueryInput,
): LibraryResults | undefined {
  const open = useIndexOpener();
  const shelf = useMemo(() => openAll(copies, open), [copies, open]);

  // While the first letters are typed.
  useEffect(() => {
    void shelf.then((books) => inSlices(books, ({ book }) => book.prepareSearch().catch(skip)));
  }, [shelf]);

  const searches = useRef(0);
  const { latest } = useResolved(
    useCallback(async () => {
      const search = ++searches.current;
      if (!query) return undefined;
      const books: BookResult[] = [];
      await inSlices(await shelf, async (shelved) => {
        // The next keystroke has replaced this search.
        if (search !== searches.current) return;
        await searchBook(shelved, query, options).then((result) => books.push(result), skip);
      });
      return ranked(query, copies, books);
    }, [copies, shelf, query, options]),
  );
  return query ? latest : undefined;
}
