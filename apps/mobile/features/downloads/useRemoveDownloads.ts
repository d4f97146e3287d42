import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { toast, useFormats } from '@/components/ui';
import { useOwnRecordsAreWhole, useRecordsByKey } from '@/data';
import { attempt } from '@/features/errors';
import { bytesUsed, type BookCopy, type Unfinished } from './copies';
import { useDownloads } from './downloads';

/** Asks first, naming the books that could not be downloaded again. */
export function useRemoveDownloads(): (
  books: BookCopy[],
  unfinished?: Unfinished[],
) => Promise<void> {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const downloads = useDownloads();
  const materials = useRecordsByKey('materials');
  const whole = useOwnRecordsAreWhole();

  return async (books, unfinished = []) => {
    const ids = [...new Set([...books, ...unfinished].map(({ materialId }) => materialId))];
    const count = ids.length;
    const last = books.filter(({ materialId }) => !materials[materialId]);
    const titles = last.map(({ title }) => t('remove.quoted', { title })).join(', ');
    const freed = t('remove.message', { size: formats.bytes(bytesUsed(books, unfinished)) });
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
    if (await attempt(downloads.remove(ids))) toast.success(t('remove.done', { count }));
  };
}
