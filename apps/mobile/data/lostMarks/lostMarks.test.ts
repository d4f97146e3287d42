import { randomUUID } from 'node:crypto';
import { signIn, signUp } from '@textbook/server/testing';
import { expect, test } from 'vitest';
import { backUp, serve } from '../testing/restoredServer';
import { classWithQuiz, signedInDevice } from '../testing/testDevice';
import { putMarksBack, selectLostSheets, selectPutBackObstacle } from './recovery';
import { lostMarks } from './sheets';

const essay = { kind: 'homework', title: 'Essay', date: '2027-01-08', maxScore: 10 };

/** Gives the function that restores this moment, and signs the teacher in again. */
async function backUpSchool(server) {
  const restore = await backUp(server);
  return async (phone, teacher) => {
    const { url } = await restore();
    phone.setOnline(true);
    await expect.poll(() => phone.account).toBeNull();
    return signIn(url, teacher);
  };
}

const mark = (phone, { id: assessmentId, groupId }, { id: studentId }, values) =>
  phone.account.saveGrades({ assessmentId, groupId, studentId, ...values });

const lostOn = (phone) =>
  selectLostSheets(phone.state).flatMap(({ assessment, marks }) =>
    marks
      .map(({ student, score }) => `${assessment.title}: ${student.displayName} ${score}`)
      .sort(),
  );

async function putAllBack(phone) {
  for (const { assessment } of selectLostSheets(phone.state)) {
    await putMarksBack(phone.account, assessment.id, randomUUID);
  }
  await phone.settled();
}

async function marksOn(teacher, group) {
  const { assessments, students, grades } = await teacher.call('getGradebook', { params: group });
  return assessments.map(({ id, title, maxScore }) => [
    `${title} of ${maxScore}`,
    ...students.map((student) =>
      grades
        .filter(({ assessmentId, studentId }) => assessmentId === id && studentId === student.id)
        .map(({ score, comment }) => `${score} ${comment}`.trim())
        .join(),
    ),
  ]);
}

test('marks that a restore undid, sent or queued, are listed and can be put back', async () => {
  const server = await serve();
  const { teacher, students, group, quiz, putGrade } = await classWithQuiz(server.url);
  const [ana, ben] = students;
  await putGrade({ score: 12 });
  const restore = await backUpSchool(server);

  await teacher.call('updateAssessment', { params: quiz, body: { maxScore: 30 } });
  const added = await teacher.call('createAssessment', { params: group, body: essay });
  const phone = await signedInDevice(server.url, teacher.email);
  await mark(phone, quiz, ana, { score: 25 });
  await mark(phone, added, ana, { score: 8, comment: 'Good' });
  await phone.settled();
  phone.setOnline(false);
  await mark(phone, quiz, ben, { score: 14 });
  await mark(phone, added, ben, { score: 6 });

  const laptop = await restore(phone, teacher);
  await phone.signIn(teacher.email);
  await phone.settled();
  const lost = ['Cells: Ana Díaz 25', 'Essay: Ana Díaz 8', 'Essay: Ben Okafor 6'];
  await expect.poll(() => [lostOn(phone), phone.state.outbox]).toEqual([lost, []]);
  expect(await marksOn(laptop, group)).toEqual([['Cells of 20', '12', '14']]);
  await phone.restart();
  await phone.settled();
  expect(lostOn(phone)).toEqual(lost);

  await putAllBack(phone);
  expect(await marksOn(laptop, group)).toEqual([
    ['Cells of 30', '25', '14'],
    ['Essay of 10', '8 Good', '6'],
  ]);
  await expect.poll(() => phone.account.local.all(lostMarks)).toEqual({});
});

test('a mark that is in the backup, or was changed since, is not lost; one with no place stays', async () => {
  const server = await serve();
  const { teacher, students, group, quiz, putGrade } = await classWithQuiz(server.url);
  const [, ben] = students;
  await putGrade({ score: 12 });
  const restore = await backUpSchool(server);

  const cai = await signUp(server.url, 'student', { displayName: 'Cai' });
  const newGroup = await teacher.createGroup({ name: 'Botany' });
  for (const each of [group, newGroup]) await cai.join(each);
  const added = await teacher.call('createAssessment', { params: newGroup, body: essay });
  const phone = await signedInDevice(server.url, teacher.email);
  await mark(phone, quiz, ben, { score: 14 });
  await mark(phone, quiz, cai, { score: 9 });
  await mark(phone, added, cai, { score: 7 });
  await phone.settled();

  const laptop = await restore(phone, teacher);
  const params = { id: quiz.id, studentId: ben.id };
  await laptop.call('putGrade', { params, body: { score: 16 } });
  await phone.signIn(teacher.email);
  await expect.poll(() => lostOn(phone)).toEqual(['Cells: Cai 9', 'Essay: Cai 7']);
  const { state } = phone;
  expect(selectLostSheets(state).map((sheet) => selectPutBackObstacle(state, sheet))).toEqual([
    'studentsGone',
    'groupGone',
  ]);
});

test('a queued mark whose assessment was deleted elsewhere is kept, also over a sign-out', async () => {
  const server = await serve();
  const { teacher, students, group, quiz } = await classWithQuiz(server.url);
  const phone = await signedInDevice(server.url, teacher.email);
  phone.setOnline(false);
  await mark(phone, quiz, students[0], { score: 15 });
  await phone.device.signOut();
  await teacher.call('deleteAssessment', { params: quiz });

  phone.setOnline(true);
  await phone.signIn(teacher.email);
  await phone.settled();
  await expect.poll(() => lostOn(phone)).toEqual(['Cells: Ana Díaz 15']);
  await putAllBack(phone);
  expect(await marksOn(teacher, group)).toEqual([['Cells of 20', '15', '']]);
  expect(lostOn(phone)).toEqual([]);
});

test('a lost status and late flag are put back with their score', async () => {
  const server = await serve();
  const { teacher, group, grade } = await classWithQuiz(server.url);
  const phone = await signedInDevice(server.url, teacher.email);
  phone.setOnline(false);
  await phone.account.saveGrades({ ...grade, status: 'excused', late: true });
  await teacher.call('deleteAssessment', { params: { id: grade.assessmentId } });
  phone.setOnline(true);
  await expect.poll(() => lostOn(phone)).toHaveLength(1);
  await putAllBack(phone);
  const { grades } = await teacher.call('getGradebook', { params: group });
  expect(grades).toMatchObject([{ score: null, status: 'excused', late: true }]);
});

test('a queued mark for a group that was handed over is kept until the group comes back', async () => {
  const server = await serve();
  const { teacher, students, group, quiz } = await classWithQuiz(server.url);
  const colleague = await signUp(server.url, 'teacher');
  await colleague.join(group);
  const phone = await signedInDevice(server.url, teacher.email);
  const obstacles = () =>
    selectLostSheets(phone.state).map((sheet) => selectPutBackObstacle(phone.state, sheet));
  phone.setOnline(false);
  await mark(phone, quiz, students[0], { score: 15 });
  await teacher.call('handOverGroup', { params: group, body: { userId: colleague.id } });
  phone.setOnline(true);
  await expect.poll(obstacles).toEqual(['groupHandedOver']);

  await colleague.call('handOverGroup', { params: group, body: { userId: teacher.id } });
  await expect.poll(obstacles).toEqual([undefined]);
  await putAllBack(phone);
  expect(await marksOn(teacher, group)).toEqual([['Cells of 20', '15', '']]);
});
