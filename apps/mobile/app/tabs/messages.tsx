import type { ReactNode } from 'react';
import { MessagesScreen, useHasUnsentMessages, useUnreadCount } from '@/features/messages';
import { PermissionInvitation } from '@/features/push';
import type { TabEntry } from '../entries';

function MessagesTab(): ReactNode {
  return <MessagesScreen notice={<PermissionInvitation />} />;
}

export const messagesTab: TabEntry = {
  component: MessagesTab,
  icon: 'chatbubbles',
  useBadge: useUnreadCount,
  useUnsent: useHasUnsentMessages,
};
