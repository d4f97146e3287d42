import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { call, PASSWORD, signUp } from '../../testing/client';
import { outcome, serverForFile } from '../../testing/suite';

const server = await serverForFile();
const { url } = server;

const ask = (email, more = {}) =>
  outcome(call(url, 'contactSupport', { body: { email, body: 'My book will not open', ...more } }));
const storedFrom = (email) =>
  server.services.db.selectFrom('supportRequests').selectAll().where('email', '=', email).execute();
const accepted = async (length, attempt) =>
  (await Promise.all(Array.from({ length }, (_, i) => attempt(i)))).filter((one) => one === 'ok');

test('a request is stored once however often it is retried, with its last wording', async () => {
  const [id, email] = [randomUUID(), 'ana@school.example'];
  expect(await accepted(20, () => ask(email, { id }))).toHaveLength(20);
  await ask(email, { id, body: 'My books will not open' });
  expect(await storedFrom(email)).toMatchObject([{ id, body: 'My books will not open' }]);
});

test('requests stay for the school when the account is deleted', async () => {
  const user = await signUp(url, 'student');
  await ask(user.email);
  await user.call('deleteAccount', { body: { password: PASSWORD } });
  expect(await storedFrom(user.email)).toHaveLength(1);
});

test('a flood from one sender stops that sender, and not whoever they claim to be', async () => {
  const victim = await signUp(url, 'student');
  expect(await accepted(30, () => ask(victim.email))).toHaveLength(10);
  expect(await ask('parent@home.example')).toBe('ok');
  const body = { email: victim.email, body: 'It was not me' };
  expect(await outcome(victim.call('contactSupport', { body }))).toBe('ok');
});

test('a flood under made-up addresses leaves Help open to everyone with an account', async () => {
  const pupil = await signUp(url, 'student');
  for (let round = 0; round < 10; round++) {
    await accepted(100, (i) => ask(`nobody.${round}.${i}@home.example`));
  }
  expect(await ask('one.more@home.example')).toBe('throttled');
  expect(await ask(pupil.email)).toBe('ok');
});
