import { expect, test } from 'vitest';
import { readQuery } from './query';

test.each([
  ['   ', 'empty'],
  [' p ', 'short'],
  ['e\u0301', 'short'],
  ['“p”', 'short'],
  ['木', 'oneIdeograph'],
  ['pH', 'valid'],
  ['赤黒', 'valid'],
  ['a'.repeat(100), 'valid'],
  ['a'.repeat(101), 'long'],
])('%j is %s', (typed, kind) => {
  expect(readQuery(typed).kind).toBe(kind);
});

test('stray spaces are dropped', () => {
  expect(readQuery(' carbon \n  dioxide ')).toEqual({ kind: 'valid', text: 'carbon dioxide' });
});
