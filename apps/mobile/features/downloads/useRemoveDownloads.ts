import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { toast, useFormats } from '@/components/ui';
import { useOwnRecordsAreWhole, useRecordsByKey } from '@/data';
import { attempt } from '@/features/errors';
import { bytesUsed, type BookCopy } from './copies';
import { useDownloads } from './downloads';

/** Asks first, naming the books that could not be downloaded again. */
export function useRemoveDownloads(): (books: BookCopy[]) => Promise<void> {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const downloads = useDownloads();
  const materials = useRecordsByKey('materials');
  const whole = useOwnRecordsAreWhole();

  return async (books) => {
    const count = books.length;
    const last = books.filter(({ materialId }) => !materials[materialId]);
    const titles = last.map(({ title }) => t('remove.quoted', { title })).join(', ');
    const freed = t('remove.message', { size: formats.bytes(bytesUsed(books)) });
    const warning =
      last.length > 0 &&
      t(whole ? 'remove.lastCopies' : 'remove.unknownCopies', { count: last.length, titles });
    const confirmed = await confirm({
      title: t('remove.title', { count }),
      message: warning ? `${freed}\n\n${warning}` : freed,
      confirmLabel: t('remove.confirm'),
      icon: 'trash',
      destructive: true,
    });
    if (!confirmed) return;
    const removal = downloads.remove(books.map(({ materialId }) => materialId));
    if (await attempt(removal)) toast.success(t('remove.done', { count }));
  };
}
