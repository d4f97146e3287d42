// Keeps the web app in the browser. A new release takes over as soon as it is whole, so any reload
// brings it. The files of older ones stay until no open page can ask for them.
import { PrecacheController, type PrecacheEntry } from 'workbox-precaching';

/** The scripts and styles that a page runs on. */
export interface PageReport {
  files: string[];
}

export interface WorkerReply {
  outdated?: boolean;
}

// TypeScript's types for workers cannot share a project with those for pages.
interface WorkerEvent extends Event {
  waitUntil(work: Promise<unknown>): void;
}
interface Events {
  install: WorkerEvent;
  activate: WorkerEvent;
  fetch: WorkerEvent & { request: Request; respondWith(reply: Promise<Response>): void };
  message: WorkerEvent & { data: PageReport; source: { postMessage(reply: WorkerReply): void } };
}
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: { claim(): Promise<void>; matchAll(options: { type: 'window' }): Promise<unknown[]> };
  importScripts(url: string): void;
  skipWaiting(): Promise<void>;
  addEventListener<Name extends keyof Events>(name: Name, on: (event: Events[Name]) => void): void;
};

/** Filled in by tools/build/web.ts. */
declare const APP_FILES: PrecacheEntry[];

self.importScripts('notification-clicks.js');

const precache = new PrecacheController();
precache.addToCacheList(APP_FILES);

/** All releases share one cache, so one must not clear it while the next is filling it. */
const CACHE_LOCK = 'app-files';

/** It does not wait for the lock, since older Firefox hides from a worker that another has come. */
const deleteOlderFiles = (event: WorkerEvent): Promise<unknown> =>
  navigator.locks.request(CACHE_LOCK, { ifAvailable: true }, async (lock) => {
    const { installing, waiting } = self.registration;
    const pages = await self.clients.matchAll({ type: 'window' });
    if (lock && pages.length === 1 && !installing && !waiting) await precache.activate(event);
  });

self.addEventListener('install', (event) => {
  event.waitUntil(navigator.locks.request(CACHE_LOCK, () => precache.install(event)));
  void self.skipWaiting();
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(self.registration.scope)) return;
  const url = request.mode === 'navigate' ? 'index.html' : request.url;
  // An older release's file is not in the list, but is still kept under its hashed name.
  const kept = caches.match(precache.getCacheKeyForURL(url) ?? url, { ignoreVary: true });
  event.respondWith(kept.then((reply) => reply ?? fetch(request)));
});

self.addEventListener('message', (event) => {
  const outdated = event.data.files.some((file) => !precache.getCacheKeyForURL(file));
  if (outdated) event.source.postMessage({ outdated });
  else event.waitUntil(deleteOlderFiles(event));
});
