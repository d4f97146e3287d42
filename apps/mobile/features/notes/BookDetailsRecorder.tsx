import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccount, useAllRecords, useRecordsByKey } from '@/data';
import { useDownloadedBooks } from '@/features/downloads';
import { lastKnownDetails } from './useNotedBooks';

/** Writes down what each annotated book is called, while its material or a copy still tells. */
export function BookDetailsRecorder(): null {
  const { local } = useAccount();
  const annotations = useAllRecords('annotations');
  const materials = useRecordsByKey('materials');
  const copies = useDownloadedBooks();

  useEffect(() => {
    for (const id of new Set(annotations.map(({ materialId }) => materialId))) {
      const book = materials[id] ?? copies.find(({ materialId }) => materialId === id);
      const details = book && {
        title: book.title,
        subject: book.subject,
        createdAt: book.createdAt,
      };
      if (!details || shallowEqual(details, local.get(lastKnownDetails, id))) continue;
      // On a full disk the notes still show, after a restart under no title.
      local.set(lastKnownDetails, id, details).catch(() => undefined);
    }
  }, [local, annotations, materials, copies]);

  return null;
}
