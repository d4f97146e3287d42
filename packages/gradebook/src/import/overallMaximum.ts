import { isWords, numberIn, onlyNumber } from './cells';
import type { HeadingReader } from './headings';
import type { RowKind } from './sheet';
import { saysOutOf, termOf } from './vocabulary';

const MENTIONS_MAXIMUM = /out of|sobre|m[aá]x|points|marks|puntos| \/ ?\d/i;
const SCALE = /(?:\b(?:scale|escala)\b\D{0,20}[01]|(?:^|[ (])0) ?(?:[-–]|to|al?) ?(\d+)(?![\d/-])/i;

/** "Cells (out of 25)", "Total marks: 25", or "Max" and 25 in the next cell. */
function maximumIn(cell: string, next: string, read: HeadingReader): number | undefined {
  const [label = '', value = ''] = cell.split(':');
  const term = termOf(label);
  if (term === 'maximum' || term === 'total') return numberIn(value || next);
  return MENTIONS_MAXIMUM.test(cell) ? read(cell).maxScore : undefined;
}

/** A maximum that is given once: above row `top`, in its corner, or in a note under the students. */
export function overallMaximum(
  rows: string[][],
  kinds: RowKind[],
  top: number,
  read: HeadingReader,
): number | undefined {
  const stated = rows.flatMap((row, index) => {
    const isCorner = index === top && isWords(rows[top + 1]?.[0] ?? '');
    const cells = isCorner ? row.slice(0, 1) : row.filter(Boolean);
    const isNote =
      kinds[index] === 'body' &&
      cells.length === 1 &&
      (index === top + 1 || saysOutOf(cells.join()));
    if (index >= top && !isCorner && !isNote) return [];
    return kinds[index] === 'maximum'
      ? cells.flatMap((cell) => numberIn(cell) ?? [])
      : cells.flatMap((cell, at) => maximumIn(cell, cells[at + 1] ?? '', read) ?? []);
  });
  if (stated.length === 1) return stated[0];
  // "Escala 0-10".
  const notes = rows.filter((row, index) => index < top || row.filter(Boolean).length === 1);
  const texts = [...notes.map((row) => row.join(' ')), rows[top]?.[0] ?? ''];
  return onlyNumber(texts.flatMap((text) => SCALE.exec(text)?.[1] ?? []));
}
