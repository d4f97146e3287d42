import { expect, test } from 'vitest';
import { aComment, aGroup, aPost } from '../wall/testing/records';
import { commentBarrier, powersOver } from './rules';

test('says why a comment would be refused', () => {
  const closed = aPost({ commentsClosed: true });
  expect(commentBarrier(aGroup(), aPost())).toBeNull();
  expect(commentBarrier(aGroup(), closed)).toBe('commentsClosed');
  expect(commentBarrier(aGroup({ muted: true }), aPost())).toBe('muted');
  expect(commentBarrier(aGroup({ teaches: true }), closed)).toBeNull();
  expect(commentBarrier(aGroup({ teaches: true, archived: true }), aPost())).toBe('groupArchived');
});

const question = aComment({ kind: 'question', questionState: 'open' });
const reply = aComment({ id: 'reply', authorId: 'classmate', parentId: question.id });

test.each([
  ['the asker', 'student', question, question, ['close', 'delete']],
  [
    'an answered asker',
    'student',
    { ...question, questionState: 'answered' },
    question,
    ['reopen', 'delete'],
  ],
  ['a classmate', 'classmate', question, question, ['report']],
  ['a pupil, to the teacher', 'student', { ...reply, authorId: 'teacher' }, question, []],
  ['the teacher, to an answer', 'teacher', reply, question, ['endorse', 'moderate', 'delete']],
  ['the teacher, to a mere reply', 'teacher', reply, aComment(), ['moderate', 'delete']],
  ['the teacher, to their own', 'teacher', { ...reply, authorId: 'teacher' }, question, ['delete']],
])('what %s may do', (_, userId, comment, root, expected) => {
  const powers = (group) =>
    Object.entries(
      powersOver(userId, { ...group, teaches: userId === 'teacher' }, comment, root),
    ).flatMap(([power, held]) => (held ? power : []));
  expect(powers(aGroup())).toEqual(expected);
  expect(powers(aGroup({ archived: true }))).toEqual(
    expected.filter((power) => ['report', 'moderate', 'delete'].includes(power)),
  );
});

test('a comment that is still on its way can only be deleted', () => {
  const powers = powersOver('student', aGroup(), { ...question, stamp: '' }, question);
  expect(Object.entries(powers).filter(([, held]) => held)).toEqual([['delete', true]]);
});
