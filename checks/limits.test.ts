import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { makePdf } from '@textbook/book-extract/testing';
import { maxCount, maxLength } from '@textbook/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { addBomb, drawPdf, show } from '../packages/book-extract/src/testing/drawing';
import { openDatabase } from '../apps/server/src/db/open';
import { defaultSettings } from '../apps/server/src/settings';
import { seedClass, signUp } from '../apps/server/src/testing/client';
import { PATIENCE, unaccountedFiles } from '../apps/server/src/testing/faults';
import { beginUpload, END_OF_UPLOAD } from '../apps/server/src/testing/slowUpload';
import { SERVER_COMMAND, spawnTestServer } from '../apps/server/src/testing/spawn';
import { createStorage, environmentOf } from '../apps/server/src/testing/storage';
import { inMs, outcome } from '../apps/server/src/testing/suite';

// The limits as shipped. Past either cap the server dies, and every test after that fails.
const MIB = 1024 * 1024;
const HEAP_MB = 192;
const CAPS = [`--data=${1536 * MIB}`, '--cpu=90'];

const storage = await createStorage({ postgres: false, bucket: false });
const env = { ...environmentOf(storage), NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` };
const server = await spawnTestServer(env, { command: ['prlimit', ...CAPS, ...SERVER_COMMAND] });
const db = await openDatabase(storage);
afterAll(() => db.destroy().then(server.close).then(storage.remove));

const {
  teacher,
  group,
  students: [ana],
} = await seedClass(server.url);
const post = await teacher.post(group, 'Hello');
const pdf = await makePdf(['Cells']);
afterEach(() => expect.poll(() => unaccountedFiles(storage, teacher), PATIENCE).toEqual([]));

test('an upload of 2 GB that never declares its size', async () => {
  const upload = beginUpload(teacher);
  const response = once(upload, 'response');
  const chunk = Buffer.alloc(MIB);
  let answered = false;
  void response.then(() => (answered = true));
  for (let sent = 0; sent < 2048 && !answered; sent++)
    await new Promise((done) => upload.write(chunk, done));
  expect(answered).toBe(true);
  upload.end(END_OF_UPLOAD);
  expect(await json((await response)[0])).toMatchObject({ code: 'fileTooLarge' });
});

test('a PDF of 10,001 pages', async () => {
  expect(await outcome(teacher.upload(await makePdf(Array(10_001).fill(''))))).toBe('tooManyPages');
});

const bookmark = () => ({
  id: randomUUID(),
  materialId: post.id,
  page: 1,
  kind: 'bookmark',
  updatedAt: inMs(0),
});
const many = (length, make) => Array.from({ length }, make);

test.each([
  [
    'a batch of one too many',
    'annotations',
    { changes: many(maxCount.syncBatch + 1, bookmark) },
    /at most 100/,
  ],
  ['a batch of four million', 'annotations', { changes: many(4e6, () => 0) }, /^changes/],
  [
    'a mark of a million rectangles',
    'annotations',
    { changes: [{ ...bookmark(), rects: many(1e6, () => ({})) }] },
    /^changes.0.rects/,
  ],
  ['a batch of over 8 MB', 'annotations', { changes: many(1e5, bookmark) }, /too large/],
  [
    'half a million groups',
    'createPost',
    { body: 'Hi', groupIds: many(5e5, () => 0) },
    /^groupIds/,
  ],
  [
    'a post one character too long',
    'createPost',
    { body: '🌱'.repeat(maxLength.post + 1), groupIds: [group.id] },
    /4,?000/,
  ],
  [
    'one letter under a pile of accents',
    'createPost',
    { body: `a${'\u0301'.repeat(4e5)}`, groupIds: [group.id] },
    /4,?000/,
  ],
  [
    'a body of over 1 MB',
    'createPost',
    { body: 'a'.repeat(50 * MIB), groupIds: [group.id] },
    /too large/,
  ],
])('%s', async (_, route, body, message) => {
  await expect(teacher.call(route, { body })).rejects.toThrow(message);
});

test('a teacher’s storage', async () => {
  const { id } = await teacher.upload(pdf);
  const material = db.updateTable('materials').where('id', '=', id);
  await material.set({ sizeBytes: defaultSettings.limits.storageBytesPerTeacher }).execute();
  expect(await outcome(teacher.upload(pdf))).toBe('storageQuota');
  await teacher.call('deleteMaterial', { params: { id } });
});

test('requests without a pause', async () => {
  const runaway = await signUp(server.url, 'student');
  let [sent, code] = [0, 'ok'];
  async function hammer() {
    while (code === 'ok' && sent++ < 4 * defaultSettings.limits.requestsPerUserPerMinute) {
      const answer = await outcome(runaway.call('listGroups'));
      if (answer !== 'ok') code = answer;
    }
  }
  await Promise.all(many(16, hammer));
  expect(code).toBe('throttled');
  expect(sent).toBeGreaterThan(defaultSettings.limits.requestsPerUserPerMinute);
  await ana.comment(post, 'Others go on');
});

test('a PDF that exhausts extraction fails alone, and still downloads', async () => {
  const endless = await drawPdf([show('before'), ...Array(5).fill('/Bomb Do')], addBomb);
  const bomb = await teacher.upload(endless, { groupIds: [group.id] });
  expect((await teacher.indexed(await teacher.upload(pdf))).processing).toBe('ready');
  await ana.comment(post, 'The wall goes on');
  expect((await ana.indexed(bomb)).processing).toBe('failed');
  expect((await ana.send('downloadFile', { params: bomb })).status).toBe(200);
});
