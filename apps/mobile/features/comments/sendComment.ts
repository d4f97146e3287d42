import type { Comment, Post } from '@textbook/contract';
import type { Account } from '@/data';
import { commentDrafts, writeAt, type CommentDraft } from './drafts';

interface Sending extends CommentDraft {
  id: string;
  post: Post;
  parentId: string | null;
}

/** Moves a draft to the outbox. If the device cannot save it there, it is a draft again. */
export async function sendComment(account: Account, sending: Sending): Promise<void> {
  const { id, post, parentId, ...draft } = sending;
  const comment: Comment = {
    ...draft,
    id,
    parentId,
    postId: post.id,
    groupId: post.groupId,
    authorId: account.userId,
    createdAt: account.clock.editTime(),
    createdStamp: null,
    questionState: draft.kind === 'question' ? 'open' : null,
    endorsed: false,
    stamp: '',
    deleted: false,
  };
  const key = parentId ?? post.id;
  const queued = account.outbox.add({
    id,
    kind: 'create',
    lane: post.id,
    route: 'addComment',
    params: { id: post.id },
    body: { ...draft, id, parentId },
    preview: { comments: [comment] },
  });
  try {
    await Promise.all([
      queued,
      account.local.set(commentDrafts, key, undefined),
      writeAt(account, { postId: post.id, parentId: null }),
    ]);
  } catch (error) {
    await queued.catch(() => account.local.set(commentDrafts, key, draft));
    throw error;
  }
}

/** Replaces a queued comment with its deletion, since an attempt may have got through unanswered. */
export function withdrawComment({ outbox }: Account, comment: Comment): Promise<void> {
  const { id, postId } = comment;
  return outbox.add({
    id,
    kind: 'edit',
    lane: postId,
    route: 'deleteComment',
    params: { id },
    preview: { comments: [{ ...comment, body: '', quote: null, deleted: true }] },
  });
}
