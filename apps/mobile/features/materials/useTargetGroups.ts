import type { Group } from '@textbook/contract';
import { useGroups } from '@/features/groups';

/** The groups that the user can share with. An archived one is offered only if it already has it. */
export function useTargetGroups(sharedWith: string[] = []): Group[] {
  return useGroups()
    .filter(({ teaches }) => teaches)
    .filter(({ id, archived }) => !archived || sharedWith.includes(id));
}
