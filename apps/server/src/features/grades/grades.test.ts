import { expect, test } from 'vitest';
import { classWithQuiz } from '../../testing/gradebook';
import { HOUR, inMs, outcome, serverForFile } from '../../testing/suite';

const { url } = await serverForFile();

test('a score is exact, within the maximum, and for a pupil of the group', async () => {
  const { teacher, ana, ben, mark, gradebook } = await classWithQuiz(url);
  await mark(ana, { score: 19.99 });
  await mark(ben, { score: null, comment: 'Absent' });
  expect(await outcome(mark(ana, { score: 20.01 }))).toBe('scoreAboveMax');
  expect(await outcome(mark(ana, { score: -1 }))).toBe('invalid');
  expect(await outcome(mark(teacher, { score: 1 }))).toBe('notFound');
  expect((await gradebook()).grades.map(({ score }) => score).sort()).toEqual([19.99, null]);
});

test('the later edit wins, and a clock that runs ahead does not win for ever', async () => {
  const { ana, mark } = await classWithQuiz(url);
  await mark(ana, { score: 1, updatedAt: inMs(-HOUR) });
  expect((await mark(ana, { score: 2, updatedAt: inMs(-2 * HOUR) })).score).toBe(1);
  const ahead = await mark(ana, { score: 3, updatedAt: inMs(24 * HOUR) });
  expect(ahead).toMatchObject({ score: 3, updatedAt: ahead.stamp });
  expect((await mark(ana, { score: 4 })).score).toBe(4);
});

test('a maximum below a score is refused, naming who has it', async () => {
  const { teacher, group, ana, ben, assessment, mark } = await classWithQuiz(url);
  await mark(ana, { score: 18 });
  await mark(ben, { score: 15 });
  await teacher.call('updateMember', {
    params: { id: group.id, userId: ana.id },
    body: { registerName: 'Díaz, Ana' },
  });
  const lower = (maxScore) =>
    teacher.call('updateAssessment', { params: assessment, body: { maxScore } });
  await expect(lower(15)).rejects.toThrow(/given: Díaz, Ana \(18\)$/);
  expect((await lower(18)).maxScore).toBe(18);
});

test('a removed pupil’s marks return with them, and go with their assessment', async () => {
  const { teacher, group, ana, ben, assessment, mark, gradebook } = await classWithQuiz(url);
  const params = { id: group.id, userId: ana.id };
  await mark(ana, { score: 15 });
  await teacher.call('removeMember', { params });
  expect(await gradebook()).toMatchObject({ students: [{ id: ben.id }], grades: [] });
  await teacher.call('updateMember', { params, body: { status: 'active' } });
  expect((await gradebook()).grades).toMatchObject([{ score: 15 }]);
  await teacher.call('deleteAssessment', { params: assessment });
  expect(await gradebook()).toMatchObject({ assessments: [], grades: [] });
});
