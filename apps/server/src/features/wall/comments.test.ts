import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { seedClass } from '../../testing/client';
import { outcome, serverForFile } from '../../testing/suite';
import { DAY, now } from '../../time';
import { eraseDeletedComments } from './erasure';

const server = await serverForFile({ limits: { commentsPerPost: 5 } });

async function classWithPost() {
  const {
    teacher,
    group,
    students: [ana, ben],
  } = await seedClass(server.url);
  const post = await teacher.post(group, 'Read chapter 1');
  const comments = async (query?) =>
    (await ben.call('listComments', { params: post, query })).items;
  return { teacher, group, ana, ben, post, comments };
}

test('a retry gives the first result, even after the post is closed or the comment deleted', async () => {
  const { teacher, ana, ben, post, comments } = await classWithPost();
  const id = randomUUID();
  const [first, retry] = await Promise.all([
    ana.comment(post, 'Hi', { id }),
    ana.comment(post, 'Hi', { id }),
  ]);
  expect(retry).toEqual(first);
  expect(await outcome(ben.comment(post, 'Hi', { id }))).toBe('idTaken');
  await teacher.call('updatePost', { params: post, body: { commentsClosed: true } });
  expect(await ana.comment(post, 'Hi', { id })).toEqual(first);
  await teacher.call('deleteComment', { params: { id } });
  expect(await ana.comment(post, 'Hi', { id })).toMatchObject({ id, deleted: true, body: '' });
  expect(await comments()).toEqual([]);
});

test('a refusal says why', async () => {
  const { teacher, group, ana, ben, post } = await classWithPost();
  await teacher.call('updateMember', {
    params: { id: group.id, userId: ana.id },
    body: { muted: true },
  });
  expect(await outcome(ana.comment(post, 'Hi'))).toBe('muted');
  await teacher.call('updatePost', { params: post, body: { commentsClosed: true } });
  expect(await outcome(ben.comment(post, 'Hi'))).toBe('commentsClosed');
  for (let count = 0; count < 5; count++) await teacher.comment(post, 'The last word');
  expect(await outcome(teacher.comment(post, 'One more'))).toBe('limitReached');
  await teacher.call('deletePost', { params: post });
  expect(await outcome(ben.comment(post, 'Hi'))).toBe('postDeleted');
});

test('a deleted comment loses its text and its count, and its replies stay', async () => {
  const { group, ana, ben, post, comments } = await classWithPost();
  const socket = await ben.listen();
  const top = await ana.comment(post, 'Regrettable');
  const reply = await ben.comment(post, 'Reply', { parentId: top.id });
  const nested = await ana.comment(post, 'Deeper', { parentId: reply.id, kind: 'question' });
  expect(nested).toMatchObject({ parentId: top.id, kind: 'comment' });
  await ana.call('deleteComment', { params: top });
  await ana.call('deleteComment', { params: top });

  expect((await socket.next('comment.deleted')).comment).toMatchObject({ id: top.id, body: '' });
  expect(await comments()).toEqual([reply, nested]);
  expect((await comments({ since: post.stamp }))[0]).toMatchObject({ deleted: true, body: '' });
  expect((await ben.call('listPosts', { params: group })).items[0].commentCount).toBe(2);
});

test('deleted text is kept for 30 days, then erased, that of a deleted post’s comments too', async () => {
  const { teacher, ana, post } = await classWithPost();
  await ana.call('deleteComment', { params: await ana.comment(post, 'Unkind') });
  await ana.comment(post, 'Unkind');
  await teacher.call('deletePost', { params: post });
  const { db } = server.services;
  const start = Date.now();
  onTestFinished(() => vi.useRealTimers());
  async function bodiesAfter(days) {
    vi.setSystemTime(start + days * DAY);
    await eraseDeletedComments(db, now());
    return (
      await db.selectFrom('comments').select('body').where('postId', '=', post.id).execute()
    ).map((row) => row.body);
  }
  expect(await bodiesAfter(29.9)).toEqual(['Unkind', 'Unkind']);
  expect(await bodiesAfter(30.1)).toEqual(['', '']);
});

test('a quote needs its book shared with the group, and a parent must be on the same post', async () => {
  const { teacher, group, ana, post } = await classWithPost();
  const book = await teacher.upload(await makePdf(['Cells']));
  const quote = { materialId: book.id, version: 1, page: 1, text: 'Cells', rects: [] };
  expect(await outcome(ana.comment(post, 'Why?', { quote }))).toBe('materialNotShared');
  const other = await teacher.post(group, 'The book', { materialIds: [book.id] });
  const comment = await ana.comment(post, 'Why?', { quote });
  expect(comment.quote).toEqual(quote);
  expect(await outcome(ana.comment(other, 'Hm', { parentId: comment.id }))).toBe('notFound');
});

describe('a question', () => {
  async function asked() {
    const school = await classWithPost();
    const question = await school.ana.comment(school.post, 'Why?', { kind: 'question' });
    const reply = (user) => user.comment(school.post, 'Because', { parentId: question.id });
    return {
      ...school,
      question,
      reply,
      state: async () => (await school.comments())[0].questionState,
    };
  }

  test('is answered while it has the teacher’s reply or an endorsed one', async () => {
    const { teacher, ben, reply, state } = await asked();
    const bens = await reply(ben);
    const endorse = async (endorsed) =>
      (await teacher.call('endorseReply', { params: bens, body: { endorsed } })).items;
    expect(await state()).toBe('open');
    expect(await endorse(true)).toMatchObject([{ endorsed: true }, { questionState: 'answered' }]);
    const teachers = await reply(teacher);
    await endorse(false);
    expect(await state()).toBe('answered');
    await teacher.call('deleteComment', { params: teachers });
    expect(await state()).toBe('open');
  });

  test('is reopened or closed by its asker, and then stays closed', async () => {
    const { teacher, ana, question, reply, state } = await asked();
    const set = (state) => ana.call('setQuestionState', { params: question, body: { state } });
    await reply(teacher);
    expect(await set('open')).toMatchObject({ questionState: 'open' });
    await reply(teacher);
    expect(await state()).toBe('answered');
    await set('closed');
    await reply(teacher);
    expect(await state()).toBe('closed');
  });
});
