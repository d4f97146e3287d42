import type { Annotation } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { oneLine } from '@/features/comments';
import type { Paper } from '../appearance/paper';
import { markColors, paperColors } from '../marks/colors';
import { usePageBox } from '../stage/pageBox';
import { Upright } from '../stage/Upright';
import { isAnswered, pinsIn, type AskedPassage } from './askedPassages';

const PIN = 20;

interface Props {
  passage: AskedPassage;
  onOpen: (passage: AskedPassage) => void;
}

function useLabel({ questions }: AskedPassage): string {
  const { t } = useTranslation('comments');
  const text = oneLine(questions[0]?.question.body ?? '');
  return t('asked.mark', { count: questions.length, text });
}

function QuestionMark({ passage }: Pick<Props, 'passage'>): ReactNode {
  const backgroundColor = markColors[isAnswered(passage) ? 'green' : 'blue'].fill;
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: PIN, height: PIN, backgroundColor, boxShadow: '0 1px 2px #0005' }}
    >
      <Icon name="help" size={14} color={paperColors.pinInk} />
    </View>
  );
}

/** It takes presses from keyboards and screen readers. Taps are the stage's. */
function Pin({ passage, onOpen }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={useLabel(passage)}
      pointerEvents="none"
      onPress={() => onOpen(passage)}
    >
      <QuestionMark passage={passage} />
    </Pressable>
  );
}

/** In the page view: a pin in the margin for each passage that was asked about. */
export function AskedPins(
  props: Pick<Props, 'onOpen'> & {
    passages: readonly AskedPassage[];
    marks: readonly Annotation[];
  },
): ReactNode {
  const { frame: size, crop } = usePageBox();
  return pinsIn({ ...props, size, crop }).map(
    ({ at, passage }) =>
      passage && (
        <Upright key={passage.id} at={at} size={PIN}>
          <Pin passage={passage} onOpen={props.onOpen} />
        </Upright>
      ),
  );
}

/** In the text view: a line under the passage's paragraph. */
export function AskedLine({ passage, paper, onOpen }: Props & { paper: Paper }): ReactNode {
  const label = useLabel(passage);
  return (
    <Touchable
      aria-label={label}
      className="min-h-11 flex-row items-center gap-2"
      onPress={() => onOpen(passage)}
    >
      <QuestionMark passage={passage} />
      <Text
        variant="label"
        weight="regular"
        numberOfLines={1}
        className="shrink"
        style={{ color: paper.muted }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
