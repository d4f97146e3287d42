import { startTestServer } from '@textbook/server/testing';
import { afterAll, expect, test } from 'vitest';
import {
  selectCurrentRecordsAreWhole,
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
} from './records/wholeness';
import { classWithQuiz, saveManyNotes, signedInDevice, startDevice } from './testing/testDevice';

const server = await startTestServer();
afterAll(() => server.close());

const bodies = (phone) =>
  phone
    .records('posts')
    .map(({ body }) => body)
    .sort();
const losing = (part) => (request) => (request.includes(part) ? 'loseRequest' : 'deliver');
const fetchesOf = (phone, { id }) =>
  phone.network.requests.filter((request) => request.includes(`${id}/contents`)).length;

/** A teacher with this year's class, and last year's, which is archived. */
async function twoYears() {
  const { teacher, students, group: old, putGrade } = await classWithQuiz(server.url);
  const post = await teacher.post(old, 'Last year');
  await putGrade({ score: 14 });
  const archive = (archived) => teacher.call('updateGroup', { params: old, body: { archived } });
  await archive(true);
  const current = await teacher.createGroup();
  await teacher.post(current, 'This year');
  return { teacher, students, old, current, post, archive };
}

test('current classes do not wait for years of notes, and archived ones are not fetched', async () => {
  const { teacher, old, current } = await twoYears();
  const notes = await saveManyNotes(teacher);
  const phone = await startDevice(server.url);
  phone.network.fate = losing('cursor=');
  await phone.signIn(teacher.email);
  await expect.poll(() => selectGroupIsWhole(phone.state, current.id)).toBe(true);
  expect(selectOwnRecordsAreWhole(phone.state)).toBe(false);

  phone.network.fate = () => 'deliver';
  await phone.settled();
  expect(selectCurrentRecordsAreWhole(phone.state)).toBe(true);
  expect(phone.records('annotations')).toHaveLength(notes);
  expect([bodies(phone), fetchesOf(phone, old)]).toEqual([['This year'], 0]);
  // The failures repeated their own page only.
  expect(phone.network.requests.filter((each) => each.endsWith('backfill=false'))).toHaveLength(1);
});

test('an archived group is fetched when opened, even if that was offline, and then kept', async () => {
  const { teacher, old, post } = await twoYears();
  const phone = await signedInDevice(server.url, teacher.email);
  phone.setOnline(false);
  phone.account.openGroup(old.id);
  await expect.poll(() => phone.state.sync.groups[old.id]).toBeDefined();
  expect(selectGroupIsWhole(phone.state, old.id)).toBe(false);
  phone.setOnline(true);
  await phone.settled();

  phone.setOnline(false);
  await phone.restart();
  expect(selectGroupIsWhole(phone.state, old.id)).toBe(true);
  expect(bodies(phone)).toEqual(['Last year', 'This year']);
  expect(phone.records('grades')).toMatchObject([{ score: 14 }]);

  await teacher.call('deletePost', { params: post });
  phone.setOnline(true);
  await phone.settled();
  expect([bodies(phone), fetchesOf(phone, old)]).toEqual([['This year'], 1]);
});

test('a fetch that fails while the socket is up is tried again', async () => {
  const { teacher, old } = await twoYears();
  const phone = await signedInDevice(server.url, teacher.email);
  phone.network.fate = losing('/contents');
  phone.account.openGroup(old.id);
  await expect.poll(() => fetchesOf(phone, old)).toBeGreaterThan(1);
  phone.network.fate = () => 'deliver';
  await expect.poll(() => selectGroupIsWhole(phone.state, old.id)).toBe(true);
});

test('a group that is restored, joined or rejoined is fetched, and is not whole until then', async () => {
  const { teacher, students, old, current, archive } = await twoYears();
  const [ana] = students;
  const phone = await signedInDevice(server.url, ana.email);
  await archive(false);
  await ana.join(current);
  await expect.poll(() => bodies(phone)).toEqual(['Last year', 'This year']);

  const params = { id: current.id, userId: ana.id };
  await teacher.call('removeMember', { params });
  await expect.poll(() => bodies(phone)).toEqual(['Last year']);
  phone.network.fate = losing('/contents');
  await teacher.call('updateMember', { params, body: { status: 'active' } });
  await expect.poll(() => phone.records('groups')).toHaveLength(2);
  expect([old, current].map(({ id }) => selectGroupIsWhole(phone.state, id))).toEqual([
    true,
    false,
  ]);
  phone.network.fate = () => 'deliver';
  await expect.poll(() => bodies(phone)).toEqual(['Last year', 'This year']);
});

test('what is deleted while its page is on the way does not stay', async () => {
  const { teacher, old, post } = await twoYears();
  const phone = await signedInDevice(server.url, teacher.email);
  const heard = new Promise((resolve) =>
    phone.account.onChanges(({ posts }) => posts && resolve()),
  );
  phone.network.rewrite = (request) =>
    request.includes('/contents') && teacher.call('deletePost', { params: post }).then(() => heard);
  phone.account.openGroup(old.id);
  await expect.poll(() => selectGroupIsWhole(phone.state, old.id)).toBe(true);
  expect(bodies(phone)).toEqual(['This year']);
});

test('after a kill at any write of a first fetch, nothing counts as whole that is not', async () => {
  const { teacher, current } = await twoYears();
  const phone = await signedInDevice(server.url, teacher.email);
  // The first page and the group's each take four: begin, the records, the sync point, and commit.
  for (let writes = 0; writes < 8; writes++) {
    await phone.device.signOut();
    phone.setOnline(false);
    await phone.signIn(teacher.email);
    const killed = phone.disk.killAfter(writes);
    phone.setOnline(true);
    await killed;
    phone.setOnline(false);
    await phone.killAndStart();
    expect([selectGroupIsWhole(phone.state, current.id), bodies(phone)]).toEqual([false, []]);
    phone.setOnline(true);
    await phone.settled();
    expect([selectGroupIsWhole(phone.state, current.id), bodies(phone)]).toEqual([
      true,
      ['This year'],
    ]);
  }
});

test('a sign-out during a fetch leaves nothing of the group', async () => {
  const { teacher, old } = await twoYears();
  const phone = await signedInDevice(server.url, teacher.email);
  phone.network.rewrite = (request) => request.includes('/contents') && phone.device.signOut();
  phone.account.openGroup(old.id);
  await expect.poll(() => phone.disk.contents()).not.toContain(old.id);

  phone.network.rewrite = undefined;
  await phone.signIn(teacher.email);
  await phone.settled();
  expect([selectGroupIsWhole(phone.state, old.id), bodies(phone)]).toEqual([false, ['This year']]);
});
