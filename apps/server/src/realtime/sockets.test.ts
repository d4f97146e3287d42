import { once } from 'node:events';
import { heartbeatIntervalMs, socketUnauthenticated } from '@textbook/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seedClass, signUp } from '../testing/client';
import { openSocket } from '../testing/socket';
import { HOUR, outcome, serverForFile } from '../testing/suite';

const server = await serverForFile({ limits: { socketsPerUser: 2 } });
const { url } = server;

test.each(['', 'not.a.token'])('the token %j closes the socket before any frame', async (token) => {
  const socket = openSocket(url, token);
  expect(await socket.closed).toBe(socketUnauthenticated);
  expect(socket.frames).toEqual([]);
});

test('an expired token closes its socket, and is refused', async () => {
  const user = await signUp(url, 'student');
  const socket = await user.listen();
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(Date.now() + HOUR);
  expect(await socket.closed).toBe(socketUnauthenticated);
  expect(await outcome(user.call('listGroups'))).toBe('unauthenticated');
});

test('long frames arrive whole, in the order of their writes', async () => {
  const {
    teacher,
    group,
    students: [ana],
  } = await seedClass(url, ['Ana']);
  const socket = await ana.listen();
  const posts = await Promise.all(
    [...'🌱🌿🌳🍀🌵'].map((plant) => teacher.post(group, plant.repeat(4000))),
  );
  for (const { body } of posts.sort((a, b) => a.stamp.localeCompare(b.stamp))) {
    expect((await socket.next('post.new')).post.body).toBe(body);
  }
});

test('a socket that does not read is dropped, and the others go on', async () => {
  const {
    teacher,
    group,
    students: [ana],
  } = await seedClass(url, ['Ana']);
  const slow = await ana.listen();
  slow.socket.pause();
  const big = { type: 'material.shared', materialId: group.id, groupId: group.id } as const;
  const padded = { ...big, padding: 'x'.repeat(500_000) };
  slow.socket.removeAllListeners('message');
  for (let sent = 0; sent < 40; sent++) {
    await server.services.transact(async (write) =>
      write.announce(() => [{ to: { userId: ana.id }, frame: padded }]),
    );
  }
  const healthy = await teacher.listen();
  await teacher.post(group, 'Hello');
  await healthy.next('post.new');
  slow.socket.resume();
  expect(await slow.closed).toBe(1006);
});

test('a socket gets heartbeats, and is dropped if it answers no ping', async () => {
  const { students } = await seedClass(url);
  const [alive, silent] = await Promise.all(students.map((student) => student.listen()));
  silent.socket.pong = () => undefined;
  const uptime = performance.now.bind(performance);
  const clock = vi.spyOn(performance, 'now');
  onTestFinished(() => clock.mockRestore());
  for (const beat of [1, 2]) {
    clock.mockImplementation(() => uptime() + beat * heartbeatIntervalMs);
    await alive.next('heartbeat');
    // Its answer to this shows that the server has read our pong.
    alive.socket.ping();
    await once(alive.socket, 'pong');
  }
  expect(await silent.closed).toBe(1006);
});

test('what a client sends is ignored, and too much of it or too many sockets are closed', async () => {
  const user = await signUp(url, 'student');
  const [chatty, flooding] = [await user.listen(), await user.listen()];
  expect(await openSocket(url, user.tokens.accessToken).closed).toBe(1013);
  chatty.socket.send('{"type":');
  flooding.socket.send('x'.repeat(100_000));
  await flooding.closed;
  await user.call('updateProfile', { body: { pushEnabled: false } });
  expect((await chatty.next('changed')).changes.users).toMatchObject([{ pushEnabled: false }]);
});
