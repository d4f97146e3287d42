import { findPassage, rangeRects, type Book } from '@textbook/book-text';
import { useCallback } from 'react';
import { useResolved } from '@/components/useResolved';
import { selectRecord, useAccountState } from '@/data';
import { paperColors } from './marks/colors';
import type { Tint } from './marks/Ink';
import type { ReaderParams } from './routes';

/** The passage quoted by the post or comment that opened the book. It fits only its own version. */
export function useQuotedPassage(
  opening: ReaderParams,
  book: Book,
  version: number,
  page: number,
): Tint {
  const { postId, commentId } = opening;
  const quote = useAccountState((state) => {
    const comment = commentId ? selectRecord(state, 'comments', commentId) : undefined;
    return (comment ?? selectRecord(state, 'posts', postId ?? ''))?.quote;
  });
  const fits =
    quote?.materialId === opening.materialId && quote.version === version && quote.page === page;

  const { value: rects = [] } = useResolved(
    useCallback(async () => {
      if (!fits) return [];
      if (quote.rects.length > 0) return quote.rects;
      const text = await book.page(quote.page);
      const range = findPassage(text, quote.text);
      return range ? rangeRects(text, range) : [];
    }, [book, quote, fits]),
  );
  return { name: 'quote', rects, color: paperColors.quote };
}
