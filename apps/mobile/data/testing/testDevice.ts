import { randomUUID } from 'node:crypto';
import { maxCount } from '@textbook/contract';
import { PASSWORD, seedClass, type TestUser } from '@textbook/server/testing';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { openDevice } from '../device';
import { selectAllRecords } from '../records/selectors';
import { createUnreliableDisk } from './unreliableDisk';
import { startUnreliableNetwork } from './unreliableNetwork';

/** The app's real data layer on real SQL, with a real server behind a network that can fail. */
export async function startDevice(serverUrl: string, { clockError = 0 } = {}) {
  const network = await startUnreliableNetwork(serverUrl);
  const watchers = new Set<(connected: boolean) => void>();
  const disk = createUnreliableDisk();
  const erasedBooks: string[] = [];
  let online = true;
  let resume = () => {};
  let tokens = {};
  let journal: string | null = null;
  let close = () => {};
  const environment = {
    connection: disk.connect(),
    journal: {
      read: () => journal,
      write: (text) => void (journal = text),
      watchClosing: (listener) => void (close = listener),
    },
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
    /** Tells it that its page may be about to close. */
    hide: () => close(),
    /** Loses all that is in memory. */
    async restart() {
      await phone.account?.database.all('select 1');
      await phone.killAndStart();
    },
    /** The same, without waiting for a write that is under way. */
    async killAndStart() {
      phone.device.close();
      phone.device = await openDevice({ ...environment, connection: phone.disk.connect() });
    },
    /** Waits until it is up to date, with nothing left on its way. */
    async settled() {
      const sending = () => phone.state.outbox.filter(({ state }) => state === 'sending').length;
      await expect.poll(() => [phone.state.sync.status, sending()]).toEqual(['live', 0]);
    },
    /** Waits until its next edit is later than all that has happened so far. */
    async tick() {
      const now = Date.now();
      await expect
        .poll(() => phone.account.clock.now().getTime(), { interval: 2 })
        .toBeGreaterThan(now + 5);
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
  return phone;
}

export async function signedInDevice(serverUrl: string, email: string, options = {}) {
  const phone = await startDevice(serverUrl, options);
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

/** A class whose quiz, out of 20, has no scores yet. */
export async function classWithQuiz(serverUrl: string) {
  const { teacher, students, group } = await seedClass(serverUrl);
  const body = { kind: 'quiz', title: 'Cells', date: '2027-01-04', maxScore: 20 };
  const quiz = await teacher.call('createAssessment', { params: group, body });
  const grade = { assessmentId: quiz.id, studentId: students[0].id, groupId: group.id };
  const putGrade = (body) =>
    teacher.call('putGrade', { params: { id: quiz.id, studentId: grade.studentId }, body });
  return { teacher, students, group, quiz, grade, putGrade };
}

/** More annotations than one page of changes holds. Gives how many. */
export async function saveManyNotes(user: TestUser) {
  const updatedAt = new Date().toISOString();
  let notes = 0;
  for (; notes <= 2000; notes += maxCount.syncBatch) {
    const changes = Array.from({ length: maxCount.syncBatch }, () => ({
      ...newNote(''),
      updatedAt,
    }));
    await user.call('annotations', { body: { changes } });
  }
  return notes;
}

export const newNote = (text: string) =>
  ({ id: randomUUID(), materialId: randomUUID(), page: 12, kind: 'note', text }) as const;
