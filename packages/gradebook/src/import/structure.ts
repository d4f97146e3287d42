import type { GradeTable } from '../table';
import { isFigure, isWords } from './cells';
import type { HeadingReader } from './headings';
import type { Directory } from './names';
import { setAsideOtherClasses } from './otherClasses';
import { columnOf, type RowKind, type Sheet } from './sheet';
import {
  identifies,
  labelsWork,
  saysOutOf,
  termOf,
  titlesOtherRecord,
  type Term,
} from './vocabulary';

export interface Readers {
  directory: Directory;
  readHeading: HeadingReader;
  group: GradeTable['group'];
}

export interface Structure {
  /** -1 if the sheet has none. */
  headingRow: number;
  kinds: RowKind[];
}

const MAX_TITLE_ROWS = 30;
/** Words that stand in a student's row, and never over a column. */
const ABSENCE = /^(abs|absent|ill|sick|ausente|falta)\.?$/i;
const FACTS: Partial<Record<Term, RowKind>> = {
  maximum: 'maximum',
  points: 'maximum',
  date: 'date',
  kind: 'kind',
  category: 'category',
  summary: 'summary',
  total: 'summary',
};

const hasLetters = (cell: string): boolean => /[^\d\s.,%/-]/.test(cell);

function studentsAmong(cells: string[], directory: Directory): number {
  const isStudent = (cell: string): boolean =>
    directory.byName(cell).students.length > 0 || directory.byEmail(cell) !== undefined;
  return cells.filter((cell) => hasLetters(cell) && isStudent(cell)).length;
}

/** A name may fill two cells. */
function namesStudent(row: string[], directory: Directory): boolean {
  const words = row.filter(hasLetters);
  const pairs = words.slice(1, 4).map((cell, at) => `${words[at]} ${cell}`);
  return studentsAmong([...words, ...pairs], directory) > 0;
}

/** Whether the students run along the top, with a row for each assessment. */
export function runsAcross({ rows }: Sheet, directory: Directory): boolean {
  const top = rows.slice(0, MAX_TITLE_ROWS);
  const labels = columnOf(top, 0).map(termOf);
  if (labels.includes('lastName') && (labels.includes('firstName') || labels.includes('name')))
    return true;
  const across = top
    .slice(0, -1)
    .map((row) => (row.some(isFigure) ? 0 : studentsAmong(row, directory)));
  const most = Math.max(1, ...across);
  return (
    most > 1 && (top[0] ?? []).every((_, at) => studentsAmong(columnOf(top, at), directory) < 2)
  );
}

function factIn(row: string[]): RowKind | undefined {
  const [label = '', ...rest] = row.filter(Boolean);
  const term = termOf(label);
  const fact = term && FACTS[term];
  // "Date" and "Mark" side by side are headings.
  if (fact && rest.some((cell) => termOf(cell) === 'score')) return undefined;
  // "Max" beside a last name is a pupil.
  return fact === 'maximum' && (!rest.some(isFigure) || isWords(rest[0] ?? '')) ? undefined : fact;
}

function findHeadingRow(rows: string[][], isStudents: boolean[], { readHeading }: Readers): number {
  const top = rows.slice(0, MAX_TITLE_ROWS);
  const labelled = top.map(
    (row, index) => !isStudents[index] && row.some((cell) => identifies(termOf(cell))),
  );
  const firstStudent = isStudents.indexOf(true, Math.max(0, labelled.indexOf(true)));
  const above = firstStudent < 0 ? top : top.slice(0, firstStudent);
  const last = labelled.slice(0, above.length).lastIndexOf(true);
  if (last >= 0) {
    // "Name" may stand alone, under the titles and their dates and maxima.
    const titles = above.findIndex((row) =>
      row.slice(1).some((cell) => readHeading(cell).named[0]),
    );
    const isAlone = above[last]?.filter(Boolean).length === 1;
    return isAlone && titles >= 0 && titles < last - 1 ? titles : last;
  }

  const isKnown = (cell: string): boolean => {
    const { named, term } = readHeading(cell);
    return named.length > 0 || term !== undefined;
  };
  const weights = above.map((row) => {
    const words = row.filter((cell) => isWords(cell) && !ABSENCE.test(cell));
    const known = words.filter(isKnown).length;
    const isOverFigures = row.length === 1 || words.some((cell) => cell !== row[0]);
    const isData = known === 0 && row.some(isFigure);
    return isOverFigures && !isData && !(factIn(row) && row.some(isFigure))
      ? known * 2 + words.length
      : 0;
  });
  // With nothing to go by, a word further down is as likely to be a stranger's row.
  if (firstStudent < 0) return weights[0] ? 0 : -1;
  const best = Math.max(0, ...weights);
  return best > 0 ? weights.lastIndexOf(best) : -1;
}

/** Tells the headings, and the rows about the assessments, from those about students. */
export function findStructure(
  { rows, known }: Sheet,
  readers: Readers,
  chosenHeadingRow?: number,
): Structure {
  if (known) {
    const top: RowKind[] = ['heading', ...known.factRows];
    return { headingRow: 0, kinds: rows.map((_, index) => top[index] ?? 'body') };
  }
  const { directory, readHeading } = readers;
  const isStudents = rows.map((row) => namesStudent(row, directory));
  const headingRow = chosenHeadingRow ?? findHeadingRow(rows, isStudents, readers);
  const headings = rows[headingRow] ?? [];
  const nameColumn = Math.max(
    0,
    headings.findIndex((cell) => identifies(termOf(cell))),
  );
  const first = isStudents.indexOf(true, headingRow + 1);
  const hasSummary = rows.some((row, index) => index > first && factIn(row) === 'summary');
  const hasMax = directory.resembling(['max']).length > 0;

  const isTitle = (row: string[]): boolean => row.filter(Boolean).length === 1 && row.some(isWords);
  const startsTable = (row: string[]): boolean =>
    !row.some(isFigure) &&
    row
      .filter(isWords)
      .some(
        (cell) =>
          identifies(termOf(cell)) ||
          readHeading(cell).named.length > 0 ||
          labelsWork(cell) ||
          (isTitle(row) && titlesOtherRecord(cell)),
      );

  // Headings repeat on each page of one list, and also over a second list of the same students.
  const names = rows.flatMap((row, index) =>
    isStudents[index] ? row.filter(hasLetters).join() : [],
  );
  const listsAgain = new Set(names).size < names.length;

  let rest: RowKind = 'body';
  let inHead = headingRow >= 0;
  function kindOf(row: string[], index: number): RowKind {
    if (isStudents[index] && index > headingRow) return rest;
    if (index === headingRow) return 'heading';
    const label = row.find(Boolean) ?? '';
    const isMax = /^max$/i.test(label);
    const fact = isMax && hasMax && index > headingRow ? undefined : factIn(row);
    // Under the students, beside their average, a maximum is their highest score.
    const mayBeHighest = fact === 'maximum' && !saysOutOf(label);
    if (mayBeHighest && first >= 0 && index > first && hasSummary) return 'summary';
    // Above the students, a "Total" is what each column is out of.
    const term = inHead && index < first ? termOf(label) : undefined;
    if ((term === 'total' || (term === 'score' && index > headingRow)) && row.some(isFigure))
      return 'maximum';
    if (fact) return fact;
    if (index < headingRow) return 'title';
    if (row.length === 1 || !row.some(Boolean)) return rest;
    if (inHead && !row.slice(0, nameColumn + 1).some(Boolean) && index < first) return 'heading';
    if (headingRow < 0 && index < first && isTitle(row)) return 'title';
    if (row.join() === headings.join() && !listsAgain) return 'heading';
    if (!startsTable(row)) return rest;
    if (index < first) return 'title';
    rest = 'otherTable';
    return 'summary';
  }

  const kinds = rows.map((row, index) => {
    const kind = kindOf(row, index);
    if (kind === 'body' && row.some(Boolean)) inHead = false;
    return kind;
  });
  return { headingRow, kinds: setAsideOtherClasses(rows, kinds, isStudents, readers.group) };
}
