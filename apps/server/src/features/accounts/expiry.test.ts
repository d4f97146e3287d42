import { afterEach, expect, test, vi } from 'vitest';
import { call, signUp } from '../../testing/client';
import { outcome, serverForFile } from '../../testing/suite';
import { DAY } from '../../time';
import { forgetExpiredSessions, SWEEP_INTERVAL_MS } from './expiry';

const server = await serverForFile();
const { url } = server;

const refresh = async (user) => {
  user.tokens = await call(url, 'refresh', { body: { refreshToken: user.tokens.refreshToken } });
};
async function sweepAfter(ms: number) {
  vi.setSystemTime(Date.now() + ms);
  await forgetExpiredSessions(server.services.db);
}
afterEach(async () => {
  vi.useRealTimers();
  await forgetExpiredSessions(server.services.db);
});

test('a clock that is a year fast for a day signs nobody out', async () => {
  const [active, away] = [await signUp(url, 'student'), await signUp(url, 'student')];
  await sweepAfter(365 * DAY);
  for (let ms = 0; ms < DAY; ms += SWEEP_INTERVAL_MS) await sweepAfter(SWEEP_INTERVAL_MS);
  await refresh(active);

  vi.useRealTimers();
  await sweepAfter(0);
  expect(await outcome(active.call('listGroups'))).toBe('unauthenticated');
  for (const user of [active, away]) {
    await refresh(user);
    expect(await outcome(user.call('listGroups'))).toBe('ok');
  }
});

test('a sign-in ends after 180 days unused', async () => {
  const [used, unused] = [await signUp(url, 'student'), await signUp(url, 'student')];
  for (let day = 0; day < 181; day += 0.5) {
    await sweepAfter(DAY / 2);
    if (day === 179) await refresh(used);
  }
  expect(await outcome(refresh(unused))).toBe('unauthenticated');
  expect(await outcome(refresh(used))).toBe('ok');
});

test('a jump is believed once it has held for a week, as after a long shutdown', async () => {
  const user = await signUp(url, 'student');
  await sweepAfter(365 * DAY);
  for (let ms = 0; ms < 7 * DAY; ms += SWEEP_INTERVAL_MS) await sweepAfter(SWEEP_INTERVAL_MS);
  expect(await outcome(refresh(user))).toBe('unauthenticated');
});
