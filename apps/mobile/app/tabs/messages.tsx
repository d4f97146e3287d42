import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui';
import type { TabEntry } from '../entries';

function MessagesScreen(): ReactNode {
  const { t } = useTranslation('messages');
  return <TabScreen title={t('title')} />;
}

export const messagesTab: TabEntry = { component: MessagesScreen, icon: 'chatbubbles' };
