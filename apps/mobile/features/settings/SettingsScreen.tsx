import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen, Text } from '@/components/ui';
import { useAccount } from '@/data';
import { StorageSettings } from '@/features/downloads';
import { InstallSettings } from '@/features/install';
import { LookChoices } from '@/features/look';
import { NotificationSettings } from '@/features/push';
// Not from expo-constants: in browsers, Metro's cache keeps the version of an earlier build.
import { version } from '@/package.json';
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
        {t('version', { version, server: new URL(server).host })}
      </Text>
    </TabScreen>
  );
}
