import type { Assessment } from '@textbook/contract';
import type { RosterEntry, ScoreProblem } from '@textbook/gradebook';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, IconButton, Text } from '@/components/ui';
import { ApiError, gradeKey, useAccountState, useDelivery, useRecord } from '@/data';
import { describeError } from '@/features/errors';
import { CommentDialog } from '../scores/CommentDialog';
import { useNotation } from '../useGradebook';
import { useProblemText } from '../useProblemText';

interface Props {
  assessment: Assessment;
  entry: RosterEntry;
  problem: ScoreProblem | undefined;
  readOnly: boolean;
}

/** Says whose cell the cursor is in, and what is wrong with it, if anything. */
export function CellBar({ assessment, entry, problem, readOnly }: Props): ReactNode {
  const { t } = useTranslation(['grades', 'sheets']);
  const notation = useNotation();
  const problemText = useProblemText();
  const grade = useRecord('grades', entry.student.id, assessment.id);
  const delivery = useDelivery(gradeKey(assessment.id, entry.student.id));
  const isWaiting = useAccountState(
    ({ sync, outbox }) =>
      sync.status !== 'live' && outbox.some(({ route }) => route === 'putGrade'),
  );
  const [commented, setCommented] = useState<Pick<Props, 'assessment' | 'entry'>>();
  const refusal =
    delivery?.state === 'refused' &&
    t('scores.refused', { reason: describeError(new ApiError(delivery.refusal ?? 'invalid')) });
  const fault = problem ? problemText(problem, assessment.maxScore) : refusal;
  const key = t('sheets:table.key', notation.codes);
  const hint = readOnly ? key : `${t('sheets:table.hint')} ${key}`;

  return (
    <Box className="min-w-0 flex-1 flex-row items-center gap-2">
      <IconButton
        icon={grade?.comment ? 'chatbubble' : 'chatbubble-outline'}
        label={t(grade?.comment ? 'comment.edit' : 'comment.add', { name: entry.name })}
        disabled={readOnly}
        onPress={() => setCommented({ assessment, entry })}
      />
      <Box aria-live="polite" className="min-w-0 flex-1">
        <Text variant="label" numberOfLines={1}>
          {[entry.name, assessment.title, notation.mark(grade) || t('notMarked')].join(' · ')}
        </Text>
        <Text variant="caption" tone={fault ? 'danger' : 'muted'} numberOfLines={1}>
          {fault || (isWaiting ? t('scores.queued') : grade?.comment || hint)}
        </Text>
      </Box>
      {commented && <CommentDialog {...commented} onClose={() => setCommented(undefined)} />}
    </Box>
  );
}
