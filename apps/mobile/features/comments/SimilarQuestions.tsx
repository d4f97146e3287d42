import { SimilarTexts } from '@textbook/book-text';
import type { Quote } from '@textbook/contract';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Box, Icon, IconButton, Text, Touchable, useTextScale } from '@/components/ui';
import { useAccountState } from '@/data';
import { QuestionSheet } from './QuestionSheet';
import { selectQuestions } from './selectors';
import { oneLine } from './threadRows';

/** Below this height, for the size of its text, a screen with its keyboard up has room for one. */
const ROOM_FOR_TWO = 760;

interface Props {
  groupId: string;
  typed: string;
  quote: Quote | null;
}

/** The wall's answered questions that are like the one being typed, or are about the same passage. */
export function SimilarQuestions({ groupId, typed, quote }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const roomy = useWindowDimensions().height / useTextScale() >= ROOM_FOR_TWO;
  const [dismissed, setDismissed] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const answered = useAccountState(
    (state) => selectQuestions(state, groupId).filter(({ answer }) => answer),
    shallowEqual,
  );
  const texts = useMemo(
    () =>
      new SimilarTexts(
        answered.map((found) => {
          const { question, answer } = found;
          return {
            found,
            text: question.body,
            context: `${question.quote?.text ?? ''} ${answer?.body}`,
          };
        }),
      ),
    [answered],
  );
  const words = useDeferredValue(typed);
  const similar = useMemo(() => {
    const samePassage = answered.filter(({ question }) => overlap(question.quote, quote));
    return [...new Set([...texts.like(words).map(({ found }) => found), ...samePassage])];
  }, [answered, texts, words, quote]);
  const opened = useMemo(
    () => answered.filter(({ question }) => question.id === openId),
    [answered, openId],
  );

  if (dismissed || similar.length === 0) return null;
  return (
    <Box role="group" aria-label={t('similar.title')} className="rounded-xl bg-card pb-1">
      <Box className="-mb-1.5 flex-row items-center gap-2 pl-3">
        <Icon name="checkmark-circle" size={16} tone="success" />
        <Text variant="caption" weight="medium" tone="muted" aria-live="polite" className="flex-1">
          {t('similar.title')}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          label={t('similar.hide')}
          onPress={() => setDismissed(true)}
        />
      </Box>
      {similar.slice(0, roomy ? 2 : 1).map(({ question, answer }) => (
        <Touchable
          key={question.id}
          className="min-h-11 justify-center rounded-xl px-3 py-1.5"
          onPress={() => {
            Keyboard.dismiss();
            setOpenId(question.id);
          }}
        >
          <Text variant="label" weight="semibold" numberOfLines={1} className="text-left">
            {oneLine(question.body)}
          </Text>
          <Text
            variant="label"
            weight="regular"
            tone="muted"
            numberOfLines={1}
            className="text-left"
          >
            {oneLine(answer?.body ?? '')}
          </Text>
        </Touchable>
      ))}
      {opened.length > 0 && (
        <QuestionSheet questions={opened} onClose={() => setOpenId(undefined)} />
      )}
    </Box>
  );
}

function overlap(a: Quote | null, b: Quote | null): boolean {
  if (!a?.text || !b?.text || a.materialId !== b.materialId || a.page !== b.page) return false;
  return a.text.includes(b.text) || b.text.includes(a.text);
}
