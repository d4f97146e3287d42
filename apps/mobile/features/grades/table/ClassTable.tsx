import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, GUTTER, useIsWide } from '@/components/ui';
import { NoStudents } from '../NoStudents';
import { NoAssessments } from '../overview/AssessmentList';
import type { ViewProps } from '../overview/view';
import { PercentTable } from './PercentTable';
import { Spreadsheet } from './Spreadsheet';

/** Every student against every assessment, across the whole screen. */
export function ClassTable(props: ViewProps): ReactNode {
  const { columns, rows } = props.table;
  const Table = useIsWide() ? Spreadsheet : PercentTable;
  const [width, setWidth] = useState(useWindowDimensions().width);
  if (rows.length === 0 || columns.length === 0) {
    return (
      <Column className="pt-1">
        {columns.length === 0 ? <NoAssessments /> : <NoStudents group={props.group} />}
      </Column>
    );
  }
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <Table {...props} width={width - 2 * GUTTER} />
    </View>
  );
}
