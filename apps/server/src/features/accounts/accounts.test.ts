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

  describe('an e-mail address with accents', () => {
    const spellings = (name) =>
      ['NFC', 'NFD'].map((form) => `${name}@école.example`.normalize(form));
    /** As 0.1.0 stored it: in whichever spelling was typed. */
    const storeAs = ({ id }, email) =>
      server.services.db.updateTable('users').set({ email }).where('id', '=', id).execute();

    test.each([0, 1])('is one account, however it was stored (spelling %i)', async (stored) => {
      const both = spellings(`josé${stored}`);
      const user = await signUp(url, 'student', { email: both[1] });
      expect(user.email).toBe(both[0]);
      await storeAs(user, both[stored]);
      for (const email of both) {
        expect((await signIn(url, { email })).id).toBe(user.id);
        expect(await outcome(signUp(url, 'student', { email }))).toBe('emailTaken');
      }
    });

    test('that has an account in each spelling reaches both', async () => {
      const both = spellings('inés');
      const users = [await signUp(url, 'student'), await signUp(url, 'student')];
      for (const [at, email] of both.entries()) await storeAs(users[at], email);
      for (const [at, email] of both.entries()) {
        expect((await signIn(url, { email })).id).toBe(users[at].id);
      }
      const body = { currentPassword: PASSWORD, newPassword: 'another one' };
      await users[1].call('changePassword', { body });
      expect((await signIn(url, { email: both[0] }, 'another one')).id).toBe(users[1].id);
    });

    test('is refused under 3,000 combining marks', async () => {
      const email = `a${'\u0301'.repeat(3000)}@school.example`;
      await expect(signUp(url, 'student', { email })).rejects.toThrow(/^email: Use at most 254/);
    });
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

describe('a browser’s cookies', () => {
  async function cookiesFor(headers) {
    const { email } = await signUp(url, 'student');
    const reply = await send(url, 'signIn', { body: { email, password: PASSWORD }, headers });
    return reply.headers.getSetCookie().sort();
  }

  test.each([
    [{}, false],
    [{ 'x-forwarded-proto': 'https' }, true],
    [{ origin: 'https://school.example' }, true],
  ])('with %j, Secure is %s', async (proxied, secure) => {
    const cookies = await cookiesFor({ [tokenTransportHeader]: 'cookie', ...proxied });
    expect(cookies.map((cookie) => cookie.includes('; Secure'))).toEqual([secure, secure]);
  });

  test('end with the browser if asked to, until a refresh asks to keep them', async () => {
    const [, held] = await cookiesFor({ [tokenTransportHeader]: 'session-cookie' });
    expect(held).not.toMatch(/Max-Age|Expires/);
    const headers = { [tokenTransportHeader]: 'cookie', cookie: held.split(';')[0] };
    const [, kept] = (await send(url, 'refresh', { headers })).headers.getSetCookie().sort();
    expect(kept).toContain(`Max-Age=${180 * 24 * 3600}`);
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

  test('leaves no name in the register for a score that was cleared', async () => {
    const { teacher, group, students } = await seedClass(url, ['Ana']);
    const { id } = await teacher.call('createAssessment', { params: group, body: quiz });
    const params = { id, studentId: students[0].id };
    for (const score of [15, null]) await teacher.call('putGrade', { params, body: { score } });
    await remove(students[0]);
    expect(JSON.stringify(await freshFetch(teacher))).not.toContain('Ana');
  });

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

  test('is told to a device that asks, with no sign-in', async () => {
    const [gone, staying] = [await signUp(url, 'student'), await signUp(url, 'student')];
    await remove(gone);
    const body = { userIds: [gone.id, staying.id, crypto.randomUUID()] };
    expect(await call(url, 'findDeletedAccounts', { body })).toEqual({ userIds: [gone.id] });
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
