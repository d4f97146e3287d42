import type { Book, PageText } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useCallback, useMemo } from 'react';
import { useResolved } from '@/components/useResolved';
import { useRecord } from '@/data';
import { followWords } from './placement';

export interface BookVersion {
  materialId: string;
  version: number;
}

/** Whether the book's file has ever been replaced, and whether that was after this copy was made. */
export function useVersions({ materialId, version }: BookVersion): {
  replaced: boolean;
  outdated: boolean;
} {
  const outdated = (useRecord('materials', materialId)?.version ?? version) > version;
  return { replaced: version > 1 || outdated, outdated };
}

/** Whether a mark on this page can have been made in another file, and the page's text can tell. */
function useCanStray(copy: BookVersion, book: Book, page: number): boolean {
  const { extracted, scan } = book.header;
  return useVersions(copy).replaced && extracted && !scan.pending.includes(page);
}

interface PageMarks {
  /** On the words that they were made on, wherever those now stand. */
  marks: Annotation[];
  /** From another version of the book, whose words this page lacks. The last page gets those past it. */
  strays: Annotation[];
}

export function usePageMarks(
  copy: BookVersion,
  book: Book,
  page: number,
  text: PageText | undefined,
  all: readonly Annotation[],
): PageMarks {
  const canStray = useCanStray(copy, book, page);
  return useMemo(() => {
    const found: PageMarks = { marks: [], strays: [] };
    for (const mark of all) {
      if (mark.kind === 'bookmark' || Math.min(mark.page, book.pageCount) !== page) continue;
      // Until the text has come, such a mark might be painted on other words.
      if (canStray && !text && mark.passage) continue;
      const placed = mark.page > page ? null : text ? followWords(mark, text) : mark;
      if (placed || (!canStray && mark.page === page)) found.marks.push(placed ?? mark);
      else found.strays.push(mark);
    }
    return found;
  }, [all, book, page, text, canStray]);
}

/** The same for one mark in a list. */
export function useIsStray(copy: BookVersion, book: Book, mark: Annotation): boolean {
  const canStray = useCanStray(copy, book, mark.page);
  const { value } = useResolved(
    useCallback(
      async () => canStray && followWords(mark, await book.page(mark.page)) === null,
      [book, mark, canStray],
    ),
  );
  return mark.page > book.pageCount || value === true;
}
