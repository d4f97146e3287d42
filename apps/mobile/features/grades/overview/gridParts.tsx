import type { Percent } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classes, Text, Touchable, useFormats, useTextScale } from '@/components/ui';
import { toneOf } from '../figures/tone';

const HEADING_LINE = 18;

export interface LineProps {
  name: string;
  figures: { heading: string; percent: Percent; width: number }[];
  onPress?: () => void;
}

/** A screen reader hears the whole line, each figure with its heading. */
export function Line({ name, figures, onPress }: LineProps): ReactNode {
  const { t } = useTranslation('grades');
  const formats = useFormats();
  const spoken = figures.map(
    ({ heading, percent }) =>
      `${heading}: ${percent === null ? t('notMarked') : formats.percent(percent)}`,
  );
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[name, ...spoken].join('. ')}
      className={classes(
        'min-h-11 flex-row items-center rounded-xl py-1',
        onPress ? 'bg-card' : 'mb-1 bg-field',
      )}
      {...(onPress && { onPress })}
    >
      <Text variant="label" numberOfLines={2} className="min-w-0 flex-1 pl-3 text-left">
        {name}
      </Text>
      {figures.map(({ percent, width }, index) => (
        <Text
          key={index}
          variant="label"
          weight={index === figures.length - 1 ? 'semibold' : 'regular'}
          tone={toneOf(percent)}
          className="shrink-0 text-center"
          style={{ width, fontVariant: ['tabular-nums'] }}
        >
          {percent === null ? '–' : formats.number(percent, 1)}
        </Text>
      ))}
    </Frame>
  );
}

/** Three lines at most. A word too long for the column is cut short, not broken in two. */
export function ColumnHeading({ text }: { text: string }): ReactNode {
  const textScale = useTextScale();
  return (
    <View
      className="flex-row flex-wrap justify-center gap-x-1 overflow-hidden"
      style={{ maxHeight: 3 * HEADING_LINE * textScale }}
    >
      {text.split(' ').map((word, index) => (
        <Text key={index} variant="caption" tone="accent" numberOfLines={1} className="max-w-full">
          {word}
        </Text>
      ))}
    </View>
  );
}
