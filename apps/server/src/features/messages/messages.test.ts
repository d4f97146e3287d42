import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { seedClass } from '../../testing/client';
import { outcome, serverForFile } from '../../testing/suite';

const { url } = await serverForFile();
const open = (user, { id }) => user.call('openThread', { body: { userId: id } });
const say = (user, thread, body, id?) =>
  user.call('sendMessage', { params: thread, body: { id, body } });

test('a thread joins a teacher and a member, once, and never two classmates', async () => {
  const {
    teacher,
    students: [ana, ben],
  } = await seedClass(url);
  const [hers, theirs] = await Promise.all([open(ana, teacher), open(teacher, ana)]);
  expect(theirs).toEqual(hers);
  expect(await outcome(open(ana, ben))).toBe('forbidden');
  expect(await outcome(open(teacher, teacher))).toBe('forbidden');
});

test('a message reaches both at once, is never doubled, and is read up to a point', async () => {
  const {
    teacher,
    students: [ana],
  } = await seedClass(url, ['Ana']);
  const thread = await open(ana, teacher);
  const sockets = [await teacher.listen(), await ana.listen()];
  const id = randomUUID();
  const first = await say(ana, thread, 'One', id);
  expect(await say(ana, thread, 'One', id)).toEqual(first);
  expect(await outcome(say(teacher, thread, 'One', id))).toBe('idTaken');
  for (const socket of sockets) {
    expect(await socket.next('message.new')).toMatchObject({
      message: first,
      thread: { lastMessageAt: first.createdAt },
    });
  }

  const own = await say(teacher, thread, 'Two');
  await say(ana, thread, 'Three');
  await teacher.call('markThreadRead', { params: thread, body: { upTo: own.createdAt } });
  const { items } = await ana.call('listMessages', { params: thread });
  expect(items.map(({ body, readAt }) => [body, readAt !== null])).toEqual([
    ['Three', false],
    ['Two', false],
    ['One', true],
  ]);
});

test('with no shared group left, a thread is read-only', async () => {
  const {
    teacher,
    group,
    students: [ana],
  } = await seedClass(url, ['Ana']);
  const thread = await open(ana, teacher);
  const sent = await say(ana, thread, 'Goodbye');
  await ana.call('leaveGroup', { params: group });
  expect(await outcome(say(teacher, thread, 'Wait'))).toBe('noSharedGroup');
  expect(await say(ana, thread, 'Goodbye', sent.id)).toEqual(sent);
  expect((await ana.call('listThreads')).items).toHaveLength(1);
});
