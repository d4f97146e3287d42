import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column, List, useTextScale } from '@/components/ui';
import type { ViewProps } from '../overview/view';
import { ColumnPager } from './ColumnPager';
import { headingWidth, useColumnWindow } from './columnWindow';
import { percentColumn, useTotalColumns, type TableColumn } from './figures';
import { Headings } from './Headings';
import { Line } from './Line';

const NAME_WIDTH = { phone: 108, roomy: 180 };
const CELL_WIDTH = { min: 62, max: 110 };

/** The class table on a phone. Names and the last figure stay in view, and the rest turn like pages. */
export function PercentTable({
  group,
  table,
  onRefresh,
  width,
}: ViewProps & { width: number }): ReactNode {
  const navigation = useNavigation();
  const textScale = useTextScale();
  const all = [...table.columns.map(percentColumn), ...useTotalColumns(table)];
  const needed = all.map(
    ({ heading }) => Math.max(CELL_WIDTH.min, headingWidth(heading)) * textScale,
  );
  const pinnedWidth = CELL_WIDTH.min * textScale;
  const room = width - NAME_WIDTH[width < 500 ? 'phone' : 'roomy'] - pinnedWidth;
  const paged = useColumnWindow(needed.slice(0, -1), room, CELL_WIDTH.max * textScale);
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
        ListHeaderComponent={<Line columns={columns} />}
        renderItem={({ item: row }) => (
          <Line
            row={row}
            columns={columns}
            onPress={() =>
              navigation.navigate('StudentGrades', { groupId: group.id, studentId: row.student.id })
            }
          />
        )}
        onRefresh={onRefresh}
      />
    </>
  );
}
