import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import { routes } from '@textbook/contract';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, seedClass, signIn, signUp } from './testing/client';
import { spawnTestServer } from './testing/spawn';
import { inMs, outcome, quiz, serverForFile } from './testing/suite';

const server = await serverForFile();

test.each(['student', 'teacher'])(
  'no reply or frame shows a member (a %s) grades, the code, or a classmate’s own things',
  async (role) => {
    const { teacher, group } = await seedClass(server.url, []);
    const viewer = await signUp(server.url, role);
    const socket = await viewer.listen();
    const { since } = await viewer.call('getChanges');
    const heard: unknown[] = [socket.frames, await viewer.join(group)];

    const ben = await signUp(server.url, 'student', { email: `SECRET.${role}@school.example` });
    await ben.join(group);
    const book = await teacher.upload(await makePdf(['Cells']), { groupIds: [group.id] });
    const post = await teacher.post(group, 'Hello');
    await ben.comment(post, 'Hi');
    const test = await teacher.call('createAssessment', {
      params: group,
      body: { ...quiz, title: 'SECRET' },
    });
    for (const { id } of [viewer, ben]) {
      await teacher.call('putGrade', {
        params: { id: test.id, studentId: id },
        body: { score: 7, comment: 'SECRET' },
      });
      await teacher.call('updateMember', {
        params: { id: group.id, userId: id },
        body: { registerName: 'SECRET' },
      });
      await teacher.call('updateTermDetails', {
        params: { id: group.id, studentId: id },
        body: { studentNumber: 'SECRET', termOverride: 'SECRET', termComment: 'SECRET' },
      });
    }
    const scale = [{ label: 'SECRET', from: 0 }];
    await teacher.call('updateGrading', { params: group, body: { method: 'points', scale } });
    const thread = await ben.call('openThread', { body: { userId: teacher.id } });
    await ben.call('sendMessage', { params: thread, body: { body: 'SECRET' } });
    const note = { id: randomUUID(), materialId: book.id, page: 1, kind: 'note', text: 'SECRET' };
    await ben.call('annotations', { body: { changes: [{ ...note, updatedAt: inMs(0) }] } });
    const { joinCode } = await teacher.call('changeJoinCode', { params: group });
    await teacher.call('deleteComment', { params: await ben.comment(post, 'Last') });
    await socket.next('comment.deleted');

    for (const name of Object.keys(routes).filter((one) => routes[one].method === 'GET')) {
      for (const params of [group, book, post, test, thread]) {
        for (const query of [{}, { since }])
          heard.push(await (await viewer.send(name, { params, query })).text());
      }
    }
    heard.push(await viewer.call('annotations', { body: { changes: [] } }));
    const all = JSON.stringify(heard);
    expect(all).toContain(ben.id);
    expect(all).not.toMatch(/secret|score|joinCode|passwordHash/i);
    for (const hidden of [group.joinCode, joinCode, test.id, thread.id])
      expect(all).not.toContain(`"${hidden}`);
  },
);

test('no token or password reaches the log, at its most detailed', async () => {
  const logging = await spawnTestServer({ LOG_LEVEL: 'trace' });
  onTestFinished(() => logging.close());
  const user = await signUp(logging.url, 'student');
  const { accessToken, refreshToken } = user.tokens;
  await outcome(signIn(logging.url, user, `${PASSWORD}!`));
  const socket = await user.listen();
  await user.call('refresh', { body: { refreshToken } });
  for (const path of ['/ws', '/nowhere', '/app/nowhere.js', '/%zz', '/groups']) {
    await (await fetch(`${logging.url}${path}?token=${accessToken}`)).text();
  }
  const body = { currentPassword: `${PASSWORD}!`, newPassword: `${PASSWORD} too` };
  await outcome(user.call('changePassword', { body }));
  const headers = { 'x-token-transport': 'cookie', cookie: `refresh_token=${refreshToken}` };
  await user.call('refresh', { headers });
  const broken = { method: 'POST', headers: { 'content-type': 'application/json' } };
  await (
    await fetch(`${logging.url}/auth/login`, { ...broken, body: `{"password": ${PASSWORD}` })
  ).text();

  await user.call('contactSupport', { body: { email: user.email, body: PASSWORD } });
  expect(await logging.kill('SIGTERM')).toBe(0);
  expect(await socket.closed).toBe(1012);
  expect(logging.output()).toContain('/auth/login');
  expect(logging.output()).toContain('A new support request');
  for (const secret of [PASSWORD.slice(0, 7), accessToken, refreshToken])
    expect(logging.output()).not.toContain(secret);
});
