import fc from 'fast-check';
import { expect, test } from 'vitest';
import { move, openAt, readingPage, type Move, type Place } from './place';

const after = (start: Place, ...moves: Move[]) =>
  moves.reduce((place, next) => move(place, next, 40), start);
const jump = (page: number): Move => ({ type: 'jump', page });
const follow = (page: number): Move => ({ type: 'follow', page });
const turn = (step: number): Move => ({ type: 'turn', step });

test('a book opens where it was left, or on its first page', () => {
  expect(openAt(40)).toMatchObject({ page: 1, trail: [] });
  expect(openAt(40, 12)).toMatchObject({ page: 12, trail: [] });
});

test('sent to a page, it offers the way back only if it had been read before', () => {
  expect(openAt(40, 12, 30)).toMatchObject({ page: 30, trail: [12] });
  expect(openAt(40, undefined, 30)).toMatchObject({ page: 30, trail: [] });
});

test('a page that a shorter version or a mistyped address lacks gives the nearest', () => {
  expect(openAt(40, 90).page).toBe(40);
  expect(openAt(40, undefined, NaN).page).toBe(1);
  expect(openAt(40, undefined, 2.5).page).toBe(2);
});

test('the way back survives further jumps and a look at the next page', () => {
  expect(after(openAt(40, 5), jump(20), turn(1), jump(30), turn(-1)).trail).toEqual([5]);
});

test('it goes once it is taken, or the reader reads on', () => {
  expect(after(openAt(40, 5), jump(20), jump(5)).trail).toEqual([]);
  expect(after(openAt(40, 5), jump(20), turn(1), turn(1), turn(1)).trail).toEqual([]);
});

test('each link can be walked back, and a visit keeps the reading place meanwhile', () => {
  const far = after(openAt(40, 12, 30, true), follow(3), turn(1), follow(22));
  expect(far.trail).toEqual([12, 30, 4]);
  expect(after(far, jump(4))).toMatchObject({ page: 4, trail: [12, 30] });
  expect(readingPage(far)).toBe(12);
  expect(after(far, { type: 'stay' })).toMatchObject({ page: 22, trail: [], visiting: false });
});

test('a visit to a hit keeps the reading place until the reader returns or reads on', () => {
  const visit = openAt(40, 12, 30, true);
  expect(readingPage(after(visit, turn(1), jump(35)))).toBe(12);
  expect(readingPage(after(openAt(40, 12, undefined, true), jump(35)))).toBe(12);
  expect(readingPage(after(visit, turn(1), turn(1), turn(1)))).toBe(33);
  expect(readingPage(after(visit, jump(12), jump(20)))).toBe(20);
  expect(readingPage(after(openAt(40, 12), jump(20)))).toBe(20);
});

test('no moves leave the book, or offer the way back to the page in view', () => {
  const anyMove = fc.oneof(
    fc.integer({ min: -5, max: 50 }).map(jump),
    fc.integer({ min: 1, max: 40 }).map(follow),
    fc.constantFrom(-1, 1).map(turn),
  );
  fc.assert(
    fc.property(fc.array(anyMove), (moves) => {
      const { page, trail } = after(openAt(40), ...moves);
      return page >= 1 && page <= 40 && !trail.includes(page);
    }),
    { seed: 1 },
  );
});
