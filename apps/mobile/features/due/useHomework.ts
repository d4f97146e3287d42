import { useFocusEffect } from '@react-navigation/native';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { Post } from '@textbook/contract';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
  selectRecords,
  selectTable,
  useAccount,
  useAccountState,
  useRecords,
  useRecordsByKey,
  type AccountState,
} from '@/data';
import { hasDueDate, progressOf, type DuePost, type Homework, type Progress } from './agenda';

/** Whose homework: what the user has set, or has been set. */
export type Side = 'teacher' | 'member';

/** Until the ticks have come, all would look overdue. */
const selectCurrentGroups = lruMemoize(
  (state: AccountState) =>
    selectRecords(state, 'groups').filter(
      ({ id, archived }) =>
        !archived && selectOwnRecordsAreWhole(state) && selectGroupIsWhole(state, id),
    ),
  { resultEqualityCheck: shallowEqual },
);

/** A wall is read again only when it has changed. */
const dueOn = weakMapMemoize((wall: Readonly<Record<string, Post>> = {}) =>
  Object.values(wall)
    .filter(hasDueDate)
    .filter(({ scheduledFor }) => scheduledFor === null),
);

const soonestFirst = ({ post: a }: Homework, { post: b }: Homework): number =>
  (a.dueAt === b.dueAt ? a.id < b.id : a.dueAt < b.dueAt) ? -1 : 1;

const selectHomework = createSelector(
  [selectCurrentGroups, (state: AccountState) => selectTable(state, 'posts')],
  (groups, walls): Record<Side, Homework[]> => {
    const all = groups
      .flatMap((group) => dueOn(walls[group.id]).map((post) => ({ post, group })))
      .sort(soonestFirst);
    return {
      teacher: all.filter(({ group }) => group.teaches),
      member: all.filter(({ group }) => !group.teaches && group.asksToTeach === undefined),
    };
  },
);

/** Of the groups that are not archived, soonest first. */
export const useHomework = (): Record<Side, Homework[]> => useAccountState(selectHomework);

export function useProgress(post: DuePost): Progress {
  const members = useRecords('members', post.groupId);
  return progressOf(post, members, useRecordsByKey('completions', post.id));
}

/** A time before this visit to the screen, and after the previous one. */
export function useVisitStart(): string {
  const { clock } = useAccount();
  const [start, setStart] = useState(() => clock.now().toISOString());
  // Set on leaving, so that coming back costs no render.
  useFocusEffect(useCallback(() => () => setStart(clock.now().toISOString()), [clock]));
  return start;
}
