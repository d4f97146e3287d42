import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, IconButton, Text, Touchable, useFormats } from '@/components/ui';
import { countOf } from './found';
import type { BookSearch } from './useBookSearch';

/** Under the page while the reader is at a hit: which one it is, and the way to the others. */
export function HitBar({ search, onList }: { search: BookSearch; onList: () => void }): ReactNode {
  const { t } = useTranslation('reader');
  const formats = useFormats();
  const { found, hit } = search;
  if (!found || !hit) return null;

  return (
    <Box className="w-full max-w-[480px] flex-row items-center gap-2 self-center pt-2">
      <Touchable
        aria-label={t('search.backToList')}
        onPress={onList}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 rounded-xl bg-field px-3"
      >
        <Icon name="search" size={18} tone="accent" />
        <Box className="flex-1">
          <Text aria-live="polite" variant="label" weight="semibold" numberOfLines={1}>
            {t(`search.position.${hit.list}`, {
              place: formats.number(hit.index + 1),
              total: formats.number(countOf(found, hit.list)),
            })}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} className="-mt-0.5 text-left">
            {found.query}
          </Text>
        </Box>
      </Touchable>
      <IconButton
        repeats
        icon="chevron-up"
        label={t('search.previous')}
        onPress={() => search.step(-1)}
      />
      <IconButton
        variant="primary"
        icon="chevron-down"
        repeats
        label={t('search.next')}
        onPress={() => search.step(1)}
      />
      <IconButton variant="plain" icon="close" label={t('search.end')} onPress={search.leaveHit} />
    </Box>
  );
}
