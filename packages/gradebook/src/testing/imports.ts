import type { Student } from '../gradebook';
import { notationFor } from '../notation';
import type { GradeTable } from '../table';
import { tableOf } from './gradebooks';
import { layOutSheet } from '../import/layout';
import { noChoices, previewImport, type ImportPreview } from '../import/preview';
import type { Sheet } from '../import/sheet';
import { readPastedCells } from '../import/source';

const students: (string | Omit<Student, 'id'>)[] = [
  { displayName: 'Ana Ruiz', email: 'ana@school.test', studentNumber: '00412' },
  {
    displayName: 'benny',
    registerName: 'Ben Cole',
    email: 'ben@school.test',
    studentNumber: '00413',
  },
  { displayName: 'José Núñez', email: 'jose@school.test' },
  'Kim',
  'Ryan Scott',
  'Scott Ryan',
];

/** Six students, some easy to mistake, and three unmarked assessments out of 20. */
export const biology = tableOf({
  students,
  assessments: ['Cells', 'Quiz 1', 'Quiz 2'].map((title) => ({ title, maxScore: 20, marks: [] })),
});

export const idOf = (title: string | undefined, table = biology): string | undefined =>
  table.columns.find(({ heading }) => heading === title)?.assessment.id;

/** Cells are written with " | " between them, and stand for tabs. */
export const pasted = (text: string, table = biology): Sheet =>
  readPastedCells(text.replace(/ ?\| ?/g, '\t'), table)[0] as Sheet;

export const previewOf = (
  sheet: Sheet,
  into?: string,
  table = biology,
  choices = noChoices,
): ImportPreview =>
  previewImport(layOutSheet(sheet, table, { into: idOf(into, table) }), table, choices);

const notation = notationFor('en');

/** What would be entered, as "Ana Ruiz, Cells: 15". */
export const offered = ({ placements }: ImportPreview, table: GradeTable = biology): string[] =>
  placements
    .map(({ studentId, assessment, after }) => {
      const row = table.rows.find(({ student }) => student.id === studentId);
      return `${row?.name}, ${assessment.title}: ${after.comment ?? notation.mark({ score: null, ...after })}`;
    })
    .sort();
