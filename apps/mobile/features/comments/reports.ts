import { createSelector } from '@reduxjs/toolkit';
import type { Comment, Report } from '@textbook/contract';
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
    const byComment = new Map<string, Reports>();
    for (const report of [...reports].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))) {
      if (!byComment.get(report.commentId)?.push(report)) byComment.set(report.commentId, [report]);
    }
    return byComment;
  },
);

export const anyIsOpen = (reports: readonly Report[] = []): boolean =>
  reports.some(({ open }) => open);
