import type { Book } from '@textbook/book-text';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAllLocal, useLocal } from '@/data';
import type { BookFile } from '@/platform/bookFolder';
import { copies, type BookCopy } from './copies';
import { useDownloads } from './downloads';

export type DownloadedBook =
  | { status: 'loading' | 'missing' | 'damaged' }
  | { status: 'ready'; copy: BookCopy; file: BookFile; book: Book };

interface Opened extends Pick<BookCopy, 'fileName' | 'indexName'> {
  parts?: { file: BookFile; book: Book };
}

/** A book to read. When a better index arrives, `book` changes while `file` stays the same. */
export function useDownloadedBook(materialId: string): DownloadedBook {
  const { store } = useDownloads();
  const copy = useLocal(copies, materialId);
  const [opened, setOpened] = useState<Opened>();
  const { fileName, indexName } = copy ?? {};

  useEffect(() => {
    if (!fileName || !indexName) return;
    let wanted = true;
    Promise.all([store.files.open(fileName), store.indexes.open(indexName)]).then(
      ([file, book]) =>
        wanted &&
        setOpened((before) => {
          const painted = before?.fileName === fileName ? before.parts?.file : undefined;
          return { fileName, indexName, parts: { file: painted ?? file, book } };
        }),
      () => wanted && setOpened({ fileName, indexName }),
    );
    return () => {
      wanted = false;
    };
  }, [store, fileName, indexName]);

  useEffect(() => {
    if (!opened) return;
    const release = store.hold(opened);
    return () => void release();
  }, [store, opened]);

  return useMemo(() => {
    if (!copy) return { status: 'missing' };
    if (opened?.fileName !== copy.fileName) return { status: 'loading' };
    return opened.parts ? { status: 'ready', copy, ...opened.parts } : { status: 'damaged' };
  }, [copy, opened]);
}

/** Every book on this device, in no order. */
export function useDownloadedBooks(): BookCopy[] {
  const all = useAllLocal(copies);
  return useMemo(() => Object.values(all), [all]);
}

/** Opens a copy's index without its file. The result is good until its `indexName` changes. */
export function useIndexOpener(): (copy: BookCopy) => Promise<Book> {
  const { store } = useDownloads();
  return useCallback((copy) => store.indexes.open(copy.indexName), [store]);
}
