import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { withSchool } from '../db/open';
import { untyped, type AnyRow } from '../db/rows';
import type { Db, Row, Tables } from '../db/schema';
import { attempt } from '../failure';
import type { Settings } from '../settings';
import { openFileStore } from '../storage/open';
import { accountOf } from './accounts';
import { missingFile } from './transfer/files';

/** The columns that name a person. A new table must be added to compile. */
const personColumns: { [Table in keyof Tables]: (keyof Tables[Table] & string)[] } = {
  users: ['id'],
  sessions: ['userId'],
  usage: ['userId'],
  supportRequests: ['email'],
  groups: ['teacherId'],
  memberships: ['userId'],
  materials: ['ownerId'],
  formerOwners: ['userId'],
  posts: ['authorId'],
  comments: ['authorId'],
  completions: ['userId'],
  reports: ['authorId', 'reporterId'],
  threads: ['firstId', 'secondId'],
  messages: ['senderId', 'recipientId'],
  grades: ['studentId'],
  personalRecords: ['userId'],
  activity: [],
  assessments: [],
  clock: [],
  jobs: [],
  mailbox: [],
  school: [],
  shares: [],
  throttles: [],
};

/** Secrets, and who reported a comment. */
const WITHHELD = ['passwordHash', 'familyHash', 'tokenHash', 'pushToken', 'reporterId'];

async function rowsAbout(db: Db, user: Row<'users'>): Promise<Record<string, AnyRow[]>> {
  const tables: Record<string, AnyRow[]> = {};
  for (const [table, columns] of Object.entries<string[]>(personColumns)) {
    if (columns.length === 0) continue;
    tables[table] = await untyped(db)
      .selectFrom(table)
      .selectAll()
      .where((eb) =>
        eb.or(columns.map((name) => eb(name, '=', name === 'email' ? user.email : user.id))),
      )
      .execute();
  }
  return tables;
}

/** What the ids in those rows stand for. */
async function namesFor(db: Db, userId: string): Promise<object> {
  const joined = db.selectFrom('memberships').select('groupId').where('userId', '=', userId);
  const marked = db.selectFrom('grades').select('assessmentId').where('studentId', '=', userId);
  const groups = db.selectFrom('groups').select(['id', 'name', 'subject', 'term']);
  const assessments = db.selectFrom('assessments').select(['id', 'title', 'date', 'maxScore']);
  return {
    groups: await groups.where('id', 'in', joined).execute(),
    assessments: await assessments.where('id', 'in', marked).execute(),
  };
}

async function writeExport(
  settings: Settings,
  db: Db,
  user: Row<'users'>,
  folder: string,
): Promise<number> {
  const held = { ...(await rowsAbout(db, user)), names: await namesFor(db, user.id) };
  const json = JSON.stringify(
    held,
    (key, value) => (WITHHELD.includes(key) ? undefined : value),
    2,
  );
  await writeFile(join(folder, 'person.json'), json);

  const files = await openFileStore(settings);
  const owned = db.selectFrom('materials').select(['id', 'title', 'fileKey as key']);
  const books = await owned.where('ownerId', '=', user.id).where('deleted', '=', false).execute();
  for (const book of books) {
    const content = await files.read(book.key);
    if (!content) throw missingFile(book);
    await pipeline(content, createWriteStream(join(folder, `${book.id}.pdf`)));
  }
  return books.length;
}

export async function exportPerson(
  settings: Settings,
  email: string,
  typedFolder: string,
): Promise<string> {
  const folder = resolve(typedFolder);
  if (existsSync(folder)) throw new Error(`${folder} exists. Name a new folder.`);
  return withSchool(settings, async (db) => {
    const user = await accountOf(db, email);
    return attempt(`export to ${folder}`, async () => {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      const count = await writeExport(settings, db, user, folder).catch(async (error: unknown) => {
        await rm(folder, { recursive: true });
        throw error;
      });
      return `Wrote person.json and ${count} PDF files to ${folder}`;
    });
  });
}
