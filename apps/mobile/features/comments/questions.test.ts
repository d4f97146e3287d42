import { expect, test } from 'vitest';
import { aComment, at } from '../wall/testing/records';
import { lastActiveFirst, questionsIn } from './questions';

const asked = (id, minute, questionState) =>
  aComment({ id, kind: 'question', questionState, createdAt: at(minute) });
const reply = (parentId, minute, fields = {}) =>
  aComment({ id: `${parentId}${minute}`, parentId, createdAt: at(minute), ...fields });

test('questions go by their latest reply, each with the reply that answers it', () => {
  const comments = [
    ...[asked('a', 1, 'answered'), reply('a', 2), reply('a', 9, { authorId: 'former' })],
    ...[asked('b', 3, 'answered'), reply('b', 4, { authorId: 'teacher' })],
    reply('b', 5, { endorsed: true }),
    ...[asked('reopened', 6, 'open'), reply('reopened', 7, { authorId: 'teacher' })],
    ...[aComment({ id: 'plain' }), reply('plain', 10), reply('deleted', 11)],
    { ...asked('unsent', 12, 'open'), stamp: '' },
  ];
  const questions = questionsIn(comments, ['teacher', 'former']).sort(lastActiveFirst);
  expect(questions.map(({ question, answer }) => [question.id, answer?.id])).toEqual([
    ['a', 'a9'],
    ['reopened', undefined],
    ['b', 'b5'],
  ]);
});
