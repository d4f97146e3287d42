import { useMemo } from 'react';
import { useRecords, useRecordsByKey } from '@/data';
import { useDownloadedBooks } from '@/features/downloads';
import { useNotedBooks } from '@/features/notes';
import { sortIntoSubjects, type LibraryBook, type LibrarySubject } from './subjects';

interface Library {
  subjects: LibrarySubject[];
  count: number;
  downloaded: number;
}

/** The user's materials, and the copies or notes that they keep of those no longer shared. */
export function useLibrary(): Library {
  const materials = useRecordsByKey('materials');
  const copies = useDownloadedBooks();
  const noted = useNotedBooks();
  const own = useRecords('subjects');
  const placements = useRecords('placements');

  return useMemo(() => {
    const downloaded = new Set(copies.map(({ materialId }) => materialId));
    const kept = [...copies, ...noted].filter(({ materialId }) => !materials[materialId]);
    const books: LibraryBook[] = [
      ...Object.values(materials).map(({ id, subject, createdAt, groupIds }) => {
        return { id, subject, createdAt, groupIds, shared: true };
      }),
      ...kept.map(({ materialId, subject, createdAt }) => {
        const onlyNotes = !downloaded.has(materialId);
        return { id: materialId, subject, createdAt, groupIds: [], shared: false, onlyNotes };
      }),
    ];
    const subjects = sortIntoSubjects(books, own, placements);
    return { subjects, count: books.length, downloaded: copies.length };
  }, [materials, copies, noted, own, placements]);
}
