import { useMemo } from 'react';
import { useRecords, useRecordsByKey } from '@/data';
import { useDownloadedBooks } from '@/features/downloads';
import { sortIntoSubjects, type LibraryBook, type LibrarySubject } from './subjects';

interface Library {
  subjects: LibrarySubject[];
  count: number;
  downloaded: number;
}

/** The user's materials, and the copies that they keep of those no longer shared. */
export function useLibrary(): Library {
  const materials = useRecordsByKey('materials');
  const copies = useDownloadedBooks();
  const own = useRecords('subjects');
  const placements = useRecords('placements');

  return useMemo(() => {
    const kept = copies.filter(({ materialId }) => !materials[materialId]);
    const books: LibraryBook[] = [
      ...Object.values(materials).map(({ id, subject, createdAt, groupIds }) => {
        return { id, subject, createdAt, groupIds, shared: true };
      }),
      ...kept.map(({ materialId, subject, createdAt }) => {
        return { id: materialId, subject, createdAt, groupIds: [], shared: false };
      }),
    ];
    const subjects = sortIntoSubjects(books, own, placements);
    return { subjects, count: books.length, downloaded: copies.length };
  }, [materials, copies, own, placements]);
}
