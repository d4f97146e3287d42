import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Message, Thread } from '@textbook/contract';
import { useMemo } from 'react';
import {
  defineLocal,
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
  selectRecords,
  selectTable,
  useAccount,
  useAccountState,
  useAllRecords,
  type AccountState,
} from '@/data';
import { selectCorrespondents } from '@/features/people';
import { contactsOf, type Contact } from './contacts';
import { digestOf, type Digest } from './threads';

/** Unsent text, by thread. */
export const drafts = defineLocal<string>('messageDrafts');

/** The threads that the user is looking at. */
export const onScreen = defineLocal<true>('threadsOnScreen', { volatile: true });

export interface ThreadSummary extends Digest {
  thread: Thread;
}

/** Worked out again only for a thread whose messages changed. */
export const summaryOf = weakMapMemoize(
  (
    thread: Thread,
    messages: Readonly<Record<string, Message>> | undefined,
    userId: string,
  ): ThreadSummary => ({ thread, ...digestOf(Object.values(messages ?? {}), userId) }),
);

const activeAt = ({ thread, last }: ThreadSummary): string =>
  last?.createdAt ?? thread.lastMessageAt;

const selectSummaries = createSelector(
  [
    (state: AccountState) => selectRecords(state, 'threads'),
    (state: AccountState) => selectTable(state, 'messages'),
    (_: AccountState, userId: string) => userId,
    selectOwnRecordsAreWhole,
  ],
  (threads, messages, userId, whole) =>
    (whole ? threads : [])
      .map((thread) => summaryOf(thread, messages[thread.id], userId))
      .sort((a, b) => (activeAt(a) < activeAt(b) ? 1 : -1)),
);

/** Every thread, latest first. None until the device has all messages, and can count them. */
export function useThreadSummaries(): ThreadSummary[] {
  const { userId } = useAccount();
  return useAccountState((state) => selectSummaries(state, userId));
}

export function useUnreadCount(): number {
  const { userId } = useAccount();
  return useAccountState((state) =>
    selectSummaries(state, userId).reduce((count, { unread }) => count + unread.length, 0),
  );
}

export function useContacts(): ReadonlyMap<string, Contact> {
  const groups = useAllRecords('groups');
  const members = useAllRecords('members');
  const people = useAccountState(selectCorrespondents);
  return useMemo(() => contactsOf(groups, members, people), [groups, members, people]);
}

/** False while the user teaches a group whose members the device lacks, such as an archived one. */
export const useKnowsAllContacts = (): boolean =>
  useAccountState((state) =>
    selectRecords(state, 'groups').every(
      ({ id, teaches }) => !teaches || selectGroupIsWhole(state, id),
    ),
  );
