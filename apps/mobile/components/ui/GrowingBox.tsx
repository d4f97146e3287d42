import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

export interface GrowingBoxProps {
  /** What the input shows, and the style that it shows it in. */
  text: string;
  style: StyleProp<TextStyle>;
  children: ReactNode;
}

/** Makes a multiline input as tall as its text. On phones it already is. */
export function GrowingBox({ children }: GrowingBoxProps): ReactNode {
  return children;
}
