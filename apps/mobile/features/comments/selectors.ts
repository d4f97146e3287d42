import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Comment, Group, Member } from '@textbook/contract';
import type { Bucket } from '@textbook/replica';
import {
  selectByKey,
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
  selectRecord,
  selectTable,
  type AccountState,
  type OutboxEntry,
} from '@/data';
import { lastActiveFirst, questionsIn, type Question } from './questions';
import { inOrder, isDelivered, isOpenQuestion } from './threadRows';

interface Tally {
  count: number;
  openQuestions: Comment[];
  anyQuestion?: Comment;
}

// A new comment changes one post's bucket, so only that post is counted again.
const tally = weakMapMemoize((bucket: Bucket<Comment>): Tally => {
  const comments = Object.values(bucket).filter(isDelivered);
  const questions = comments.filter(({ kind }) => kind === 'question');
  return {
    count: comments.length,
    openQuestions: questions.filter(isOpenQuestion),
    anyQuestion: questions[0],
  };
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

const questionsOnPost = weakMapMemoize((bucket: Bucket<Comment>, teacherIds: string[]) =>
  questionsIn(Object.values(bucket), teacherIds),
);

const teachersOf = weakMapMemoize((group: Group, members: Bucket<Member>) => [
  group.teacherId,
  ...Object.values(members).flatMap(({ userId, taught }) => (taught ? userId : [])),
]);

const NO_QUESTIONS: Question[] = [];

/** A wall's questions, by latest activity. */
export const selectQuestions = createSelector(
  [
    (state: AccountState, groupId: string) => selectRecord(state, 'groups', groupId),
    (state: AccountState, groupId: string) => selectByKey(state, 'members', groupId),
    (state: AccountState, groupId: string) => selectByKey(state, 'posts', groupId),
    (state: AccountState) => selectTable(state, 'comments'),
  ],
  (group, members, posts, comments): Question[] => {
    if (!group) return NO_QUESTIONS;
    const teacherIds = teachersOf(group, members);
    return Object.keys(posts)
      .flatMap((id) => (comments[id] ? questionsOnPost(comments[id], teacherIds) : []))
      .sort(lastActiveFirst);
  },
);

/** The groups that have a question. */
export const selectAskingGroupIds = createSelector(
  [(state: AccountState) => selectTable(state, 'comments')],
  (buckets): ReadonlySet<string> =>
    new Set(Object.values(buckets).flatMap((bucket) => tally(bucket).anyQuestion?.groupId ?? [])),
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
