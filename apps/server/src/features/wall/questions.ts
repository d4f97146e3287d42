import type { Comment } from '@textbook/contract';
import type { Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { refuse } from '../../refusal';
import { requireOpen } from '../groups';
import { commentById, findComment, requireTeacher } from './access';
import { toComment } from './records';

type Change = Partial<Omit<Row<'comments'>, 'quote'>>;

export async function saveComment(write: Write, id: string, change: Change): Promise<Comment> {
  const update = write.db.updateTable('comments').set({ ...change, stamp: write.stamp });
  return toComment(await update.where('id', '=', id).returningAll().executeTakeFirstOrThrow());
}

async function changeComment(write: Write, id: string, change: Change): Promise<Comment> {
  const comment = await saveComment(write, id, change);
  write.tell({ groupId: comment.groupId }, { type: 'changed', changes: { comments: [comment] } });
  return comment;
}

/** A question that its asker has closed stays closed. */
export async function answerQuestion(write: Write, id: string): Promise<void> {
  const question = await commentById(write.db, id);
  if (question?.questionState !== 'open' || question.deleted) return;
  await changeComment(write, id, { questionState: 'answered' });
}

export async function reopenIfUnanswered(
  write: Write,
  id: string,
  teacherId: string,
): Promise<void> {
  const question = await commentById(write.db, id);
  if (question?.questionState !== 'answered' || question.deleted) return;
  const answer = await write.db
    .selectFrom('comments')
    .select('id')
    .where('postId', '=', question.postId)
    .where('parentId', '=', id)
    .where('deleted', '=', false)
    .where((eb) => eb('endorsed', '=', true).or('authorId', '=', teacherId))
    .limit(1)
    .executeTakeFirst();
  if (!answer) await changeComment(write, id, { questionState: 'open' });
}

export const setQuestionState: Handlers['setQuestionState'] = ({
  transact,
  viewer,
  params,
  body,
}) =>
  transact(async (write) => {
    const { comment, standing } = await findComment(write.db, viewer.id, params.id);
    if (comment.deleted) refuse('notFound');
    if (comment.authorId !== viewer.id) refuse('forbidden');
    if (comment.kind !== 'question') refuse('invalid', 'This comment is not a question');
    requireOpen(standing);
    return changeComment(write, comment.id, { questionState: body.state });
  });

export const endorseReply: Handlers['endorseReply'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const { comment, standing } = await findComment(write.db, viewer.id, params.id);
    if (comment.deleted) refuse('notFound');
    requireTeacher(standing);
    requireOpen(standing);
    const questionId = comment.parentId ?? refuse('invalid', 'This comment is not a reply');

    const reply = await changeComment(write, comment.id, { endorsed: body.endorsed });
    if (body.endorsed) await answerQuestion(write, questionId);
    else await reopenIfUnanswered(write, questionId, standing.teacherId);
    const question = await commentById(write.db, questionId);
    return wholeList(viewer, question ? [reply, toComment(question)] : [reply]);
  });
