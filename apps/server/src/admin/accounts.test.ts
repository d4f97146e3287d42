import { socketUnauthenticated } from '@textbook/contract';
import { expect, test } from 'vitest';
import { call, signIn, signUp } from '../testing';
import { outcome, serverForFile } from '../testing/suite';
import { admin } from './testing/schools';

const { url, settings } = await serverForFile();

test('support requests are listed as plain text', async () => {
  const body = { email: 'ana@school.example', body: 'My book\u001b[2J\nwill not open' };
  await call(url, 'contactSupport', { body });
  expect(await admin(settings, 'support')).toContain(
    'ana@school.example\n    My book [2J\n    will not open',
  );
});

test('a reset gives a new password, and ends the old one and its sign-ins', async () => {
  const user = await signUp(url, 'student');
  const [, password] = /: (\w+)/.exec(
    await admin(settings, 'reset-password', ` ${user.email.toUpperCase()}`),
  );
  expect(await outcome(user.call('listGroups'))).toBe('unauthenticated');
  expect(await outcome(signIn(url, user))).toBe('wrongCredentials');
  expect(await outcome(signIn(url, user, password))).toBe('ok');
});

test('a disabled account is shut out until it is enabled', async () => {
  const user = await signUp(url, 'student');
  await admin(settings, 'disable', user.email);
  expect(await outcome(user.call('listGroups'))).toBe('unauthenticated');
  expect(await outcome(signIn(url, user))).toBe('accountDisabled');
  await admin(settings, 'enable', user.email);
  expect(await outcome(signIn(url, user))).toBe('ok');
});

test('an unknown address is named', async () => {
  await expect(admin(settings, 'disable', 'nobody@school.example')).rejects.toThrow(
    'No account has the address nobody@school.example',
  );
});

test.each(['disable', 'reset-password'])('%s closes that account’s sockets', async (command) => {
  const [user, other] = [await signUp(url, 'student'), await signUp(url, 'teacher')];
  const [socket, otherSocket] = [await user.listen(), await other.listen()];
  await admin(settings, command, user.email);
  expect(await socket.closed).toBe(socketUnauthenticated);
  expect(otherSocket.socket.readyState).toBe(otherSocket.socket.OPEN);
});
