import type { Book } from '@textbook/book-text';
import { useCallback, useState } from 'react';
import { useResolved } from '@/components/useResolved';
import { find, stepHit, type Found } from './found';
import { useQueryInput, type QueryInput } from './useQueryInput';
import { useRecentSearches } from './useRecentSearches';

export interface BookSearch {
  input: QueryInput;
  /** Of the present query, or for the moment that takes, of the one before. */
  found: Found | undefined;
  failed: boolean;
  /** The hit that was last opened, from 0. */
  hit: number | null;
  openHit: (index: number) => void;
  step: (step: 1 | -1) => void;
  leaveHit: () => void;
}

interface Options {
  book: Book;
  /** The page in view. */
  page: number;
  first: { query?: string; wholeWord?: boolean; hit?: number };
  onJump: (page: number) => void;
}

/** The search of an open book: what is typed, what it found, and the hit that the reader is at. */
export function useBookSearch({ book, page, first, onJump }: Options): BookSearch {
  const input = useQueryInput(first);
  const { query, options } = input;
  const { remember } = useRecentSearches();
  const { latest, failed } = useResolved(
    useCallback(
      async () => (query ? find(book, query, options) : undefined),
      [book, query, options],
    ),
  );
  const found = query ? latest : undefined;

  const [opened, setOpened] = useState({ query, options, index: first.hit ?? null });
  const sameSearch = opened.query === query && opened.options === options;
  if (!sameSearch) setOpened({ query, options, index: null });
  const { index } = opened;
  const hit = found && index !== null && index >= 0 && index < found.results.count ? index : null;

  function openHit(next: number): void {
    if (!found) return;
    setOpened({ query, options, index: next });
    remember(found.query);
    onJump(found.results.pageOf(next));
  }

  return {
    input,
    found,
    failed,
    hit,
    openHit,
    step(step) {
      if (found?.results.count) openHit(stepHit(found.results, hit, page, step));
    },
    leaveHit: () => setOpened({ query, options, index: null }),
  };
}
