import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui';
import type { TabEntry } from '../entries';

function ScheduleScreen(): ReactNode {
  const { t } = useTranslation('schedule');
  return <TabScreen title={t('title')} />;
}

export const scheduleTab: TabEntry = { component: ScheduleScreen, icon: 'calendar' };
