import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countRows, indexOfHit, rowAt, sectionsOf } from './sections';

const heights = { notes: 38, chapter: 38, near: 50, fold: 52, untitled: 0, row: 90 };
const [cells, plants] = [
  { title: 'Cells', page: 5, depth: 0 },
  { title: 'Plants', page: 9, depth: 0 },
];
const groups = {
  exact: [
    { chapter: null, listing: true, first: 0, count: 4 },
    { chapter: cells, listing: false, first: 4, count: 2 },
    { chapter: plants, listing: false, first: 6, count: 1 },
    { chapter: plants, listing: true, first: 7, count: 3 },
  ],
  near: [{ chapter: plants, listing: false, first: 0, count: 5 }],
};
const shown = { groups, notes: 0, chapter: null, unfolded: false, bookTitle: 'In the book' };
const outline = (changes) =>
  sectionsOf({ ...shown, ...changes }).map(
    ({ kind, title, total, count }) => `${title || kind} ${total ?? count}`,
  );

test('contents and index fold into one row, and words near each other follow the phrase', () => {
  expect(outline({})).toEqual(['fold 7', 'Cells 2', 'Plants 1', 'near 5', 'Plants 5']);
  expect(outline({ unfolded: true, notes: 1 }).slice(0, 5)).toEqual([
    'notes 1',
    'fold 7',
    'untitled 4',
    'untitled 3',
    'Cells 2',
  ]);
});

test('a chapter filter leaves the hits of that chapter', () => {
  expect(outline({ chapter: cells })).toEqual(['Cells 2']);
  expect(indexOfHit(sectionsOf({ ...shown, chapter: cells }), 'exact', 6)).toBe(-1);
});

test('rows are where a list that laid them all out would put them', () => {
  const changes = fc.record({
    notes: fc.nat(3),
    unfolded: fc.boolean(),
    chapter: fc.constantFrom(null, cells, plants),
  });
  fc.assert(
    fc.property(changes, (changed) => {
      const all = sectionsOf({ ...shown, ...changed });
      const laidOut = all.flatMap((section) => [
        ...(heights[section.kind] ? [{ section, place: -1, length: heights[section.kind] }] : []),
        ...Array.from({ length: section.count }, (_, place) => ({
          section,
          place,
          length: heights.row,
        })),
      ]);
      expect(countRows(all)).toBe(laidOut.length);
      let offset = 0;
      laidOut.forEach((row, index) => {
        const { list, first } = row.section;
        expect(rowAt(all, index, heights)).toEqual({ ...row, offset });
        if (list && row.place >= 0) expect(indexOfHit(all, list, first + row.place)).toBe(index);
        offset += row.length;
      });
      expect(rowAt(all, laidOut.length, heights)).toBeUndefined();
    }),
    { seed: 1 },
  );
});
