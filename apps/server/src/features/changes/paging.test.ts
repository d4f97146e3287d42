import { randomUUID } from 'node:crypto';
import { contractVersion, contractVersionHeader } from '@textbook/contract';
import { expect, test } from 'vitest';
import { seedClass, send, signUp } from '../../testing/client';
import { inMs, quiz, serverForFile } from '../../testing/suite';

const server = await serverForFile();
const { url } = server;

/** The longest text that 0.1.0 took in a comment: 25 kB. */
const BULKY = '👨‍👩‍👧‍👦'.repeat(1000);

/** Follows a list to its end, and checks that every page is small and compressed. */
async function readAll(user, name, input, key = 'items') {
  const records = [];
  for (let cursor; cursor !== null;) {
    const reply = await user.send(name, { ...input, query: { cursor } });
    const text = await reply.text();
    expect(Buffer.byteLength(text)).toBeLessThan(1024 * 1024);
    if (text.length > 10_000) expect(reply.headers.get('content-encoding')).toBe('gzip');
    const page = JSON.parse(text);
    records.push(...(page[key] ?? []));
    cursor = page.next;
  }
  return records;
}

test('bulky comments and messages that are already stored come in pages of about 1 MB', async () => {
  const { teacher, group, students } = await seedClass(url, ['Ana']);
  const post = await teacher.post(group, 'Hello');
  const thread = await teacher.call('openThread', { body: { userId: students[0].id } });
  const written = await Promise.all(
    Array.from({ length: 100 }, async () => [
      await teacher.comment(post, 'Hi'),
      await teacher.call('sendMessage', { params: thread, body: { body: 'Hi' } }),
    ]),
  );
  await server.services.db.updateTable('comments').set({ body: BULKY }).execute();
  await server.services.db.updateTable('messages').set({ body: BULKY }).execute();

  const ids = (records) => records.map(({ id }) => id).sort();
  const [comments, messages] = [0, 1].map((kind) => ids(written.map((pair) => pair[kind])));
  const [ana] = students;
  expect(ids(await readAll(ana, 'getChanges', {}, 'comments'))).toEqual(comments);
  expect(ids(await readAll(ana, 'getChanges', {}, 'messages'))).toEqual(messages);
  expect(ids(await readAll(ana, 'getGroupContents', { params: group }, 'comments'))).toEqual(
    comments,
  );
  expect(ids(await readAll(ana, 'listComments', { params: post }))).toEqual(comments);
  expect(ids(await readAll(ana, 'listMessages', { params: thread }))).toEqual(messages);
});

test('large annotations come in pages too, by catch-up and by sync', async () => {
  const ana = await signUp(url, 'student');
  const rects = Array(200).fill({ x: 1 / 3, y: 1 / 3, w: 1 / 3, h: 1 / 3 });
  const mark = { materialId: randomUUID(), page: 1, kind: 'note', rects, text: 'x'.repeat(2000) };
  for (const length of [20, 20, 20, 70]) {
    const changes = Array.from({ length }, () => ({
      ...mark,
      id: randomUUID(),
      updatedAt: inMs(0),
    }));
    await ana.call('annotations', { body: { changes } });
  }
  expect(await readAll(ana, 'getChanges', {}, 'annotations')).toHaveLength(130);

  const readBySync = async () => {
    const sizes = [];
    for (let page = { since: undefined, next: '' }; page.next !== null;) {
      page = await ana.call('annotations', { body: { changes: [], since: page.since } });
      sizes.push(page.items.length);
    }
    return sizes;
  };
  const sizes = await readBySync();
  expect(sizes.reduce((sum, size) => sum + size)).toBe(130);
  expect(Math.max(...sizes)).toBeLessThan(50);

  // 0.1.0 gave a whole batch one stamp, and `since` cannot lead into the middle of that.
  const own = server.services.db.updateTable('personalRecords').where('userId', '=', ana.id);
  await own.set({ stamp: inMs(-1000) }).execute();
  expect(await readBySync()).toEqual([130, 0]);
});

test('without backfill, a group’s history is left to its own route, but not its changes', async () => {
  const { teacher, group } = await seedClass(url, []);
  const old = await teacher.post(group, 'Old');
  await teacher.call('createAssessment', { params: group, body: quiz });
  const ana = await signUp(url, 'student');
  const catchUp = (user, since?) =>
    user.call('getChanges', { query: { since, backfill: 'false' } });

  const first = await catchUp(teacher);
  expect(first.groups).toMatchObject([{ id: group.id, teaches: true }]);
  expect([first.posts, first.assessments]).toEqual([undefined, undefined]);

  const { since } = await catchUp(ana);
  await ana.join(group);
  const fresh = await teacher.post(group, 'New');
  expect(await catchUp(ana, since)).toMatchObject({
    groups: [{ id: group.id, teaches: false }],
    posts: [{ id: fresh.id }],
  });

  const contents = (user) => user.call('getGroupContents', { params: group });
  expect((await contents(ana)).posts.map(({ id }) => id)).toEqual([old.id, fresh.id]);
  expect((await contents(ana)).assessments).toBeUndefined();
  expect((await contents(teacher)).assessments).toHaveLength(1);
});

test('a group that takes a user’s id tells that user nothing', async () => {
  const [ana, teacher] = [await signUp(url, 'student'), await signUp(url, 'teacher')];
  const { since } = await ana.call('getChanges');
  const body = { id: ana.id, name: 'Art', subject: 'Art', term: 'Spring' };
  await teacher.post(await teacher.call('createGroup', { body }), 'Hello');
  expect((await ana.call('getChanges', { query: { since } })).posts).toBeUndefined();
});

test('every reply names the contract, and an app that is too old is told so', async () => {
  for (const name of ['health', 'getChanges']) {
    const reply = await send(url, name);
    expect(reply.headers.get(contractVersionHeader)).toBe(String(contractVersion));
  }
  const refused = await send(url, 'getChanges', { headers: { [contractVersionHeader]: '0' } });
  expect([refused.status, (await refused.json()).code]).toEqual([426, 'appTooOld']);
});
