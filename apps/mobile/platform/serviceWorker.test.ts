import pLimit from 'p-limit';
import { expect, test, vi } from 'vitest';

const precache = vi.hoisted(() => ({ install: vi.fn(), activate: vi.fn(), addToCacheList() {} }));
vi.mock('workbox-precaching', () => ({
  PrecacheController: vi.fn(function () {
    return precache;
  }),
}));

const listeners = {};
const lock = pLimit(1);
vi.stubGlobal('APP_FILES', []);
vi.stubGlobal('navigator', {
  locks: {
    request(_name, ...rest) {
      const [work, options] = rest.reverse();
      const taken = lock.activeCount + lock.pendingCount > 0;
      return options?.ifAvailable && taken ? work(null) : lock(work, {});
    },
  },
});
vi.stubGlobal('self', {
  // As in older Firefox, whatever is being installed.
  registration: { installing: null, waiting: null },
  clients: { matchAll: async () => ['the only page'] },
  importScripts() {},
  skipWaiting() {},
  addEventListener: (name, listener) => (listeners[name] = listener),
});
await import('./serviceWorker');

const send = (name, data?) => new Promise((waitUntil) => listeners[name]({ data, waitUntil }));

test('a release does not delete the files of the next while that is being fetched', async () => {
  await Promise.all([send('install'), send('message', { files: [] })]);
  expect(precache.install).toHaveBeenCalled();
  expect(precache.activate).not.toHaveBeenCalled();

  await vi.waitUntil(() => lock.activeCount === 0);
  await send('message', { files: [] });
  expect(precache.activate).toHaveBeenCalled();
});
