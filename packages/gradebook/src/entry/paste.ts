import type { Assessment } from '../gradebook';
import type { RosterEntry } from '../roster';
import { loosely, nameFinder, type NameFinder } from './nameFinder';
import { pastedRows, type PastedRow } from './pastedRows';
import { looksLikeScore, parseScore, type ScoreProblem } from './score';

export type PasteProblem =
  | ScoreProblem
  | 'heading'
  | 'unknownStudent'
  | 'severalStudents'
  | 'repeatedStudent'
  | 'severalScores'
  | 'tooManyRows'
  | 'unclearTop';

export interface PastePlan {
  /** Without names, rows are matched to students by their order. */
  matchedBy: 'name' | 'order';
  placed: { line: number; entry: RosterEntry; score: number }[];
  unplaced: { line: number; text: string; problem: PasteProblem }[];
}

type Target = Pick<Assessment, 'title' | 'maxScore'>;
type Outcome = { entry: RosterEntry; typed: string } | { problem: PasteProblem };
type Assignment = [PastedRow, Outcome];

/** A row with the students it could mean, and the cells that name them. */
interface NamedRow extends PastedRow {
  entries: RosterEntry[];
  nameCells: number[];
}

/** How registers show that there is no mark. */
const NO_MARK = /^[-–—]$/;
/** Words that stand in a student's row, and never over a column. */
const ABSENCE = /^(abs|absent|excused|missing|n\/a|ausente|falta|np)\.?$/i;

const filledCells = ({ cells }: PastedRow): string[] => cells.filter(Boolean);
const isFilled = (row: PastedRow): boolean => filledCells(row).length > 0;

/** A name may fill two cells, first and last. Of several readings, one that fits one student wins. */
function findName(row: PastedRow, find: NameFinder): NamedRow {
  const hasWords = (at: number): boolean => !!row.cells[at] && !looksLikeScore(row.cells[at]);
  const singles = row.cells.map((_, at) => [at]);
  const pairs = row.cells.map((_, at) => [at, at + 1]);
  const readings = [...pairs, ...singles]
    // A name of digits alone, such as 007, is taken only from the first of several cells.
    .filter((cells) => cells.every(hasWords) || (cells.join() === '0' && row.cells.length > 1))
    .map((nameCells) => ({
      nameCells,
      entries: find(nameCells.map((at) => row.cells[at]).join(' ')),
    }))
    .filter(({ entries }) => entries.length > 0)
    .sort((a, b) => Number(b.nameCells.every(hasWords)) - Number(a.nameCells.every(hasWords)));
  const best = readings.find(({ entries }) => entries.length === 1) ?? readings[0];
  return { ...row, entries: [], nameCells: [], ...best };
}

/** The column under the assessment's title, or else those with figures, best after the names. */
function scoreColumns(rows: NamedRow[], title: string): number[] {
  const named = rows.filter(({ entries }) => entries.length > 0);
  const titled = rows
    .filter(({ line }) => line < (named[0]?.line ?? 0))
    .flatMap(({ cells }) =>
      cells.flatMap((cell, at) => (loosely(cell) === loosely(title) ? at : [])),
    )
    .filter((at) => !named[0]?.nameCells.includes(at));
  if (titled.length > 0) return titled;

  const withFigures = new Set(
    named.flatMap(({ cells, nameCells }) =>
      cells.flatMap((cell, at) => (looksLikeScore(cell) && !nameCells.includes(at) ? at : [])),
    ),
  );
  const nameEnd = Math.max(-1, ...(named[0]?.nameCells ?? []));
  const after = [...withFigures].filter((at) => at > nameEnd);
  if (after.length > 0) return after;
  const endsWithName = named.every(({ cells }) => cells.length <= nameEnd + 1);
  return endsWithName && withFigures.size > 0 ? [...withFigures] : [nameEnd + 1];
}

function byName(rows: NamedRow[], title: string): Assignment[] {
  const [column = 0, ...otherColumns] = scoreColumns(rows, title);
  const rowsOf = new Map<RosterEntry | undefined, number>();
  for (const { entries } of rows.filter((row) => row.entries.length === 1)) {
    rowsOf.set(entries[0], (rowsOf.get(entries[0]) ?? 0) + 1);
  }
  const tableStart =
    rows.find(({ entries, cells }) => entries.length > 0 || cells.some(looksLikeScore))?.line ?? 2;
  const outcome = ({ entries: [entry, namesake], cells, line }: NamedRow): Outcome => {
    if (!entry) {
      const isHeading = line < tableStart;
      return { problem: isHeading ? 'heading' : 'unknownStudent' };
    }
    if (namesake) return { problem: 'severalStudents' };
    if (rowsOf.get(entry) !== 1) return { problem: 'repeatedStudent' };
    if (otherColumns.length > 0) return { problem: 'severalScores' };
    return { entry, typed: cells[column] ?? '' };
  };
  return rows.filter(isFilled).map((row) => [row, outcome(row)]);
}

function byOrder(rows: PastedRow[], roster: readonly RosterEntry[], title: string): Assignment[] {
  const length = rows.filter(isFilled).at(-1)?.line ?? 0;
  const [top = ''] = rows[0] ? filledCells(rows[0]) : [];
  const isWord = top !== '' && !looksLikeScore(top) && !NO_MARK.test(top) && !ABSENCE.test(top);
  const skipped = Number(
    isWord && (rows.length > roster.length || loosely(top) === loosely(title)),
  );
  const outcome = (row: PastedRow, index: number): Outcome => {
    if (index < skipped) return { problem: 'heading' };
    const entry = roster[index - skipped];
    // In both cases a wrong guess would give every score to the next student.
    if (!entry || length - skipped > roster.length) return { problem: 'tooManyRows' };
    if (isWord && !skipped && index > 0) return { problem: 'unclearTop' };
    return { entry, typed: filledCells(row).join('') };
  };
  return rows
    .map((row, index): Assignment => [row, outcome(row, index)])
    .filter(([row]) => isFilled(row));
}

function holdsNames(rows: NamedRow[]): boolean {
  const filled = rows.filter(isFilled);
  const wordy = filled.filter(({ cells }) => /\D\D[\s,]\d/.test(cells.join('')));
  return (
    filled.some((row) => row.entries.length > 0 || filledCells(row).length > 1) ||
    (wordy.length > 1 && wordy.length * 2 > filled.length)
  );
}

/**
 * Works out where the scores in text pasted from a spreadsheet belong, and which rows have no
 * certain place. A blank changes nothing.
 */
export function planPaste(text: string, roster: readonly RosterEntry[], target: Target): PastePlan {
  const find = nameFinder(roster);
  const rows = pastedRows(text, find).map((row) => findName(row, find));
  const plan: PastePlan = {
    matchedBy: holdsNames(rows) ? 'name' : 'order',
    placed: [],
    unplaced: [],
  };
  const assignments =
    plan.matchedBy === 'name' ? byName(rows, target.title) : byOrder(rows, roster, target.title);

  for (const [row, outcome] of assignments) {
    const { line } = row;
    const result =
      'problem' in outcome
        ? outcome
        : {
            entry: outcome.entry,
            ...parseScore(outcome.typed.replace(NO_MARK, ''), target.maxScore),
          };
    if ('problem' in result) {
      plan.unplaced.push({ line, text: filledCells(row).join('  '), problem: result.problem });
    } else if (result.score !== null) {
      plan.placed.push({ line, entry: result.entry, score: result.score });
    }
  }
  return plan;
}
