import { makeIndex } from '@textbook/book-extract/testing';
import { chapterOf, findPage, openRows, splitIndex } from '@textbook/book-text';
import { expect, test } from 'vitest';
import { makeSampleBook } from '.';

test('the sample book has 40 pages, labels, chapters and text to search', async () => {
  const book = await openRows(splitIndex(await makeIndex(await makeSampleBook())));
  expect(book.pageCount).toBe(40);
  expect(book.searchState).toEqual({ kind: 'ready' });
  expect([findPage(book.header, 'iii'), findPage(book.header, '12')]).toEqual([3, 12]);
  expect(chapterOf(book.header, 16)?.title).toBe('3. Photosynthesis');
  expect(book.header.outline).toContainEqual({ title: 'The leaf', page: 16, depth: 1 });

  const hits = await (await book.search('photosynthesis')).hits(0, Infinity);
  expect(hits.map(({ page }) => page)).toEqual([
    3, 6, 14, 15, 15, 16, 17, 18, 18, 19, 20, 35, 36, 38, 40,
  ]);
});
