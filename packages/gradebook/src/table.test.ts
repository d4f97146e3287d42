import { expect, test } from 'vitest';
import { tableOf } from './testing/gradebooks';

const names = (students, choices = {}) =>
  tableOf({ students, assessments: [] }, choices).rows.map(({ name }) => name);

test('sorts names as people do, by first or last name', () => {
  const students = ['Zoe Adams', 'émile Brun', 'García López, Ana', 'Carl King Jr.', 'Madonna'];
  expect(names(students)).toEqual([
    'García López, Ana',
    'Carl King Jr.',
    'émile Brun',
    'Madonna',
    'Zoe Adams',
  ]);
  expect(names(students, { order: 'last' })).toEqual([
    'Zoe Adams',
    'émile Brun',
    'García López, Ana',
    'Carl King Jr.',
    'Madonna',
  ]);
  expect(names(['Pupil 10', 'Pupil 9'])).toEqual(['Pupil 9', 'Pupil 10']);
});

test('uses register names, and tells equal names apart', () => {
  expect(
    names([
      { displayName: 'xX_ben_Xx', registerName: 'Ben Cole' },
      { displayName: 'Ana', email: 'b@x.test' },
      { displayName: ' Ana\u0000', email: 'a@x.test' },
      'Cai',
      'Cai',
    ]),
  ).toEqual(['Ana (a@x.test)', 'Ana (b@x.test)', 'Ben Cole', 'Cai', 'Cai (2)']);
});

const term = {
  students: ['Ana', 'Ben', { displayName: 'Gone', status: 'removed' as const }],
  assessments: [
    {
      title: 'Essay',
      maxScore: 80,
      marks: [23, null, 80],
      date: '2027-02-01',
      kind: 'homework' as const,
    },
    { title: 'Quiz', maxScore: 20, marks: [0, null, 20], date: '2027-01-04' },
    { title: 'Quiz', maxScore: 20, marks: [15, 18], date: '2027-01-11' },
  ],
};

test('has a row per active student and a column per assessment, by date', () => {
  const table = tableOf(term);
  expect(table.columns.map(({ heading, marked, average }) => [heading, marked, average])).toEqual([
    ['Quiz (2027-01-04)', 1, 0],
    ['Quiz (2027-01-11)', 2, 82.5],
    ['Essay', 1, 28.8],
  ]);
  expect(table.rows.map(({ name, percents, average }) => [name, ...percents, average])).toEqual([
    ['Ana', 0, 75, 28.8, 34.6],
    ['Ben', null, 90, null, 90],
  ]);
  expect(table.average).toBe(62.3);
});

test('averages only the chosen assessments', () => {
  expect(tableOf(term, { kind: 'quiz' }).rows[0]!.average).toBe(37.5);
  expect(tableOf(term, { from: '2027-01-11', to: '2027-02-01' }).rows[0]!.percents).toEqual([
    75, 28.8,
  ]);
});

test('gives one student alone, even a removed one', () => {
  expect(tableOf(term, { studentId: 's2' }).rows).toMatchObject([{ name: 'Gone', average: 100 }]);
});
