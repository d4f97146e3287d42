import type { BlockKind } from '@textbook/book-text';
import type { Box, Line } from '../layout/glyph';

/** A block before its text is written. Its box is on the displayed page. */
export interface LineBlock {
  kind: BlockKind;
  lines: Line[];
  box: Box;
}
