import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { sql } from 'kysely';
import { isPostgres, openDatabase, sqlitePath, withSchool } from '../../db/open';
import type { Db } from '../../db/schema';
import { attempt } from '../../failure';
import type { Settings } from '../../settings';
import { folderStore } from '../../storage/folderStore';
import { openFileStore } from '../../storage/open';
import type { FileStore } from '../../storage/store';
import { DATABASE, FILES, seal } from './backupFolder';
import { copyFile, filesInUse, missingFile, type BookFile, type School } from './files';
import { copyTables } from './tables';

/** Lends `use` the database as it is now, whatever is written meanwhile. Writers do not wait. */
function inSnapshot<Result>(
  db: Db,
  { databaseUrl }: Settings,
  use: (snapshot: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (snapshot) => {
    if (isPostgres(databaseUrl)) {
      await sql`set transaction isolation level repeatable read, read only`.execute(snapshot);
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(snapshot);
    }
    return use(snapshot);
  });
}

/** Keeps a copy of the files that one snapshot after another refers to. */
class FileMirror {
  readonly keys = new Set<string>();
  private readonly vanished = new Set<string>();
  private readonly from: FileStore;
  private readonly to: FileStore;

  constructor(from: FileStore, to: FileStore) {
    this.from = from;
    this.to = to;
  }

  /** Gives whether it holds them all. A book that is deleted or replaced meanwhile loses its files. */
  async follow(wanted: BookFile[]): Promise<boolean> {
    // A file goes only after the write that drops it, so no later snapshot should still want it.
    const lost = wanted.find(({ key }) => this.vanished.has(key));
    if (lost) throw missingFile(lost);

    const wantedKeys = new Set(wanted.map(({ key }) => key));
    for (const key of wantedKeys) {
      if (this.keys.has(key)) continue;
      ((await copyFile(this.from, this.to, key)) ? this.keys : this.vanished).add(key);
    }
    for (const key of this.keys) {
      if (!wantedKeys.has(key) && this.keys.delete(key)) await this.to.remove(key);
    }
    return this.keys.size === wantedKeys.size;
  }
}

async function writeBackup(settings: Settings, school: School, folder: string): Promise<number> {
  const mirror = new FileMirror(school.files, await folderStore(join(folder, FILES)));
  // The long part comes first, so that each snapshot is short and has few files left to copy.
  await mirror.follow(await filesInUse(school.db));

  const copy = await openDatabase({ dataDir: folder });
  async function copyIfWhole(snapshot: Db): Promise<boolean> {
    if (!(await mirror.follow(await filesInUse(snapshot)))) return false;
    // Restored sign-ins would include those that have since been ended.
    await copy.transaction().execute((to) => copyTables(snapshot, to, ['sessions', 'throttles']));
    // These name files that the backup lacks, among them uploads that the school goes on to keep.
    await copy.deleteFrom('jobs').where('kind', '=', 'removeFile').execute();
    return true;
  }
  try {
    while (!(await inSnapshot(school.db, settings, copyIfWhole)));
  } finally {
    await copy.destroy();
  }

  await chmod(sqlitePath(folder), 0o600);
  await rename(sqlitePath(folder), join(folder, DATABASE));
  await seal(folder, [...mirror.keys]);
  return mirror.keys.size;
}

/** The folder gets its name only once it is whole. */
export async function backUp(settings: Settings, typedFolder: string): Promise<string> {
  const folder = resolve(typedFolder);
  if (existsSync(folder)) throw new Error(`${folder} exists. Name a new folder for each backup.`);

  return withSchool(settings, (db) =>
    attempt(`back up to ${folder}`, async () => {
      const files = await openFileStore(settings);
      await mkdir(dirname(folder), { recursive: true });
      // Only its owner can open a folder made this way.
      const unfinished = await mkdtemp(`${folder}.unfinished-`);
      try {
        const count = await writeBackup(settings, { db, files }, unfinished);
        await rename(unfinished, folder);
        return `Backed up the database and ${count} files to ${folder}`;
      } finally {
        await rm(unfinished, { recursive: true, force: true });
      }
    }),
  );
}
