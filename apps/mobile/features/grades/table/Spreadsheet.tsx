import type { Assessment } from '@textbook/contract';
import type { GradeTable } from '@textbook/gradebook';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type TextInput } from 'react-native';
import { Box, Chip, Column, GUTTER, useTextScale } from '@/components/ui';
import { copyText } from '@/platform/clipboard';
import { haptics } from '@/platform/haptics';
import type { ViewProps } from '../overview/view';
import { useNotation } from '../useGradebook';
import { CellBar } from './CellBar';
import { CellInput } from './CellInput';
import { ColumnPager } from './ColumnPager';
import { headingWidth, useColumnWindow } from './columnWindow';
import { moveCursor, useCursor, type Key } from './cursor';
import { percentColumn, useTotalColumns, type Row, type TableColumn } from './figures';
import { Headings } from './Headings';
import { Line } from './Line';
import { SheetRow, type RowLayout } from './SheetRow';
import { useBlockPaste, useHistory } from './useBlockPaste';
import { useCellEditor } from './useCellEditor';
import { useRowInView, useSidewaysWheel } from './useScrolling';

const ROW_HEIGHT = 44;
const NAME_WIDTH = 210;
const CELL_WIDTH = { min: 72, max: 220 };
const DOUBLE_PRESS = 500;
const TOTAL_WIDTHS = [80, 110];

const sum = (widths: number[]): number => widths.reduce((total, width) => total + width, 0);
const keyOf = ({ student }: Row): string => student.id;

/** The titles and the class's averages, which no key press need draw again. */
const Head = memo(function Head({
  table,
  layout,
}: {
  table: GradeTable;
  layout: RowLayout;
}): ReactNode {
  const { t } = useTranslation('sheets');
  const all = table.columns.map(percentColumn);
  const columns = [
    ...layout.columns.map(({ index, width }) => ({ ...(all[index] as TableColumn), width })),
    ...useTotalColumns(table).map((column, at) => ({
      ...column,
      width: layout.totalWidths[at] ?? 0,
    })),
  ];
  return (
    <>
      <Headings groupId={layout.groupId} columns={columns} showsMaxima={!layout.showsPercents} />
      <Line name={t('table.classPercent')} columns={columns} />
    </>
  );
});

/** The class table on a wide screen, edited like a spreadsheet. */
export function Spreadsheet({ group, table, width }: ViewProps & { width: number }): ReactNode {
  const { t } = useTranslation('sheets');
  const notation = useNotation();
  const textScale = useTextScale();
  const input = useRef<TextInput>(null);
  const [showsPercents, setShowsPercents] = useState(false);
  const { rows, columns } = table;
  const readOnly = group.archived;

  const height = ROW_HEIGHT * textScale;
  const totalWidths = TOTAL_WIDTHS.slice(0, table.grading ? 2 : 1).map(
    (width) => width * textScale,
  );
  const needed = useMemo(
    () => columns.map(({ heading }) => Math.max(CELL_WIDTH.min, headingWidth(heading)) * textScale),
    [columns, textScale],
  );
  const paged = useColumnWindow(needed, width - NAME_WIDTH - sum(totalWidths), CELL_WIDTH.max, {
    last: columns.length - 1,
  });
  const { first, widths } = paged;

  const [cursor, placeCursor] = useCursor(table, paged);
  const row = rows[cursor.row] as Row;
  const assessment = columns[cursor.column]?.assessment as Assessment;
  const history = useHistory(group.id);
  const editor = useCellEditor(assessment, row.student.id, (change) => history.record([change]));
  const { list, scrolling, reveal } = useRowInView<Row>(height);
  const wheel = useSidewaysWheel(paged.shift);

  useBlockPaste({
    groupId: group.id,
    table,
    cursor,
    history,
    takes(text) {
      const isBlock = editor.mode === 'ready' || /[\t\r\n]/.test(text.trim());
      const isTaken = !readOnly && isBlock && input.current?.isFocused() === true;
      if (isTaken && editor.mode !== 'ready') editor.cancel();
      return isTaken;
    },
  });

  function move(key: Key): boolean {
    const next = moveCursor(cursor, key, rows.length, columns.length);
    if (!next) return false;
    if (editor.mode !== 'ready' && editor.problem) {
      haptics.error();
      return true;
    }
    editor.commit();
    placeCursor(next);
    reveal(next.row);
    return true;
  }

  const select = useRef<RowLayout['onSelect']>(undefined);
  const pressedAt = useRef(0);
  useEffect(() => {
    select.current = (studentId, column) => {
      const place = { row: rows.findIndex(({ student }) => student.id === studentId), column };
      const isAgain = place.row === cursor.row && column === cursor.column;
      if (isAgain && !readOnly && Date.now() - pressedAt.current < DOUBLE_PRESS) editor.edit();
      pressedAt.current = Date.now();
      placeCursor(place);
      reveal(place.row);
      input.current?.focus();
    };
  });

  const next: RowLayout = {
    groupId: group.id,
    height,
    columns: columns.slice(first, first + widths.length).map(({ assessment, heading }, at) => ({
      assessment,
      heading,
      index: first + at,
      width: widths[at] ?? 0,
    })),
    totalWidths,
    showsPercents,
    onSelect: (...cell) => select.current?.(...cell),
  };
  const layout = useLastEqual(next);
  const renderRow = useCallback(
    ({ item }: { item: Row }) => <SheetRow row={item} layout={layout} />,
    [layout],
  );

  const at = cursor.column - first;
  const box = {
    top: cursor.row * height,
    right: sum([...widths.slice(at + 1), ...totalWidths]),
    width: widths[at] ?? 0,
    height,
  };
  return (
    <View className="flex-1" {...wheel}>
      <Column>
        <Box className="flex-row items-center gap-4">
          <CellBar
            assessment={assessment}
            entry={row}
            problem={editor.problem}
            readOnly={readOnly}
          />
          <Chip
            label={t('table.percents')}
            selected={showsPercents}
            onPress={() => setShowsPercents(!showsPercents)}
          />
          <ColumnPager columns={paged} />
        </Box>
        <Head table={table} layout={layout} />
      </Column>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        initialNumToRender={16}
        windowSize={3}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ width, marginLeft: GUTTER }}
        ListHeaderComponentStyle={{ zIndex: 1 }}
        ListHeaderComponent={
          <CellInput
            ref={input}
            label={t('table.cell', { name: row.name, title: columns[cursor.column]?.heading })}
            box={box}
            editor={editor}
            readOnly={readOnly}
            onMove={move}
            shortcuts={{
              z: () => history.undo(),
              c: () => void copyText(notation.mark(row.grades[cursor.column])),
            }}
          />
        }
        {...scrolling}
      />
    </View>
  );
}

/** Keeps the earlier layout while the new one says the same. */
function useLastEqual(layout: RowLayout): RowLayout {
  const [kept, setKept] = useState(layout);
  if (JSON.stringify(kept) === JSON.stringify(layout)) return kept;
  setKept(layout);
  return layout;
}
