import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { serveFrom } from '../../admin/testing/schools';
import { defaultSettings } from '../../settings';
import { seedClass, signIn, signUp, TestUser } from '../../testing';
import { HOUR, inMs, outcome, serverForFile } from '../../testing/suite';

const { sendsInBurst } = defaultSettings.limits;
const server = await serverForFile({ limits: { sendsInBurst, personalBytesPerUser: 10_000 } });
const { url } = server;
afterEach(() => vi.useRealTimers());

async function times(length, attempt) {
  const outcomes = await Promise.all(Array.from({ length }, (_, i) => outcome(attempt(i))));
  const tally = {};
  for (const code of outcomes) tally[code] = (tally[code] ?? 0) + 1;
  return tally;
}

/** The clock stands still until a test moves it. */
async function classWithPost(at = url) {
  const { teacher, group, students } = await seedClass(at);
  const post = await teacher.post(group, 'Read chapter 1');
  const thread = await students[0].call('openThread', { body: { userId: teacher.id } });
  const message = (from) => from.call('sendMessage', { params: thread, body: { body: 'Hello' } });
  vi.setSystemTime(Date.now());
  return { teacher, group, ana: students[0], ben: students[1], post, message };
}

describe('comments and messages', () => {
  test('a queue of 50 arrives at once, however often each is retried', async () => {
    const { ana, post } = await classWithPost();
    const ids = Array.from({ length: 50 }, () => randomUUID());
    expect(await times(150, (i) => ana.comment(post, 'Why?', { id: ids[i % 50] }))).toEqual({
      ok: 150,
    });
  });

  test('a flood stops its sender alone, who can write again a moment later', async () => {
    const { teacher, ana, ben, post, message } = await classWithPost();
    const flood = (i) => (i % 2 ? ana.comment(post, 'Why?') : message(ana));
    expect(await times(100, flood)).toEqual({ ok: 60, sendingTooFast: 40 });
    expect(await outcome(ben.comment(post, 'Me too'))).toBe('ok');
    expect(await times(100, () => message(teacher))).toEqual({ ok: 100 });

    vi.setSystemTime(Date.now() + 2000);
    expect(await times(2, flood)).toEqual({ ok: 1, sendingTooFast: 1 });
  });

  test('100 in a minute are too many, however they are spread', async () => {
    const { ana, post } = await classWithPost();
    const outcomes = [];
    for (let sent = 0; sent < 100; sent++) {
      outcomes.push(await outcome(ana.comment(post, 'Why?')));
      vi.setSystemTime(Date.now() + 600);
    }
    expect(outcomes.filter((code) => code === 'ok').length).toBeLessThanOrEqual(90);
  });

  test('a flood from when the clock was a year fast is forgotten once it is corrected', async () => {
    const { ana, post } = await classWithPost();
    vi.setSystemTime(inMs(365 * 24 * HOUR));
    const early = await signIn(url, ana);
    await times(61, () => early.comment(post, 'Why?'));
    vi.useRealTimers();
    expect(await outcome(ana.comment(post, 'And now?'))).toBe('ok');
  });

  test.runIf(process.env.DATABASE_URL)('the rate holds across servers', async () => {
    const { ana, post } = await classWithPost();
    const second = await serveFrom({ ...server.settings, port: 0 });
    const devices = [ana, new TestUser(second.url, ana.tokens)];
    expect(await times(100, (i) => devices[i % 2].comment(post, 'Why?'))).toMatchObject({ ok: 60 });
  });
});

describe('a post', async () => {
  const small = await serverForFile({ limits: { commentsPerAuthorOnPost: 3 } });

  test('cannot be filled by one pupil', async () => {
    const { teacher, ana, ben, post } = await classWithPost(small.url);
    const first = await ana.comment(post, 'Why?');
    expect(await times(5, () => ana.comment(post, 'Why?'))).toEqual({
      ok: 2,
      tooManyOwnComments: 3,
    });
    expect(await outcome(ben.comment(post, 'Me too'))).toBe('ok');
    expect(await times(5, () => teacher.comment(post, 'Because'))).toEqual({ ok: 5 });

    await ana.call('deleteComment', { params: first });
    expect(await outcome(ana.comment(post, 'How?'))).toBe('ok');
  });
});

describe('personal records', () => {
  const materialId = randomUUID();
  const note = () => ({
    id: randomUUID(),
    materialId,
    page: 1,
    kind: 'note',
    text: '光'.repeat(1000),
  });
  let second = -1000;
  const save = (user, ...records) => {
    const updatedAt = inMs(1000 * second++);
    const changes = records.map((record) => ({ ...record, updatedAt }));
    return outcome(user.call('annotations', { body: { changes } }));
  };

  test('are refused past their size in all, until some are deleted', async () => {
    const user = await signUp(url, 'student');
    const notes = [note(), note(), note()];
    expect(await save(user, ...notes)).toBe('ok');
    expect(await save(user, note())).toBe('personalDataFull');
    expect(await save(user, ...notes)).toBe('ok');
    expect((await user.call('getChanges')).annotations).toHaveLength(3);
    expect(await save(await signUp(url, 'student'), note())).toBe('ok');

    expect(await save(user, { ...notes[0], deleted: true })).toBe('ok');
    expect(await save(user, note())).toBe('ok');
  });

  test('that are already past it can still be recoloured and deleted', async () => {
    const [user, held] = [await signUp(url, 'student'), { ...note(), color: 'blue' }];
    await save(user, held);
    const usage = server.services.db.updateTable('usage').where('userId', '=', user.id);
    await usage.set({ personalBytes: 1e9 }).execute();
    expect(await save(user, { ...held, color: 'pink' })).toBe('ok');
    expect(await save(user, { ...held, deleted: true })).toBe('ok');
  });
});
