import { randomUUID } from 'node:crypto';
import { collectionNames } from '@textbook/contract';
import { seedClass, startTestServer } from '@textbook/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { ApiError } from './api/ApiError';
import { classWithQuiz, newNote, signedInDevice } from './testing/testDevice';

const server = await startTestServer();
afterAll(() => server.close());

const weights = {
  post: 3,
  edit: 2,
  deletePost: 1,
  comment: 8,
  deleteComment: 2,
  removeAndReturn: 1,
  dropSocket: 2,
  loseReplies: 3,
  loseRequests: 1,
  toggleNetwork: 2,
  restart: 2,
};
const step = fc.record({
  action: fc.constantFrom(...Object.entries(weights).flatMap(([name, n]) => Array(n).fill(name))),
  who: fc.nat(2),
  which: fc.nat(1000),
});

const contents = (phone) =>
  Object.fromEntries(
    collectionNames.map((name) => [
      name,
      phone.records(name).toSorted((a, b) => (a.id ?? a.userId).localeCompare(b.id ?? b.userId)),
    ]),
  );

/** Repeats a call that needs a connection, as a user would. One whose target is gone is done. */
async function insist(phone, route, call) {
  for (;;) {
    try {
      return await phone.account.call(route, call);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (['notFound', 'postDeleted'].includes(error.code)) return;
      if (!error.transient) throw error;
    }
  }
}

function spoilNext(phone, fate, count) {
  let left = count;
  phone.network.fate = () => (left-- > 0 ? fate : 'deliver');
}

test.each([1, 2, 3, 4])('three devices end equal to a fresh fetch (seed %i)', async (seed) => {
  const { teacher, students, group } = await seedClass(server.url);
  const people = [teacher, ...students];
  const phones = await Promise.all(people.map(({ email }) => signedInDevice(server.url, email)));
  const [teachers] = phones;
  const posts = new Map();
  const comments = new Map();
  const pick = (list, which) =>
    list.toSorted((a, b) => a.body.localeCompare(b.body))[which % list.length];

  const actions = {
    async post({ text }) {
      const id = randomUUID();
      await insist(teachers, 'createPost', { body: { id, body: text, groupIds: [group.id] } });
      posts.set(id, text);
    },
    async edit({ which, text }) {
      const { id } = pick(teachers.records('posts'), which) ?? {};
      if (!posts.has(id)) return;
      await insist(teachers, 'updatePost', { params: { id }, body: { body: text } });
      posts.set(id, text);
    },
    async deletePost({ which }) {
      const { id } = pick(teachers.records('posts'), which) ?? {};
      if (posts.delete(id)) await insist(teachers, 'deletePost', { params: { id } });
    },
    async comment({ phone, which, text }) {
      const post = pick(phone.records('posts'), which);
      if (post) comments.set(await phone.comment(post, text), { postId: post.id, text, phone });
    },
    async deleteComment({ which }) {
      const { id } = pick(teachers.records('comments'), which) ?? {};
      if (comments.delete(id)) await insist(teachers, 'deleteComment', { params: { id } });
    },
    async removeAndReturn({ which }) {
      const params = { id: group.id, userId: students[which % 2].id };
      await insist(teachers, 'removeMember', { params });
      await insist(teachers, 'updateMember', { params, body: { status: 'active' } });
    },
    dropSocket: ({ phone }) => phone.network.dropSockets(),
    loseReplies: ({ phone, which }) => spoilNext(phone, 'loseReply', 1 + (which % 4)),
    loseRequests: ({ phone, which }) => spoilNext(phone, 'loseRequest', 1 + (which % 4)),
    toggleNetwork: ({ phone, which }) => phone.setOnline(which % 3 > 0),
    restart: ({ phone }) => phone.restart(),
  };

  for (const [index, { action, who, which }] of fc.sample(step, { seed, numRuns: 150 }).entries()) {
    const text = `Text ${String(index).padStart(3, '0')}`;
    await actions[action]({ phone: phones[who], which, text });
  }

  const refusedMeanwhile = new Set();
  for (const phone of phones) {
    spoilNext(phone, 'deliver', 0);
    phone.setOnline(true);
    await phone.settled();
    for (const { id, state } of phone.state.outbox) {
      if (state === 'refused') refusedMeanwhile.add(id);
      await phone.account.outbox.retry(id);
    }
    await phone.settled();
  }

  const expected = [...comments].filter(([, { postId }]) => posts.has(postId));
  for (const [index, phone] of phones.entries()) {
    const fresh = contents(await signedInDevice(server.url, people[index].email));
    await expect.poll(() => contents(phone)).toEqual(fresh);
    phone.setOnline(false);
    await phone.restart();
    expect(contents(phone)).toEqual(fresh);

    expect(fresh.posts.map(({ id, body }) => [id, body]).sort()).toEqual([...posts].sort());
    expect(fresh.comments.map(({ id, body }) => [id, body]).sort()).toEqual(
      expected.map(([id, { text }]) => [id, text]).sort(),
    );
    const own = fresh.comments
      .filter(({ id }) => comments.get(id).phone === phone && !refusedMeanwhile.has(id))
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    for (const postId of posts.keys()) {
      const texts = own.filter((comment) => comment.postId === postId).map(({ body }) => body);
      expect(texts).toEqual(texts.toSorted());
    }
  }
  expect(expected.length).toBeGreaterThan(0);
});

const editWeights = { edit: 10, toggleNetwork: 3, loseReplies: 2, restart: 1 };
const editStep = fc.record({
  action: fc.constantFrom(
    ...Object.entries(editWeights).flatMap(([name, n]) => Array(n).fill(name)),
  ),
  who: fc.nat(1),
  which: fc.nat(1000),
});

test.each([1, 2, 3])(
  'two devices of one user keep the last change to each field (seed %i)',
  async (seed) => {
    const { teacher, grade } = await classWithQuiz(server.url);
    const phones = [
      await signedInDevice(server.url, teacher.email),
      await signedInDevice(server.url, teacher.email),
    ];
    const slot = { id: randomUUID(), weekday: 1, start: '09:00', end: '10:00', subject: 'Art' };
    await phones[0].account.save('annotations', newNote('First'));
    await phones[0].account.save('slots', slot);
    await phones[0].account.save('subjects', { id: randomUUID(), name: 'Art', color: '#000000' });
    await expect
      .poll(() => ['annotations', 'slots', 'subjects'].flatMap(phones[1].records))
      .toHaveLength(3);

    const fields = [
      ['annotations', 'text', (n) => `Note ${n}`],
      ['annotations', 'page', (n) => 100 + n],
      ['slots', 'subject', (n) => `Subject ${n}`],
      ['slots', 'room', (n) => `Room ${n}`],
      ['subjects', 'name', (n) => `Subject ${n}`],
      ['subjects', 'color', (n) => `#${100000 + n}`],
      ['grades', 'score', (n) => n / 10],
      ['grades', 'comment', (n) => `Comment ${n}`],
    ];
    const expected = { annotations: [{}], slots: [{}], subjects: [{}], grades: [{}] };
    let latest = '';

    const actions = {
      async edit({ phone, which, index }) {
        const [name, field, valueAt] = fields[which % fields.length];
        const change = { [field]: valueAt(index) };
        // The devices know the time only roughly, so each waits until the last edit is in its past.
        await expect
          .poll(() => phone.account.clock.now().toISOString() > latest, { interval: 2 })
          .toBe(true);
        if (name === 'grades') await phone.account.saveGrades({ ...grade, ...change });
        else await phone.account.update(name, phone.records(name)[0], change);
        expect(phone.records(name)).toMatchObject([change]);
        latest = phone.records(name)[0].updatedAt;
        Object.assign(expected[name][0], change);
      },
      toggleNetwork: ({ phone, which }) => phone.setOnline(which % 3 === 0),
      loseReplies: ({ phone, which }) => spoilNext(phone, 'loseReply', 1 + (which % 3)),
      restart: ({ phone }) => phone.restart(),
    };
    for (const phone of phones) phone.setOnline(false);
    for (const [index, { action, who, which }] of fc
      .sample(editStep, { seed, numRuns: 80 })
      .entries()) {
      await actions[action]({ phone: phones[who], which, index });
    }

    for (const phone of phones) {
      spoilNext(phone, 'deliver', 0);
      phone.setOnline(true);
      await phone.settled();
    }
    const fresh = contents(await signedInDevice(server.url, teacher.email));
    expect(fresh).toMatchObject(expected);
    for (const phone of phones) await expect.poll(() => contents(phone)).toEqual(fresh);
  },
);
