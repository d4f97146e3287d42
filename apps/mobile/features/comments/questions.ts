import type { Comment } from '@textbook/contract';
import { isDelivered, threadRows } from './threadRows';

/** A question with what came of it. */
export interface Question {
  question: Comment;
  /** Oldest first. */
  replies: Comment[];
  /** The endorsed reply, or else the teacher's first. A question that is open again has none. */
  answer?: Comment;
  /** When it was asked or last replied to. */
  activeAt: string;
}

/** The questions among a post's comments. `teacherIds` teach the group, or once did. */
export function questionsIn(
  comments: readonly Comment[],
  teacherIds: readonly string[],
): Question[] {
  if (!comments.some(({ kind }) => kind === 'question')) return [];
  const questions = new Map<string, Question>();
  for (const { comment, root } of threadRows(comments.filter(isDelivered))) {
    if (!comment || root?.kind !== 'question') continue;
    const found = questions.get(root.id) ?? { question: root, replies: [], activeAt: '' };
    questions.set(root.id, found);
    found.activeAt = comment.createdAt;
    if (comment !== root) found.replies.push(comment);
  }
  return [...questions.values()].map((found) => {
    const { question, replies } = found;
    const answer =
      replies.find(({ endorsed }) => endorsed) ??
      replies.find(({ authorId }) => teacherIds.includes(authorId ?? ''));
    return question.questionState === 'open' ? found : { ...found, answer };
  });
}

export const lastActiveFirst = (a: Question, b: Question): number =>
  a.activeAt < b.activeAt ? 1 : -1;
