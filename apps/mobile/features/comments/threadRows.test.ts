import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aComment, at } from '../wall/testing/records';
import { threadRows } from './threadRows';

const outline = (comments) =>
  threadRows(comments).map(({ id, comment }) => (comment ? id : `(${id})`));

test('replies follow their comment, and outlive it', () => {
  const first = aComment({ id: 'first', createdAt: at(1) });
  const second = aComment({ id: 'second', createdAt: at(3) });
  const early = aComment({ id: 'early', parentId: 'first', createdAt: at(2) });
  const late = aComment({ id: 'late', parentId: 'first', createdAt: at(4) });
  expect(outline([late, second, early, first])).toEqual(['first', 'early', 'late', 'second']);
  expect(outline([late, second, early])).toEqual(['(first)', 'early', 'late', 'second']);
});

test('unsent comments come last, in the order they were written', () => {
  const unsent = (id: string, minutes: number) =>
    aComment({ id, createdAt: at(minutes), stamp: '' });
  const delivered = aComment({ id: 'delivered', createdAt: at(9) });
  expect(outline([unsent('a', 2), delivered, unsent('b', 1)])).toEqual(['delivered', 'b', 'a']);
});

test('every comment is shown once, under its own root, in one order on every device', () => {
  const threads = fc
    .array(fc.record({ parent: fc.option(fc.nat(4)), minutes: fc.nat(5), kept: fc.boolean() }))
    .map((plans) =>
      plans.flatMap(({ parent, minutes, kept }, index) => {
        const parentId = index > 4 && parent !== null ? `c${parent}` : null;
        return kept ? aComment({ id: `c${index}`, parentId, createdAt: at(minutes) }) : [];
      }),
    );
  fc.assert(
    fc.property(threads, (comments) => {
      const rows = threadRows(comments);
      expect(threadRows(comments.toReversed())).toEqual(rows);
      expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
      expect(new Set(rows.flatMap(({ comment }) => comment ?? []))).toEqual(new Set(comments));

      let branch = '';
      for (const { id, comment, root } of rows) {
        if (comment?.parentId) expect(comment.parentId).toBe(branch);
        else branch = id;
        expect(root).toBe(comments.find((each) => each.id === branch) ?? null);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
