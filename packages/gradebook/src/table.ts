import { averageOf, percentOf, type Percent } from './arithmetic';
import type { Assessment, AssessmentKind, Grade, Gradebook } from './gradebook';
import { isActive, rosterOf, type NameOrder, type RosterEntry } from './roster';
import { statisticsOf, type Statistics } from './statistics';
import { oneLine, tellApart } from './text';

export interface TableOptions {
  locale: string;
  order: NameOrder;
  kind?: AssessmentKind;
  /** First and last day, both included. */
  from?: string;
  to?: string;
  /** This student alone, removed or not, in place of all active students. */
  studentId?: string;
}

export interface Column extends Statistics {
  assessment: Assessment;
  /** The title, with the date where two titles are equal. */
  heading: string;
}

/** `grades` and `percents` hold one entry for each column. */
export interface Row extends RosterEntry {
  grades: (Grade | undefined)[];
  percents: Percent[];
  average: Percent;
}

/** The one source of every figure on a screen or in a file. */
export interface GradeTable {
  group: Gradebook['group'];
  kind: AssessmentKind | undefined;
  columns: Column[];
  rows: Row[];
  /** The mean of the students' averages. */
  average: Percent;
}

function chooseAssessments({ assessments }: Gradebook, options: TableOptions): Assessment[] {
  const { compare } = new Intl.Collator(options.locale, { numeric: true });
  return assessments
    .filter(({ kind }) => kind === (options.kind ?? kind))
    .filter(({ date }) => date >= (options.from ?? date) && date <= (options.to ?? date))
    .sort(
      (a, b) =>
        Date.parse(a.date) - Date.parse(b.date) || compare(a.title, b.title) || compare(a.id, b.id),
    );
}

function chooseStudents({ students }: Gradebook, options: TableOptions): RosterEntry[] {
  const { studentId, order, locale } = options;
  // One student is named among the class, so that a namesake is told apart here too.
  const named = students.filter((student) => isActive(student) || student.id === studentId);
  return rosterOf(named, order, locale).filter(
    ({ student }) => student.id === (studentId ?? student.id),
  );
}

export function buildTable(gradebook: Gradebook, options: TableOptions): GradeTable {
  const assessments = chooseAssessments(gradebook, options);
  const rows = chooseStudents(gradebook, options).map((entry): Row => ({
    ...entry,
    grades: new Array<Grade | undefined>(assessments.length).fill(undefined),
    percents: new Array<Percent>(assessments.length).fill(null),
    average: null,
  }));

  const rowOf = new Map(rows.map((row) => [row.student.id, row]));
  const columnOf = new Map(assessments.map(({ id, maxScore }, index) => [id, { index, maxScore }]));
  for (const grade of gradebook.grades) {
    const row = rowOf.get(grade.studentId);
    const column = columnOf.get(grade.assessmentId);
    if (!row || !column) continue;
    row.grades[column.index] = grade;
    row.percents[column.index] =
      grade.score === null ? null : percentOf(grade.score, column.maxScore);
  }
  for (const row of rows) row.average = averageOf(row.percents);

  const headings = tellApart(
    assessments,
    ({ title }) => title,
    ({ date }) => date,
  );
  const { name, subject, term } = gradebook.group;
  return {
    group: { name: oneLine(name), subject: oneLine(subject), term: oneLine(term) },
    kind: options.kind,
    columns: headings.map(({ item, label }, index) => ({
      assessment: item,
      heading: label,
      ...statisticsOf(percentsIn(rows, index)),
    })),
    rows,
    average: averageOf(rows.map((row) => row.average)),
  };
}

function percentsIn(rows: readonly Row[], column: number): Percent[] {
  return rows.map((row) => row.percents[column] ?? null);
}
