import { makePdf } from '@textbook/book-extract/testing';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  heading,
  test,
  text,
  type Page,
} from './fixtures';
import { chooseFromMenu } from './library';

const expectSubjects = (page: Page, names: string[]) =>
  expect(page.getByRole('heading', { level: 2 })).toHaveText(names);

test('an empty library leads to joining a group', async ({ school, open }) => {
  const page = await open(await school.student());
  await expect(heading(page, 'Join a group to receive materials')).toBeVisible();
  await expect(button(page, 'Upload Material')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Join').click();
  await expect(page).toHaveURL(/join/);
});

test('materials stand by subject and class, and can be filtered', async ({ school, open }) => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const pdf = await makePdf(['One page']);
  for (const [name, subject, title] of [
    ['History 2B', 'History', 'Sources'],
    ['Biology 2B', 'Biology', 'Cells'],
    ['Science club', 'BIOLOGY', 'Pond life'],
  ]) {
    const { id } = await school.group(teacher, [student], { name });
    await teacher.upload(pdf, { title, subject, groupIds: [id] });
  }
  const page = await open(student, undefined, { viewport: { width: 320, height: 900 } });
  await expect(page.getByRole('heading', { level: 3 })).toHaveCount(3);
  await expectSubjects(page, ['Biology', 'History']);
  await expectAccessible(page);

  await page.getByRole('combobox', { name: 'Filter by subject' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'All subjects' }).click();
  await choose(page, 'Filter by group', 'Science club');
  await expect(text(page, 'Cells')).toBeHidden();
  await expect(text(page, 'Pond life')).toBeVisible();
  await choose(page, 'Filter by subject', 'History');
  await expect(heading(page, 'Nothing matches these filters')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show everything').click();
  await expect(text(page, 'Cells')).toBeVisible();
});

test('subjects and moves made offline reach another device', async ({ school, open }) => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const { id } = await school.group(teacher, [student]);
  await teacher.upload(await makePdf(['One page']), { title: 'Cells', groupIds: [id] });
  const [phone, tablet] = [await open(student), await open(student)];
  await expectSubjects(phone, ['Biology']);

  await goOffline(phone);
  await button(phone, 'Add subject').click();
  await field(phone, 'Name').fill('  Exams ');
  await phone.getByRole('radio', { name: 'Pink' }).click();
  await expectAccessible(phone);
  await button(phone, 'Save').click();
  await chooseFromMenu(phone, 'Cells', 'Move to another subject');
  await choose(phone, 'Subject', 'Exams');
  await expectAccessible(phone);
  await button(phone, 'Move').click();
  await expect(text(phone, 'Moved to Exams')).toBeVisible();
  await phone.reload();
  await expectSubjects(phone, ['Exams']);

  await goOnline(phone);
  await expectSubjects(tablet, ['Exams']);
  await chooseFromMenu(tablet, 'Exams', 'Edit subject');
  await expect(tablet.getByRole('radio', { name: 'Pink' })).toBeChecked();
  await field(tablet, 'Name').fill('Finals');
  await tablet.keyboard.press('Enter');
  await expectSubjects(phone, ['Finals']);

  await chooseFromMenu(phone, 'Finals', 'Delete subject');
  await expectAccessible(phone);
  await button(phone, 'Delete').click();
  await expectSubjects(tablet, ['Biology']);
  await expect(text(tablet, 'Cells')).toBeVisible();
});
