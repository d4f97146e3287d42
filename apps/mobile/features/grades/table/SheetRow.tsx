import { useNavigation } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { markOf } from '@textbook/contract';
import { parseMark, type Column } from '@textbook/gradebook';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Box, classes, Text, Touchable } from '@/components/ui';
import { gradeKey, selectLocal, useAccountState, type AccountState } from '@/data';
import { toneOf } from '../figures/tone';
import { drafts, refusedEdit, selectDraft } from '../saving';
import { useNotation } from '../useGradebook';
import { averageFigure, termFigure, type Row } from './figures';

/** What every row shares. It stays the same object while scores change. */
export interface RowLayout {
  groupId: string;
  height: number;
  columns: { assessment: Column['assessment']; heading: string; index: number; width: number }[];
  totalWidths: number[];
  showsPercents: boolean;
  onSelect(studentId: string, column: number): void;
}

const refusalsIn = weakMapMemoize(
  (outbox: AccountState['outbox']) =>
    new Map(outbox.filter(({ state }) => state === 'refused').map((entry) => [entry.id, entry])),
);

const NONE: undefined[] = [];

/** For each column, what stands in place of the saved mark: typed text, or a refused write. */
function useUnsaved(
  studentId: string,
  { columns }: RowLayout,
): (string | ReturnType<typeof refusedEdit>)[] {
  return useAccountState((state) => {
    const refusals = refusalsIn(state.outbox);
    const hasDraft = Object.values(selectLocal(state, drafts)).some(
      (draft) => draft.studentId === studentId,
    );
    if (!hasDraft && refusals.size === 0) return NONE;
    return columns.map(
      ({ assessment: { id } }) =>
        selectDraft(state, id, studentId)?.text ??
        refusedEdit(refusals.get(gradeKey(id, studentId))),
    );
  }, shallowEqual);
}

interface Props {
  row: Row;
  layout: RowLayout;
}

/** Every save builds the table anew, and only the row that changed is drawn again. */
const isSame = ({ row: a, layout }: Props, { row: b, ...next }: Props): boolean =>
  layout === next.layout &&
  a.name === b.name &&
  a.average === b.average &&
  a.term?.percent === b.term?.percent &&
  a.term?.grade === b.term?.grade &&
  shallowEqual(a.grades, b.grades);

export const SheetRow = memo(function SheetRow({ row, layout }: Props): ReactNode {
  const { t } = useTranslation('grades');
  const navigation = useNavigation();
  const notation = useNotation();
  const { groupId, height, columns, totalWidths, showsPercents, onSelect } = layout;
  const studentId = row.student.id;
  const unsaved = useUnsaved(studentId, layout);
  const totals = [averageFigure(row, notation), termFigure(row, notation)];

  return (
    <Box className="flex-row border-b border-hairline" style={{ height }}>
      <Touchable
        className="min-w-0 flex-1 justify-center pl-3"
        onPress={() => navigation.navigate('StudentGrades', { groupId, studentId })}
      >
        <Text variant="label" numberOfLines={2} className="text-left">
          {row.name}
        </Text>
      </Touchable>
      {columns.map(({ assessment, heading, index, width }, at) => {
        const [grade, percent = null, edit] = [row.grades[index], row.percents[index], unsaved[at]];
        const saved = showsPercents ? notation.markedPercent(percent, grade) : notation.mark(grade);
        const text =
          typeof edit === 'object' ? notation.mark(markOf({ ...grade, ...edit })) : (edit ?? saved);
        const isWrong =
          typeof edit === 'string'
            ? 'problem' in parseMark(edit, assessment.maxScore)
            : edit !== undefined;
        return (
          // No Touchable, whose guard would drop the second press of a double click.
          <Pressable
            key={assessment.id}
            role="button"
            tabIndex={-1}
            aria-label={`${row.name}, ${heading}: ${text || t('notMarked')}`}
            className={classes(
              'justify-center border-l border-hairline px-1',
              isWrong && 'bg-danger/15',
            )}
            style={{ width }}
            onPress={() => onSelect(studentId, index)}
          >
            <Text
              variant="label"
              weight="regular"
              tone={isWrong ? 'default' : toneOf(percent)}
              numberOfLines={1}
              className="text-center"
            >
              {text}
            </Text>
            {grade?.comment ? (
              <Box className="absolute right-1 top-1 size-1.5 rounded-full bg-accent" />
            ) : null}
          </Pressable>
        );
      })}
      {totalWidths.map((width, at) => (
        <Box key={at} className="justify-center border-l border-hairline bg-card" style={{ width }}>
          <Text
            variant="label"
            weight="semibold"
            tone={toneOf(totals[at]?.percent ?? null)}
            numberOfLines={2}
            className="text-center"
          >
            {totals[at]?.text || '–'}
          </Text>
        </Box>
      ))}
    </Box>
  );
}, isSame);
