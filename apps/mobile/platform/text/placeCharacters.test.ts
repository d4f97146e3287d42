import { expect, test } from 'vitest';
import { advancesOf, placeCharacters, wordsOf } from './placeCharacters';

function edgesOf(texts: string[], widths: number[], rtl = false) {
  const lines = texts.map((text, row) => ({ text, y: 20 * row, height: 20 }));
  const boxes = placeCharacters(lines, advancesOf(texts.join(''), widths), rtl, 100);
  return Array.from(boxes, (box) => box && [box.from, box.to, box.top]);
}

test('words keep their own widths, and a space at a line end takes none', () => {
  expect(edgesOf(['il W ', 'm'], [3, 8, 15, 12])).toEqual([
    [0, 4, 0],
    [4, 8, 0],
    [8, 11, 0],
    [11, 26, 0],
    undefined,
    [0, 12, 20],
  ]);
});

test('a Latin word in right-to-left text runs the other way', () => {
  expect(edgesOf(['אב ab ', 'ג'], [5, 20, 10, 10], true)).toEqual([
    [100, 90, 0],
    [90, 80, 0],
    [80, 75, 0],
    [65, 70, 0],
    [70, 75, 0],
    undefined,
    [100, 90, 20],
  ]);
});

test('ideographs are measured one by one, and no pair of surrogates is parted', () => {
  const text = `木はtree ${'𝑥'.repeat(9)}`;
  expect(wordsOf(text).map(({ start, end }) => text.slice(start, end))).toEqual([
    '木',
    'は',
    'tree',
    '𝑥'.repeat(8),
    '𝑥',
  ]);
});
