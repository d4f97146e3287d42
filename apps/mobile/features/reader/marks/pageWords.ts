import { rangeText, type PageStructure, type PageText } from '@textbook/book-text';

const MAX_LENGTH = 80;

/**
 * Some words to know a page by in a later version of its book: the start of its longest paragraph,
 * as a heading or a running head may stand on many. `null` if it has none.
 */
export function wordsOfPage(page: PageText & PageStructure): string | null {
  const [longest] = page.blocks
    .filter(({ kind }) => kind !== 'margin')
    .sort(
      (a, b) =>
        Number(a.kind === 'picture') - Number(b.kind === 'picture') ||
        b.end - b.start - (a.end - a.start),
    );
  const words = rangeText(page, longest ?? { start: 0, end: page.text.length });
  const characters = [...words];
  if (characters.length <= MAX_LENGTH) return words || null;
  return characters
    .slice(0, MAX_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '');
}
