import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Comment, Group, Post } from '@textbook/contract';
import {
  selectByKey,
  selectOwnRecordsAreWhole,
  selectRecords,
  selectTable,
  type AccountState,
} from '@/data';
import { selectOpenQuestions, selectUserId, selectWholeGroups } from '@/features/comments';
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

/** What those who are still in the group are waiting for this teacher to answer. */
export const selectQuestionsToAnswer = createSelector(
  [selectOpenQuestions, selectWholeGroups, (state: AccountState) => selectTable(state, 'members')],
  (questions, groups, members): Comment[] =>
    questions.filter(({ groupId, authorId }) => {
      const group = groups[groupId];
      return (
        group?.teaches && !group.archived && members[groupId]?.[authorId ?? '']?.status === 'active'
      );
    }),
);

export const selectUnreadPostCounts = createSelector(
  [
    selectWholeGroups,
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
