import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classes, Text, Touchable, useFormats } from '@/components/ui';
import { toneOf } from '../figures/tone';
import { useNotation } from '../useGradebook';
import type { Row } from './figures';
import type { SizedColumn } from './Headings';

interface Props {
  /** Without one, it is the line of class averages. */
  row?: Row;
  name: string;
  columns: SizedColumn[];
  onPress?: () => void;
}

/** A screen reader hears the whole line, each figure with its heading. */
export function Line({ row, name, columns, onPress }: Props): ReactNode {
  const { t } = useTranslation('grades');
  const formats = useFormats();
  const notation = useNotation();
  const figures = columns.map((column) => ({
    ...column,
    ...(row
      ? column.of(row, notation)
      : { text: notation.percent(column.ofClass), percent: column.ofClass }),
  }));
  const spoken = figures.map(({ heading, text, percent }) => {
    const figure =
      percent === null ? text : text.replace(notation.percent(percent), formats.percent(percent));
    return `${heading}: ${figure || t('notMarked')}`;
  });
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[name, ...spoken].join('. ')}
      className={classes(
        'min-h-11 flex-row items-center rounded-xl py-1',
        row ? 'bg-card' : 'mb-1 bg-field',
      )}
      {...(onPress && { onPress })}
    >
      <Text variant="label" className="min-w-0 flex-1 pl-3 text-left">
        {name}
      </Text>
      {figures.map(({ text, percent, width, assessment }, index) => (
        <Text
          key={index}
          variant="label"
          weight={assessment ? 'regular' : 'semibold'}
          tone={toneOf(percent)}
          className="shrink-0 text-center"
          style={{ width, fontVariant: ['tabular-nums'] }}
        >
          {text || '–'}
        </Text>
      ))}
    </Frame>
  );
}
