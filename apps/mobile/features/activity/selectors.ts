import { createSelector } from '@reduxjs/toolkit';
import { joinSpans, spansCover, type Member } from '@textbook/contract';
import {
  selectByKey,
  selectOwnRecordsAreWhole,
  selectRecord,
  selectTable,
  useAccountState,
  type Account,
  type AccountState,
} from '@/data';
import {
  anyIsOpen,
  markCommentsRead,
  selectDiscussions,
  selectReports,
  selectWholeGroups,
  type Discussion,
} from '@/features/comments';
import { entriesOf, joinEntryOf, requestEntriesOf, type CommentEntry, type Entry } from './entries';

/** By group that the user teaches: who is in it, the latest to join first. */
const selectMembers = createSelector(
  [selectWholeGroups, (state: AccountState) => selectTable(state, 'members')],
  (groups, members) =>
    Object.values(groups)
      .filter(({ teaches, archived }) => teaches && !archived)
      .map((group) => ({
        group,
        members: Object.values(members[group.id] ?? {})
          .filter(({ status, displayName }) => status === 'active' && displayName !== '')
          .sort((a, b) => ((a.joinedAt ?? '') < (b.joinedAt ?? '') ? 1 : -1)),
      })),
);

/** By group: who has joined since its teacher last looked. */
export const selectNewMembers = createSelector(
  [
    selectMembers,
    (state: AccountState) => selectByKey(state, 'readMarks'),
    selectOwnRecordsAreWhole,
  ],
  (taught, marks, knowsMarks): Readonly<Record<string, Member[]>> =>
    Object.fromEntries(
      (knowsMarks ? taught : []).map(({ group, members }) => [
        group.id,
        members.filter(
          ({ joinedStamp = '' }) =>
            joinedStamp > group.joinedStamp &&
            !spansCover(marks[group.id]?.spans ?? [], joinedStamp),
        ),
      ]),
    ),
);

export async function markMembersSeen(account: Account, groupIds: string[]): Promise<void> {
  const state = account.store.getState();
  const marks = groupIds.flatMap((id) => {
    const stamps = (selectNewMembers(state)[id] ?? []).flatMap((one) => one.joinedStamp ?? []);
    const [from, to] = [selectRecord(state, 'groups', id)?.joinedStamp, stamps.sort().at(-1)];
    return from && to ? { id, spans: joinSpans([[from, to]]) } : [];
  });
  if (marks.length > 0) await account.save('readMarks', ...marks);
}

/** Every comment and new member, in all groups. Posts count as seen only when they have been. */
export async function markAllRead(account: Account): Promise<void> {
  const state = account.store.getState();
  const unread = [...selectDiscussions(state).values()].flatMap((one) => one.unread);
  await markCommentsRead(account, unread);
  await markMembersSeen(account, Object.keys(selectNewMembers(state)));
}

const unreadEntriesOf = (discussions: Discussion[]): CommentEntry[] =>
  discussions
    .filter(({ unread }) => unread.length > 0)
    .flatMap(entriesOf)
    .filter(({ unread }) => unread);

/** Far cheaper than the whole list, which only its screen needs. */
const selectUnreadEntries = createSelector([selectDiscussions], (discussions) =>
  unreadEntriesOf([...discussions.values()]),
);

/** Those in groups that the user does not teach. The tab bar needs no others, and a start waits for it. */
export const selectUnreadReplies = createSelector([selectDiscussions], (discussions) =>
  unreadEntriesOf([...discussions.values()].filter(({ group }) => !group.teaches)),
);

/** Former teachers who ask for their group back. */
export const selectRequests = createSelector([selectMembers], (taught) =>
  taught.flatMap(({ group, members }) => requestEntriesOf(group, members)),
);

/** All that has happened for the user, in no order. */
export const selectEntries = createSelector(
  [selectDiscussions, selectMembers, selectNewMembers, selectRequests],
  (discussions, taught, unseen, requests): Entry[] => [
    ...requests,
    ...[...discussions.values()].flatMap(entriesOf),
    ...taught.flatMap(({ group, members }) => joinEntryOf(group, members, unseen[group.id] ?? [])),
  ],
);

const selectAnyUnread = (state: AccountState): boolean =>
  [...selectDiscussions(state).values()].some(({ unread }) => unread.length > 0) ||
  Object.values(selectNewMembers(state)).some(({ length }) => length > 0);

/** Whether `markAllRead` has anything to do. Classmates' comments count, though none is listed. */
export const useAnyUnread = (): boolean => useAccountState(selectAnyUnread);

const selectActivityCount = createSelector(
  [selectUnreadEntries, selectNewMembers, selectReports, selectRequests],
  (entries, newMembers, reports, requests) =>
    entries.length +
    requests.length +
    Object.values(newMembers).filter(({ length }) => length > 0).length +
    [...reports.values()].filter(anyIsOpen).length,
);

/** How many entries of the activity list are unread, open reports included. */
export const useActivityCount = (): number => useAccountState(selectActivityCount);
