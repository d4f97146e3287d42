// Part of the service worker: opens the thread of a notification that the worker showed.
/* global self */
async function openThread({ threadId }) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(`${self.registration.scope}messages/${threadId}`);
  tab.postMessage({ threadId });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openThread(event.notification.data));
});
