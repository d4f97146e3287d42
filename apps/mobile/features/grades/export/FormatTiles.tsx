import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { classes, Field, Icon, Text, Touchable, useTextScale } from '@/components/ui';
import type { Choices } from './choices';

type Format = Choices['format'];

export const FORMAT_ICONS = {
  xlsx: 'grid-outline',
  docx: 'document-text-outline',
  pdf: 'print-outline',
} as const;

/** At the usual text size, the room that a tile takes without breaking "Spreadsheet". */
const TILE_ROOM = 108;
/** The form is no wider than this beside its preview, and its screen has this much padding. */
const FORM = { maxWidth: 380, padding: 40 };

interface Props {
  formats: Format[];
  value: Format;
  onChange: (format: Format) => void;
}

export function FormatTiles({ formats, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('grades');
  const room = Math.min(FORM.maxWidth, useWindowDimensions().width - FORM.padding);
  const stacked = formats.length * TILE_ROOM * useTextScale() > room;
  return (
    <Field label={t('export.format')}>
      <View
        role="radiogroup"
        aria-label={t('export.format')}
        className={classes('gap-2', !stacked && 'flex-row')}
      >
        {formats.map((format) => {
          const chosen = format === value;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={chosen}
              aria-label={`${t(`export.formats.${format}`)} (.${format})`}
              onPress={() => onChange(format)}
              className={classes(
                'rounded-2xl',
                stacked ? 'flex-row items-center gap-3 p-3' : 'flex-1 gap-0.5 px-2 py-2.5',
                chosen ? 'bg-accent' : 'bg-card',
              )}
            >
              <Icon name={FORMAT_ICONS[format]} size={24} tone={chosen ? 'onAccent' : 'accent'} />
              <Text
                variant="label"
                weight="semibold"
                tone={chosen ? 'onAccent' : 'default'}
                className={stacked ? 'flex-1 text-left' : 'pt-1.5'}
              >
                {t(`export.formats.${format}`)}
              </Text>
              <Text variant="caption" tone={chosen ? 'onAccent' : 'muted'}>{`.${format}`}</Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
