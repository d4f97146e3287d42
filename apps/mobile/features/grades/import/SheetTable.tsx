import type { CellOutcome, ImportPreview, PreviewRow } from '@textbook/gradebook';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Box, classes, Column, GUTTER, Icon, Text, Touchable, useTextScale } from '@/components/ui';
import { ColumnPager } from '../table/ColumnPager';
import { useColumnWindow } from '../table/columnWindow';
import { useSidewaysWheel } from '../table/useScrolling';
import { useWording } from './wording';

const STUDENT_WIDTH = { phone: 132, roomy: 220 };
const CELL_WIDTH = { min: 104, max: 260 };

function Cell({
  text,
  outcome,
  width,
}: {
  text: string;
  outcome: CellOutcome | undefined;
  width: number;
}): ReactNode {
  const { t } = useTranslation('sheets');
  const wording = useWording();
  const placed = outcome && 'after' in outcome ? outcome : undefined;
  const isWrong = outcome && !placed;
  const { score, status } = placed?.after ?? {};
  const isConverted =
    typeof score === 'number' && !status && parseFloat(text.replace(',', '.')) !== score;
  const washes = { adds: 'bg-success/15', replaces: 'bg-caution/15', none: '' };
  return (
    <Box className="py-0.5 pl-1" style={{ width }}>
      <Box
        className={classes(
          'flex-1 justify-center rounded-lg px-2 py-1',
          isWrong ? 'bg-danger/15' : placed && washes[placed.effect],
        )}
      >
        <Text
          variant="label"
          weight={placed ? 'semibold' : 'regular'}
          tone={outcome ? 'default' : 'muted'}
          numberOfLines={2}
        >
          {isConverted ? `${text} → ${wording.fields({ score })}` : text}
        </Text>
        {placed?.effect === 'replaces' && (
          <Text variant="caption" numberOfLines={2}>
            {t('replaces', { mark: wording.fields(placed.before) })}
          </Text>
        )}
        {outcome && 'problem' in outcome && (
          <Text variant="caption">{wording.problem(outcome)}</Text>
        )}
      </Box>
    </Box>
  );
}

function StudentButton({ row, onPress }: { row: PreviewRow; onPress: () => void }): ReactNode {
  const { t } = useTranslation('sheets');
  const { student, doubt, candidates, kind, label, index } = row;
  const unmatched =
    doubt === 'similarName' && candidates.length === 1
      ? `${candidates[0]?.name}?`
      : t(doubt ? 'row.choose' : `row.${kind}`);
  return (
    <Touchable
      className={classes(
        'my-0.5 min-h-11 min-w-0 flex-1 justify-center rounded-lg px-2 py-1',
        doubt ? 'bg-caution/15' : student && 'bg-card',
      )}
      onPress={onPress}
    >
      <Text
        variant="label"
        weight={student || doubt ? 'medium' : 'regular'}
        tone={student || doubt ? 'default' : 'muted'}
        className="text-left"
      >
        {student?.name ?? unmatched}
      </Text>
      <Text
        variant="caption"
        tone={doubt ? 'default' : 'muted'}
        numberOfLines={2}
        className="text-left"
      >
        {[t('row.number', { row: index + 1 }), label !== student?.name && label]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Touchable>
  );
}

interface Props {
  preview: ImportPreview;
  header: ReactNode;
  onColumn: (column: number) => void;
  onRow: (row: number) => void;
}

/** The sheet as it was written, with what each column is taken for and whom each row is about. */
export function SheetTable({
  preview: { columns, rows },
  header,
  onColumn,
  onRow,
}: Props): ReactNode {
  const { t } = useTranslation('sheets');
  const wording = useWording();
  const textScale = useTextScale();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * GUTTER);
  const room = width - STUDENT_WIDTH[width < 600 ? 'phone' : 'roomy'];
  const [start] = useState(() =>
    Math.max(
      0,
      columns.findIndex(({ assessment, doubt }) => assessment ?? doubt),
    ),
  );
  const paged = useColumnWindow(
    columns.map(() => CELL_WIDTH.min * textScale),
    room,
    CELL_WIDTH.max,
    { first: start },
  );
  const wheel = useSidewaysWheel(paged.shift);
  const shown = columns
    .slice(paged.first, paged.first + paged.widths.length)
    .map((column, at) => ({ column, index: paged.first + at, width: paged.widths[at] ?? 0 }));

  const headings = (
    <Column className="gap-1 bg-page pb-1">
      <ColumnPager columns={paged} />
      <View
        className="flex-row"
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
        }
      >
        <Text variant="caption" tone="muted" className="min-w-0 flex-1 self-end px-2 py-1">
          {t('row.student')}
        </Text>
        {shown.map(({ column, index, width }) => {
          const isUsed = column.use.kind !== 'ignored';
          return (
            <Box key={index} className="pl-1" style={{ width }}>
              <Touchable
                aria-label={`${t('columnTitle', { column: wording.column(column, index) })}: ${wording.use(column)}`}
                className={classes(
                  'min-h-11 flex-1 justify-between rounded-lg px-2 py-1.5',
                  isUsed ? 'bg-accent/15' : 'bg-field',
                )}
                onPress={() => onColumn(index)}
              >
                <Box className="flex-row items-center gap-1">
                  <Text
                    variant="caption"
                    tone="muted"
                    numberOfLines={1}
                    className="flex-1 text-left"
                  >
                    {wording.column(column, index)}
                  </Text>
                  <Icon name="chevron-down" size={14} tone="muted" />
                </Box>
                <Text
                  variant="label"
                  weight={isUsed ? 'semibold' : 'regular'}
                  numberOfLines={3}
                  className="text-left"
                >
                  {wording.use(column)}
                </Text>
              </Touchable>
            </Box>
          );
        })}
      </View>
    </Column>
  );

  return (
    <View className="flex-1" {...wheel}>
      <FlatList
        data={[null, ...rows]}
        keyExtractor={(row) => String(row?.index)}
        ListHeaderComponent={<Column>{header}</Column>}
        stickyHeaderIndices={[1]}
        initialNumToRender={14}
        windowSize={5}
        removeClippedSubviews={false}
        contentContainerStyle={{ paddingBottom: 16 }}
        renderItem={({ item: row }) =>
          row === null ? (
            headings
          ) : (
            <Column className="flex-row">
              <StudentButton row={row} onPress={() => onRow(row.index)} />
              {shown.map(({ index, width }) => (
                <Cell
                  key={index}
                  text={row.cells[index] ?? ''}
                  outcome={row.outcomes[index]}
                  width={width}
                />
              ))}
            </Column>
          )
        }
      />
    </View>
  );
}
