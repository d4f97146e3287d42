import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newStorage, onSqlite, serveFrom } from '../admin/testing/schools';
import { seedClass, signIn, startTestServer } from '../testing';
import { freshFetch, Replica } from '../testing/replica';
import { HOUR, quiz } from '../testing/suite';
import { DAY, isoTime } from '../time';
import { moveIntoPast } from './futureDates';
import { sqlitePath, withSchool } from './open';

const YEAR = 365 * DAY;
const isRecent = (date) => Math.abs(Date.parse(date) - Date.now()) < HOUR;

test('dates from a fast clock move into the past, in their order', () => {
  const now = Date.UTC(2028, 0, 1);
  const ages = fc.uniqueArray(fc.integer({ min: 0, max: 10 * DAY }), { minLength: 1 });
  fc.assert(
    fc.property(ages, fc.integer({ min: 11 * DAY, max: 9 * YEAR }), (all, ahead) => {
      const future = all.map((age) => isoTime(now - age + ahead)).sort();
      const lastPast = isoTime(now - 11 * DAY);
      const moved = moveIntoPast(future, lastPast, now);
      const dates = [lastPast, ...future.map((date) => moved.get(date)), isoTime(now)];
      expect([...new Set(dates)].sort()).toEqual(dates);
    }),
    { seed: 1 },
  );
});

test('a clock that is slow moves no dates', () => {
  const term = Array.from({ length: 90 }, (_, day) => isoTime(Date.UTC(2028, 0, day + 1)));
  expect(moveIntoPast(term.slice(10), term[9], Date.parse(term[9]) + HOUR).size).toBe(0);
  expect(moveIntoPast(term, '2027-01-01T00:00:00.000Z', 0).size).toBe(0);
});

test('a clock that was a year ahead for a while leaves no trace once it is corrected', async () => {
  const server = await startTestServer({ accessTokenSeconds: 2 * YEAR });
  onTestFinished(() => server.close());
  const { teacher, group, students } = await seedClass(server.url, ['Ana']);
  const [ana] = students;
  const post = await teacher.post(group, 'Hello');
  const { id } = await teacher.call('createAssessment', { params: group, body: quiz });
  const mark = (score) =>
    teacher.call('putGrade', { params: { id, studentId: ana.id }, body: { score } });
  await ana.comment(post, 'Before');

  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(Date.now() + YEAR);
  await ana.comment(post, 'Meanwhile');
  await mark(3);
  const device = await new Replica(teacher).catchUp();
  vi.useRealTimers();

  await ana.comment(post, 'After');
  expect((await mark(14)).score).toBe(14);
  await server.restart();
  await ana.comment(post, 'Restarted');

  const { items } = await ana.call('listComments', { params: post });
  expect(items.map(({ body }) => body)).toEqual(['Before', 'Meanwhile', 'After', 'Restarted']);
  expect(items.map(({ createdAt }) => isRecent(createdAt))).toEqual([true, true, true, true]);
  expect((await device.catchUp()).state()).toEqual(await freshFetch(teacher));
});

test('a clock that starts in 1970 neither erases deleted comments nor misdates support requests', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { teacher, group, students } = await seedClass(server.url, ['Ana']);
  const post = await teacher.post(group, 'Hello');
  await teacher.call('deleteComment', { params: await students[0].comment(post, 'Rude') });
  await teacher.call('contactSupport', { body: { email: 'marta@school.example', body: 'Help' } });
  const dates = () =>
    withSchool(server.settings, (db) =>
      db
        .selectFrom(['comments', 'supportRequests'])
        .select(['eraseAt', 'supportRequests.createdAt'])
        .execute(),
    );
  const before = await dates();

  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(DAY);
  await signIn(server.url, { email: teacher.email });
  vi.useRealTimers();

  expect(before).toHaveLength(1);
  expect(await dates()).toEqual(before);
});

test('a school that 0.1.0 has misdated is put right when it is first served', async () => {
  const storage = await newStorage(onSqlite);
  const fixture = new URL('../../../../fixtures/0.1.0/server', import.meta.url);
  await cp(fileURLToPath(fixture), storage.dataDir, { recursive: true });
  const ahead = Date.now() + YEAR;
  const old = new Database(sqlitePath(storage.dataDir));
  old.prepare('update clock set ms = ?').run(ahead);
  for (const table of ['comments', 'messages']) {
    old.prepare(`update ${table} set "createdAt" = :at, stamp = :at`).run({ at: isoTime(ahead) });
  }
  old.close();

  const ana = await signIn((await serveFrom(storage)).url, { email: 'ana@school.example' });
  const { comments, messages, posts, since } = await ana.call('getChanges');
  const added = await ana.comment(posts[0], 'Thank you');
  const dates = [...comments, ...messages, added].map(({ createdAt }) => isRecent(createdAt));
  expect(dates).toEqual([true, true, true]);
  expect((await ana.call('getChanges', { query: { since } })).comments).toEqual([added]);
});
