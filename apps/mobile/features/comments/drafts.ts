import type { Comment, Quote } from '@textbook/contract';
import { useEffect } from 'react';
import { defineLocal, selectRecord, useAccount, useLocal, type Account } from '@/data';

export interface CommentDraft {
  body: string;
  kind: Comment['kind'];
  quote: Quote | null;
}

export const emptyDraft: CommentDraft = { body: '', kind: 'comment', quote: null };

/** Under the id of what they answer: a post, or a comment on it. */
export const commentDrafts = defineLocal<CommentDraft>('commentDrafts');

/** By post: the comment that its box is replying to. */
export const replyTargets = defineLocal<string>('replyTargets');

type Target = Pick<Comment, 'postId' | 'parentId'>;

/** A reply's draft waits under its comment. With that deleted, it moves to the post's own box. */
async function rescueReply(
  { local, store }: Account,
  postId: string,
  parentId: string,
): Promise<void> {
  const reply = local.get(commentDrafts, parentId);
  if (!reply || selectRecord(store.getState(), 'comments', parentId, postId)) return;
  const typed = local.get(commentDrafts, postId) ?? emptyDraft;
  await local.set(commentDrafts, postId, { ...typed, body: `${reply.body}\n${typed.body}`.trim() });
  await local.set(commentDrafts, parentId, undefined);
}

/** Points a post's box at a comment, or back at the post. */
export async function writeAt(account: Account, { postId, parentId }: Target): Promise<void> {
  const left = account.local.get(replyTargets, postId);
  await Promise.all([
    account.local.set(replyTargets, postId, parentId ?? undefined),
    left && left !== parentId && rescueReply(account, postId, left),
  ]);
}

/** Ends a reply with nothing typed, so that a later comment is not sent as that reply. */
function dropIdleTarget({ local }: Account, postId: string, parentId: string): void {
  if (local.get(replyTargets, postId) !== parentId) return;
  if (local.get(commentDrafts, parentId)?.body.trim()) return;
  local.set(replyTargets, postId, undefined).catch(() => undefined);
}

/** The comment that a post's box is replying to. It outlasts the box only once something is typed. */
export function useReplyTarget(postId: string): string | null {
  const account = useAccount();
  const parentId = useLocal(replyTargets, postId) ?? null;
  useEffect(() => {
    if (parentId) return () => dropIdleTarget(account, postId, parentId);
  }, [account, postId, parentId]);
  return parentId;
}

/** Turns a post's box into a question about a passage, keeping what was typed there. */
export async function startQuestion(account: Account, postId: string, quote: Quote): Promise<void> {
  const { body } = account.local.get(commentDrafts, postId) ?? emptyDraft;
  await Promise.all([
    account.local.set(commentDrafts, postId, { body, kind: 'question', quote }),
    writeAt(account, { postId, parentId: null }),
  ]);
}

/** Puts an unsent comment back in its box, before anything typed there since. */
export async function reopenDraft(account: Account, comment: CommentDraft & Target): Promise<void> {
  const key = comment.parentId ?? comment.postId;
  const typed = account.local.get(commentDrafts, key) ?? emptyDraft;
  await Promise.all([
    account.local.set(commentDrafts, key, {
      body: `${comment.body}\n${typed.body}`.trim(),
      kind: comment.kind,
      quote: comment.quote ?? typed.quote,
    }),
    writeAt(account, comment),
  ]);
}

/** Rescues the drafts of replies to deleted comments, whether or not their thread is open. */
export function ReplyDraftWatcher(): null {
  const account = useAccount();
  // A box that was open when the app was killed could not clear up after itself.
  useEffect(() => {
    for (const [postId, parentId] of Object.entries(account.local.all(replyTargets))) {
      dropIdleTarget(account, postId, parentId);
    }
  }, [account]);
  useEffect(
    () =>
      account.onChanges(({ comments = [] }) => {
        for (const { id, postId, deleted } of comments) {
          // A reply that is in its box stays there.
          if (!deleted || account.local.get(replyTargets, postId) === id) continue;
          // On a full disk the text still moves in memory.
          rescueReply(account, postId, id).catch(() => undefined);
        }
      }),
    [account],
  );
  return null;
}
