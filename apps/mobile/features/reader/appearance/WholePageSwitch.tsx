import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from '@/components/ui';
import { defineLocal, useAccount, useLocal } from '@/data';

const showsWholePage = defineLocal<boolean>('readerWholePage');
const ALL_BOOKS = 'all';

/** Whether the page view keeps its margins. */
export const useWholePage = (): boolean => useLocal(showsWholePage, ALL_BOOKS) ?? false;

export function WholePageSwitch(): ReactNode {
  const { t } = useTranslation('reader');
  const { local } = useAccount();
  return (
    <Switch
      label={t('appearance.wholePage')}
      detail={t('appearance.wholePageDetail')}
      value={useWholePage()}
      // On a full disk the choice holds until the app closes.
      onChange={(whole) => local.set(showsWholePage, ALL_BOOKS, whole).catch(() => undefined)}
    />
  );
}
