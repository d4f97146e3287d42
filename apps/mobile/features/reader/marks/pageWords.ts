import { rangeText, type PageStructure, type PageText } from '@textbook/book-text';
import { firstCharacters, PAGE_WORDS_SIGN } from '@textbook/contract';

const MAX_LENGTH = 80;

/**
 * Some words to know a page by in a later version of its book: the start of its longest paragraph,
 * as a heading or a running head may stand on many. `null` if it has none.
 */
export function passageForPage(page: PageText & PageStructure): string | null {
  const [longest] = page.blocks
    .filter(({ kind }) => kind !== 'margin')
    .sort(
      (a, b) =>
        Number(a.kind === 'picture') - Number(b.kind === 'picture') ||
        b.end - b.start - (a.end - a.start),
    );
  const words = rangeText(page, longest ?? { start: 0, end: page.text.length });
  const start = firstCharacters(words, MAX_LENGTH);
  return words ? PAGE_WORDS_SIGN + (start === words ? words : start.replace(/\s+\S*$/, '')) : null;
}
