import { chapters, type BookLayout, type OutlineEntry } from '@textbook/book-text';
import { useEffect } from 'react';
import { defineLocal, useAccount, useIsLive, useLocal, useRecord } from '@/data';
import { fetchLayout } from '@/features/downloads';

/** What it takes to say where a note is, without its book. */
export interface Contents {
  labels: string[];
  chapters: OutlineEntry[];
}

export const contentsOf = (layout: BookLayout): Contents => ({
  labels: layout.labels,
  chapters: chapters(layout),
});

/** Which index of which file the contents were read from. */
export const editionOf = (book: { version: number; indexVersion: number }): string =>
  `${book.version}.${book.indexVersion}`;

/** By material, for each book with notes. */
export const knownContents = defineLocal<Contents & { edition: string }>('notedBookContents');

export const useKnownContents = (materialId: string): Contents | undefined =>
  useLocal(knownContents, materialId);

/** A book's contents as last known. Those of a book that was never here are fetched, and kept. */
export function useContents(materialId: string): Contents | undefined {
  const account = useAccount();
  const known = useLocal(knownContents, materialId);
  const material = useRecord('materials', materialId);
  const connected = useIsLive();
  const wanted = connected && material && known?.edition !== editionOf(material) && material;

  useEffect(() => {
    if (!wanted) return;
    const leaving = new AbortController();
    fetchLayout({ account, material: wanted, signal: leaving.signal })
      .then((layout) =>
        account.local.set(knownContents, wanted.id, {
          ...contentsOf(layout),
          edition: editionOf(wanted),
        }),
      )
      // The notes show meanwhile, by their position in the file.
      .catch(() => undefined);
    return () => leaving.abort();
  }, [account, wanted]);

  return known;
}
