import type { Book, Rect } from '@textbook/book-text';
import { useCallback } from 'react';
import { useResolved } from '@/components/useResolved';
import { useWholePage } from '../appearance/WholePageSwitch';
import { withRoomForPins } from '../marks/placement';
import { WHOLE_PAGE } from './camera';
import { measureMargins, trimmedBox } from './trim';

/** The pages beside the one in view are on the stage, and the next ones will be after a turn. */
const NEARBY = [-2, -1, 0, 1, 2];

/** Gives the part of a page that is to fill the stage, once the book's margins are known. */
export function useTrim(
  book: Book,
  page: number,
  hasPins: (page: number) => boolean,
): ((page: number) => Rect) | undefined {
  const whole = useWholePage();
  const { latest: margins } = useResolved(
    // A damaged row of the index must not keep the pages from showing.
    useCallback(() => measureMargins(book).catch(() => null), [book]),
  );
  const { latest: nearby } = useResolved(
    useCallback(async () => {
      const numbers = NEARBY.map((step) => page + step).filter((at) => book.header.sizes[at - 1]);
      return new Map(
        await Promise.all(numbers.map(async (at) => [at, await book.page(at)] as const)),
      );
    }, [book, page]),
  );

  if (whole) return () => WHOLE_PAGE;
  if (margins === undefined) return undefined;
  return (at) => {
    const box = trimmedBox(margins, at, nearby?.get(at));
    return hasPins(at) ? withRoomForPins(box) : box;
  };
}
