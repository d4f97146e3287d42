import { classWithQuiz } from '../tools/testing/gradebook';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  loseReply,
  test,
  text,
  type Page,
} from './fixtures';

const score = (page: Page, name: string) => field(page, `Score for ${name}`);
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function fromMenu(page: Page, action: string) {
  await button(page, 'More options').click();
  await button(page, action).click();
}

test('Enter walks down a class longer than the screen, and each score is saved', async ({
  school,
  open,
}) => {
  const names = Array.from({ length: 24 }, (_, index) => `Pupil ${index + 1}`);
  const { teacher, scoresPath, saved } = await classWithQuiz(
    school,
    Object.fromEntries(names.map((name) => [name, 1])),
  );
  const page = await open(teacher, scoresPath);

  await score(page, 'Pupil 1').click();
  for (const [index, name] of names.entries()) {
    await expect(score(page, name)).toBeFocused();
    await expect(score(page, name)).toBeInViewport();
    await page.keyboard.type(`${index % 20},5\n`);
  }
  await expect
    .poll(saved)
    .toEqual(Object.fromEntries(names.map((name, index) => [name, (index % 20) + 0.5])));
});

test('a wrong score is refused in place, and leaves the earlier one', async ({ school, open }) => {
  const { teacher, scoresPath, saved } = await classWithQuiz(school, { Ana: 12, Ben: 9 });
  const page = await open(teacher, scoresPath);

  await score(page, 'Ana').fill('2');
  await expect.poll(saved).toEqual({ Ana: 2, Ben: 9 });
  await page.keyboard.type('5\n');
  await expect(text(page, 'Enter a score from 0 to 20')).toBeVisible();
  await expect(score(page, 'Ana')).toBeFocused();
  await score(page, 'Ben').fill('');
  await expect.poll(saved).toEqual({ Ana: 12, Ben: null });
  await expectAccessible(page);

  await score(page, 'Ana').fill('15/20');
  await score(page, 'Ben').click();
  await expect(score(page, 'Ana')).toHaveValue('15');
  await expect(text(page, 'Saved')).toBeVisible();
  expect(await saved()).toEqual({ Ana: 15, Ben: null });
});

test('scores and comments entered offline survive a restart, and are sent later', async ({
  school,
  open,
}) => {
  const { teacher, scoresPath, saved } = await classWithQuiz(school, { Ana: null });
  const page = await open(teacher, scoresPath);
  await expect(score(page, 'Ana')).toBeVisible();
  await goOffline(page);

  await score(page, 'Ana').fill('17');
  await button(page, 'Add a comment for Ana').click();
  await field(page, 'Comment').fill('Much better');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(score(page, 'Ana')).toHaveValue('17');
  await expect(text(page, 'Kept on this device')).toBeVisible();

  await goOnline(page);
  await expect(text(page, 'Saved')).toBeVisible();
  expect([await saved(), await saved('comment')]).toEqual([{ Ana: 17 }, { Ana: 'Much better' }]);
});

test('a maximum cannot go below a score, and deleting asks first', async ({ school, open }) => {
  const { teacher, path } = await classWithQuiz(school, { Ana: 15, Ben: 18 });
  const page = await open(teacher, path);
  await button(page, /^Quiz · Jan 4, 2027 Cells 2 of 2 marked Out of 20/).click();

  await fromMenu(page, 'Edit assessment');
  await field(page, 'Maximum score').fill('16');
  await button(page, 'Save').click();
  await expect(text(page, 'The maximum cannot be lower than a score: Ben (18)')).toBeVisible();
  await field(page, 'Maximum score').fill('80');
  await button(page, 'Save').click();
  await expect(text(page, '18.8%')).toBeVisible();

  await fromMenu(page, 'Delete assessment');
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'No assessments yet')).toBeVisible();
});

test('register names and their order carry into the overview', async ({ school, open }) => {
  const { teacher, path } = await classWithQuiz(school, { 'Ana Ruiz': 15, xX_zed_Xx: 5.75 });
  const page = await open(teacher, path);
  await radio(page, 'Students').click();
  await radio(page, 'Last name').click();

  await button(page, /xX_zed_Xx/).click();
  await button(page, /Register name/).click();
  await field(page, 'Name').fill('Zed Adams');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();

  await radio(page, 'Table').click();
  const top = async (name: string) => (await button(page, name).boundingBox())!.y;
  expect(await top('Zed Adams. Cells: 28.8%. Average: 28.8%')).toBeLessThan(
    await top('Ana Ruiz. Cells: 75.0%. Average: 75.0%'),
  );
  await expectAccessible(page);
});

test('a student who follows a link to the grades sees none', async ({ school, open }) => {
  const { students, scoresPath } = await classWithQuiz(school, { Ana: 15 });
  const page = await open(students[0]!, scoresPath);
  await expect(text(page, 'These grades are not available')).toBeVisible();
});

test('after a lost reply, a changed assessment is added once, as it now stands', async ({
  school,
  open,
}) => {
  const teacher = await school.teacher();
  const { id } = await school.group(teacher);
  const page = await open(teacher, `groups/${id}/grades/assessment`, { serviceWorkers: 'block' });
  await page.route(`${school.url}/groups/${id}/assessments`, loseReply, { times: 1 });
  await field(page, 'Title').fill('Cells');
  await field(page, 'Maximum score').fill('20');
  await button(page, 'Save').click();
  await expect(text(page, 'No connection')).toBeVisible();
  await field(page, 'Maximum score').fill('25');
  await button(page, 'Save').click();
  await expect(text(page, /^Out of 25/)).toBeVisible();
  const { assessments } = await teacher.call('getGradebook', { params: { id } });
  expect(assessments).toMatchObject([{ title: 'Cells', maxScore: 25 }]);
});

test('a long name leaves its figures under their headings', async ({ school, open }) => {
  const { teacher, path } = await classWithQuiz(school, { Ana: 15, ['W'.repeat(40)]: 18 });
  const page = await open(teacher, path, { viewport: { width: 320, height: 640 } });
  await radio(page, 'Table').click();
  const left = async (figure: string) => (await text(page, figure).first().boundingBox())!.x;
  expect(await left('90.0')).toBe(await left('75.0'));
});

test('an archived gradebook can be read and exported, but not changed', async ({
  school,
  open,
}) => {
  const { teacher, group, path } = await classWithQuiz(school, { Ana: 15 });
  await teacher.call('updateGroup', { params: { id: group.id }, body: { archived: true } });
  const page = await open(teacher, path);
  await expect(button(page, 'Export')).toBeVisible();
  await expect(button(page, 'Add assessment')).toBeHidden();
  await button(page, /Cells/).click();
  await expect(score(page, 'Ana')).toHaveValue('15');
  await expect(score(page, 'Ana')).not.toBeEditable();
  await expect(button(page, 'More options')).toBeHidden();
});
