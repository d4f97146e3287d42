import { joinSpans, maxCount } from '@textbook/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aComment, aGroup, at } from '../wall/testing/records';
import { isUnread, spansAfter, spansAfterEach } from './unread';

const said = (minute, fields = {}) =>
  aComment({ id: `c${minute}`, authorId: 'ben', createdStamp: at(minute), ...fields });

const reading = (comments, spans = [], group = aGroup()) => ({
  comments: Object.fromEntries(comments.map((comment) => [comment.id, comment])),
  group,
  userId: 'ana',
  spans,
});

const unreadIds = (state) =>
  Object.values(state.comments).flatMap((comment) => (isUnread(state, comment) ? comment.id : []));

test('nothing is unread that is one’s own, from before joining or upgrading, or archived', () => {
  const comments = [
    said(1),
    said(6),
    said(7, { authorId: 'ana' }),
    said(8, { createdStamp: null }),
  ];
  const joined = aGroup({ joinedStamp: at(5) });
  expect(unreadIds(reading(comments, [], joined))).toEqual(['c6']);
  expect(unreadIds(reading(comments, [], { ...joined, archived: true }))).toEqual([]);
});

test('an endorsement makes a reply new again, for the asker alone', () => {
  const replies = (asker) => [
    said(1, { authorId: asker, kind: 'question' }),
    said(2, { parentId: 'c1', endorsed: true, stamp: at(9) }),
  ];
  const spans = [[at(1), at(2)]];
  expect(unreadIds(reading(replies('cleo'), spans))).toEqual([]);
  const asker = reading(replies('ana'), spans);
  expect(unreadIds(asker)).toEqual(['c2']);
  expect(unreadIds({ ...asker, spans: spansAfter(asker, [asker.comments.c2]) })).toEqual([]);
});

test('on two devices and in any order, exactly what was seen is read', () => {
  const comments = Array.from({ length: 30 }, (_, index) => said(index + 1));
  const visits = fc.array(fc.tuple(fc.boolean(), fc.subarray(comments)), { maxLength: 6 });
  const check = (all) => {
    const devices = [[], []];
    for (const [second, seen] of all) {
      devices[+second] = spansAfter(reading(comments, devices[+second]), seen);
    }
    const seen = new Set(all.flatMap(([, some]) => some));
    expect(unreadIds(reading(comments, joinSpans(devices.flat())))).toEqual(
      comments.filter((comment) => !seen.has(comment)).map(({ id }) => id),
    );
  };
  fc.assert(fc.property(visits, check), { seed: 1 });
});

test('a thread that is read through takes one span, unless a comment may be missing', () => {
  const held = [said(1), said(3)];
  expect(spansAfter(reading(held), held)).toEqual([[at(1), at(3)]]);
  const spans = spansAfterEach(reading(held), held);
  expect(unreadIds(reading([...held, said(2)], spans))).toEqual(['c2']);
});

test('past the limit of spans, nothing that was read becomes unread', () => {
  const comments = Array.from({ length: 300 }, (_, index) => said(index + 1));
  const seen = comments.filter((_, index) => index % 2 === 0);
  const state = reading(comments, spansAfter(reading(comments), seen));
  expect(state.spans).toHaveLength(maxCount.readSpans);
  expect(seen.filter((comment) => isUnread(state, comment))).toEqual([]);
  expect(unreadIds(state)).toHaveLength(maxCount.readSpans);
});
