import { GroupFormScreen, GroupScreen, JoinGroupScreen } from '@/features/groups';
import { InvitationOpener } from '@/features/invitation';
import type { FeatureEntry } from '../entries';

export const groups: FeatureEntry = {
  screens: {
    JoinGroup: { component: JoinGroupScreen, path: 'join' },
    GroupForm: { component: GroupFormScreen, path: 'group-form' },
    Group: { component: GroupScreen, path: 'groups/:groupId/details' },
  },
  Companion: InvitationOpener,
};
