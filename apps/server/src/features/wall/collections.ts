import type { Comment, Post } from '@textbook/contract';
import type { Db, Row } from '../../db/schema';
import { refuse } from '../../refusal';
import { groupCollection } from '../../sync/groupCollection';

/** A deleted post's row is blanked when it is deleted. */
function toPost(row: Row<'posts'>): Post {
  return {
    id: row.id,
    batchId: row.batchId,
    groupId: row.groupId,
    authorId: row.authorId,
    title: row.title,
    body: row.body,
    dueAt: row.dueAt,
    assessmentId: row.assessmentId,
    automatic: row.automatic,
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

/** Members know nothing of the gradebook, nor of a post that has yet to appear. */
const forMembers = (row: Row<'posts'>): Post | undefined =>
  row.scheduledFor ? undefined : { ...toPost(row), assessmentId: null };

export const posts = groupCollection({
  name: 'posts',
  table: 'posts',
  tombstones: true,
  views: { teacher: toPost, member: forMembers },
});

type CountedPost = Post & { commentCount: number };

export const withCount = (post: Post, { commentCount }: Row<'posts'>): CountedPost =>
  Object.assign(post, { commentCount });

/** For a post that its teacher has just written. */
export const toCountedPost = (row: Row<'posts'>): CountedPost => withCount(toPost(row), row);

export function requireLive(post: Row<'posts'>): Row<'posts'> {
  return post.deleted ? refuse('postDeleted') : post;
}

/** A deleted comment's row keeps its text for a while. Only this keeps it from being served. */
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
    createdStamp: row.createdStamp,
    questionState: row.questionState,
    endorsed: row.endorsed,
    stamp: row.stamp,
    deleted: row.deleted,
  };
}

export const comments = groupCollection({
  name: 'comments',
  table: 'comments',
  tombstones: true,
  views: { teacher: toComment, member: toComment },
});

export function commentById(db: Db, id: string): Promise<Row<'comments'> | undefined> {
  return db.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst();
}
