import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { openAppDevice } from '@/data';
import { RECENT_THREADS } from '@/data/records/recordRows';
import {
  fill,
  openApp,
  press,
  restartApp,
  school,
  setAppState,
  setOnline,
  setServerReachable,
} from '@/testing';
import { conversationIn } from '../../../../tools/testing/conversation';
import { sendMessage } from './actions';

test('a student starts a thread with a teacher, and sees the answer', async () => {
  const { teacher, student, say, stored } = await conversationIn(school);
  await openApp(student, 'messages');
  await screen.findByText('No messages yet');
  await press('New message');
  await press(/Marta Rivera/);
  await fill('Message', 'When is the quiz?');
  await press('Send');
  await waitFor(async () => expect(await stored()).toMatchObject([{ body: 'When is the quiz?' }]));

  await say(teacher, 'On Friday');
  await screen.findByText('On Friday');
  await waitFor(async () => expect((await stored())[1]!.readAt).not.toBeNull());
  await press('Back');
  await screen.findByRole('button', { name: /^Marta Rivera, On Friday/ });
});

test('a thread with unread messages stands above later ones', async () => {
  const { teacher, student, say } = await conversationIn(school);
  const ben = await school.student('Ben Cole');
  await school.group(teacher, [ben], { name: '2C' });
  await say(student, 'I am ill');
  const { id } = await teacher.call('openThread', { body: { userId: ben.id } });
  await teacher.call('sendMessage', { params: { id }, body: { body: 'Well done' } });
  await openApp(teacher, 'messages');
  const threads = await screen.findAllByRole('button', { name: /^(Ana Ruiz|Ben Cole)/ });
  expect(threads[0]).toHaveAccessibleName(/^Ana Ruiz/);
});

test('a message that is invisible or too bulky cannot be sent, and stays in the box', async () => {
  const { student, threadId } = await conversationIn(school);
  await openApp(student, `messages/${threadId}`);
  await fill('Message', '\u200b\u200b');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await fill('Message', '👨‍👩‍👧‍👦'.repeat(4000));
  await screen.findByText('This takes too much room. Use fewer emoji, or shorten it.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a thread marks what was unread when it came into view', async () => {
  const { teacher, student, threadId, say, stored } = await conversationIn(school);
  await say(teacher, 'One');
  await say(teacher, 'Two');
  await openApp(student, `messages/${threadId}`);
  await say(teacher, 'Read as it comes');
  await waitFor(async () =>
    expect((await stored()).filter(({ readAt }) => readAt)).toHaveLength(3),
  );
  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();

  await setAppState('background');
  await say(teacher, 'While away');
  await screen.findByText('While away');
  await setAppState('active');
  await screen.findByText('1 unread message');
  expect(screen.queryByText('2 unread messages')).toBeNull();
});

test('a thread opens at the first unread message, and only what is shown is read', async () => {
  const { teacher, student, threadId, say, stored } = await conversationIn(school);
  for (let number = 1; number <= 30; number++) await say(teacher, `Line ${number}`);
  await openApp(student, `messages/${threadId}`);
  await screen.findByText('Line 1');
  await waitFor(async () => expect((await stored())[10]!.readAt).not.toBeNull());
  expect((await stored()).at(-1)!.readAt).toBeNull();
});

test('the newest message stays in view as the keyboard takes half the screen', async () => {
  const { student, threadId, say } = await conversationIn(school);
  await say(student, 'Newest');
  await openApp(student, `messages/${threadId}`);
  const message = await screen.findByText('Newest');
  let scroller = message;
  while (scroller.type !== 'RCTScrollView') scroller = scroller.parent!;
  await fireEvent(scroller, 'contentSizeChange', 390, 2000);
  await fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 700 } } });
  await fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 350 } } });
  // Not the last call: for its first 100 ms, FlashList also scrolls by its own, unmeasured rows.
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 1650 }));
});

test('a first thread needs a connection, and says so', async () => {
  const student = await school.student();
  await school.group(await school.teacher(), [student]);
  await openApp(student, 'messages/new');
  setOnline(false);
  await press(/Marta Rivera/);
  await screen.findByText('No connection');
});

test('a message that cannot reach the server is pointed out, and arrives once by itself', async () => {
  const { student, threadId, stored } = await conversationIn(school);
  await openApp(student, `messages/${threadId}`);
  setServerReachable(false);
  await fill('Message', 'Hello?');
  await press('Send');
  await screen.findByText('Sending…');
  await screen.findByText('Not sent – tap to retry');

  await press('Back');
  await screen.findByRole('tab', { name: 'Messages, something was not sent' });

  setServerReachable(true);
  await setAppState('background');
  await setAppState('active');
  await screen.findByRole('tab', { name: 'Messages' });
  expect(await stored()).toMatchObject([{ body: 'Hello?' }]);
});

test('words written offline to a group that was left meanwhile are kept', async () => {
  const { student, threadId, removeStudent } = await conversationIn(school);
  await openApp(student, `messages/${threadId}`);
  setOnline(false);
  await fill('Message', 'Am I still in?');
  await press('Send');
  await removeStudent();

  setOnline(true);
  await screen.findByText(/You no longer share a group with this person/);
  await screen.findByText(/you can read this conversation but not add to it/);
  expect(screen.getByText('Am I still in?')).toBeOnTheScreen();
});

test('an unsent message whose thread the server no longer has waits on the tab', async () => {
  await openApp(await school.student(), 'messages');
  const { account } = (await openAppDevice()).store.getState();
  await act(() => sendMessage(account!, crypto.randomUUID(), 'Written before the restore'));
  await screen.findByText('Your unsent message');
  await screen.findByText(/^Not sent: /);
  expect(screen.getByText('Written before the restore')).toBeOnTheScreen();
});

test('an old thread opens whole after an offline start', async () => {
  const { teacher, student, threadId, say } = await conversationIn(school);
  await say(teacher, 'Long ago');
  const { createdAt: upTo } = await say(teacher, 'Not so long ago');
  await student.call('markThreadRead', { params: { id: threadId }, body: { upTo } });
  const group = await school.group(teacher);
  for (let count = 0; count < RECENT_THREADS; count++) {
    const other = await school.student(`Pupil ${count}`);
    await other.join(group);
    const { id } = await teacher.call('openThread', { body: { userId: other.id } });
    await teacher.call('sendMessage', { params: { id }, body: { body: 'Later' } });
  }
  await openApp(teacher, `messages/${threadId}`);
  await screen.findByText('Long ago');
  setOnline(false);
  await restartApp(`messages/${threadId}`);
  await screen.findByText('Long ago');
  await screen.findByText('Not so long ago');
});
