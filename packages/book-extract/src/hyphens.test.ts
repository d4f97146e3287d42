import { expect, test } from 'vitest';
import { findCompounds } from './hyphens';

const HYPHENATED = 'photo-\nsynthesis and photosynthesis\n'.repeat(4);
const PLAIN = 'a line of ordinary words\n'.repeat(120);

test.each([
  ['the book has the compound', 'well-\nknown', 'It is well-known', 'en', ['ell-kno']],
  ['the book has the whole word', 'with-\nout', 'with, out and without', 'en', []],
  [
    'both halves are words',
    'floating-\npoint',
    `floating to a point\n${HYPHENATED}`,
    'en',
    ['ing-poi'],
  ],
  ['German joins its words', 'Haupt-\nsatz', 'Haupt und Satz', 'de', []],
  ['it is one of several', 'day-to-\nday', 'to a day', 'en', ['to-day']],
  ['the book breaks no words', 'blue-\nblack', PLAIN, 'en', ['lue-bla']],
  ['nothing is known', 'chloro-\nplast', '', 'en', []],
])('a hyphen at a line end, where %s', (_case, page, rest, language, kept) => {
  expect(findCompounds([page, rest], language)[0]).toEqual(kept);
});
