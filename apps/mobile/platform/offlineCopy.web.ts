// The page's side of serviceWorker.ts.
import { useSyncExternalStore } from 'react';
import { watchResume } from './lifecycle';
import type { PageReport, WorkerReply } from './serviceWorker';

// Browsers offer service workers only over HTTPS and on localhost.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
const listeners = new Set<() => void>();
let watching = false;
let updateIsReady = false;

function announceUpdate(): void {
  updateIsReady = true;
  for (const listener of listeners) listener();
}

function reportToWorker(): void {
  const files = [...document.querySelectorAll('script[src], link[rel=stylesheet]')]
    .map((element) => element.getAttribute('src') ?? element.getAttribute('href') ?? '')
    .filter((path) => path.startsWith('/app/'));
  workers?.controller?.postMessage({ files } satisfies PageReport);
}

export const hasOfflineCopy = (): boolean => Boolean(workers?.controller);

export const reloadApp = (): void => location.reload();

export function checkForUpdate({ required = false } = {}): void {
  // Without a copy, a reload fetches whatever the server has.
  if (required && !hasOfflineCopy()) announceUpdate();
  // Either fails without a connection, and is tried again at the next check.
  workers
    ?.register('/app/service-worker.js')
    .then(async (registration) => {
      await workers.register('/app/root-worker.js', { scope: '/' });
      await registration.update();
    })
    .catch(() => undefined);
}

/** Has the browser keep a copy of the app, and keep that up to date. */
export function cacheAppForOffline(): void {
  if (!workers || watching) return;
  watching = true;
  workers.addEventListener('controllerchange', reportToWorker);
  workers.addEventListener('message', ({ data }: MessageEvent<WorkerReply>) => {
    if (data.outdated) announceUpdate();
  });
  reportToWorker();
  // A browser looks for a new release only when a page loads, and an installed app stays open.
  watchResume(checkForUpdate);
  checkForUpdate();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useUpdateIsReady = (): boolean => useSyncExternalStore(subscribe, () => updateIsReady);
