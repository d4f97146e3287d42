import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/navigation';
import { Box, Text } from '@/components/ui';
import { BarButton } from './BarButton';

interface Props {
  title: string;
  chapter: string | undefined;
  bookmarked: boolean;
  onAppearance: () => void;
  onBookmark: () => void;
  onSearch: () => void;
}

export function ReaderHeader({
  title,
  chapter,
  bookmarked,
  onAppearance,
  onBookmark,
  onSearch,
}: Props): ReactNode {
  const { t } = useTranslation('reader');
  return (
    <Box className="min-h-[68px] flex-row items-center gap-2 px-5 py-2">
      <BarButton
        icon="chevron-back"
        label={t('back', { ns: 'common' })}
        onPress={useGoBack()}
        className="mr-1"
      />
      <Box className="flex-1">
        <Text role="heading" variant="book" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {chapter ? (
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {chapter}
          </Text>
        ) : null}
      </Box>
      <BarButton icon="text" label={t('appearance.title')} onPress={onAppearance} />
      <BarButton
        icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
        tone={bookmarked ? 'accent' : 'default'}
        label={t(bookmarked ? 'marks.removeBookmark' : 'marks.addBookmark')}
        onPress={onBookmark}
      />
      <BarButton
        variant="primary"
        icon="search"
        label={t('search.inThisBook')}
        onPress={onSearch}
      />
    </Box>
  );
}
