import { act, fireEvent, screen } from '@testing-library/react-native';
import { fill, holdReply, loseReply, openApp, press, pressSystemBack, school } from '@/testing';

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
