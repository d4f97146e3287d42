import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAtLinks } from './links';

const urlsIn = (text: string) => splitAtLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://example.org/cells.', ['https://example.org/cells']],
  ['(http://example.org/a?b=1&c=2), then', ['http://example.org/a?b=1&c=2']],
  ['https://example.org/wiki/Cell_(biology)!', ['https://example.org/wiki/Cell_(biology)']],
  ['HTTPS://EXAMPLE.ORG', ['HTTPS://EXAMPLE.ORG']],
  ['Mira www.example.org/célula y dime', ['https://www.example.org/célula']],
  ['We studied cells.It was fun', []],
  ['javascript:alert(1) ftp://example.org file:///notes //example.org mailto:a@example.org', []],
])('finds the links of %s', (text, urls) => {
  expect(urlsIn(text)).toEqual(urls);
});

test('keeps every character, and links only to the web', () => {
  const piece = fc.oneof(
    fc.webUrl(),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(' ', '\n', 'www.', 'tel:', 'ftp://', '<b>'),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      const spans = splitAtLinks(text);
      expect(spans.map((span) => span.text).join('')).toBe(text);
      for (const url of urlsIn(text)) expect(url).toMatch(/^https?:\/\//i);
    }),
    { seed: 1 },
  );
});
