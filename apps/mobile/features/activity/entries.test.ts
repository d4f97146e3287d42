import { expect, test } from 'vitest';
import { aComment, aGroup, at } from '../wall/testing/records';
import { entriesOf } from './entries';
import { arrangeRows, MAX_EARLIER } from './rows';

const said = (id, minute, authorId, fields = {}) =>
  aComment({ id, authorId, createdAt: at(minute), ...fields });

const comments = [
  said('question', 1, 'ana', { kind: 'question' }),
  said('guess', 2, 'ben', { parentId: 'question' }),
  said('answer', 3, 'teacher', { parentId: 'question' }),
  said('remark', 4, 'ben'),
  said('before', 5, 'cleo', { parentId: 'remark' }),
  said('hers', 6, 'ana', { parentId: 'remark' }),
  said('after', 7, 'ben', { parentId: 'remark' }),
];

function listed(userId, unreadIds) {
  return entriesOf({
    postId: 'post',
    comments: Object.fromEntries(comments.map((comment) => [comment.id, comment])),
    group: aGroup({ teaches: userId === 'teacher' }),
    userId,
    spans: [],
    unread: comments.filter(({ id }) => unreadIds.includes(id)),
  }).map((entry) => [entry.kind, entry.comments.map(({ id }) => id).join(), entry.unread]);
}

test('a pupil is told of answers and replies to her, and of nothing else', () => {
  expect(listed('ana', ['answer', 'remark'])).toEqual([
    ['reply', 'guess', false],
    ['answer', 'answer', true],
    ['alsoReplied', 'after', false],
  ]);
  expect(listed('dan', ['answer'])).toEqual([]);
});

test('a teacher gets each question, and a post’s other comments as one entry', () => {
  expect(listed('teacher', ['question', 'guess', 'hers'])).toEqual([
    ['question', 'question', true],
    ['comments', 'hers,guess', true],
  ]);
  expect(listed('teacher', [])[1]).toEqual(['comments', 'after', false]);
});

test('what is unread or reported is never cut from the list, however old', () => {
  const entry = (key, minute, kind, unread) => ({ key, at: at(minute), kind, unread });
  const read = Array.from({ length: 150 }, (_, n) => entry(`read${n}`, 10 + n, 'reply', false));
  const old = [
    entry('closed', 0, 'report', false),
    entry('open', 1, 'report', true),
    entry('unread', 2, 'reply', true),
    entry('justRead', 3, 'reply', false),
  ];
  const keys = arrangeRows([...read, ...old], new Set(['justRead'])).map(({ key }) => key);
  expect(keys.slice(0, 7).join(' ')).toBe('reported open new justRead unread earlier read149');
  expect(keys.slice(6)).toHaveLength(MAX_EARLIER + 1);
  expect(keys.at(-1)).toBe('closed');
});
