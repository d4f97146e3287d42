import { GroupsTab, useGroupsBadge } from '@/features/wall';
import type { TabEntry } from '../entries';

export const groupsTab: TabEntry = {
  component: GroupsTab,
  icon: 'people',
  useBadge: useGroupsBadge,
};
