import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui';
import type { TabEntry } from '../entries';

function GroupsScreen(): ReactNode {
  const { t } = useTranslation('groups');
  return <TabScreen title={t('title')} />;
}

export const groupsTab: TabEntry = { component: GroupsScreen, icon: 'people' };
