import { makePdf } from '@textbook/book-extract/testing';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  heading,
  loseReply,
  test,
  text,
  type Page,
} from './fixtures';
import { act, article, box, postsOf, publish } from './wallActions';

const target = (page: Page, name: string) => page.getByRole('checkbox', { name });

test('Acceptance 7: Target groups', async ({ school, open }) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  for (const name of ['Biology 2A', 'Biology 2B', 'Biology 2C']) {
    await school.group(marta, [ana], { name });
  }
  const student = await open(ana, 'groups');
  const teacher = await open(marta, 'groups');
  await button(teacher, /Biology 2A/).click();
  await button(teacher, 'Write a post').click();
  await box(teacher, 'Post text').fill('Quiz on Friday');
  await expect(text(teacher, '14 / 4,000')).toBeVisible();
  await target(teacher, 'Biology 2B').click();
  await expectAccessible(teacher);
  await button(teacher, 'Post to 2 groups').click();
  await expect(article(teacher, 'Quiz on Friday')).toBeVisible();

  for (const name of [/Biology 2A/, /Biology 2B/]) {
    await button(student, name).click();
    await expect(article(student, 'Quiz on Friday')).toBeVisible();
    await button(student, 'Back').click();
  }
  await button(student, /Biology 2C/).click();
  await expect(heading(student, 'No posts yet')).toBeVisible();
});

test('a draft survives leaving, a restart and a failed send', async ({ school, open }) => {
  const marta = await school.teacher();
  const group = await school.group(marta);
  const page = await open(marta, `groups/${group.id}`);
  await button(page, 'Write a post').click();
  await box(page, 'Post text').fill('a'.repeat(4001));
  await button(page, 'Post').click();
  await expect(text(page, 'Use at most 4,000 characters')).toBeVisible();
  await box(page, 'Post text').fill('Bring goggles');
  await button(page, 'Back').click();
  await expect(button(page, 'Write a post')).toContainText('Bring goggles');

  await goOffline(page);
  await button(page, 'Write a post').click();
  await button(page, 'Post').click();
  await expect(text(page, 'No connection')).toBeVisible();
  await page.reload();
  await expect(box(page, 'Post text')).toHaveValue('Bring goggles');

  await goOnline(page);
  await button(page, 'Post').click();
  await expect(heading(page, 'New post')).toBeHidden();
  await page.goto(`groups/${group.id}`);
  await expect(article(page, 'Bring goggles')).not.toContainText('edited');
  await expect(button(page, 'Write a post')).not.toContainText('Draft');
  expect(await postsOf(marta, group)).toEqual(['Bring goggles']);
});

test('after a lost reply, a changed draft is posted once, as it now stands', async ({
  school,
  open,
}) => {
  const marta = await school.teacher();
  const [kept, dropped, added] = [
    await school.group(marta, [], { name: 'Kept' }),
    await school.group(marta, [], { name: 'Dropped' }),
    await school.group(marta, [], { name: 'Added' }),
  ];
  const page = await open(marta, `compose/${kept.id}`, { serviceWorkers: 'block' });
  await page.route(`${school.url}/posts`, loseReply, { times: 1 });
  await box(page, 'Post text').fill('Quiz on Monday');
  await target(page, 'Dropped').click();
  await button(page, 'Post to 2 groups').click();
  await expect(text(page, 'No connection')).toBeVisible();
  expect(await postsOf(marta, dropped)).toEqual(['Quiz on Monday']);

  await box(page, 'Post text').fill('Quiz on Friday');
  await target(page, 'Dropped').click();
  await target(page, 'Added').click();
  await button(page, 'Post to 2 groups').click();
  await expect(text(page, 'Posted to 2 groups')).toBeVisible();
  expect(await postsOf(marta, kept)).toEqual(['Quiz on Friday']);
  expect(await postsOf(marta, added)).toEqual(['Quiz on Friday']);
  expect(await postsOf(marta, dropped)).toEqual([]);
});

test('a draft that was posted, though the reply was lost, is no longer a draft', async ({
  school,
  open,
}) => {
  const marta = await school.teacher();
  const group = await school.group(marta);
  const page = await open(marta, `groups/${group.id}`, { serviceWorkers: 'block' });
  await page.route(`${school.url}/posts`, loseReply, { times: 1 });
  await button(page, 'Write a post').click();
  await box(page, 'Post text').fill('Quiz on Monday');
  await button(page, 'Post').click();
  await expect(text(page, 'No connection')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Write a post')).not.toContainText('Draft');

  await button(page, 'Write a post').click();
  await box(page, 'Post text').fill('Bring goggles');
  await button(page, 'Post').click();
  await expect(article(page, 'Bring goggles')).toBeVisible();
  expect(await postsOf(marta, group)).toEqual(['Bring goggles', 'Quiz on Monday']);
});

test('attachments are shared with the post, and make no second one', async ({ school, open }) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  await marta.upload(await makePdf(['Cells divide']), { title: 'Cell atlas' });
  const student = await open(ana, `groups/${group.id}`);
  const teacher = await open(marta, `compose/${group.id}`);
  await box(teacher, 'Post text').fill('Read these');
  await button(teacher, 'From your materials').click();
  await target(teacher, 'Cell atlas').click();
  await button(teacher, 'Attach').click();

  const chooser = teacher.waitForEvent('filechooser');
  await button(teacher, /^Upload/).click();
  const buffer = Buffer.from(await makePdf(['Leaves are green']));
  await (await chooser).setFiles({ name: 'Worksheet.pdf', mimeType: 'application/pdf', buffer });
  await expect(button(teacher, 'Remove Worksheet')).toBeVisible();
  expect((await ana.call('listLibrary')).items).toEqual([]);
  await button(teacher, 'Post').click();

  const post = article(student, 'Read these');
  await expect(post).toContainText('Cell atlas');
  await button(post, /^Worksheet/).click();
  await expect(text(post, 'Downloaded')).toBeVisible();
  await expectAccessible(student);
  await button(post, /^Worksheet/).click();
  await expect(student).toHaveURL(/read/);
  expect(await postsOf(ana, group)).toEqual(['Read these']);
});

test('a post in several groups is edited, pinned and deleted here or everywhere', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const groups = [
    await school.group(marta, [ana]),
    await school.group(marta),
    await school.group(marta),
  ];
  const walls = () => Promise.all(groups.slice(1).map((group) => postsOf(marta, group)));
  await publish(marta, groups, 'Quiz on Monday');
  await publish(marta, [groups[0]], 'Welcome back');
  const student = await open(ana, `groups/${groups[0].id}`);
  const teacher = await open(marta, `groups/${groups[0].id}`);

  for (const [scope, words, elsewhere] of [
    ['This group', 'Quiz on Tuesday', 'Quiz on Monday'],
    ['All 3 groups', 'Quiz on Friday', 'Quiz on Friday'],
  ]) {
    await act(teacher, 'Quiz', 'Edit post');
    await box(teacher, 'Post text').fill(words);
    await teacher.getByRole('radio', { name: scope }).click();
    await button(teacher, 'Save').click();
    await expect(article(student, words)).toContainText('edited');
    expect(await walls()).toEqual([[elsewhere], [elsewhere]]);
  }

  await act(teacher, 'Quiz', 'Pin to the top');
  const strip = student.getByRole('group', { name: 'Pinned posts' });
  await expect(strip).toContainText('Quiz on Friday');
  const top = async (words: string) => (await article(student, words).boundingBox())!.y;
  expect(await top('Welcome back')).toBeLessThan(await top('Quiz'));

  await act(teacher, 'Quiz', 'Delete from this group');
  await button(teacher, 'Delete').click();
  await expect(article(student, 'Quiz')).toBeHidden();
  await expect(strip).toBeHidden();
  expect(await walls()).toEqual([['Quiz on Friday'], ['Quiz on Friday']]);

  await teacher.goto(`groups/${groups[1].id}`);
  await act(teacher, 'Quiz', 'Delete from all 2 groups');
  await button(teacher, 'Delete').click();
  await expect.poll(walls).toEqual([[], []]);
});

test('a scheduled post and its attachment are hidden until it appears', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  await marta.upload(await makePdf(['Answers']), { title: 'Mark scheme' });
  const student = await open(ana, `groups/${group.id}`);
  const teacher = await open(marta, `groups/${group.id}`);
  await button(teacher, 'Write a post').click();
  await box(teacher, 'Post text').fill('Here are the answers');
  await button(teacher, 'From your materials').click();
  await target(teacher, 'Mark scheme').click();
  await button(teacher, 'Attach').click();
  await teacher.getByRole('switch', { name: 'Schedule for later' }).click();
  await field(teacher, 'Date').fill('2020-03-02');
  await button(teacher, 'Schedule').click();
  await expect(text(teacher, 'Choose a time in the future')).toBeVisible();
  await field(teacher, 'Date').fill('2099-03-02');
  await button(teacher, 'Schedule').click();

  await button(teacher, '1 scheduled').click();
  await expect(article(teacher, 'answers')).toContainText(/Scheduled for Mar 2, 2099, 8:00\sAM/);
  expect(await postsOf(ana, group)).toEqual([]);
  expect((await ana.call('listLibrary')).items).toEqual([]);

  const [{ id }] = (await marta.call('getChanges')).posts!;
  const scheduledFor = new Date(Date.now() + 1500).toISOString();
  await marta.call('updatePost', { params: { id }, body: { scheduledFor } });
  await expect(article(student, 'Here are the answers')).toContainText('Mark scheme');
  await expect(heading(teacher, 'Nothing is scheduled')).toBeVisible();
  expect(await postsOf(ana, group)).toEqual(['Here are the answers']);
});

test('a mistake below the fold comes into view', async ({ school, open }) => {
  const marta = await school.teacher();
  const group = await school.group(marta);
  const page = await open(marta, `compose/${group.id}`, { viewport: { width: 320, height: 568 } });
  await page.getByRole('switch', { name: 'Schedule for later' }).click();
  await field(page, 'Date').fill('2020-03-02');
  await box(page, 'Post text').fill('Line\n'.repeat(12));
  await box(page, 'Post text').scrollIntoViewIfNeeded();
  await expect(field(page, 'Date')).not.toBeInViewport();
  await button(page, 'Schedule').click();
  await expect(text(page, 'Choose a time in the future')).toBeInViewport();
});

test('an edit survives a restart, until it is saved or discarded', async ({ school, open }) => {
  const marta = await school.teacher();
  const group = await school.group(marta);
  await publish(marta, [group], 'Quiz on Monday');
  const wall = `groups/${group.id}`;
  const page = await open(marta, wall);
  await act(page, 'Quiz', 'Edit post');
  await goOffline(page);
  await box(page, 'Post text').fill('Quiz on Friday');
  await button(page, 'Save').click();
  await expect(text(page, 'No connection')).toBeVisible();

  await goOnline(page);
  await page.goto(wall);
  await button(article(page, 'Quiz on Monday'), 'Finish editing').click();
  await expect(box(page, 'Post text')).toHaveValue('Quiz on Friday');
  await button(page, 'Save').click();
  await expect(article(page, 'Quiz on Friday')).not.toContainText('Finish editing');

  await act(page, 'Quiz', 'Edit post');
  await box(page, 'Post text').fill('No quiz');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(article(page, 'Quiz on Friday')).not.toContainText('Finish editing');
  expect(await postsOf(marta, group)).toEqual(['Quiz on Friday']);
});

test('a wall leads to Upload Material, and shows its code until someone joins', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta);
  const page = await open(marta, `groups/${group.id}`);
  await button(page, 'Upload Material').click();
  await expect(target(page, 'Biology 2B')).toBeChecked();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a PDF/).click();
  const buffer = Buffer.from(await makePdf(['Leaves are green']));
  await (await chooser).setFiles({ name: 'Leaves.pdf', mimeType: 'application/pdf', buffer });
  await expect(field(page, 'Title')).toHaveValue('Leaves');
  await button(page, 'Upload').click();

  await expect(article(page, 'Leaves')).toBeVisible();
  await expect(text(page, group.joinCode!)).toBeVisible();
  await ana.call('joinGroup', { body: { code: group.joinCode! } });
  await expect(text(page, group.joinCode!)).toBeHidden();
});
