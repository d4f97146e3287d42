import { expect, test } from 'vitest';
import { findRunningHeads } from './running-heads';

function headsAmong(firstLines: string[]) {
  const rect = { x: 0.1, y: 0.1, w: 0.5, h: 0.02 };
  const pages = firstLines.map((text) => ({
    text,
    blocks: [{ kind: 'paragraph', start: 0, end: text.length, rect }],
  }));
  return findRunningHeads(pages).size;
}

test('a running head may change its page number', () => {
  expect(headsAmong([9, 10, 11].map((page) => `Algebra 2, page ${page} of 40`))).toBe(3);
});

test('exercises that differ only in their numbers are no running head', () => {
  expect(headsAmong(['Solve 3x + 4 = 10', 'Solve 5x + 2 = 7', 'Solve 2x + 9 = 11'])).toBe(0);
});
