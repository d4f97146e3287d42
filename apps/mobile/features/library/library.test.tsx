import { screen, waitFor } from '@testing-library/react-native';
import { choose, fill, openApp, press, restartApp, school, setOnline } from '@/testing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';

async function openLibrary() {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const pdf = await makePdf(['One page']);
  const groupIds: string[] = [];
  for (const [subject, title] of [
    ['Biology', 'Cells'],
    ['History', 'Sources'],
  ]) {
    const { id } = await school.group(teacher, [student], { name: `${subject} 2B` });
    await teacher.upload(pdf, { title, subject, groupIds: [id] });
    groupIds.push(id);
  }
  await openApp(student);
  const share = (title: string, subject: string) =>
    teacher.upload(pdf, { title, subject, groupIds });
  return { student, share };
}

const expectGone = (words: string) => waitFor(() => expect(screen.queryByText(words)).toBeNull());

async function saveSubject(name: string) {
  await fill('Name', name);
  await press('Save');
}

test('a new student is invited to join a group', async () => {
  await openApp(await school.student());
  await screen.findByText('Join a group to receive materials');
  expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload Material' })).toBeNull();
});

test('the library is filtered by subject and group', async () => {
  await openLibrary();
  await choose('Filter by group', /History 2B/);
  await expectGone('Cells');
  await choose('Filter by subject', 'Biology');
  await press('Show everything');
  await screen.findByText('Cells');
});

test('a subject and a move made offline survive a restart, and sync', async () => {
  const { student } = await openLibrary();
  setOnline(false);
  await press('Add subject');
  await press('Violet', 'radio');
  await saveSubject('Exams');
  await screen.findByRole('heading', { name: 'Exams' });
  await press('More options for Cells');
  await press('Move to another subject');
  await choose('Subject', 'Exams');
  await press('Move');
  await screen.findByText('Moved to Exams');

  await restartApp();
  await screen.findByRole('heading', { name: 'Exams' });
  expect(screen.queryByRole('heading', { name: 'Biology' })).toBeNull();
  setOnline(true);
  await waitFor(async () => {
    const { subjects, placements } = await student.call('getChanges');
    expect(subjects).toMatchObject([{ name: 'Exams', color: '#9b7bf5' }]);
    expect(placements).toMatchObject([{ subjectId: subjects[0].id }]);
  });
});

test('a renamed subject keeps its materials and gets later ones, and deleting it sends them back', async () => {
  const { share } = await openLibrary();
  await press('More options for Biology');
  await press('Edit subject');
  await saveSubject('history');
  await screen.findByText('You already have a subject with this name');
  await saveSubject('Life science');
  await expectGone('Biology');
  await share('Genes', 'Biology');
  await screen.findByText('Genes');
  expect(screen.queryByText('Biology')).toBeNull();

  await press('Add subject');
  await saveSubject(' LIFE  science');
  await screen.findByText('You already have a subject with this name');
  await press('Cancel');
  await press('Discard');

  await press('More options for Life science');
  await press('Delete subject');
  await press('Delete');
  await screen.findByRole('heading', { name: 'Biology' });
});
