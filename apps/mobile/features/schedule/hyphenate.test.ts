import { expect, test } from 'vitest';
import { hyphenate } from './hyphenate';

test.each([
  'Mathe-ma-tics',
  'Bio-logy',
  'Swim-ming',
  'Geo-gra-fía',
  'Earth and Space',
  'Математика',
])('a name breaks as %s', (broken) =>
  expect(hyphenate(broken.replaceAll('-', ''))).toBe(broken.replaceAll('-', '\u00ad')),
);
