import { randomUUID } from 'node:crypto';
import { collectionNames } from '@textbook/contract';
import { seedClass, startTestServer } from '@textbook/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { ApiError } from './api/ApiError';
import { signedInDevice } from './testing/testDevice';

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
