import type { IndexContent } from '@textbook/book-text';

/** A new index, with the old one's text on each page where it has none yet, or has only a stamp. */
export function keepingOldText(fresh: IndexContent, old: IndexContent): IndexContent {
  const scans = new Set(fresh.scan.pending);
  const kept = new Set<number>();
  const pages = fresh.pages.map((page, at) => {
    const before = old.pages[at];
    const { length } = page.folded.text;
    if (!before || before.folded.text.length <= length) return page;
    if (length > 0 && !scans.has(at + 1)) return page;
    kept.add(at + 1);
    return before;
  });
  // Pages that nobody can search yet are read first.
  const pending = [...scans].sort((a, b) => Number(kept.has(a)) - Number(kept.has(b)));
  return { ...fresh, pages, scan: { ...fresh.scan, pending } };
}
