import { useNavigation } from '@react-navigation/native';
import { chapterOf, type BookLayout } from '@textbook/book-text';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, ProgressRing, Text, Touchable, useFormats } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { useCurrentBook, useIndexOpener, useReading, type BookCopy } from '@/features/downloads';

/** Its page labels and chapters, once they are read from the disk. */
function useLayout(copy: BookCopy | undefined): BookLayout | undefined {
  const open = useIndexOpener();
  const [read, setRead] = useState<{ materialId: string; layout: BookLayout }>();
  useEffect(() => {
    if (!copy) return;
    let wanted = true;
    open(copy).then(
      ({ header }) => wanted && setRead({ materialId: copy.materialId, layout: header }),
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [open, copy]);
  return read?.materialId === copy?.materialId ? read?.layout : undefined;
}

/** Leads back into the book that was read last. */
export function ContinueReading(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const formats = useFormats();
  const namePage = usePageName();
  const copy = useCurrentBook();
  const reading = useReading(copy);
  const layout = useLayout(copy);
  if (!copy || !reading) return null;

  const { title, materialId } = copy;
  const percent = formats.percent(reading.progress * 100, 0);
  const page = namePage(layout, reading.page);
  const chapter = layout && chapterOf(layout, reading.page)?.title;
  return (
    <Touchable
      aria-label={t('reading.label', { title, page, percent })}
      className="mb-4 rounded-2xl bg-card p-4"
      onPress={() => navigation.navigate('Reader', { materialId })}
    >
      <Box aria-hidden className="flex-row items-center gap-4">
        <ProgressRing value={reading.progress} label={title} size={96}>
          {percent}
        </ProgressRing>
        <Box className="flex-1 gap-0.5">
          <Text variant="caption" weight="semibold" tone="muted">
            {t('reading.title')}
          </Text>
          <Text variant="book" numberOfLines={2} className="text-left">
            {title}
          </Text>
          <Text variant="label" tone="accent">
            {page}
          </Text>
          {chapter ? (
            <Text variant="caption" tone="muted" numberOfLines={1} className="text-left">
              {chapter}
            </Text>
          ) : null}
        </Box>
      </Box>
    </Touchable>
  );
}
