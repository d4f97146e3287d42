import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Text, useFormats } from '@/components/ui';
import { useAllLocal } from '@/data';
import { attempts, bytesUsed } from './copies';
import { useDownloadedBooks } from './useDownloadedBook';
import { useRemoveDownloads } from './useRemoveDownloads';

export function StorageSettings(): ReactNode {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const books = useDownloadedBooks();
  const unfinished = Object.entries(useAllLocal(attempts)).flatMap(([materialId, attempt]) =>
    attempt.failure ? [] : { materialId, bytes: attempt.bytes },
  );
  const remove = useRemoveDownloads();

  return (
    <RowGroup title={t('storage.title')}>
      <Row
        icon="pie-chart"
        label={t('storage.used')}
        detail={t('storage.books', { count: books.length })}
      >
        <Text weight="semibold" tone="accent">
          {formats.bytes(bytesUsed(books, unfinished))}
        </Text>
      </Row>
      <Row
        destructive
        icon="trash"
        label={t('storage.remove')}
        disabled={books.length + unfinished.length === 0}
        onPress={() => remove(books, unfinished)}
      />
    </RowGroup>
  );
}
