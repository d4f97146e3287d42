import { useCallback } from 'react';
import { useResolved } from '@/components/useResolved';
import { marksOn, type BookSearch } from '@/features/search';
import { paperColors } from './marks/colors';
import type { Tint } from './marks/Ink';

/** The search's hits on a page, and last the one that the reader is at, which has a ring. */
export function usePageHits({ found, hit }: BookSearch, page: number, shown: boolean): Tint[] {
  const results = shown ? found : undefined;
  // Without results, a turn loads nothing and so renders only once.
  const searched = results ? page : 0;
  const { value: marks = [] } = useResolved(
    useCallback(() => results && marksOn(results, searched), [results, searched]),
  );
  const current =
    marks.find(({ list, index }) => list === hit?.list && index === hit.index)?.rects ?? [];
  // A best match is mostly a hit too, and two tints on one word would be darker than the rest.
  const others = marks
    .flatMap(({ list, rects }) => (list === 'best' ? [] : rects))
    .filter(({ x, y }) => !current.some((rect) => rect.x === x && rect.y === y));
  return [
    { name: 'hit', rects: others, color: paperColors.hit, passive: true },
    { name: 'current-hit', rects: current, color: paperColors.hit, ring: paperColors.hitRing },
  ];
}
