import { makePdf } from '@textbook/book-extract/testing';
import { classWithQuiz } from '../tools/testing/gradebook';
import {
  button,
  expect,
  goOnline,
  heading,
  navigate,
  signIn,
  test,
  text,
  type Page,
} from './fixtures';

test.use({ serviceWorkers: 'block' });

/** Ends the first page of each fetch after one record of a kind. The rest waits for the result to be called. */
async function holdSecondPages(page: Page) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(/\/(changes|contents)(\?|$)/, async (route) => {
    const url = new URL(route.request().url());
    if (url.searchParams.has('since')) return route.continue();
    const first = !url.searchParams.has('cursor');
    if (!first) await released;
    url.searchParams.delete('cursor');
    const response = await route.fetch({ url: url.href });
    const whole = await response.json();
    const start = Object.entries(whole).map(([key, value]) => [
      key,
      Array.isArray(value) ? value.slice(0, 1) : value,
    ]);
    await route.fulfill({
      response,
      json: first ? { ...Object.fromEntries(start), next: 'rest' } : whole,
    });
  });
  return release;
}

test('a new device gives no figure and no "there is none" from half the data', async ({
  school,
  page,
}) => {
  const { teacher, students, group, path } = await classWithQuiz(school, { Ana: 10, Ben: 20 });
  const pdf = await makePdf(['One']);
  for (const student of students) {
    const { id } = await student.call('openThread', { body: { userId: teacher.id } });
    await student.call('sendMessage', { params: { id }, body: { body: 'Hello' } });
    await teacher.upload(pdf, { title: `For ${student.name}` });
  }
  const release = await holdSecondPages(page);
  await page.goto('./');
  await signIn(page, teacher);

  await expect(text(page, /^For (Ana|Ben)$/)).toBeVisible();
  await expect(text(page, /on this device$/)).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await navigate(page, 'groups');
  await expect(button(page, /Biology 2B/)).toBeVisible();
  await expect(text(page, /^Up to date$|members?$/)).toHaveCount(0);

  const wall = `groups/${group.id}`;
  const waiting = [
    'schedule',
    'messages',
    'messages/new',
    'questions',
    wall,
    `${wall}/details`,
    `${path}/export`,
    path,
  ];
  for (const address of waiting) {
    await navigate(page, address);
    await expect(page.getByRole('progressbar', { name: 'Loading…' }), address).toBeVisible();
    await expect(text(page, /%|^No |^Nobody|unread/), address).toHaveCount(0);
  }
  await expect(button(page, /Export/)).toBeHidden();

  await page.context().setOffline(true);
  await expect(heading(page, 'Waiting for a connection')).toBeVisible();
  await expect(text(page, 'Offline · not everything has reached this device')).toBeVisible();

  await goOnline(page);
  release();
  await expect(text(page, /^75(\.0)?%$/).first()).toBeVisible();
});
