import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createHttp } from './http';
import { createTransfers } from './transfers';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const transfer = createTransfers(createHttp('https://school.test', { transport: 'body' }), {
  authorized: (attempt) => attempt('token'),
});

/** A transfer that moves a byte every 20 seconds for a while, and then falls silent. */
function slowTransfer(route, bytes: number) {
  const call = { params: { id: 'book' }, signal: new AbortController().signal, onProgress() {} };
  const outcome = vi.fn();
  transfer(route, call, ({ signal, onProgress }) => {
    for (let byte = 1; byte <= bytes; byte++) setTimeout(onProgress, byte * 20_000, byte);
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  }).catch(({ code }) => outcome(code));
  return outcome;
}

test.each([
  ['downloadFile', 30_000],
  ['replaceMaterialFile', 120_000],
])('%s may be slow, but ends after %i ms of silence', async (route, silence) => {
  const outcome = slowTransfer(route, 100);
  await vi.advanceTimersByTimeAsync(100 * 20_000 + silence - 1);
  expect(outcome).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(outcome).toHaveBeenCalledWith('noConnection');
  expect(vi.getTimerCount()).toBe(0);
});
