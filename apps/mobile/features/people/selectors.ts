import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { nameOf, type Group, type Member, type Thread } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import {
  selectAllRecords,
  useAccount,
  useAccountState,
  useRecords,
  type AccountState,
} from '@/data';
import { i18n } from '@/locales';
import { peopleOf, toPerson, type Person } from './people';

/** Shared, since every comment's row asks. */
const peopleInGroup = weakMapMemoize((group: Group, members: readonly Member[], hint: string) =>
  peopleOf([group], members, hint),
);

/** Gives anyone who is or was in the group. */
export function usePersonIn(group: Group): (userId: string | null) => Person {
  const { t } = useTranslation('groups');
  const people = peopleInGroup(group, useRecords('members', group.id), t('members.student'));
  return (userId) => people.get(userId ?? '') ?? toPerson(t('members.unknown'));
}

/** Those whom the user can have a thread with: their teachers, and the members of their groups. */
export const selectCorrespondents = createSelector(
  [
    (state: AccountState) => selectAllRecords(state, 'groups'),
    (state: AccountState) => selectAllRecords(state, 'members'),
  ],
  (groups, members): ReadonlyMap<string, Person> => {
    const taught = new Set(groups.filter(({ teaches }) => teaches).map(({ id }) => id));
    const pupils = members.filter(({ groupId }) => taught.has(groupId));
    return peopleOf(groups, pupils, '');
  },
);

export type Partner = Person & { id: string; deleted: boolean };

/** The other person in a thread. One who is in no group that the device holds carries the address. */
export function partnerOf(
  thread: Thread,
  userId: string,
  correspondents: ReadonlyMap<string, Person>,
): Partner {
  const at = thread.participantIds[0] === userId ? 1 : 0;
  const id = thread.participantIds[at] ?? '';
  const displayName = thread.participantNames[at];
  if (!displayName) return { id, deleted: true, ...toPerson(i18n.t('messages:deletedAccount')) };
  const person =
    correspondents.get(id) ?? toPerson(nameOf({ displayName }), thread.participantEmails?.[at]);
  return { id, deleted: false, ...person };
}

export function usePartner(thread: Thread): Partner {
  return partnerOf(thread, useAccount().userId, useAccountState(selectCorrespondents));
}
