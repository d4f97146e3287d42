import type { Gradebook, Student } from '../gradebook';
import { englishLabels } from '../labels';
import type { ExportOptions } from '../options';
import { buildTable, type TableOptions } from '../table';

export const options: ExportOptions = {
  content: 'table',
  includeComments: false,
  paper: 'a4',
  date: '2027-01-06',
  locale: 'en',
  labels: englishLabels,
};

type Mark = number | null | [score: number | null, comment: string];

interface Sketch {
  group?: string;
  students: (string | Omit<Student, 'id'>)[];
  /** One a day from 4 January 2027, unless dated. `marks` are in the order of `students`. */
  assessments: {
    title: string;
    maxScore: number;
    marks: Mark[];
    date?: string;
    kind?: 'homework';
  }[];
}

/** Students get the ids s0, s1, … and assessments a0, a1, … */
export function gradebookOf({ group = 'Biology 2B', students, assessments }: Sketch): Gradebook {
  return {
    group: { name: group, subject: 'Biology', term: 'Spring 2027' },
    students: students.map((student, index) => ({
      id: `s${index}`,
      ...(typeof student === 'string' ? { displayName: student } : student),
    })),
    assessments: assessments.map(({ marks, ...assessment }, index) => ({
      id: `a${index}`,
      kind: 'quiz',
      date: new Date(Date.UTC(2027, 0, 4 + index)).toISOString().slice(0, 10),
      ...assessment,
    })),
    grades: assessments.flatMap(({ marks }, column) =>
      marks.map((mark, row) => {
        const [score, comment] = Array.isArray(mark) ? mark : [mark, ''];
        return { assessmentId: `a${column}`, studentId: `s${row}`, score, comment };
      }),
    ),
  };
}

export const tableOf = (sketch: Sketch, choices: Partial<TableOptions> = {}) =>
  buildTable(gradebookOf(sketch), { locale: 'en', order: 'first', ...choices });
