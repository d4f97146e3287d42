import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

export function NoStudents({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('grades');
  return (
    <EmptyState
      icon="people-outline"
      title={t('noStudents.title')}
      message={group.archived ? undefined : t('noStudents.message', { code: group.joinCode })}
    />
  );
}
