import type { Column, GradeTable, Notation, Percent } from '@textbook/gradebook';
import { useTranslation } from 'react-i18next';

export type Row = GradeTable['rows'][number];

/** What a cell shows, and the percent that colours it. */
export interface Figure {
  text: string;
  percent: Percent;
}

/** A column of the class table: an assessment's, the average or the term grade. */
export interface TableColumn {
  heading: string;
  assessment?: Column['assessment'];
  ofClass: Percent;
  of(row: Row, notation: Notation): Figure;
}

export function percentColumn(
  { heading, assessment, average }: Column,
  index: number,
): TableColumn {
  return {
    heading,
    assessment,
    ofClass: average,
    of({ percents, grades }, notation) {
      const percent = percents[index] ?? null;
      return { text: notation.markedPercent(percent, grades[index]), percent };
    },
  };
}

export const averageFigure = ({ average }: Row, notation: Notation): Figure => ({
  text: notation.percent(average),
  percent: average,
});

export const termFigure = ({ term }: Row, notation: Notation): Figure => ({
  text: [notation.percent(term?.percent ?? null), term?.grade].filter(Boolean).join(' · '),
  percent: term?.percent ?? null,
});

/** The average, and then the term grade if there is one. */
export function useTotalColumns({ average, grading, termAverage }: GradeTable): TableColumn[] {
  const { t } = useTranslation(['grades', 'sheets']);
  return [
    { heading: t('average'), ofClass: average, of: averageFigure },
    ...(grading ? [{ heading: t('sheets:table.term'), ofClass: termAverage, of: termFigure }] : []),
  ];
}
