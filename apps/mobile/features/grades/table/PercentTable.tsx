import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, List, Text, useTextScale } from '@/components/ui';
import type { ViewProps } from '../overview/view';
import { useNotation } from '../useGradebook';
import { ColumnPager } from './ColumnPager';
import { headingWidth, useColumnWindow } from './columnWindow';
import { percentColumn, useTotalColumns, type TableColumn } from './figures';
import { Headings } from './Headings';
import { Line } from './Line';

const NAME_WIDTH = { phone: 108, roomy: 180 };
const TERM_WIDTH = 72;
const CELL_WIDTH = { min: 62, max: 110 };

/** The class table on a phone. Names and the last figure stay in view, and the rest turn like pages. */
export function PercentTable({
  group,
  table,
  onRefresh,
  width,
}: ViewProps & { width: number }): ReactNode {
  const { t } = useTranslation(['sheets', 'grades']);
  const { codes } = useNotation();
  const hasCodes = table.rows.some(({ grades }) =>
    grades.some((grade) => grade?.status ?? grade?.late),
  );
  const navigation = useNavigation();
  const textScale = useTextScale();
  const all = [...table.columns.map(percentColumn), ...useTotalColumns(table)];
  const needed = all.map(
    ({ heading }) => Math.max(CELL_WIDTH.min, headingWidth(heading)) * textScale,
  );
  const pinnedWidth = (table.grading ? TERM_WIDTH : CELL_WIDTH.min) * textScale;
  const room = width - NAME_WIDTH[width < 500 ? 'phone' : 'roomy'] - pinnedWidth;
  // Homework joins the gradebook when it is set, so the last columns are often still empty.
  const lastMarked = table.columns.findLastIndex(({ average }) => average !== null);
  const paged = useColumnWindow(needed.slice(0, -1), room, CELL_WIDTH.max * textScale, {
    last: Math.max(0, lastMarked),
  });
  const columns = [
    ...paged.widths.map((width, at) => ({ ...(all[paged.first + at] as TableColumn), width })),
    { ...(all.at(-1) as TableColumn), width: pinnedWidth },
  ];

  return (
    <>
      <Column className="pt-1">
        <ColumnPager columns={paged} />
        <Headings groupId={group.id} columns={columns} />
      </Column>
      <List
        data={table.rows}
        gap={4}
        keyExtractor={({ student }) => student.id}
        ListHeaderComponent={<Line name={t('grades:classAverage')} columns={columns} />}
        renderItem={({ item: row }) => (
          <Line
            row={row}
            name={row.name}
            columns={columns}
            onPress={() =>
              navigation.navigate('StudentGrades', { groupId: group.id, studentId: row.student.id })
            }
          />
        )}
        ListFooterComponent={
          hasCodes ? (
            <Text variant="caption" tone="muted" className="px-3 pt-3">
              {t('table.key', codes)}
            </Text>
          ) : null
        }
        onRefresh={onRefresh}
      />
    </>
  );
}
