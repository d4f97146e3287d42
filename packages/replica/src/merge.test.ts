import fc from 'fast-check';
import { expect, test } from 'vitest';
import { merge } from './merge';
import { applyWrites, emptyTables } from './tables';

const at = (tick) => new Date(tick).toISOString();
const group = (tick, deleted = false) => ({ groups: [{ id: 'g', stamp: at(tick), deleted }] });
const post = (id, tick, deleted = false) => ({
  posts: [{ id, groupId: 'g', body: `v${tick}`, stamp: at(tick), deleted }],
});
const comment = (id, postId, tick, deleted = false) => ({
  comments: [{ id, postId, groupId: 'g', stamp: at(tick), deleted }],
});

function replicaOf(batches) {
  const tombstones = new Map();
  return batches.reduce(
    (held, changes) => applyWrites(held, merge(held, tombstones, changes)),
    emptyTables,
  );
}

function receive(...batches) {
  const tables = replicaOf(batches);
  const live = (name) => Object.values(tables[name]).flatMap((bucket) => Object.values(bucket));
  const ids = (name) => live(name).map(({ id, stamp }) => `${id}@${Date.parse(stamp)}`);
  return [...ids('groups'), ...ids('posts').sort(), ...ids('comments').sort()];
}

test('a late reply does not undo a newer frame', () => {
  expect(receive(group(1), post('p', 3), post('p', 2))).toEqual(['g@1', 'p@3']);
  expect(receive(group(1), post('p', 3, true), post('p', 2))).toEqual(['g@1']);
});

test('leaving a group takes its wall, and rejoining lets it back', () => {
  const wall = [post('p', 2), comment('c', 'p', 3)];
  expect(receive(group(1), ...wall, group(4, true))).toEqual([]);
  expect(receive(group(1), group(4, true), ...wall)).toEqual([]);
  expect(receive(group(1), comment('c', 'unfetched', 3), group(4, true))).toEqual([]);
  expect(receive(group(1), ...wall, group(4, true), group(5), ...wall, group(4, true))).toEqual([
    'g@5',
    'p@2',
    'c@3',
  ]);
});

test('a late reply does not bring back what only the teacher sees after a hand-over', () => {
  const taught = (tick, teaches) => ({ groups: [{ ...group(tick).groups[0], teaches }] });
  const record = { id: 'x', userId: 'u', groupId: 'g', postId: 'p', stamp: at(2), deleted: false };
  const late = {
    members: [{ ...record, status: 'active', email: 'ana@school.example' }],
    posts: [{ ...record, scheduledFor: at(9) }],
    assessments: [record],
    grades: [{ ...record, assessmentId: 'x', studentId: 'u' }],
    completions: [record],
    reports: [record],
  };
  function heldAfter(...batches) {
    const tables = replicaOf(batches);
    return Object.keys(late).filter((name) => JSON.stringify(tables[name]).includes('stamp'));
  }
  expect(heldAfter(taught(1, true), taught(3, false), late)).toEqual([]);
  expect(heldAfter(taught(3, false), { ...taught(1, true), ...late })).toEqual([]);
  expect(heldAfter(taught(1, false), { ...taught(3, true), ...late })).toEqual(Object.keys(late));
});

test('a change leaves other parents’ buckets identical', () => {
  const tombstones = new Map();
  const before = applyWrites(emptyTables, merge(emptyTables, tombstones, comment('a', 'p', 1)));
  const after = applyWrites(before, merge(before, tombstones, comment('b', 'q', 2)));
  expect(after.comments.p).toBe(before.comments.p);
  expect(before.comments.q).toBeUndefined();
});

test('any order and any repetition of the same changes ends in the same records', () => {
  const step = fc.record({ post: fc.nat(2), comment: fc.option(fc.nat(2)), deleted: fc.boolean() });
  const history = fc.array(step, { maxLength: 20 }).map((steps) => {
    const gone = new Set();
    return steps.flatMap((each, tick) => {
      const postId = `p${each.post}`;
      const id = each.comment === null ? postId : `${postId}c${each.comment}`;
      if (gone.has(postId) || gone.has(id)) return [];
      if (each.deleted) gone.add(id);
      return id === postId ? post(id, tick, each.deleted) : comment(id, postId, tick, each.deleted);
    });
  });
  const reordered = history.chain((batches) =>
    fc.tuple(
      fc.constant(batches),
      fc.shuffledSubarray([...batches, ...batches], { minLength: batches.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(reordered, ([inOrder, shuffled]) => {
      expect(receive(...shuffled)).toEqual(receive(...inOrder));
    }),
    { seed: 4, numRuns: 300 },
  );
});
