import type { Grading } from '@textbook/contract';
import type { Grade, Gradebook, Student } from '../gradebook';
import { englishLabels } from '../labels';
import type { ExportOptions } from '../options';
import { presetScales } from '../scales';
import { buildTable, type TableOptions } from '../table';

export const options: ExportOptions = {
  content: 'table',
  includeComments: false,
  paper: 'a4',
  date: '2027-01-06',
  locale: 'en',
  labels: englishLabels,
};

type Mark = number | null | readonly [score: number | null, comment: string] | Partial<Grade>;

function fieldsOf(mark: Mark): Partial<Grade> {
  if (mark === null || typeof mark === 'number') return { score: mark };
  return 'length' in mark ? { score: mark[0], comment: mark[1] } : mark;
}

interface Sketch {
  group?: string;
  grading?: Grading;
  students: (string | Omit<Student, 'id'>)[];
  /** One a day from 4 January 2027, unless dated. `marks` are in the order of `students`. */
  assessments: {
    title: string;
    maxScore: number;
    marks: Mark[];
    date?: string;
    kind?: 'homework';
    categoryId?: string;
  }[];
}

/** Students get the ids s0, s1, … and assessments a0, a1, … */
export function gradebookOf({
  group = 'Biology 2B',
  grading,
  students,
  assessments,
}: Sketch): Gradebook {
  return {
    group: {
      name: group,
      subject: 'Biology',
      term: 'Spring 2027',
      teacherName: 'Ms Okafor',
      grading,
    },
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
      marks.map((mark, row) => ({
        assessmentId: `a${column}`,
        studentId: `s${row}`,
        score: null,
        comment: '',
        ...fieldsOf(mark),
      })),
    ),
  };
}

export const tableOf = (sketch: Sketch, choices: Partial<TableOptions> = {}) =>
  buildTable(gradebookOf(sketch), { locale: 'en', order: 'first', ...choices });

/** Five homeworks and an exam, weighted 30 and 70, with each kind of mark and an override. */
export const weightedClass: Sketch = {
  grading: {
    method: 'categories',
    dropLowest: false,
    categories: [
      { id: 'work', name: 'Homework', weight: 30, dropLowest: true, kinds: ['homework'] },
      { id: 'exam', name: 'Exams', weight: 70, dropLowest: false, kinds: ['quiz'] },
    ],
    scale: presetScales.letters,
  },
  students: [
    {
      displayName: 'Ana',
      email: 'ana@school.test',
      studentNumber: '007',
      termComment: 'Revise for exams.',
    },
    { displayName: 'Ben', email: 'ben@school.test' },
    { displayName: 'Cai', email: 'cai@school.test', termOverride: 'B' },
  ],
  assessments: [
    ...[1, 2, 3, 4].map((number) => ({
      title: `Sheet ${number}`,
      maxScore: 5,
      kind: 'homework' as const,
      marks: [5, 4, null],
    })),
    {
      title: 'Lab',
      maxScore: 5,
      kind: 'homework',
      marks: [{ score: 0, status: 'missing' }, { score: 4, late: true }, null],
    },
    { title: 'Exam', maxScore: 100, marks: [[40, 'Ran out of time'], { status: 'excused' }, 75] },
  ],
};

export const quiz: Sketch = {
  students: ['Cai', 'Ben', 'Ana'],
  assessments: [
    { title: 'Cells', maxScore: 20, marks: [[null, 'Was ill'], 18, [15, 'Neat\vwork']] },
  ],
};

export const sized = (students: number, assessments: number) =>
  tableOf({
    students: Array.from({ length: students }, (_, index) => `Pupil ${index}`),
    assessments: Array.from({ length: assessments }, (_, column) => ({
      title: `Task ${column}`,
      maxScore: 100,
      marks: Array.from({ length: students }, (_, row) => (row + column) % 101),
    })),
  });
