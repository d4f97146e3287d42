import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldedStart } from './fold';
import { splitAtLinks } from './links';

const urlsIn = (text: string) => splitAtLinks(text).flatMap(({ url }) => url ?? []);

test('leaves a text whole when little would be hidden', () => {
  expect(foldedStart('Bring your goggles.')).toBeNull();
  expect(foldedStart('word '.repeat(70))).toBeNull();
  expect(foldedStart('1\n2\n3\n4\n5\n6\n7\n8')).toBeNull();
});

test('folds by length, by lines, and without spaces', () => {
  expect(foldedStart('chlorophyll '.repeat(100))).toBe('chlorophyll '.repeat(27).trim());
  expect(foldedStart('1\n2\n3\n4\n5\n6\n7\n8\n9')).toBe('1\n2\n3\n4\n5\n6');
  expect(foldedStart('葉'.repeat(500))).toBe('葉'.repeat(320));
  expect(foldedStart('👩‍🔬'.repeat(500))).toBe('👩‍🔬'.repeat(320));
});

test('shows a start of the text, whose links lead where the whole text’s do', () => {
  const word = fc.oneof(
    fc.lorem({ maxCount: 12 }),
    fc.constant('\n'),
    fc.nat(120).map((length) => `https://example.org/${'a'.repeat(length)}`),
  );
  fc.assert(
    fc.property(fc.array(word, { minLength: 5, maxLength: 40 }), (words) => {
      const text = words.join(' ');
      const start = foldedStart(text) ?? text;
      expect(text.startsWith(start)).toBe(true);
      expect(urlsIn(start)).toEqual(urlsIn(text).slice(0, urlsIn(start).length));
    }),
    { seed: 1 },
  );
});
