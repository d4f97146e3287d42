import { maxLength } from '@textbook/contract';
import type { CellOutcome, GradeFields, PreviewColumn } from '@textbook/gradebook';
import { useTranslation } from 'react-i18next';
import { useNotation } from '../useGradebook';
import { useProblemText } from '../useProblemText';

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

interface Wording {
  /** "C · Quiz 1", with the spreadsheet's own letter. */
  column(column: PreviewColumn, index: number): string;
  use(column: PreviewColumn): string;
  doubt(column: PreviewColumn): string | undefined;
  fields(fields: GradeFields): string;
  problem(outcome: Extract<CellOutcome, { problem: string }>): string;
}

/** How the preview speaks of columns and cells. */
export function useWording(): Wording {
  const { t } = useTranslation('sheets');
  const notation = useNotation();
  const problemText = useProblemText();
  return {
    column: ({ heading }, index) => [letterOf(index), heading].filter(Boolean).join(' · '),
    use({ use, assessment }) {
      const title = assessment?.title;
      if (use.kind === 'comments') return t('use.commentsOn', { title });
      if (use.kind !== 'scores') return t(`use.${use.kind}`);
      if (use.outOf === 100) return `${title} (%)`;
      return `${title} /${notation.score(use.outOf ?? assessment?.maxScore ?? null)}`;
    },
    doubt: ({ doubt, outOf }) =>
      doubt &&
      t(`columnDoubt.${doubt === 'otherMaximum' && !outOf ? 'maximaVary' : doubt}`, {
        max: notation.score(outOf ?? null),
      }),
    fields: (fields) => fields.comment ?? notation.mark({ score: null, ...fields }),
    problem({ problem, maxScore }) {
      if (problem === 'longComment') return t('longComment', { count: maxLength.gradeComment });
      return problem === 'notANumber' ? t('notAScore') : problemText(problem, maxScore);
    },
  };
}
