import { useNavigation } from '@react-navigation/native';
import type { Body, Group, Post, PostScope } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '@/components/modals';
import { selectRecords, useAccount } from '@/data';
import { copiesOf, draftReuse } from '@/features/composer';
import { copyWords } from '@/features/conversation';
import { attempt } from '@/features/errors';

/** Opens what a teacher can do to a post. In an archived group it can only be reused, copied or deleted. */
export function usePostMenu({ archived }: Group, post: Post): () => void {
  const { t } = useTranslation(['wall', 'comments', 'common']);
  const account = useAccount();
  const navigation = useNavigation();
  const { id, pinned, commentsClosed, scheduledFor } = post;

  const update = (body: Body<'updatePost'>) => (): Promise<unknown> =>
    attempt(account.call('updatePost', { params: { id }, body }));

  async function removeFrom(scope: PostScope, count: number): Promise<void> {
    const agreed = await confirm({
      title: scope === 'all' ? t('remove.titleAll', { count }) : t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (agreed) await attempt(account.call('deletePost', { params: { id }, query: { scope } }));
  }

  async function reuse(): Promise<void> {
    if (await attempt(draftReuse(account, post))) navigation.navigate('Compose', { from: id });
  }

  return () => {
    const canPost = selectRecords(account.store.getState(), 'groups').some(
      (group) => group.teaches && !group.archived,
    );
    const count = copiesOf(account, post).length;
    const removal = { icon: 'trash-outline', destructive: true } as const;
    showMenu({
      title: t('post.options'),
      actions: [
        !archived && {
          icon: 'pencil-outline',
          label: t('post.edit'),
          onPress: () => navigation.navigate('EditPost', { postId: id }),
        },
        !archived &&
          scheduledFor !== null && {
            icon: 'paper-plane-outline',
            label: t(count > 1 ? 'schedule.nowHere' : 'schedule.now'),
            onPress: update({ scheduledFor: null }),
          },
        !archived && {
          icon: 'pin-outline',
          label: t(pinned ? 'post.unpin' : 'post.pin'),
          onPress: update({ pinned: !pinned }),
        },
        !archived && {
          icon: commentsClosed ? 'lock-open-outline' : 'lock-closed-outline',
          label: t(commentsClosed ? 'post.reopen' : 'post.close'),
          onPress: update({ commentsClosed: !commentsClosed }),
        },
        canPost && { icon: 'repeat', label: t('post.reuse'), onPress: reuse },
        { icon: 'copy-outline', label: t('comments:copy'), onPress: () => copyWords(post.body) },
        {
          ...removal,
          label: t(count > 1 ? 'remove.here' : 'remove.action'),
          onPress: () => removeFrom('group', count),
        },
        count > 1 && {
          ...removal,
          label: t('remove.everywhere', { count }),
          onPress: () => removeFrom('all', count),
        },
      ],
    });
  };
}
