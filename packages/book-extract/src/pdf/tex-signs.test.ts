import { expect, test } from 'vitest';
import { signsOf, withNegations } from './tex-signs';

const glyph = (text: string, left: number, space = 'guessed') => ({ text, left, space });
const textOf = (glyphs) =>
  withNegations(glyphs)
    .map(({ text, space }) => (space === 'none' ? text : ` ${text}`))
    .join('');

test('a slash strikes through the sign at its place, whichever PDFium gives first', () => {
  const slash = signsOf('CMSY10')[6];
  const x = () => glyph('x', 0, 'none');
  expect(textOf([x(), glyph(slash, 9), glyph('=', 8, 'none'), glyph('y', 18)])).toBe('x ≠ y');
  expect(textOf([x(), glyph('=', 8), glyph(slash, 9, 'none'), glyph('y', 18)])).toBe('x ≠ y');
});
