import { expect, test } from 'vitest';
import { claimTap, isSecondTap, SLOP } from './doubleTap';

let now = 0;

/** `after` is the time since the tap before, in ms. */
const tap = (after: number, y: number) => ({ after, y });

/** Whether each tap reaches a control that claims it. */
function reaching(taps: ReturnType<typeof tap>[], claim = claimTap) {
  now += 10_000;
  return taps.map(({ after, y }) => {
    const swallowed = isSecondTap({ x: 100, y, time: (now += after) }, SLOP.finger);
    if (!swallowed) claim();
    return !swallowed;
  });
}

test('a double or triple tap acts once', () => {
  expect(reaching([tap(0, 300), tap(150, 310), tap(150, 295)])).toEqual([true, false, false]);
});

test('quick taps down a list all act', () => {
  expect(reaching([tap(0, 300), tap(120, 352), tap(120, 404)])).toEqual([true, true, true]);
});

test('someone who keeps tapping is not locked out', () => {
  expect(reaching([tap(0, 300), tap(300, 300), tap(300, 300)])).toEqual([true, false, true]);
});

test('every tap reaches a control that does not claim it', () => {
  expect(reaching([tap(0, 300), tap(100, 300)], () => undefined)).toEqual([true, true]);
});
