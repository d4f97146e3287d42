import { spawnTestServer } from '@textbook/server/testing/spawn';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openTab,
  signIn,
  test,
  text,
  type Page,
} from './fixtures';

async function signUp(
  page: Page,
  email: string,
  { password = 'long enough', role = 'Student' } = {},
) {
  await page.getByRole('radio', { name: role }).click();
  await field(page, 'Name').fill('Ana Ruiz');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign up').click();
}

test('Acceptance 1: Sign-up', async ({ page, school }) => {
  await page.goto(school.url);
  await button(page, 'Create an account').click();
  await signUp(page, school.newEmail());

  await expect(text(page, 'Join a group to receive materials')).toBeVisible();
  await openTab(page, 'Schedule');
  await expect(text(page, 'No classes yet')).toBeVisible();
});

test('sign-up shows each problem beside its field, and keeps what was typed', async ({
  page,
  school,
}) => {
  const { email } = await school.student();
  await page.goto('sign-up');

  await signUp(page, 'ana', { password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an e-mail address, like name@school.org',
    'Use at least 8 characters',
  ]);
  await expectAccessible(page);

  await signUp(page, email.toUpperCase());
  await expect(page.getByRole('alert')).toHaveText(
    'An account with this e-mail address already exists',
  );
  await expect(field(page, 'Name')).toHaveValue('Ana Ruiz');
});

test('a school with a teacher code asks teachers for it', async ({ page }) => {
  const server = await spawnTestServer({ DATABASE_URL: '', TEACHER_CODE: 'staff-room' });
  try {
    await page.goto(`${server.url}/app/sign-up`);
    await signUp(page, 'marta@school.test', { role: 'Teacher' });

    await field(page, 'Teacher code').fill('guess');
    await button(page, 'Sign up').click();
    await expect(page.getByRole('alert')).toHaveText('That teacher code is wrong');

    await field(page, 'Teacher code').fill('staff-room');
    await button(page, 'Sign up').click();
    await expect(heading(page, 'Library')).toBeVisible();
  } finally {
    await page.close();
    await server.close();
  }
});

test('sign-in says why it failed, and forgives case and spaces', async ({ page, school }) => {
  const student = await school.student();
  await page.goto('./');
  await signIn(page, { ...student, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail address or password');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await signIn(page, student);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.context().setOffline(false);
  await signIn(page, { ...student, email: ` ${student.email.toUpperCase()} ` });
  await expect(heading(page, 'Library')).toBeVisible();
});

test('another server address leads to that server', async ({ page }) => {
  const other = await spawnTestServer({ DATABASE_URL: '' });
  try {
    await page.goto('./');
    await button(page, /^Server:/).click();
    await field(page, 'Address').fill(new URL(other.url).host);
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(page).toHaveURL(`${other.url}/app/sign-in`);
  } finally {
    await page.close();
    await other.close();
  }
});
