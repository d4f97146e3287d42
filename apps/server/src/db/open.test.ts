import { Kysely, Migrator } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { newStorage } from '../admin/testing/schools';
import * as firstRelease from './migrations/001-first-release';
import { openDatabase, withSchool } from './open';
import { postgresDialect } from './postgres';

test.runIf(process.env.DATABASE_URL)(
  'a database is not upgraded while 0.1.0 serves it',
  async () => {
    const storage = await newStorage();
    const db = new Kysely({ dialect: postgresDialect(storage.databaseUrl) });
    const provider = { getMigrations: async () => ({ '001-first-release': firstRelease }) };
    await new Migrator({ db, provider }).migrateToLatest();
    await db.destroy();
    // The connection on which a server of 0.1.0 listens.
    const application_name = 'textbook_events 0123456789abcdef';
    const older = new pg.Client({ connectionString: storage.databaseUrl, application_name });
    await older.connect();
    onTestFinished(() => older.end());

    await expect(openDatabase(storage)).rejects.toThrow(
      'a server of an earlier release is running',
    );
    await expect(withSchool(storage, async () => 'opened')).rejects.toThrow(
      'from an earlier release',
    );

    await older.end();
    await expect
      .poll(() => openDatabase(storage).then((opened) => opened.destroy()))
      .toBeUndefined();
    expect(await withSchool(storage, async () => 'opened')).toBe('opened');
  },
);
