import type { User } from '@textbook/contract';
import type { Db, Row } from '../../db/schema';
import { userCollection } from '../../sync/userCollection';

export function toUser(row: Row<'users'>): User {
  const { id, email, displayName, role, createdAt, pushEnabled, schoolName, stamp } = row;
  return {
    id,
    email: email ?? '',
    displayName,
    role,
    createdAt,
    pushEnabled,
    ...(schoolName && { schoolName }),
    stamp,
    deleted: false,
  };
}

export const users = userCollection({
  name: 'users',
  table: 'users',
  viewers: ['id'],
  view: toUser,
});

/**
 * Keyboards differ in how they spell "é". New accounts are stored in NFC, but 0.1.0 stored what was
 * typed, so an address can have an account in each spelling. The one spelt as typed comes first.
 */
export async function findByEmail(db: Db, email: string): Promise<Row<'users'>[]> {
  const spellings = [email, email.normalize('NFC'), email.normalize('NFD')];
  const found = await db.selectFrom('users').selectAll().where('email', 'in', spellings).execute();
  const rank = (user: Row<'users'>): number => spellings.indexOf(user.email ?? '');
  return found.sort((a, b) => rank(a) - rank(b));
}
