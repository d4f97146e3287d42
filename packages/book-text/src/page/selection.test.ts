import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  findInText,
  findPassage,
  offsetAt,
  rangeHandles,
  rangeRects,
  rangeText,
  underlineSide,
  wordAt,
} from '..';
import { pageText, seeded } from '../testing/arbitraries';
import { SIZE, typeset } from '../testing/books';

const centre = ({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 });
const over = (page, offset) => centre(rangeRects(page, { start: offset, end: offset + 1 })[0]);

describe.each([0, 1, 2, 3])('on a page turned %i quarters', (turn) => {
  const page = typeset('It’s called photo-\nsynthesis, in 赤黒木\nend', turn);
  const wordOver = (offset) => rangeText(page, wordAt(page, over(page, offset)));

  test('a press selects the word under it', () => {
    expect([0, 7, 13, 22, 28, 34].map(wordOver)).toEqual([
      'It’s',
      'called',
      'photosynthesis',
      'photosynthesis',
      ',',
      '黒',
    ]);
    expect(wordAt(page, { x: 0.5, y: 0.5 })).toBeNull();
  });

  test('a handle dropped where it stands keeps its offset', () => {
    const { start, end } = rangeHandles(page, { start: 5, end: 23 });
    const middle = ({ top, bottom }) => ({ x: (top.x + bottom.x) / 2, y: (top.y + bottom.y) / 2 });
    expect([offsetAt(page, middle(start)), offsetAt(page, middle(end))]).toEqual([5, 23]);
  });

  test('an underline goes at the feet of the letters', () => {
    const [rect] = rangeRects(page, { start: 5, end: 11 });
    expect(underlineSide(page, rect)).toBe(['bottom', 'left', 'top', 'right'][turn]);
  });
});

test('a drag into the margin stays on its line, though a longer one is nearer', () => {
  const page = typeset('a much longer line of text\nshort\nanother long line of text');
  const { y } = over(page, 28);
  expect([offsetAt(page, { x: 0, y }), offsetAt(page, { x: 0.95, y })]).toEqual([27, 32]);
});

test('a handle never lands inside a character', () => {
  const page = typeset('a🌱e\u0301b');
  const offsets = Array.from({ length: 200 }, (_, step) =>
    offsetAt(page, { x: step / 1000, y: 0.07 }),
  );
  expect(new Set(offsets)).toEqual(new Set([0, 1, 3, 5, 6]));
});

test('a page without text has nothing to select', () => {
  const page = typeset('');
  const point = { x: 0.5, y: 0.5 };
  expect([wordAt(page, point), offsetAt(page, point), findPassage(page, 'a')]).toEqual([
    null,
    null,
    null,
  ]);
});

test('the two directions of one line make one rectangle where they meet', () => {
  const band = { vertical: false, top: 100, bottom: 164 };
  const runs = [
    { ...band, start: 0, edges: [1024, 992, 960, 928] },
    { ...band, start: 3, edges: [832, 864, 896, 928] },
  ];
  const page = { text: 'אב DNA', runs, size: SIZE };
  const spans = (end) =>
    rangeRects(page, { start: 0, end }).map(({ x, w }) => [x * 4096, w * 4096]);
  expect(spans(6)).toEqual([[832, 192]]);
  expect(spans(4)).toEqual([
    [928, 96],
    [832, 32],
  ]);
});

test('a quote from another edition is found as search would find it', () => {
  expect(findPassage(typeset('The ﬁrst\nLeaf'), 'the first leaf')).toEqual({ start: 0, end: 13 });
});

describe('any selected passage', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const selections = fc.tuple(pageText, fc.nat(3), share, share).map(([text, turn, ...ends]) => {
    const page = typeset(text, turn);
    const drawn = [...text.matchAll(/\S/g)].map(({ index }) => index);
    const points = ends
      .sort()
      .map((end) => over(page, drawn[Math.round(end * (drawn.length - 1))]));
    return { page, points };
  });

  test('is found again at the same rectangles', () => {
    fc.assert(
      fc.property(selections, ({ page, points }) => {
        const [start, end] = points.map((point) => offsetAt(page, point)).sort((a, b) => a - b);
        const rects = rangeRects(page, { start, end });
        fc.pre(rects.length > 0);
        const again = findPassage(page, rangeText(page, { start, end }), rects[0]);
        expect(rangeRects(page, again)).toEqual(rects);
      }),
      { ...seeded, numRuns: 2000 },
    );
  });

  test('is a hit at the same rectangles when it is pasted into search', () => {
    fc.assert(
      fc.property(selections, ({ page, points }) => {
        const words = points.map((point) => wordAt(page, point)).sort((a, b) => a.start - b.start);
        const range = { start: words[0].start, end: words[1].end };
        const passage = rangeText(page, range);
        fc.pre(/^[\p{L}\p{N}].*[\p{L}\p{N}]$/u.test(passage));
        // Hits never overlap, so one that starts earlier can take this one's place.
        const hit = findInText(page.text, passage).find(({ end }) => end > range.start);
        fc.pre(!hit || hit.start >= range.start);
        expect(hit && rangeRects(page, hit)).toEqual(rangeRects(page, range));
      }),
      { ...seeded, numRuns: 2000 },
    );
  });
});
