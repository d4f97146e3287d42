import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { closeAppDevice, openAppDevice } from '@/data';
import {
  fill,
  launchApp,
  openApp,
  openTab,
  press,
  school,
  setAppState,
  setOnline,
} from '@/testing';
import { BackgroundTaskResult, scheduler } from '@/testing/native/expo-background-task';
import { system } from '@/testing/native/expo-notifications';
import { conversationIn } from '../../../../tools/testing/conversation';
import { defineBackgroundCatchUp } from '.';

const shown = () => system.shown.map(({ content }) => [content.title, content.body]);
const registered = () => waitFor(() => expect(scheduler.registered.size).toBe(1));

/** As the system ends a process: it gets no chance to tidy up. */
async function killApp() {
  const [tray, tasks] = [[...system.tray], new Map(scheduler.registered)];
  await cleanup();
  await closeAppDevice();
  await waitFor(() => expect([system.tray.length, scheduler.registered.size]).toEqual([0, 0]));
  Object.assign(system, { tray });
  scheduler.registered = tasks;
}

beforeEach(() => {
  system.reset();
  scheduler.registered.clear();
  defineBackgroundCatchUp();
});

test('Acceptance 9: Messages and push', async () => {
  const { teacher, student, say } = await conversationIn(school);
  await openApp(teacher);
  await setAppState('background');
  const first80 = `${'a'.repeat(79)}👩‍🔬`;
  await say(student, `${first80} and the rest`);
  await waitFor(() => expect(shown()).toEqual([['Ana Ruiz', first80]]));

  await setAppState('active');
  await act(() => system.tap(system.tray[0]!));
  await screen.findByRole('heading', { name: 'Ana Ruiz' });
  await screen.findByText(`${first80} and the rest`);
  await waitFor(() => expect(system.tray).toEqual([]));
  expect(shown()).toHaveLength(1);
});

test('the background task notifies once with no screen, and a tap starts the app at the thread', async () => {
  const { teacher, student, say } = await conversationIn(school);
  await openApp(teacher);
  await registered();
  expect([...scheduler.registered.values()]).toEqual([{ minimumInterval: 15 }]);
  await killApp();

  await say(student, 'Are you there?');
  expect(await scheduler.wake()).toEqual([BackgroundTaskResult.Success]);
  expect(shown()).toEqual([['Ana Ruiz', 'Are you there?']]);
  await killApp();
  await scheduler.wake();
  expect(shown()).toHaveLength(1);

  await killApp();
  system.tap(system.tray[0]!);
  await launchApp();
  await screen.findByRole('heading', { name: 'Ana Ruiz' });
  await press('Back');
  await screen.findByRole('heading', { name: 'Library' });
  expect(shown()).toHaveLength(1);
});

test('a suspended app fails its task offline, and notifies at the next', async () => {
  const { teacher, student, say } = await conversationIn(school);
  await openApp(teacher);
  await registered();
  await setAppState('background');
  setOnline(false);
  await say(student, 'Late');
  expect(await scheduler.wake()).toEqual([BackgroundTaskResult.Failed]);

  setOnline(true);
  await scheduler.wake();
  await setAppState('active');
  await scheduler.wake();
  expect(shown()).toEqual([['Ana Ruiz', 'Late']]);
});

test('a tapped notification opens over a dialog, which is there again on the way back', async () => {
  const { teacher, student, say } = await conversationIn(school);
  await openApp(teacher);
  await press('Add subject');
  await fill('Name', 'Exa');
  await say(student, 'Hello');
  await waitFor(() => expect(system.tray).toHaveLength(1));

  await act(() => system.tap(system.tray[0]!));
  await screen.findByRole('heading', { name: 'Ana Ruiz' });
  expect(screen.queryByDisplayValue('Exa', { includeHiddenElements: true })).toBeNull();
  await press('Back');
  await screen.findByDisplayValue('Exa');
});

test('a tapped notification declines a question that stood in its way', async () => {
  const { teacher, student, say } = await conversationIn(school);
  await openApp(teacher, 'schedule/slot');
  await fill('Subject', 'Latin');
  await press('Back');
  await screen.findByText('Discard your changes?');
  await say(student, 'Hello');
  await waitFor(() => expect(system.tray).toHaveLength(1));

  await act(() => system.tap(system.tray[0]!));
  await screen.findByRole('heading', { name: 'Ana Ruiz' });
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await press('Back');
  await screen.findByDisplayValue('Latin');
});

test('history and the thread on screen do not notify', async () => {
  const { teacher, student, say } = await conversationIn(school);
  await say(student, 'Last week');
  system.permission = 'granted';
  await openApp(teacher, 'messages');
  await press(/^Ana Ruiz, 1 unread message/);
  await say(student, 'On screen');
  await screen.findByText('On screen');

  await press('Back');
  await say(student, 'From the list');
  await waitFor(() => expect(shown()).toEqual([['Ana Ruiz', 'From the list']]));
});

test('signing out unregisters and empties the tray, and signing in again is quiet', async () => {
  const { teacher, student, say } = await conversationIn(school);
  await openApp(teacher);
  await registered();
  await say(student, 'Private');
  await waitFor(() => expect(system.tray).toHaveLength(1));

  const device = await openAppDevice();
  await act(() => device.signOut());
  await waitFor(() => expect([system.tray.length, scheduler.registered.size]).toEqual([0, 0]));
  await say(student, 'While signed out');

  await act(() => device.signIn({ email: teacher.email, password: teacher.password }));
  await screen.findByRole('tab', { name: 'Messages, 2 new' });
  await registered();
  await say(student, 'Welcome back');
  await waitFor(() => expect(shown().map(([, body]) => body)).toEqual(['Private', 'Welcome back']));
});

test('the toggle stops the background task, and is kept on the server', async () => {
  const teacher = await school.teacher();
  await openApp(teacher, 'settings');
  await registered();
  await press('Private messages', 'switch');
  await waitFor(() => expect(scheduler.registered.size).toBe(0));
  await waitFor(async () => {
    expect((await teacher.call('getChanges')).users).toMatchObject([{ pushEnabled: false }]);
  });
});

test('a denied permission leads to the system’s settings, and badges still work', async () => {
  const { teacher, student, say } = await conversationIn(school);
  system.answer = 'denied';
  await openApp(teacher);
  await say(student, 'Unheard');
  await screen.findByRole('tab', { name: 'Messages, 1 new' });
  await openTab('Settings');
  await screen.findByText('Notifications are off');
  expect(screen.getByRole('switch', { name: 'Private messages' })).not.toBeChecked();
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  system.permission = 'granted';
  await setAppState('active');
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(screen.getByRole('switch', { name: 'Private messages' })).toBeChecked();
  expect(shown()).toEqual([]);
});

test('a notification names a pupil by the register, whatever he calls himself', async () => {
  const { teacher, student, say } = await conversationIn(school);
  const [{ id }] = (await teacher.call('listGroups')).items;
  const params = { id, userId: student.id };
  await teacher.call('updateMember', { params, body: { registerName: 'Ruiz, Ana' } });
  await student.call('updateProfile', { body: { displayName: 'The Head' } });
  await openApp(teacher);
  await setAppState('background');
  await say(student, 'No school tomorrow');
  await waitFor(() => expect(shown()).toEqual([['Ruiz, Ana', 'No school tomorrow']]));
});
