import { join } from 'node:path';
import { makeIllustratedPdf, makePdf } from '@textbook/book-extract/testing';
import { openPack, openRows, splitIndex } from '@textbook/book-text';
import { expect, test, vi } from 'vitest';
import { admin, download, newStorage, serveFrom } from '../../admin/testing/schools';
import { addJob } from '../../jobs/claim';
import { signIn } from '../../testing';
import { seedClass } from '../../testing/client';
import { PATIENCE } from '../../testing/faults';
import { outcome, serverForFile, strayFiles } from '../../testing/suite';

const server = await serverForFile();
const illustrated = (pages: number) =>
  makeIllustratedPdf(Array.from({ length: pages }, () => 'Two cells are drawn below.'));

async function fetched(user, book, { key }) {
  const reply = await user.send('downloadPicture', { params: book, query: { key } });
  return Buffer.from(await reply.arrayBuffer());
}

async function cutThrough(user, book, lastPage: number) {
  const now = () => user.call('getMaterial', { params: book });
  await expect.poll(async () => (await now()).packs.at(-1)?.lastPage, PATIENCE).toBe(lastPage);
  return now();
}

/** The first bytes of the image of each picture block, as a device finds it. */
async function imagesOf(user, book) {
  const index = await openRows(splitIndex(String(await download(user, book, 'Index'))));
  const found = [];
  let page = 1;
  for (const stored of book.packs) {
    const bytes = await fetched(user, book, stored);
    const pack = await openPack(async (start, end) => bytes.subarray(start, end), stored.bytes);
    for (; page <= stored.lastPage; page++) {
      for (const { kind, rect } of (await index.page(page)).blocks) {
        if (kind === 'picture') found.push(String((await pack(page, rect)).subarray(8, 12)));
      }
    }
  }
  return found;
}

test('the cover comes with the text, and the pictures after it, a pack at a time across a restart', async () => {
  const { teacher } = await seedClass(server.url, []);
  const book = await teacher.indexed(await teacher.upload(await illustrated(102)));
  expect(book.packs).toEqual([]);
  const cover = await teacher.send('downloadPicture', { params: book, query: book.cover.small });
  expect(cover.headers.get('content-type')).toBe('image/webp');
  expect((await cover.arrayBuffer()).byteLength).toBe(book.cover.small.bytes);

  // The second pack waits for the restart.
  const { extractor } = server.services;
  const cut = extractor.cutPictures;
  vi.spyOn(extractor, 'cutPictures').mockImplementation((path, index, before, signal) =>
    before.lastPage === 0
      ? cut(path, index, before, signal)
      : new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const [first] = (await cutThrough(teacher, book, 100)).packs;
  await server.restart();
  await expect.poll(() => outcome(teacher.call('health'))).toBe('ok');

  const done = await cutThrough(teacher, book, 102);
  expect(done).toMatchObject({ indexVersion: 2, packs: [first, {}] });
  expect(await imagesOf(teacher, done)).toEqual(Array(102).fill('WEBP'));
}, 180_000);

test('pictures count as storage, belong to their material, and go with its file', async () => {
  const { teacher } = await seedClass(server.url, []);
  const book = await cutThrough(teacher, await teacher.upload(await illustrated(1)), 1);
  const other = await teacher.upload(await makePdf(['Other']));
  const query = book.packs[0];
  expect((await teacher.send('downloadPicture', { params: other, query })).status).toBe(404);

  const row = server.services.db.updateTable('materials').where('id', '=', book.id);
  const { pictureBytes } = await row.set({ title: 'Cells' }).returningAll().executeTakeFirst();
  expect(pictureBytes).toBe(book.cover.small.bytes + book.cover.large.bytes + query.bytes);
  const room = server.services.settings.limits;
  const before = room.storageBytesPerTeacher;
  room.storageBytesPerTeacher = book.sizeBytes + pictureBytes + other.sizeBytes;
  expect(await outcome(teacher.upload(await makePdf(['Full'])))).toBe('storageQuota');
  room.storageBytesPerTeacher = before;

  const replaced = await teacher.replaceFile(book, await illustrated(2));
  expect(replaced.packs).toEqual([]);
  expect(replaced.cover).toBeUndefined();
  expect((await teacher.send('downloadPicture', { params: book, query })).status).toBe(404);
  await cutThrough(teacher, book, 2);
  await teacher.call('deleteMaterial', { params: book });
  await expect.poll(() => strayFiles(server), PATIENCE).toEqual([]);
}, 180_000);

test('a rebuilt book gets its pictures, and a backup restores them', async () => {
  const [storage, restored] = [await newStorage(), await newStorage()];
  const { url, services } = await serveFrom(storage);
  const { teacher } = await seedClass(url, []);
  // As 0.1.0 left it: indexed, and never cut.
  const skip = vi.spyOn(services.extractor, 'cutPictures').mockResolvedValueOnce(undefined);
  const uploaded = await teacher.upload(await illustrated(2));
  await expect.poll(() => skip.mock.calls, PATIENCE).toHaveLength(1);
  await addJob(services.db, 'rebuildIndex', uploaded.fileKey);
  const book = await cutThrough(teacher, uploaded, 2);

  const folder = join(storage.dataDir, 'backup');
  await admin(storage, 'backup', folder);
  await admin(restored, 'restore', folder);
  const again = await signIn((await serveFrom(restored)).url, { email: teacher.email });
  expect(await imagesOf(again, book)).toEqual(['WEBP', 'WEBP']);
  const { large } = book.cover;
  expect(await fetched(again, book, large)).toEqual(await fetched(teacher, book, large));
}, 180_000);
