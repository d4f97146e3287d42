import { makeIndex, makePdf } from '@textbook/book-extract/testing';
import { openRows, splitIndex } from '@textbook/book-text';
import { expect, test } from 'vitest';
import { find, stepHit } from './found';

const bookOf = async (pages: string[]) =>
  openRows(splitIndex(await makeIndex(await makePdf(pages))));

test('the first screen of snippets comes with the count, and the rest on demand', async () => {
  const book = await bookOf(Array.from({ length: 30 }, (_, page) => `Leaf number ${page + 1}`));
  const found = await find(book, 'leaf', {});
  expect(found.results.count).toBe(30);
  expect(found.peek(0)?.text).toBe('Leaf number 1');
  expect(found.peek(29)).toBeUndefined();
  expect((await found.load(29))?.text).toBe('Leaf number 30');
  expect(found.peek(29)?.text).toBe('Leaf number 30');
});

test('stepping wraps around, and starts from the page in view once the hit has been left', async () => {
  const results = await (await bookOf(['leaf leaf', 'root', 'leaf', 'stem'])).search('leaf');
  expect([
    stepHit(results, 0, 1, 1),
    stepHit(results, 2, 3, 1),
    stepHit(results, 0, 1, -1),
  ]).toEqual([1, 0, 2]);
  expect([stepHit(results, 0, 2, 1), stepHit(results, 2, 2, -1)]).toEqual([2, 1]);
  expect([stepHit(results, null, 4, 1), stepHit(results, null, 3, -1)]).toEqual([0, 2]);
});
