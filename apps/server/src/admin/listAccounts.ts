import { withSchool } from '../db/open';
import type { Settings } from '../settings';
import { printable } from './support';

const HEADINGS = ['E-mail', 'Name', 'Role', 'Status', 'Since', 'Books', 'MB'];

/** Tab-separated, with those who store most first. */
export async function listAccounts(settings: Settings): Promise<string> {
  const accounts = await withSchool(settings, (db) =>
    db
      .selectFrom('users')
      .leftJoin('usage', 'usage.userId', 'users.id')
      .leftJoin('materials', (join) =>
        join.onRef('ownerId', '=', 'users.id').on('deleted', '=', false),
      )
      .select(['email', 'displayName', 'role', 'disabled', 'users.createdAt', 'personalBytes'])
      .select(({ fn, eb }) => [
        fn.count<number>('materials.id').as('books'),
        fn.sum<number | null>(eb('sizeBytes', '+', eb.ref('pictureBytes'))).as('bookBytes'),
      ])
      .where('email', 'is not', null)
      .groupBy(['users.id', 'personalBytes'])
      .orderBy('email')
      .execute(),
  );
  const rows = accounts
    .map((account) => ({
      ...account,
      bytes: Number(account.bookBytes) + (account.personalBytes ?? 0),
    }))
    .sort((a, b) => b.bytes - a.bytes)
    .map(({ email, displayName, role, disabled, createdAt, books, bytes }) => [
      email,
      displayName,
      role,
      disabled ? 'disabled' : 'enabled',
      createdAt.slice(0, 10),
      books,
      (bytes / 2 ** 20).toFixed(1),
    ]);
  return [HEADINGS, ...rows]
    .map((row) => row.map((cell) => printable(String(cell))).join('\t'))
    .join('\n');
}
