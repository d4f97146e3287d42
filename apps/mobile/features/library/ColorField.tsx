import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Icon, Touchable } from '@/components/ui';
import { subjectColors } from './subjects';

interface Props {
  value: string;
  onChange: (color: string) => void;
}

const colorNames = Object.keys(subjectColors) as (keyof typeof subjectColors)[];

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
            aria-checked={subjectColors[name] === value}
            className="h-12 w-1/4 items-center justify-center rounded-xl"
            onPress={() => onChange(subjectColors[name])}
          >
            <View
              className="size-9 items-center justify-center rounded-full"
              style={{ backgroundColor: subjectColors[name] }}
            >
              {subjectColors[name] === value && <Icon name="checkmark" tone="onAccent" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
