import { act, screen, waitFor } from '@testing-library/react-native';
import { willPick } from 'expo-document-picker';
import { stallUploads } from 'expo-file-system';
import { openAppDevice } from '@/data';
import {
  fill,
  loseReply,
  openApp,
  openTab,
  pickDateTime,
  press,
  restartApp,
  school,
} from '@/testing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';
import { draftQuote } from './drafts';

const DAY = 24 * 60 * 60 * 1000;
const inDays = (days: number) => new Date(Date.now() + days * DAY).toISOString();

async function twoGroups() {
  const teacher = await school.teacher();
  const first = await school.group(teacher);
  const second = await school.group(teacher, [], { name: 'Biology 2A' });
  const wall = async (group = first) => (await teacher.call('listPosts', { params: group })).items;
  return { teacher, first, second, wall };
}

test('"All groups" outlasts a restart, and gives every copy the time that the form shows', async () => {
  const { teacher, first, second, wall } = await twoGroups();
  const groupIds = [first.id, second.id];
  const post = await teacher.post(first, 'Quiz', { groupIds, scheduledFor: inDays(1) });
  await teacher.call('updatePost', { params: post, body: { scheduledFor: inDays(3) } });
  await openApp(teacher, `posts/${post.id}/edit`);
  await fill('Post text', 'Exam');
  await press('All 2 groups', 'radio');

  await restartApp(`posts/${post.id}/edit`);
  await screen.findByRole('radio', { name: 'All 2 groups', checked: true });
  await press('Save');
  await screen.findByRole('heading', { name: 'Library' });
  const [{ scheduledFor }] = await wall();
  expect(scheduledFor! > inDays(2)).toBe(true);
  expect(await wall(second)).toMatchObject([{ body: 'Exam', scheduledFor }]);
});

test('a post that comes due during its edit says so, and leaves the other copy scheduled', async () => {
  const { teacher, first, second, wall } = await twoGroups();
  const groupIds = [first.id, second.id];
  const post = await teacher.post(first, 'Quiz', { groupIds, scheduledFor: inDays(1) });
  await openApp(teacher, `posts/${post.id}/edit`);
  await fill('Post text', 'Exam');
  await pickDateTime('Date', inDays(3).slice(0, 10));
  await teacher.call('updatePost', { params: post, body: { scheduledFor: null } });
  await screen.findByText(/already posted/);

  await press('All 2 groups', 'radio');
  await press('Save');
  await screen.findByRole('heading', { name: 'Library' });
  expect(await wall(second)).toMatchObject([{ body: 'Exam', scheduledFor: post.scheduledFor }]);
});

test('a post that went out unanswered is not then called scheduled', async () => {
  const { teacher, first, wall } = await twoGroups();
  await openApp(teacher, `groups/${first.id}`);
  await press('Write a post');
  await fill('Post text', 'Quiz');
  loseReply('POST /posts');
  await press('Post');
  await screen.findByText('No connection');
  await press('Schedule for later', 'switch');
  await press('Schedule');
  await screen.findByText(/Already posted in Biology 2B/);
  expect(await wall()).toMatchObject([{ body: 'Quiz', scheduledFor: null }]);
});

test('Back asks before it drops an upload', async () => {
  const { teacher, first } = await twoGroups();
  await openApp(teacher, `groups/${first.id}`);
  await press('Write a post');
  const resume = stallUploads();
  willPick('Cells.pdf', await makePdf(['Cells']));
  await press('Upload a PDF');
  await screen.findByText('Uploading 0%');
  await press('Back');
  await press('Keep uploading');
  resume();
  await screen.findByRole('button', { name: 'Remove Cells' });
});

test('a post that was begun in a book waits on the wall after a restart', async () => {
  const { teacher, first } = await twoGroups();
  const book = await teacher.upload(await makePdf(['Cells divide']));
  await openApp(teacher);
  const { account } = (await openAppDevice()).store.getState();
  const quote = { materialId: book.id, version: 1, page: 1, text: 'Cells divide', rects: [] };
  await act(() => draftQuote(account!, quote, [first.id]));

  await restartApp(`groups/${first.id}`);
  await press('Finish the post begun in a book');
  await fill('Post text', 'Learn this');
  await press('Post');
  await screen.findByText('Posted');
  expect(screen.queryByText('Draft')).toBeNull();
});

test('restoring a group asks about its overdue posts, which can be deleted first', async () => {
  const { teacher, first, wall } = await twoGroups();
  const scheduledFor = inDays(1);
  await teacher.post(first, 'Quiz', { scheduledFor });
  await teacher.call('updateGroup', { params: first, body: { archived: true } });
  await openApp(teacher, `groups/${first.id}`);
  await screen.findByText('1 scheduled');
  const { account } = (await openAppDevice()).store.getState();
  jest.spyOn(account!.clock, 'now').mockReturnValue(new Date(inDays(2)));

  await press('Group details');
  await press('Restore group');
  await screen.findByText('A scheduled post is overdue');
  await press('Review scheduled posts');
  await press('Post options');
  await press('Delete post');
  await press('Delete');
  await waitFor(async () => expect(await wall()).toEqual([]));
  expect((await teacher.call('listGroups')).items).toContainEqual(
    expect.objectContaining({ id: first.id, archived: true }),
  );
});

test.each([
  ['leaving', () => press('Back').then(() => press('Back'))],
  ['a restart', () => restartApp()],
])('a question that was only looked at is not answered after %s', async (_, leave) => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const post = await teacher.post(await school.group(teacher, [student]), 'Read');
  await student.comment(post, 'Which page?', { kind: 'question' });
  await openApp(teacher, 'questions');
  await press(/Which page\?/);
  await screen.findByText(/Replying to/);
  await leave();

  await openTab('Groups');
  await press(/Biology 2B/);
  await press(/^1 comment/);
  await screen.findByText('Which page?');
  expect(screen.queryByText(/Replying to/)).toBeNull();
});
