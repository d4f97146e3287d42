import type { Post, PostScope, Quote } from '@textbook/contract';
import { defineLocal, selectRecords, type Account } from '@/data';
import type { PostValues } from './postForm';

export interface PostDraft extends PostValues {
  /** Given at the first attempt to send, and the same for every later one. */
  id?: string;
}

/** Under the id of what they were begun from: a group's wall, or a book. */
export const postDrafts = defineLocal<PostDraft>('postDrafts');

export interface PostEdit extends PostValues {
  /** The post as the edit found it. Without that, it is taken as it is now. */
  opened?: Post;
  scope?: PostScope;
}

/** By post: changes to it that are not saved yet. */
export const postEdits = defineLocal<PostEdit>('postEdits');

export function blankDraft(groupIds: string[]): PostDraft {
  return { body: '', groupIds, materialIds: [], quote: null, schedule: null };
}

export function isBlank({ body, materialIds, quote }: PostValues): boolean {
  return body.trim() === '' && materialIds.length === 0 && quote === null;
}

/**
 * Drops a draft that did reach its walls, though the reply was lost. Left there, it could be
 * rewritten as the next post, and sending it would then replace this one.
 */
export function forgetIfPosted({ local, store }: Account, key: string): void {
  const draft = local.get(postDrafts, key);
  if (!draft?.id) return;
  const isOn = (groupId: string): boolean =>
    selectRecords(store.getState(), 'posts', groupId).some(
      ({ batchId, body }) => batchId === draft.id && body === draft.body.trim(),
    );
  if (draft.groupIds.length > 0 && draft.groupIds.every(isOn))
    local.set(postDrafts, key, undefined).catch(() => undefined);
}

/** Points a book's draft at a passage. The book is attached, so every group can open it. */
export function draftQuote(account: Account, quote: Quote, groupIds: string[]): Promise<void> {
  const { local } = account;
  const { materialId } = quote;
  forgetIfPosted(account, materialId);
  const draft = local.get(postDrafts, materialId) ?? blankDraft(groupIds);
  const materialIds = [...new Set([materialId, ...draft.materialIds])];
  return local.set(postDrafts, materialId, { ...draft, quote, materialIds });
}
