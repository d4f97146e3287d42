import type { Comment, Post } from '@textbook/contract';
import type { Row } from '../../db/schema';

/** A deleted post's row is blanked when it is deleted. */
export function toPost(row: Row<'posts'>): Post {
  return {
    id: row.id,
    batchId: row.batchId,
    groupId: row.groupId,
    authorId: row.authorId,
    body: row.body,
    materialIds: row.materialIds,
    quote: row.quote,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
    scheduledFor: row.scheduledFor,
    pinned: row.pinned,
    commentsClosed: row.commentsClosed,
    stamp: row.stamp,
    deleted: row.deleted,
  };
}

export function toCountedPost(row: Row<'posts'>): Post & { commentCount: number } {
  return Object.assign(toPost(row), { commentCount: row.commentCount });
}

/** A deleted comment's row keeps its text for a while, and this is all that holds it back. */
export function toComment(row: Row<'comments'>): Comment {
  return {
    id: row.id,
    postId: row.postId,
    groupId: row.groupId,
    authorId: row.anonymous ? null : row.authorId,
    parentId: row.parentId,
    kind: row.kind,
    body: row.deleted ? '' : row.body,
    quote: row.deleted ? null : row.quote,
    createdAt: row.createdAt,
    questionState: row.questionState,
    endorsed: row.endorsed,
    stamp: row.stamp,
    deleted: row.deleted,
  };
}
