import type { Snippet } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { classes, Text, Touchable, useTextScale } from '@/components/ui';

const LINE_HEIGHT = 20;
const PADDING = 22;

/** Large text gets more lines, so that the match is never cut off. */
const snippetLines = (textScale: number): number => Math.round(2 * Math.max(1, textScale));

/** Every row is this tall, which lets a list go straight to any of 100,000 hits. */
export const hitRowHeight = (textScale: number): number =>
  Math.ceil(PADDING + (1 + snippetLines(textScale)) * LINE_HEIGHT * textScale);

interface Props {
  place: string;
  /** Missing for the moment that it takes to make. */
  snippet: Snippet | undefined;
  current?: boolean;
  onPress: () => void;
}

export function HitRow({ place, snippet, current, onPress }: Props): ReactNode {
  const textScale = useTextScale();
  return (
    <Touchable
      testID="hit"
      aria-current={current}
      onPress={onPress}
      className={classes('gap-0.5 rounded-xl px-3.5 py-2.5', current ? 'bg-accent/20' : 'bg-card')}
      style={{ height: hitRowHeight(textScale) }}
    >
      <Text variant="label" tone="accent" numberOfLines={1}>
        {place}
      </Text>
      {snippet && (
        <Text variant="label" weight="regular" numberOfLines={snippetLines(textScale)}>
          <MarkedText snippet={snippet} />
        </Text>
      )}
    </Touchable>
  );
}

/** Goes inside a `Text`. */
export function MarkedText({ snippet: { text, marks } }: { snippet: Snippet }): ReactNode {
  return (
    <>
      {marks.flatMap(({ start, end }, place) => [
        text.slice(marks[place - 1]?.end ?? 0, start),
        <Text key={start} tone="default" weight="semibold" className="rounded-sm bg-caution/30">
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(marks.at(-1)?.end ?? 0)}
    </>
  );
}
