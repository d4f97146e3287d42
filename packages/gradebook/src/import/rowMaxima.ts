import { isWords, numberIn, onlyNumber } from './cells';
import type { ColumnFacts } from './columnFacts';
import { saysScore } from './headings';

/** A percent may be rounded to a whole one. */
const ROUNDING = 0.51;
/** Below it, rounding lets almost any maximum fit. */
const MIN_TELLING_PERCENT = 20;

/** The maximum that turns each score of a column into the percent beside it. */
function maximumFromPercents(body: string[][], column: number): number | undefined {
  const pairs = body.flatMap((row) => {
    const score = numberIn(row[column] ?? '');
    const percent = Number(row[column + 1]?.replace('%', '').replace(',', '.'));
    return score && percent ? { score, percent } : [];
  });
  const [best] = pairs.sort((a, b) => b.score - a.score);
  if (!best || pairs.length < 2 || best.percent < MIN_TELLING_PERCENT) return undefined;
  return [5, 1]
    .map((step) => Math.round((100 * best.score) / best.percent / step) * step)
    .find((maximum) =>
      pairs.every(({ score, percent }) => Math.abs((100 * score) / maximum - percent) <= ROUNDING),
    );
}

const mayBeScores = (column?: ColumnFacts): boolean =>
  column !== undefined &&
  (saysScore(column) ||
    column.named.length > 0 ||
    (column.holdsFigures && column.isHeaded && !column.term));

/** Whether a column says what its neighbour is out of. "Points" that are all the same do. */
function holdsMaxima(column: ColumnFacts, scores: ColumnFacts): boolean {
  const { term, holds, cells, named } = column;
  if (term === 'maximum' || holds === 'maximum') return true;
  const maximum = onlyNumber(cells);
  if (!maximum || named.length > 0) return false;
  if (cells[0]?.startsWith('/')) return true;
  if (term === 'points' && scores.named.length > 0 && scores.holdsFigures) return true;
  return (
    (term === 'points' || term === 'total') &&
    cells.length > 1 &&
    mayBeScores(scores) &&
    onlyNumber(scores.cells) !== maximum &&
    scores.cells.every((cell) => isWords(cell) || (numberIn(cell) ?? 0) <= maximum)
  );
}

/** Many registers repeat the maximum on every row, or give the percent, beside the score. */
export function readRowMaxima(columns: ColumnFacts[], body: string[][]): void {
  let served: ColumnFacts | undefined;
  for (const [index, column] of columns.entries()) {
    const [before, after] = [columns[index - 1], columns[index + 1]];
    // A maximum follows its scores, unless none stand before it that still lack theirs.
    const isTaken = !mayBeScores(before) || before === served;
    const leads = !column.holds && isTaken && mayBeScores(after) && after?.term !== 'percent';
    const scores = leads ? after : before;
    if (scores && holdsMaxima(column, scores)) {
      const maximum = onlyNumber(column.cells);
      scores.maxScore ??= maximum;
      scores.maximaVary = !maximum && column.cells.length > 0;
      column.holds = 'maximum';
      served = scores;
    }
    const isPercent =
      column.term === 'percent' ||
      (column.holds === 'percent' && column.title === before?.title) ||
      (!column.isHeaded && column.cells[0]?.endsWith('%'));
    if (isPercent && before?.holdsFigures && !before.holds && before.term !== 'percent')
      before.maxScore ??= maximumFromPercents(body, index - 1);
  }
}
