import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Icon, Text, useFormats } from '@/components/ui';
import { ApiError, useAccount } from '@/data';
import { attempt, describeError } from '@/features/errors';
import { MarkTags } from '../figures/MarkTags';
import { toneOf } from '../figures/tone';
import { useNotation } from '../useGradebook';
import { useProblemText } from '../useProblemText';
import type { ScoreField } from './useScoreField';

const ICONS = {
  saved: 'checkmark-circle',
  saving: 'sync',
  queued: 'cloud-offline-outline',
} as const;

function Fault({ message }: { message: string }): ReactNode {
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

/** The line under a student's name: the percent and whether it is saved, or what is wrong. */
export function ScoreStatus({
  field,
  maxScore,
}: {
  field: ScoreField;
  maxScore: number;
}): ReactNode {
  const { t } = useTranslation(['grades', 'term', 'common']);
  const { outbox } = useAccount();
  const formats = useFormats();
  const problemText = useProblemText();
  const notation = useNotation();
  const { problem, refused, mark, percent, status } = field;

  if (problem === 'notANumber') {
    const example = notation.score(7.5);
    return <Fault message={t('term:mark.unreadable', { example, ...notation.codes })} />;
  }
  if (problem) return <Fault message={problemText(problem, maxScore)} />;
  if (refused) {
    const reason = describeError(new ApiError(refused.refusal ?? 'invalid'));
    return (
      <>
        <Fault message={t('scores.refused', { reason })} />
        <Box className="-ml-3.5 flex-row flex-wrap">
          <Button
            compact
            variant="plain"
            label={t('common:retry')}
            onPress={() => attempt(outbox.retry(refused.id))}
          />
          <Button
            compact
            variant="plain"
            label={t('common:discard.confirm')}
            onPress={() => attempt(outbox.discard(refused.id))}
          />
        </Box>
      </>
    );
  }
  return (
    <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      {!mark.status && (
        <Text
          variant="caption"
          weight={percent === null ? 'regular' : 'semibold'}
          tone={toneOf(percent)}
        >
          {percent === null ? t('notMarked') : formats.percent(percent)}
        </Text>
      )}
      <MarkTags mark={mark} />
      {status && (
        <Box className="shrink flex-row items-center gap-1">
          <Icon name={ICONS[status]} size={14} tone="muted" />
          <Text variant="caption" tone="muted" className="shrink">
            {t(`scores.${status}`)}
          </Text>
        </Box>
      )}
    </Box>
  );
}
