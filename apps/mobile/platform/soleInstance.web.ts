/** A reload can start before the page it replaces has let go, which is not worth a message. */
const PATIENCE_MS = 1000;

let held: Promise<void> | undefined;

/** Resolves once this is the app's only tab, since only one can have the database open. */
export async function becomeSoleInstance(onWait: () => void): Promise<void> {
  held ??= new Promise((resolve) => {
    void navigator.locks.request('textbook', () => {
      resolve();
      // Never settled: the browser releases the lock when the tab closes.
      return new Promise(() => undefined);
    });
  });
  const timer = setTimeout(onWait, PATIENCE_MS);
  await held.finally(() => clearTimeout(timer));
}
