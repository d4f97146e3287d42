import type { Book, PageStructure, PageText } from '@textbook/book-text';
import { useEffect, useState, useSyncExternalStore } from 'react';

type Page = PageText & PageStructure;

/** The pages beside the one in view are on the stage, and the next ones will be after a turn. */
const NEARBY = [0, 1, -1, 2, -2];

interface Loaded {
  book: Book;
  text: Page;
}

interface PageCache {
  get: (page: number) => Loaded | undefined;
  subscribe: (listener: () => void) => () => void;
  /** Returns the way to call it off. */
  loadAround: (book: Book, page: number) => () => void;
}

function createPageCache(): PageCache {
  const pages = new Map<number, Loaded>();
  const listeners = new Set<() => void>();
  return {
    get: (page) => pages.get(page),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    loadAround(book, page) {
      let wanted = true;
      const nearby = NEARBY.map((step) => page + step).filter((at) => book.header.sizes[at - 1]);
      for (const at of pages.keys()) if (!nearby.includes(at)) pages.delete(at);
      for (const at of nearby.filter((other) => pages.get(other)?.book !== book)) {
        book.page(at).then(
          (text) => {
            if (!wanted) return;
            pages.set(at, { book, text });
            listeners.forEach((listener) => listener());
          },
          // A damaged row of the index must not keep the pages from showing.
          () => undefined,
        );
      }
      return () => {
        wanted = false;
      };
    },
  };
}

function useLoaded(cache: PageCache, page: number): Loaded | undefined {
  return useSyncExternalStore(cache.subscribe, () => cache.get(page));
}

interface NearbyPages {
  /** The page in view. `undefined` while it is read. */
  text: Page | undefined;
  /** That page or a neighbour. While a newer index is read, it is the older one's. */
  textOf: (page: number) => Page | undefined;
}

/** Reads ahead, so that a turn has its text in the first render and causes no second one. */
export function useNearbyPages(book: Book, page: number): NearbyPages {
  const [cache] = useState(createPageCache);
  useEffect(() => cache.loadAround(book, page), [cache, book, page]);
  const before = useLoaded(cache, page - 1);
  const here = useLoaded(cache, page);
  const after = useLoaded(cache, page + 1);
  return {
    text: here?.book === book ? here.text : undefined,
    textOf: (at) => [before, here, after][at - page + 1]?.text,
  };
}
