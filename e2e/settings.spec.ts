import manifest from '../package.json' with { type: 'json' };
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  heading,
  openTab,
  signIn,
  test,
  text,
  type Page,
} from './fixtures';

const DARK_PAGE = 'rgb(17, 17, 19)';
const LIGHT_PAGE = 'rgb(251, 251, 251)';

async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await expect(page.getByText(`Textbook ${manifest.version} ·`)).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, /You were signed out/)).toBeHidden();
}

test('the theme follows the system until one is chosen', async ({ school, open }) => {
  const page = await open(await school.student(), 'settings', { colorScheme: 'dark' });
  const body = page.locator('body');
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(body).toHaveCSS('background-color', DARK_PAGE);
  await expectAccessible(page);

  await page.emulateMedia({ colorScheme: 'light' });
  await expect(body).toHaveCSS('background-color', LIGHT_PAGE);

  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await signOut(page);
  await page.reload();
  await expect(body).toHaveCSS('background-color', DARK_PAGE);
});

test('the language follows the browser until one is chosen', async ({ school, open }) => {
  const page = await open(await school.student(), 'settings', {
    locale: 'es-MX',
    viewport: { width: 320, height: 568 },
  });
  await expect(heading(page, 'Ajustes')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es-MX');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a new name and password reach another device', async ({ school, open }) => {
  const student = await school.student();
  const [page, other] = await Promise.all([open(student, 'settings'), open(student, 'settings')]);

  await button(page, 'Edit name').click();
  await field(page, 'Name').fill('Ana María');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(heading(other, 'Settings')).toBeVisible();
  await expect(text(other, 'Ana María')).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(student.password);
  await field(page, 'New password').fill('a better password');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();

  await expect(text(other, /You were signed out/)).toBeVisible();
  await signIn(other, { ...student, password: 'a better password' });
  await expect(heading(other, 'Library')).toBeVisible();
});

test('the next person on a shared device sees nothing of the last', async ({ school, open }) => {
  const [teacher, student] = await Promise.all([school.teacher(), school.student()]);
  await school.group(teacher);
  const page = await open(teacher, 'groups');
  await expect(text(page, 'Biology 2B')).toBeVisible();

  await signOut(page);
  await signIn(page, student);
  await expect(text(page, 'Join a group to receive materials')).toBeVisible();
  await openTab(page, 'Groups');
  await expect(heading(page, 'Groups')).toBeVisible();
  await expect(page.getByText(/Biology 2B|Marta Rivera/)).toHaveCount(0);
});

test('signing out needs no connection, and outlasts a reload', async ({ school, open }) => {
  const page = await open(await school.student());
  await goOffline(page);
  await signOut(page);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a teacher can delete their account only once their groups are empty', async ({
  school,
  open,
}) => {
  const [teacher, student] = await Promise.all([school.teacher(), school.student()]);
  const group = await school.group(teacher, [student]);
  const page = await open(teacher, 'settings');

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(teacher.password);
  await button(page, 'Delete forever').click();
  await expect(page.getByRole('alert')).toHaveText(
    /Hand over your groups, or remove their members/,
  );
  await expectAccessible(page);

  await teacher.call('removeMember', { params: { id: group.id, userId: student.id } });
  await button(page, 'Delete forever').click();
  await expect(text(page, 'Your account was deleted')).toBeVisible();
  await signIn(page, teacher);
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail address or password/);
});
