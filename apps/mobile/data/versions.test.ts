import { readFileSync } from 'node:fs';
import { contractVersion, contractVersionHeader } from '@textbook/contract';
import { startTestServer } from '@textbook/server/testing';
import Database from 'better-sqlite3';
import { afterAll, expect, test } from 'vitest';
import {
  selectGradebookIsWhole,
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
} from './records/wholeness';
import {
  classWithPost,
  classWithQuiz,
  newNote,
  signedInDevice,
  startDevice,
} from './testing/testDevice';
import { createUnreliableDisk } from './testing/unreliableDisk';

const server = await startTestServer();
afterAll(() => server.close());

/** Makes the server answer as one of another age would. */
const networkFor = {
  serverTooOld: { rewrite: (_, reply) => delete reply.headers[contractVersionHeader] },
  appTooOld: { fate: () => 'olderApp' },
};
const mismatches = Object.keys(networkFor);
const writesOf = ({ network }) => network.requests.filter((request) => !request.startsWith('GET'));

test.each(mismatches)('signing in says %s', async (code) => {
  const phone = await startDevice(server.url);
  Object.assign(phone.network, networkFor[code]);
  expect(await phone.device.answersAt(phone.network.url)).toBe(true);
  await expect(phone.signIn('ana@school.example')).rejects.toMatchObject({ code });
});

test('a Wi-Fi login page is not taken for an old server, in HTML or in JSON', async () => {
  const phone = await startDevice(server.url);
  phone.network.fate = () => 'loginPage';
  await expect(phone.signIn('ana@school.example')).rejects.toThrow('No connection');
  phone.network.fate = () => 'deliver';
  phone.network.rewrite = (_, reply) =>
    Object.assign(reply, { headers: {}, body: { captive: true } });
  await expect(phone.signIn('ana@school.example')).rejects.toThrow('No connection');
});

test.each(mismatches.flatMap((status) => [true, false].map((sockets) => ({ status, sockets }))))(
  'with $status, queued writes wait uncounted (sockets: $sockets)',
  async ({ status, sockets }) => {
    const { phone, post } = await classWithPost(server.url);
    phone.setOnline(false);
    await phone.comment(post, 'Which pages?');
    await phone.account.save('annotations', newNote('Hm'));
    await phone.restart();
    Object.assign(phone.network, { ...networkFor[status], blocksSockets: !sockets, requests: [] });
    phone.setOnline(true);
    await expect.poll(() => phone.network.requests.length).toBeGreaterThan(25);
    expect(phone.state.sync.status).toBe(status);
    expect(phone.state.outbox).toMatchObject(Array(2).fill({ state: 'sending', attempts: 0 }));
    if (status === 'serverTooOld') expect(writesOf(phone)).toEqual([]);

    Object.assign(phone.network, { rewrite: undefined, fate: () => 'deliver' });
    await phone.settled();
    expect(phone.state.outbox).toEqual([]);
    expect([phone.records('comments').length, phone.records('annotations').length]).toEqual([1, 1]);
  },
);

test('what the app does not know is skipped, and its gradebook is not whole until an upgrade', async () => {
  const { teacher, group, grade } = await classWithQuiz(server.url);
  await teacher.post(group, 'Read chapter 3');
  const phone = await startDevice(server.url);
  phone.network.rewrite = (_, { body }) => {
    if (body?.epoch) body.polls = [{ id: 'poll' }];
    for (const assessment of body?.assessments ?? []) assessment.kind = 'project';
    for (const item of body?.items ?? []) item.kind = 'drawing';
    if (body?.assessmentId) body.score = 'absent';
  };
  await phone.signIn(teacher.email);
  await phone.account.save('annotations', newNote('Hm'));
  await phone.account.saveGrades({ ...grade, score: 14 });
  await phone.settled();
  expect(phone.state.outbox).toEqual([]);
  await phone.restart();
  expect([phone.records('posts').length, phone.records('assessments').length]).toEqual([1, 0]);
  expect(selectGroupIsWhole(phone.state, group.id)).toBe(true);
  expect(selectGradebookIsWhole(phone.state, group.id)).toBe(false);

  // As if it had been the app before this one that skipped it.
  await phone.settled();
  const before = { ...phone.state.sync.groups[group.id], versions: '1/2', skippedBy: 1 };
  await phone.account.database.run(
    'update accounts set held_groups = ?',
    JSON.stringify({ [group.id]: before }),
  );
  phone.network.rewrite = undefined;
  await phone.restart();
  await expect.poll(() => selectGradebookIsWhole(phone.state, group.id)).toBe(true);
  expect(phone.records('assessments')).toHaveLength(1);
});

test('in a catch-up, an unreadable change marks its gradebook, and an unreadable deletion deletes', async () => {
  const { teacher, group, quiz, putGrade } = await classWithQuiz(server.url);
  const phone = await signedInDevice(server.url, teacher.email);
  phone.network.rewrite = (_, { body }) => {
    for (const assessment of body?.assessments ?? []) assessment.kind = 'project';
    for (const grade of body?.grades ?? []) grade.score = 'absent';
  };
  phone.setOnline(false);
  await putGrade({ score: 14 });
  await phone.account.catchUp();
  expect(selectGradebookIsWhole(phone.state, group.id)).toBe(false);

  await teacher.call('deleteAssessment', { params: quiz });
  await phone.account.catchUp();
  expect(phone.records('assessments')).toEqual([]);
});

test.each([
  [409, { state: 'refused', refusal: 'unknownRefusal' }],
  [503, { state: 'failed' }],
])('an unknown error code is judged by its status, %i', async (status, outcome) => {
  const { phone, post } = await classWithPost(server.url);
  phone.network.rewrite = (request, reply) =>
    request.includes('/comments') &&
    Object.assign(reply, { status, body: { code: 'new', message: 'No' } });
  await phone.comment({ id: post.groupId }, 'Which pages?');
  await expect.poll(() => phone.state.outbox).toMatchObject([outcome]);
  expect(phone.state.sync.status).toBe('live');
});

test('after a server’s upgrade all that is held is fetched again, and stays on screen meanwhile', async () => {
  const { phone, teacher, group } = await classWithPost(server.url);
  await teacher.call('updateGroup', { params: group, body: { archived: true } });
  await phone.account.catchUp();
  const shown = new Set();
  phone.account.store.subscribe(() => {
    const whole =
      selectGroupIsWhole(phone.state, group.id) && selectOwnRecordsAreWhole(phone.state);
    shown.add(whole && phone.records('posts').length);
  });
  phone.network.rewrite = (_, { headers, body }) => {
    headers[contractVersionHeader] = String(contractVersion + 1);
    for (const post of body?.posts ?? []) post.body = 'Same stamp';
    for (const user of body?.users ?? []) user.displayName = 'Same stamp';
  };
  await phone.account.catchUp();
  expect(phone.records('posts')).toMatchObject([{ body: 'Same stamp' }]);
  expect(phone.records('users')).toMatchObject([{ displayName: 'Same stamp' }]);
  expect([...shown]).toEqual([1]);

  phone.network.requests = [];
  await phone.account.catchUp();
  expect(phone.network.requests).toHaveLength(1);
});

/** The 0.1.0 device, with its ids turned into those of a class on the running server. */
async function releasedDevice(serverUrl, { teacher, group, post, grade }) {
  const file = new URL('../../../fixtures/0.1.0/device.sqlite', import.meta.url);
  const database = new Database(readFileSync(file));
  const one = (sql) => database.prepare(sql).pluck().get();
  const cached = JSON.parse(one(`select json from records where collection = 'groups'`));
  const ids = [
    [one('select user_id from accounts'), teacher.id],
    [cached.teacherId, teacher.id],
    [cached.id, group.id],
    [one(`select json ->> 'lane' from outbox where json ->> 'kind' = 'create'`), post.id],
    [one('select server from accounts'), serverUrl],
    [one('select epoch from accounts'), (await teacher.call('getChanges')).epoch],
  ];
  const columns = {
    accounts: ['server', 'user_id', 'epoch'],
    records: ['parent', 'key', 'json'],
    outbox: ['id', 'json'],
    local_values: ['json'],
  };
  for (const [table, names] of Object.entries(columns)) {
    for (const name of names) {
      const update = database.prepare(`update ${table} set ${name} = replace(${name}, ?, ?)`);
      for (const pair of ids) update.run(...pair);
    }
  }

  // The fixture has no queued score, so here is one as 0.1.0 wrote them.
  const { assessmentId, studentId } = grade;
  const body = { score: 14, comment: 'Good', updatedAt: '2027-01-06T10:46:12.000Z' };
  const entry = {
    id: `grade/${assessmentId}/${studentId}`,
    kind: 'edit',
    lane: assessmentId,
    route: 'putGrade',
    params: { id: assessmentId, studentId },
    body,
    preview: { grades: [{ ...grade, ...body, stamp: '', deleted: false }] },
    position: 5,
    attempts: 0,
    state: 'sending',
  };
  database
    .prepare('insert into outbox select key, ?, ? from accounts')
    .run(entry.id, JSON.stringify(entry));
  return createUnreliableDisk(database);
}

test('a 0.1.0 device works offline, and its queued writes arrive', async () => {
  const school = await classWithQuiz(server.url);
  const { teacher, group, grade } = school;
  const post = await teacher.post(group, 'Read chapter 3');
  const phone = await startDevice(server.url);
  phone.setOnline(false);
  phone.disk = await releasedDevice(phone.network.url, { ...school, post });
  await phone.vault.write(teacher.tokens);
  await phone.killAndStart();

  expect(phone.records('groups')).toMatchObject([{ teaches: true }]);
  expect(selectGradebookIsWhole(phone.state, group.id)).toBe(true);
  expect(selectOwnRecordsAreWhole(phone.state)).toBe(true);
  await phone.account.saveGrades({ ...grade, comment: 'Very good' });

  phone.setOnline(true);
  await phone.settled();
  expect(phone.state.outbox).toEqual([]);
  expect(await teacher.call('getChanges')).toMatchObject({
    comments: [{ body: '¿Y de noche?' }],
    grades: [{ score: 14, comment: 'Very good' }],
    annotations: [{ kind: 'bookmark', page: 2 }],
    postViews: [{ id: post.id }],
  });
  expect(phone.state.sync.ownVersions).toBe(`${contractVersion}/${contractVersion}`);
});
