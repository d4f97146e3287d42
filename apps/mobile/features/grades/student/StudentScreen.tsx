import { useNavigation } from '@react-navigation/native';
import { countExpected, isActive } from '@textbook/gradebook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes } from '@/components/navigation';
import { Box, Button, List, ListCard, Screen, Tag, Text, useFormats } from '@/components/ui';
import { AverageCard } from '../figures/AverageCard';
import { MarkTags } from '../figures/MarkTags';
import { PercentRing } from '../figures/PercentRing';
import { TrendChart } from '../figures/TrendChart';
import { forGroup, Unavailable } from '../guards';
import { useGradeTable } from '../useGradebook';
import { DetailDialog, DetailRows, type Detail } from './StudentDetails';
import { TermCard } from './TermCard';

export const StudentScreen = forGroup<Routes['StudentGrades']>(function Student({
  group,
  groupId,
  studentId,
}) {
  const { t } = useTranslation(['grades', 'term']);
  const navigation = useNavigation();
  const formats = useFormats();
  const {
    columns,
    rows: [row],
  } = useGradeTable(group, { studentId });
  const [editing, setEditing] = useState<Detail>();
  if (!row) return <Unavailable />;

  const { student, name, grades, percents, average, term } = row;
  const marked = percents.filter((percent) => percent !== null);
  const results = columns.map(({ assessment, category }, index) => ({
    assessment,
    category,
    isDropped: term?.parts.some(({ dropped }) => dropped === index),
    grade: grades[index],
    percent: percents[index] ?? null,
  }));

  const header = (
    <Box className="gap-3 pb-3">
      {term && <TermCard term={term} columns={columns} />}
      <AverageCard
        ringSize={term && 68}
        title={t('average')}
        percent={average}
        details={[
          t('marked', { marked: marked.length, total: countExpected(grades) }),
          student.email ?? '',
        ]}
      />
      <DetailRows group={group} student={student} onEdit={setEditing} />
      {marked.length > 1 && <TrendChart percents={marked} />}
    </Box>
  );
  return (
    <Screen
      title={name}
      subline={isActive(student) ? group.name : t('removed')}
      scroll={false}
      footer={
        <Button
          icon="share-outline"
          label={t('pupil.report')}
          onPress={() => navigation.navigate('GradeExport', { groupId, studentId })}
        />
      }
    >
      <List
        data={results.reverse()}
        keyExtractor={({ assessment }) => assessment.id}
        ListHeaderComponent={header}
        renderItem={({ item: { assessment, category, isDropped, grade, percent } }) => (
          <ListCard
            status={`${category?.name ?? t(`kind.${assessment.kind}`)} · ${formats.date(assessment.date)}`}
            title={assessment.title}
            detail={
              percent === null
                ? grade?.status
                  ? undefined
                  : t('notMarked')
                : `${formats.number(grade?.score ?? 0)} / ${formats.number(assessment.maxScore)}`
            }
            trailing={<PercentRing percent={percent} label={assessment.title} />}
            onPress={() => navigation.navigate('Scores', { groupId, assessmentId: assessment.id })}
          >
            {(grade?.status || grade?.late || isDropped) && (
              <Box className="flex-row flex-wrap gap-1.5">
                <MarkTags mark={grade} />
                {isDropped && <Tag tone="muted" label={t('term:pupil.dropped')} />}
              </Box>
            )}
            {grade?.comment ? (
              <Text variant="caption" tone="muted">
                {grade.comment}
              </Text>
            ) : null}
          </ListCard>
        )}
      />
      {editing && (
        <DetailDialog
          group={group}
          student={student}
          detail={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
});
