import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-gifted-charts';
import { useFormats } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { ChartCard } from './ChartCard';

const HEIGHT = 130;
const AXIS_WIDTH = 32;
const INSET = 10;
const MAX_DOTS = 24;

/** Needs at least two percents. */
export function TrendChart({ percents }: { percents: number[] }): ReactNode {
  const { t } = useTranslation('grades');
  const { colors } = useTheme();
  const formats = useFormats();
  const description = percents.map((percent) => formats.percent(percent)).join('; ');

  return (
    <ChartCard
      title={t('pupil.trend')}
      hint={t('pupil.trendHint')}
      description={description}
      height={HEIGHT}
    >
      {(width, labelStyle) => (
        <LineChart
          data={percents.map((value) => ({ value }))}
          width={width - AXIS_WIDTH}
          height={HEIGHT}
          maxValue={100}
          noOfSections={4}
          spacing={(width - AXIS_WIDTH - 2 * INSET) / (percents.length - 1)}
          initialSpacing={INSET}
          endSpacing={0}
          thickness={3}
          color={colors.accent}
          dataPointsColor={colors.accent}
          dataPointsRadius={4}
          hideDataPoints={percents.length > MAX_DOTS}
          areaChart
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={0.25}
          endOpacity={0}
          rulesType="solid"
          rulesColor={colors.hairline}
          xAxisColor={colors.hairline}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisTextStyle={labelStyle}
          disableScroll
          // Otherwise it leaves timers running for seconds, for four lines that are not there.
          animateTogether
        />
      )}
    </ChartCard>
  );
}
