import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '@/components/ui';
import { useSync } from '@/data';

/** Holds back "there is none" until the device has once had everything, and so can know. */
export function AfterFirstFetch({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { since, status } = useSync();
  if (since !== null) return children;
  if (status === 'connecting' || status === 'live') return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="muted"
      title={t('unfetched.title')}
      message={t('unfetched.message')}
    />
  );
}
