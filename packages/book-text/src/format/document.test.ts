import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  IndexFormatError,
  indexPage,
  openRows,
  rangeHandles,
  readIndex,
  splitIndex,
  wordAt,
  writeIndex,
} from '..';
import { pageText, seeded } from '../testing/arbitraries';
import { bookOf, finished, indexOf, typeset } from '../testing/books';

const TEXTS = ['Größe der photo-\nsynthesis', '', 'tab\tand "quotes" 赤黒木'];
const plain = {
  bold: false,
  italic: false,
  code: false,
  math: false,
  raised: false,
  lowered: false,
};
const rect = { x: 0.25, y: 0.125, w: 0.5, h: 0.0625 };
const structure = {
  styles: [
    { ...plain, start: 0, end: 6, size: 15, bold: true },
    { ...plain, start: 6, end: 26, size: 10 },
  ],
  blocks: [
    { kind: 'picture', start: 0, end: 0, rect },
    { kind: 'heading', start: 0, end: 26, rect },
  ],
  links: [
    { rect, page: 3, y: 0.5 },
    { rect, url: 'https://example.org/' },
  ],
};
const pages = TEXTS.map((text, at) =>
  finished({ ...typeset(text), ...(at === 0 && structure) }, 10),
);
const document = indexOf(TEXTS, {
  pages,
  labels: ['i', 'ii', '1'],
  outline: [{ title: 'One', page: 3, depth: 0 }],
  scan: { total: 1, pending: [2] },
});

test('styles, blocks and links come back, and search gets them in folded offsets', async () => {
  const { styles, blocks, links } = await (await openRows(splitIndex(document))).page(1);
  expect({ styles, blocks, links }).toEqual(structure);
  expect(readIndex(document).pages[0].folded).toMatchObject({
    text: 'grosse der photosynthesis',
    styles: [0, 6, 1, 150],
    blocks: [0, 1],
  });
});

test('an index that 0.1.0 stored opens and is searched', async () => {
  const stored = 'fixtures/0.1.0/server/files/b0376ca1-d072-46e7-9181-6a0318e5cfbb.index.gz';
  const gzipped = readFileSync(new URL(`../../../../${stored}`, import.meta.url));
  const book = await openRows(splitIndex(gunzipSync(gzipped).toString()));
  expect(book.header).toMatchObject({ version: 1, language: '', bodySize: 0 });
  const [{ rects }] = await (await book.search('photosynthesis')).onPage(2);
  expect(rects).toHaveLength(2);
  const { styles, blocks, links } = await book.page(2);
  expect([styles, blocks, links]).toEqual([[], [], []]);
});

test('an index that is read back is written the same', () => {
  expect([...writeIndex(readIndex(document))].join('')).toBe(document);
});

test('stored edges stay within 2/4096 of the page of the real ones', async () => {
  const widths = fc.array(fc.double({ min: 0, max: 24, noNaN: true }), {
    minLength: 160,
    maxLength: 160,
  });
  await fc.assert(
    fc.asyncProperty(pageText, widths, fc.constantFrom(1, -1), async (words, steps, direction) => {
      const text = words.slice(0, 80);
      let edge = 2048;
      const edges = [
        edge,
        ...steps.slice(0, text.length).map((step) => (edge += step * direction)),
      ];
      const run = { start: 0, vertical: true, top: 90, bottom: 40, edges };
      const book = await bookOf([''], { pages: [indexPage({ text, runs: [run] })] });
      expect((await book.page(1)).runs).toEqual([
        { ...run, edges: edges.map(() => expect.any(Number)) },
      ]);
      const [stored] = (await book.page(1)).runs;
      expect(
        Math.max(...edges.map((real, at) => Math.abs(real - stored.edges[at]))),
      ).toBeLessThanOrEqual(2);
    }),
    seeded,
  );
});

test.each([
  ['nothing', ''],
  ['a Wi-Fi login page', '<!doctype html>\n<title>Sign in</title>\n'],
  ['a later version', document.replace('"version":1', '"version":2')],
  ['a download cut short', document.slice(0, -10)],
  ['a missing row', document.replace(/\n.*\n/, '\n')],
])('%s is refused', (_what, text) => {
  expect(() => splitIndex(text)).toThrow(IndexFormatError);
});

async function useFully(text) {
  const book = await openRows(splitIndex(text));
  for (const query of ['photo-synthesis', 'e', '赤黒木']) {
    const results = await book.search(query, { wholeWord: query.length > 1 });
    results.groups();
    await results.hits(0, results.count);
    for (let page = 1; page <= book.pageCount; page++) await results.onPage(page);
  }
  await book.suggest('grosze');
  const page = await book.page(1);
  rangeHandles(page, wordAt(page, { x: 0.07, y: 0.07 }) ?? { start: 0, end: 99 });
  return [page.styles, page.blocks, page.links];
}

test('a damaged index works or gives IndexFormatError', async () => {
  const junk = [
    '',
    '-',
    '9',
    '-1',
    '1e99',
    '99999999999',
    '0.5',
    'null',
    '[]',
    '{}',
    '""',
    ',',
    '\t',
    '\n',
  ];
  const edit = fc.tuple(fc.nat(), fc.constantFrom(...junk));
  const tokens = document.match(/"(?:[^"\\]|\\.)*"|-?\d+|[^]/g);
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
      const damaged = edits.reduce((all, [at, token]) => all.with(at % all.length, token), tokens);
      outcomes.add(
        await useFully(damaged.join('')).then(
          () => 'works',
          (error) => error.name,
        ),
      );
    }),
    { ...seeded, numRuns: 5000 },
  );
  expect(outcomes).toEqual(new Set(['works', 'IndexFormatError']));
});
