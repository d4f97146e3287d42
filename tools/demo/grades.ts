import { randomUUID } from 'node:crypto';
import type { Body } from '@textbook/contract';
import { presetScales } from '@textbook/gradebook';
import type { School } from './school';

const DAY = 86_400_000;

const assessments = [
  { kind: 'homework', title: 'Parts of a cell', maxScore: 10, daysAgo: 35 },
  { kind: 'quiz', title: 'Cells and tissues', maxScore: 20, daysAgo: 28 },
  { kind: 'homework', title: 'Osmosis lab report', maxScore: 25, daysAgo: 21 },
  { kind: 'quiz', title: 'Enzymes', maxScore: 30, daysAgo: 14 },
  { kind: 'homework', title: 'Leaf diagram', maxScore: 10, daysAgo: 7 },
  { kind: 'quiz', title: 'Photosynthesis', maxScore: 20, daysAgo: 0 },
] as const;

/** Between 0.4 and 1: each student has a level of their own, and better and worse days. */
function shareOf(student: number, assessment: number): number {
  const level = 0.92 - ((student * 5) % 12) * 0.035;
  return Math.min(1, level + 0.11 * Math.sin(student * 2.3 + assessment * 1.7));
}

function commentOn(share: number): string {
  if (share > 0.97) return 'Clear, complete and well argued.';
  return share < 0.5 ? 'Let’s go over this together after class.' : '';
}

/** By row and column. */
const exceptions: Record<string, Body<'putGrade'>> = {
  '4 3': { score: null, status: 'excused', comment: 'In hospital that week.' },
  '2 2': { late: true },
  '7 4': { score: 0, status: 'missing', comment: '' },
};

async function seedTerm({ biology: { id, teacher, students } }: School): Promise<void> {
  await teacher.call('updateProfile', { body: { schoolName: 'Riverside Secondary School' } });
  await teacher.call('updateGrading', {
    params: { id },
    body: {
      method: 'categories',
      categories: [
        { id: randomUUID(), name: 'Homework', weight: 30, dropLowest: true, kinds: ['homework'] },
        { id: randomUUID(), name: 'Quizzes', weight: 70, kinds: ['quiz'] },
      ],
      scale: presetScales.letters,
    },
  });
  for (const [row, student] of students.entries()) {
    const termComment = row === 0 ? 'A fine term. Asks good questions, and helps others.' : '';
    await teacher.call('updateTermDetails', {
      params: { id, studentId: student.id },
      body: { studentNumber: String(20401 + row * 7), termComment },
    });
  }
}

/** Five weeks of marks for Biology 2B, and its term grade. Today's quiz is half marked. */
export async function seedGrades(school: School): Promise<void> {
  await seedTerm(school);
  const { biology } = school;
  const { teacher, students } = biology;
  for (const [column, { daysAgo, ...details }] of assessments.entries()) {
    const date = new Date(Date.now() - daysAgo * DAY).toISOString().slice(0, 10);
    const { id } = await teacher.call('createAssessment', {
      params: { id: biology.id },
      body: { ...details, date },
    });
    const marked = daysAgo === 0 ? students.slice(0, students.length / 2) : students;
    for (const [row, student] of marked.entries()) {
      const share = shareOf(row, column);
      const score = Math.round(share * details.maxScore * 2) / 2;
      const body = { score, comment: commentOn(share), ...exceptions[`${row} ${column}`] };
      await teacher.call('putGrade', { params: { id, studentId: student.id }, body });
    }
  }
}
