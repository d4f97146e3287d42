import { expect, onTestFinished, test, vi } from 'vitest';
import { admin } from '../../admin/testing/schools';
import { call, PASSWORD, seedClass, send, signIn, signUp } from '../../testing/client';
import { HOUR, inMs, outcome, serverForFile } from '../../testing/suite';

const server = await serverForFile();
const proxiedElsewhere = await serverForFile({ trustProxy: '10.0.0.10' });
const { url } = server;

const times = (length, attempt) =>
  Promise.all(Array.from({ length }, (_, i) => outcome(attempt(i))));
const tally = (outcomes, code) => outcomes.filter((one) => one === code).length;
const signInFrom = (target, address, { email }, password = PASSWORD) =>
  call(target.url, 'signIn', {
    body: { email, password },
    headers: { 'x-forwarded-for': address },
  });

test(
  '200 pupils behind one address sign up, sign in and join at once, typos included',
  { timeout: 240_000 },
  async () => {
    const { teacher, group } = await seedClass(url, []);
    const outcomes = await times(200, async (index) => {
      const pupil = await signUp(url, 'student');
      if (index % 4 === 0) await outcome(signIn(url, pupil, 'a typo'));
      await outcome(pupil.join({ ...group, joinCode: 'TYPO11' }));
      await (await signIn(url, pupil)).join(group);
    });
    expect(tally(outcomes, 'ok')).toBe(200);
    expect((await teacher.call('listMembers', { params: group })).items).toHaveLength(200);
  },
);

test('parallel guesses at a password get ten tries, even across a restart, until the window ends', async () => {
  const [victim, classmate] = [await signUp(url, 'student'), await signUp(url, 'student')];
  expect(tally(await times(25, (i) => signIn(url, victim, `guess ${i}`)), 'wrongCredentials')).toBe(
    10,
  );
  expect(await outcome(signIn(url, classmate))).toBe('ok');
  await server.restart();
  await expect.poll(() => outcome(signIn(url, victim))).toBe('throttled');

  await server.services.db
    .updateTable('throttles')
    .set({ resetAt: inMs(-1) })
    .execute();
  expect(await outcome(signIn(url, victim))).toBe('ok');
});

test('right passwords are never throttled, however many come at once', async () => {
  const user = await signUp(url, 'student');
  await times(9, () => signIn(url, user, 'a typo'));
  expect(tally(await times(40, () => signIn(url, user)), 'ok')).toBe(40);
});

test('the right password among parallel guesses gets no answer after ten wrong ones', async () => {
  const victim = await signUp(url, 'student');
  const guesses = times(30, (i) => signIn(url, victim, `guess ${i}`));
  await expect.poll(() => outcome(signIn(url, victim)), { interval: 1 }).toBe('throttled');
  expect(tally(await guesses, 'wrongCredentials')).toBe(10);
});

test('a throttle from when the clock was a year fast ends once it is corrected', async () => {
  const victim = await signUp(url, 'student');
  vi.setSystemTime(inMs(365 * 24 * HOUR));
  onTestFinished(() => void vi.useRealTimers());
  await times(10, () => signIn(url, victim, 'a guess'));
  expect(await outcome(signIn(url, victim))).toBe('throttled');

  vi.useRealTimers();
  expect(await outcome(signIn(url, victim))).toBe('ok');
  expect(tally(await times(12, () => signIn(url, victim, 'no')), 'wrongCredentials')).toBe(10);
});

test('reset-password lifts a throttle', async () => {
  const victim = await signUp(url, 'student');
  await times(10, () => signIn(url, victim, 'a guess'));
  const printed = await admin(server.settings, 'reset-password', victim.email);
  expect(await outcome(signIn(url, victim, printed.split(': ')[1]))).toBe('ok');
});

/** A device that keeps its cookie. Gives the status of each sign-in. */
function deviceWith(cookie = '') {
  const device = async ({ email }, password = PASSWORD) => {
    const reply = await send(url, 'signIn', { body: { email, password }, headers: { cookie } });
    cookie = reply.headers.getSetCookie()[0]?.split(';')[0] ?? cookie;
    return (await reply.json()).code ?? 'ok';
  };
  return Object.assign(device, { copy: () => deviceWith(cookie) });
}
const guessAway = async (device, victim) =>
  tally(
    await Promise.all(Array.from({ length: 12 }, () => device(victim, 'no'))),
    'wrongCredentials',
  );

test('a classmate’s guesses lock nobody out of a device that they have used before', async () => {
  const [victim, guesser] = [await signUp(url, 'student'), await signUp(url, 'student')];
  const [phone, tablet, guessersPhone] = [deviceWith(), deviceWith(), deviceWith()];
  await phone(victim);
  await tablet(victim);
  await tablet(guesser);
  await guessersPhone(guesser);

  expect(await guessAway(guessersPhone, victim)).toBe(10);
  expect(await deviceWith('known_device=made.up')(victim)).toBe('throttled');
  expect(await tablet(victim)).toBe('ok');

  expect(await guessAway(tablet, victim)).toBe(10);
  expect(await tablet.copy()(victim)).toBe('throttled');
  expect(await phone(victim)).toBe('ok');
});

test('a device that knew the old password gets no tries of its own at the new one', async () => {
  const user = await signUp(url, 'student');
  const thief = deviceWith();
  await thief(user);
  const body = { currentPassword: PASSWORD, newPassword: 'a better one' };
  await user.call('changePassword', { body });
  expect([await guessAway(deviceWith(), user), await guessAway(thief, user)]).toEqual([10, 0]);
});

test('guessing join codes stops the guesser, and nobody else', async () => {
  const { group } = await seedClass(url, []);
  const [guesser, classmate] = [await signUp(url, 'student'), await signUp(url, 'student')];
  const outcomes = await times(40, (i) => guesser.join({ ...group, joinCode: `1111${i}` }));
  expect([tally(outcomes, 'codeNotFound'), tally(outcomes, 'throttled')]).toEqual([10, 30]);
  expect(await outcome(classmate.join(group))).toBe('ok');
});

test('a forwarded address counts from a proxy on this machine, unless others are named', async () => {
  for (const [target, elsewhere] of [
    [server, 'ok'],
    [proxiedElsewhere, 'throttled'],
  ]) {
    const user = await signUp(target.url, 'student');
    await times(10, () => signInFrom(target, '192.0.2.1', user, 'a guess'));
    expect(await outcome(signInFrom(target, '192.0.2.1', user))).toBe('throttled');
    expect(await outcome(signInFrom(target, '192.0.2.2', user))).toBe(elsewhere);
  }
});
