import type { Book, PageText } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolved } from '@/components/useResolved';
import { useRecord } from '@/data';
import { followWords, refitWords } from './placement';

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

/** Whether the index has all of a page's words yet. */
const isRead = ({ header: { extracted, scan } }: Book, page: number): boolean =>
  extracted && !scan.pending.includes(page);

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
  const { replaced } = useVersions(copy);
  const canStray = replaced && isRead(book, page);
  return useMemo(() => {
    const place = replaced ? followWords : refitWords;
    const found: PageMarks = { marks: [], strays: [] };
    for (const mark of all) {
      if (Math.min(mark.page, book.pageCount) !== page) continue;
      // Until the text has come, such a mark might be painted on other words.
      if (canStray && !text && mark.passage) continue;
      const placed = mark.page > page ? null : text ? place(mark, text) : mark;
      if (!placed && (canStray || mark.page > page)) found.strays.push(mark);
      else if (mark.kind !== 'bookmark') found.marks.push(placed ?? mark);
    }
    return found;
  }, [all, book, page, text, replaced, canStray]);
}

/** The same for one mark of a book whose file has been replaced. */
export async function isStray(book: Book, mark: Annotation): Promise<boolean> {
  if (mark.page > book.pageCount) return true;
  return isRead(book, mark.page) && followWords(mark, await book.page(mark.page)) === null;
}

/** What a list says of a mark that no longer fits its page. */
export function useStrayRemark(
  copy: BookVersion,
  book: Book,
  mark: Annotation,
): string | undefined {
  const { t } = useTranslation('reader');
  const { replaced, outdated } = useVersions(copy);
  const { value: stray } = useResolved(
    useCallback(() => (replaced ? isStray(book, mark) : undefined), [replaced, book, mark]),
  );
  return stray ? t(outdated ? 'strays.titleOutdated' : 'strays.title') : undefined;
}
