import { openRows, splitIndex } from '@textbook/book-text';
import { degrees } from 'pdf-lib';
import { beforeAll, expect, test } from 'vitest';
import { makeIndex } from '../testing';
import { drawPdf, show } from '../testing/drawing';

const bookFrom = async (pdf) => openRows(splitIndex(await makeIndex(await pdf)));
const spelt = (text, content) => `/Span << /ActualText (${text}) >> BDC ${content} EMC `;

const CASES = [
  ['a line-end hyphen', show('the photo-') + show('synthesis', 100, 688), 'the photo-\nsynthesis'],
  ['text off the page', show('seen') + show('unseen', 700, 600), 'seen'],
  ['bold by overprinting', show('bold') + show('bold', 100.2, 700), 'bold'],
  [
    'a subscript',
    'BT /F 10 Tf 100 700 Td (CO) Tj /F 7 Tf -3 Ts (2) Tj /F 10 Tf 0 Ts ( gas) Tj ET',
    'CO2 gas',
  ],
  [
    'an accent drawn after its line',
    show('Munchen ist') + show('\\250', 109.4, 700.3),
    'München ist',
  ],
  [
    'an accent drawn before its letter',
    'BT /F 10 Tf 100 700 Td [(caf) -110 (\\264) 443 (e au)] TJ ET',
    'café au',
  ],
  ['an accent that stands alone', show('x ^ 2'), 'x ^ 2'],
  ['a thin space', 'BT /F 10 Tf 100 700 Td [(log) -170 (n)] TJ ET', 'log n'],
  ['slanted text', 'BT /F 10 Tf .8 .6 -.6 .8 100 400 Tm (axis label) Tj ET', 'axis label'],
  [
    'sideways lines',
    'BT /F 10 Tf 0 1 -1 0 100 400 Tm (first line) Tj 0 -12 Td (second) Tj ET',
    'first line\nsecond',
  ],
  ['a cluster that the file spells out', spelt('ffi', show('X')) + show('ce', 106.7), 'ffice'],
];

let book;
beforeAll(async () => {
  book = await bookFrom(drawPdf(CASES.map(([, content]) => content)));
});

test.each(CASES.map(([name, , text], index) => [name, text, index + 1]))(
  '%s',
  async (_name, text, page) => {
    expect((await book.page(page)).text).toBe(text);
  },
);

test('rectangles follow the crop box and the rotation', async () => {
  const pdf = drawPdf(Array(4).fill(show('MMMM', 200, 500)), (document) =>
    document.getPages().forEach((page, turn) => {
      page.setCropBox(100, 200, 400, 500);
      page.setRotation(degrees(90 * turn));
    }),
  );
  const results = await (await bookFrom(pdf)).search('mmmm');
  let rect = { x: 100 / 400, y: (200 - 8.6) / 500, w: 33.3 / 400, h: 11 / 500 };
  for (const page of [1, 2, 3, 4]) {
    const [{ rects }] = await results.onPage(page);
    for (const key in rect) expect(Math.abs(rects[0][key] - rect[key])).toBeLessThan(0.002);
    rect = { x: 1 - rect.y - rect.h, y: rect.x, w: rect.h, h: rect.w };
  }
});
