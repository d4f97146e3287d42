import type { Assessment } from '@textbook/contract';
import { countExpected, percentOf, statisticsOf, type RosterEntry } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Card, Notice, Text, useFormats } from '@/components/ui';
import { useRecordsByKey } from '@/data';
import { AverageCard } from '../figures/AverageCard';
import { DistributionChart } from '../figures/DistributionChart';

interface Props {
  assessment: Assessment;
  roster: RosterEntry[];
  /** Adds the median, the extremes and the distribution to the average. */
  inFull: boolean;
}

export function ClassFigures({ assessment, roster, inFull }: Props): ReactNode {
  const { t } = useTranslation('grades');
  const formats = useFormats();
  const grades = useRecordsByKey('grades', assessment.id);
  const percents = roster.map(({ student }) => {
    const score = grades[student.id]?.score ?? null;
    return score === null ? null : percentOf(score, assessment.maxScore);
  });
  const { average, marked, ...measures } = statisticsOf(percents);
  const total = countExpected(roster.map(({ student }) => grades[student.id]));

  return (
    <Box className="gap-3">
      <AverageCard
        title={t('classAverage')}
        percent={average}
        details={[t('marked', { marked, total })]}
        ringSize={inFull ? undefined : 68}
      />
      {inFull && marked === 0 && <Notice tone="muted" message={t('scores.noneYet')} />}
      {inFull && marked > 0 && (
        <>
          <Card className="flex-row flex-wrap">
            {(['lowest', 'median', 'highest'] as const).map((measure) => (
              <Box key={measure} accessible className="grow items-center">
                <Text variant="caption" tone="muted">
                  {t(`scores.${measure}`)}
                </Text>
                <Text variant="heading">{formats.percent(measures[measure] ?? 0)}</Text>
              </Box>
            ))}
          </Card>
          <DistributionChart percents={percents} />
        </>
      )}
    </Box>
  );
}
