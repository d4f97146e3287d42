import type { Post, PostScope, Quote } from '@textbook/contract';
import { defineLocal, selectRecord, selectRecords, type Account } from '@/data';
import { suggestedDue, type PostValues } from './postForm';

export interface PostDraft extends PostValues {
  /** Given at the first attempt to send, and the same for every later one. */
  id?: string;
}

/** Under the id of what they were begun from: a group's wall, a book, or a post that is reused. */
export const postDrafts = defineLocal<PostDraft>('postDrafts');

export interface PostEdit extends PostValues {
  /** The post as the edit found it. Without that, it is taken as it is now. */
  opened?: Post;
  scope?: PostScope;
}

/** By post: changes to it that are not saved yet. */
export const postEdits = defineLocal<PostEdit>('postEdits');

export function blankDraft(groupIds: string[]): PostDraft {
  return {
    title: '',
    body: '',
    groupIds,
    materialIds: [],
    quote: null,
    schedule: null,
    due: null,
    maxScore: null,
  };
}

export function isBlank({ title, body, materialIds, quote }: PostValues): boolean {
  return `${title}${body}`.trim() === '' && materialIds.length === 0 && quote === null;
}

/**
 * Drops a draft that did reach its walls, though the reply was lost. Left there, it could be
 * rewritten as the next post, and sending it would then replace this one.
 */
export function forgetIfPosted({ local, store }: Account, key: string): void {
  const draft = local.get(postDrafts, key);
  if (!draft?.id) return;
  const { title, body } = { ...blankDraft([]), ...draft };
  const isOn = (groupId: string): boolean =>
    selectRecords(store.getState(), 'posts', groupId).some(
      (post) =>
        post.batchId === draft.id && post.title === title.trim() && post.body === body.trim(),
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

/**
 * Begins a new post like this one, for groups yet to be chosen, unless one was begun already.
 * Materials that the teacher can no longer share are left out.
 */
export async function draftReuse(account: Account, post: Post): Promise<void> {
  const { local, store, userId, clock } = account;
  forgetIfPosted(account, post.id);
  if (local.get(postDrafts, post.id)) return;
  const state = store.getState();
  function isUsable(id: string): boolean {
    const material = selectRecord(state, 'materials', id);
    return material?.ownerId === userId || (material?.groupIds.includes(post.groupId) ?? false);
  }
  const assessment = selectRecord(state, 'assessments', post.assessmentId ?? '', post.groupId);
  await local.set(postDrafts, post.id, {
    ...blankDraft([]),
    title: post.title,
    body: post.body,
    materialIds: post.materialIds.filter(isUsable),
    quote: post.quote && isUsable(post.quote.materialId) ? post.quote : null,
    due: post.dueAt === null ? null : suggestedDue(clock.now()),
    maxScore: assessment ? String(assessment.maxScore) : null,
  });
}
