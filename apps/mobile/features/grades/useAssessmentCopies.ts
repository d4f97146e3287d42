import { editBetween, sameCategoryIn, type Body, type Group } from '@textbook/contract';
import { useRef } from 'react';
import { hasCode, selectRecord, useAccount } from '@/data';
import { newId } from '@/platform/ids';

type Details = Omit<Body<'createAssessment'>, 'id'>;

/**
 * Gives the function that adds an assessment of `from` to other groups. Called again after a failure,
 * it leaves one copy in each group that is then chosen, as the form then stands.
 */
export function useAssessmentCopies(
  from: Group,
): (details: Details, groupIds: string[]) => Promise<void> {
  const account = useAccount();
  const copyIds = useRef(new Map<string, string>());

  return async (details, groupIds) => {
    for (const [groupId, id] of copyIds.current) {
      if (groupIds.includes(groupId)) continue;
      await account.call('deleteAssessment', { params: { id } }).catch((error: unknown) => {
        // The attempt to add it may never have got through.
        if (!hasCode(error, 'notFound')) throw error;
      });
      copyIds.current.delete(groupId);
    }
    for (const groupId of groupIds) {
      const id = copyIds.current.get(groupId) ?? newId();
      copyIds.current.set(groupId, id);
      const { grading } = selectRecord(account.store.getState(), 'groups', groupId) ?? {};
      const copy = {
        ...details,
        categoryId: sameCategoryIn(grading, from.grading, details.categoryId),
      };
      const held = await account.call('createAssessment', {
        params: { id: groupId },
        body: { ...copy, id },
      });
      const body = editBetween<Details>(held, copy);
      if (Object.keys(body).length > 0)
        await account.call('updateAssessment', { params: { id }, body });
    }
  };
}
