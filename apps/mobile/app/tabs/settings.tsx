import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui';
import type { TabEntry } from '../entries';

function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return <TabScreen title={t('title')} />;
}

export const settingsTab: TabEntry = { component: SettingsScreen, icon: 'settings' };
