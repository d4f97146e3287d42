import { button, expect, field, openTab, test, text, type Page } from './fixtures';

const unstoppable = /can’t be stopped/;

/** Keeps requests to this address waiting, until the result is called. */
async function hold(page: Page, url: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

test('neither Escape nor the browser’s Back hides a dialog whose request is out', async ({
  school,
  open,
}) => {
  const teacher = await school.teacher();
  const page = await open(teacher);
  await openTab(page, 'Settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(teacher.password);
  await field(page, 'New password').fill('a better password');
  const release = await hold(page, '**/me/password');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(text(page, unstoppable)).toBeVisible();
  await page.goBack();
  await expect(field(page, 'New password')).toBeVisible();
  release();
  await expect(text(page, 'Password changed')).toBeVisible();
});

test('the browser’s Back does not leave a screen whose request is out', async ({
  school,
  open,
}) => {
  const page = await open(await school.teacher());
  await openTab(page, 'Groups');
  await button(page, 'Create group').first().click();
  for (const label of ['Name', 'Subject', 'Term']) await field(page, label).fill('Biology');
  const release = await hold(page, `${school.url}/groups`);
  await button(page, 'Create group').last().click();
  await expect(button(page, 'Create group').last()).toBeDisabled();
  await page.goBack();
  await expect(text(page, unstoppable)).toBeVisible();
  await expect(page).toHaveURL(/group-form/);
  release();
  await expect(button(page, 'Write a post')).toBeVisible();
});
