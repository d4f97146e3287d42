import { precompiled } from '../../db/precompiled';
import type { Db, Row } from '../../db/schema';
import { refuse } from '../../refusal';
import { memberOf, type Place } from '../groups';

/** What the viewer may do in the group of the record found. */
export type Standing = Pick<Place, 'teacherId' | 'archived' | 'teaches' | 'muted' | 'joinedAt'>;

const postWithStanding = precompiled((db, userId: string, id: string, commentId: string) =>
  db
    .selectFrom('posts')
    .innerJoin('groups', 'groups.id', 'posts.groupId')
    .innerJoin('memberships', 'memberships.groupId', 'posts.groupId')
    .selectAll('posts')
    .select(['teacherId', 'archived', 'teaches', 'muted', 'joinedAt'])
    .select(db.selectFrom('comments').select('id').where('id', '=', commentId).as('usedId'))
    .where('posts.id', '=', id)
    .where('userId', '=', userId)
    .where('active', '=', true),
);

/**
 * A post of one of the viewer's groups, even a deleted one. Only its teacher finds it early.
 * It also says whether `commentId` is used, since every write would wait for a second query.
 */
export async function findPost(
  db: Db,
  userId: string,
  id: string,
  commentId = '',
): Promise<{ post: Row<'posts'>; standing: Standing; usedId: string | null }> {
  const [row] = await postWithStanding(db, userId, id, commentId);
  if (!row || (row.scheduledFor && !row.teaches)) refuse('notFound');
  const { teacherId, archived, teaches, muted, joinedAt, usedId, ...post } = row;
  return { post, standing: { teacherId, archived, teaches, muted, joinedAt }, usedId };
}

export function requireLive<Post extends { deleted: boolean }>(post: Post): Post {
  return post.deleted ? refuse('postDeleted') : post;
}

export function requireTeacher({ teaches }: Standing): void {
  if (!teaches) refuse('forbidden');
}

const commentsWithId = precompiled((db, id: string) =>
  db.selectFrom('comments').selectAll().where('id', '=', id),
);

export async function commentById(db: Db, id: string): Promise<Row<'comments'> | undefined> {
  return (await commentsWithId(db, id))[0];
}

/** A comment in one of the viewer's groups, even a deleted one. */
export async function findComment(
  db: Db,
  userId: string,
  id: string,
): Promise<{ comment: Row<'comments'>; standing: Standing }> {
  const comment = (await commentById(db, id)) ?? refuse('notFound');
  return { comment, standing: await memberOf(db, userId, comment.groupId) };
}
