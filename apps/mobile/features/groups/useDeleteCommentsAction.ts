import type { Group } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { confirm, type MenuAction } from '@/components/modals';
import { toast } from '@/components/ui';
import { selectAllRecords, useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { usePersonIn } from '@/features/people';

/** Gives the menu entry that deletes all of a member's comments, if they have any. */
export function useDeleteCommentsAction(group: Group): (userId: string) => MenuAction | false {
  const { t } = useTranslation('comments');
  const account = useAccount();
  const personOf = usePersonIn(group);
  return (userId) => {
    const name = personOf(userId).label;
    const count = selectAllRecords(account.store.getState(), 'comments').filter(
      ({ groupId, authorId }) => groupId === group.id && authorId === userId,
    ).length;

    async function remove(): Promise<void> {
      const agreed = await confirm({
        title: t('removeAll.title', { name, count }),
        message: t('removeAll.message', { group: group.name }),
        confirmLabel: t('removeAll.confirm'),
        destructive: true,
      });
      const params = { id: group.id, userId };
      if (agreed && (await attempt(account.call('deleteMemberComments', { params })))) {
        toast.success(t('removeAll.done', { name }));
      }
    }
    const label = t('removeAll.action', { name });
    return count > 0 && { icon: 'trash-bin-outline', label, destructive: true, onPress: remove };
  };
}
