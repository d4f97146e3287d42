import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccount, useAllRecords, useRecordsByKey } from '@/data';
import { useDownloadedBooks, useIndexOpener } from '@/features/downloads';
import { contentsOf, editionOf, knownContents } from './contents';
import { lastKnownDetails } from './useNotedBooks';

/** Writes down what each annotated book is called and its chapters, while its material or a copy still tells. */
export function BookDetailsRecorder(): null {
  const { local } = useAccount();
  const annotations = useAllRecords('annotations');
  const materials = useRecordsByKey('materials');
  const copies = useDownloadedBooks();
  const openIndex = useIndexOpener();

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

  useEffect(() => {
    for (const copy of copies) {
      const { materialId } = copy;
      const edition = editionOf(copy);
      if (local.get(knownContents, materialId)?.edition === edition) continue;
      if (!annotations.some((note) => note.materialId === materialId)) continue;
      openIndex(copy)
        .then(({ header }) =>
          local.set(knownContents, materialId, { ...contentsOf(header), edition }),
        )
        .catch(() => undefined);
    }
  }, [local, annotations, copies, openIndex]);

  return null;
}
