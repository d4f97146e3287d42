import { rangeText, type PageText } from '@textbook/book-text';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

/** The page's words, for screen readers. The eye has them in the picture. */
export const Transcript = memo(function Transcript({ text }: { text: PageText }): ReactNode {
  return (
    <View
      accessible
      role="article"
      aria-label={rangeText(text, { start: 0, end: text.text.length })}
      pointerEvents="none"
      style={{ position: 'absolute', inset: 0 }}
    />
  );
});
