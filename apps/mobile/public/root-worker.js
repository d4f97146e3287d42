// A service worker for the addresses that the server redirects to the app, so that they work offline.
/* global self */
self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { mode, url } = event.request;
  if (mode === 'navigate' && ['/', '/app'].includes(new URL(url).pathname)) {
    event.respondWith(Response.redirect('/app/'));
  }
});
