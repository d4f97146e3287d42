import type { Comment, ErrorCode, Group, Post } from '@textbook/contract';
import { isDelivered } from './threadRows';

/** What the server would refuse a comment with, so that the app can say so first. */
export function commentBarrier(group: Group, post: Post): ErrorCode | null {
  if (group.archived) return 'groupArchived';
  if (group.teaches) return null;
  if (group.muted) return 'muted';
  return post.commentsClosed ? 'commentsClosed' : null;
}

type Power = 'endorse' | 'close' | 'reopen' | 'report' | 'moderate' | 'delete';

/** What a user may do to a comment, given the top-level comment that it is or belongs to. */
export function powersOver(
  userId: string,
  group: Group,
  comment: Comment,
  root: Comment | null,
): Record<Power, boolean> {
  const delivered = isDelivered(comment);
  const own = comment.authorId === userId;
  const teaches = delivered && group.teaches;
  // An archived wall takes nothing new, but what is wrong on it can still be put right.
  const live = delivered && !group.archived;
  return {
    endorse: live && teaches && !own && comment.parentId !== null && root?.kind === 'question',
    close: live && own && comment.questionState === 'open',
    reopen:
      live &&
      own &&
      !group.muted &&
      comment.questionState !== null &&
      comment.questionState !== 'open',
    report: delivered && !own && !teaches && comment.authorId !== group.teacherId,
    moderate: teaches && !own,
    delete: own || teaches,
  };
}
