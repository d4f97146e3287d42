import type { Book, PageStructure, PageText, Rect } from '@textbook/book-text';
import { useCallback } from 'react';
import { useResolved } from '@/components/useResolved';
import { useWholePage } from '../appearance/WholePageSwitch';
import { withRoomForPins } from '../marks/placement';
import { WHOLE_PAGE } from './camera';
import { measureMargins, trimmedBox } from './trim';

/** Gives the part of a page that is to fill the stage, once the book's margins are known. */
export function useTrim(
  book: Book,
  textOf: (page: number) => (PageText & PageStructure) | undefined,
  hasPins: (page: number) => boolean,
): ((page: number) => Rect) | undefined {
  const whole = useWholePage();
  const { latest: margins } = useResolved(
    // A damaged row of the index must not keep the pages from showing.
    useCallback(() => measureMargins(book).catch(() => null), [book]),
  );

  if (whole) return () => WHOLE_PAGE;
  if (margins === undefined) return undefined;
  return (at) => {
    const box = trimmedBox(margins, at, textOf(at));
    return hasPins(at) ? withRoomForPins(box) : box;
  };
}
