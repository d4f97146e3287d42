import { screen, waitFor } from '@testing-library/react-native';
import { willPick } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { caughtUp, fill, openApp, press, school, setServerReachable } from '@/testing';
import { makeLockedPdf, makePdf } from '../../../../packages/book-extract/src/testing/pdfs';

const pickedCopies = () => new Directory(Paths.cache, 'DocumentPicker').list();

async function pick(name: string, content: Uint8Array | string) {
  willPick(name, content);
  await press(/Choose (a|another) PDF/);
}

test('Acceptance 3: Share a material', async () => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  await school.group(teacher, [student]);
  await openApp(teacher);
  await press('Upload Material');
  await pick('Células.pdf', await makePdf(Array(40).fill('Cells')));
  await screen.findByDisplayValue('Células');
  await press(/Biology 2B/, 'checkbox');

  setServerReachable(false);
  await press('Upload');
  await screen.findByText('No connection');
  setServerReachable(true);
  await press('Upload');
  await screen.findByText('Not downloaded');

  expect((await student.call('listLibrary')).items).toMatchObject([
    { material: { title: 'Células', subject: 'Biology', pageCount: 40 } },
  ]);
  expect(pickedCopies()).toEqual([]);
});

test('a refusal gives its cause, and a typed title is kept', async () => {
  await openApp(await school.teacher(), 'upload');
  await fill('Title', 'My notes');
  await fill('Subject', 'Biology');
  await pick('essay.pdf', 'A renamed Word file');
  await screen.findByText('This file is not a PDF');
  expect(pickedCopies()).toEqual([]);

  await pick('locked.pdf', await makeLockedPdf());
  await screen.findByText('locked.pdf');
  await press('Upload');
  await screen.findByText(/needs a password/);
  expect(screen.getByDisplayValue('My notes')).toBeOnTheScreen();
});

test('the suggested subject follows the groups ticked, until one is typed', async () => {
  const teacher = await school.teacher();
  await school.group(teacher);
  await school.group(teacher, [], { name: 'History 1A', subject: 'History' });
  await openApp(teacher, 'upload');
  await press(/Biology 2B/, 'checkbox');
  await press(/History 1A/, 'checkbox');
  await press(/Biology 2B/, 'checkbox');
  await screen.findByDisplayValue('History');

  await fill('Subject', 'Exams');
  await press(/History 1A/, 'checkbox');
  await press(/Biology 2B/, 'checkbox');
  expect(screen.getByDisplayValue('Exams')).toBeOnTheScreen();
});

test('a teacher shares, replaces and deletes a private material', async () => {
  const teacher = await school.teacher();
  const group = await school.group(teacher);
  const { id } = await teacher.upload(await makePdf(['First']), { title: 'Cells' });
  await openApp(teacher);
  await screen.findByText('Only you');

  await press('More options for Cells');
  await press('Edit or share');
  await fill('Subject', 'Science');
  await press(/Biology 2B/, 'checkbox');
  await press('Save');
  await screen.findByRole('heading', { name: 'Science' });

  await press('More options for Cells');
  await press('Replace the file');
  await pick('second.pdf', await makePdf(['Second', 'edition']));
  await screen.findByText('second.pdf');
  await press('Replace');
  await screen.findByText('File replaced');
  expect(await teacher.call('getMaterial', { params: { id } })).toMatchObject({
    subject: 'Science',
    groupIds: [group.id],
    version: 2,
  });

  await press('More options for Cells');
  await press('Delete material');
  await press('Delete');
  await screen.findByText('No materials yet');
});

test('the copies that a kill during an upload left are gone at the next start', async () => {
  const left = ['DocumentPicker', 'uploads'].map((name) => {
    new Directory(Paths.cache, name).create({ idempotent: true });
    const file = new File(Paths.cache, name, 'copy');
    file.write('%PDF-');
    return file;
  });
  await openApp();
  expect(left.map(({ exists }) => exists)).toEqual([false, false]);
});

test('a student who follows a link to the upload form is not offered it', async () => {
  await openApp(await school.student(), 'upload');
  await screen.findByText('You are not allowed to do this');
});

test('ticking a group keeps a share that a post made meanwhile', async () => {
  const teacher = await school.teacher();
  const [a, b, c] = await Promise.all(
    ['A', 'B', 'C'].map((name) => school.group(teacher, [], { name: `Class ${name}` })),
  );
  const { id } = await teacher.upload(await makePdf(['Cells']), { groupIds: [a!.id] });
  await openApp(teacher, `materials/${id}/edit`);
  await press(/Class C/, 'checkbox');
  await teacher.post(b!, 'Read this', { materialIds: [id] });
  await caughtUp();
  await press('Save');
  await waitFor(async () => {
    const { groupIds } = await teacher.call('getMaterial', { params: { id } });
    expect(new Set(groupIds)).toEqual(new Set([a!.id, b!.id, c!.id]));
  });
});
