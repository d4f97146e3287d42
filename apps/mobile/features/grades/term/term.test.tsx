import { fireEvent, screen } from '@testing-library/react-native';
import {
  caughtUp,
  choose,
  fill,
  loseReply,
  openApp,
  press,
  restartApp,
  school,
  setOnline,
} from '@/testing';
import { classWithQuiz, classWithTerm } from '../../../../../tools/testing/gradebook';

test('a term grade is set up, copied, and shown on a student’s page with its breakdown', async () => {
  const { teacher, ana, ids, path } = await classWithTerm(school);
  const other = await school.group(teacher, [], { name: 'Biology 2C' });
  await teacher.call('putGrade', {
    params: { id: ids[1]!, studentId: ana.id },
    body: { status: 'missing' },
  });
  await openApp(teacher, path);

  await press(/Term grade/);
  await press('Categories', 'radio');
  await choose('Scale', '6 to 1');
  await fill('Category 2', 'homework');
  await press('Save');
  await screen.findByText('This is already in the list');
  await fill('Category 2', 'Exam');
  await press('Drop the lowest in Homework', 'switch');
  await restartApp(path);
  await press(/Term grade/);
  await screen.findByDisplayValue('Exam');
  await press('Copy to my other groups', 'switch');
  await press('Save');
  await screen.findByText('Homework 30 · Exam 70');

  await press('Students', 'radio');
  await press(/^Ana/);
  await screen.findByText('Term grade: 4');
  expect(screen.getByText('Dropped: Sheet 2')).toBeOnTheScreen();
  expect(screen.getAllByText('58.0%').at(-1)).toBeOnTheScreen();
  await press(/Term comment/);
  await fill('Comment', 'Revise for exams.');
  await press('Save');
  await screen.findByText('Revise for exams.');
  const { group } = await teacher.call('getGradebook', { params: { id: other.id } });
  expect(group.grading?.categories).toMatchObject([{ dropLowest: true }, { name: 'Exam' }]);
});

test('an assessment is added to several groups', async () => {
  const teacher = await school.teacher();
  const [first, second] = [
    await school.group(teacher),
    await school.group(teacher, [], { name: '2C' }),
  ];
  await openApp(teacher, `groups/${first.id}/grades/assessment`);
  await fill('Title', 'Oral');
  await fill('Maximum score', '10');
  await press(/^2C/, 'checkbox');
  await press('Save');
  await screen.findByText(/^Out of 10/);
  const { assessments } = await teacher.call('getGradebook', { params: { id: second.id } });
  expect(assessments).toMatchObject([{ title: 'Oral', maxScore: 10 }]);
});

test('flags tapped offline outlive a restart, and marks are sent once despite a lost reply', async () => {
  const { teacher, students, quiz, scoresPath, saved } = await classWithQuiz(school, {
    Ana: null,
    Ben: 4,
  });
  await openApp(teacher, scoresPath);
  await setOnline(false);
  await press('Excused, not handed in or late: Ana');
  await press('Late');
  await screen.findByDisplayValue('L');
  await fill('Score for Ana', '12');
  await fireEvent(screen.getByLabelText('Score for Ana'), 'blur');
  await screen.findByDisplayValue('12 L');
  await press('Excused, not handed in or late: Ben');
  await press('Excused, in place of 4');
  await screen.findByDisplayValue('EX');

  await restartApp(`${scoresPath}/send`);
  await screen.findByText('12 / 20 (60.0%) · Late');
  await setOnline(true);
  await caughtUp();
  expect([await saved(), await saved('late')]).toEqual([
    { Ana: 12, Ben: null },
    { Ana: true, Ben: false },
  ]);

  loseReply(`POST /assessments/${quiz.id}/messages`);
  await press('Send to 2 students');
  await screen.findByText('Every saved mark has been sent.');
  const [ana] = students;
  await teacher.call('putGrade', {
    params: { id: quiz.id, studentId: ana!.id },
    body: { score: 13 },
  });
  await screen.findByText('Changed since it was sent');
  await press('Send to 1 student');
  await screen.findByText('1 student has their mark');
  const { messages } = await ana!.call('getChanges', {});
  expect(messages?.map(({ body }) => body)).toEqual([
    expect.stringMatching(/^This is about your work.*\n12 \/ 20/s),
    expect.stringMatching(/^I have updated.*\n13 \/ 20/s),
  ]);
});
