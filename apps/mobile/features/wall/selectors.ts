import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { Comment, Group, Post } from '@textbook/contract';
import { shallowEqual } from 'react-redux';
import {
  selectByKey,
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
  selectRecords,
  selectTable,
  type AccountState,
} from '@/data';
import { selectOpenQuestions } from '@/features/comments';
import { arrangeFeed, isUnread, type Feed } from './feed';

const feedOf = weakMapMemoize(arrangeFeed);

export function selectFeed(state: AccountState, groupId: string): Feed {
  return feedOf(selectRecords(state, 'posts', groupId));
}

/** What was seen is among the account's own records. */
export function selectIsUnread(state: AccountState, group: Group, post: Post): boolean {
  return (
    selectOwnRecordsAreWhole(state) &&
    isUnread(post, group, selectUserId(state), selectByKey(state, 'postViews'))
  );
}

/** The store holds one user: its own. */
const selectUserId = (state: AccountState): string => selectRecords(state, 'users')[0]?.id ?? '';

/** The groups that the device holds whole. The others have no counts yet. */
const selectGroups = lruMemoize(
  (state: AccountState): Readonly<Record<string, Group>> =>
    Object.fromEntries(
      Object.entries(selectByKey(state, 'groups')).filter(([id]) => selectGroupIsWhole(state, id)),
    ),
  { resultEqualityCheck: shallowEqual },
);

/** What those who are still in the group are waiting for this teacher to answer. */
export const selectQuestionsToAnswer = createSelector(
  [selectOpenQuestions, selectGroups, (state: AccountState) => selectTable(state, 'members')],
  (questions, groups, members): Comment[] =>
    questions.filter(({ groupId, authorId }) => {
      const group = groups[groupId];
      return (
        group?.teaches && !group.archived && members[groupId]?.[authorId ?? '']?.status === 'active'
      );
    }),
);

const selectUnreadCounts = createSelector(
  [
    selectGroups,
    (state: AccountState) => selectTable(state, 'posts'),
    (state: AccountState) => selectByKey(state, 'postViews'),
    selectUserId,
    selectOwnRecordsAreWhole,
  ],
  (groups, posts, views, userId, knowsViews): Record<string, number> =>
    Object.fromEntries(
      Object.values(knowsViews ? groups : {}).map((group) => [
        group.id,
        Object.values(posts[group.id] ?? {}).filter((post) => isUnread(post, group, userId, views))
          .length,
      ]),
    ),
);

/** By group, what waits for the user: unread posts, or open questions where they teach. */
export const selectWaiting = createSelector(
  [selectUnreadCounts, selectQuestionsToAnswer],
  (unread, questions): Readonly<Record<string, number>> => {
    const waiting = { ...unread };
    for (const { groupId } of questions) waiting[groupId] = (waiting[groupId] ?? 0) + 1;
    return waiting;
  },
);

export function selectWaitingTotal(state: AccountState): number {
  return Object.values(selectWaiting(state)).reduce((total, count) => total + count, 0);
}
