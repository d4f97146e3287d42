import { spawnSync } from 'node:child_process';
import { mkdir, readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { createStorage, storedFiles } from '../testing/storage';
import { openFileStore } from './open';
import { openScratch } from './scratch';

const storage = await createStorage({ postgres: false });
afterAll(() => storage.remove());
const files = await openFileStore(storage);

test('a file is read whole, by range and by path, until it is removed', async () => {
  expect(await files.create('a.pdf', (path) => writeFile(path, 'abcdef').then(() => 7))).toBe(7);
  expect(await text(await files.read('a.pdf'))).toBe('abcdef');
  expect(await text(await files.read('a.pdf', { start: 1, end: 3 }))).toBe('bcd');
  expect(await files.withPath('a.pdf', (path) => readFile(path, 'utf8'))).toBe('abcdef');
  expect(await storedFiles(storage)).toEqual(['a.pdf']);

  await files.remove('a.pdf');
  await files.remove('a.pdf');
  expect(await files.read('a.pdf')).toBeNull();
});

test('removal clears what a failed creation left', async () => {
  const halfway = (path) => writeFile(path, 'abc').then(() => Promise.reject(new Error('cut')));
  await expect(files.create('b.pdf', halfway)).rejects.toThrow('cut');
  await files.remove('b.pdf');
  expect(await storedFiles(storage)).toEqual([]);
});

test('downloads that nobody reads hold up no other', async () => {
  await files.create('c.pdf', (path) => writeFile(path, Buffer.alloc(8 * 1024 * 1024)));
  const stalled = [];
  while (stalled.length < 60) stalled.push(await files.read('c.pdf'));
  expect(await text(await files.read('c.pdf', { start: 0, end: 1 }))).toBe('\0\0');
  for (const stream of stalled) stream.destroy();
  await files.remove('c.pdf');
});

test('scratch files of dead processes go, and those in use stay', async () => {
  const root = join(storage.dataDir, 'other-scratch');
  const folder = join(root, hostname());
  await mkdir(folder, { recursive: true });
  const dead = spawnSync(process.execPath, ['--version']).pid;
  for (const pid of [dead, process.pid, process.ppid])
    await writeFile(join(folder, `${pid}.x`), '');

  const scratch = await openScratch(root);
  await scratch(async (path) => {
    await writeFile(path, 'in use');
    await openScratch(root);
    expect(await readFile(path, 'utf8')).toBe('in use');
  });
  expect(await readdir(folder)).toEqual([`${process.ppid}.x`]);
});

test("another host's scratch files go after a day", async () => {
  const root = join(storage.dataDir, 'shared-scratch');
  const folder = join(root, `not-${hostname()}`);
  await mkdir(folder, { recursive: true });
  for (const hours of [23, 25]) {
    const [path, written] = [join(folder, `1.${hours}`), new Date(Date.now() - hours * 3_600_000)];
    await writeFile(path, '');
    await utimes(path, written, written);
  }
  await openScratch(root);
  expect(await readdir(folder)).toEqual(['1.23']);
});

test.runIf(storage.s3)('a wrong bucket or key is named at the start', async () => {
  const open = (change) => openFileStore({ ...storage, s3: { ...storage.s3, ...change } });
  await expect(open({ bucket: 'mistyped' })).rejects.toThrow(/"mistyped" at .*does not exist/);
  await expect(open({ secretAccessKey: 'wrong' })).rejects.toThrow(/its keys are refused/);
});
