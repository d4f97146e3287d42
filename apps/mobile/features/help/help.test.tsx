import { screen } from '@testing-library/react-native';
import { fill, openApp, openTab, press, pressSystemBack, school, setOnline } from '@/testing';

test('Acceptance 12: Help', async () => {
  await openApp(await school.student());
  setOnline(false);
  for (const tab of ['Library', 'Groups', 'Messages', 'Schedule', 'Settings']) {
    await openTab(tab);
    await press('Help');
    await screen.findByRole('heading', { name: 'Troubleshooting' });
    await pressSystemBack();
    await screen.findByRole('heading', { name: tab });
  }
});

test('a link opens a screen, with the tabs beneath it', async () => {
  await openApp(await school.student(), 'help');
  await press('A book won’t download');
  await screen.findByText(/Tap Retry on the book/);
  await press('Back');
  await screen.findByRole('heading', { name: 'Library' });
});

test('a support request is kept until it is sent', async () => {
  await openApp(await school.student(), 'help/contact');
  await fill('What went wrong?', 'My book is upside down');

  await pressSystemBack();
  await press('Keep editing');
  setOnline(false);
  await press('Send');
  await screen.findByText('No connection');
  expect(screen.getByDisplayValue('My book is upside down')).toBeOnTheScreen();

  setOnline(true);
  await press('Send');
  await screen.findByText('Your message was sent');
  await screen.findByRole('heading', { name: 'Library' });
});
