import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import {
  makeDamagedPdf,
  makeHeavyPdf,
  makeLockedPdf,
  makePdf,
  makePdfWithAttachment,
} from '@textbook/book-extract/testing';
import { maxUploadBytes } from '@textbook/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { signUp } from '../../testing/client';
import { beginUpload, END_OF_UPLOAD } from '../../testing/slowUpload';
import { outcome, serverForFile, strayFiles } from '../../testing/suite';

const pdf = await makePdf(['Cells']);
const server = await serverForFile();
// Beside this a cover is nothing, so it does not matter when the covers come to count too.
const heavy = await makeHeavyPdf(400_000);
const small = await serverForFile({ limits: { storageBytesPerTeacher: heavy.length * 2.5 } });
const teacher = await signUp(server.url, 'teacher');
const MIB = Buffer.alloc(1024 * 1024);

afterEach(() => expect.poll(() => strayFiles(server)).toEqual([]));

test.each([
  ['notPdf', Buffer.from('<html>Not a book</html>')],
  ['notPdf', Buffer.alloc(0)],
  ['pdfDamaged', await makeDamagedPdf()],
  ['pdfLocked', await makeLockedPdf()],
  ['pdfPortfolio', await makePdfWithAttachment({ portfolio: true })],
])('a file that cannot be opened is refused as %s', async (code, bytes) => {
  expect(await outcome(teacher.upload(bytes))).toBe(code);
});

test('a wrong field is named, though a large file is still on its way', async () => {
  const large = Buffer.concat(Array(20).fill(MIB));
  await expect(teacher.upload(large, { title: ' ' })).rejects.toThrow('title: This is required');
  await expect(teacher.upload(pdf, { groupIds: 'all' })).rejects.toThrow('Send a JSON array');
  expect(await outcome(teacher.call('uploadMaterial', { body: { title: 'T' } }))).toBe('invalid');
});

test('a declared size over 200 MB is refused before the file is sent', async () => {
  const upload = beginUpload(teacher, { 'content-length': maxUploadBytes + MIB.length });
  const [reply] = await once(upload, 'response');
  expect(await json(reply)).toMatchObject({ code: 'fileTooLarge' });
  upload.destroy();
});

test('a file that turns out larger is refused to a client that reads only after sending', async () => {
  const upload = beginUpload(teacher);
  const response = once(upload, 'response');
  for (let sent = 0; sent < 230; sent++) await new Promise((done) => upload.write(MIB, done));
  upload.end(END_OF_UPLOAD);
  expect(await json((await response)[0])).toMatchObject({ code: 'fileTooLarge' });
});

test('an upload that is cut off leaves nothing', async () => {
  const upload = beginUpload(teacher);
  upload.write(MIB);
  await expect.poll(() => strayFiles(server)).toHaveLength(1);
  upload.destroy();
});

test('an upload that outlasts its account leaves nothing', async () => {
  const leaver = await signUp(server.url, 'teacher');
  const upload = beginUpload(leaver);
  await expect.poll(() => strayFiles(server)).toHaveLength(1);
  await leaver.call('deleteAccount', { body: { password: leaver.password } });
  const [reply] = await once(upload.end(Buffer.concat([pdf, END_OF_UPLOAD])), 'response');
  expect(await json(reply)).toMatchObject({ code: 'unauthenticated' });
});

test('a full disk is named as the cause', async () => {
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.services.files, 'create').mockRejectedValueOnce(full);
  expect(await outcome(teacher.upload(pdf))).toBe('serverFull');
});

test('a teacher’s storage fills, and deleting frees it', async () => {
  const owner = await signUp(small.url, 'teacher');
  const [first] = [await owner.upload(heavy), await owner.upload(heavy)];
  expect(await outcome(owner.upload(heavy))).toBe('storageQuota');
  expect(await outcome(owner.replaceFile(first, await makeHeavyPdf(400_001)))).toBe('ok');
  await owner.call('deleteMaterial', { params: first });
  expect(await outcome(owner.upload(heavy))).toBe('ok');
});
