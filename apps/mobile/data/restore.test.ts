import { randomUUID } from 'node:crypto';
import { collectionNames } from '@textbook/contract';
import { expect, test } from 'vitest';
import { defineLocal } from './localValues';
import { selectGroupIsWhole } from './records/wholeness';
import { backUp, serve } from './testing/restoredServer';
import { classWithPost, newNote, signedInDevice } from './testing/testDevice';

const drafts = defineLocal<string>('drafts');

const texts = (phone) =>
  phone
    .records('annotations')
    .map(({ text }) => text)
    .sort();
const contents = (phone) => collectionNames.map((name) => new Set(phone.records(name)));

/** Ana's phone has seen a day that the restored server knows nothing of. */
async function phoneAheadOfServer(beforeRestore?) {
  const server = await serve();
  const { phone, teacher, group, post, ana } = await classWithPost(server.url);
  const [edited, unsent] = [newNote('Before'), newNote('Before')];
  await phone.account.save('annotations', edited, unsent);
  await phone.settled();
  const restore = await backUp(server);

  await teacher.call('updatePost', { params: { id: post.id }, body: { body: 'Read chapter 4' } });
  await teacher.post(group, 'A later post');
  await phone.account.save('annotations', { ...edited, text: 'Edited' }, newNote('Added'));
  await phone.account.save('subjects', { id: edited.id, name: 'Art', color: '#112233' });
  await phone.settled();
  await phone.account.catchUp();
  phone.setOnline(false);
  await phone.account.save('annotations', { ...unsent, text: 'Unsent' });
  await phone.comment(post, 'Which pages?');
  await phone.account.local.set(drafts, post.id, 'And the');
  await beforeRestore?.(phone);

  const { url } = await restore();
  phone.setOnline(true);
  await expect.poll(() => phone.account).toBeNull();
  return { phone, ana, url, edited };
}

test('a record that 0.1.0 took, and that today is refused, does not stop the sync after a restore', async () => {
  const { phone, ana, url } = await phoneAheadOfServer(async ({ account, records }) => {
    const invisible = { ...records('subjects')[0], id: randomUUID(), name: '\u200b' };
    await account.apply({ subjects: [invisible] });
  });
  await phone.signIn(ana);
  await phone.account.catchUp();
  await phone.settled();

  const fresh = await signedInDevice(url, ana);
  expect(fresh.records('subjects')).toMatchObject([{ name: 'Art' }]);
  await expect.poll(() => contents(phone)).toEqual(contents(fresh));
});

test('after a restore a device equals the server, and has given back its own records', async () => {
  const { phone, ana, url } = await phoneAheadOfServer();
  await phone.signIn(ana);
  await phone.settled();

  const fresh = await signedInDevice(url, ana);
  expect(texts(fresh)).toEqual(['Added', 'Edited', 'Unsent']);
  expect(fresh.records('subjects')).toMatchObject([{ name: 'Art' }]);
  expect(fresh.records('posts')).toMatchObject([{ body: 'Read chapter 3' }]);
  expect(fresh.records('comments')).toMatchObject([{ body: 'Which pages?' }]);
  await expect.poll(() => contents(phone)).toEqual(contents(fresh));

  phone.setOnline(false);
  await phone.restart();
  expect(contents(phone)).toEqual(contents(fresh));
  expect(Object.values(phone.account.local.all(drafts))).toEqual(['And the']);
});

test('after a restore an archived group that was held is fetched again', async () => {
  const server = await serve();
  const { phone, teacher, group, ana } = await classWithPost(server.url);
  const archive = { params: { id: group.id }, body: { archived: true } };
  await teacher.call('updateGroup', archive);
  const restore = await backUp(server);

  await restore();
  await expect.poll(() => phone.account).toBeNull();
  phone.network.fate = (request) => (request.includes('/contents') ? 'loseRequest' : 'deliver');
  await phone.signIn(ana);
  await expect.poll(() => phone.records('posts')).toEqual([]);
  expect(selectGroupIsWhole(phone.state, group.id)).toBe(false);

  phone.network.fate = () => 'deliver';
  await phone.settled();
  expect(selectGroupIsWhole(phone.state, group.id)).toBe(true);
  expect(phone.records('posts')).toHaveLength(1);
});

test('a kill before its records are given back loses none of them', async () => {
  const { phone, ana, url } = await phoneAheadOfServer();
  phone.network.fate = (request) => (request.includes('/sync/') ? 'loseRequest' : 'deliver');
  await phone.signIn(ana);
  await expect.poll(() => phone.records('posts')).toHaveLength(1);
  await phone.killAndStart();
  expect(texts(phone)).toEqual(['Added', 'Edited', 'Unsent']);

  phone.network.fate = () => 'deliver';
  await phone.settled();
  expect(texts(await signedInDevice(url, ana))).toEqual(['Added', 'Edited', 'Unsent']);
});

test('an edit made after the restore beats the one that a device gives back', async () => {
  const { phone, ana, url, edited } = await phoneAheadOfServer();
  const tablet = await signedInDevice(url, ana);
  await tablet.account.save('annotations', { ...edited, text: 'Latest' });
  await tablet.settled();
  await phone.signIn(ana);
  await phone.settled();
  for (const each of [phone, tablet]) {
    await expect.poll(() => texts(each)).toEqual(['Added', 'Latest', 'Unsent']);
  }
});

test('the latest version is given back, though another device gave an older one first', async () => {
  const server = await serve();
  const { phone, ana } = await classWithPost(server.url);
  const note = newNote('First');
  await phone.account.save('annotations', note);
  await phone.settled();
  const restore = await backUp(server);

  await phone.account.save('annotations', { ...note, text: 'Second' });
  await phone.settled();
  const tablet = await signedInDevice(server.url, ana);
  tablet.setOnline(false);
  await phone.account.save('annotations', { ...note, text: 'Third' });
  await phone.settled();
  phone.setOnline(false);
  await phone.account.save('annotations', newNote('Unsent'));

  await restore();
  for (const each of [tablet, phone]) {
    each.setOnline(true);
    await expect.poll(() => each.account).toBeNull();
    await each.signIn(ana);
    await each.settled();
  }
  for (const each of [phone, tablet]) {
    await expect.poll(() => texts(each)).toEqual(['Third', 'Unsent']);
  }
});
