import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Text, Touchable, useFormats } from '@/components/ui';
import { Overline } from './ListHead';
import type { Section } from './sections';

export function headingHeights(textScale: number): Record<Section['kind'], number> {
  const line = Math.ceil(20 * textScale);
  return { untitled: 0, notes: 18 + line, chapter: 18 + line, near: 24 + line, fold: 32 + line };
}

interface Props {
  section: Section;
  unfolded: boolean;
  onToggle: () => void;
}

export function SectionHeading({ section, unfolded, onToggle }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const formats = useFormats();
  const count = (
    <Text variant="label" tone="muted">
      {formats.number('total' in section ? section.total : section.count)}
    </Text>
  );

  if (section.kind === 'fold') {
    return (
      <Touchable
        aria-expanded={unfolded}
        onPress={onToggle}
        className="mb-2 flex-1 flex-row items-center gap-2 rounded-xl bg-card px-3.5"
      >
        <Text variant="label" numberOfLines={1} className="flex-1">
          {t('search.inListings')}
        </Text>
        {count}
        <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
    );
  }
  if (section.kind === 'near') {
    return (
      <Box className="flex-1 flex-row items-end justify-between gap-3 pb-1">
        <Overline>{t('search.near')}</Overline>
        {count}
      </Box>
    );
  }
  return (
    <Box className="flex-row gap-3 pt-2.5">
      <Text
        role="heading"
        aria-level={3}
        variant="label"
        weight="semibold"
        numberOfLines={1}
        className="flex-1"
      >
        {section.kind === 'notes' ? t('search.inNotes') : section.title}
      </Text>
      {count}
    </Box>
  );
}
