import { nameOf, type Group, type Material, type Member } from '@textbook/contract';
import { useMemo } from 'react';
import { useAccount, useRecords, useRecordsByKey } from '@/data';
import { byName } from '@/locales/formats';

export const describeGroup = ({ subject, term }: Group): string => `${subject} · ${term}`;

/** With its subject and term, if another of these has the same name. */
export function nameAmong(group: Group, groups: readonly Group[]): string {
  const hasTwin = groups.some(({ id, name }) => name === group.name && id !== group.id);
  return hasTwin ? `${group.name} · ${describeGroup(group)}` : group.name;
}

/** Under a member's name: what classmates see, if that differs, and the address. */
export const describeMember = (member: Member): string =>
  [nameOf(member) !== member.displayName && member.displayName, member.email]
    .filter(Boolean)
    .join('\n');

/** The user's groups by name, archived ones included. */
export function useGroups(): Group[] {
  const groups = useRecords('groups');
  return useMemo(() => [...groups].sort((a, b) => byName(a.name, b.name)), [groups]);
}

/** The groups that the user teaches and can still post to. */
export function useTaughtGroups(): Group[] {
  return useGroups().filter(({ teaches, archived }) => teaches && !archived);
}

/** Whether the user may attach or quote a material: her own, or one that came with a group. */
export function useMayPost(): (material: Material) => boolean {
  const { userId } = useAccount();
  const groups = useRecordsByKey('groups');
  return ({ ownerId, groupIds }) =>
    ownerId === userId || groupIds.some((id) => groups[id]?.teaches);
}

/** For the group's teacher: who is in it, and who was, by name. */
export function useMembers(groupId: string): { active: Member[]; former: Member[] } {
  const members = useRecords('members', groupId);
  return useMemo(() => {
    const named = members
      .filter(({ displayName }) => displayName !== '')
      .sort((a, b) => byName(nameOf(a), nameOf(b)));
    return {
      active: named.filter(({ status }) => status === 'active'),
      former: named.filter(({ status }) => status === 'removed'),
    };
  }, [members]);
}
