import { gapBetween, widthOf } from '../layout/glyph';
import { sharedWidth } from './block';
import { LOWER_CASE_START, SENTENCE_END } from './labels';
import type { Row } from './rows';

// In ems.
const MAX_STRETCHED_SPACE = 7;
const MIN_WRAPPED_WIDTH = 5;

const MIN_WRAPPED = { rows: 3, words: 6 };

/** Justifying a narrow column opens all the spaces of a row alike, as wide as a table's gaps. */
function isStretched(row: Row, neighbours: (Row | undefined)[]): boolean {
  const [line = [], another] = row.lines;
  if (another || row.math || row.code || row.wordShare < 0.3) return false;
  const spaces = line.flatMap((glyph, at) => {
    const last = line[at - 1];
    return last && glyph.space !== 'none' ? gapBetween(last, glyph) / row.size : [];
  });
  const widest = Math.max(...spaces);
  return (
    widest < MAX_STRETCHED_SPACE &&
    widest - Math.min(...spaces) < 0.2 &&
    /(?:^| )\p{Ll}/u.test(row.text) &&
    neighbours.some((other) => other && Math.abs(other.right - row.right) < 0.1 * row.size)
  );
}

const wrapsInto = (above: Row, row: Row): boolean =>
  above.gaps.length + row.gaps.length === 0 &&
  !above.code &&
  Math.abs(above.size - row.size) < 0.1 &&
  sharedWidth(above, row) > 0 &&
  row.baseline - above.baseline > 0.8 * row.size &&
  row.baseline - above.baseline < 2.2 * row.size &&
  widthOf(above) > MIN_WRAPPED_WIDTH * row.size;

/** Finds running text whose rows are too narrow or too gappy to be known for it one by one. */
export function markWrapped(rows: Row[]): void {
  rows.forEach((row, at) => {
    if (row.gaps.length > 0 && isStretched(row, [rows[at - 1], rows[at + 1]])) row.gaps = [];
  });
  const runs: Row[][] = [];
  rows.forEach((row, at) => {
    const above = rows[at - 1];
    if (above && wrapsInto(above, row)) runs.at(-1)?.push(row);
    else runs.push([row]);
  });
  for (const run of runs.filter(({ length }) => length >= MIN_WRAPPED.rows)) {
    const isText =
      run.reduce((sum, { words }) => sum + words, 0) >= MIN_WRAPPED.words &&
      run.filter(({ text }) => LOWER_CASE_START.test(text)).length >= run.length / 3 &&
      run.some(({ text }) => SENTENCE_END.test(text));
    if (!isText) continue;
    for (const row of run.slice(0, -1)) row.wrapped = row.wordShare > 0.3 && !row.math;
  }
}
