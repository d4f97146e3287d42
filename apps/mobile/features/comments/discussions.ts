import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Comment, Group, Span } from '@textbook/contract';
import type { Bucket } from '@textbook/replica';
import { shallowEqual } from 'react-redux';
import {
  selectByKey,
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
  selectRecords,
  selectTable,
  type Account,
  type AccountState,
} from '@/data';
import { isUnread, spansAfter, spansAfterEach, type Reading } from './unread';

/** A post's comments, with those that the user has yet to read. */
export interface Discussion extends Reading {
  postId: string;
  unread: readonly Comment[];
}

const NO_SPANS: Span[] = [];
const NO_COMMENTS: Comment[] = [];

/** The store holds one user: its own. */
export const selectUserId = (state: AccountState): string =>
  selectRecords(state, 'users')[0]?.id ?? '';

/** The groups that the device holds whole. The others have no counts yet. */
export const selectWholeGroups = lruMemoize(
  (state: AccountState): Bucket<Group> =>
    Object.fromEntries(
      Object.entries(selectByKey(state, 'groups')).filter(([id]) => selectGroupIsWhole(state, id)),
    ),
  { resultEqualityCheck: shallowEqual },
);

/** A new comment or read mark changes one post, so only that one is gone through again. */
const discussions = new WeakMap<Bucket<Comment>, Discussion>();

function discussionOf(postId: string, reading: Reading): Discussion {
  const held = discussions.get(reading.comments);
  if (held?.postId === postId && held.group === reading.group && held.spans === reading.spans) {
    return held;
  }
  const unread = Object.values(reading.comments).filter((comment) => isUnread(reading, comment));
  const discussion = { ...reading, postId, unread: unread.length > 0 ? unread : NO_COMMENTS };
  discussions.set(reading.comments, discussion);
  return discussion;
}

/** By post, in the groups that are not archived. Empty until the user's read marks have arrived. */
export const selectDiscussions = createSelector(
  [
    selectWholeGroups,
    (state: AccountState) => selectTable(state, 'posts'),
    (state: AccountState) => selectTable(state, 'comments'),
    (state: AccountState) => selectByKey(state, 'readMarks'),
    selectUserId,
    selectOwnRecordsAreWhole,
  ],
  (groups, posts, table, marks, userId, knowsMarks): ReadonlyMap<string, Discussion> => {
    const found = new Map<string, Discussion>();
    for (const group of Object.values(groups)) {
      if (!knowsMarks || group.archived) continue;
      for (const postId in posts[group.id]) {
        const comments = table[postId];
        if (!comments) continue;
        const spans = marks[postId]?.spans ?? NO_SPANS;
        found.set(postId, discussionOf(postId, { comments, group, userId, spans }));
      }
    }
    return found;
  },
);

export function selectUnreadComments(state: AccountState, postId: string): readonly Comment[] {
  return selectDiscussions(state).get(postId)?.unread ?? NO_COMMENTS;
}

/** Marks those of the comments as read that are not yet, on all the user's devices. */
export async function markCommentsRead(account: Account, seen: readonly Comment[]): Promise<void> {
  const state = account.store.getState();
  // While it catches up, a device can hold a new comment and lack the one before.
  const after = state.sync.status === 'connecting' ? spansAfterEach : spansAfter;
  const ids = new Set(seen.map(({ id }) => id));
  const marks = [...new Set(seen.map(({ postId }) => postId))].flatMap((id) => {
    const discussion = selectDiscussions(state).get(id);
    const read = discussion?.unread.filter((comment) => ids.has(comment.id)) ?? [];
    return discussion && read.length > 0 ? { id, spans: after(discussion, read) } : [];
  });
  if (marks.length > 0) await account.save('readMarks', ...marks);
}
