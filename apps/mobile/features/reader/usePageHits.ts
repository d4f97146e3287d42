import { useCallback } from 'react';
import { useResolved } from '@/components/useResolved';
import type { BookSearch } from '@/features/search';
import { paperColors } from './marks/colors';
import type { Tint } from './marks/Ink';

/** The search's hits on a page, and last the one that the reader is at, which has a ring. */
export function usePageHits({ found, hit }: BookSearch, page: number, shown: boolean): Tint[] {
  const results = shown ? found?.results : undefined;
  const { value: hits = [] } = useResolved(
    useCallback(() => results?.marksOn(page), [results, page]),
  );
  const rectsOf = (current: boolean): Tint['rects'] =>
    hits.filter(({ index }) => (index === hit) === current).flatMap(({ rects }) => rects);
  return [
    { name: 'hit', rects: rectsOf(false), color: paperColors.hit, passive: true },
    {
      name: 'current-hit',
      rects: rectsOf(true),
      color: paperColors.hit,
      ring: paperColors.hitRing,
    },
  ];
}
