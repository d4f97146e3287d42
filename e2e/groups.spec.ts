import { makePdf } from '@textbook/book-extract/testing';
import {
  button,
  desktop,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  heading,
  openTab,
  signIn,
  test,
  text,
  type Page,
} from './fixtures';
import { article, publish } from './wallActions';

const code = (page: Page) => text(page, /^[A-Z2-9]{6}$/);

async function join(page: Page, typed: string) {
  await field(page, 'Group code').fill(typed);
  await button(page, 'Join').click();
}

test('Acceptance 2: Join a group', async ({ school, open }) => {
  const marta = await school.teacher();
  const teacher = await open(marta, 'groups', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(teacher, 'Create group').first().click();
  await field(teacher, 'Name').fill('Biology 2B');
  await field(teacher, 'Subject').fill('Biology');
  await button(teacher, 'Create group').click();
  await expect(text(teacher, 'This is required')).toBeVisible();
  await field(teacher, 'Term').fill('Spring');
  await button(teacher, 'Create group').click();
  await button(teacher, 'Copy code').click();
  await expect(text(teacher, 'Code copied')).toBeVisible();
  const copied = await teacher.evaluate(() => navigator.clipboard.readText());
  await expect(code(teacher)).toHaveText(copied);

  const student = await open(await school.student(), 'groups');
  await button(student, 'Join').first().click();
  await join(student, '000000');
  await expect(text(student, 'Code not found')).toBeVisible();
  await expectAccessible(student);
  await join(student, ` ${copied.slice(0, 3)} ${copied.slice(3)}`.toLowerCase());
  await expect(button(student, /Biology 2B/)).toContainText(marta.email);

  await button(student, 'Join').click();
  await join(student, copied);
  await expect(button(student, /Biology 2B/)).toHaveCount(1);
  await expectAccessible(student);
  await button(student, /Biology 2B/).click();
  await expect(heading(student, 'No posts yet')).toBeVisible();
  await expect(button(student, 'Write a post')).toBeHidden();
  await expect(code(student)).toBeHidden();
  await button(teacher, 'Group details').click();
  await expect(heading(teacher, '1 member')).toBeVisible();
});

test('a removed member loses the wall, keeps their book, and can be let back', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  await marta.upload(await makePdf(['Cells divide']), { groupIds: [group.id] });
  const student = await open(ana, `groups/${group.id}`);
  await button(student, /^Biology reader/).click();
  await expect(text(student, 'Downloaded')).toBeVisible();

  const teacher = await open(marta, `groups/${group.id}/details`);
  await expectAccessible(teacher);
  await button(teacher, 'Options for Ana Ruiz').click();
  await button(teacher, 'Remove from group').click();
  await button(teacher, 'Remove').click();
  await expect(heading(student, 'You are not in this group')).toBeVisible();

  await student.goto('join');
  await join(student, group.joinCode!);
  await expect(text(student, 'Code not found')).toBeVisible();
  await student.goto('library');
  await expect(button(student, /Biology reader/).first()).toContainText('No longer shared');

  await button(teacher, 'Let back in').click();
  await openTab(student, 'Groups');
  await button(student, /Biology 2B/).click();
  await expect(article(student, 'Biology reader')).toBeVisible();
});

test('someone removed while offline loses the cached wall on next contact', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  await publish(marta, [group], 'Quiz on Friday');
  const student = await open(ana, `groups/${group.id}`);
  await expect(article(student, 'Quiz on Friday')).toBeVisible();
  await goOffline(student);
  await marta.call('removeMember', { params: { id: group.id, userId: ana.id } });
  await goOnline(student);
  await expect(heading(student, 'You are not in this group')).toBeVisible();
  await goOffline(student);
  await student.reload();
  await expect(heading(student, 'You are not in this group')).toBeVisible();
});

test('a teacher renames a group, changes its code and archives it', async ({ school, open }) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  await publish(marta, [group], 'Quiz on Friday');
  const student = await open(ana, 'groups');
  const teacher = await open(marta, 'groups', desktop);
  await expect(article(teacher, 'Quiz on Friday')).toBeVisible();
  await expectAccessible(teacher);

  await button(teacher, 'Group details').click();
  await button(teacher, 'Edit group').click();
  await field(teacher, 'Name').fill('Biology 3B');
  await button(teacher, 'Save').click();
  await expect(button(student, /Biology 3B/)).toBeVisible();

  await button(teacher, 'Change the code').click();
  await button(teacher, 'Change').click();
  await expect(code(teacher)).not.toHaveText(group.joinCode!);
  const late = await school.student();
  await expect(late.call('joinGroup', { body: { code: group.joinCode! } })).rejects.toThrow(
    'Code not found',
  );

  await button(teacher, 'Archive group').click();
  await button(teacher, 'Archive').click();
  await expect(heading(student, 'No current groups')).toBeVisible();
  await button(student, /Biology 3B/).click();
  await button(student, /comment/i).click();
  await expect(text(student, 'This group is archived')).toBeVisible();

  await button(teacher, 'Grades').click();
  await expect(button(teacher, /^Export/)).toBeVisible();
  await button(teacher, 'Back').click();
  await button(teacher, 'Restore group').click();
  await expect(field(student, 'Add a comment')).toBeVisible();
});

test('a student leaves a group', async ({ school, open }) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  const teacher = await open(marta, `groups/${group.id}/details`);
  const student = await open(ana, `groups/${group.id}`);
  await button(student, 'Group details').click();
  await button(student, 'Leave group').click();
  await button(student, 'Leave').click();
  await expect(heading(student, 'No groups yet')).toBeVisible();
  await expect(text(teacher, 'Left')).toBeVisible();
  await expect(button(teacher, 'Let back in')).toBeHidden();
});

test('a device that has fetched nothing does not claim there are no groups', async ({
  school,
  page,
}) => {
  const marta = await school.teacher();
  await school.group(marta);
  await page.context().route(`${school.url}/changes*`, (route) => route.abort());
  await page.goto('./');
  await signIn(page, marta);
  await openTab(page, 'Groups');
  await expect(heading(page, 'Waiting for a connection')).toBeVisible();
  await page.context().unrouteAll();
  await page.reload();
  await expect(button(page, /Biology 2B/)).toBeVisible();
});
