import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui';
import type { TabEntry } from '../entries';

function LibraryScreen(): ReactNode {
  const { t } = useTranslation('library');
  return <TabScreen title={t('title')} />;
}

export const libraryTab: TabEntry = { component: LibraryScreen, icon: 'library' };
