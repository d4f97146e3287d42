import { conversationIn } from '../tools/testing/conversation';
import {
  button,
  desktop,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  heading,
  test,
  text,
  type Page,
} from './fixtures';

const messagesTab = (page: Page) => page.getByRole('tab', { name: 'Messages' });

async function send(page: Page, body: string) {
  await field(page, 'Message').fill(body);
  await button(page, 'Send').click();
}

test('a student can write to a teacher, and a teacher to any member', async ({ school, open }) => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  await school.group(teacher, [student, await school.student('Ben Okafor')]);
  await school.teacher('Another Teacher');

  const page = await open(student, 'messages');
  await expect(heading(page, 'No messages yet')).toBeVisible();
  await button(page, 'New message').first().click();
  await expect(button(page, /Marta Rivera/)).toBeVisible();
  await expect(button(page, /Ben Okafor|Another Teacher/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /Marta Rivera/).click();
  await send(page, '  Is <b>this</b> right? https://example.org/cells ');
  await expect(page.getByRole('link', { name: 'https://example.org/cells' })).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, /^Marta Rivera, You: Is <b>this<\/b> right\?/)).toBeVisible();

  const teachers = await open(teacher, 'messages/new');
  await expect(button(teachers, /Ben Okafor/)).toBeVisible();
  await button(teachers, /Ana Ruiz.*Biology 2B/).click();
  await expect(text(teachers, /^Is <b>this<\/b> right/)).toBeVisible();
});

test('unread badges count on the thread and the tab, and clear on every device', async ({
  school,
  open,
}) => {
  const { teacher, student, say } = await conversationIn(school);
  const [phone, tablet] = [await open(teacher, 'messages'), await open(teacher)];
  await say(student, 'One');
  await say(student, 'Two');
  await expect(messagesTab(tablet)).toHaveAccessibleName('Messages, 2 new');
  await expectAccessible(phone);

  await button(phone, /^Ana Ruiz, 2 unread messages, Two/).click();
  await expect(messagesTab(tablet)).toHaveAccessibleName('Messages');
});

test('offline, a thread can be read, and what is written waits and arrives once', async ({
  school,
  open,
}) => {
  const { teacher, student, say, stored } = await conversationIn(school);
  await say(teacher, 'Bring your lab book');
  const page = await open(student, 'messages');
  await expect(messagesTab(page)).toHaveAccessibleName('Messages, 1 new');
  await goOffline(page);

  await button(page, /^Marta Rivera/).click();
  await send(page, 'I will');
  await send(page, 'And a pencil');
  await field(page, 'Message').fill('Half a thou');
  await expect(text(page, 'Sending…')).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(messagesTab(page)).toHaveAccessibleName('Messages');
  await page.reload();
  await button(page, /^Marta Rivera, Draft: Half a thou/).click();
  await expect(field(page, 'Message')).toHaveValue('Half a thou');
  await expect(text(page, 'Sending…')).toHaveCount(2);

  await goOnline(page);
  await expect(text(page, 'Sending…')).toHaveCount(0);
  const bodies = (await stored()).map(({ body }) => body);
  expect(bodies).toEqual(['Bring your lab book', 'I will', 'And a pencil']);
  await expect.poll(async () => (await stored())[0]!.readAt).not.toBeNull();
});

test('after three attempts a message is marked, and a tap sends it', async ({ school, open }) => {
  const { student, threadId, stored } = await conversationIn(school);
  const page = await open(student, `messages/${threadId}`, { serviceWorkers: 'block' });
  let attempts = 0;
  await page.route('**/threads/*/messages', (route) => {
    attempts++;
    return route.fulfill({ status: 503 });
  });
  await send(page, 'Hello?');
  await expect(button(page, 'Not sent – tap to retry')).toBeVisible();
  await expectAccessible(page);
  expect(attempts).toBe(3);

  await page.unrouteAll();
  await button(page, 'Not sent – tap to retry').click();
  await expect.poll(stored).toHaveLength(1);
  await expect(text(page, /Sending…|Not sent/)).toHaveCount(0);
  await expect(text(page, 'Hello?')).toHaveCount(1);
});

test('with no shared group left, a thread is read-only for both', async ({ school, open }) => {
  const { teacher, student, threadId, say, removeStudent } = await conversationIn(school);
  await say(teacher, 'Good luck');
  const pages = [
    await open(student, `messages/${threadId}`),
    await open(teacher, `messages/${threadId}`),
  ];
  await field(pages[0]!, 'Message').fill('Thank y');
  await removeStudent();
  for (const page of pages) {
    await expect(text(page, /^You no longer share a group/)).toBeVisible();
    await expect(text(page, 'Good luck')).toBeVisible();
    await expect(field(page, 'Message')).toBeHidden();
  }
  await expect(text(pages[0]!, 'Draft: Thank y')).toBeVisible();
});

test('a wide screen has two panes, and a long thread stays at its newest message', async ({
  school,
  open,
}) => {
  const { teacher, student, threadId, say } = await conversationIn(school);
  for (let number = 1; number <= 60; number++) {
    await say(number % 3 ? student : teacher, `Line ${number}${' and more'.repeat(number % 20)}`);
  }
  const body = { upTo: new Date().toISOString() };
  await teacher.call('markThreadRead', { params: { id: threadId }, body });
  const page = await open(teacher, 'messages', desktop);
  await expect(heading(page, 'Choose a conversation')).toBeVisible();
  await button(page, /^Ana Ruiz/).click();
  await expect(text(page, 'Line 60')).toBeInViewport();
  await expect(heading(page, 'Messages')).toBeVisible();

  await field(page, 'Message').fill('Enter sends');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Enter sends').and(page.locator('div'))).toBeInViewport();
  await say(student, 'So it does');
  await expect(text(page, 'So it does').last()).toBeInViewport();
  await expectAccessible(page);
});
