import type { BookLayout, OutlineEntry } from './format/header';
import { foldQuery } from './text/fold';

/** The number printed on a page, or `null` where that is just its position in the file. */
export function printedLabel({ labels }: Pick<BookLayout, 'labels'>, page: number): string | null {
  const label = labels[page - 1];
  return label && label !== String(page) ? label : null;
}

/** What people call a page: its printed number if it has one, and else its position. */
export const printedNumber = (layout: Pick<BookLayout, 'labels'>, page: number): string =>
  printedLabel(layout, page) ?? String(page);

const compact = (text: string): string => foldQuery(text).replaceAll(' ', '');

/** A number as it is copied from a task: "p. 57", "pág. 57", "057". */
const CITED = /^(?:(?:pp?|pg|pag|page|pagina)\.?)?0*(\d+)\.?$/;

/** The page that someone means by "xii" or "57": the printed number first, then the position. */
export function findPage({ labels, sizes }: BookLayout, typed: string): number | null {
  const plain = compact(typed);
  if (plain === '') return null;
  const wanted = plain.replace(CITED, '$1');
  const printed = labels.map(compact);
  const labelled = [
    labels.indexOf(typed.trim()),
    printed.indexOf(plain),
    printed.indexOf(wanted),
  ].find((at) => at >= 0);
  if (labelled !== undefined) return labelled + 1;
  const position = /^\d+$/.test(wanted) ? Number(wanted) : 0;
  return position >= 1 && position <= sizes.length ? position : null;
}

/** The outline's chapters by page. A lone top entry is the book's title, so the next level counts. */
export function chapters({ outline }: BookLayout): OutlineEntry[] {
  let depth = 0;
  const at = (level: number): OutlineEntry[] => outline.filter((entry) => entry.depth === level);
  while (at(depth).length <= 1 && at(depth + 1).length > 0) depth++;
  return at(depth).sort((a, b) => a.page - b.page);
}

/** The chapter that a page is in, or `null` before the first one and without an outline. */
export function chapterOf(layout: BookLayout, page: number): OutlineEntry | null {
  return chapters(layout).findLast((chapter) => chapter.page <= page) ?? null;
}
