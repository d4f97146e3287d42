import {
  button,
  desktop,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  heading,
  openTab,
  test,
  text,
} from './fixtures';

test('the app reloads where it was without a connection, and says that it is offline', async ({
  school,
  open,
}) => {
  const page = await open(await school.student());
  await openTab(page, 'Schedule');
  await goOffline(page);
  await page.reload();

  await expect(heading(page, 'Schedule')).toBeVisible();
  await expect(text(page, /showing what is saved/)).toBeVisible();
  await goOnline(page);
  await expect(text(page, /showing what is saved/)).toBeHidden();
});

test("Back works after a link, and so does the browser's own", async ({ school, open }) => {
  const page = await open(await school.student(), 'help');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('library');

  await openTab(page, 'Groups');
  await button(page, 'Help').click();
  await expect(page).toHaveURL('help');
  await page.goBack();
  await expect(heading(page, 'Groups')).toBeVisible();
});

test('an unknown address leads to the first screen', async ({ school, open }) => {
  const page = await open(await school.student(), 'no/such/screen');
  await expect(heading(page, 'Library')).toBeVisible();
});

test('a second tab waits for the first to close', async ({ school, context }) => {
  const [first, second] = [await context.newPage(), await context.newPage()];
  await first.goto(school.url);
  await expect(button(first, 'Sign in')).toBeVisible();

  await second.goto(school.url);
  await expect(heading(second, 'Textbook is open in another tab')).toBeVisible();
  await first.close();
  await expect(button(second, 'Sign in')).toBeVisible();
});

for (const [size, options] of Object.entries({
  'a small phone': { viewport: { width: 320, height: 568 } },
  'a desktop': desktop,
})) {
  test(`every tab is accessible on ${size}`, async ({ school, open }) => {
    const page = await open(await school.teacher(), undefined, options);
    for (const tab of ['Library', 'Groups', 'Messages', 'Schedule', 'Settings']) {
      await openTab(page, tab);
      await expect(button(page, 'Help')).toBeInViewport({ ratio: 1 });
      await expectAccessible(page);
    }
  });
}
