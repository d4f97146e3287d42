/** A reload can start before the page it replaces has let go, which is not worth a message. */
const PATIENCE_MS = 1000;

let held: Promise<void> | undefined;

/** Resolves once this is the app's only tab, since only one can have the database open. */
export async function becomeSoleInstance(onWait: () => void): Promise<void> {
  if (held) return held;
  const locked = new Promise<void>((resolve) => {
    void navigator.locks.request('textbook', () => {
      resolve();
      // Never settled: the browser releases the lock when the tab closes.
      return new Promise(() => undefined);
    });
  });
  const timer = setTimeout(onWait, PATIENCE_MS);
  held = locked.then(() => clearTimeout(timer)).then(prepareToWait());
  return held;
}

/**
 * A closed page's lock goes at once, but its database worker, if it was busy, keeps the files for
 * some seconds. expo-sqlite tries them only once, and cannot recover from finding them taken.
 * Our worker loads while the lock is awaited, and tries the files only when it is told to.
 */
function prepareToWait(): () => Promise<void> {
  const worker = new Worker(new URL('./databaseWaitWorker', window.location.href));
  const done = new Promise((resolve) => (worker.onmessage = worker.onerror = resolve));
  return async () => {
    worker.postMessage('wait');
    await done;
    worker.terminate();
  };
}
