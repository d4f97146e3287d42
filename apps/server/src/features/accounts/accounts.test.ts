import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import { socketUnauthenticated, tokenTransportHeader } from '@textbook/contract';
import { describe, expect, test } from 'vitest';
import { call, PASSWORD, seedClass, send, signIn, signUp } from '../../testing/client';
import { freshFetch } from '../../testing/replica';
import { inMs, outcome, quiz, serverForFile } from '../../testing/suite';

const server = await serverForFile({ limits: { signInsPerUser: 3 } });
const { url } = server;
const refresh = ({ refreshToken }) => call(url, 'refresh', { body: { refreshToken } });

describe('signing up and in', () => {
  test('an e-mail address is the same in any case and with stray spaces', async () => {
    const user = await signUp(url, 'student', { email: ' Ana@School.example ' });
    expect((await signIn(url, { email: 'ANA@school.example' })).id).toBe(user.id);
    expect(await outcome(signUp(url, 'teacher', { email: 'ana@school.example' }))).toBe(
      'emailTaken',
    );
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const user = await signUp(url, 'student');
    expect(await outcome(signIn(url, user, 'not the password'))).toBe('wrongCredentials');
    expect(await outcome(signIn(url, { email: 'nobody@school.example' }))).toBe('wrongCredentials');
  });

  test('the database holds an Argon2id hash, and no part of a token', async () => {
    const { id, tokens } = await signUp(url, 'student');
    const joined = server.services.db
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'users.id');
    const stored = JSON.stringify(await joined.selectAll().where('userId', '=', id).execute());
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, ...tokens.refreshToken.split('.')])
      expect(stored).not.toContain(secret);
  });

  test('past the limit on sign-ins, the one unused for longest ends', async () => {
    const first = await signUp(url, 'student');
    const [second] = [await signIn(url, first), await signIn(url, first), await signIn(url, first)];
    expect(await outcome(first.call('listGroups'))).toBe('unauthenticated');
    expect(await outcome(second.call('listGroups'))).toBe('ok');
  });

  test('a disabled account can neither sign in, refresh nor call', async () => {
    const user = await signUp(url, 'student');
    await server.services.db
      .updateTable('users')
      .set({ disabled: true })
      .where('id', '=', user.id)
      .execute();
    expect(await outcome(signIn(url, user))).toBe('accountDisabled');
    expect(await outcome(refresh(user.tokens))).toBe('unauthenticated');
    expect(await outcome(user.call('listGroups'))).toBe('unauthenticated');
  });

  test('a sign-in survives a restart', async () => {
    const user = await signUp(url, 'student');
    await server.restart();
    await expect.poll(() => outcome(user.call('listGroups'))).toBe('ok');
  });
});

describe('refresh tokens', () => {
  test('parallel refreshes, and one whose reply was lost, all get the same successor', async () => {
    const { tokens } = await signUp(url, 'student');
    const replies = await Promise.all([refresh(tokens), refresh(tokens), refresh(tokens)]);
    replies.push(await refresh(tokens));
    expect(new Set([tokens, ...replies].map(({ refreshToken }) => refreshToken)).size).toBe(2);
    expect(await outcome(refresh(replies[0]))).toBe('ok');
  });

  test('reuse after the successor was used ends that sign-in, and no other', async () => {
    const user = await signUp(url, 'student');
    const [other, socket] = [await signIn(url, user), await user.listen()];
    const latest = await refresh(await refresh(user.tokens));
    expect(await outcome(refresh(user.tokens))).toBe('unauthenticated');
    expect(await outcome(refresh(latest))).toBe('unauthenticated');
    expect(await socket.closed).toBe(socketUnauthenticated);
    expect(await outcome(other.call('listGroups'))).toBe('ok');
  });

  test('a browser gets its token in a cookie that scripts and other sites cannot use', async () => {
    const { email } = await signUp(url, 'student');
    const transport = { [tokenTransportHeader]: 'cookie' };
    const reply = await send(url, 'signIn', {
      body: { email, password: PASSWORD },
      headers: transport,
    });
    expect(await reply.json()).not.toHaveProperty('refreshToken');
    const [cookie, ...attributes] = reply.headers
      .getSetCookie()
      .find((one) => one.startsWith('refresh_token'))
      .split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/auth']),
    );

    const headers = { ...transport, cookie };
    expect(await outcome(call(url, 'refresh', { headers: { cookie } }))).toBe('unauthenticated');
    expect(await outcome(call(url, 'refresh', { headers }))).toBe('ok');
    expect((await send(url, 'signOut', { headers })).headers.get('set-cookie')).toContain(
      'Max-Age=0',
    );
    expect(await outcome(call(url, 'refresh', { headers }))).toBe('unauthenticated');
  });
});

test('signing out ends the access token, the socket and the push token at once', async () => {
  const user = await signUp(url, 'student');
  const socket = await user.listen();
  await user.call('putPushToken', { body: { token: user.id, platform: 'android' } });
  const pushTokens = server.services.db
    .selectFrom('sessions')
    .select('id')
    .where('pushToken', '=', user.id);
  expect(await pushTokens.execute()).toHaveLength(1);

  await user.call('signOut', { body: { refreshToken: user.tokens.refreshToken } });
  expect(await socket.closed).toBe(socketUnauthenticated);
  expect(await outcome(user.call('listGroups'))).toBe('unauthenticated');
  expect(await pushTokens.execute()).toEqual([]);
});

test('changing the password closes all sockets, and ends the other sign-ins', async () => {
  const user = await signUp(url, 'student');
  const other = await signIn(url, user);
  const sockets = [await user.listen(), await other.listen()];
  const change = (currentPassword) =>
    user.call('changePassword', { body: { currentPassword, newPassword: 'battery staple' } });
  expect(await outcome(change('a guess'))).toBe('wrongPassword');
  await change(PASSWORD);

  for (const { closed } of sockets) expect(await closed).toBe(socketUnauthenticated);
  expect(await outcome(refresh(other.tokens))).toBe('unauthenticated');
  expect(await outcome(refresh(user.tokens))).toBe('ok');
  expect(await outcome(signIn(url, user))).toBe('wrongCredentials');
  expect(await outcome(signIn(url, user, 'battery staple'))).toBe('ok');
});

describe('deleting an account', () => {
  const remove = (user) => user.call('deleteAccount', { body: { password: PASSWORD } });

  test('erases the person, keeps their words without a name, and keeps their marks', async () => {
    const {
      teacher,
      group,
      students: [ana, ben],
    } = await seedClass(url);
    const comment = await ana.comment(await teacher.post(group, 'Hello'), 'Hi');
    const thread = await ana.call('openThread', { body: { userId: teacher.id } });
    const { id } = await teacher.call('createAssessment', { params: group, body: quiz });
    await teacher.call('putGrade', { params: { id, studentId: ana.id }, body: { score: 15 } });
    await ana.call('postViews', {
      body: { changes: [{ id: comment.postId, updatedAt: inMs(0) }] },
    });
    await remove(ana);

    const seen = await freshFetch(ben);
    expect(seen.comments[comment.id]).toMatchObject({ authorId: null, body: 'Hi' });
    expect(JSON.stringify(seen)).not.toContain('Ana');
    expect(JSON.stringify(await freshFetch(teacher))).not.toContain(ana.email);
    expect((await freshFetch(teacher)).threads[thread.id].participantNames).toContain('');
    expect(
      await outcome(teacher.call('sendMessage', { params: thread, body: { body: '?' } })),
    ).toBe('noSharedGroup');
    const { students, grades } = await teacher.call('getGradebook', { params: group });
    expect(students[0]).toEqual({
      id: ana.id,
      displayName: '',
      email: '',
      registerName: 'Ana Díaz',
    });
    expect(grades).toMatchObject([{ score: 15 }]);

    const own = server.services.db
      .selectFrom('personalRecords')
      .selectAll()
      .where('userId', '=', ana.id);
    expect(await own.execute()).toEqual([]);
    expect(await outcome(signIn(url, ana))).toBe('wrongCredentials');
    expect((await signUp(url, 'student', { email: ana.email })).id).not.toBe(ana.id);
  });

  test('waits until a teacher’s groups are empty, then closes them', async () => {
    const {
      teacher,
      group,
      students: [ana],
    } = await seedClass(url, ['Ana']);
    const { fileKey } = await teacher.upload(await makePdf(['Cells']), { groupIds: [group.id] });
    expect(await outcome(remove(teacher))).toBe('stillTeaching');
    expect((await signIn(url, teacher)).displayName).toBe(teacher.displayName);

    await ana.call('leaveGroup', { params: group });
    await remove(teacher);
    expect(await outcome(ana.join(group))).toBe('codeNotFound');
    await expect
      .poll(async () => (await server.services.files.read(fileKey))?.destroy())
      .toBeUndefined();
  });
});

test('a support request is stored once, however often it is retried', async () => {
  const body = { id: randomUUID(), email: 'ana@school.example', body: 'My book will not open' };
  await call(url, 'contactSupport', { body });
  await call(url, 'contactSupport', { body });
  const stored = await server.services.db.selectFrom('supportRequests').selectAll().execute();
  expect(stored).toMatchObject([body]);
});
