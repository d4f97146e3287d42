import { classWithQuiz, classWithTerm } from '../tools/testing/gradebook';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  loseReply,
  navigate,
  test,
  text,
  type Page,
} from './fixtures';

const score = (page: Page, name: string) => field(page, `Score for ${name}`);
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const termRing = (page: Page) => page.getByRole('progressbar', { name: 'Term grade', exact: true });

test('a term grade is set up, copied, shown and overridden, and an exam goes to both groups', async ({
  school,
  open,
}) => {
  const { teacher, path } = await classWithTerm(school);
  const other = await school.group(teacher, [], { name: 'Biology 2C' });
  const page = await open(teacher, path);

  await button(page, /Term grade/).click();
  await radio(page, 'Categories').click();
  await choose(page, 'Scale', 'A to F');
  await choose(page, 'Scale', 'My own boundaries');
  await field(page, 'Lowest percent for D').fill('75');
  await button(page, 'Add category').click();
  await field(page, 'Category 3').fill('Exam');
  await field(page, 'Weight of Exam').fill('lots');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a number, like 7.5')).toBeVisible();
  await field(page, 'Weight of Exam').fill('70 %');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter less than the grade above')).toBeVisible();
  await field(page, 'Lowest percent for D').fill('57,5');
  await button(page, 'Remove Quizzes').click();
  await button(page, /^Final/).click();
  await button(page.getByRole('dialog'), 'Exam').click();
  await page.getByRole('switch', { name: 'Copy to my other groups' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Homework 30 · Exam 70')).toBeVisible();

  await radio(page, 'Students').click();
  await button(page, /^Ana/).click();
  await expect(text(page, 'Term grade: D')).toBeVisible();
  await expect(termRing(page)).toHaveText('58.0%');
  await expect(text(page, '40 of 100 points')).toBeVisible();
  await button(page, /Override the grade/).click();
  await field(page, 'Grade').fill(' c ');
  await button(page, 'Save').click();
  await expect(text(page, 'Term grade: C')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await navigate(page, `${path}/assessment`);
  await page.route(`${school.url}/groups/${other.id}/assessments`, loseReply, { times: 1 });
  await field(page, 'Title').fill('Oral');
  await field(page, 'Maximum score').fill('10');
  await choose(page, 'Category', 'Exam');
  await page.getByRole('checkbox', { name: /Biology 2C/ }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'No connection')).toBeVisible();
  await field(page, 'Maximum score').fill('12');
  await button(page, 'Save').click();
  await expect(text(page, /^Out of 12/)).toBeVisible();
  const { group, assessments } = await teacher.call('getGradebook', { params: { id: other.id } });
  const exam = group.grading!.categories[1]!;
  expect(exam).toMatchObject({ name: 'Exam', weight: 70 });
  expect(assessments).toMatchObject([{ title: 'Oral', maxScore: 12, categoryId: exam.id }]);
});

test('statuses are typed and tapped offline, and each mark is then sent once', async ({
  school,
  open,
}) => {
  const { teacher, students, scoresPath, saved } = await classWithQuiz(school, {
    Ana: 15,
    Ben: null,
    Cai: null,
    Dee: null,
  });
  const page = await open(teacher, scoresPath);
  await expect(score(page, 'Ana')).toBeVisible();
  await goOffline(page);

  await score(page, 'Ana').click();
  await page.keyboard.type('l\nex\n');
  await button(page, 'Excused, not handed in or late: Cai').click();
  await button(page, 'Not handed in').click();
  await expect(score(page, 'Cai')).toHaveValue('NH');
  await expect(score(page, 'Ana')).toHaveValue('15 L');
  await expect(text(page, '2 of 3 marked')).toBeVisible();
  await button(page, 'More options').click();
  await button(page, 'Send marks').click();
  await expect(text(page, 'Not saved yet')).toHaveCount(3);

  await goOnline(page);
  await expect(button(page, 'Send to 3 students')).toBeVisible();
  expect(await saved('status')).toEqual({ Ana: null, Ben: 'excused', Cai: 'missing', Dee: null });
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: /^Ben/ }).click();
  await page.route(`${school.url}/assessments/*/messages`, loseReply, { times: 1 });
  await button(page, 'Send to 2 students').click();
  await expect(text(page, 'Sent')).toHaveCount(2);
  await page.getByRole('checkbox', { name: /^Ben/ }).click();
  await button(page, 'Send to 1 student').click();
  await expect(score(page, 'Ana')).toBeVisible();

  const inboxes = await Promise.all(students.map((student) => student.call('getChanges', {})));
  expect(
    inboxes.map(({ messages = [] }) => messages.map(({ body }) => body.split('\n').at(-1))),
  ).toEqual([['15 / 20 (75.0%) · Late'], ['Excused'], ['0 / 20 (0.0%) · Not handed in'], []]);
});
