import type { Group } from '@textbook/contract';
import { useAccount } from '@/data';
import { useGroups } from '@/features/groups';

/** The groups that the user can share with. An archived one is offered only if it already has it. */
export function useTargetGroups(sharedWith: string[] = []): Group[] {
  const { userId } = useAccount();
  return useGroups()
    .filter(({ teacherId }) => teacherId === userId)
    .filter(({ id, archived }) => !archived || sharedWith.includes(id));
}
