import { randomUUID } from 'node:crypto';
import { makePdf, makeScannedPdf } from '@textbook/book-extract/testing';
import { socketUnauthenticated } from '@textbook/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { PASSWORD, seedClass, signIn, signUp, TestUser } from '../testing/client';
import { spawnCluster } from '../testing/cluster';
import {
  commentUntilFailure,
  downloaded,
  PATIENCE,
  stores,
  unaccountedFiles,
} from '../testing/faults';
import { follow } from '../testing/follower';
import { beginUpload } from '../testing/slowUpload';
import { spawnTestServer } from '../testing/spawn';
import { inMs, outcome } from '../testing/suite';

const options = { timeout: 180_000 };
const ofType = ({ frames }, type) => frames.filter((frame) => frame.type === type);

/** The teacher is on the first server, and the students on the second. */
async function classAcross({ servers: [first, second] }) {
  const { students, ...rest } = await seedClass(first.url);
  const [ana, ben] = students.map(({ tokens }) => new TestUser(second.url, tokens));
  return { ...rest, ana, ben };
}

describe.runIf(process.env.DATABASE_URL)('two servers on one database', () => {
  let cluster, first, second;
  beforeAll(async () => {
    cluster = await spawnCluster(stores.at(-1));
    [first, second] = cluster.servers;
  });
  afterAll(() => cluster.close());

  test('writes on both reach a socket on either once, in one order', async () => {
    const { teacher, group, ana } = await classAcross(cluster);
    const post = await teacher.post(group, 'Hello');
    const sockets = [await teacher.listen(), await ana.listen()];
    const write = (_, at) => (at % 2 ? teacher : ana).comment(post, `${at} ${'🌱'.repeat(990)}`);
    const written = await Promise.all(Array.from({ length: 40 }, write));
    await teacher.post(group, 'The end');

    written.sort((a, b) => a.stamp.localeCompare(b.stamp));
    for (const socket of sockets) {
      await expect.poll(() => socket.frames.at(-1)?.post?.body).toBe('The end');
      expect(ofType(socket, 'comment.new').map(({ comment }) => comment)).toEqual(written);
    }
  });

  test('a retry that goes to the other server makes no twin', async () => {
    const { teacher, group } = await classAcross(cluster);
    const both = [teacher, new TestUser(second.url, teacher.tokens)];
    const [details, pdf] = [{ id: randomUUID(), groupIds: [group.id] }, await makePdf(['Cells'])];
    const [one, other] = await Promise.all(both.map((user) => user.upload(pdf, details)));
    expect(other.fileKey).toBe(one.fileKey);
    expect((await teacher.call('listPosts', { params: group })).items).toHaveLength(1);
    expect(await teacher.indexed(one)).toMatchObject({ processing: 'ready', indexVersion: 2 });
  });

  test('a removal on one holds on the other at once', async () => {
    const { teacher, group, ana } = await classAcross(cluster);
    const socket = await ana.listen();
    await teacher.call('removeMember', { params: { id: group.id, userId: ana.id } });
    expect(await outcome(ana.call('listPosts', { params: group }))).toBe('notFound');
    await teacher.post(group, 'Not for Ana');
    await ana.call('updateProfile', { body: { pushEnabled: false } });
    await expect.poll(() => socket.frames.at(-1)?.changes?.users).toBeDefined();
    expect(ofType(socket, 'post.new')).toEqual([]);
    expect(socket.frames.at(-2).changes.groups).toMatchObject([{ id: group.id, deleted: true }]);
  });

  test.each([
    ['signOut', ({ refreshToken }) => ({ refreshToken })],
    ['changePassword', () => ({ currentPassword: PASSWORD, newPassword: 'a better one' })],
  ])('%s on one closes the socket and ends the token on the other', async (route, bodyFor) => {
    const here = await signUp(first.url, 'student');
    const there = await signIn(second.url, here);
    const socket = await there.listen();
    await here.call(route, { body: bodyFor(there.tokens) });
    expect(await outcome(there.call('listGroups'))).toBe('unauthenticated');
    expect(await socket.closed).toBe(socketUnauthenticated);
  });

  test('a refresh that is repeated on the other gives the same token', async () => {
    const user = await signUp(first.url, 'student');
    const body = { refreshToken: user.tokens.refreshToken };
    const refresh = ({ url }) => new TestUser(url, user.tokens).call('refresh', { body });
    const [one, other] = await Promise.all(cluster.servers.map(refresh));
    expect(other.refreshToken).toBe(one.refreshToken);
  });

  test('guesses on both count together', async () => {
    const victim = await signUp(first.url, 'student');
    const guess = (_, at) => outcome(signIn(cluster.servers[at % 2].url, victim, 'a guess'));
    const outcomes = await Promise.all(Array.from({ length: 30 }, guess));
    expect(outcomes.filter((code) => code === 'wrongCredentials')).toHaveLength(10);
  });

  test('scheduled posts appear once each', async () => {
    const { teacher, group, ana } = await classAcross(cluster);
    const socket = await ana.listen();
    const [texts, scheduledFor] = [[...'abcdefghijklmnopqrst'], inMs(1500)];
    for (const text of texts) await teacher.post(group, text, { scheduledFor });
    await expect
      .poll(async () => (await ana.call('listPosts', { params: group })).items)
      .toHaveLength(20);
    await teacher.post(group, 'z');
    await expect.poll(() => socket.frames.at(-1)?.post?.body).toBe('z');
    expect(
      ofType(socket, 'post.new')
        .map(({ post }) => post.body)
        .sort(),
    ).toEqual([...texts, 'z']);
  });

  test('a third with files of its own is refused', async () => {
    await expect(spawnTestServer({ DATABASE_URL: first.databaseUrl })).rejects.toThrow(
      'Another server on this database has other files',
    );
  });
});

test.runIf(process.env.DATABASE_URL).each(stores)(
  'with books in $store, one server takes over all that a killed one was doing',
  options,
  async (store) => {
    const cluster = await spawnCluster(store);
    onTestFinished(cluster.close);
    const [first, second] = cluster.servers;
    const { teacher, group, ana, ben } = await classAcross(cluster);
    const post = await teacher.post(group, 'Hello');
    const scan = await makeScannedPdf(['Leaves make sugar']);

    // With the second away, the work is sure to be the first's.
    await second.kill('SIGTERM');
    beginUpload(teacher).write(Buffer.alloc(1024 * 1024));
    const book = await teacher.upload(scan, { groupIds: [group.id] });
    const indexVersion = async () =>
      (await teacher.call('getMaterial', { params: book })).indexVersion;
    await expect.poll(indexVersion, { ...PATIENCE, interval: 20 }).toBeGreaterThan(1);
    const { acknowledged, failed } = commentUntilFailure(teacher, post);
    await expect.poll(() => acknowledged.length).toBeGreaterThan(8);
    await teacher.post(group, 'Later', { scheduledFor: inMs(1000) });
    await first.kill();
    await second.restart();

    const device = follow(ben);
    onTestFinished(device.stop);
    teacher.url = second.url;
    const unanswered = (await failed).map(({ id }) => id);
    for (const id of unanswered) await teacher.comment(post, id, { id });
    await expect
      .poll(() => device.texts('comments'))
      .toEqual([...acknowledged, ...unanswered].sort());
    await expect.poll(() => device.texts('posts')).toEqual(['Hello', 'Later', book.title]);
    expect((await ana.indexed(book)).processing).toBe('ready');
    expect(await downloaded(ana, book)).toEqual(scan);

    // Its own scratch folder is for it to clear.
    await first.restart();
    await expect.poll(() => unaccountedFiles(cluster.storage, teacher), PATIENCE).toEqual([]);
  },
);
