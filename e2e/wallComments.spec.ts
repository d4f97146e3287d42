import {
  button,
  desktop,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  heading,
  test as base,
  text,
  type Person,
} from './fixtures';
import { act, article, box, comment, commentsOf, publish, send } from './wallActions';
import type { Group, Post } from '@textbook/contract';

interface Class {
  marta: Person;
  ana: Person;
  ben: Person;
  group: Group;
  post: Post;
  thread: string;
}

const test = base.extend<{ given: Class }>({
  async given({ school }, use) {
    const marta = await school.teacher();
    const [ana, ben] = [await school.student(), await school.student('Ben Cole')];
    const group = await school.group(marta, [ana, ben]);
    const post = await publish(marta, [group], 'Read chapter 3');
    await use({ marta, ana, ben, group, post, thread: `posts/${post.id}` });
  },
});

test('Acceptance 8: Comments', async ({ given: { marta, ana, ben, group }, open }) => {
  const wall = `groups/${group.id}`;
  const [teacher, student, classmate] = [
    await open(marta, wall),
    await open(ana, wall),
    await open(ben, wall),
  ];
  await button(student, 'Comment').click();
  await send(student, 'This is boring');
  for (const page of [teacher, classmate]) {
    await button(page, '1 comment, 1 new').click();
    await expect(article(page, 'This is boring')).toContainText('Ana Ruiz');
  }
  await expectAccessible(classmate);
  await button(classmate, /^Options for/).click();
  await expect(button(classmate, 'Copy text')).toBeVisible();
  await expect(button(classmate, 'Delete comment')).toBeHidden();
  await button(classmate, 'Close').click();

  await act(teacher, 'This is boring', 'Delete comment');
  await button(teacher, 'Delete').click();
  for (const page of [teacher, student, classmate]) {
    await expect(text(page, '0 comments')).toBeVisible();
    await expect(text(page, 'This is boring')).toBeHidden();
  }
});

test('a deleted comment leaves a device that was offline, and its replies stay', async ({
  given,
  open,
}) => {
  const { marta, ana, ben, post, thread } = given;
  const { id } = await comment(ana, post, 'Posted by mistake');
  await comment(marta, post, 'It happens', { parentId: id });
  const classmate = await open(ben, thread);
  await expect(text(article(classmate, 'It happens'), 'Teacher')).toBeVisible();
  await goOffline(classmate);

  const student = await open(ana, thread);
  await act(student, 'Posted by mistake', 'Delete comment');
  await button(student, 'Delete').click();
  await expect(text(student, 'This comment was deleted')).toBeVisible();
  await goOnline(classmate);
  await expect(text(classmate, '1 comment')).toBeVisible();
  await expect(text(classmate, 'Posted by mistake')).toBeHidden();
  await expect(article(classmate, 'It happens')).toBeVisible();
});

test('a question is open until it is answered, endorsed or closed', async ({
  given,
  school,
  open,
}) => {
  const { marta, ana, ben, post, thread } = given;
  const elsewhere = await publish(
    marta,
    [await school.group(marta, [ben], { name: 'Physics' })],
    'Forces',
  );
  await comment(ben, elsewhere, 'What is a newton?', { kind: 'question' });
  const student = await open(ana, thread);
  await student.getByRole('radio', { name: 'Question' }).click();
  await send(student, 'Why are leaves green?', 'Ask a question');
  const question = article(student, 'Why are leaves green?');
  await expect(question).toContainText('Open question');

  const teacher = await open(marta, 'groups', desktop);
  await expect(teacher.getByRole('tab', { name: 'Groups, 2 new' })).toBeVisible();
  await button(teacher, /^Open questions/).click();
  await expect(button(teacher, /What is a newton/)).toContainText('Physics');
  const listed = button(teacher, /Why are leaves green/);
  await listed.click();
  await expectAccessible(teacher);
  await box(teacher, 'Write an answer').fill('They reflect green light');
  await teacher.keyboard.press('Enter');
  await expect(question).toContainText('Answered');
  await expect(listed).toBeHidden();

  await act(student, 'Why are leaves', 'Reopen my question');
  await expect(listed).toBeVisible();
  const { items } = await ben.call('listComments', { params: { id: post.id } });
  await comment(ben, post, 'Chlorophyll takes the rest', { parentId: items[0].id });
  await act(teacher, 'Chlorophyll takes', 'Endorse as the answer');
  await expect(article(student, 'Chlorophyll takes')).toContainText('Endorsed by the teacher');
  await expect(listed).toBeHidden();

  await act(student, 'Why are leaves', 'Reopen my question');
  await expect(listed).toBeVisible();
  await act(student, 'Why are leaves', 'Close my question');
  await expect(question).toContainText('Question closed');
  await expect(listed).toBeHidden();
});

test('drafts and queued comments survive a restart, and arrive once, in order', async ({
  given,
  open,
}) => {
  const { ana, ben, post, thread } = given;
  await comment(ben, post, 'Who has the book?');
  const page = await open(ana, thread);
  await expect(article(page, 'Who has the book?')).toBeVisible();
  await goOffline(page);
  await box(page, 'Add a comment').fill('a'.repeat(1002));
  await expect(text(page, '2 characters too long')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  for (const words of ['One', 'Two', 'Three']) await send(page, words);
  await box(page, 'Add a comment').fill('Half a thought');
  await button(page, 'Reply').click();
  await box(page, 'Write a reply').fill('I have it');
  await page.reload();
  await expect(box(page, 'Write a reply')).toHaveValue('I have it');
  await expect(text(page, 'Sending…')).toHaveCount(3);
  await button(page, 'Cancel reply').click();
  await expect(box(page, 'Add a comment')).toHaveValue('Half a thought');
  await button(page, 'Finish your reply').click();
  await button(page, 'Send').click();

  await goOnline(page);
  await expect(text(page, 'Sending…')).toHaveCount(0);
  expect(await commentsOf(ben, post)).toEqual([
    'Who has the book?',
    'One',
    'Two',
    'Three',
    'I have it',
  ]);
});

test('a thread follows new comments until its reader scrolls back', async ({ given, open }) => {
  const { ana, ben, post, thread } = given;
  const page = await open(ana, thread);
  await expect(article(page, 'Read chapter 3')).toBeVisible();
  for (let count = 1; count <= 12; count++) {
    await comment(ben, post, `Idea ${count}.`);
    await expect(text(page, `Idea ${count}.`)).toBeInViewport();
    await expect(button(article(page, `Idea ${count}.`), 'Reply')).toBeInViewport({ ratio: 0.8 });
  }
  await article(page, 'Idea 12.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(article(page, 'Read chapter 3')).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await comment(ben, post, 'One more');
  await expect(text(page, '13 comments')).toBeInViewport();
});

test('three failed attempts mark a comment', async ({ given: { ana, post, thread }, open }) => {
  const page = await open(ana, thread, { serviceWorkers: 'block' });
  let attempts = 0;
  await page.route('**/posts/*/comments', (route) => (attempts++, route.abort()));
  await send(page, 'Anyone there?');
  await expect(button(page, 'Not sent – tap to retry')).toBeVisible();
  expect(attempts).toBe(3);
  await page.unrouteAll();
  await button(page, 'Not sent – tap to retry').click();
  await expect(text(page, '1 comment')).toBeVisible();
  expect(await commentsOf(ana, post)).toEqual(['Anyone there?']);
});

test('a comment that fails after its author left the thread is pointed out', async ({
  given: { ana, group, post },
  open,
}) => {
  const page = await open(ana, 'groups', { serviceWorkers: 'block' });
  await page.route('**/posts/*/comments', (route) => route.abort());
  await button(page, new RegExp(group.name)).click();
  await button(page, 'Comment').click();
  await send(page, 'Anyone there?');
  await button(page, 'Back').click();
  await expect(text(page, '1 comment was not sent')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Groups')).toBeVisible();

  await button(page, 'Show').click();
  await expect(button(page, 'Not sent – tap to retry')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Not sent – tap to retry').click();
  await expect.poll(() => commentsOf(ana, post)).toEqual(['Anyone there?']);
  await button(page, 'Back').click();
  await expect(heading(page, 'Groups')).toBeVisible();
  await expect(text(page, '1 comment was not sent')).toBeHidden();
});

test('a comment that waits for a connection can be taken back', async ({ given, open }) => {
  const page = await open(given.ana, given.thread);
  await expect(article(page, 'Read chapter 3')).toBeVisible();
  await goOffline(page);
  for (const words of ['Wrong class', 'Right class']) await send(page, words);
  await act(page, 'Wrong class', 'Delete comment');
  await button(page, 'Delete').click();
  await expect(text(page, 'Wrong class')).toBeHidden();
  await send(page, 'And another thing');

  await goOnline(page);
  await expect(text(page, 'Sending…')).toHaveCount(0);
  expect(await commentsOf(given.ben, given.post)).toEqual(['Right class', 'And another thing']);
  await expect(text(page, '2 comments')).toBeVisible();
});

test('a reply to a reply names its author, and joins the same branch', async ({ given, open }) => {
  const { marta, ana, ben, post, thread } = given;
  const { id } = await comment(marta, post, 'Any questions?');
  await comment(ben, post, 'Which pages?', { parentId: id });
  const page = await open(ana, thread);
  await button(article(page, 'Which pages?'), 'Reply').click();
  await expect(text(page, 'Replying to Ben Cole')).toBeVisible();
  await send(page, 'Twelve to fifteen', 'Write a reply');
  await expect(text(page, '3 comments')).toBeVisible();
  const { items } = await ben.call('listComments', { params: post });
  expect(items.map(({ parentId }) => parentId)).toEqual([null, id, id]);
});

test('a refusal says why and keeps the text', async ({ given, open }) => {
  const { marta, ana, group, post, thread } = given;
  await comment(ana, post, 'First!');
  const [teacher, student] = [await open(marta, thread), await open(ana, thread)];
  async function sendUnaware(words: string, meanwhile: () => Promise<unknown>) {
    await expect(box(student, 'Add a comment')).toBeVisible();
    await goOffline(student);
    await send(student, words);
    await meanwhile();
    await goOnline(student);
  }

  await sendUnaware('Too late', async () => {
    await act(teacher, 'Read chapter 3', 'Close comments');
    await expect(teacher.getByLabel(/Comments closed/)).toBeVisible();
  });
  await expect(article(student, 'Too late')).toContainText(
    'Not sent: Comments on this post are closed',
  );
  await button(student, 'Edit').click();
  await expect(box(student, 'Add a comment')).toHaveValue('Too late');
  await act(teacher, 'Read chapter 3', 'Open comments');
  await expect(text(student, 'Comments on this post are closed')).toBeHidden();

  await sendUnaware('Hear me out', async () => {
    await act(teacher, 'First!', 'Mute Ana Ruiz');
    await expect(text(teacher, /can read the wall but not comment/)).toBeVisible();
  });
  await expect(article(student, 'Hear me out')).toContainText(
    'Not sent: Your teacher has muted you',
  );
  await act(teacher, 'First!', 'Unmute Ana Ruiz');
  await expect(box(student, 'Add a comment')).toBeVisible();
  await button(student, 'Retry').click();
  await expect(article(teacher, 'Hear me out')).toBeVisible();

  await sendUnaware('A long answer', () => marta.call('deletePost', { params: { id: post.id } }));
  await expect(heading(student, 'This post is no longer available')).toBeVisible();
  await expect(text(student, 'Not sent: This post was deleted')).toBeVisible();
  await student.goto(`groups/${group.id}`);
  await expect(text(student, 'A long answer')).toBeVisible();
  await button(student, 'Discard').click();
  await button(student.getByRole('dialog'), 'Discard').click();
  await expect(text(student, 'A long answer')).toBeHidden();
});

test('a reply begun under a deleted comment moves to the main box', async ({ given, open }) => {
  const { id } = await comment(given.ben, given.post, 'Which pages?');
  const page = await open(given.ana, given.thread);
  await button(page, 'Reply').click();
  await box(page, 'Write a reply').fill('Twelve to fifteen');
  await given.ben.call('deleteComment', { params: { id } });
  await expect(text(page, 'This comment was deleted')).toBeVisible();
  await button(page, 'Cancel reply').click();
  await expect(box(page, 'Add a comment')).toHaveValue('Twelve to fifteen');
});
