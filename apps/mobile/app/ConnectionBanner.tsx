import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useAccountState } from '@/data';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useAccountState(({ sync }) => sync.status);
  const diskFull = useAccountState(({ sync }) => sync.diskFull);
  const cutOff = status === 'offline' || status === 'unreachable';
  if (!cutOff && !diskFull) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="-mt-1 mb-2 flex-row items-center gap-2 rounded-lg bg-card px-3 py-1.5"
    >
      <Icon name={cutOff ? 'cloud-offline-outline' : 'warning-outline'} size={15} tone="muted" />
      <Text variant="caption" tone="muted" className="flex-1">
        {cutOff ? t('link.saved', { status: t(`link.${status}`) }) : t('link.diskFull')}
      </Text>
    </View>
  );
}
