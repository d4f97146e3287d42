import { randomUUID } from 'node:crypto';
import { PASSWORD, seedClass } from '@textbook/server/testing';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { openDevice } from '../device';
import { selectAllRecords } from '../records/selectors';
import { createUnreliableDisk } from './unreliableDisk';
import { startUnreliableNetwork } from './unreliableNetwork';

/** The app's real data layer on real SQL, signed in to a real server over a network that can fail. */
export async function signedInDevice(serverUrl: string, email: string, { clockError = 0 } = {}) {
  const network = await startUnreliableNetwork(serverUrl);
  const watchers = new Set<(connected: boolean) => void>();
  const disk = createUnreliableDisk();
  const erasedBooks: string[] = [];
  let online = true;
  let resume = () => {};
  let tokens = {};
  const environment = {
    connection: disk.connect(),
    vault: {
      transport: 'body',
      read: async () => tokens,
      write: async (fresh) => void (tokens = fresh),
    },
    defaultServer: network.url,
    openSocket: (url) => new WebSocket(url).on('error', () => undefined),
    watchNetwork(listener) {
      watchers.add(listener);
      queueMicrotask(() => watchers.has(listener) && listener(online));
      return () => watchers.delete(listener);
    },
    watchResume(listener) {
      resume = listener;
      return () => undefined;
    },
    eraseBooks: async (key) => void erasedBooks.push(key),
    newId: randomUUID,
    now: () => Date.now() + clockError,
    retryDelay: () => 20,
    report: () => undefined,
  };

  const phone = {
    network,
    disk,
    erasedBooks,
    vault: environment.vault,
    device: await openDevice(environment),
    get account() {
      return phone.device.store.getState().account;
    },
    get state() {
      return phone.account.store.getState();
    },
    records: (name) => selectAllRecords(phone.state, name),
    signIn: (as: string) => phone.device.signIn({ email: as, password: PASSWORD }),
    setOnline(connected: boolean) {
      online = connected;
      watchers.forEach((watcher) => watcher(connected));
    },
    /** Brings the app back to the foreground. */
    resume: () => resume(),
    /** Loses all that is in memory. */
    async restart() {
      await phone.account?.database.all('select 1');
      await phone.killAndStart();
    },
    /** The same, without waiting for a write that is under way. */
    async killAndStart() {
      phone.device.close();
      phone.device = await openDevice({ ...environment, connection: disk.connect() });
    },
    /** Waits until it is up to date, with nothing left on its way. */
    async settled() {
      const sending = () => phone.state.outbox.filter(({ state }) => state === 'sending').length;
      await expect.poll(() => [phone.state.sync.status, sending()]).toEqual(['live', 0]);
    },
    async comment(post: { id: string }, text: string) {
      const id = randomUUID();
      const call = { route: 'addComment', params: { id: post.id }, body: { id, body: text } };
      await phone.account.outbox.add({ id, kind: 'create', lane: post.id, ...call });
      return id;
    },
  };
  onTestFinished(() => {
    phone.device.close();
    network.close();
  });
  await phone.signIn(email);
  await phone.settled();
  return phone;
}

/** A class with one post, and the phone of Ana, the first of its two students. */
export async function classWithPost(serverUrl: string) {
  const { teacher, students, group } = await seedClass(serverUrl);
  const post = await teacher.post(group, 'Read chapter 3');
  const [ana, ben] = students.map(({ email }) => email);
  return { teacher, students, group, post, ana, ben, phone: await signedInDevice(serverUrl, ana) };
}

export const newNote = (text: string) =>
  ({ id: randomUUID(), materialId: randomUUID(), page: 12, kind: 'note', text }) as const;
