import { startTestServer } from '@textbook/server/testing';
import { afterAll, expect, test, vi } from 'vitest';
import { createDatabase } from './database/database';
import { replay } from './database/journal';
import { defineLocal } from './localValues';
import { classWithPost, newNote, saveManyNotes } from './testing/testDevice';

const server = await startTestServer();
afterAll(() => server.close());

const bodies = (records) => records.map(({ body }) => body).sort();
const noSpace = { reason: 'noSpace' };

test('a kill at any write of a send loses nothing that was saved, and doubles nothing', async () => {
  const { phone, post, teacher } = await classWithPost(server.url);
  const saved: string[] = [];
  // Queueing, then begin, store and commit for the reply, then leaving the outbox.
  for (const writes of [0, 1, 2, 3, 4]) {
    const killed = phone.disk.killAfter(writes);
    void phone.comment(post, `Try ${writes}`).then(() => saved.push(`Try ${writes}`));
    await killed;
    await phone.killAndStart();
    await phone.settled();
  }
  expect(saved).toEqual(['Try 1', 'Try 2', 'Try 3', 'Try 4']);
  const { items } = await teacher.call('listComments', { params: { id: post.id } });
  expect([bodies(items), bodies(phone.records('comments'))]).toEqual([saved, saved]);
  expect(phone.state.outbox).toEqual([]);
});

test('what was shown survives a reload that comes before it is written', async () => {
  const { phone, post, teacher } = await classWithPost(server.url);
  const drafts = defineLocal<string>('drafts');
  const type = (text) => phone.account.local.set(drafts, post.id, text);
  const killed = phone.disk.killAfter(0);
  void Promise.all([phone.comment(post, 'Just in time'), type('H'), type('Half')]);
  await killed;
  phone.hide();
  await phone.killAndStart();
  await phone.settled();
  expect(phone.account.local.get(drafts, post.id)).toBe('Half');
  const { items } = await teacher.call('listComments', { params: { id: post.id } });
  expect(bodies(items)).toEqual(['Just in time']);

  // A page that was only hidden leaves nothing to be replayed over later writes.
  const writing = type('Half a');
  phone.hide();
  await writing;
  await type('Half a thought');
  await phone.restart();
  expect(phone.account.local.get(drafts, post.id)).toBe('Half a thought');
});

test('what a reload cut off also survives a second reload, before it is made good', async () => {
  let kept = JSON.stringify([['first'], ['second']]);
  let close;
  const journal = {
    read: () => kept,
    write: (text) => void (kept = text),
    watchClosing: (listener) => void (close = listener),
  };
  const busy = { runAsync: () => new Promise(() => undefined) };
  void replay(createDatabase(busy, journal), journal);
  close();

  const runAsync = vi.fn();
  await replay(createDatabase({ runAsync }, journal), journal);
  expect(runAsync.mock.calls.map(([sql]) => sql)).toEqual(['first', 'second']);
  expect(kept).toBeNull();
});

test('a kill at any write of a catch-up misses nothing', async () => {
  const { phone, post, teacher } = await classWithPost(server.url);
  const sent: string[] = [];
  // Begin, the records, the sync point, and commit.
  for (const writes of [0, 1, 2, 3]) {
    phone.setOnline(false);
    await phone.restart();
    sent.push((await teacher.comment(post, `Answer ${writes}`)).body);
    const killed = phone.disk.killAfter(writes);
    phone.setOnline(true);
    await killed;
    await phone.killAndStart();
    await phone.settled();
    expect(bodies(phone.records('comments'))).toEqual(sent);
  }
});

test('what is deleted after a kill in the first fetch does not stay on the device', async () => {
  const { phone, post, teacher, students, ana } = await classWithPost(server.url);
  const notes = await saveManyNotes(students[0]);
  await phone.device.signOut();
  phone.network.fate = (request) => (request.includes('cursor=') ? 'loseRequest' : 'deliver');
  await phone.signIn(ana);
  await expect.poll(() => phone.records('posts')).toHaveLength(1);
  phone.setOnline(false);
  await phone.killAndStart();

  await teacher.call('deletePost', { params: { id: post.id } });
  phone.network.fate = () => 'deliver';
  phone.setOnline(true);
  await phone.settled();
  await phone.restart();
  expect([phone.records('posts').length, phone.records('annotations').length]).toEqual([0, notes]);
});

test('on a full disk, news and replies still show, and are saved once there is room', async () => {
  const { phone, post, teacher } = await classWithPost(server.url);
  phone.disk.full = true;
  await teacher.comment(post, 'Pages 14 to 18');
  await phone.account.call('addComment', { params: { id: post.id }, body: { body: 'Thanks' } });
  await phone.account.catchUp();
  expect(bodies(phone.records('comments'))).toEqual(['Pages 14 to 18', 'Thanks']);
  expect(phone.state.sync).toMatchObject({ status: 'live', diskFull: true });

  phone.disk.full = false;
  await phone.account.catchUp();
  expect(phone.state.sync.diskFull).toBe(false);
  phone.setOnline(false);
  await phone.restart();
  expect(bodies(phone.records('comments'))).toEqual(['Pages 14 to 18', 'Thanks']);
});

test('what a full disk could not keep is fetched again after a kill', async () => {
  const { phone, post, teacher } = await classWithPost(server.url);
  phone.disk.full = true;
  await teacher.comment(post, 'Pages 14 to 18');
  await phone.account.catchUp();
  phone.disk.full = false;
  await phone.killAndStart();
  await phone.settled();
  expect(bodies(phone.records('comments'))).toEqual(['Pages 14 to 18']);
});

test('on a full disk, a write that cannot be saved says so, and typed text stays', async () => {
  const { phone, post } = await classWithPost(server.url);
  const drafts = defineLocal<string>('drafts');
  phone.disk.full = true;
  await expect(phone.account.local.set(drafts, post.id, 'Which')).rejects.toMatchObject(noSpace);
  expect(phone.account.local.get(drafts, post.id)).toBe('Which');
  await expect(phone.comment(post, 'Which pages?')).rejects.toMatchObject(noSpace);
  await expect(phone.account.save('annotations', newNote('Hm'))).rejects.toMatchObject(noSpace);
  expect([phone.state.outbox, phone.records('annotations')]).toEqual([[], []]);
});

test('a sign-out that a full disk cannot record does not seem to have worked', async () => {
  const { phone } = await classWithPost(server.url);
  phone.disk.full = true;
  await expect(phone.device.signOut()).rejects.toMatchObject(noSpace);
  expect(phone.account).not.toBeNull();

  phone.disk.full = false;
  await phone.device.signOut();
  await phone.restart();
  expect(phone.account).toBeNull();
});
