import { createHash } from 'node:crypto';
import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openRows, rangeText, splitIndex, wordAt } from '@textbook/book-text';
import { spansCover } from '@textbook/contract';
import { describe, expect, test } from 'vitest';
import { admin, download, newStorage, onSqlite, serveFrom } from './admin/testing/schools';
import { call, signIn } from './testing';

// What each release wrote must open for ever. If this fails, mend the code, never the fixture.
const fixtures = fileURLToPath(new URL('../../../fixtures', import.meta.url));
const releases = (await readdir(fixtures)).filter((name) => /^\d/.test(name));

/** Nothing from before there were read marks is news. */
async function expectNoNews(teacher) {
  const { comments, members, readMarks } = await teacher.call('getChanges');
  expect(comments).toMatchObject([{ createdStamp: null }]);
  expect(spansCover(readMarks[0].spans, members[0].joinedStamp)).toBe(true);
}

async function expectHomeworkAndTerm(teacher, ana) {
  const { posts, messages, ticks, materials } = await ana.call('getChanges');
  expect(posts[1]).toMatchObject({ title: 'Plants', dueAt: '2027-01-15T08:00:00.000Z' });
  expect(ticks).toMatchObject([{ id: posts[1].id }]);
  expect(messages[1]).toMatchObject({ body: '17.3 / 20', senderId: teacher.id });
  const { key, bytes } = materials[0].cover.small;
  const cover = await ana.send('downloadPicture', { params: materials[0], query: { key } });
  expect((await cover.arrayBuffer()).byteLength).toBe(bytes);

  expect(await teacher.call('getChanges')).toMatchObject({
    completions: [{ postId: posts[1].id, userId: ana.id }],
    grades: [{ late: true, sent: { score: 17.3 } }],
  });
  const { group, students } = await teacher.call('getGradebook', {
    params: { id: posts[1].groupId },
  });
  expect(group.grading).toMatchObject({ method: 'points', scale: [{ label: 'Pass', from: 0 }] });
  expect(students.find(({ id }) => id === ana.id)).toMatchObject({ studentNumber: '007' });
}

async function expectSampleSchool(url: string, release: string) {
  const teacher = await signIn(url, { email: 'marta@school.example' });
  const ana = await signIn(url, { email: 'ana@school.example' });
  const rects = [{ x: 0.125, y: 0.08, w: 0.3, h: 0.02 }];

  const seen = await ana.call('getChanges');
  const [book] = seen.materials;
  expect(seen).toMatchObject({
    users: [{ displayName: 'Ana Díaz', role: 'student' }],
    groups: [{ name: 'Biology 2B', term: 'Spring 2027', teacherId: teacher.id }],
    materials: [{ title: 'The Living World', pageCount: 3, processing: 'ready' }],
    posts: [{ materialIds: [book.id] }, { body: 'Read page 2 🌱' }],
    comments: [{ body: '¿Y de noche?', kind: 'question', quote: { page: 2, rects } }],
    annotations: [{ materialId: book.id, page: 2, color: 'green', rects, text: 'Exam!' }],
    slots: [{ weekday: 1, start: '09:00', end: '10:00', room: 'Lab 2' }],
  });
  expect(seen.messages[0]).toMatchObject({
    body: 'I was ill on Monday',
    senderId: ana.id,
    readAt: null,
  });
  const wall = await ana.call('listPosts', { params: seen.groups[0] });
  expect(wall.items.map(({ commentCount }) => commentCount)).toEqual([1, 0]);
  expect(await teacher.call('getChanges')).toMatchObject({
    assessments: [{ title: 'Cells', date: '2027-01-04', maxScore: 20 }],
    grades: [{ studentId: ana.id, score: 17.3, comment: 'Good work' }],
  });

  await (release === '0.1.0' ? expectNoNews(teacher) : expectHomeworkAndTerm(teacher, ana));

  const pdf = await download(ana, book, 'File');
  expect(createHash('sha256').update(pdf).digest('hex')).toBe(book.sha256);
  const index = await openRows(splitIndex(String(await download(ana, book, 'Index'))));
  const pagesWith = async (query: string) =>
    (await (await index.search(query)).hits(0, 10)).map(({ page }) => page);
  expect(await pagesWith('PHOTOSYNTHESIS')).toEqual([2, 3]);
  expect(await pagesWith('fotosintesis')).toEqual([2]);
  const firstPage = await index.page(1);
  expect(rangeText(firstPage, wordAt(firstPage, { x: 80 / 595, y: 82 / 842 }))).toBe('Chapter');

  await ana.comment(seen.posts[1], 'Thank you');
}

describe.each(releases)('what release %s wrote', (release) => {
  async function copyOfDataDir() {
    const storage = await newStorage(onSqlite);
    await cp(join(fixtures, release, 'server'), storage.dataDir, { recursive: true });
    return storage;
  }

  async function expectSignInToLast(url: string) {
    const body = JSON.parse(await readFile(join(fixtures, release, 'sign-in.json'), 'utf8'));
    expect((await call(url, 'refresh', { body })).user.email).toBe('ana@school.example');
  }

  test('is served from its data folder', async () => {
    const storage = await copyOfDataDir();
    const { url } = await serveFrom(storage);
    await expectSampleSchool(url, release);
    await expectSignInToLast(url);
    expect(await admin(storage, 'support')).toContain('My tablet is full');
  });

  test.runIf(process.env.DATABASE_URL)('moves to PostgreSQL', async () => {
    const [old, storage] = [await copyOfDataDir(), await newStorage()];
    await (await serveFrom(old)).stop();
    await admin(storage, 'move-to-postgres', old.dataDir);
    const { url } = await serveFrom(storage);
    await expectSampleSchool(url, release);
    await expectSignInToLast(url);
  });

  test('is restored from its backup', async () => {
    const storage = await newStorage();
    await admin(storage, 'restore', join(fixtures, release, 'backup'));
    await expectSampleSchool((await serveFrom(storage)).url, release);
  });
});
