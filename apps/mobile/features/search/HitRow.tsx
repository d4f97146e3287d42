import type { Snippet } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { classes, Text, Touchable } from '@/components/ui';

const LINE_HEIGHT = 20;
const PADDING = 22;

/** Large text gets more lines, so that the match is never cut off. */
const snippetLines = (fontScale: number): number => Math.round(2 * Math.max(1, fontScale));

/** Every row is this tall, which lets a list go straight to any of 100,000 hits. */
export const hitRowHeight = (fontScale: number): number =>
  Math.ceil(PADDING + (1 + snippetLines(fontScale)) * LINE_HEIGHT * fontScale);

interface Props {
  place: string;
  /** Missing for the moment that it takes to make. */
  snippet: Snippet | undefined;
  current?: boolean;
  onPress: () => void;
}

export function HitRow({ place, snippet, current, onPress }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      testID="hit"
      aria-current={current}
      onPress={onPress}
      className={classes('gap-0.5 rounded-xl px-3.5 py-2.5', current ? 'bg-accent/20' : 'bg-card')}
      style={{ height: hitRowHeight(fontScale) }}
    >
      <Text variant="label" tone="accent" numberOfLines={1}>
        {place}
      </Text>
      {snippet && (
        <Text variant="label" weight="regular" numberOfLines={snippetLines(fontScale)}>
          {snippet.text.slice(0, snippet.start)}
          <Text weight="semibold" className="rounded-sm bg-caution/30">
            {snippet.text.slice(snippet.start, snippet.end)}
          </Text>
          {snippet.text.slice(snippet.end)}
        </Text>
      )}
    </Touchable>
  );
}
