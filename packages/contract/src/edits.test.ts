import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editBetween, editSet, withTimesUpTo } from './edits';
import { mergeEdit } from './offlineEdits';

const at = (second: number) => new Date(Date.UTC(2027, 0, 4, 9, 0, second)).toISOString();
const mark = { id: 'a', page: 2, color: 'green', text: null, rects: [1], deleted: false };
const created = { ...mark, updatedAt: at(0) };

/** An edit as a device makes it: the record as it last saw it, naming what was touched. */
function edit(record, change, second) {
  const fieldTimes = Object.fromEntries(Object.keys(change).map((field) => [field, at(second)]));
  return { ...record, ...change, updatedAt: at(second), fieldTimes };
}
const after = (name, ...edits) =>
  edits.reduce((held, next) => mergeEdit(name, held, next), undefined);

test('a form gives only what was touched, and sets as additions and removals', () => {
  const before = { title: 'Cells', maxScore: 20, groupIds: ['a', 'b'], materialIds: ['m', 'n'] };
  const typed = { ...before, title: 'Plants', groupIds: ['a', 'c'], materialIds: ['n', 'm'] };
  const { groupIds, ...rest } = editBetween(before, typed);
  expect(rest).toEqual({ title: 'Plants' });
  expect(editSet(['a', 'b', 'elsewhere'], groupIds)).toEqual(['a', 'elsewhere', 'c']);
  expect(editSet(['a'], ['b'])).toEqual(['b']);
  expect(editSet(['a'])).toEqual(['a']);
});

test('edits to any fields, in any order and repeated, leave the latest value of each', () => {
  const changes = fc.array(fc.subarray(['page', 'color', 'text'], { minLength: 1 }));
  fc.assert(
    fc.property(changes, fc.infiniteStream(fc.nat()), (touched, numbers) => {
      const values = touched.map((fields, n) => Object.fromEntries(fields.map((f) => [f, n])));
      const edits = [created, ...values.map((change, n) => edit(mark, change, n + 1))];
      const shuffled = [...edits, ...edits]
        .map((each) => [numbers.next().value, each])
        .sort(([a], [b]) => a - b)
        .map(([, each]) => each);
      const merged = after('annotations', ...shuffled);
      expect(merged).toMatchObject(Object.assign({}, mark, ...values));
      expect(merged.updatedAt).toBe(at(touched.length));
      for (const each of edits) expect(mergeEdit('annotations', merged, each)).toBe(merged);
    }),
    { seed: 1 },
  );
});

test('a deletion erases the words, and only a later edit brings them back', () => {
  const noted = { ...created, text: 'Exam!' };
  const deletion = edit(noted, { deleted: true }, 5);
  const recolour = (second) => edit(noted, { color: 'blue' }, second);
  expect(after('annotations', noted, deletion, recolour(4))).toMatchObject({
    deleted: true,
    text: null,
    rects: [],
  });
  for (const order of [
    [deletion, recolour(6)],
    [recolour(6), deletion],
  ]) {
    expect(after('annotations', noted, ...order)).toMatchObject({
      ...mark,
      color: 'blue',
      text: 'Exam!',
    });
  }
});

test('a start and an end from two devices both stay, unless the slot would end before it starts', () => {
  const slot = { start: '09:00', end: '11:00', deleted: false, updatedAt: at(0) };
  const late = edit(slot, { start: '10:00' }, 1);
  expect(after('slots', slot, late, edit(slot, { end: '10:30' }, 2))).toMatchObject({
    start: '10:00',
    end: '10:30',
  });
  expect(after('slots', slot, edit(slot, { end: '09:30' }, 2), late)).toMatchObject({
    start: '09:00',
    end: '09:30',
  });
});

test('times from the future are cut back', () => {
  const item = { updatedAt: at(9), fieldTimes: { score: at(9), comment: at(1) } };
  expect(withTimesUpTo(item, at(5))).toEqual({
    updatedAt: at(5),
    fieldTimes: { score: at(5), comment: at(1) },
  });
});
