import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backoff } from './backoff';
import { createClock } from './clock';

const YEAR = 365 * 86_400_000;

test('an edit is later than what it changes and than the last edit, however the clock jumps', () => {
  const instant = fc.integer({ min: 1.7e12, max: 1.9e12 });
  fc.assert(
    fc.property(fc.array(fc.tuple(instant, fc.integer({ min: -YEAR, max: 1000 }))), (edits) => {
      let deviceTime = 0;
      let last = '';
      const clock = createClock(
        () => deviceTime,
        () => 0,
      );
      for (const [time, ahead] of edits) {
        deviceTime = time;
        const previous = new Date(time + ahead).toISOString();
        const stamp = clock.editTime(previous);
        expect(stamp > previous && stamp > last).toBe(true);
        last = stamp;
      }
    }),
    { seed: 2 },
  );
});

test('edits are dated rightly again once a server that was a year fast is corrected', () => {
  let offset = YEAR;
  const clock = createClock(
    () => 1.8e12,
    () => offset,
  );
  const misdated = clock.editTime();
  offset = 0;
  expect(Date.parse(clock.editTime())).toBe(1.8e12);
  expect(clock.editTime(misdated) > misdated).toBe(true);
  expect(Date.parse(clock.editTime())).toBe(1.8e12 + 2);
});

test('retries slow down to a ceiling, and are spread out', () => {
  const delays = (failures) => Array.from({ length: 100 }, () => backoff(failures));
  expect(delays(1).every((delay) => delay >= 500 && delay <= 1000)).toBe(true);
  expect(delays(5000).every((delay) => delay >= 10_000 && delay <= 20_000)).toBe(true);
  expect(new Set(delays(3)).size).toBeGreaterThan(50);
});
