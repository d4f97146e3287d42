import { expect, test } from 'vitest';
import { PASSWORD, seedClass } from '../../testing/client';
import { freshFetch } from '../../testing/replica';
import { inMs, outcome, serverForFile } from '../../testing/suite';
import { DAY } from '../../time';
import { eraseDeletedComments } from './erasure';
import { eraseClosedReports } from './reports';

const { url, services } = await serverForFile();

async function classWithInsult() {
  const { teacher, group, students } = await seedClass(url, ['Ana', 'Ben', 'Cleo']);
  const [ana, ben, cleo] = students;
  const post = await teacher.post(group, 'Read chapter 1');
  const insult = await ben.comment(post, 'Ana is stupid');
  const report = (who = ana, params = insult) => who.call('reportComment', { params });
  const reports = async (query?) => (await teacher.call('getChanges', { query })).reports ?? [];
  return { teacher, group, ana, ben, cleo, post, insult, report, reports };
}

test('the teacher keeps a reported text and its author, whatever becomes of the comment', async () => {
  const { teacher, ana, ben, post, insult, report, reports } = await classWithInsult();
  await report();
  await report();
  await ben.call('deleteComment', { params: insult });
  await teacher.call('deletePost', { params: post });
  await eraseDeletedComments(services.db, inMs(31 * DAY));
  await eraseClosedReports(services, inMs(31 * DAY));
  expect(await reports()).toMatchObject([
    { body: 'Ana is stupid', authorId: ben.id, reporterId: ana.id, open: true },
  ]);
});

test('nobody else can tell that a report was made', async () => {
  const { teacher, ana, ben, cleo, post, report } = await classWithInsult();
  const before = await Promise.all([ana, ben, cleo].map(freshFetch));
  const socket = await ben.listen();
  socket.frames.length = 0;
  await report();
  expect(await Promise.all([ana, ben, cleo].map(freshFetch))).toEqual(before);
  await teacher.comment(post, 'Next');
  await expect.poll(() => socket.frames.map(({ type }) => type)).toEqual(['comment.new']);
  socket.close();
});

test('a teacher is not told who reported a comment of her own', async () => {
  const { teacher, ana, post, report, reports } = await classWithInsult();
  await report(ana, await teacher.comment(post, 'Hurry up'));
  expect(await reports()).toMatchObject([{ authorId: teacher.id, reporterId: null }]);
});

test('a report that waited offline counts until the deleted text is erased', async () => {
  const { teacher, group, ana, ben, cleo, insult, report, reports } = await classWithInsult();
  expect(await outcome(report(ben))).toBe('forbidden');
  const params = { id: group.id, userId: ana.id };
  await teacher.call('updateMember', { params, body: { muted: true } });
  await ben.call('deleteComment', { params: insult });
  await report();
  await eraseDeletedComments(services.db, inMs(31 * DAY));
  expect(await outcome(report(cleo))).toBe('notFound');
  expect(await reports()).toMatchObject([{ body: 'Ana is stupid' }]);
});

test.each(['closeReports', 'deleteComment'])('%s closes them, for 30 days', async (route) => {
  const { teacher, cleo, insult, report, reports } = await classWithInsult();
  await report();
  await report(cleo);
  await teacher.call(route, { params: insult });
  await report();
  await eraseClosedReports(services, inMs(29 * DAY));
  const closed = { open: false, body: 'Ana is stupid' };
  expect(await reports()).toMatchObject([closed, closed]);

  const { since } = await teacher.call('getChanges');
  await eraseClosedReports(services, inMs(31 * DAY));
  const erased = { deleted: true, body: '', authorId: null, reporterId: null };
  expect(await reports({ since })).toMatchObject([erased, erased]);
});

test('deleted accounts leave a report its text alone', async () => {
  const { ana, ben, report, reports } = await classWithInsult();
  await report();
  for (const user of [ana, ben]) await user.call('deleteAccount', { body: { password: PASSWORD } });
  expect(await reports()).toMatchObject([
    { body: 'Ana is stupid', authorId: null, reporterId: null },
  ]);
});

test('all of a former member’s comments go in one step, in that group only', async () => {
  const { teacher, group, ana, ben, post, report, reports } = await classWithInsult();
  const second = await teacher.post(group, 'Read chapter 2');
  const question = await ana.comment(second, 'Why?', { kind: 'question' });
  const answer = await ben.comment(second, 'Because', { parentId: question.id });
  await ben.comment(second, 'Obviously');
  await teacher.call('endorseReply', { params: answer, body: { endorsed: true } });
  const other = await teacher.createGroup();
  await ben.join(other);
  const elsewhere = await teacher.post(other, 'Hello');
  await ben.comment(elsewhere, 'Hello');
  await report();

  const params = { id: group.id, userId: ben.id };
  await teacher.call('removeMember', { params });
  await teacher.call('updateGroup', { params: group, body: { archived: true } });
  await teacher.call('deleteMemberComments', { params });
  await teacher.call('deleteMemberComments', { params });

  const counts = [post, second, elsewhere].map((one) => teacher.call('getPost', { params: one }));
  expect((await Promise.all(counts)).map(({ commentCount }) => commentCount)).toEqual([0, 1, 1]);
  expect((await ana.call('getChanges')).comments).toMatchObject([
    { id: question.id, questionState: 'open' },
  ]);
  expect(await reports()).toMatchObject([{ open: false, body: 'Ana is stupid' }]);
});

test('read marks from two devices add up, whichever is later', async () => {
  const { ana, post } = await classWithInsult();
  const [a, b, c, d] = [1, 2, 3, 4].map((day) => `2027-01-0${day}T00:00:00.000Z`);
  async function mark(spans, updatedAt) {
    const changes = [{ id: post.id, spans, updatedAt }];
    return (await ana.call('readMarks', { body: { changes } })).items[0];
  }
  await mark([[c, d]], inMs(0));
  const both = await mark([[a, b]], inMs(-DAY));
  expect(both.spans).toEqual([
    [a, b],
    [c, d],
  ]);
  expect(await mark([[a, a]], inMs(0))).toEqual(both);
  expect((await mark([[b, c]], inMs(0))).spans).toEqual([[a, d]]);
});
