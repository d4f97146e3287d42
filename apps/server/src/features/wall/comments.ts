import { randomUUID } from 'node:crypto';
import type { Comment } from '@textbook/contract';
import { together } from '../../db/pipeline';
import { countRows } from '../../db/rows';
import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Context, Handlers } from '../../http/handler';
import { checkLimit, refuse } from '../../refusal';
import type { Limits } from '../../settings';
import type { Standing } from '../../sync/groupCollection';
import { findAccess, requireOpen, teacherOf } from '../groups';
import { sharedGroupIds } from '../library';
import { limitSending } from '../throttles';
import { commentById, comments, posts, requireLive, toComment } from './collections';
import { deletionMark } from './erasure';
import { answerQuestion, reopenIfUnanswered } from './questions';
import { closeOpenReports } from './reports';

function checkMayComment(post: Row<'posts'>, standing: Standing): void {
  requireLive(post);
  requireOpen(standing);
  if (standing.muted) refuse('muted');
  // The teacher may comment on a closed post.
  if (post.scheduledFor || (post.commentsClosed && !standing.teaches)) refuse('commentsClosed');
}

/** So that no one pupil can fill a post. An ordinary post is too small to need the query. */
async function checkOwnShare(
  db: Db,
  post: Row<'posts'>,
  authorId: string,
  limits: Limits,
): Promise<void> {
  if (post.commentCount < limits.commentsPerAuthorOnPost) return;
  const own = db
    .selectFrom('comments')
    .where('authorId', '=', authorId)
    .where('postId', '=', post.id);
  const count = await countRows(own.where((eb) => eb.not(eb.ref('deleted'))));
  if (count >= limits.commentsPerAuthorOnPost) refuse('tooManyOwnComments');
}

/** Threads are one level deep, so a reply to a reply goes under the same top comment. */
async function topOfThread(db: Db, postId: string, parentId: string): Promise<string> {
  const parent = await commentById(db, parentId);
  return parent?.postId === postId ? (parent.parentId ?? parent.id) : refuse('notFound');
}

/** Only lists carry the count, so the post's own record does not change. */
async function changeCount({ db, stamp }: Write, postId: string, by: number): Promise<number> {
  const { commentCount } = await db
    .updateTable('posts')
    .set((eb) => ({ commentCount: eb('commentCount', '+', by), countStamp: stamp }))
    .where('id', '=', postId)
    .returning('commentCount')
    .executeTakeFirstOrThrow();
  return commentCount;
}

async function saveComment(
  write: Write,
  { settings, viewer, params, body }: Context<'addComment'>,
): Promise<Comment> {
  const { db } = write;
  const [{ row: post, standing }, earlier] = await together(
    posts.find(db, viewer.id, params.id),
    body.id && commentById(db, body.id),
  );
  const { id: postId, groupId } = post;
  if (earlier) {
    const isRetry = earlier.authorId === viewer.id && earlier.postId === postId;
    return isRetry ? toComment(earlier) : refuse('idTaken');
  }

  checkMayComment(post, standing);
  if (!standing.teaches) await checkOwnShare(db, post, viewer.id, settings.limits);
  const { quote } = body;
  if (quote && !(await sharedGroupIds(db, quote.materialId)).includes(groupId)) {
    refuse('materialNotShared');
  }

  const parentId = body.parentId && (await topOfThread(db, postId, body.parentId));
  const kind = parentId ? 'comment' : body.kind;
  const values: Omit<Row<'comments'>, 'stamp'> = {
    id: body.id ?? randomUUID(),
    postId,
    groupId,
    authorId: viewer.id,
    anonymous: false,
    parentId,
    kind,
    body: body.body,
    quote,
    createdAt: write.now,
    createdStamp: write.stamp,
    questionState: kind === 'question' ? 'open' : null,
    endorsed: false,
    eraseAt: null,
    deleted: false,
  };
  const [, row, count] = await together(
    !standing.teaches && limitSending(write, viewer.id, settings.limits),
    comments.put(write, values, (comment) => ({ type: 'comment.new', comment })),
    changeCount(write, postId, 1),
  );
  checkLimit(count, settings.limits.commentsPerPost, 'comments on a post');
  if (parentId && standing.teaches) await answerQuestion(write, parentId);
  return toComment(row);
}

export const addComment: Handlers['addComment'] = (context) => {
  const { transact, viewer, body } = context;
  // With these keys, comments from different people are saved side by side.
  const keys = body.id ? [viewer.id, body.id] : [viewer.id];
  return transact((write) => saveComment(write, context), { keys });
};

export const deleteComment: Handlers['deleteComment'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    const { row, standing } = await comments.find(write.db, viewer.id, params.id);
    if (!standing.teaches && row.authorId !== viewer.id) refuse('forbidden');
    if (standing.teaches) await closeOpenReports(write, { commentId: row.id });
    if (row.deleted) return;

    await comments.update(write, row, deletionMark(), (comment) => ({
      type: 'comment.deleted',
      comment,
    }));
    await changeCount(write, row.postId, -1);
    if (row.parentId) await reopenIfUnanswered(write, row.parentId);
  });

export const deleteMemberComments: Handlers['deleteMemberComments'] = ({
  transact,
  viewer,
  params,
}) =>
  transact(async (write) => {
    const { db } = write;
    const { groupId } = await teacherOf(db, viewer.id, params.id);
    const member = await findAccess(db, params.userId, groupId);
    if (!member || member.teaches) refuse('notFound');
    const written = { groupId, authorId: params.userId };
    const live = db.selectFrom('comments').where((eb) => eb.and({ ...written, deleted: false }));
    const [counts, answers] = await together(
      live
        .select(({ fn }) => ['postId', fn.countAll<number>().as('count')])
        .groupBy('postId')
        .execute(),
      (member.taught ? live : live.where('endorsed', '=', true))
        .select('parentId')
        .distinct()
        .execute(),
    );

    await comments.updateAll(write, { ...written, deleted: false }, deletionMark());
    await closeOpenReports(write, written);
    for (const { postId, count } of counts) await changeCount(write, postId, -count);
    for (const { parentId } of answers) {
      if (parentId) await reopenIfUnanswered(write, parentId);
    }
  });
