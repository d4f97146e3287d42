import type { ScoreProblem } from '@textbook/gradebook';
import { useTranslation } from 'react-i18next';
import { useNotation } from './useGradebook';

/** Says why a typed or pasted score was not taken. */
export function useProblemText(): (problem: ScoreProblem, maxScore: number) => string {
  const { t } = useTranslation('grades');
  const notation = useNotation();
  return (problem, maxScore) =>
    t(`problems.${problem}`, { max: notation.score(maxScore), example: notation.score(7.5) });
}
