import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  heading,
  openTab,
  test,
  text,
} from './fixtures';

test('Acceptance 12: Help', async ({ school, open }) => {
  const page = await open(await school.student());
  await goOffline(page);
  for (const tab of ['Library', 'Groups', 'Messages', 'Schedule', 'Settings']) {
    await openTab(page, tab);
    await button(page, 'Help').click();
    await expect(heading(page, 'Troubleshooting')).toBeVisible();
    await button(page, 'Back').click();
    await expect(heading(page, tab)).toBeVisible();
  }
});

test('someone who cannot sign in reads help and writes to support', async ({ page, school }) => {
  await page.goto('./');
  await button(page, 'Help').click();
  await button(page, 'I can’t sign in').click();
  await expect(text(page, /forgotten your password/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Contact support').click();
  await field(page, 'E-mail for the answer').fill(school.newEmail());
  await field(page, 'What went wrong?').fill('I forgot my password');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expectAccessible(page);

  await button(page, 'Send').click();
  await expect(text(page, 'Your message was sent')).toBeVisible();
  await expect(heading(page, 'Troubleshooting')).toBeVisible();
});
