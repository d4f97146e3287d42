import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { newStorage, onSqlite, serveFrom } from '../../admin/testing/schools';
import { signIn } from '../../testing';

test('a book that 0.1.0 stored gets a new index, and stays the same book', async () => {
  const storage = await newStorage(onSqlite);
  const fixture = new URL('../../../../../fixtures/0.1.0/server', import.meta.url);
  await cp(fileURLToPath(fixture), storage.dataDir, { recursive: true });
  const ana = await signIn((await serveFrom(storage)).url, { email: 'ana@school.example' });
  const [book] = (await ana.call('getChanges')).materials;

  await expect
    .poll(() => ana.call('getMaterial', { params: book }), { timeout: 60_000 })
    .toMatchObject({ indexVersion: 3, version: 1, sha256: book.sha256, processing: 'ready' });
  expect((await ana.call('getMaterial', { params: book })).cover.aspect).toBeCloseTo(595 / 842);
  const index = await (await ana.send('downloadIndex', { params: book })).text();
  expect(JSON.parse(index.split('\n')[0])).toMatchObject({ writeVersion: 2, bodySize: 14 });
  expect(index).toContain('plants make sugar by photosynthesis');
});
