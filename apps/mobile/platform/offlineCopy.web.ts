/** Has the browser keep a copy of the app, and reports when a newer build has replaced it. */
export function cacheAppForOffline(onUpdate: (restart: () => void) => void): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) {
    serviceWorker.addEventListener('controllerchange', () => onUpdate(() => location.reload()));
  }
  // This fails without a connection, and is tried again at the next start.
  serviceWorker
    .register('/app/service-worker.js')
    .then(() => serviceWorker.register('/app/root-worker.js', { scope: '/' }))
    .catch(() => undefined);
}
