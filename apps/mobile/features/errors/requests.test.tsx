import { act, fireEvent, screen } from '@testing-library/react-native';
import { signIn } from '@textbook/server/testing/client';
import { openAppDevice } from '@/data';
import {
  fill,
  holdReply,
  loseReply,
  openApp,
  press,
  pressSystemBack,
  restartApp,
  school,
} from '@/testing';

const unstoppable = /can’t be stopped/;
const unanswered = /may have gone through/;

test.each([
  ['Change password', 'Current password', 'Save', 'PUT /me/password', 'Password changed'],
  ['Delete account', 'Password', 'Delete forever', 'POST /me/delete', 'Your account was deleted'],
])(
  '%s cannot be cancelled once it is sent, and says so',
  async (row, field, action, route, done) => {
    const student = await school.student();
    await openApp(student, 'settings');
    await press(row);
    await fill(field, student.password);
    if (row === 'Change password') await fill('New password', 'a better password');
    const held = holdReply(route);
    await press(action);
    const reply = await act(() => held);

    await press('Cancel');
    await screen.findByText(unstoppable);
    await fireEvent(
      screen.getAllByLabelText(row).find(({ type }) => type === 'Modal')!,
      'requestClose',
    );
    expect(screen.getByRole('button', { name: action })).toBeBusy();
    reply.deliver();
    await screen.findByText(done);
  },
);

test('a screen is neither left nor typed in while its request is out', async () => {
  await openApp(await school.student(), 'help/contact');
  await fill('What went wrong?', 'My book is upside down');
  const held = holdReply('POST /support');
  await press('Send');
  const reply = await act(() => held);

  await fill('What went wrong?', 'Never mind');
  await pressSystemBack();
  await screen.findByText(unstoppable);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByDisplayValue('My book is upside down')).toBeOnTheScreen();
  reply.deliver();
  await screen.findByRole('heading', { name: 'Library' });
});

test('whoever leaves after a lost reply is not told that nothing was saved', async () => {
  await openApp(await school.student(), 'help/contact');
  await fill('What went wrong?', 'My book is upside down');
  loseReply('POST /support');
  await press('Send');
  await screen.findByText('No connection');
  await press('Back');
  await screen.findByText(unanswered);
  await press('Discard');
  await screen.findByRole('heading', { name: 'Library' });
});

async function changePassword(current: string, next: string) {
  await fill('Current password', current);
  await fill('New password', next);
  await press('Save');
}

test.each([
  ['repeated in a new dialog', 'a better password'],
  ['corrected', 'an even better password'],
])('a password change whose reply was lost can be %s', async (how, password) => {
  const student = await school.student();
  await openApp(student, 'settings');
  await press('Change password');
  loseReply('PUT /me/password');
  await changePassword(student.password, 'a better password');
  await screen.findByText('No connection');
  if (how !== 'corrected') {
    await press('Cancel');
    await screen.findByText(unanswered);
    await press('Change password');
  }
  await changePassword(student.password, password);
  await screen.findByText('Password changed');
  expect((await signIn(school.url, student, password)).id).toBe(student.id);
});

test('a sign-up whose reply was lost signs in at the next try, with its corrections', async () => {
  const email = school.newEmail();
  await openApp();
  await press('Create an account');
  await fill('Name', 'Ana Riuz');
  await fill('E-mail', email);
  await fill('Password', 'long enough');
  loseReply('POST /auth/signup');
  await press('Sign up');
  await screen.findByText('No connection');

  await fill('Name', 'Ana Ruiz');
  await fill('Password', 'longer than that');
  const changed = holdReply('PUT /me/password');
  await press('Sign up');
  await screen.findByText('Join a group to receive materials');
  (await act(() => changed)).deliver();
  const user = await signIn(school.url, { email }, 'longer than that');
  expect(user.displayName).toBe('Ana Ruiz');
});

test('a teacher who deletes the account is told what goes, and offered the export', async () => {
  const teacher = await school.teacher();
  await school.group(teacher, [await school.student()]);
  await openApp(teacher, 'settings');
  await press('Delete account');
  await screen.findByText(/every mark in their registers, and all the books/);
  await press(/^Biology 2B/);
  await screen.findByRole('heading', { name: /Export/ });
});

test('a restart after a lost reply does not offer to create the same group again', async () => {
  await openApp(await school.teacher(), 'groups');
  await press('Create group');
  for (const label of ['Name', 'Subject', 'Term']) await fill(label, 'Botany');
  loseReply('POST /groups');
  await press('Create group');
  await screen.findByText('No connection');

  await restartApp('groups');
  await screen.findByRole('button', { name: /Botany/ });
  await press('Create group');
  await fill('Term', 'Spring');
  expect(screen.queryByDisplayValue('Botany')).toBeNull();
});

test('a corrected support request goes under the same id, also after a restart', async () => {
  const call = async () => jest.spyOn(await openAppDevice(), 'call');
  await openApp(await school.student(), 'help/contact');
  const first = await call();
  await fill('What went wrong?', 'My bok');
  loseReply('POST /support');
  await press('Send');
  await screen.findByText('No connection');

  await restartApp('help/contact');
  const second = await call();
  await screen.findByDisplayValue('My bok');
  await fill('What went wrong?', 'My book');
  await press('Send');
  await screen.findByText('Your message was sent');
  expect(second.mock.lastCall![1].body).toEqual({
    ...first.mock.lastCall![1].body,
    body: 'My book',
  });
});
