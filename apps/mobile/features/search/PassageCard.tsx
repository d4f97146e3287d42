import type { BookLayout, Passage } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { Box, classes, Text, Touchable } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { MarkedText } from './HitRow';

interface Props {
  layout: BookLayout;
  passage: Passage;
  /** Given where passages of several books stand together. */
  bookTitle?: string;
  /** On a sheet, whose ground is a card's, it is a tile. */
  onSheet?: boolean;
  current?: boolean;
  onPress: () => void;
}

/** A best match: a whole sentence, and under it where it stands. */
export function PassageCard({
  layout,
  passage,
  bookTitle,
  onSheet,
  current,
  onPress,
}: Props): ReactNode {
  const pageName = usePageName();
  const { section } = passage;
  const ground = onSheet ? 'bg-field' : 'bg-card';
  return (
    <Touchable
      testID="passage"
      aria-current={current}
      onPress={onPress}
      className={classes('gap-2 rounded-2xl p-4', current ? 'bg-accent/20' : ground)}
    >
      <Text>
        <MarkedText snippet={passage.sentence} />
      </Text>
      <Box>
        {bookTitle || section ? (
          <Text variant="label" tone="muted" numberOfLines={2}>
            {bookTitle}
            {bookTitle && section ? ' · ' : null}
            {section && <MarkedText snippet={section} />}
          </Text>
        ) : null}
        <Text variant="label" tone="accent">
          {pageName(layout, passage.page)}
        </Text>
      </Box>
    </Touchable>
  );
}
