import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Text } from '@/components/ui';
import { isPersonal, useAccountState, useCurrentRecordsAreWhole } from '@/data';

/** Says what keeps the device from being up to date, if anything does. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  const status = useAccountState(({ sync }) => sync.status);
  const diskFull = useAccountState(({ sync }) => sync.diskFull);
  // Notes, slots and subjects have no line of their own to say that they were refused.
  const refusal = useAccountState(
    ({ outbox }) => outbox.find((entry) => entry.state === 'refused' && isPersonal(entry))?.refusal,
  );
  const whole = useCurrentRecordsAreWhole();
  const cutOff = status === 'offline' || status === 'unreachable';

  function message(): string | undefined {
    if (cutOff) return t(whole ? 'link.saved' : 'link.partial', { status: t(`link.${status}`) });
    if (status === 'appTooOld' || status === 'serverTooOld') return t(`errors:api.${status}`);
    if (diskFull) return t('link.diskFull');
    if (refusal === 'personalDataFull') return t('errors:api.personalDataFull');
    return refusal && t('link.refused', { reason: t(`errors:api.${refusal}`) });
  }

  const text = message();
  if (!text) return null;
  return (
    <Box
      role="status"
      aria-live="polite"
      className="-mt-1 mb-2 flex-row items-center gap-2 rounded-lg bg-card px-3 py-1.5"
    >
      <Icon name={cutOff ? 'cloud-offline-outline' : 'warning-outline'} size={15} tone="muted" />
      <Text variant="caption" tone="muted" className="flex-1">
        {text}
      </Text>
    </Box>
  );
}
