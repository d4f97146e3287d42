import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { ViewChoice } from './useViewChoice';

/** Leads to the view that is not in use. */
export function ViewSwitch({ view, available, choose }: ViewChoice): ReactNode {
  const { t } = useTranslation('textView');
  const other = view === 'page' ? 'text' : 'page';
  if (!available) return null;
  return (
    <Touchable
      repeats
      aria-label={t(`view.${other}`)}
      onPress={() => choose(other)}
      className="min-h-11 justify-center rounded-xl"
    >
      <Box className="min-h-9 min-w-20 flex-row items-center justify-center gap-1.5 rounded-[10px] bg-field px-2.5">
        <Icon name={other === 'text' ? 'reorder-four' : 'document-outline'} size={18} />
        <Text variant="label" weight="semibold" maxFontSizeMultiplier={1.4}>
          {t(`viewShort.${other}`)}
        </Text>
      </Box>
    </Touchable>
  );
}

export function TextViewOffer({ offered, choose }: ViewChoice): ReactNode {
  const { t } = useTranslation('textView');
  if (!offered) return null;
  return (
    <Box className="mx-5 mb-2 flex-row items-center gap-1 rounded-2xl bg-card py-1 pl-4">
      <Text variant="label" weight="regular" maxFontSizeMultiplier={1.4} className="flex-1 py-1">
        {t('offer.message')}
      </Text>
      <Button
        compact
        variant="plain"
        label={t('offer.accept')}
        onPress={() => choose('text')}
        className="max-w-[45%] shrink"
      />
      <IconButton
        variant="plain"
        icon="close"
        label={t('offer.decline')}
        onPress={() => choose('page')}
        className="-ml-2"
      />
    </Box>
  );
}
