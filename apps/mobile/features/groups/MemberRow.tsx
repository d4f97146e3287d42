import type { Group, Member } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '@/components/modals';
import { Avatar, Button, IconButton, Row, Tag } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { useStartThread } from '@/features/messages';
import { usePersonIn } from '@/features/people';
import { useDeleteCommentsAction } from './useDeleteCommentsAction';
import { describeMember } from './useGroups';
import { useMuteAction } from './useMuteAction';

/** A member as their teacher sees them. */
export function MemberRow({ group, member }: { group: Group; member: Member }): ReactNode {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const startThread = useStartThread();
  const muteAction = useMuteAction(group);
  const deleteCommentsAction = useDeleteCommentsAction(group);
  const { groupId, userId } = member;
  const { archived } = group;
  const person = usePersonIn(group)(userId);
  const name = person.label;
  const params = { id: groupId, userId };

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.removeConfirm'),
      destructive: true,
    });
    if (agreed) await attempt(account.call('removeMember', { params }));
  }

  async function bar(): Promise<void> {
    const agreed = await confirm({
      title: t('members.barTitle', { name }),
      message: t('members.barMessage'),
      confirmLabel: t('members.bar'),
      destructive: true,
    });
    if (agreed) await attempt(account.call('removeMember', { params }));
  }

  const letBack = (): Promise<unknown> =>
    attempt(account.call('updateMember', { params, body: { status: 'active' } }));

  const openMenu = (): void =>
    showMenu({
      title: name,
      actions: [
        {
          icon: 'chatbubble-outline',
          label: t('members.message', { name }),
          onPress: () => startThread(userId),
        },
        !archived && muteAction(member),
        deleteCommentsAction(userId),
        {
          icon: 'person-remove-outline',
          label: t('members.remove'),
          destructive: true,
          onPress: remove,
        },
      ],
    });

  const active = member.status === 'active';
  return (
    <Row
      label={person.name}
      detail={describeMember(member)}
      leading={<Avatar name={person.name} />}
    >
      {active && member.muted && <Tag tone="warning" label={t('members.muted')} />}
      {active && (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('members.optionsFor', { name })}
          className="-mx-2.5"
          onPress={openMenu}
        />
      )}
      {!active && member.left && <Tag tone="muted" label={t('members.left')} />}
      {!active && member.left && (
        <Button compact variant="secondary" label={t('members.bar')} onPress={bar} />
      )}
      {!active && !member.left && !archived && (
        <Button compact variant="secondary" label={t('members.letBack')} onPress={letBack} />
      )}
    </Row>
  );
}
