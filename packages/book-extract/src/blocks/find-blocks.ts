import type { BlockKind, PageSize } from '@textbook/book-text';
import { around, asDisplayed, heightOf, usualHeight, type Box, type Line } from '../layout/glyph';
import type { LineBlock } from './block';

const isAll = (line: Line, flag: 'bold' | 'code'): boolean =>
  line.filter(({ face }) => face[flag]).length > 0.9 * line.length;

function kindOf(line: Line, usual: number): BlockKind {
  if (usualHeight(line) > 1.15 * usual || isAll(line, 'bold')) return 'heading';
  return isAll(line, 'code') ? 'code' : 'paragraph';
}

export function findBlocks(lines: Line[], _drawings: Box[], size: PageSize): LineBlock[] {
  const usual = usualHeight(lines.flat());
  const blocks: LineBlock[] = [];
  for (const line of lines) {
    const box = asDisplayed(around(line), line[0]?.turn ?? 0);
    const outer = box.bottom < 0.09 * size.height || box.top > 0.92 * size.height;
    const kind = outer ? 'margin' : kindOf(line, usual);
    const last = blocks.at(-1);
    const above = around(last?.lines.at(-1) ?? line);
    const indented =
      kind === 'paragraph' &&
      box.left > above.left + 0.5 * heightOf(box) &&
      above.right < box.right - usual;
    if (last?.kind === kind && Math.abs(box.top - above.bottom) < 0.5 * usual && !indented) {
      last.lines.push(line);
      last.box = around([last.box, box]);
    } else blocks.push({ kind, lines: [line], box });
  }
  return blocks;
}
