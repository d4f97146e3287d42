import type { Book } from '@textbook/book-text';
import { useCallback, useState } from 'react';
import { useResolved } from '@/components/useResolved';
import { countOf, find, pageOf, stepHit, type Found, type HitRef } from './found';
import { useQueryInput, type QueryInput } from './useQueryInput';
import { useRecentSearches } from './useRecentSearches';

export interface BookSearch {
  input: QueryInput;
  /** Of the present query, or for the moment that takes, of the one before. */
  found: Found | undefined;
  failed: boolean;
  /** The result that was last opened. */
  hit: HitRef | null;
  openHit: (hit: HitRef) => void;
  /** Takes over a search that was made elsewhere, at one of its results. */
  resume: (query: string, hit: HitRef) => void;
  step: (step: 1 | -1) => void;
  leaveHit: () => void;
}

interface Options {
  book: Book;
  /** The page in view. */
  page: number;
  first: { query?: string; wholeWord?: boolean; hit?: number; list?: string };
  onJump: (page: number) => void;
}

/** An address may hold anything. */
function hitOf({ hit: index, list }: Options['first']): HitRef | null {
  if (index === undefined || !Number.isInteger(index) || index < 0) return null;
  return { list: list === 'best' || list === 'near' ? list : 'exact', index };
}

/** The search of an open book: what is typed, what it found, and the result that the reader is at. */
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

  const [opened, setOpened] = useState({ query, options, at: hitOf(first) });
  const sameSearch = opened.query === query && opened.options === options;
  if (!sameSearch) setOpened({ query, options, at: null });
  const { at } = opened;
  const hit = found?.query === query && at && at.index < countOf(found, at.list) ? at : null;

  function openHit(next: HitRef | null): void {
    if (!found || !next) return;
    setOpened({ query, options, at: next });
    remember(found.query);
    onJump(pageOf(found, next));
  }

  return {
    input,
    found,
    failed,
    hit,
    openHit,
    resume(words, next) {
      input.setTyped(words);
      setOpened({ query: words, options, at: next });
    },
    step: (step) => openHit(found ? stepHit(found, hit, page, step) : null),
    leaveHit: () => setOpened({ query, options, at: null }),
  };
}
