import { makePdf } from '@textbook/book-extract/testing';
import { expect, test } from 'vitest';
import { seedClass } from '../testing/client';
import { quiz, serverForFile } from '../testing/suite';

const limits = { postsPerGroup: 2, assessmentsPerGroup: 2, materialsPerTeacher: 2 };
const { url } = await serverForFile({ limits });
const pdf = await makePdf(['Cells']);

test.each([
  ['posts on a wall', (teacher, group) => teacher.post(group, 'Hello')],
  [
    'assessments in a group',
    (teacher, params) => teacher.call('createAssessment', { params, body: quiz }),
  ],
  ['materials for one teacher', (teacher) => teacher.upload(pdf)],
])('the limit on %s is named, and holds for requests that race', async (what, add) => {
  const { teacher, group } = await seedClass(url, []);
  const results = await Promise.allSettled([1, 2, 3].map(() => add(teacher, group)));
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    `A limit has been reached: at most 2 ${what}`,
  ]);
});
