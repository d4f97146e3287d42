import { distributionOf, type Percent } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { ChartCard } from './ChartCard';
import { toneOf } from './tone';

const HEIGHT = 150;
const GAP = 6;
/** The chart keeps this room for an axis even when it draws none. */
const AXIS_WIDTH = 10;

export function DistributionChart({ percents }: { percents: Percent[] }): ReactNode {
  const { t } = useTranslation('grades');
  const { colors } = useTheme();
  const bands = distributionOf(percents).map((count, index) => ({ count, from: index * 10 }));
  const description = bands
    .filter(({ count }) => count > 0)
    .map(({ count, from }) =>
      t('scores.band', { from, to: from + 10, students: t('studentCount', { count }) }),
    )
    .join('. ');

  return (
    <ChartCard
      title={t('scores.distribution')}
      hint={t('scores.distributionHint')}
      description={description}
      height={HEIGHT}
    >
      {(width, labelStyle) => (
        <BarChart
          data={bands.map(({ count, from }) => ({
            value: count,
            label: String(from),
            frontColor: colors[toneOf(from)],
            topLabelComponent: () =>
              count > 0 && (
                <Text variant="caption" weight="semibold" allowFontScaling={false}>
                  {count}
                </Text>
              ),
          }))}
          width={width - AXIS_WIDTH}
          height={HEIGHT}
          maxValue={Math.max(...bands.map(({ count }) => count)) * 1.15}
          barWidth={(width - 2 * AXIS_WIDTH) / bands.length - GAP}
          spacing={GAP}
          initialSpacing={GAP / 2}
          endSpacing={0}
          barBorderTopLeftRadius={6}
          barBorderTopRightRadius={6}
          xAxisColor={colors.hairline}
          xAxisLabelTextStyle={labelStyle}
          yAxisThickness={0}
          yAxisLabelWidth={AXIS_WIDTH}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      )}
    </ChartCard>
  );
}
