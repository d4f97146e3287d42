import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrangeFeed, countNewer, isUnread, postToAskOn } from './feed';
import { aGroup, aPost, aQuote, at } from './testing/records';

const moment = fc.nat(8).map(at);
const walls = fc.uniqueArray(
  fc
    .record({
      id: fc.uuid(),
      createdAt: moment,
      scheduledFor: fc.option(moment, { freq: 2 }),
      pinned: fc.boolean(),
    })
    .map(aPost),
  { selector: (post) => post.id },
);

test('every device lists each post once, in one order, whatever is pinned', () => {
  fc.assert(
    fc.property(walls, (posts) => {
      const { published, scheduled, pinned } = arrangeFeed(posts);
      expect(new Set([...published, ...scheduled])).toEqual(new Set(posts));
      expect(published.length + scheduled.length).toBe(posts.length);
      expect(arrangeFeed(posts.toReversed()).published).toEqual(published);

      const appeared = published.map((post) => post.createdAt);
      expect(appeared).toEqual(appeared.toSorted().reverse());
      const due = scheduled.map((post) => post.scheduledFor);
      expect(due).toEqual(due.toSorted());
      expect(pinned.filter((post) => post.scheduledFor || !post.pinned)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('holds back exactly the posts that are newer than the top one shown', () => {
  fc.assert(
    fc.property(walls, moment, (posts, shownUpTo) => {
      const { published } = arrangeFeed(posts);
      expect(published.slice(0, countNewer(published, shownUpTo))).toEqual(
        published.filter((post) => post.createdAt > shownUpTo),
      );
    }),
    { seed: 1 },
  );
});

test('a post is unread if it is someone else’s, came after joining, and was not viewed', () => {
  const group = aGroup({ joinedAt: at(10) });
  const post = aPost({ createdAt: at(11) });
  expect(isUnread(post, group, 'student', {})).toBe(true);
  expect(isUnread(post, group, 'student', { post: {} })).toBe(false);
  expect(isUnread(post, group, 'teacher', {})).toBe(false);
  expect(isUnread(post, { ...group, teaches: true }, 'successor', {})).toBe(false);
  expect(isUnread(aPost({ createdAt: at(9) }), group, 'student', {})).toBe(false);
  expect(isUnread(post, { ...group, archived: true }, 'student', {})).toBe(false);
});

test('a question goes to the newest open post that attaches or quotes the book', () => {
  const attached = aPost({ id: 'attached', createdAt: at(1), materialIds: ['book'] });
  const quoted = aPost({ id: 'quoted', createdAt: at(2), quote: aQuote('Cells divide') });
  const unsuitable = [
    aPost({ id: 'closed', createdAt: at(3), materialIds: ['book'], commentsClosed: true }),
    aPost({ id: 'later', createdAt: at(4), materialIds: ['book'], scheduledFor: at(9) }),
    aPost({ id: 'other', createdAt: at(5), materialIds: ['atlas'] }),
  ];
  expect(postToAskOn([attached, quoted, ...unsuitable], 'book')).toBe(quoted);
  expect(postToAskOn([attached, ...unsuitable], 'book')).toBe(attached);
  expect(postToAskOn(unsuitable, 'book')).toBeUndefined();
});
