import { screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';
import { fill, openApp, press, restartApp, school } from '@/testing';
import { setDeviceLocale } from '@/testing/native/expo-localization';

test('the language follows the device until one is chosen', async () => {
  setDeviceLocale('es-MX');
  await openApp(await school.student(), 'settings');
  await screen.findByRole('heading', { name: 'Ajustes' });

  await press('English', 'radio');
  await screen.findByRole('heading', { name: 'Settings' });
  await restartApp();
  await screen.findByRole('heading', { name: 'Library' });
});

test("a chosen theme reaches the system's own controls, also after a restart", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp(await school.student(), 'settings');
  await press('Dark', 'radio');

  setColorScheme.mockClear();
  await restartApp('settings');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(setColorScheme.mock.calls).toEqual([['dark']]);
});

test('a new name and password hold at the next sign-in', async () => {
  const student = await school.student();
  await openApp(student, 'settings');

  await press('Edit name');
  await fill('Name', '  Ana   María ');
  await press('Save');
  await screen.findByText('Ana María');

  await press('Change password');
  await fill('Current password', 'not the password');
  await fill('New password', 'a better password');
  await press('Save');
  await screen.findByText('Wrong password');
  await fill('Current password', student.password);
  await press('Save');
  await screen.findByText('Password changed');

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await fill('E-mail', student.email);
  await fill('Password', 'a better password');
  await press('Sign in');
  await screen.findByText('Ana María');
});

test('deleting an account leaves nothing of it on the device, and ends its sign-in', async () => {
  const student = await school.student();
  await openApp(student, 'settings');
  await press('Delete account');
  await fill('Password', student.password);
  await press('Delete forever');
  await screen.findByText('Your account was deleted');

  const { getAllAsync } = await openDatabaseAsync('textbook.db');
  expect(await getAllAsync('select * from accounts', [])).toEqual([]);
  expect(await getAllAsync('select * from records', [])).toEqual([]);

  await fill('E-mail', student.email);
  await fill('Password', student.password);
  await press('Sign in');
  await screen.findByText('Wrong e-mail address or password');
});

test('a teacher reads the teacher code', async () => {
  const teacher = await school.teacher();
  await openApp(teacher, 'settings');
  await press(/^Teacher code/);
  await screen.findByText((await teacher.call('getTeacherCode')).teacherCode);
});
