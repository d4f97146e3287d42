import type { Group, Member } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/modals';
import { toast } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { usePersonIn } from '@/features/people';

/** Gives the menu entry that mutes a member, or unmutes one who is muted. */
export function useMuteAction(group: Group): (member: Member) => MenuAction {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const personOf = usePersonIn(group);
  return ({ groupId, userId, muted }) => {
    const name = personOf(userId).label;
    return {
      icon: muted ? 'volume-medium-outline' : 'volume-mute-outline',
      label: t(muted ? 'members.unmute' : 'members.mute', { name }),
      async onPress() {
        const call = { params: { id: groupId, userId }, body: { muted: !muted } };
        if (await attempt(account.call('updateMember', call))) {
          toast.success(t(muted ? 'members.unmutedDone' : 'members.mutedDone', { name }));
        }
      },
    };
  };
}
