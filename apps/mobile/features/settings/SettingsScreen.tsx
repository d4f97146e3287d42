import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen, Text } from '@/components/ui';
import { useAccount } from '@/data';
import { StorageSettings } from '@/features/downloads';
import { InstallSettings } from '@/features/install';
import { LookChoices } from '@/features/look';
import { NotificationSettings } from '@/features/push';
import { AccountRows } from './AccountRows';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { server } = useAccount();
  return (
    <TabScreen title={t('title')}>
      <ProfileCard />
      <InstallSettings />
      <NotificationSettings />
      <StorageSettings />
      <LookChoices />
      <AccountRows />
      <Text variant="caption" tone="muted" className="text-center">
        {t('version', { version: Constants.expoConfig?.version, server: new URL(server).host })}
      </Text>
    </TabScreen>
  );
}
