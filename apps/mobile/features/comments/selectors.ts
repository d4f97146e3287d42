import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Comment } from '@textbook/contract';
import {
  selectByKey,
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
  selectRecord,
  selectTable,
  type AccountState,
  type OutboxEntry,
} from '@/data';
import { inOrder, isDelivered, isOpenQuestion } from './threadRows';

interface Tally {
  count: number;
  openQuestions: Comment[];
}

// A new comment changes one post's bucket, so only that post is counted again.
const tally = weakMapMemoize((bucket: Readonly<Record<string, Comment>>): Tally => {
  const comments = Object.values(bucket).filter(isDelivered);
  return { count: comments.length, openQuestions: comments.filter(isOpenQuestion) };
});

export function selectTally(state: AccountState, postId: string): Tally {
  return tally(selectByKey(state, 'comments', postId));
}

/** Across all groups, longest waiting first. */
export const selectOpenQuestions = createSelector(
  [(state: AccountState) => selectTable(state, 'comments')],
  (buckets) =>
    Object.values(buckets)
      .flatMap((bucket) => tally(bucket).openQuestions)
      .sort(inOrder),
);

/** The comment that an outbox entry is to create, if it is one. */
export const queuedComment = ({ kind, preview }: OutboxEntry): Comment | undefined =>
  kind === 'create' ? preview?.comments?.[0] : undefined;

/** Its post is gone, so no thread can show it. */
export function isStranded(state: AccountState, { postId, groupId }: Comment): boolean {
  const canKnow = selectRecord(state, 'groups', groupId)
    ? selectGroupIsWhole(state, groupId)
    : selectOwnRecordsAreWhole(state);
  return canKnow && !selectRecord(state, 'posts', postId, groupId);
}
