import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { refuse } from '../../refusal';
import { requireOpen, requireTeacher } from '../groups';
import { commentById, comments, toComment } from './collections';

/** A question that its asker has closed stays closed. */
export async function answerQuestion(write: Write, id: string): Promise<void> {
  const question = await commentById(write.db, id);
  if (question?.questionState !== 'open' || question.deleted) return;
  await comments.update(write, question, { questionState: 'answered' });
}

export async function reopenIfUnanswered(write: Write, id: string): Promise<void> {
  const question = await commentById(write.db, id);
  if (question?.questionState !== 'answered' || question.deleted) return;
  const teachers = write.db
    .selectFrom('memberships')
    .select('userId')
    .where('groupId', '=', question.groupId)
    .where((eb) => eb.or({ teaches: true, taught: true }));
  const answer = await write.db
    .selectFrom('comments')
    .select('id')
    .where('postId', '=', question.postId)
    .where('parentId', '=', id)
    .where('deleted', '=', false)
    .where((eb) => eb('endorsed', '=', true).or('authorId', 'in', teachers))
    .limit(1)
    .executeTakeFirst();
  if (!answer) await comments.update(write, question, { questionState: 'open' });
}

export const setQuestionState: Handlers['setQuestionState'] = ({
  transact,
  viewer,
  params,
  body,
}) =>
  transact(async (write) => {
    const { row: comment, standing } = await comments.find(write.db, viewer.id, params.id);
    if (comment.deleted) refuse('notFound');
    if (comment.authorId !== viewer.id) refuse('forbidden');
    if (comment.kind !== 'question') refuse('invalid', 'This comment is not a question');
    requireOpen(standing);
    if (standing.muted && body.state === 'open') refuse('muted');
    return toComment(await comments.update(write, comment, { questionState: body.state }));
  });

export const endorseReply: Handlers['endorseReply'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const { row: comment, standing } = await comments.find(write.db, viewer.id, params.id);
    if (comment.deleted) refuse('notFound');
    requireTeacher(standing);
    requireOpen(standing);
    const questionId = comment.parentId ?? refuse('invalid', 'This comment is not a reply');

    const reply = await comments.update(write, comment, { endorsed: body.endorsed });
    if (body.endorsed) await answerQuestion(write, questionId);
    else await reopenIfUnanswered(write, questionId);
    const question = await commentById(write.db, questionId);
    return wholeList(viewer, (question ? [reply, question] : [reply]).map(toComment));
  });
