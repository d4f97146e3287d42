import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GrowingBoxProps } from './GrowingBox';

/**
 * Few browsers can size a textarea by its text. So rules in `public/index.html` lay out an unseen
 * copy of the text in this box, and stretch the textarea over it.
 */
export function GrowingBox({ text, style, children }: GrowingBoxProps): ReactNode {
  return (
    <View style={[style, { overflow: 'hidden' }]} {...{ dataSet: { growsWith: text } }}>
      {children}
    </View>
  );
}
