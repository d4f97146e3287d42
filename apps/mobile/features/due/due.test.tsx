import { screen, waitFor } from '@testing-library/react-native';
import { willPick } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { unreleased } from 'expo-image-manipulator';
import { user } from 'expo-image-picker';
import { encode } from 'jpeg-js';
import { PDFDocument } from 'pdf-lib';
import { Platform } from 'react-native';
import { openAppDevice } from '@/data';
import { dayOf } from '@/locales/formats';
import {
  caughtUp,
  choose,
  fill,
  loseReply,
  openApp,
  pickDateTime,
  press,
  restartApp,
  school,
  setAppState,
  setOnline,
} from '@/testing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';
import { asFromCamera, LOCATION } from '../../../../tools/testing/photos';

const inDays = (days: number) => new Date(Date.now() + days * 24 * 60 * 60 * 1000);

test('homework for two groups has a date for each, and a retry corrects it and its assessments', async () => {
  const teacher = await school.teacher();
  const first = await school.group(teacher, [await school.student()]);
  const second = await school.group(teacher, [], { name: 'Biology 2A' });
  const columns = async (params) => (await teacher.call('getGradebook', { params })).assessments;
  const [sooner, later, latest] = [3, 5, 9].map((days) => dayOf(inDays(days)));

  await openApp(teacher, `groups/${first.id}`);
  await press('Write a post');
  await fill('Title (optional)', 'Worksheet 3');
  await fill('Post text', 'All of it');
  await press('Biology 2A', 'checkbox');
  await press('Set a due date', 'switch');
  await pickDateTime('Due date', sooner);
  await press('Different for each group', 'switch');
  await pickDateTime('Due date in Biology 2A', later);
  await press('Add to the gradebook', 'switch');
  loseReply('POST /posts');
  await press('Post to 2 groups');
  await screen.findByText('No connection');
  await fill('Maximum score', '7,5');
  await press('Post to 2 groups');
  await screen.findByRole('button', { name: '0 of 1 done' });
  expect(await columns(first)).toMatchObject([
    { title: 'Worksheet 3', date: sooner, maxScore: 7.5 },
  ]);

  await press('Post options');
  await press('Edit post');
  await pickDateTime('Due date in Biology 2B', latest);
  await press('All 2 groups', 'radio');
  await press('Save');
  await waitFor(async () => expect(await columns(first)).toMatchObject([{ date: latest }]));
  expect(await columns(second)).toMatchObject([{ date: later, maxScore: 7.5 }]);
});

test('a tick outlasts a restart offline and reaches the teacher, and the rest falls overdue', async () => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const dueAt = inDays(2).toISOString();
  const post = await teacher.post(group, 'Read chapter 2', { dueAt });
  await teacher.post(group, 'Two pages', { title: 'Essay', dueAt });
  await openApp(student, 'groups');
  await screen.findByText('2 to do');

  await setOnline(false);
  await press('Done: Read chapter 2', 'checkbox');
  await screen.findByText('1/2');
  await restartApp('groups');
  await screen.findByText('1 to do');
  await setOnline(true);
  await caughtUp();
  expect((await teacher.call('getChanges')).completions).toMatchObject([{ postId: post.id }]);

  const { account } = (await openAppDevice()).store.getState();
  await setAppState('background');
  jest.spyOn(account!.clock, 'now').mockReturnValue(inDays(3));
  await setAppState('active');
  await screen.findByText('1 overdue');

  await teacher.call('updateGroup', { params: group, body: { archived: true } });
  await screen.findByText('No current groups');
  expect(screen.getByRole('button', { name: /Biology 2B/ })).toBeOnTheScreen();
});

test('photos become one upright PDF without their location, and leave no file behind', async () => {
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const photo = (width, height) =>
    asFromCamera(encode({ width, height, data: Buffer.alloc(width * height * 4, 200) }).data);
  const teacher = await school.teacher();
  const group = await school.group(teacher);
  await openApp(teacher, `groups/${group.id}`);
  await press('Write a post');
  await fill('Post text', 'Today’s board');
  await press('Add photos');

  user.allows = false;
  await press('Camera');
  await screen.findByRole('button', { name: 'Open settings' });
  Object.assign(user, { allows: true, photos: [photo(2400, 24)] });
  await press('Camera');
  await screen.findByLabelText('Photo 1');
  user.photos = [Buffer.from('no image'), photo(40, 20)];
  await press('Gallery');
  await screen.findByText(/A photo could not be read/);
  await press('Turn photo 2');
  await fill('Name', 'Board');
  await press('Use 2 photos');
  await screen.findByRole('button', { name: 'Remove Board' });
  await press('Post');
  await screen.findByLabelText('Board');

  const [{ material }] = (await teacher.call('listLibrary')).items;
  expect(material).toMatchObject({ photos: true, groupIds: [group.id] });
  const file = await (await teacher.send('downloadFile', { params: material })).arrayBuffer();
  const pages = (await PDFDocument.load(Uint8Array.from(Buffer.from(file)))).getPages();
  expect(pages.map((page) => Math.round(page.getWidth()))).toEqual([8, 842]);
  const text = Buffer.from(file).toString('latin1');
  expect(text).toContain('/Height 2200');
  expect(text).not.toContain(LOCATION);
  const left = ['ImagePicker', 'ImageManipulator', 'made'].flatMap((name) =>
    new Directory(Paths.cache, name).list(),
  );
  expect([left, unreleased.size]).toEqual([[], 0]);
});

test('several PDFs each become a material, past a bad file and a lost reply', async () => {
  const teacher = await school.teacher();
  const group = await school.group(teacher);
  await openApp(teacher, `groups/${group.id}`);
  await press('Upload Material');
  willPick('Cells.pdf', await makePdf(['Cells']));
  willPick('Notes.pdf', 'plain text');
  willPick('Torn.pdf', '%PDF-1.7 and no more');
  willPick('Tissues.pdf', await makePdf(['Tissues']));
  await press(/^Choose a PDF/);
  await screen.findByText('Notes.pdf: This file is not a PDF');
  loseReply('POST /materials');
  await press('Upload');
  await screen.findByText(/No connection/);
  await press('Upload');
  await screen.findByText('“Tissues” uploaded');
  expect(screen.getByText(/Torn.pdf: This PDF is damaged/)).toBeOnTheScreen();
  const { items } = await teacher.call('listPosts', { params: group });
  expect(items.map(({ body }) => body)).toEqual(['Tissues', 'Cells']);
});

test('next term’s group starts from an archived one, whose homework is then reused', async () => {
  const teacher = await school.teacher();
  const old = await school.group(teacher);
  const book = await teacher.upload(await makePdf(['Cells']));
  const homework = { title: 'Worksheet', dueAt: inDays(1).toISOString(), maxScore: 20 };
  const post = await teacher.post(old, 'All of it', { ...homework, materialIds: [book.id] });
  await teacher.call('updateGroup', { params: old, body: { archived: true } });

  await openApp(teacher, 'group-form');
  await choose('Start from', /Biology 2B/);
  await fill('Term', 'Autumn');
  await screen.findByText('1 assessment');
  await press('Create group');
  await screen.findByText('No posts yet');

  await restartApp(`posts/${post.id}`);
  await press('Post options');
  await press('Reuse post');
  await press('Biology 2B', 'checkbox');
  await press('Post');
  await screen.findByText('Posted');
  const next = (await teacher.call('listGroups')).items.find(({ term }) => term === 'Autumn');
  const { items } = await teacher.call('listPosts', { params: next });
  expect(items).toMatchObject([{ title: 'Worksheet', materialIds: [book.id] }]);
  const { assessments } = await teacher.call('getGradebook', { params: next });
  expect(assessments).toMatchObject([{ id: items[0].assessmentId, maxScore: 20 }]);
});
