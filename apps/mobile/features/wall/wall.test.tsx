import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import {
  fill,
  openApp,
  openTab,
  press,
  restartApp,
  school,
  setOnline,
  type Person,
} from '@/testing';

const postsOf = async (person: Person, id: string) =>
  (await person.call('listPosts', { params: { id } })).items.map(({ body }) => body);

async function classWithPost(body = 'Read chapter 3') {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const { items } = await teacher.call('createPost', { body: { body, groupIds: [group.id] } });
  return { teacher, student, group, params: { id: items[0].id } };
}

test('Acceptance 2: a teacher creates a group and shares its code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const teacher = await school.teacher();
  await openApp(teacher, 'groups');
  await press('Create group');
  await fill('Name', 'Biology 2B');
  await fill('Subject', 'Biology');
  await fill('Term', 'Spring');
  await press('Create group');
  await press('Share code');
  const [{ joinCode }] = (await teacher.call('listGroups')).items;
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(joinCode!) });
});

test('Acceptance 2: a student joins by the code', async () => {
  const teacher = await school.teacher();
  const { joinCode } = await school.group(teacher);
  await openApp(await school.student());
  await openTab('Groups');
  await press('Join');
  await fill('Group code', '000000');
  await press('Join');
  await screen.findByText('Code not found');
  await fill('Group code', ` ${joinCode!.toLowerCase()} `);
  await press('Join');
  await press(/Biology 2B/);
  await screen.findByText('No posts yet');
  expect(screen.getByText(teacher.email)).toBeOnTheScreen();
});

test('Acceptance 7: a draft that outlives a restart goes to the chosen groups', async () => {
  const teacher = await school.teacher();
  const ids: string[] = [];
  for (const name of ['2A', '2B', '2C']) ids.push((await school.group(teacher, [], { name })).id);
  await openApp(teacher, `compose/${ids[0]}`);
  await fill('Post text', 'Quiz on Friday');
  await press('2B', 'checkbox');
  setOnline(false);
  await press('Post to 2 groups');
  await screen.findByText('No connection');

  setOnline(true);
  await restartApp(`groups/${ids[0]}`);
  await press('Write a post');
  await press('Post to 2 groups');
  await screen.findByText('Posted to 2 groups');
  const walls = await Promise.all(ids.map((id) => postsOf(teacher, id)));
  expect(walls).toEqual([['Quiz on Friday'], ['Quiz on Friday'], []]);
});

test('Acceptance 8: a teacher sees a comment arrive, and deletes it', async () => {
  const { teacher, student, group, params } = await classWithPost();
  await openApp(teacher, `groups/${group.id}`);
  await student.call('addComment', { params, body: { body: 'This is boring' } });
  await press('1 comment');
  await press('Options for Ana Ruiz’s comment');
  await press('Delete comment');
  await press('Delete');
  await screen.findByText('0 comments');
  expect(screen.queryByText('This is boring')).toBeNull();
  expect((await student.call('listComments', { params })).items).toEqual([]);
});

test('a question asked offline survives a restart, and is answered live', async () => {
  const { teacher, student, params } = await classWithPost();
  await openApp(student, `posts/${params.id}`);
  setOnline(false);
  await press('Question', 'radio');
  await fill('Ask a question', 'Why are leaves green?');
  await press('Send');
  await screen.findByText('Sending…');
  await restartApp(`posts/${params.id}`);
  await screen.findByText('Sending…');

  setOnline(true);
  await screen.findByText('1 comment');
  const { items } = await teacher.call('listComments', { params });
  expect(items).toMatchObject([{ body: 'Why are leaves green?', questionState: 'open' }]);
  await teacher.call('addComment', {
    params,
    body: { body: 'Chlorophyll', parentId: items[0].id },
  });
  await screen.findByText('Answered');
  await screen.findByText('Teacher');
});

test('a teacher answers from the list of open questions', async () => {
  const { teacher, student, params } = await classWithPost();
  await student.call('addComment', { params, body: { body: 'Which pages?', kind: 'question' } });
  await openApp(teacher);
  await press('Groups, 1 new', 'tab');
  await press(/^Open questions/);
  await press(/Which pages/);
  await fill('Write an answer', '14 to 18');
  await press('Send');
  await screen.findByText('Answered');
  await press('Back');
  await screen.findByText('No open questions');
});

test('a post on screen counts as seen, and its link opens in the browser', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { teacher, student, group, params } = await classWithPost('See www.example.org/cells.');
  await openApp(student, `groups/${group.id}`);
  await press('www.example.org/cells', 'link');
  expect(openURL).toHaveBeenCalledWith('https://www.example.org/cells');
  await waitFor(async () =>
    expect((await teacher.call('getPostReaders', { params })).seen).toEqual([student.id]),
  );
});
