import { randomUUID } from 'node:crypto';
import type { Db, Row } from '../../db/schema';
import { send } from '../../db/send';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { checkLimit, refuse } from '../../refusal';
import { requireOpen } from '../groups';
import { sharedGroupIds } from '../library';
import { commentById, findComment, findPost, requireLive, type Standing } from './access';
import { deletionMark } from './erasure';
import { answerQuestion, reopenIfUnanswered, saveComment } from './questions';
import { toComment } from './records';

function checkMayComment(post: Row<'posts'>, standing: Standing): void {
  requireLive(post);
  requireOpen(standing);
  if (standing.muted) refuse('muted');
  // The teacher can still have the last word.
  if (post.scheduledFor || (post.commentsClosed && !standing.teaches)) refuse('commentsClosed');
}

/** Threads are one level deep, so a reply to a reply goes under the same top comment. */
async function topOfThread(db: Db, postId: string, parentId: string): Promise<string> {
  const parent = await commentById(db, parentId);
  return parent?.postId === postId ? (parent.parentId ?? parent.id) : refuse('notFound');
}

function changeCount({ db, stamp }: Write, postId: string, by: number): Promise<void> {
  const update = db
    .updateTable('posts')
    .set((eb) => ({ commentCount: eb('commentCount', '+', by), countStamp: stamp }))
    .where('id', '=', postId);
  return send(db, update.compile());
}

export const addComment: Handlers['addComment'] = ({ transact, settings, viewer, params, body }) =>
  transact(async (write) => {
    const { db, stamp } = write;
    const { post, standing, usedId } = await findPost(db, viewer.id, params.id, body.id);
    const { id: postId, groupId } = post;
    const earlier = usedId && (await commentById(db, usedId));
    if (earlier) {
      const isRetry = earlier.authorId === viewer.id && earlier.postId === postId;
      return isRetry ? toComment(earlier) : refuse('idTaken');
    }

    checkMayComment(post, standing);
    checkLimit(post.commentCount + 1, settings.limits.commentsPerPost, 'comments on a post');
    const { quote } = body;
    if (quote && !(await sharedGroupIds(db, quote.materialId)).includes(groupId)) {
      refuse('materialNotShared');
    }

    const parentId = body.parentId && (await topOfThread(db, postId, body.parentId));
    const kind = parentId ? 'comment' : body.kind;
    const row: Row<'comments'> = {
      id: body.id ?? randomUUID(),
      postId,
      groupId,
      authorId: viewer.id,
      anonymous: false,
      parentId,
      kind,
      body: body.body,
      quote,
      createdAt: stamp,
      questionState: kind === 'question' ? 'open' : null,
      endorsed: false,
      eraseAt: null,
      stamp,
      deleted: false,
    };
    const stored = { ...row, quote: quote && JSON.stringify(quote) };
    await send(db, db.insertInto('comments').values(stored).compile());
    await changeCount(write, postId, 1);

    const comment = toComment(row);
    write.tell({ groupId }, { type: 'comment.new', comment });
    if (parentId && standing.teaches) await answerQuestion(write, parentId);
    return comment;
  });

export const deleteComment: Handlers['deleteComment'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    const { comment, standing } = await findComment(write.db, viewer.id, params.id);
    if (!standing.teaches && comment.authorId !== viewer.id) refuse('forbidden');
    if (comment.deleted) return;

    const tombstone = await saveComment(write, comment.id, deletionMark(write));
    await changeCount(write, comment.postId, -1);
    write.tell({ groupId: comment.groupId }, { type: 'comment.deleted', comment: tombstone });
    if (comment.parentId) await reopenIfUnanswered(write, comment.parentId, standing.teacherId);
  });
