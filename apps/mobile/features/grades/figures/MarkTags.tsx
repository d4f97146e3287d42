import type { Mark } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';

/** A mark's status and lateness in words, for a row that wraps. */
export function MarkTags({ mark }: { mark: Mark | undefined }): ReactNode {
  const { t } = useTranslation('term');
  return (
    <>
      {mark?.status && (
        <Tag
          label={t(`mark.${mark.status}`)}
          tone={mark.status === 'missing' ? 'danger' : 'accent'}
        />
      )}
      {mark?.late && <Tag label={t('mark.late')} tone="warning" />}
    </>
  );
}
