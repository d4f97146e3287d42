import type { Annotation, Material } from '@textbook/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  defineLocal,
  useAllLocal,
  useAllRecords,
  useOwnRecordsAreWhole,
  useRecordsByKey,
} from '@/data';
import { useDownloadedBooks } from '@/features/downloads';

export type BookDetails = Pick<Material, 'title' | 'subject' | 'createdAt'>;

/** By material: what a book with notes was last called, for when neither it nor a copy is left. */
export const lastKnownDetails = defineLocal<BookDetails>('notedBookDetails');

export interface NotedBook extends BookDetails {
  materialId: string;
  /** Highlights, underlines and notes, in no order. */
  notes: Annotation[];
}

/** A bookmark has nothing to read without its book. */
export const isNote = ({ kind }: Annotation): boolean => kind !== 'bookmark';

/** Gives the details of any book that the user has notes in. */
export function useBookDetails(): (materialId: string) => BookDetails {
  const { t } = useTranslation('library');
  const materials = useRecordsByKey('materials');
  const known = useAllLocal(lastKnownDetails);
  return useMemo(() => {
    const unknown = { title: t('notes.unknownBook'), subject: t('notes.title'), createdAt: '' };
    return (materialId) => materials[materialId] ?? known[materialId] ?? unknown;
  }, [t, materials, known]);
}

/** The books that the user has notes in, and that are not on this device. */
export function useNotedBooks(): NotedBook[] {
  const annotations = useAllRecords('annotations');
  const copies = useDownloadedBooks();
  const detailsOf = useBookDetails();
  const whole = useOwnRecordsAreWhole();

  return useMemo(() => {
    if (!whole) return [];
    const downloaded = new Set(copies.map(({ materialId }) => materialId));
    const books = new Map<string, NotedBook>();
    for (const note of annotations) {
      const { materialId } = note;
      if (downloaded.has(materialId) || !isNote(note)) continue;
      const { title, subject, createdAt } = detailsOf(materialId);
      const book = books.get(materialId) ?? { materialId, title, subject, createdAt, notes: [] };
      book.notes.push(note);
      books.set(materialId, book);
    }
    return [...books.values()];
  }, [annotations, copies, detailsOf, whole]);
}
