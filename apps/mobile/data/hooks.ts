import type { CollectionName, RecordOf, User } from '@textbook/contract';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { reportCrash } from '@/platform/crashReports';
import { selectLocal, type Local } from './localValues';
import type { OutboxEntry } from './outbox/entry';
import { useAccount } from './providers';
import {
  selectAllRecords,
  selectByKey,
  selectRecord,
  selectRecords,
  type ParentOf,
} from './records/selectors';
import type { Bucket } from '@textbook/replica';
import {
  selectCurrentRecordsAreWhole,
  selectGradebookIsWhole,
  selectGroupIsWhole,
  selectOwnRecordsAreWhole,
} from './records/wholeness';
import type { AccountState, SyncState } from './store';

export const useAccountState = useSelector.withTypes<AccountState>();

/** Live records, in no order. The array is the same until one of them changes. */
export function useRecords<Name extends CollectionName>(
  name: Name,
  ...parent: ParentOf<Name>
): readonly RecordOf<Name>[] {
  return useAccountState((state) => selectRecords(state, name, ...parent));
}

/** The same by key: `id`, but `userId` for members and `studentId` for grades. */
export function useRecordsByKey<Name extends CollectionName>(
  name: Name,
  ...parent: ParentOf<Name>
): Bucket<RecordOf<Name>> {
  return useAccountState((state) => selectByKey(state, name, ...parent));
}

/** Across all parents. */
export function useAllRecords<Name extends CollectionName>(name: Name): readonly RecordOf<Name>[] {
  return useAccountState((state) => selectAllRecords(state, name));
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  key: string,
  parent?: string,
): RecordOf<Name> | undefined {
  return useAccountState((state) => selectRecord(state, name, key, parent));
}

export function useMe(): User {
  const me = useRecord('users', useAccount().userId);
  if (!me) throw new Error('The signed-in user is missing from the store');
  return me;
}

/** The queued write with this id, until the server has it. */
export function useDelivery(id: string): OutboxEntry | undefined {
  return useAccountState(({ outbox }) => outbox.find((entry) => entry.id === id));
}

/** `syncedAt` is when it was last up to date. */
export function useSync(): SyncState {
  return useAccountState(({ sync }) => sync);
}

/** Whether the device is connected and has caught up. */
export const useIsLive = (): boolean => useAccountState(({ sync }) => sync.status === 'live');

export const useOwnRecordsAreWhole = (): boolean => useAccountState(selectOwnRecordsAreWhole);

export const useCurrentRecordsAreWhole = (): boolean =>
  useAccountState(selectCurrentRecordsAreWhole);

/** Whether the device holds all of a group. If it is archived, asking has it fetched and kept. */
export function useGroupIsWhole(groupId: string): boolean {
  const { openGroup } = useAccount();
  const exists = useRecord('groups', groupId) !== undefined;
  useEffect(() => {
    if (exists) openGroup(groupId);
  }, [openGroup, groupId, exists]);
  return useAccountState((state) => selectGroupIsWhole(state, groupId));
}

/** The same for figures and exports: also false if a record of it needs a newer app. */
export function useGradebookIsWhole(groupId: string): boolean {
  useGroupIsWhole(groupId);
  return useAccountState((state) => selectGradebookIsWhole(state, groupId));
}

/** Whether the store has all of a thread. Asking loads what a start left on disk. */
export function useThreadIsWhole(threadId: string): boolean {
  const { loadThread } = useAccount();
  const partly = useAccountState(({ sync }) => sync.partlyLoadedThreads.has(threadId));
  useEffect(() => {
    if (partly) loadThread(threadId).catch(reportCrash);
  }, [loadThread, threadId, partly]);
  return useOwnRecordsAreWhole() && !partly;
}

export function useLocal<Value>(local: Local<Value>, key: string): Value | undefined {
  return useAccountState((state) => selectLocal(state, local)[key]);
}

export function useAllLocal<Value>(local: Local<Value>): Readonly<Record<string, Value>> {
  return useAccountState((state) => selectLocal(state, local));
}
