import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '@/components/ui';
import { selectCurrentRecordsAreWhole, selectOwnRecordsAreWhole, useAccountState } from '@/data';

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

const selectors = { own: selectOwnRecordsAreWhole, current: selectCurrentRecordsAreWhole };

interface Props {
  /** The account's own records, or those and every group that is not archived. */
  of?: keyof typeof selectors;
  children?: ReactNode;
}

/** Holds back a list, a count or "there is none" until the device has all that it rests on. */
export function AfterFirstFetch({ of = 'current', children }: Props): ReactNode {
  return useAccountState(selectors[of]) ? children : <Unfetched />;
}
