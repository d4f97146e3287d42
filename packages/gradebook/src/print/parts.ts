import type { Grading } from '@textbook/contract';
import type { ExportOptions } from '../options';
import type { Notation } from '../notation';
import type { GradeTable } from '../table';
import { printable } from '../text';
import { clamp, widest } from './measure';
import { CELL_PADDING, TYPE } from './printout';

export interface LayoutOptions extends ExportOptions {
  notation: Notation;
}

/** With more lines than this, one comment could be taller than the page. */
const MAX_COMMENT_LINES = 10;

export const joined = (...parts: (string | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** The width that shows these texts unwrapped, within limits. */
export function columnWidth(texts: readonly string[], least: number, most: number): number {
  return Math.ceil(clamp(widest(texts, TYPE.cell.size) + 2 * CELL_PADDING.x, least, most));
}

export function commentForPrint(comment = ''): string {
  const lines = printable(comment)
    .replace(/\t/g, ' ')
    .split(/\s*\n\s*/);
  return lines.join(lines.length > MAX_COMMENT_LINES ? ' ' : '\n');
}

/** Which assessments the figures cover, so that part of a term is not taken for all of it. */
export function scopeOf(
  { kind, columns }: GradeTable,
  { labels, notation }: LayoutOptions,
): string {
  const ends = [columns[0], columns.at(-1)].flatMap((column) => column?.assessment.date ?? []);
  const period = [...new Set(ends)].map(notation.date).join(' – ');
  return joined(kind && labels[`${kind}Only`], period);
}

/** How the term percent is worked out. */
export function termLegend({ method, dropLowest }: Grading, { labels }: LayoutOptions): string {
  if (method === 'categories') return labels.categoriesLegend;
  return dropLowest ? `${labels.pointsLegend} ${labels.lowestDropped}.` : labels.pointsLegend;
}
