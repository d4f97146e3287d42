import type { Comment, Group } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '@/components/modals';
import { selectRecord, useAccount } from '@/data';
import { copyWords } from '@/features/conversation';
import { attempt } from '@/features/errors';
import { useMuteAction } from '@/features/groups';
import { powersOver } from './rules';
import { withdrawComment } from './sendComment';
import { isDelivered } from './threadRows';

export function useCommentMenu(
  group: Group,
): (title: string, comment: Comment, root: Comment | null) => void {
  const { t } = useTranslation(['comments', 'common']);
  const account = useAccount();
  const muteAction = useMuteAction(group);

  return (title, comment, root) => {
    const { id, authorId, endorsed } = comment;
    const params = { id };
    const may = powersOver(account.userId, group, comment, root);
    const author = selectRecord(account.store.getState(), 'members', authorId ?? '', group.id);
    const setState = (state: 'open' | 'closed') => (): Promise<unknown> =>
      attempt(account.call('setQuestionState', { params, body: { state } }));

    async function remove(): Promise<void> {
      const agreed = await confirm({
        title: t('remove.title'),
        message: t('remove.message'),
        confirmLabel: t('common:delete'),
        destructive: true,
      });
      if (!agreed) return;
      if (isDelivered(comment)) await attempt(account.call('deleteComment', { params }));
      else await attempt(withdrawComment(account, comment));
    }

    showMenu({
      title,
      actions: [
        may.endorse && {
          icon: 'ribbon-outline',
          label: t(endorsed ? 'unendorse' : 'endorse'),
          onPress: () =>
            attempt(account.call('endorseReply', { params, body: { endorsed: !endorsed } })),
        },
        may.close && { icon: 'checkmark-done', label: t('close'), onPress: setState('closed') },
        may.reopen && { icon: 'refresh', label: t('reopen'), onPress: setState('open') },
        { icon: 'copy-outline', label: t('copy'), onPress: () => copyWords(comment.body) },
        may.moderate && author?.status === 'active' && muteAction(author),
        may.delete && {
          icon: 'trash-outline',
          label: t('remove.action'),
          destructive: true,
          onPress: remove,
        },
      ],
    });
  };
}
