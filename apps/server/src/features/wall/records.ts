import type { Comment, Post } from '@textbook/contract';
import type { Row } from '../../db/schema';

/** A deleted post's row is blanked when it is deleted. */
export function toPost(row: Row<'posts'>): Post {
  const { commentCount, countStamp, ...post } = row;
  return post;
}

export function toCountedPost(row: Row<'posts'>): Post & { commentCount: number } {
  const { countStamp, ...post } = row;
  return post;
}

/** A deleted comment's row keeps its text for a while, and this is all that holds it back. */
export function toComment(row: Row<'comments'>): Comment {
  const { anonymous, eraseAt, ...comment } = row;
  if (row.deleted) Object.assign(comment, { body: '', quote: null });
  return anonymous ? { ...comment, authorId: null } : comment;
}
