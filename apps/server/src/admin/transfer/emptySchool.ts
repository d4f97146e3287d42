import { claimDataDir } from '../../dataDir';
import { openDatabase } from '../../db/open';
import type { Db } from '../../db/schema';
import type { Settings } from '../../settings';
import { openFileStore } from '../../storage/open';
import { checksumOf, copyFile, filesInUse, missingFile, type School } from './files';
import { copyTables } from './tables';

/** A deleted account keeps its row, so a school that was ever used has one. */
async function requireEmpty(db: Db): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error(
      'There is a school here already, and it was left as it is. Give a new DATA_DIR or, on PostgreSQL, a new database.',
    );
  }
}

/** Lends `use` the database and files that the settings name, unless a school is there. */
export async function withEmptySchool(
  settings: Settings,
  use: (school: School) => Promise<void>,
): Promise<void> {
  if (settings.databaseUrl === ':memory:') throw new Error('DATABASE_URL=:memory: keeps nothing.');
  const release = await claimDataDir(settings);
  let db: Db | undefined;
  try {
    db = await openDatabase(settings);
    await requireEmpty(db);
    await use({ db, files: await openFileStore(settings) });
  } finally {
    await db?.destroy();
    release();
  }
}

async function copyFiles(from: School, to: School, added: string[]): Promise<void> {
  for (const file of await filesInUse(from.db)) {
    // The store may be the school's own, or hold what an interrupted run left, whole or not.
    const held = await checksumOf(to.files, file.key);
    if (held && held === ((await checksumOf(from.files, file.key)) ?? held)) continue;
    if (!held) added.push(file.key);
    if (!(await copyFile(from.files, to.files, file.key))) throw missingFile(file);
  }
}

/** All or nothing: the records arrive in one transaction, after the files that they refer to. */
export async function copySchool(from: School, to: School): Promise<void> {
  const added: string[] = [];
  try {
    await copyFiles(from, to, added);
    await to.db.transaction().execute(async (target) => {
      // Every write takes the clock first, so nobody can sign up between the check and the copy.
      await target.updateTable('clock').set({ ms: 0 }).execute();
      await requireEmpty(target);
      await from.db.transaction().execute((source) => copyTables(source, target));
    });
  } catch (error) {
    // A commit can succeed though its reply is lost, and then its files must stay.
    await requireEmpty(to.db)
      .then(() => Promise.all(added.map((key) => to.files.remove(key))))
      .catch(() => undefined);
    throw error;
  }
}
