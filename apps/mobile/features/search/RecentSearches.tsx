import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, EmptyState, Icon, Text, Touchable } from '@/components/ui';
import { useRecentSearches } from './useRecentSearches';

interface Props {
  /** Said when there is no recent search yet. */
  invitation: string;
  onChoose: (query: string) => void;
}

export function RecentSearches({ invitation, onChoose }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const { recent, forget } = useRecentSearches();
  if (recent.length === 0) {
    return <EmptyState icon="search" title={invitation} message={t('search.howTo')} />;
  }
  return (
    <Box>
      <Box className="flex-row items-center">
        <Text role="heading" aria-level={2} variant="overline" tone="muted" className="flex-1">
          {t('search.recent')}
        </Text>
        <Button
          compact
          variant="plain"
          label={t('search.clearRecent')}
          onPress={forget}
          className="-mr-3.5"
        />
      </Box>
      {recent.map((query) => (
        <Touchable
          key={query}
          aria-label={query}
          onPress={() => onChoose(query)}
          className="min-h-11 flex-row items-center gap-3 rounded-xl"
        >
          <Icon name="time-outline" size={20} tone="muted" />
          <Text numberOfLines={1} className="flex-1">
            {query}
          </Text>
        </Touchable>
      ))}
    </Box>
  );
}
