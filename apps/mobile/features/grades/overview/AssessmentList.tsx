import { useNavigation } from '@react-navigation/native';
import { countExpected, type Column } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, EmptyState, List, ListCard, Text, useFormats } from '@/components/ui';
import { useAccountState } from '@/data';
import { AverageCard } from '../figures/AverageCard';
import { PercentRing } from '../figures/PercentRing';
import { countUnsaved } from '../saving';
import { GradingRow } from '../term/GradingRow';
import type { ViewProps } from './view';

interface CardProps {
  groupId: string;
  column: Column;
  total: number;
}

function AssessmentCard({ groupId, column, total }: CardProps): ReactNode {
  const { t } = useTranslation('grades');
  const navigation = useNavigation();
  const formats = useFormats();
  const { assessment, category, marked, average } = column;
  const unsaved = useAccountState((state) => countUnsaved(state, assessment));
  return (
    <ListCard
      status={`${t(`kind.${assessment.kind}`)} · ${formats.date(assessment.date)}`}
      statusTone={marked === total && total > 0 ? 'success' : 'accent'}
      title={assessment.title}
      detail={t('marked', { marked, total })}
      trailing={<PercentRing percent={average} label={t('classAverage')} />}
      onPress={() => navigation.navigate('Scores', { groupId, assessmentId: assessment.id })}
    >
      <Text variant="caption" tone="muted">
        {[t('outOf', { max: formats.number(assessment.maxScore) }), category?.name]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {unsaved > 0 && (
        <Text variant="label" tone="danger">
          {t('unsaved', { count: unsaved })}
        </Text>
      )}
    </ListCard>
  );
}

export function NoAssessments(): ReactNode {
  const { t } = useTranslation('grades');
  return (
    <EmptyState
      icon="school-outline"
      title={t('noAssessments.title')}
      message={t('noAssessments.message')}
    />
  );
}

/** Newest first, since that is the one still to be marked. */
export function AssessmentList({ group, table, onRefresh }: ViewProps): ReactNode {
  const { t } = useTranslation('grades');
  const { columns, rows, average } = table;
  const summary = (
    <Box className="gap-3 pb-3">
      {columns.length > 0 && (
        <AverageCard
          title={t('classAverage')}
          percent={average}
          details={[
            t('assessmentCount', { count: columns.length }),
            t('studentCount', { count: rows.length }),
          ]}
        />
      )}
      <GradingRow group={group} table={table} />
    </Box>
  );
  return (
    <List
      data={[...columns].reverse()}
      keyExtractor={({ assessment }) => assessment.id}
      renderItem={({ item, index }) => (
        <AssessmentCard
          groupId={group.id}
          column={item}
          total={countExpected(rows.map(({ grades }) => grades.at(-1 - index)))}
        />
      )}
      ListHeaderComponent={summary}
      ListEmptyComponent={NoAssessments}
      onRefresh={onRefresh}
    />
  );
}
