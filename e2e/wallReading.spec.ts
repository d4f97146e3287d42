import { button, expect, expectAccessible, goOffline, heading, test, text } from './fixtures';
import { article, comment, publish } from './wallActions';

test('only web links can be tapped, markup stays text, and a long post folds', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  const address = `${school.url}/health`;
  await publish(
    marta,
    [group],
    `<b>See</b> ${address}, not javascript:alert(1). ${'More. '.repeat(90)}The end.`,
  );
  const page = await open(ana, `groups/${group.id}`);
  const post = article(page, '<b>See</b>');
  await expect(post.getByRole('link')).toHaveText([address]);
  await expect(post).not.toContainText('The end.');
  await button(post, 'Show more').click();
  await expect(post).toContainText('The end.');

  const opened = page.context().waitForEvent('page');
  await post.getByRole('link').click();
  await expect(await opened).toHaveURL(address);
  const openedByKey = page.context().waitForEvent('page');
  await post.getByRole('link').press('Enter');
  await expect(await openedByKey).toHaveURL(address);
  await expect(heading(page, 'Biology 2B')).toBeVisible();
});

test('a post is unread until it is on screen, and the teacher sees who has seen it', async ({
  school,
  open,
}) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [await school.student('Ben Cole')]);
  await publish(marta, [group], 'Before Ana came');
  await ana.call('joinGroup', { body: { code: group.joinCode! } });
  const oldest = await publish(marta, [group], 'Far down');
  for (let day = 1; day <= 11; day++) await publish(marta, [group], `Homework ${day}`);

  const student = await open(ana, 'groups');
  await expect(student.getByRole('tab', { name: 'Groups, 12 new' })).toBeVisible();
  await button(student, /12 new posts/).click();
  await expect(article(student, 'Homework 11').getByRole('img', { name: 'Unread' })).toBeVisible();

  const teacher = await open(marta, `groups/${group.id}`);
  await button(article(teacher, 'Homework 11'), 'Seen by 1 of 2').click();
  await expect(teacher.getByRole('dialog')).toContainText(
    /Not seen yet \(1\).*Ben Cole.*Seen \(1\).*Ana Ruiz/,
  );
  await expect(text(student, /^Seen by/)).toBeHidden();
  const readers = () => marta.call('getPostReaders', { params: { id: oldest.id } });
  expect((await readers()).seen).toEqual([]);

  await expect(async () => {
    await button(student, /^\d+ unread$/)
      .click({ timeout: 500 })
      .catch(() => undefined);
    await expect.poll(async () => (await readers()).seen, { timeout: 3000 }).toEqual([ana.id]);
  }).toPass();
  await button(student, 'Back').click();
  await expect(button(student, /Biology 2B/)).toContainText('Up to date');
});

test('new posts wait behind a pill while someone reads further down', async ({ school, open }) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const group = await school.group(marta, [ana]);
  for (let day = 1; day <= 80; day++) await publish(marta, [group], `Homework ${day}.`);
  const page = await open(ana, `groups/${group.id}`);
  await article(page, 'Homework 80.').hover();
  await page.mouse.wheel(0, 1500);
  await expect(article(page, 'Homework 69.')).toBeInViewport();
  await expect(article(page, 'Homework 72.')).not.toBeInViewport({ ratio: 1 });
  const place = await article(page, 'Homework 69.').boundingBox();
  expect(await page.getByRole('article').count()).toBeLessThan(30);

  await button(article(page, 'Homework 69.'), 'Comment').click();
  await expect(heading(page, 'Post')).toBeVisible();
  expect(await page.getByRole('article', { includeHidden: true }).count()).toBeLessThan(30);
  await button(page, 'Back').click();

  await publish(marta, [group], 'Room change');
  await publish(marta, [group], 'No lesson today');
  await expect(button(page, '2 new posts')).toBeVisible();
  expect(await article(page, 'Homework 69.').boundingBox()).toEqual(place);
  await button(page, '2 new posts').click();
  await expect(article(page, 'No lesson today')).toBeInViewport();

  // Tab and screen readers follow the page's order, also once rows have been reused.
  const tops = () =>
    page.getByRole('article').evaluateAll((all) => all.map((one) => one.getBoundingClientRect().y));
  await expect
    .poll(async () => (await tops()).every((y, at, all) => !(y < all[at - 1])))
    .toBe(true);
});

test('a wall, its unopened comments and its search work offline', async ({ school, open }) => {
  const [marta, ana] = [await school.teacher(), await school.student()];
  const [group, other] = [await school.group(marta, [ana]), await school.group(marta, [ana])];
  const post = await publish(marta, [group], 'Quiz on fotosíntesis');
  await publish(marta, [other], 'Fotosíntesis elsewhere');
  for (let count = 1; count <= 40; count++) await comment(marta, post, `Hint ${count}`);
  await comment(marta, post, 'FOTOSINTESIS needs light');
  const page = await open(ana, `groups/${group.id}`);
  await expect(button(page, '41 comments, 41 new')).toBeVisible();
  await goOffline(page);
  await page.reload();

  await button(page, 'Search this wall').click();
  await page.getByRole('searchbox').fill('respiration');
  await expect(heading(page, 'Nothing found')).toBeVisible();
  await page.getByRole('searchbox').fill('fotosintesis');
  await expect(text(page, '2 results')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Comment by Marta Rivera/).click();
  await expect(article(page, 'needs light')).toBeInViewport();
});
