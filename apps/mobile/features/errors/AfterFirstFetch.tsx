import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '@/components/ui';
import { useAccountState, useCurrentRecordsAreWhole } from '@/data';

/** Stands in for records that the device does not have yet: they are on their way, or why not. */
export function Unfetched(): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  const status = useAccountState(({ sync }) => sync.status);
  if (status === 'connecting' || status === 'live') return <Loading />;
  const cutOff = status === 'offline' || status === 'unreachable';
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="muted"
      title={t(cutOff ? 'unfetched.title' : 'unfetched.update')}
      message={cutOff ? t('unfetched.message') : t(`errors:api.${status}`)}
    />
  );
}

/** Holds back "there is none" until the device has all but archived groups, and so can know. */
export function AfterFirstFetch({ children }: { children?: ReactNode }): ReactNode {
  return useCurrentRecordsAreWhole() ? children : <Unfetched />;
}
