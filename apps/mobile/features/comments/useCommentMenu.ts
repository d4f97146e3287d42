import type { Comment, Group } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '@/components/modals';
import { toast } from '@/components/ui';
import { selectRecord, useAccount, type Account } from '@/data';
import { copyWords } from '@/features/conversation';
import { attempt } from '@/features/errors';
import { useDeleteCommentsAction, useMuteAction } from '@/features/groups';
import { i18n } from '@/locales';
import { ownReports, reportComment } from './reports';
import { powersOver } from './rules';
import { withdrawComment } from './sendComment';
import { isDelivered } from './threadRows';

/** Asks first. */
export async function deleteComment(account: Account, comment: Comment): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('comments:remove.title'),
    message: i18n.t('comments:remove.message'),
    confirmLabel: i18n.t('common:delete'),
    destructive: true,
  });
  if (!agreed) return;
  const params = { id: comment.id };
  if (isDelivered(comment)) await attempt(account.call('deleteComment', { params }));
  else await attempt(withdrawComment(account, comment));
}

export function useCommentMenu(
  group: Group,
): (title: string, comment: Comment, root: Comment | null) => void {
  const { t } = useTranslation('comments');
  const account = useAccount();
  const muteAction = useMuteAction(group);
  const deleteAllAction = useDeleteCommentsAction(group);

  return (title, comment, root) => {
    const { id, authorId, endorsed } = comment;
    const params = { id };
    const may = powersOver(account.userId, group, comment, root);
    const author = selectRecord(account.store.getState(), 'members', authorId ?? '', group.id);
    const setState = (state: 'open' | 'closed') => (): Promise<unknown> =>
      attempt(account.call('setQuestionState', { params, body: { state } }));

    async function report(): Promise<void> {
      const teacher = group.teacherName;
      const agreed = await confirm({
        icon: 'flag',
        title: t('report.title'),
        message: t('report.message', { teacher }),
        confirmLabel: t('report.confirm'),
      });
      if (!agreed || !(await attempt(reportComment(account, comment)))) return;
      if (account.store.getState().sync.status !== 'live') toast.info(t('report.queued'));
      else toast.success(t('report.done', { teacher }));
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
        may.report &&
          !account.local.get(ownReports, id) && {
            icon: 'flag-outline',
            label: t('report.action'),
            onPress: report,
          },
        may.moderate && !group.archived && author?.status === 'active' && muteAction(author),
        may.delete && {
          icon: 'trash-outline',
          label: t('remove.action'),
          destructive: true,
          onPress: () => deleteComment(account, comment),
        },
        may.moderate && !!author && deleteAllAction(author.userId),
      ],
    });
  };
}
