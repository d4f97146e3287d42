import { assessmentDetails } from '@textbook/contract';
import { parseScore } from '@textbook/gradebook';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecordsByKey } from '@/data';
import { useNotation, useRoster } from './useGradebook';
import { useProblemText } from './useProblemText';

const MAX_NAMED = 5;

/** A maximum is typed like a score, and must leave room for every score, queued ones included. */
export function useTypedMaximum(groupId: string, assessmentId: string): z.ZodType<number, string> {
  const { t } = useTranslation('grades');
  const notation = useNotation();
  const problemText = useProblemText();
  const grades = useRecordsByKey('grades', assessmentId);
  const everyone = [...useRoster(groupId), ...useRoster(groupId, 'removed')];

  const scoresAbove = (maximum: number): string[] =>
    everyone.flatMap(({ student, name }) => {
      const score = grades[student.id]?.score ?? 0;
      return score > maximum ? `${name} (${notation.score(score)})` : [];
    });

  return z
    .string()
    .transform((text, context) => {
      const reading = parseScore(text, Infinity);
      if ('score' in reading) return reading.score ?? NaN;
      const unclear = reading.problem === 'ambiguous' || reading.problem === 'tooManyDecimals';
      context.addIssue(problemText(unclear ? reading.problem : 'notANumber', 0));
      return z.NEVER;
    })
    .pipe(assessmentDetails.shape.maxScore)
    .superRefine((maximum, context) => {
      const above = scoresAbove(maximum);
      if (above.length === 0) return;
      const named = above.slice(0, MAX_NAMED).join(', ');
      const count = above.length - MAX_NAMED;
      const scores = count > 0 ? t('assessment.andMore', { scores: named, count }) : named;
      context.addIssue(t('assessment.belowScores', { scores }));
    });
}
