import { act, screen, waitFor } from '@testing-library/react-native';
import { willPick } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { toast } from '@/components/ui';
import { openAppDevice } from '@/data';
import { pickFiles } from '@/platform/pickFile';
import { fill, openApp, press, restartApp, school, type Person } from '@/testing';
import { shared } from '@/testing/native/expo-sharing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';
import { classWithQuiz } from '../../../../tools/testing/gradebook';

const cachedFiles = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? cachedFiles(entry) : entry.name));

async function switchTo({ email, password }: Person) {
  const device = await openAppDevice();
  await act(() => device.signOut());
  await act(() => device.signIn({ email, password }));
}

test('books, searches and drafts wait for their account, unseen by a classmate', async () => {
  const teacher = await school.teacher();
  const [ana, ben] = [await school.student(), await school.student('Ben Okafor')];
  const groupIds = [(await school.group(teacher, [ana, ben])).id];
  await teacher.upload(await makePdf(['Cells divide']), { title: 'Cells', groupIds });
  const { items } = await teacher.call('createPost', { body: { body: 'Hello', groupIds } });
  const post = `posts/${items[0]!.id}`;

  async function downloadAndOpenSearch() {
    await restartApp();
    await press('Download Cells');
    await screen.findByText('Downloaded');
    await press('Search inside your books');
    await screen.findByText('Search all your books at once');
  }

  await openApp(ana, post);
  await fill('Add a comment', 'A private thought');
  await downloadAndOpenSearch();
  await fill('Search all downloaded books', 'divide');
  await press(/Cells divide/);

  await switchTo(ben);
  await downloadAndOpenSearch();
  expect(screen.queryByText('divide')).toBeNull();
  await restartApp(post);
  expect(await screen.findByPlaceholderText('Add a comment')).toHaveDisplayValue('');

  await switchTo(ana);
  await restartApp(post);
  await screen.findByDisplayValue('A private thought');
  await restartApp('search');
  await screen.findByText('divide');
});

test('exported grades and a passing message go with their account', async () => {
  const { teacher, path } = await classWithQuiz(school, { Ana: 15 });
  await openApp(teacher, `${path}/export`);
  await press('Export xlsx');
  await waitFor(() => expect(shared).toHaveLength(1));
  expect(cachedFiles()).toHaveLength(1);
  await act(() => toast.info('Deleted “Detention”', { label: 'Undo', onPress() {} }));
  await screen.findByText(/Detention/);

  await switchTo(await school.student());
  expect(screen.queryByText(/Detention/)).toBeNull();
  expect(cachedFiles()).toEqual([]);
});

test('the copy of a file that was being uploaded at a kill goes at the next start', async () => {
  await openApp(await school.teacher());
  willPick('Exam.pdf', await makePdf(['Answers']));
  const [file] = await pickFiles('application/pdf');
  await file.firstBytes(5);
  expect(cachedFiles()).toHaveLength(1);
  await restartApp();
  expect(cachedFiles()).toEqual([]);
});
