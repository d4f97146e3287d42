import { useNavigation } from '@react-navigation/native';
import { countExpected, nameOf } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, List, ListCard, Row, RowGroup, Segmented, Text, useFormats } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { PercentRing } from '../figures/PercentRing';
import { Namesake } from '../Namesake';
import { NoStudents } from '../NoStudents';
import { nameOrders, useNameOrder, useRoster } from '../useGradebook';
import type { ViewProps } from './view';

export function StudentList({ group, table, onRefresh }: ViewProps): ReactNode {
  const { t } = useTranslation(['grades', 'term']);
  const navigation = useNavigation();
  const formats = useFormats();
  const { local } = useAccount();
  const order = useNameOrder(group.id);
  const removed = useRoster(group.id, 'removed');
  const open = (studentId: string): void =>
    navigation.navigate('StudentGrades', { groupId: group.id, studentId });

  const sorting = (
    <Segmented
      label={t('order.label')}
      className="pb-3"
      options={(['first', 'last'] as const).map((value) => ({ value, label: t(`order.${value}`) }))}
      value={order}
      onChange={(value) => attempt(local.set(nameOrders, group.id, value))}
    />
  );
  const leavers = (
    <Box className="pt-3">
      <RowGroup title={t('removed')}>
        {removed.map(({ student, name }) => (
          <Row key={student.id} label={name} onPress={() => open(student.id)} />
        ))}
      </RowGroup>
    </Box>
  );
  return (
    <List
      data={table.rows}
      gap={8}
      keyExtractor={({ student }) => student.id}
      renderItem={({ item: { student, name, grades, percents, average, term } }) => (
        <ListCard
          title={nameOf(student)}
          detail={t('marked', {
            marked: percents.filter((percent) => percent !== null).length,
            total: countExpected(grades),
          })}
          trailing={
            <>
              {term?.grade ? (
                <Text variant="heading" className="max-w-[30%] text-right">
                  {term.grade}
                </Text>
              ) : null}
              <PercentRing
                percent={term ? term.percent : average}
                label={t(term ? 'term:title' : 'average')}
                size={60}
              />
            </>
          }
          onPress={() => open(student.id)}
        >
          <Namesake {...{ name, student }} />
          {term && average !== null && (
            <Text variant="caption" tone="muted">
              {t('term:pupil.average', { percent: formats.percent(average) })}
            </Text>
          )}
        </ListCard>
      )}
      ListHeaderComponent={table.rows.length > 1 ? sorting : null}
      ListEmptyComponent={<NoStudents group={group} />}
      ListFooterComponent={removed.length > 0 ? leavers : null}
      onRefresh={onRefresh}
    />
  );
}
