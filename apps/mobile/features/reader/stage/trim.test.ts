import { makeIndex } from '@textbook/book-extract/testing';
import { openRows, splitIndex, type Rect } from '@textbook/book-text';
import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';
import { WHOLE_PAGE } from './camera';
import { columnAt } from './column';
import { measureMargins, printedArea, trimmedBox } from './trim';

const LINE = 'the quick brown fox jumps over the lazy dog and then runs far away from it';
const lines = (count: number, text = LINE) => Array(count).fill(text).join('\n');

/** Each page is a list of texts, with the distance of each from the left edge. */
async function bookOf(pages: [x: number, text: string][][]) {
  const pdf = await PDFDocument.create();
  for (const texts of pages) {
    const page = pdf.addPage([600, 800]);
    for (const [x, text] of texts) page.drawText(text, { x, y: 700, size: 12, lineHeight: 15 });
  }
  return openRows(splitIndex(await makeIndex(await pdf.save())));
}

const holds = (box: Rect, { x, y, w, h }: Rect) =>
  box.x <= x && box.y <= y && box.x + box.w >= x + w - 1e-9 && box.y + box.h >= y + h - 1e-9;

test('facing pages, and short ones, are trimmed to one size, and a wide page alone gets more', async () => {
  const pages = Array.from({ length: 12 }, (_, at): [number, string][] => [
    [at % 2 ? 130 : 70, lines(40)],
  ]);
  pages[4] = [[70, 'The end of a chapter.']];
  pages[7] = [[30, lines(40, `${LINE} and on and on and on`)]];
  const book = await bookOf(pages);
  const margins = await measureMargins(book);
  const boxOf = async (at: number) => trimmedBox(margins, at, await book.page(at));

  const [odd, even, short, wide] = await Promise.all([1, 2, 5, 8].map(boxOf));
  expect(odd.w).toBeLessThan(0.7);
  expect(even).toEqual({ ...odd, x: expect.closeTo(odd.x + 0.1, 2) });
  expect(short).toEqual(odd);
  expect(trimmedBox(margins, 3)).toEqual(odd);
  expect(wide.w).toBeGreaterThan(0.8);
});

test('a page that is nearly empty, or whose print is unknown, is shown whole', async () => {
  const book = await bookOf([[[70, 'A title']]]);
  expect(trimmedBox(await measureMargins(book), 1, await book.page(1))).toBe(WHOLE_PAGE);
  const [size, box] = [book.header.sizes[0], { x: 0.1, y: 0.1, w: 0.8, h: 0.8 }];
  expect(trimmedBox({ size, even: box, odd: box }, 1, { size, blocks: [] })).toBe(WHOLE_PAGE);
});

test('no print is ever trimmed away', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const rect = fc
    .tuple(fraction, fraction, fraction, fraction)
    .map(([x, y, w, h]) => ({ x, y, w: w * (1 - x), h: h * (1 - y) }));
  const size = { width: 600, height: 800 };
  const sizes = fc.constantFrom(size, { width: 800, height: 600 });
  fc.assert(
    fc.property(
      rect,
      fc.array(rect, { minLength: 1, maxLength: 3 }),
      sizes,
      (usual, rects, own) => {
        const page = {
          size: own,
          blocks: rects.map((rect) => ({ kind: 'picture', start: 0, end: 0, rect })),
        };
        const box = trimmedBox({ size, even: usual, odd: usual }, 1, page);
        return holds(box, printedArea(page)!) && holds(WHOLE_PAGE, box);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('the column under a point is found, whatever runs across both', async () => {
  const half = lines(30, 'the quick brown fox jumps over the lazy dog');
  const book = await bookOf([
    [
      [50, `${LINE}\n\n${half}`],
      [310, `\n\n${half}`],
    ],
  ]);
  const page = await book.page(1);
  const [left, right] = [0.1, 0.6].map((x) => columnAt(page, { x, y: 0.17 })!);
  expect([left.x * 600, right.x * 600]).toEqual([
    expect.closeTo(50, -0.5),
    expect.closeTo(310, -0.5),
  ]);
  expect(left.w).toBeCloseTo(right.w);
  expect(left.w).toBeLessThan(0.42);
  expect(columnAt(page, { x: 0.6, y: 0.95 })).toBeUndefined();
});
