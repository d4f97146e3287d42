import { screen } from '@testing-library/react-native';
import { fill, launchApp, openApp, openTab, press, restartApp, school, setOnline } from '@/testing';
import { keychain } from '@/testing/native/expo-secure-store';
import { relayUrl } from '@/testing/network';

async function signIn({ email, password }: { email: string; password: string }) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

test('Acceptance 1: Sign-up', async () => {
  await openApp();
  await press('Create an account');
  await fill('Name', 'Ana Ruiz');
  await fill('E-mail', school.newEmail());
  await fill('Password', 'long enough');
  await press('Sign up');

  await screen.findByText('Join a group to receive materials');
  await openTab('Schedule');
  await screen.findByText('No classes yet');
});

test('a new phone asks for the server, and takes only one that answers', async () => {
  const student = await school.student();
  const address = (await relayUrl()).replace('http://', '');
  await launchApp();

  await fill('Address', 'my school');
  await press('Save');
  await screen.findByText('Enter an address, like textbook.school.org');

  setOnline(false);
  await fill('Address', ` ${address}/app/ `);
  await press('Save');
  await screen.findByText('No Textbook server answers at this address');

  setOnline(true);
  await press('Save');
  await screen.findByText(`Server: ${address}`);
  await signIn(student);
  await screen.findByRole('heading', { name: 'Library' });
});

test('a failed sign-in says why, and stores nothing', async () => {
  const student = await school.student();
  await openApp();

  await signIn({ ...student, password: 'not the password' });
  await screen.findByText('Wrong e-mail address or password');

  setOnline(false);
  await signIn(student);
  await screen.findByText('No connection');
  expect(keychain.size).toBe(0);
});

test('a sign-in outlasts a restart without a connection', async () => {
  await openApp(await school.student());
  setOnline(false);
  await restartApp();

  await screen.findByRole('heading', { name: 'Library' });
  await screen.findByText('Offline · showing what is saved');
});

test('a release build sends no password over plain HTTP until that address is confirmed', async () => {
  const student = await school.student();
  await openApp();
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    await signIn({ ...student, password: 'not the password' });
    await screen.findByText('This address is not encrypted');
    await press('Cancel');
    await press('Sign in');
    await screen.findByText('This address is not encrypted');
    expect(screen.queryByText('Wrong e-mail address or password')).toBeNull();
    await press('Use this address');
    await screen.findByText('Wrong e-mail address or password');

    await restartApp();
    await signIn(student);
    await screen.findByRole('heading', { name: 'Library' });
  } finally {
    development.restore();
  }
});

test('a forgotten password leads to support, with the address filled in', async () => {
  await openApp();
  expect(screen.queryByRole('switch')).toBeNull();
  await fill('E-mail', 'ana@school.example');
  await press('Forgot password?');
  await screen.findByText(/^Your school sets a new password/);
  await press('Contact support');
  expect(await screen.findByLabelText('E-mail for the answer')).toHaveDisplayValue(
    'ana@school.example',
  );
});
