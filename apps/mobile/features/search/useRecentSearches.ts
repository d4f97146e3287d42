import { foldQuery } from '@textbook/book-text';
import { defineLocal, useAccount, useLocal } from '@/data';

const recentSearches = defineLocal<string[]>('recentSearches');
const KEY = 'all';
const KEPT = 8;

interface RecentSearches {
  recent: readonly string[];
  remember: (query: string) => void;
  forget: () => void;
}

/** The last queries that led somewhere, newest first, in any book. */
export function useRecentSearches(): RecentSearches {
  const { local } = useAccount();
  const recent = useLocal(recentSearches, KEY) ?? [];
  // Losing this list is not worth a message.
  const keep = (queries?: string[]): void =>
    void local.set(recentSearches, KEY, queries).catch(() => undefined);
  return {
    recent,
    remember(query) {
      if (recent[0] === query) return;
      const others = recent.filter((other) => foldQuery(other) !== foldQuery(query));
      keep([query, ...others].slice(0, KEPT));
    },
    forget: () => keep(),
  };
}
