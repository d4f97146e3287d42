import { useNavigation } from '@react-navigation/native';
import type { Percent } from '@textbook/gradebook';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, IconButton, List, Text, Touchable, useTextScale } from '@/components/ui';
import { NoStudents } from '../NoStudents';
import { NoAssessments } from './AssessmentList';
import { ColumnHeading, Line, type LineProps } from './gridParts';
import type { ViewProps } from './view';

const NAME_WIDTHS = { least: 104, roomy: 180 };
const AVERAGE_WIDTH = 52;
const CELL_WIDTHS = { phone: 62, roomy: 84, most: 130 };

/** Names, headings and averages stay in view, and the assessments between them turn like pages. */
export function GradeGrid({ group, table, onRefresh }: ViewProps): ReactNode {
  const { t } = useTranslation('grades');
  const navigation = useNavigation();
  const textScale = useTextScale();
  const [width, setWidth] = useState(0);
  const [skipped, setSkipped] = useState(0);
  const { columns, rows } = table;
  if (rows.length === 0 || columns.length === 0) {
    return (
      <Column className="pt-1">
        {columns.length === 0 ? <NoAssessments /> : <NoStudents group={group} />}
      </Column>
    );
  }

  const leastWidth = CELL_WIDTHS[width < 600 ? 'phone' : 'roomy'] * textScale;
  const averageWidth = AVERAGE_WIDTH * textScale;
  const count = Math.max(1, Math.floor((width - NAME_WIDTHS.least - averageWidth) / leastWidth));
  // A few assessments take the room that the names can spare, for their headings.
  const spare = (width - NAME_WIDTHS.roomy - averageWidth) / columns.length;
  const cellWidth = Math.max(leastWidth, Math.min(spare, CELL_WIDTHS.most * textScale));
  // Counted back from the newest, where the grid opens.
  const start = Math.max(0, columns.length - skipped - count);
  const shown = columns.slice(start, start + count);
  const later = columns.length - start - shown.length;
  const figuresOf = (percents: Percent[], average: Percent): LineProps['figures'] => [
    ...shown.map(({ heading }, index) => ({
      heading,
      percent: percents[start + index] ?? null,
      width: cellWidth,
    })),
    { heading: t('average'), percent: average, width: averageWidth },
  ];

  return (
    <>
      <Column>
        {shown.length < columns.length && (
          <View className="flex-row items-center justify-between pt-1">
            <IconButton
              icon="chevron-back"
              repeats
              label={t('grid.earlier')}
              disabled={start === 0}
              onPress={() => setSkipped(later + count)}
            />
            <Text variant="label" tone="muted" aria-live="polite">
              {t('grid.range', {
                count: shown.length,
                first: start + 1,
                last: start + shown.length,
                total: columns.length,
              })}
            </Text>
            <IconButton
              icon="chevron-forward"
              repeats
              label={t('grid.later')}
              disabled={later === 0}
              onPress={() => setSkipped(Math.max(0, later - count))}
            />
          </View>
        )}
        <View className="flex-row" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            className="min-w-0 flex-1 self-end py-1 pl-3"
          >
            {t('student')}
          </Text>
          {shown.map(({ assessment, heading }) => (
            <Touchable
              key={assessment.id}
              aria-label={heading}
              className="min-h-11 justify-end px-0.5 py-1"
              style={{ width: cellWidth }}
              onPress={() =>
                navigation.navigate('Scores', { groupId: group.id, assessmentId: assessment.id })
              }
            >
              <ColumnHeading text={heading} />
            </Touchable>
          ))}
          <Text
            variant="caption"
            tone="muted"
            className="self-end py-1 text-center"
            style={{ width: averageWidth }}
          >
            {t('averageShort')}
          </Text>
        </View>
      </Column>
      <List
        data={rows}
        gap={4}
        keyExtractor={({ student }) => student.id}
        ListHeaderComponent={
          <Line
            name={t('classAverage')}
            figures={figuresOf(
              columns.map(({ average }) => average),
              table.average,
            )}
          />
        }
        renderItem={({ item: { student, name, percents, average } }) => (
          <Line
            name={name}
            figures={figuresOf(percents, average)}
            onPress={() =>
              navigation.navigate('StudentGrades', { groupId: group.id, studentId: student.id })
            }
          />
        )}
        onRefresh={onRefresh}
      />
    </>
  );
}
