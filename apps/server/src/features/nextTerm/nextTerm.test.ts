import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import { expect, test } from 'vitest';
import { seedClass, signUp } from '../../testing/client';
import { quiz, serverForFile } from '../../testing/suite';

const { url } = await serverForFile();
const { teacher, group, students } = await seedClass(url, ['Ana']);
const pdf = await makePdf(['Cells']);
const share = (title) => teacher.upload(pdf, { title, groupIds: [group.id] });
const [book, answers] = [await share('Book'), await share('Answers')];
const grading = { method: 'points', dropLowest: true, categories: [], scale: [] };
await teacher.call('updateGrading', { params: group, body: grading });
const { id } = await teacher.call('createAssessment', { params: group, body: quiz });
await teacher.call('putGrade', { params: { id, studentId: students[0].id }, body: { score: 15 } });
const homework = { title: 'Worksheet', dueAt: '2027-01-15T23:59:00Z', maxScore: 10 };
await teacher.post(group, 'All of it', homework);
await teacher.call('updateGroup', { params: group, body: { archived: true } });

const details = { name: 'Biology 2B', subject: 'Biology', term: 'Autumn' };
const copy = (body) => teacher.call('copyGroup', { params: group, body: { ...details, ...body } });
const columnsOf = async (params) =>
  (await teacher.call('getGradebook', { params })).assessments
    .map(({ title, date }) => `${title} ${date}`)
    .sort();

async function titlesIn(next) {
  const pupil = await signUp(url, 'student');
  await pupil.join(next);
  return (await pupil.call('listLibrary')).items.map(({ material }) => material.title).sort();
}

test('next term’s group has the books, assessments and grading, once, and no pupil, post or mark', async () => {
  const request = { id: randomUUID(), firstDate: '2027-09-06' };
  await copy(request);
  const next = await copy(request);
  expect(next).toMatchObject({ term: 'Autumn', archived: false, grading });
  expect(next.joinCode).not.toBe(group.joinCode);
  expect(await teacher.call('getGradebook', { params: next })).toMatchObject({
    students: [],
    grades: [],
  });
  expect(await columnsOf(next)).toEqual(['Cells 2027-09-06', 'Worksheet 2027-09-17']);
  expect((await teacher.call('listPosts', { params: next })).items).toEqual([]);
  expect(await titlesIn(next)).toEqual([answers.title, book.title]);
});

test('only what is chosen comes along, and never a book that the old group lacks', async () => {
  const unshared = await teacher.upload(pdf, { title: 'Exam' });
  const next = await copy({ materialIds: [book.id, unshared.id], gradebook: false });
  expect(await columnsOf(next)).toEqual([]);
  expect(await titlesIn(next)).toEqual([book.title]);
});

test('homework that is set again takes its copied assessment, but only once', async () => {
  const next = await copy({});
  await teacher.post(next, 'All of it', { ...homework, dueAt: '2027-09-20T08:00:00Z' });
  expect(await columnsOf(next)).toEqual(['Cells 2027-01-04', 'Worksheet 2027-09-20']);
  await teacher.post(next, 'Again', homework);
  expect(await columnsOf(next)).toHaveLength(3);
});
