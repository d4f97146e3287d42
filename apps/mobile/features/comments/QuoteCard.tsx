import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@textbook/contract';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { useResolved } from '@/components/useResolved';
import { useRecord } from '@/data';
import { useDownloadedBooks, useIndexOpener } from '@/features/downloads';

interface Props {
  quote: Quote;
  /** The record that holds the quote, from which the reader takes the passage to mark. */
  source?: { postId: string } | { commentId: string };
  lines?: number;
  onRemove?: () => void;
}

/** A quote without its printed number gets it from the book, if that version is on the device. */
function useQuotedPage({ materialId, version, page, label }: Quote): string {
  const pageName = usePageName();
  const openIndex = useIndexOpener();
  const copy = useDownloadedBooks().find(
    (book) => book.materialId === materialId && book.version === version,
  );
  const { value: book } = useResolved(
    useCallback(() => (copy && !label ? openIndex(copy) : undefined), [copy, label, openIndex]),
  );
  return pageName(label || book?.header, page);
}

/** A passage of a book. Tapping it opens that page. */
export function QuoteCard({ quote, source, lines = 6, onRemove }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const navigation = useNavigation();
  const pageName = useQuotedPage(quote);
  const { materialId, page, text } = quote;
  const title = useRecord('materials', materialId)?.title ?? t('quote.unknownBook');

  return (
    <Box className="flex-row items-center rounded-xl bg-field">
      <Touchable
        role="link"
        className="min-h-11 flex-1 flex-row gap-3 rounded-xl p-3"
        onPress={() => navigation.navigate('Reader', { materialId, page, ...source })}
      >
        <Box className="w-[3px] rounded-full bg-accent" />
        <Box className="flex-1 gap-1.5">
          {text !== '' && (
            <Text variant="quote" numberOfLines={lines}>
              {text}
            </Text>
          )}
          <Box className="flex-row items-center gap-1.5">
            <Icon name="book-outline" size={14} tone="accent" />
            <Text variant="caption" weight="medium" tone="accent" className="shrink">
              {t('quote.source', { title, page: pageName })}
            </Text>
          </Box>
        </Box>
      </Touchable>
      {onRemove && (
        <IconButton variant="plain" icon="close" label={t('quote.remove')} onPress={onRemove} />
      )}
    </Box>
  );
}
