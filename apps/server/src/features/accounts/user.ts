import type { User } from '@textbook/contract';
import type { Row } from '../../db/schema';

export function toUser(row: Row<'users'>): User {
  const { id, email, displayName, role, createdAt, pushEnabled, stamp } = row;
  return {
    id,
    email: email ?? '',
    displayName,
    role,
    createdAt,
    pushEnabled,
    stamp,
    deleted: false,
  };
}
