import type { Db, Row } from '../../db/schema';
import { refuse } from '../../refusal';
import { memberOf, type Place } from '../groups';

/** What the viewer may do in the group of the record found. */
export type Standing = Pick<Place, 'teacherId' | 'archived' | 'teaches' | 'muted' | 'joinedAt'>;

/** A post of one of the viewer's groups, even a deleted one. Only its teacher finds it early. */
export async function findPost(
  db: Db,
  userId: string,
  id: string,
): Promise<{ post: Row<'posts'>; standing: Standing }> {
  // One query, since every comment starts with it.
  const row = await db
    .selectFrom('posts')
    .innerJoin('groups', 'groups.id', 'posts.groupId')
    .innerJoin('memberships', 'memberships.groupId', 'posts.groupId')
    .selectAll('posts')
    .select(['teacherId', 'archived', 'teaches', 'muted', 'joinedAt'])
    .where('posts.id', '=', id)
    .where('userId', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!row || (row.scheduledFor && !row.teaches)) refuse('notFound');
  const { teacherId, archived, teaches, muted, joinedAt, ...post } = row;
  return { post, standing: { teacherId, archived, teaches, muted, joinedAt } };
}

export function requireLive<Post extends { deleted: boolean }>(post: Post): Post {
  return post.deleted ? refuse('postDeleted') : post;
}

export function requireTeacher({ teaches }: Standing): void {
  if (!teaches) refuse('forbidden');
}

export function commentById(db: Db, id: string): Promise<Row<'comments'> | undefined> {
  return db.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst();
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
