import type { Group, Member } from '@textbook/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords, useRecordsByKey } from '@/data';
import { byName } from '@/locales/formats';

export const describeGroup = ({ subject, term }: Group): string => `${subject} · ${term}`;

/** Tells a teacher who is behind a display name, which may be a nickname or a classmate's too. */
export const describeMember = ({ registerName, email }: Member): string =>
  [registerName, email].filter(Boolean).join('\n');

/** The user's groups by name, archived ones included. */
export function useGroups(): Group[] {
  const groups = useRecords('groups');
  return useMemo(() => [...groups].sort((a, b) => byName(a.name, b.name)), [groups]);
}

/** The groups that the user teaches and can still post to. */
export function useTaughtGroups(): Group[] {
  return useGroups().filter(({ teaches, archived }) => teaches && !archived);
}

/** For the group's teacher: who is in it, and who was, by name. */
export function useMembers(groupId: string): { active: Member[]; former: Member[] } {
  const members = useRecords('members', groupId);
  return useMemo(() => {
    const named = members
      .filter(({ displayName }) => displayName !== '')
      .sort((a, b) => byName(a.displayName, b.displayName));
    return {
      active: named.filter(({ status }) => status === 'active'),
      former: named.filter(({ status }) => status === 'removed'),
    };
  }, [members]);
}

/** Gives the name of anyone who is or was in the group. */
export function useNameIn(group: Group): (userId: string | null) => string {
  const { t } = useTranslation('groups');
  const members = useRecordsByKey('members', group.id);
  return (userId) =>
    (userId === group.teacherId ? group.teacherName : members[userId ?? '']?.displayName) ||
    t('members.unknown');
}
