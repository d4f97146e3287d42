import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Box, Field, Icon, Touchable } from '@/components/ui';
import { labelColors } from '@/contexts/tokens';

interface Props {
  value: string;
  onChange: (color: string) => void;
}

const colorNames = Object.keys(labelColors) as (keyof typeof labelColors)[];

export function ColorField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('library');
  return (
    <Field label={t('subject.color')}>
      <View role="radiogroup" aria-label={t('subject.color')} className="flex-row flex-wrap">
        {colorNames.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={labelColors[name] === value}
            className="h-12 w-1/4 items-center justify-center rounded-xl"
            onPress={() => onChange(labelColors[name])}
          >
            <Box
              className="size-9 items-center justify-center rounded-full"
              style={{ backgroundColor: labelColors[name] }}
            >
              {labelColors[name] === value && <Icon name="checkmark" tone="onAccent" />}
            </Box>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
