import type { Comment, ErrorCode, Group, Post } from '@textbook/contract';
import { isDelivered } from './threadRows';

/** What the server would refuse a comment with, so that the app can say so first. */
export function commentBarrier(group: Group, post: Post): ErrorCode | null {
  if (group.archived) return 'groupArchived';
  if (group.teaches) return null;
  if (group.muted) return 'muted';
  return post.commentsClosed ? 'commentsClosed' : null;
}

type Power = 'endorse' | 'close' | 'reopen' | 'moderate' | 'delete';

/** What a user may do to a comment, given the top-level comment that it is or belongs to. */
export function powersOver(
  userId: string,
  group: Group,
  comment: Comment,
  root: Comment | null,
): Record<Power, boolean> {
  const live = isDelivered(comment) && !group.archived;
  const own = live && comment.authorId === userId;
  const teaches = live && group.teaches;
  return {
    endorse: teaches && !own && comment.parentId !== null && root?.kind === 'question',
    close: own && comment.questionState === 'open',
    reopen:
      own && !group.muted && comment.questionState !== null && comment.questionState !== 'open',
    moderate: teaches && !own,
    delete: own || teaches || !isDelivered(comment),
  };
}
