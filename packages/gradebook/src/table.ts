import type { Category, Grading } from '@textbook/contract';
import { categoryOf } from '@textbook/contract/grading';
import { averageOf, percentOf, type Percent } from './arithmetic';
import type { Assessment, AssessmentKind, Grade, Gradebook } from './gradebook';
import { isActive, rosterOf, type NameOrder, type RosterEntry } from './roster';
import { statisticsOf, type Statistics } from './statistics';
import { gradingOf, termGrader, type TermGrade } from './term';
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
  /** The active students in order, if the caller has them. Sorting is most of a table's cost. */
  roster?: RosterEntry[];
}

export interface Column extends Statistics {
  assessment: Assessment;
  /** The title, with the date where two titles are equal. */
  heading: string;
  /** Where it counts, if the table has a term grade by categories. */
  category?: Category;
}

/** `grades` and `percents` hold one entry for each column. */
export interface Row extends RosterEntry {
  grades: (Grade | undefined)[];
  percents: Percent[];
  average: Percent;
  /** Present if the table has a `grading`. */
  term?: TermGrade;
}

/** The one source of every figure on a screen or in a file. */
export interface GradeTable {
  group: Gradebook['group'];
  schoolName?: string;
  /** Present if the term grade is on, and no mark that it needs is left out of the table. */
  grading?: Grading;
  kind: AssessmentKind | undefined;
  columns: Column[];
  rows: Row[];
  /** The mean of the students' averages. */
  average: Percent;
  /** The mean of the students' term percents. */
  termAverage: Percent;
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
  const { studentId, order, locale, roster } = options;
  if (roster && !studentId) return roster;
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
  let omitsMarks = false;
  for (const grade of gradebook.grades) {
    const row = rowOf.get(grade.studentId);
    const column = columnOf.get(grade.assessmentId);
    if (row && !column && grade.score !== null) omitsMarks = true;
    if (!row || !column) continue;
    row.grades[column.index] = grade;
    row.percents[column.index] =
      grade.score === null ? null : percentOf(grade.score, column.maxScore);
  }
  for (const row of rows) row.average = averageOf(row.percents);

  const grading = omitsMarks ? undefined : gradingOf(gradebook.group);
  if (grading) {
    const gradeTerm = termGrader(grading, assessments);
    for (const row of rows) {
      row.term = gradeTerm(
        row.grades.map((grade) => grade?.score ?? null),
        row.student,
      );
    }
  }

  const headings = tellApart(
    assessments,
    ({ title }) => title,
    ({ date }) => date,
  );
  const { name, subject, term, teacherName } = gradebook.group;
  return {
    group: {
      name: oneLine(name),
      subject: oneLine(subject),
      term: oneLine(term),
      teacherName: teacherName && oneLine(teacherName),
    },
    schoolName: gradebook.schoolName && oneLine(gradebook.schoolName),
    grading,
    kind: options.kind,
    columns: headings.map(({ item, label }, index) => ({
      assessment: item,
      heading: label,
      category: grading?.method === 'categories' ? categoryOf(grading, item) : undefined,
      ...statisticsOf(percentsIn(rows, index)),
    })),
    rows,
    average: averageOf(rows.map((row) => row.average)),
    termAverage: averageOf(rows.map((row) => row.term?.percent ?? null)),
  };
}

function percentsIn(rows: readonly Row[], column: number): Percent[] {
  return rows.map((row) => row.percents[column] ?? null);
}
