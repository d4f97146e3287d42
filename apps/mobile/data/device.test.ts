import { PASSWORD, startTestServer } from '@textbook/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { defineLocal } from './localValues';
import { classWithPost, newNote, signedInDevice } from './testing/testDevice';

const server = await startTestServer();
afterAll(() => server.close());

const DAY = 86_400_000;

async function restartWithTokens(phone, tokens) {
  phone.setOnline(false);
  await phone.vault.write({ ...(await phone.vault.read()), ...tokens });
  await phone.restart();
}

const count = (phone, request) => phone.network.requests.filter((r) => r.includes(request)).length;

test('many requests that meet a 401 share one refresh', async () => {
  const { phone } = await classWithPost(server.url);
  await restartWithTokens(phone, { accessToken: 'expired' });
  const calls = Array.from({ length: 8 }, () => phone.account.call('listGroups', {}));
  expect((await Promise.all(calls)).map(({ items }) => items.length)).toEqual(Array(8).fill(1));
  expect(count(phone, '/auth/refresh')).toBe(1);
});

test.each(['loseReply', 'loginPage', 'badGateway'])(
  '%s on a refresh signs nobody out',
  async (fate) => {
    const { phone } = await classWithPost(server.url);
    await restartWithTokens(phone, { accessToken: 'expired' });
    phone.network.fate = (request) => (request.includes('/auth/refresh') ? fate : 'deliver');
    await expect(phone.account.call('listGroups', {})).rejects.toThrow('No connection');
    phone.network.fate = () => 'deliver';
    expect((await phone.account.call('listGroups', {})).items).toHaveLength(1);
  },
);

test('a rejected refresh signs out, and unsent words wait for that account alone', async () => {
  const { phone, post, ana, ben } = await classWithPost(server.url);
  await restartWithTokens(phone, { accessToken: 'expired', refreshToken: 'revoked' });
  await phone.comment(post, 'Which pages?');
  phone.setOnline(true);
  await expect
    .poll(() => phone.device.store.getState())
    .toMatchObject({ account: null, ended: 'expired' });

  await phone.signIn(ben);
  await phone.settled();
  expect([phone.state.outbox, phone.records('comments')]).toEqual([[], []]);

  await phone.device.signOut();
  expect(phone.device.store.getState().ended).toBeNull();
  await phone.signIn(ana);
  await expect.poll(() => phone.records('comments')).toMatchObject([{ body: 'Which pages?' }]);
});

test('comments wait offline, are marked after three real attempts, and then still go in order', async () => {
  const { phone, post, teacher } = await classWithPost(server.url);
  phone.setOnline(false);
  await phone.comment(post, 'First');
  await phone.comment(post, 'Second');
  await phone.restart();
  expect(count(phone, '/comments')).toBe(0);

  phone.network.fate = (request) => (request.includes('/comments') ? 'loginPage' : 'deliver');
  let attemptsWhenMarked;
  phone.account.store.subscribe(() => {
    if (phone.state.outbox[0]?.state === 'failed') attemptsWhenMarked ??= count(phone, '/comments');
  });
  const mistake = await phone.comment(post, 'Discarded');
  phone.setOnline(true);
  await expect
    .poll(() => phone.state.outbox.map(({ state }) => state))
    .toEqual(['failed', 'failed', 'failed']);
  expect(attemptsWhenMarked).toBe(3);
  await phone.account.outbox.discard(mistake);
  await phone.restart();

  phone.network.fate = () => 'deliver';
  await expect.poll(() => phone.state.outbox).toEqual([]);
  const { items } = await teacher.call('listComments', { params: { id: post.id } });
  expect(items.map(({ body }) => body)).toEqual(['First', 'Second']);
});

test('where sockets are blocked, changes still arrive and the server counts as reached', async () => {
  const { phone, post, teacher } = await classWithPost(server.url);
  phone.network.blocksSockets = true;
  await phone.restart();
  await phone.settled();
  await teacher.comment(post, 'Pages 14 to 18');
  await expect.poll(() => phone.records('comments')).toHaveLength(1);
  expect(phone.state.sync.status).toBe('live');

  phone.network.fate = () => 'loginPage';
  await expect.poll(() => phone.state.sync.status).toBe('unreachable');
  phone.network.fate = () => 'deliver';
  await phone.settled();
});

test('a refused note is offered again at the next connection', async () => {
  const { phone, students } = await classWithPost(server.url);
  phone.network.fate = (request) => (request.includes('/sync/') ? 'tooLarge' : 'deliver');
  await phone.account.save('annotations', newNote('Hm'));
  await expect.poll(() => phone.state.outbox).toMatchObject([{ state: 'refused' }]);

  phone.network.fate = () => 'deliver';
  phone.network.dropSockets();
  await expect.poll(() => phone.state.outbox).toEqual([]);
  const { items } = await students[0].call('annotations', { body: { changes: [] } });
  expect(items).toMatchObject([{ text: 'Hm' }]);
});

test('a network that came back unannounced is found when the app resumes', async () => {
  const { phone, post } = await classWithPost(server.url);
  phone.setOnline(false);
  await phone.comment(post, 'Which pages?');
  phone.resume();
  await phone.settled();
  expect(phone.records('comments')).toMatchObject([{ body: 'Which pages?' }]);
});

test.each([DAY, -DAY])(
  'a clock off by %i ms neither wins forever nor loses',
  async (clockError) => {
    const { phone, ana } = await classWithPost(server.url);
    const wrong = await signedInDevice(server.url, ana, { clockError });
    const note = newNote('');
    for (const [turn, editor] of [wrong, phone, wrong, phone].entries()) {
      const text = `Edit ${turn}`;
      await editor.account.save('annotations', { ...note, text });
      await editor.settled();
      for (const each of [phone, wrong]) {
        await expect.poll(() => each.records('annotations')).toMatchObject([{ text }]);
      }
    }
  },
);

test('an older offline edit does not revive a deletion', async () => {
  const { phone, ana } = await classWithPost(server.url);
  const note = newNote('Hm');
  await phone.account.save('annotations', note);
  await phone.settled();
  const tablet = await signedInDevice(server.url, ana);
  tablet.setOnline(false);
  await tablet.account.save('annotations', { ...note, text: 'Edited offline' });
  const [{ updatedAt }] = tablet.records('annotations');
  await expect.poll(() => phone.account.clock.now().toISOString() > updatedAt).toBe(true);
  await phone.account.remove('annotations', ...phone.records('annotations'));
  await phone.settled();
  tablet.setOnline(true);
  await tablet.settled();
  expect([phone.records('annotations'), tablet.records('annotations')]).toEqual([[], []]);
});

test.each([DAY, -DAY])('a clock off by %i ms tells the time offline too', async (clockError) => {
  const { ana } = await classWithPost(server.url);
  const before = Date.now();
  const wrong = await signedInDevice(server.url, ana, { clockError });
  wrong.setOnline(false);
  await wrong.restart();
  expect(Math.abs(wrong.account.clock.now().getTime() - before)).toBeLessThan(DAY / 24);
});

test('deleting an account leaves nothing of it, and all of another', async () => {
  const { phone, ana, ben } = await classWithPost(server.url);
  const drafts = defineLocal<string>('drafts');
  await phone.account.local.set(drafts, 'post', 'From Ana');
  await phone.device.signOut();
  await phone.signIn(ben);
  await phone.settled();
  const { key, userId, local } = phone.account;
  expect(local.all(drafts)).toEqual({});
  await local.set(drafts, 'post', 'From Ben');

  // The server closes the socket before it answers, which must not pass for an expired sign-in.
  await phone.device.deleteAccount({ password: PASSWORD });
  expect(phone.device.store.getState()).toMatchObject({ account: null, ended: null });
  expect(phone.erasedBooks).toEqual([key]);
  expect(phone.disk.contents()).not.toMatch(new RegExp(`${key}|${userId}|From Ben`));
  await phone.signIn(ana);
  expect(phone.account.local.all(drafts)).toEqual({ post: 'From Ana' });
});

test('comments that the server slows down are not counted as attempts, and all arrive', async () => {
  const strict = await startTestServer({ limits: { sendsInBurst: 1 } });
  onTestFinished(() => strict.close());
  const { phone, post } = await classWithPost(strict.url);
  await phone.comment(post, 'First');
  await phone.comment(post, 'Second');
  await expect
    .poll(() => phone.state.outbox)
    .toMatchObject([{ state: 'sending', attempts: 0, refusal: 'sendingTooFast' }]);
  await phone.settled();
  expect([phone.state.outbox, phone.records('comments').length]).toEqual([[], 2]);
});
