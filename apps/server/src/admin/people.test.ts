import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makePdf } from '@textbook/book-extract/testing';
import { expect, onTestFinished, test } from 'vitest';
import { openFileStore } from '../storage/open';
import { call, seedClass, signIn } from '../testing';
import { outcome, quiz, serverForFile } from '../testing/suite';
import { admin } from './testing/schools';

const { url, settings } = await serverForFile();
const pdf = await makePdf(['Cells']);
const askSupport = ({ email }, body) => call(url, 'contactSupport', { body: { email, body } });

async function exported({ email }) {
  const parent = await mkdtemp(join(tmpdir(), 'export-'));
  onTestFinished(() => rm(parent, { recursive: true }));
  await admin(settings, 'export', email, join(parent, 'out'));
  expect((await stat(join(parent, 'out'))).mode & 0o077).toBe(0);
  return (name) => readFile(join(parent, 'out', name));
}

test('accounts are listed with what they store, the largest first', async () => {
  const { teacher, students } = await seedClass(url, ['Ana']);
  await teacher.upload(pdf);
  await admin(settings, 'disable', students[0].email);
  const rows = (await admin(settings, 'accounts')).split('\n').map((line) => line.split('\t'));
  expect(rows.map(([email, , role, status, , books]) => [email, role, status, books])).toEqual([
    ['E-mail', 'Role', 'Status', 'Books'],
    [teacher.email, 'teacher', 'enabled', '1'],
    [students[0].email, 'student', 'disabled', '0'],
  ]);
});

test('an export has what is held on one person, without secrets or what is others’', async () => {
  const { teacher, group, students } = await seedClass(url);
  const [ana, ben] = students;
  const book = await teacher.upload(pdf, { groupIds: [group.id] });
  const post = await teacher.post(group, 'Read chapter 1');
  const rude = await ana.comment(post, 'Words of Ana');
  await ben.comment(post, 'Words of Ben');
  await ben.call('reportComment', { params: rude, body: {} });
  const { id } = await teacher.call('createAssessment', { params: group, body: quiz });
  await teacher.call('putGrade', { params: { id, studentId: ana.id }, body: { score: 15 } });
  await askSupport(ana, 'Help me');

  const text = String(await (await exported(ana))('person.json'));
  expect(JSON.parse(text)).toMatchObject({
    users: [{ email: ana.email }],
    comments: [{ body: 'Words of Ana' }],
    reports: [{ body: 'Words of Ana' }],
    grades: [{ score: 15 }],
    supportRequests: [{ body: 'Help me' }],
    names: { groups: [{ name: 'Biology 2B' }], assessments: [{ title: quiz.title }] },
  });
  for (const withheld of [ben.id, 'Hash', group.joinCode]) expect(text).not.toContain(withheld);
  expect(await (await exported(teacher))(`${book.id}.pdf`)).toEqual(Buffer.from(pdf));
});

test('erasing takes the uploads and requests too, and a class only when told to', async () => {
  const { teacher, group, students } = await seedClass(url);
  const book = await teacher.indexed(await teacher.upload(pdf, { groupIds: [group.id] }));
  await askSupport(teacher, 'Erase me');
  await expect(admin(settings, 'erase', teacher.email)).rejects.toThrow('still teaches Biology 2B');
  expect((await students[0].call('listGroups')).items).toHaveLength(1);

  await admin(settings, 'erase', teacher.email, 'with-groups');
  expect((await students[0].call('listGroups')).items).toEqual([]);
  expect(await outcome(signIn(url, teacher))).toBe('wrongCredentials');
  expect(await admin(settings, 'support')).not.toContain('Erase me');
  const files = await openFileStore(settings);
  const isStored = async () => Boolean((await files.read(book.fileKey))?.destroy());
  await expect.poll(isStored, { timeout: 30_000 }).toBe(false);
});

test('a closed support request is gone', async () => {
  await askSupport({ email: 'cho@school.example' }, 'Solved');
  const [, id] = /(\S+) {2}\S+ {2}cho@/.exec(await admin(settings, 'support'));
  await admin(settings, 'close-support', id.toUpperCase());
  expect(await admin(settings, 'support')).not.toContain('Solved');
  await expect(admin(settings, 'close-support', id)).rejects.toThrow('No support request');
});
