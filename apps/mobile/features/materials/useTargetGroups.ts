import type { Group } from '@textbook/contract';
import { useAccount, useRecords } from '@/data';

/** The groups that the user can share with. An archived one is offered only if it already has it. */
export function useTargetGroups(sharedWith: string[] = []): Group[] {
  const { userId } = useAccount();
  return useRecords('groups')
    .filter(({ teacherId }) => teacherId === userId)
    .filter(({ id, archived }) => !archived || sharedWith.includes(id))
    .sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));
}
