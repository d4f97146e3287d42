import { FEW_HITS, suggestAmong, type Book, type MatchOptions } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Found } from './found';

/** The first suggestion counts every word of a book, so it waits for a pause in the typing. */
const PAUSE_MS = 250;

/** For a query with few results or none: the nearest wording in these books or the user's notes. */
export function useSuggestion(
  books: readonly Book[],
  annotations: readonly Annotation[],
  found: Pick<Found, 'query' | 'forms'> | undefined,
  options: MatchOptions,
  resultCount: number,
): string | null {
  const [offer, setOffer] = useState<{ query: string; word: string | null }>();
  // A word whose other forms are in the book is spelt right.
  const doubtful = found?.forms.length === 0 && resultCount <= FEW_HITS ? found.query : undefined;
  const notes = useEffectEvent(() => annotations.flatMap(({ text }) => text ?? []));

  useEffect(() => {
    if (!doubtful) return;
    let wanted = true;
    const timeout = setTimeout(async () => {
      const word = await suggestAmong(books, doubtful, options, notes()).catch(() => null);
      if (wanted) setOffer({ query: doubtful, word });
    }, PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timeout);
    };
  }, [books, doubtful, options]);

  return offer && offer.query === doubtful ? offer.word : null;
}
