import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { openDatabase, withSchool } from '../../db/open';
import { call, signUp, TestUser } from '../../testing';
import { freshFetch } from '../../testing/replica';
import { storedFiles } from '../../testing/storage';
import { inMs, HOUR, outcome } from '../../testing/suite';
import { admin, download, newStorage, onSqlite, serveFrom } from '../testing/schools';
import { seedSampleSchool } from '../testing/sampleSchool';

async function sqliteSchool() {
  const storage = await newStorage(onSqlite);
  const server = await serveFrom(storage);
  return { storage, server, ...(await seedSampleSchool(server.url)) };
}

/** Every row of every table, as text in one order. */
const contentsOf = (storage) =>
  withSchool(storage, async (db) => {
    const contents: Record<string, string[]> = {};
    for (const { name } of await db.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
      contents[name] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return contents;
  });

test('a move needs a PostgreSQL database to move to', async () => {
  const storage = await newStorage(onSqlite);
  await expect(admin(storage, 'move-to-postgres', storage.dataDir)).rejects.toThrow(
    'Set DATABASE_URL',
  );
});

describe.runIf(process.env.DATABASE_URL)('with PostgreSQL', () => {
  test('every row and book moves, and devices carry on where they were', async () => {
    const { storage, server, ana, book, pdf } = await sqliteSchool();
    // More than are copied at once.
    const views = () =>
      Array.from({ length: 100 }, () => ({ id: randomUUID(), updatedAt: inMs(0) }));
    for (const changes of Array.from({ length: 11 }, views))
      await ana.call('postViews', { body: { changes } });
    const job = { id: 'later', fileKey: 'old.pdf', dueAt: inMs(HOUR), claim: null, attempts: 2 };
    await server.services.db
      .insertInto('jobs')
      .values({ ...job, kind: 'removeFile' })
      .execute();
    const [records, { since, epoch }] = [await freshFetch(ana), await ana.call('getChanges')];
    await server.stop();
    const { mailbox, ...rows } = await contentsOf(storage);
    expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);

    const target = await newStorage();
    await admin(target, 'move-to-postgres', storage.dataDir);
    expect(await contentsOf(target)).toEqual({ mailbox, ...rows });

    const { url } = await serveFrom(target);
    const body = { refreshToken: ana.tokens.refreshToken };
    const moved = new TestUser(url, await call(url, 'refresh', { body }));
    expect(await freshFetch(moved)).toEqual(records);
    expect(await download(moved, book, 'File')).toEqual(pdf);
    await moved.call('updateProfile', { body: { displayName: 'Ana D.' } });
    const news = await moved.call('getChanges', { query: { since } });
    expect(news).toMatchObject({ epoch, users: [{ displayName: 'Ana D.' }] });
    await expect(server.restart()).rejects.toThrow('moved to PostgreSQL. Set DATABASE_URL');
  });

  test('the books can stay where they are', async () => {
    const { storage, server, ana, book, pdf } = await sqliteSchool();
    const target = { ...storage, databaseUrl: (await newStorage()).databaseUrl };
    await expect(admin(target, 'move-to-postgres', storage.dataDir)).rejects.toThrow('is running');
    await server.stop();
    await admin(target, 'move-to-postgres', storage.dataDir);
    ana.url = (await serveFrom(target)).url;
    expect(await download(ana, book, 'File')).toEqual(pdf);
  });

  test('a move that fails at its last table, or meets a school, changes neither side', async () => {
    const { storage, server, ana, book, pdf } = await sqliteSchool();
    await server.stop();
    const target = await newStorage();
    const db = await openDatabase(target);
    await sql`alter table "personalRecords" add constraint never check (false)`.execute(db);
    await db.destroy();
    const empty = await contentsOf(target);
    await expect(admin(target, 'move-to-postgres', storage.dataDir)).rejects.toThrow('never');
    expect(await contentsOf(target)).toEqual(empty);
    expect(await storedFiles(target)).toEqual([]);

    const user = await signUp((await serveFrom(target)).url, 'student');
    await expect(admin(target, 'move-to-postgres', storage.dataDir)).rejects.toThrow(
      'a school here',
    );
    expect(await outcome(user.call('listGroups'))).toBe('ok');
    await server.restart();
    expect(await download(ana, book, 'File')).toEqual(pdf);
  });
});
