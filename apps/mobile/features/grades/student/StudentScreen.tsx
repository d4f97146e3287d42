import { useNavigation } from '@react-navigation/native';
import { fields, maxLength } from '@textbook/contract';
import { isActive } from '@textbook/gradebook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Routes } from '@/components/navigation';
import { Button, List, ListCard, Row, RowGroup, Screen, Text, useFormats } from '@/components/ui';
import { useAccount } from '@/data';
import { AverageCard } from '../figures/AverageCard';
import { PercentRing } from '../figures/PercentRing';
import { TrendChart } from '../figures/TrendChart';
import { forGroup, Unavailable } from '../guards';
import { TextDialog } from '../TextDialog';
import { useGradeTable } from '../useGradebook';

export const StudentScreen = forGroup<Routes['StudentGrades']>(function Student({
  group,
  groupId,
  studentId,
}) {
  const { t } = useTranslation('grades');
  const navigation = useNavigation();
  const formats = useFormats();
  const account = useAccount();
  const {
    columns,
    rows: [row],
  } = useGradeTable(group, { studentId });
  const [renaming, setRenaming] = useState(false);
  if (!row) return <Unavailable />;

  const { student, name, grades, percents, average } = row;
  const marked = percents.filter((percent) => percent !== null);
  const results = columns.map(({ assessment }, index) => ({
    assessment,
    grade: grades[index],
    percent: percents[index] ?? null,
  }));

  const header = (
    <View className="gap-3 pb-3">
      <AverageCard
        title={t('average')}
        percent={average}
        details={[
          t('marked', { marked: marked.length, total: columns.length }),
          student.email ?? '',
        ]}
      />
      {marked.length > 1 && <TrendChart percents={marked} />}
      <RowGroup>
        <Row
          icon="create"
          label={t('pupil.registerName')}
          detail={student.registerName ?? student.displayName}
          onPress={() => setRenaming(true)}
        />
      </RowGroup>
    </View>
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
        renderItem={({ item: { assessment, grade, percent } }) => (
          <ListCard
            status={`${t(`kind.${assessment.kind}`)} · ${formats.date(assessment.date)}`}
            title={assessment.title}
            detail={
              percent === null
                ? t('notMarked')
                : `${formats.number(grade?.score ?? 0)} / ${formats.number(assessment.maxScore)}`
            }
            trailing={<PercentRing percent={percent} label={assessment.title} />}
            onPress={() => navigation.navigate('Scores', { groupId, assessmentId: assessment.id })}
          >
            {grade?.comment ? (
              <Text variant="caption" tone="muted">
                {grade.comment}
              </Text>
            ) : null}
          </ListCard>
        )}
      />
      {renaming && (
        <TextDialog
          title={t('pupil.registerName')}
          message={t('pupil.registerNameMessage', { name: student.displayName })}
          icon="create"
          field={{
            label: t('pupil.name'),
            hint: t('pupil.registerNameHint'),
            limit: maxLength.displayName,
            autoCapitalize: 'words',
          }}
          schema={fields.optionalLine(maxLength.displayName)}
          draft={`registerName/${groupId}/${studentId}`}
          initial={student.registerName ?? ''}
          onSave={(registerName) =>
            account.call('updateMember', {
              params: { id: groupId, userId: studentId },
              body: { registerName },
            })
          }
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
});
