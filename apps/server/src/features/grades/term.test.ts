import { randomUUID } from 'node:crypto';
import { reportOf } from '@textbook/contract';
import { expect, test } from 'vitest';
import { classWithQuiz } from '../../testing/gradebook';
import { HOUR, inMs, outcome, quiz, serverForFile } from '../../testing/suite';

const { url } = await serverForFile();

const category = (name, weight) => ({ id: randomUUID(), name, weight });
const steps = (...pairs) => pairs.map(([label, from]) => ({ label, from }));

test('a status and its score change together, and late is apart from both', async () => {
  const { ana, mark } = await classWithQuiz(url);
  expect(await mark(ana, { late: true })).toMatchObject({ score: null, status: null, late: true });
  expect(await mark(ana, { status: 'missing' })).toMatchObject({ score: 0, status: 'missing' });
  expect(await mark(ana, { score: 0 })).toMatchObject({ score: 0, status: null, late: true });
  expect(await mark(ana, { status: 'excused' })).toMatchObject({ score: null, status: 'excused' });
  expect(await mark(ana, { comment: 'Ill' })).toMatchObject({ status: 'excused' });
  expect(await outcome(mark(ana, { score: 5, status: 'excused' }))).toBe('invalid');

  const updatedAt = inMs(-HOUR);
  expect(await mark(ana, { score: 9, updatedAt })).toMatchObject({
    score: null,
    status: 'excused',
  });
  const now = inMs(HOUR);
  const named = { status: 'missing', updatedAt: now, fieldTimes: { status: now } };
  expect(await mark(ana, named)).toMatchObject({ score: 0, status: 'missing' });
});

test('a grading is changed in parts, kept while it is off, and refused if it cannot work', async () => {
  const { grade, gradebook } = await classWithQuiz(url);
  expect((await gradebook()).group.grading).toBeUndefined();
  const refused = [
    { method: 'categories' },
    { categories: [category('Exam', 1), category(' exam', 2)] },
    { categories: [category('Exam', 0)] },
    { categories: [category('Exam', -1), category('Oral', 2)] },
    { scale: steps(['Pass', 50]) },
    { scale: steps(['B', 50], ['A', 90], ['F', 0]) },
    { scale: steps(['A', 89.95], ['F', 0]) },
  ];
  for (const body of refused) expect(await outcome(grade(body))).toBe('invalid');

  await grade({ method: 'categories', categories: [category('Exam', 33.33)] });
  await grade({ scale: steps(['Pass', 49.5], ['Fail', 0]) });
  await grade({ method: 'off' });
  expect((await gradebook()).group.grading).toMatchObject({
    method: 'off',
    categories: [{ name: 'Exam', weight: 33.33, dropLowest: false }],
    scale: [{ label: 'Pass' }, { label: 'Fail' }],
  });
});

test('a grading is copied to all the groups or none, whose work keeps its category by name', async () => {
  const { teacher, group, grade, gradebook } = await classWithQuiz(url);
  const [other, closed] = [await teacher.createGroup(), await teacher.createGroup()];
  const [exam, theirs] = [category('Exam', 70), category('EXAM', 10)];
  const { grading } = await grade({
    method: 'categories',
    categories: [category('Oral', 30), exam],
  });
  await grade({ method: 'categories', categories: [theirs] }, other);
  await teacher.call('createAssessment', {
    params: other,
    body: { ...quiz, categoryId: theirs.id },
  });
  await teacher.call('updateGroup', { params: closed, body: { archived: true } });
  const copy = (...to) =>
    teacher.call('copyGrading', { params: group, body: { groupIds: to.map(({ id }) => id) } });

  expect(await outcome(copy(other, closed))).toBe('groupArchived');
  expect(await outcome(copy(other, (await classWithQuiz(url)).group))).toBe('notFound');
  expect((await gradebook(other)).group.grading.categories).toHaveLength(1);
  await copy(other);
  await copy(other);
  expect(await gradebook(other)).toMatchObject({
    group: { grading },
    assessments: [{ categoryId: exam.id }],
  });
});

test('the gradebook carries what a report needs, and an account without marks leaves none of it', async () => {
  const { teacher, group, ana, ben, mark, gradebook } = await classWithQuiz(url);
  const note = ({ id }, body) =>
    teacher.call('updateTermDetails', { params: { id: group.id, studentId: id }, body });
  await teacher.call('updateProfile', { body: { schoolName: ' Riverside ' } });
  await note(ana, { studentNumber: '007', termOverride: 'B', termComment: 'Steady' });
  await note(ana, { termOverride: '' });
  await note(ben, { studentNumber: 'N-8', termComment: 'Quiet' });
  await mark(ana, { score: 1 });
  expect(await outcome(note(teacher, { termComment: 'Me' }))).toBe('notFound');
  for (const pupil of [ana, ben])
    await pupil.call('deleteAccount', { body: { password: pupil.password } });

  const { schoolName, students } = await gradebook();
  expect(schoolName).toBe('Riverside');
  expect(students).toMatchObject([{ id: ana.id, studentNumber: '007', termComment: 'Steady' }]);
  expect(students[0]).not.toHaveProperty('termOverride');
  expect(JSON.stringify(await teacher.call('getChanges', {}))).not.toMatch(/N-8|Quiet/);
});

test('a mark is sent once, also from two devices at once, and again only when it has changed', async () => {
  const { teacher, group, ana, ben, assessment, mark } = await classWithQuiz(url);
  const telling = (grade) => ({
    studentId: grade.studentId,
    mark: reportOf(grade, assessment),
    body: `Got ${grade.score}`,
  });
  const send = async (...messages) =>
    (await teacher.call('sendMarks', { params: assessment, body: { messages } })).items.map(
      (item) => item.outcome,
    );
  const inbox = async (pupil) =>
    ((await pupil.call('getChanges', {})).messages ?? []).map(({ body }) => body);
  const [first, bens] = [
    telling(await mark(ana, { score: 15 })),
    telling(await mark(ben, { score: 3 })),
  ];
  const socket = await ana.listen();

  expect((await Promise.all([send(first, first), send(first)])).flat().sort()).toEqual([
    'alreadySent',
    'alreadySent',
    'sent',
  ]);
  await expect
    .poll(() => socket.frames)
    .toContainEqual(expect.objectContaining({ type: 'message.new' }));
  await mark(ana, { score: 1 });
  expect((await mark(ana, { score: 15 })).sent).toEqual(first.mark);
  expect(await send(first)).toEqual(['alreadySent']);

  const second = telling(await mark(ana, { score: 16 }));
  await mark(ben, { comment: 'Not what was previewed' });
  expect(await send(second, bens)).toEqual(['sent', 'changed']);
  expect(await send(first)).toEqual(['changed']);

  await teacher.call('removeMember', { params: { id: group.id, userId: ben.id } });
  expect(await send(telling(await mark(ben, { comment: '' })))).toEqual(['unreachable']);
  expect([await inbox(ana), await inbox(ben)]).toEqual([['Got 15', 'Got 16'], []]);
});
