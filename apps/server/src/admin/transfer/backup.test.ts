import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, cp, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { makePdf } from '@textbook/book-extract/testing';
import { afterEach, expect, test, vi } from 'vitest';
import * as stores from '../../storage/open';
import { call, PASSWORD, signIn, signUp } from '../../testing';
import { freshFetch } from '../../testing/replica';
import { storedFiles } from '../../testing/storage';
import { outcome, serverForFile, strayFiles } from '../../testing/suite';
import { admin, download, newStorage, onSqlite, serveFrom } from '../testing/schools';
import { seedSampleSchool } from '../testing/sampleSchool';

const live = await serverForFile();
const { teacher, ana, group, book, pdf, post } = await seedSampleSchool(live.url);
const { openFileStore } = stores;
afterEach(() => vi.restoreAllMocks());

const newFolder = async () => join((await newStorage(onSqlite)).dataDir, 'backups', 'monday');

async function backUp() {
  const folder = await newFolder();
  await admin(live.settings, 'backup', folder);
  return folder;
}

async function restored(folder: string, kind?: typeof onSqlite) {
  const storage = await newStorage(kind);
  await admin(storage, 'restore', folder);
  return serveFrom(storage);
}

/** Has the next command call `hook` before each use of its file store's `method`. */
function beforeEachUse(method: 'read' | 'create', hook: (key: string) => Promise<unknown>) {
  vi.spyOn(stores, 'openFileStore').mockImplementationOnce(async (settings) => {
    const store = await openFileStore(settings);
    return { ...store, [method]: (key, more) => hook(key).then(() => store[method](key, more)) };
  });
}

test.each([
  ['the same kind of server', undefined],
  ['SQLite and a folder', onSqlite],
])('a backup restored to %s serves the same records and books', async (_name, kind) => {
  const { url } = await restored(await backUp(), kind);
  for (const user of [teacher, ana]) {
    const again = await signIn(url, user);
    expect(await freshFetch(again)).toEqual(await freshFetch(user));
    expect(await download(again, book, 'File')).toEqual(pdf);
    expect(await download(again, book, 'Index')).toEqual(await download(user, book, 'Index'));
  }
});

test('a restore names the accounts that it lets back in', async () => {
  const old = await serveFrom(await newStorage());
  const [disabled, reset, deleted] = await Promise.all(
    Array.from({ length: 4 }, () => signUp(old.url, 'student')),
  );
  const folder = await newFolder();
  await admin(old.settings, 'backup', folder);
  await admin(old.settings, 'disable', disabled.email);
  await admin(old.settings, 'reset-password', reset.email);
  await deleted.call('deleteAccount', { body: { password: PASSWORD } });

  const { databaseUrl, dataDir } = old.settings;
  const printed = await admin(await newStorage(), 'restore', folder, databaseUrl ?? dataDir);
  expect(printed.split('\n').slice(1)).toEqual([
    expect.stringContaining('Enabled again'),
    `  ${disabled.email}`,
    expect.stringContaining('old password'),
    `  ${reset.email}`,
    expect.stringContaining('Deleted'),
    `  ${deleted.email}`,
  ]);
});

test('a restore finds an old school of 0.1.0 beside DATA_DIR, and needs none', async () => {
  const fixture = join(import.meta.dirname, '../../../../../fixtures/0.1.0');
  const parent = await newStorage(onSqlite);
  const restoreTo = (name, ...old) =>
    admin({ dataDir: join(parent.dataDir, name) }, 'restore', join(fixture, 'backup'), ...old);
  await cp(join(fixture, 'server'), join(parent.dataDir, 'school.old'), { recursive: true });

  expect(await restoreTo('school')).toContain('No account was enabled again');
  await expect(restoreTo('other', parent.dataDir)).rejects.toThrow('There is no school in');
  expect(await restoreTo('other')).toContain('The old school was not found');
});

test('a restore ends every sign-in and starts a new epoch', async () => {
  const { url } = await restored(await backUp());
  const body = { refreshToken: ana.tokens.refreshToken };
  expect(await outcome(call(url, 'refresh', { body }))).toBe('unauthenticated');
  const { epoch } = await (await signIn(url, ana)).call('getChanges');
  expect(epoch).not.toBe((await ana.call('getChanges')).epoch);
});

test('a backup is one moment, though books come and go and comments never stop', async () => {
  const upload = async (title: string) =>
    teacher.upload(await makePdf([title]), { title, groupIds: [group.id] });
  const { db } = live.services;
  const keyOf = async ({ id }) =>
    (await db.selectFrom('materials').selectAll().where('id', '=', id).executeTakeFirst())!.fileKey;

  // Each of two books is swapped for another, and its file removed, just as the backup wants it.
  let current = await upload('Draft 0');
  let swaps = 0;
  beforeEachUse('read', async (key) => {
    if (swaps === 2 || key !== (await keyOf(current))) return;
    await teacher.call('deleteMaterial', { params: current });
    current = await upload(`Draft ${++swaps}`);
    await expect.poll(() => storedFiles(live.settings)).not.toContain(key);
  });
  let writing = true;
  const writer = (async () => {
    while (writing) await Promise.all([ana.comment(post, 'Meanwhile'), sleep(20)]);
  })();
  const folder = await backUp().finally(() => (writing = false));
  await writer;

  const server = await restored(folder);
  const reader = await signIn(server.url, ana);
  const { materials, comments } = await freshFetch(reader);
  const titles = Object.values(materials).map(({ title }) => title);
  expect(titles.toSorted()).toEqual(['Draft 2', 'The Living World']);
  for (const material of Object.values(materials)) {
    const bytes = await download(reader, material, 'File');
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(material.sha256);
  }
  const wall = await reader.call('listPosts', { params: group });
  expect(wall.items.find(({ id }) => id === post.id).commentCount).toBe(
    Object.keys(comments).length,
  );
  await expect.poll(() => strayFiles(server)).toEqual([]);
  await teacher.call('deleteMaterial', { params: current });
});

test('only its owner can read a backup, and a second one does not replace it', async () => {
  const folder = await backUp();
  for (const name of ['.', 'database.sqlite', 'SHA256SUMS', `files/${await anyFile(folder)}`]) {
    expect((await stat(join(folder, name))).mode & 0o077).toBe(0);
  }
  await expect(admin(live.settings, 'backup', folder)).rejects.toThrow('Name a new folder');
});

const anyFile = async (folder: string) => (await readdir(join(folder, 'files')))[0];

test('an unfinished backup has another name and cannot be restored; a failed one is removed', async () => {
  const [folder, storage] = [await newFolder(), await newStorage()];
  beforeEachUse('read', async () => {
    const [unfinished] = await readdir(dirname(folder));
    expect(unfinished).toMatch(/^monday\.unfinished-/);
    const restoring = admin(storage, 'restore', join(dirname(folder), unfinished));
    await expect(restoring).rejects.toThrow('not a whole backup');
    throw new Error('The disk went away');
  });
  await expect(admin(live.settings, 'backup', folder)).rejects.toThrow('The disk went away');
  expect(await readdir(dirname(folder))).toEqual([]);
});

test('a backup that would lack a book fails, naming it', async () => {
  const [folder, { dataDir }] = [await newFolder(), await newStorage(onSqlite)];
  vi.spyOn(stores, 'openFileStore').mockImplementationOnce(() => openFileStore({ dataDir }));
  await expect(admin(live.settings, 'backup', folder)).rejects.toThrow(
    '"The Living World" is missing',
  );
  expect(existsSync(folder)).toBe(false);
});

test.each([
  ['database.sqlite', (path: string) => appendFile(path, 'x')],
  ['a book', (path: string) => appendFile(path, 'x')],
  ['a book', (path: string) => rm(path)],
])('damage to %s is found before anything is restored', async (what, damage) => {
  const [folder, storage] = [await backUp(), await newStorage()];
  const name = what === 'a book' ? `files/${await anyFile(folder)}` : what;
  await damage(join(folder, name));
  await expect(admin(storage, 'restore', folder)).rejects.toThrow(`${name} is missing or changed`);
  expect(await readdir(storage.dataDir)).toEqual([]);
});

test('a restore leaves an existing school as it is', async () => {
  const [folder, storage] = [await backUp(), await newStorage()];
  const server = await serveFrom(storage);
  const user = await signUp(server.url, 'student');
  await server.stop();
  await expect(admin(storage, 'restore', folder)).rejects.toThrow('There is a school here already');
  await server.restart();
  expect(await outcome(user.call('listGroups'))).toBe('ok');
  expect(await storedFiles(storage)).toEqual([]);
});

test('a restore that fails leaves nothing, and can be run again', async () => {
  const [folder, storage] = [await backUp(), await newStorage()];
  let room = 1;
  beforeEachUse('create', async () => room-- || Promise.reject(new Error('The disk is full')));
  await expect(admin(storage, 'restore', folder)).rejects.toThrow('The disk is full');
  expect(await storedFiles(storage)).toEqual([]);

  await admin(storage, 'restore', folder);
  const again = await signIn((await serveFrom(storage)).url, ana);
  expect(await download(again, book, 'File')).toEqual(pdf);
});
