import type { Assessment } from '@textbook/contract';
import { nameOf, type RosterEntry } from '@textbook/gradebook';
import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';
import { Box, classes, IconButton, Text, TextField, useTextScale } from '@/components/ui';
import { haptics } from '@/platform/haptics';
import { Namesake } from '../Namesake';
import { MarkButton } from './MarkButton';
import { ScoreStatus } from './ScoreStatus';
import type { FocusChain } from './useFocusChain';
import { useScoreField } from './useScoreField';

const FIELD_WIDTH = 80;
/** With less than this, the name takes a line of its own. */
const MIN_NAME_WIDTH = 112;
const ARROW_STEPS: Record<string, 1 | -1> = { ArrowDown: 1, ArrowUp: -1 };

interface Props {
  assessment: Assessment;
  entry: RosterEntry;
  isLast: boolean;
  readOnly: boolean;
  chain: FocusChain;
  onComment: (entry: RosterEntry) => void;
}

/** Give it the student's id as its key: a recycled field would keep the cursor for someone else. */
export const ScoreRow = memo(function ScoreRow({
  assessment,
  entry,
  isLast,
  readOnly,
  chain,
  onComment,
}: Props): ReactNode {
  const { t } = useTranslation(['grades', 'common']);
  const textScale = useTextScale();
  const { name, student } = entry;
  const field = useScoreField(assessment, student.id);
  const attach = useCallback(
    (input: TextInput | null) => chain.attach(student.id, input),
    [chain, student.id],
  );
  const isWrong = field.problem !== undefined || field.refused !== undefined;

  return (
    <Box
      className={classes(
        'gap-1 rounded-2xl border-2 bg-card py-2 pl-3.5 pr-1',
        isWrong ? 'border-danger-ink' : 'border-transparent',
      )}
    >
      <Box className="flex-row flex-wrap items-center justify-end gap-1">
        <Box className="shrink grow" style={{ flexBasis: MIN_NAME_WIDTH * textScale }}>
          <Text weight="semibold" className="text-left">
            {nameOf(student)}
          </Text>
          <Namesake {...entry} />
          <ScoreStatus field={field} maxScore={assessment.maxScore} />
        </Box>
        <Box className="flex-row items-center">
          <Box style={{ width: FIELD_WIDTH * Math.min(textScale, 1.5) }}>
            <TextField
              ref={attach}
              label={t('scores.of', { name })}
              hideLabel
              readOnly={readOnly}
              aria-invalid={isWrong}
              value={field.text}
              onChange={field.type}
              onBlur={field.finish}
              inputMode="decimal"
              autoComplete="off"
              // iOS's number pad has no return key. Given these, React Native puts one above it.
              enterKeyHint={isLast ? 'done' : 'next'}
              inputAccessoryViewButtonLabel={isLast ? t('common:done') : t('scores.next')}
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={() => (field.problem ? haptics.error() : chain.move(student.id, 1))}
              onKeyPress={(event) => {
                const step = ARROW_STEPS[event.nativeEvent.key];
                if (!step) return;
                event.preventDefault();
                chain.move(student.id, step);
              }}
              // On the web that prop selects a moment late, and so swallows a quick first digit.
              selectTextOnFocus={Platform.OS !== 'web'}
              onFocus={({ target }) => (target as { select?: () => void }).select?.()}
              style={{ textAlign: 'center', paddingHorizontal: 4 }}
            />
          </Box>
          <MarkButton assessment={assessment} entry={entry} mark={field.mark} disabled={readOnly} />
          <IconButton
            variant="plain"
            icon={field.comment ? 'chatbubble' : 'chatbubble-outline'}
            tone={field.comment ? 'accent' : 'muted'}
            label={t(field.comment ? 'comment.edit' : 'comment.add', { name })}
            disabled={readOnly}
            onPress={() => onComment(entry)}
          />
        </Box>
      </Box>
      {field.comment ? (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={readOnly ? undefined : 2}
          className="pr-3"
        >
          {field.comment}
        </Text>
      ) : null}
    </Box>
  );
});
