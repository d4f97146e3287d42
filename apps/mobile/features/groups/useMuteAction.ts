import type { Member } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/modals';
import { toast } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';

/** Gives the menu entry that mutes a member, or unmutes one who is muted. */
export function useMuteAction(): (member: Member) => MenuAction {
  const { t } = useTranslation('groups');
  const account = useAccount();
  return ({ groupId, userId, displayName: name, muted }) => ({
    icon: muted ? 'volume-medium-outline' : 'volume-mute-outline',
    label: t(muted ? 'members.unmute' : 'members.mute', { name }),
    async onPress() {
      const call = { params: { id: groupId, userId }, body: { muted: !muted } };
      if (await attempt(account.call('updateMember', call))) {
        toast.success(t(muted ? 'members.unmutedDone' : 'members.mutedDone', { name }));
      }
    },
  });
}
