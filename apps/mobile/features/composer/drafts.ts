import type { Quote } from '@textbook/contract';
import { defineLocal, type Account } from '@/data';
import type { PostValues } from './postForm';

export interface PostDraft extends PostValues {
  /** Given at the first attempt to send, and the same for every later one. */
  id?: string;
}

/** Under the id of what they were begun from: a group's wall, or a book. */
export const postDrafts = defineLocal<PostDraft>('postDrafts');

export function blankDraft(groupIds: string[]): PostDraft {
  return { body: '', groupIds, materialIds: [], quote: null, schedule: null };
}

export function isBlank({ body, materialIds, quote }: PostValues): boolean {
  return body.trim() === '' && materialIds.length === 0 && quote === null;
}

/** Points a book's draft at a passage. The book is attached, so every group can open it. */
export function draftQuote({ local }: Account, quote: Quote, groupIds: string[]): Promise<void> {
  const { materialId } = quote;
  const draft = local.get(postDrafts, materialId) ?? blankDraft(groupIds);
  const materialIds = [...new Set([materialId, ...draft.materialIds])];
  return local.set(postDrafts, materialId, { ...draft, quote, materialIds });
}
