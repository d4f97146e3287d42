import type { ReactNode } from 'react';
import type { GlyphProps } from './Glyph';

/** tools/build/fonts.ts writes these classes, and a font of only the icons in use. */
export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  return <span aria-hidden className={`icon icon-${name}`} style={{ fontSize: size, color }} />;
}
