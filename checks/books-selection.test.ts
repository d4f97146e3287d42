import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { indexFully, openIndex } from '@textbook/book-extract';
import { findPassage, offsetAt, rangeRects, rangeText, wordAt } from '@textbook/book-text';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const folder = process.env.BOOKS_DIR;
if (!folder) throw new Error('Set BOOKS_DIR to a folder of PDFs');

const books = readdirSync(folder).filter((name) => /(?<!password-user)\.pdf$/.test(name));
const share = fc.nat(1000).map((thousandths) => thousandths / 1000);
const point = fc.record({ x: share, y: share });

test.each(books)('passages selected in %s are found again where they were', async (name) => {
  const book = await openIndex((await indexFully(join(folder, name))).gzipped);
  const number = fc.integer({ min: 1, max: book.pageCount });
  const seeded = { seed: 20270106, numRuns: 300 };

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.tuple(number, point, point)), async ([at, ...drag]) => {
      const page = await book.page(at);
      const [start, end] = drag.map((to) => offsetAt(page, to) ?? 0).sort((a, b) => a - b);
      const rects = rangeRects(page, { start, end });
      fc.pre(rects.length > 0);
      const again = findPassage(page, rangeText(page, { start, end }), rects[0]);
      expect(rangeRects(page, again)).toEqual(rects);
    }),
    seeded,
  );

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.tuple(number, point)), async ([at, press]) => {
      const page = await book.page(at);
      const word = wordAt(page, press);
      fc.pre(word !== null && /^\p{L}{2}/u.test(rangeText(page, word)));
      const hits = await (await book.search(rangeText(page, word))).onPage(at);
      expect(hits.map(({ rects }) => rects)).toContainEqual(rangeRects(page, word));
    }),
    { ...seeded, numRuns: 100, maxSkipsPerRun: 1000 },
  );
});
