import { countCharacters, maxLength, type Mark } from '@textbook/contract';
import type { ScoreProblem } from '../entry/score';
import type { Assessment, Grade } from '../gradebook';
import type { GradeTable } from '../table';
import { printable } from '../text';
import { isBlank, numberIn, readCell } from './cells';
import type { ColumnUse, LaidOutColumn, Layout } from './layout';
import { matchRows, type RowMatch } from './rowMatching';
import type { RowKind } from './sheet';

/** What the teacher has decided, over what the sheet makes certain. Keys count from 0. */
export interface ImportChoices {
  columns: Record<number, ColumnUse>;
  /** A student's id, or `null` to leave the row out. */
  rows: Record<number, string | null>;
  /** Assessments to add, which `columns` may name. */
  created: Assessment[];
}

export const noChoices: ImportChoices = { columns: {}, rows: {}, created: [] };

export type GradeFields = Partial<Mark> & { comment?: string };

/** One cell on its way into the gradebook. */
export interface Placement {
  studentId: string;
  assessment: Assessment;
  /** The fields that the cell sets, as they are now and as they will be. */
  before: GradeFields;
  after: GradeFields;
  effect: 'adds' | 'replaces' | 'none';
}

export type CellOutcome = Placement | { problem: ScoreProblem | 'longComment'; maxScore: number };

export interface PreviewRow extends RowMatch {
  index: number;
  kind: RowKind;
  cells: string[];
  /** By column, for the cells that are read. */
  outcomes: (CellOutcome | undefined)[];
}

export interface PreviewColumn extends LaidOutColumn {
  /** The one that its use names. */
  assessment?: Assessment;
}

export interface ImportPreview {
  columns: PreviewColumn[];
  /** Without the blank ones. */
  rows: PreviewRow[];
  placements: Placement[];
  /** The new assessments that a column is taken for. */
  created: Assessment[];
}

const targetOf = (use: ColumnUse | undefined): string | undefined =>
  use && 'assessmentId' in use ? `${use.kind}/${use.assessmentId}` : undefined;

/** An assessment's scores come from one column, so the column that had them is unassigned. */
export function chooseColumn(
  choices: ImportChoices,
  column: number,
  use: ColumnUse,
): ImportChoices {
  const kept = Object.entries(choices.columns).map(([at, other]) =>
    targetOf(other) && targetOf(other) === targetOf(use) ? [at, { kind: 'ignored' }] : [at, other],
  );
  return { ...choices, columns: { ...Object.fromEntries(kept), [column]: use } };
}

/** A student has one row, so the row that had them is unassigned. */
export function chooseStudents(choices: ImportChoices, rows: ImportChoices['rows']): ImportChoices {
  const taken = new Set(Object.values(rows));
  const kept = Object.entries(choices.rows).map(([at, id]) => [at, taken.has(id) ? null : id]);
  return { ...choices, rows: { ...Object.fromEntries(kept), ...rows } };
}

function applyColumns(
  layout: Layout,
  choices: ImportChoices,
  assessments: Assessment[],
): PreviewColumn[] {
  const chosen = new Set(Object.values(choices.columns).map(targetOf));
  const useOf = (index: number): ColumnUse => {
    const { use, commentsOn } = layout.columns[index] as LaidOutColumn;
    const scores = commentsOn === undefined ? undefined : useOf(commentsOn);
    const guess: ColumnUse =
      scores?.kind === 'scores' ? { kind: 'comments', assessmentId: scores.assessmentId } : use;
    return (
      choices.columns[index] ??
      (targetOf(guess) && chosen.has(targetOf(guess)) ? { kind: 'ignored' } : guess)
    );
  };
  const filled = new Set<string | undefined>();
  return layout.columns.map((column, index) => {
    const use = useOf(index);
    const settled = index in choices.columns ? { doubt: undefined, isMissing: false } : {};
    if (!('assessmentId' in use)) return { ...column, ...settled, use };
    const assessment = assessments.find(({ id }) => id === use.assessmentId);
    // It may have been deleted on another device, or have two columns of comments.
    const isUsable = assessment && !filled.has(targetOf(use));
    filled.add(targetOf(use));
    return isUsable
      ? { ...column, ...settled, use, assessment }
      : { ...column, use: { kind: 'ignored' } };
  });
}

function applyRows(
  layout: Layout,
  columns: PreviewColumn[],
  choices: ImportChoices,
  table: GradeTable,
): PreviewRow[] {
  const { sheet, kinds, directory } = layout;
  const rows = sheet.rows.flatMap((cells, index): PreviewRow[] =>
    cells.some(Boolean)
      ? [{ index, kind: kinds[index] ?? 'body', cells, label: '', candidates: [], outcomes: [] }]
      : [],
  );
  const people = rows.filter(({ kind }) => kind === 'body' || kind === 'otherTable');
  const matches = matchRows(
    people.map(({ cells }) => cells),
    columns.map(({ use }) => use.kind),
    directory,
  );
  // Our own export writes each name as the class list has it, which no other student shares.
  const listed = new Map(sheet.known && table.rows.map((entry) => [entry.name, entry]));
  for (const [at, { label, doubt }] of matches.entries()) {
    const student = listed.get(label);
    if (student && doubt !== 'conflicting') matches[at] = { label, student, candidates: [] };
  }
  const byId = new Map(table.rows.map((entry) => [entry.student.id, entry]));
  const chosen = new Set(Object.values(choices.rows));
  const broken = new Set(sheet.brokenRows);
  const rowCounts = new Map<unknown, number>();
  for (const [at, { student }] of matches.entries()) {
    const isOpen = !((people[at]?.index ?? -1) in choices.rows);
    if (isOpen) rowCounts.set(student, (rowCounts.get(student) ?? 0) + 1);
  }

  for (const [at, row] of people.entries()) {
    const { student, ...match } = matches[at] as RowMatch;
    Object.assign(row, match);
    if (!student) continue;
    if (broken.has(row.index)) row.doubt = 'brokenRow';
    else if (row.kind === 'otherTable') row.doubt = 'otherTable';
    else if (rowCounts.get(student) !== 1 || chosen.has(student.student.id))
      row.doubt = 'repeatedStudent';
    if (row.doubt) row.candidates = [student];
    else row.student = student;
  }
  for (const row of rows) {
    const id = choices.rows[row.index];
    if (id !== undefined) Object.assign(row, { student: byId.get(id ?? ''), doubt: undefined });
  }
  return rows;
}

type Fields = Pick<Placement, 'before' | 'after' | 'effect'>;

/** A sheet that says nothing of lateness leaves the flag, and its 0 leaves "not handed in". */
export function placeMark(
  grade: Grade | undefined,
  { score, status, late }: Required<Mark>,
): Fields {
  const now = { score: grade?.score ?? null, status: grade?.status ?? null };
  const isMarked = score !== null || status !== null;
  const next = { score, status: status ?? (score === now.score ? now.status : null) };
  const differs = isMarked && (next.score !== now.score || next.status !== now.status);
  const becomesLate = late && !grade?.late;
  const replaces = differs && (now.score !== null || now.status !== null);
  return {
    before: { ...(isMarked && now), ...(late && { late: grade?.late ?? false }) },
    after: { ...(isMarked && next), ...(late && { late }) },
    effect: replaces ? 'replaces' : differs || becomesLate ? 'adds' : 'none',
  };
}

function placeComment(grade: Grade | undefined, comment: string): Fields {
  const before = grade?.comment ?? '';
  const effect = printable(before) === comment ? 'none' : before ? 'replaces' : 'adds';
  return { before: { comment: before }, after: { comment }, effect };
}

/** What importing a sheet would do, cell by cell. A blank cell changes nothing. */
export function previewImport(
  layout: Layout,
  table: GradeTable,
  choices = noChoices,
): ImportPreview {
  const existing = table.columns.map(({ assessment }) => assessment);
  const columns = applyColumns(layout, choices, [...existing, ...choices.created]);
  const rows = applyRows(layout, columns, choices, table);
  const gradesOf = new Map(table.rows.map(({ student, grades }) => [student.id, grades]));
  const places = columns.map(({ assessment }) =>
    existing.findIndex(({ id }) => id === assessment?.id),
  );
  const placements: Placement[] = [];

  for (const row of rows) {
    const studentId = row.student?.student.id;
    if (!studentId) continue;
    row.outcomes = columns.map(({ use, assessment, parts }, column) => {
      const cell = row.cells[column] ?? '';
      if (!assessment || isBlank(cell)) return undefined;
      // A spreadsheet adds up unmarked parts to 0.
      const isUnmarked = parts.length > 0 && parts.every((part) => isBlank(row.cells[part] ?? ''));
      if (isUnmarked && numberIn(cell) === 0) return undefined;
      const { maxScore } = assessment;
      const grade = gradesOf.get(studentId)?.[places[column] ?? -1];
      const reading = use.kind === 'scores' ? readCell(cell, maxScore, use.outOf) : undefined;
      if (reading && 'problem' in reading) return { ...reading, maxScore };
      if (!reading && countCharacters(cell) > maxLength.gradeComment)
        return { problem: 'longComment', maxScore };
      const fields = reading ? placeMark(grade, reading) : placeComment(grade, printable(cell));
      const placement = { studentId, assessment, ...fields };
      placements.push(placement);
      return placement;
    });
  }
  const created = choices.created.filter((made) =>
    columns.some(({ assessment }) => assessment?.id === made.id),
  );
  return { columns, rows, placements, created };
}
