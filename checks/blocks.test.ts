import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { indexFully, openIndex } from '@textbook/book-extract';
import { expect, test } from 'vitest';
import { scoreWords, shownPages } from '../bench/search/blocks/score';

const { BOOKS_DIR: books, TEXTBOOKS_DIR: textbooks } = process.env;
if (!books || !textbooks) throw new Error('Set BOOKS_DIR and TEXTBOOKS_DIR to folders of PDFs');

// A book that both folders have is read once.
const byName = new Map(
  [textbooks, books].flatMap((folder) =>
    readdirSync(folder).map((name) => [name, join(folder, name)]),
  ),
);
byName.delete('password-user.pdf');
const paths = [...byName.values()].filter((path) => path.endsWith('.pdf'));

test.each(paths)('the text view has every page and every word of %s', async (path) => {
  const book = await openIndex((await indexFully(path)).gzipped);
  const pages = await shownPages(book);

  for (const [at, blocks] of pages.entries()) {
    const { text } = await book.page(at + 1);
    const own = blocks.map(({ start, end }) => text.slice(start, end)).filter(Boolean);
    expect(own.join('\n')).toBe(text);
    for (const { kind, text, rect } of blocks) {
      expect(text === '').toBe(kind === 'picture');
      expect(Math.max(rect.x + rect.w, rect.y + rect.h)).toBeLessThanOrEqual(1);
      expect(rect.w * rect.h).toBeGreaterThan(0);
    }
  }
  // Poppler misreads the signs of formulas, but those are never words of four letters.
  const { total, misses } = await scoreWords(path, book, pages);
  const lost = misses.filter(({ text }) => /\p{Ll}{4}/u.test(text));
  expect(lost.slice(0.002 * total)).toEqual([]);
});
