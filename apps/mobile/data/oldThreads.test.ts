import { seedClass } from '@textbook/server/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { digestOf } from '../features/messages/threads';
import { RECENT_THREADS } from './records/recordRows';
import { selectRecords } from './records/selectors';
import { backUp, serve } from './testing/restoredServer';
import { signedInDevice } from './testing/testDevice';

const OLD_THREADS = 4;

/** Each of her threads has two messages, both read. The oldest threads come first. */
async function teacherWithThreads() {
  const server = await serve();
  const names = Array.from({ length: RECENT_THREADS + OLD_THREADS }, (_, at) => `Pupil ${at}`);
  const { teacher, students } = await seedClass(server.url, names);
  const threads = [];
  for (const student of students) {
    const params = await teacher.call('openThread', { body: { userId: student.id } });
    const write = (body) => student.call('sendMessage', { params, body: { body } });
    const read = ({ createdAt: upTo }) =>
      teacher.call('markThreadRead', { params, body: { upTo } });
    await write('First');
    await read(await write('Second'));
    threads.push({ id: params.id, write, read });
  }
  return { server, teacher, threads, phone: await signedInDevice(server.url, teacher.email) };
}

const bodies = (phone, { id }) =>
  selectRecords(phone.state, 'messages', id)
    .map(({ body }) => body)
    .sort();

/** What the list of threads and its badge show. */
const digests = (phone, threads) =>
  threads.map(({ id }) =>
    digestOf(selectRecords(phone.state, 'messages', id), phone.account.userId),
  );

async function allMessages(phone, threads) {
  for (const { id } of threads) await phone.account.loadThread(id);
  expect(phone.state.sync.partlyLoadedThreads.size).toBe(0);
  return new Set(phone.records('messages'));
}

test('old threads stay on disk until they are opened or change, and end equal to a fresh fetch', async () => {
  const { server, teacher, threads, phone } = await teacherWithThreads();
  const [opened, changed] = threads;
  const outdated = selectRecords(phone.state, 'messages', changed.id).map((message) => {
    return { ...message, readAt: null, stamp: message.createdAt };
  });
  phone.setOnline(false);
  await phone.restart();
  expect(threads.map((thread) => bodies(phone, thread))).toEqual([
    ...Array(OLD_THREADS).fill(['Second']),
    ...Array(RECENT_THREADS).fill(['First', 'Second']),
  ]);
  await phone.account.loadThread(opened.id);
  expect(bodies(phone, opened)).toEqual(['First', 'Second']);
  // A late reply must lose to what is on disk.
  await phone.account.apply({ messages: outdated });
  expect(digests(phone, [changed])[0].unread).toEqual([]);

  const step = fc.record({ action: fc.nat(6), which: fc.nat(threads.length - 1) });
  for (const [index, { action, which }] of fc.sample(step, { seed: 1, numRuns: 120 }).entries()) {
    const { id, write, read } = threads[which];
    if (action < 3) await write(`Unread ${index}`);
    else if (action === 3) await read(await write(`Read ${index}`));
    else if (action === 4) await phone.account.loadThread(id);
    else if (action === 5) phone.setOnline(which % 3 > 0);
    else await phone.restart();
  }
  // More threads than a start loads whole then have an unread message before their last.
  for (const { write } of threads) await Promise.all(['One', 'Two'].map(write));

  phone.setOnline(true);
  const fresh = await signedInDevice(server.url, teacher.email);
  await expect.poll(() => digests(phone, threads)).toEqual(digests(fresh, threads));
  phone.setOnline(false);
  await phone.restart();
  expect(phone.records('messages').length).toBeLessThan(fresh.records('messages').length);
  expect(digests(phone, threads)).toEqual(digests(fresh, threads));
  expect(await allMessages(phone, threads)).toEqual(new Set(fresh.records('messages')));
});

test('a restore also takes back the messages that a start left on disk', async () => {
  const { server, teacher, threads, phone } = await teacherWithThreads();
  const restore = await backUp(server);
  for (const { write, read } of threads) {
    await write('Lost');
    await read(await write('Lost too'));
  }
  await phone.account.catchUp();
  phone.setOnline(false);

  await restore();
  phone.setOnline(true);
  await expect.poll(() => phone.account).toBeNull();
  await phone.signIn(teacher.email);
  await phone.settled();

  phone.setOnline(false);
  await phone.restart();
  await allMessages(phone, threads);
  for (const thread of threads) expect(bodies(phone, thread)).toEqual(['First', 'Second']);
});
