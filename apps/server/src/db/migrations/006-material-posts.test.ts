import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { newStorage, onSqlite, serveFrom } from '../../admin/testing/schools';
import { signIn } from '../../testing';

const released = fileURLToPath(new URL('../../../../../fixtures/0.1.0/server', import.meta.url));

/** The wall, oldest first, of the 0.1.0 sample school once that release has made these changes. */
async function wallAfter(changes: string) {
  const storage = await newStorage(onSqlite);
  await cp(released, storage.dataDir, { recursive: true });
  new Database(join(storage.dataDir, 'school.sqlite')).exec(changes).close();
  const ana = await signIn((await serveFrom(storage)).url, { email: 'ana@school.example' });
  const [group] = (await ana.call('listGroups')).items;
  return (await ana.call('listPosts', { params: group })).items.reverse();
}

test('a post that 0.1.0 made follows a rename, and one that only read like it keeps its text', async () => {
  const wall = await wallAfter(`
    update posts set body = 'The Living World', "materialIds" = json_array((select id from materials))
    where body like 'Read page%';
    update materials set title = 'Life'`);
  expect(wall).toMatchObject([
    { automatic: true, body: 'Life' },
    { automatic: false, body: 'The Living World' },
  ]);
});

test('the post of a material that 0.1.0 deleted goes', async () => {
  const wall = await wallAfter(`
    update materials set title = '', deleted = true; update shares set deleted = true`);
  expect(wall).toMatchObject([{ body: 'Read page 2 🌱' }]);
});
