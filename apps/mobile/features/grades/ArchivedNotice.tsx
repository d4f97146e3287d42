import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

export function ArchivedNotice({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('grades');
  return <Notice tone="muted" icon="archive" message={group.archived ? t('archived') : null} />;
}
