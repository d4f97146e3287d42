import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countRows, indexOfRow, rowAt } from './sections';

const heights = { heading: 38, row: 90 };
const sections = fc.array(
  fc.record({ title: fc.option(fc.constant('Chapter')), count: fc.integer({ min: 1, max: 9 }) }),
);

test('rows are where a list that laid them all out would put them', () => {
  fc.assert(
    fc.property(sections, (all) => {
      const laidOut = all.flatMap((section) => [
        ...(section.title ? [{ section, place: -1, length: heights.heading }] : []),
        ...Array.from({ length: section.count }, (_, place) => ({
          section,
          place,
          length: heights.row,
        })),
      ]);
      expect(countRows(all)).toBe(laidOut.length);
      let [offset, nth] = [0, 0];
      laidOut.forEach((row, index) => {
        expect(rowAt(all, index, heights)).toEqual({ ...row, offset });
        if (row.place >= 0) expect(indexOfRow(all, nth++)).toBe(index);
        offset += row.length;
      });
      expect(rowAt(all, laidOut.length, heights)).toBeUndefined();
    }),
    { seed: 1 },
  );
});
