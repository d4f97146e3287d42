import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

/** Write it out whole: the web build keeps only the icons whose names it finds in the source. */
export type IconName = keyof typeof Ionicons.glyphMap;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export function Glyph(props: GlyphProps): ReactNode {
  return <Ionicons aria-hidden {...props} />;
}
