import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mayReload } from '@/components/modals';
import { Box, Button, Icon, Text } from '@/components/ui';
import { defineLocal, useDevice } from '@/data';
import { attempt } from '@/features/errors';
import { reloadApp, useUpdateIsReady } from '@/platform/offlineCopy';

const lastUpdate = defineLocal<number>('lastUpdate');

/** Offers a new release until it is taken. The app never reloads by itself. */
export function UpdateBanner(): ReactNode {
  return useUpdateIsReady() && <Offer />;
}

function Offer(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useDevice();

  async function reload(): Promise<void> {
    if (!(await mayReload())) return;
    // Writes take turns, so every draft is stored once this is. On a full disk it fails, as they did.
    await preferences.set(lastUpdate, 'at', Date.now());
    reloadApp?.();
  }

  return (
    <Box
      role="status"
      aria-live="polite"
      className="-mt-1 mb-2 flex-row items-center gap-2 rounded-lg bg-card pl-3"
    >
      <Icon name="arrow-up-circle" size={18} tone="accent" />
      <Text variant="label" className="flex-1">
        {t('update.ready')}
      </Text>
      <Button compact variant="plain" label={t('reload')} onPress={() => attempt(reload())} />
    </Box>
  );
}
