import { createHash, randomUUID } from 'node:crypto';
import { makePdf, makeScannedPdf } from '@textbook/book-extract/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seedClass } from '../../testing/client';
import { inMs, outcome, serverForFile, strayFiles } from '../../testing/suite';

const server = await serverForFile();
const { url } = server;
const pdf = await makePdf(['Photosynthesis', 'Respiration']);
const library = async (user, query?) => (await user.call('listLibrary', { query })).items;

async function sharedBook() {
  const {
    teacher,
    group,
    students: [ana],
  } = await seedClass(url, ['Ana']);
  const socket = await ana.listen();
  return { teacher, group, ana, socket, book: await teacher.upload(pdf, { groupIds: [group.id] }) };
}

test('an upload is on the wall and in the library at once, and searchable soon after', async () => {
  const { group, ana, socket, book } = await sharedBook();
  const sha256 = createHash('sha256').update(pdf).digest('hex');
  expect(book).toMatchObject({ pageCount: 2, sizeBytes: pdf.length, sha256, version: 1 });
  expect(await socket.next('material.shared')).toMatchObject({
    materialId: book.id,
    groupId: group.id,
  });
  expect((await socket.next('post.new')).post).toMatchObject({
    body: book.title,
    materialIds: [book.id],
  });
  expect(await library(ana)).toMatchObject([{ materialId: book.id, groupId: group.id }]);

  expect(await ana.indexed(book)).toMatchObject({ processing: 'ready', indexVersion: 2 });
  const heard = () => socket.frames.flatMap((frame) => frame.changes?.materials ?? []);
  await expect.poll(heard).toContainEqual(expect.objectContaining({ indexVersion: 2 }));
  const index = await ana.send('downloadIndex', { params: book });
  expect(index.headers.get('content-encoding')).toBe('gzip');
  expect(await index.text()).toContain('Photosynthesis');
});

test('a download is an attachment of known length, and can be resumed', async () => {
  const { ana, book } = await sharedBook();
  async function download(headers = {}) {
    const reply = await ana.send('downloadFile', { params: book, headers });
    return {
      status: reply.status,
      ...Object.fromEntries(reply.headers),
      bytes: Buffer.from(await reply.arrayBuffer()),
    };
  }
  expect(await download()).toMatchObject({
    bytes: pdf,
    'content-length': `${pdf.length}`,
    'content-type': 'application/pdf',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
  });
  expect(await download({ range: 'bytes=10-19' })).toMatchObject({
    status: 206,
    bytes: pdf.subarray(10, 20),
    'content-range': `bytes 10-19/${pdf.length}`,
  });
  const { fileKey } = await ana.call('getMaterial', { params: book });
  const rest = await download({ range: 'bytes=100-', 'if-range': `"${fileKey}"` });
  expect(rest.bytes).toEqual(pdf.subarray(100));
  expect((await download({ range: 'bytes=-5' })).bytes).toEqual(pdf.subarray(-5));
  expect((await download({ range: 'bytes=999999-' })).status).toBe(416);
  expect((await download({ range: 'bytes=10-', 'if-range': '"older"' })).bytes).toEqual(pdf);
});

test('a HEAD request gives the length, and leaves the book unread', async () => {
  const { ana, book } = await sharedBook();
  await ana.indexed(book);
  const read = vi.spyOn(server.services.files, 'read');
  onTestFinished(() => read.mockRestore());
  const reply = await fetch(`${url}/materials/${book.id}/file`, {
    method: 'HEAD',
    headers: { authorization: `Bearer ${ana.tokens.accessToken}` },
  });
  expect(reply.headers.get('content-length')).toBe(`${pdf.length}`);
  expect(await read.mock.results[0].value).toMatchObject({ destroyed: true, readableEnded: false });
});

test('retries of an upload, even at the same time, make one material and one post', async () => {
  const { teacher, group } = await seedClass(url, []);
  const details = { id: randomUUID(), groupIds: [group.id] };
  const replies = await Promise.all([teacher.upload(pdf, details), teacher.upload(pdf, details)]);
  replies.push(await teacher.upload(pdf, details));
  expect(new Set(replies.map(({ fileKey }) => fileKey)).size).toBe(1);
  expect((await teacher.call('listPosts', { params: group })).items).toHaveLength(1);
  expect(await outcome((await seedClass(url, [])).teacher.upload(pdf, { id: details.id }))).toBe(
    'idTaken',
  );
});

test('a new file is a new version, and the same file is not', async () => {
  const { teacher, ana, book } = await sharedBook();
  expect(await teacher.replaceFile(book, pdf)).toMatchObject({ version: 1 });
  expect(await teacher.replaceFile(book, await makePdf(['Osmosis']))).toMatchObject({
    version: 2,
    pageCount: 1,
  });
  await ana.indexed(book);
  expect((await ana.send('downloadFile', { params: book, query: { version: 1 } })).status).toBe(
    409,
  );
  expect(
    await (await ana.send('downloadIndex', { params: book, query: { version: 2 } })).text(),
  ).toContain('Osmosis');
});

test('changing its groups posts on the new wall, and leaves the old a tombstone without text', async () => {
  const { teacher, ana, book } = await sharedBook();
  const second = await teacher.createGroup();
  const { since } = await ana.call('getChanges');
  await teacher.call('updateMaterial', {
    params: book,
    body: { title: 'Secret', groupIds: [second.id] },
  });

  expect((await teacher.call('listPosts', { params: second })).items).toMatchObject([
    { body: 'Secret' },
  ]);
  expect(await library(ana)).toEqual([]);
  expect(await library(ana, { since })).toMatchObject([
    { deleted: true, material: { title: '', deleted: true } },
  ]);
  expect((await ana.send('downloadFile', { params: book })).status).toBe(404);
});

test('the library has an item for each group, under the subject the user chose', async () => {
  const { teacher, group, book } = await sharedBook();
  const second = await teacher.createGroup();
  await teacher.call('updateMaterial', { params: book, body: { groupIds: [group.id, second.id] } });
  const subjectId = randomUUID();
  await teacher.call('placements', {
    body: { changes: [{ id: book.id, subjectId, updatedAt: inMs(0) }] },
  });
  expect(await library(teacher)).toMatchObject([{ subjectId }, { subjectId }]);
  await teacher.call('updateMaterial', { params: book, body: { groupIds: [] } });
  expect(await library(teacher)).toMatchObject([{ groupId: null }]);
  await teacher.call('deleteMaterial', { params: book });
  expect(await library(teacher)).toEqual([]);
});

test(
  'a scan is read even across a restart, and a book with no text fails but still downloads',
  { timeout: 240_000 },
  async () => {
    const { teacher } = await seedClass(url, []);
    const blank = await teacher.upload(await makePdf(['']));
    const scan = await teacher.upload(await makeScannedPdf(['Green leaves make sugar from light']));
    await server.restart();
    await expect.poll(() => outcome(teacher.call('health'))).toBe('ok');

    expect((await teacher.indexed(scan)).processing).toBe('ready');
    expect(await (await teacher.send('downloadIndex', { params: scan })).text()).toContain('sugar');
    expect((await teacher.indexed(blank)).processing).toBe('failed');
    expect(await (await teacher.send('downloadIndex', { params: blank })).text()).not.toBe('');
  },
);

test('after all this, every stored file belongs to a material', async () => {
  await expect.poll(() => strayFiles(server)).toEqual([]);
});
