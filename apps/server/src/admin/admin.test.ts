import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { call, signIn, signUp } from '../testing';
import { outcome, serverForFile } from '../testing/suite';

const { url, settings } = await serverForFile();
const main = fileURLToPath(new URL('main.ts', import.meta.url));

async function admin(...args: string[]) {
  const env = { ...process.env, DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl };
  const run = promisify(execFile)(process.execPath, ['--import', 'tsx', main, ...args], { env });
  return (await run).stdout;
}

test('support requests are listed as plain text', async () => {
  const body = { email: 'ana@school.example', body: 'My book\u001b[2J\nwill not open' };
  await call(url, 'contactSupport', { body });
  expect(await admin('support')).toContain(
    'ana@school.example\n    My book [2J\n    will not open',
  );
});

test('a reset gives a new password, and ends the old one and its sign-ins', async () => {
  const user = await signUp(url, 'student');
  const [, password] = /: (\w+)/.exec(
    await admin('reset-password', ` ${user.email.toUpperCase()}`),
  );
  expect(await outcome(user.call('listGroups'))).toBe('unauthenticated');
  expect(await outcome(signIn(url, user))).toBe('wrongCredentials');
  expect(await outcome(signIn(url, user, password))).toBe('ok');
});

test('a disabled account is shut out until it is enabled', async () => {
  const user = await signUp(url, 'student');
  await admin('disable', user.email);
  expect(await outcome(user.call('listGroups'))).toBe('unauthenticated');
  expect(await outcome(signIn(url, user))).toBe('accountDisabled');
  await admin('enable', user.email);
  expect(await outcome(signIn(url, user))).toBe('ok');
});

test('an unknown address is named', async () => {
  await expect(admin('disable', 'nobody@school.example')).rejects.toMatchObject({
    code: 1,
    stderr: 'No account has the address nobody@school.example\n',
  });
});
