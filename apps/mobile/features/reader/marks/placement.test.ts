import { makeIndex, makePdf } from '@textbook/book-extract/testing';
import { findPassage, openRows, splitIndex } from '@textbook/book-text';
import { countCharacters, quoteOf, type Annotation } from '@textbook/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextSelection, NO_SELECTION, type SelectionEvent } from '../selection/selection';
import { passageForPage } from './pageWords';
import {
  followWords,
  markAt,
  markBeneath,
  passageOf,
  placePins,
  refitWords,
  wordsUnder,
} from './placement';

const pageOf = async (text: string, rotation: 0 | 90 | 180 | 270 = 0) =>
  (await openRows(splitIndex(await makeIndex(await makePdf([{ text, rotation }]))))).page(1);
const markOf = (parts: Partial<Annotation>) => ({ rects: [], text: null, ...parts }) as Annotation;
const shown = { width: 400, height: 600 };
const LINES = 'The leaf takes in light.\nThe root takes in water.\nThe leaf takes in light.';

test.each([0, 90, 180, 270] as const)(
  'whatever is dragged over on a page turned %i° is marked on its own words',
  async (rotation) => {
    const page = await pageOf(LINES, rotation);
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const point = fc.record({ x: fraction, y: fraction });
    fc.assert(
      fc.property(point, point, (from, to) => {
        const events: SelectionEvent[] = [
          { type: 'begin', point: from, hold: 'caret' },
          { type: 'extend', point: to },
          { type: 'finish' },
        ];
        const { range, offered } = events.reduce(
          (now, event) => nextSelection(page, now, event),
          NO_SELECTION,
        );
        expect(offered).toBe(range !== null);
        const mark = range && markOf(passageOf(page, range));
        if (mark) expect(followWords(mark, page)!.rects).toEqual(mark.rects);
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);

test('a mark follows its words when a new version moves them, and has no place if they are gone', async () => {
  const [before, after] = [await pageOf('Roots drink.'), await pageOf('A new line.\nRoots drink.')];
  const mark = markOf(passageOf(before, findPassage(before, 'drink')!));
  expect(followWords(mark, after)!.rects).toEqual(
    passageOf(after, findPassage(after, 'drink')!).rects,
  );
  expect(
    followWords(mark, {
      size: after.size,
      runs: after.runs,
      text: after.text.replace('drink', 'sleep'),
    }),
  ).toBeNull();
});

test.each([
  ['Exercise 11', 'Exercise 12'],
  ['mitosis', 'meiosis'],
])('a mark is not left on %s when %s moves down', async (other, own) => {
  const [before, after] = [await pageOf(own), await pageOf(`${other}\n${own}`)];
  const mark = markOf(passageOf(before, findPassage(before, own)!));
  expect(wordsUnder(after, followWords(mark, after)!.rects)).toBe(own);
});

test('a mark is not painted on another number, nor moved in a file that was never replaced', async () => {
  const [before, after] = [await pageOf('Exercise 12'), await pageOf('Exercise 11')];
  const mark = markOf(passageOf(before, findPassage(before, 'Exercise 12')!));
  expect(followWords(mark, after)).toBeNull();
  const misread = await pageOf('Fxcrcisc IZ\nExercise 12');
  expect(refitWords(mark, misread)).toBe(mark);
});

test('a mark stored before its ligatures could be read stays on its words', async () => {
  const page = await pageOf('An efficient flow of flame.\nThe word ame.');
  const stored = (words: string, passage: string) =>
    markOf({ ...passageOf(page, findPassage(page, words)!), passage });
  for (const passage of ['ecient ow', 'e\uf001cient \u0003ow', 'e cient ow']) {
    const mark = stored('efficient flow', passage);
    expect(followWords(mark, page)).toBe(mark);
  }
  const short = stored('flame', 'ame');
  expect(followWords(short, page)!.rects[0]!.y).toBe(short.rects[0]!.y);
});

test('every mark on the same words can be reached from any other', () => {
  const [a, b, c] = [0.1, 0.12, 0.14].map((x) =>
    markOf({ rects: [{ x, y: 0.5, w: 0.1, h: 0.02 }] }),
  );
  const below = markOf({ rects: [{ x: 0.1, y: 0.519, w: 0.1, h: 0.02 }] });
  const marks = [a, b, below, c];
  expect(marks.map((mark) => marks.indexOf(markBeneath(marks, mark)!))).toEqual([1, 3, -1, 0]);
});

test('a passage past the limit is cut short, and all of it is still marked', async () => {
  const page = await pageOf(
    Array(36).fill('the quick brown fox jumps over the lazy dog and runs far away').join('\n'),
  );
  const { passage, rects } = passageOf(page, { start: 0, end: page.text.length });
  expect(countCharacters(passage!)).toBe(2000);
  expect(rects).toHaveLength(36);
  expect(wordsUnder(page, rects)).toBe(page.text.replaceAll('\n', ' '));
  const mark = markOf({ passage, rects });
  expect(followWords(mark, page)).toBe(mark);
});

test('pins stay on the page and clear of each other', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 15 }), (ys) => {
      const notes = ys.map((y) => markOf({ text: 'Note', rects: [{ x: 0, y, w: 0.1, h: 0 }] }));
      const tops = placePins(notes, shown).map(({ at }) => at.y * shown.height);
      return tops.every((top, index) => top < 590 && top - (tops[index - 1] ?? -14) >= 25);
    }),
    { seed: 1 },
  );
});

test('a tap finds the smallest mark under it, or the pin of a note without words', () => {
  const line = markOf({ rects: [{ x: 0.1, y: 0.5, w: 0.8, h: 0.02 }] });
  const word = markOf({ rects: [{ x: 0.4, y: 0.5, w: 0.1, h: 0.02 }] });
  const note = markOf({ text: 'On the whole page' });
  const at = (x: number, y: number) => markAt([line, word, note], { x, y }, shown);
  expect(at(0.45, 0.51)).toBe(word);
  expect(at(0.2, 0.525)).toBe(line);
  expect(at(0.95, 0.03)).toBe(note);
  expect(at(0.2, 0.6)).toBeUndefined();
});

test('a bookmark knows its page by its words, wherever on it they come to stand', async () => {
  const long = `${LINES}\nThe stem carries it all upward, to the very last leaf.`;
  const pdf = await makePdf([long, `A new first line.\n${long}`, 'Preface to this edition', '']);
  const book = await openRows(splitIndex(await makeIndex(pdf)));
  const passage = passageForPage(await book.page(1));
  const bookmark = markOf({ kind: 'bookmark', passage });
  expect(quoteOf(bookmark)).toBeNull();
  expect(followWords(bookmark, await book.page(2))).toBe(bookmark);
  expect(followWords(bookmark, await book.page(3))).toBeNull();
  expect(passageForPage(await book.page(4))).toBeNull();
});
