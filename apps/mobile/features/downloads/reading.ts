import { useMemo } from 'react';
import { defineLocal, useAllLocal, useLocal } from '@/data';
import { copies, type BookCopy } from './copies';

/** By material: the page that it opens at, and when it was last opened, in milliseconds. */
export const readingPositions = defineLocal<number>('readingPositions');
export const openingTimes = defineLocal<number>('openingTimes');

export interface Reading {
  page: number;
  /** From 0 on the first page to 1 on the last, in whole percents. */
  progress: number;
}

/** How far a downloaded book has been read, unless it was never opened. */
export function useReading(copy: BookCopy | undefined): Reading | undefined {
  const position = useLocal(readingPositions, copy?.materialId ?? '');
  if (!copy || position === undefined) return undefined;
  // A new edition may be shorter.
  const page = Math.min(position, copy.pageCount);
  const share = page === copy.pageCount ? 100 : (100 * (page - 1)) / (copy.pageCount - 1);
  return { page, progress: Math.floor(share) / 100 };
}

/** The downloaded book that was opened last, of those that have pages left to read. */
export function useCurrentBook(): BookCopy | undefined {
  const books = useAllLocal(copies);
  const positions = useAllLocal(readingPositions);
  const times = useAllLocal(openingTimes);
  return useMemo(() => {
    const pageOf = ({ materialId }: BookCopy): number => positions[materialId] ?? Infinity;
    const timeOf = ({ materialId }: BookCopy): number => times[materialId] ?? 0;
    return Object.values(books)
      .filter((book) => pageOf(book) < book.pageCount)
      .sort((a, b) => timeOf(b) - timeOf(a) || pageOf(b) - pageOf(a))[0];
  }, [books, positions, times]);
}
