import { makeIndex, makePdf } from '@textbook/book-extract/testing';
import { openRows, splitIndex } from '@textbook/book-text';
import { expect, test } from 'vitest';
import { find, stepHit } from './found';

const bookOf = async (pages: string[]) =>
  openRows(splitIndex(await makeIndex(await makePdf(pages))));

test('the first screen of snippets comes with the count, and the rest on demand', async () => {
  const book = await bookOf(Array.from({ length: 30 }, (_, page) => `Leaf number ${page + 1}`));
  const { exact } = await find(book, 'leaf', {});
  expect(exact.hits.count).toBe(30);
  expect(exact.peek(0)?.text).toBe('Leaf number 1');
  expect(exact.peek(29)).toBeUndefined();
  expect((await exact.load(29))?.text).toBe('Leaf number 30');
  expect(exact.peek(29)?.text).toBe('Leaf number 30');
});

test('stepping wraps around in one list, and starts from the page in view once the hit has been left', async () => {
  const book = await bookOf(['green leaf, green leaf', 'root', 'green leaf', 'stem']);
  const found = await find(book, 'leaf', {});
  const step = (index, page, by, list = 'exact') =>
    stepHit(found, index === null ? null : { list, index }, page, by).index;
  expect([step(0, 1, 1), step(2, 3, 1), step(0, 1, -1)]).toEqual([1, 0, 2]);
  expect([step(0, 2, 1), step(2, 2, -1)]).toEqual([2, 1]);
  expect([step(null, 4, 1), step(null, 3, -1)]).toEqual([0, 2]);
  expect([step(0, 4, 1, 'best'), step(1, 4, 1, 'best')]).toEqual([1, 0]);
  expect(stepHit(await find(book, 'what is a root', {}), null, 1, 1)).toEqual({
    list: 'near',
    index: 0,
  });
  expect(stepHit(await find(book, 'zebra', {}), null, 1, 1)).toBeNull();
});
