import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classes, Field, Icon, Text, Touchable } from '@/components/ui';
import type { Choices } from './choices';

type Format = Choices['format'];

export const FORMAT_ICONS = {
  xlsx: 'grid-outline',
  docx: 'document-text-outline',
  pdf: 'print-outline',
} as const;

interface Props {
  formats: Format[];
  value: Format;
  onChange: (format: Format) => void;
}

export function FormatTiles({ formats, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('grades');
  return (
    <Field label={t('export.format')}>
      <View role="radiogroup" aria-label={t('export.format')} className="flex-row flex-wrap gap-2">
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
                'grow gap-0.5 rounded-2xl p-2.5',
                chosen ? 'bg-accent' : 'bg-card',
              )}
            >
              <Icon name={FORMAT_ICONS[format]} size={24} tone={chosen ? 'onAccent' : 'accent'} />
              <Text
                variant="label"
                weight="semibold"
                tone={chosen ? 'onAccent' : 'default'}
                className="pt-1.5"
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
