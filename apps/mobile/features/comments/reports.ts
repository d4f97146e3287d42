import { createSelector } from '@reduxjs/toolkit';
import { compareText, groupBy, type Comment, type Report } from '@textbook/contract';
import { defineLocal, selectAllRecords, type Account, type AccountState } from '@/data';

/** By comment: that the user reported it. The server tells nobody but the teacher. */
export const ownReports = defineLocal<true>('ownReports');

/** It waits for a connection like a comment, and counts even if the comment is deleted meanwhile. */
export async function reportComment({ outbox, local }: Account, { id }: Comment): Promise<void> {
  await outbox.add({
    id: `report/${id}`,
    kind: 'edit',
    lane: 'reports',
    route: 'reportComment',
    params: { id },
  });
  await local.set(ownReports, id, true);
}

/** The reports on one comment, newest first. */
export type Reports = [Report, ...Report[]];

/** By comment, the one that was last reported first. */
export const selectReports = createSelector(
  [(state: AccountState) => selectAllRecords(state, 'reports')],
  (reports): ReadonlyMap<string, Reports> => {
    const newestFirst = [...reports].sort((a, b) => compareText(b.createdAt, a.createdAt));
    return groupBy(newestFirst, ({ commentId }) => commentId);
  },
);

export const anyIsOpen = (reports: readonly Report[] = []): boolean =>
  reports.some(({ open }) => open);
