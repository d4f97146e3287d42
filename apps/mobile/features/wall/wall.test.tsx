import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import {
  caughtUp,
  fill,
  openApp,
  openTab,
  press,
  restartApp,
  school,
  setOnline,
  type Person,
} from '@/testing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';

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
  await press('1 comment, 1 new');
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

async function postOnTwoWalls() {
  const teacher = await school.teacher();
  const groups = [await school.group(teacher), await school.group(teacher)];
  const body = { body: 'Read chapter 3', groupIds: groups.map(({ id }) => id) };
  const { items: posts } = await teacher.call('createPost', { body });
  const saved = () =>
    Promise.all(posts.map(({ id }) => teacher.call('getPost', { params: { id } })));
  return { teacher, posts, saved, editPath: `posts/${posts[0]!.id}/edit` };
}

test.each([false, true])(
  'a text edit keeps a PDF attached elsewhere (after a restart: %s)',
  async (restarts) => {
    const { teacher, posts, saved, editPath } = await postOnTwoWalls();
    await openApp(teacher, editPath);
    await fill('Post text', 'Read chapter 4');
    const materialIds = [(await teacher.upload(await makePdf(['Cells']))).id];
    await teacher.call('updatePost', { params: { id: posts[0]!.id }, body: { materialIds } });
    await caughtUp();
    if (restarts) await restartApp(editPath);
    await screen.findByDisplayValue('Read chapter 4');
    await press('Save');
    await waitFor(async () =>
      expect(await saved()).toMatchObject([
        { body: 'Read chapter 4', materialIds },
        { body: 'Read chapter 3' },
      ]),
    );
  },
);

test('"All groups" gives a copy that was edited alone what the form shows', async () => {
  const { teacher, posts, saved, editPath } = await postOnTwoWalls();
  await teacher.call('updatePost', { params: { id: posts[1]!.id }, body: { body: 'Chapter 5' } });
  await openApp(teacher, editPath);
  await press('All 2 groups', 'radio');
  await press('Save');
  await waitFor(async () => expect((await saved())[1]!.body).toBe('Read chapter 3'));
});

test('renaming a group keeps a term that was changed elsewhere meanwhile', async () => {
  const { teacher, group } = await classWithPost();
  await openApp(teacher, `group-form?groupId=${group.id}`);
  await fill('Name', 'Biology 3B');
  await teacher.call('updateGroup', { params: { id: group.id }, body: { term: 'Autumn' } });
  await caughtUp();
  await press('Save');
  await waitFor(async () =>
    expect((await teacher.call('listGroups')).items).toMatchObject([
      { name: 'Biology 3B', term: 'Autumn' },
    ]),
  );
});

test.each(['wall', 'post'])('a link to an archived %s fetches its group', async (target) => {
  const { teacher, student, group, params } = await classWithPost();
  await teacher.call('updateGroup', { params: { id: group.id }, body: { archived: true } });
  await openApp(student);
  await setOnline(false);
  await restartApp(target === 'wall' ? `groups/${group.id}` : `posts/${params.id}`);
  await screen.findByText('Waiting for a connection');
  await setOnline(true);
  await screen.findByText('Read chapter 3');
});
