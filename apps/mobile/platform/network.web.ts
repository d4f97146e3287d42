/**
 * In Chromium, NetInfo listens only for changes in the estimated speed, and so misses a lost
 * connection whenever the estimate stays as it was.
 */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  const report = (): void => {
    if (!signal.aborted) listener(navigator.onLine);
  };
  addEventListener('online', report, { signal });
  addEventListener('offline', report, { signal });
  queueMicrotask(report);
  return () => watching.abort();
}
