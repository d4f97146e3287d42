import { screen, waitFor } from '@testing-library/react-native';
import { openAppDevice } from '@/data';
import { newId } from '@/platform/ids';
import { fill, openApp, press, restartApp, school } from '@/testing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';

async function openWithNote() {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const pdf = await makePdf(['Cells divide']);
  const { id } = await teacher.upload(pdf, { title: 'Cells', groupIds: [group.id] });
  await openApp(student);
  await press('Download Cells');
  await screen.findByText('Downloaded');
  const account = (await openAppDevice()).store.getState().account!;
  const note = {
    page: 1,
    kind: 'note',
    passage: 'Cells divide',
    text: 'Ask about mitosis',
  } as const;
  await account.save('annotations', { id: newId(), materialId: id, ...note });
  return { student, withdraw: () => teacher.call('deleteMaterial', { params: { id } }) };
}

async function removeDownload() {
  await press('More options for Cells');
  await press('Remove download');
  await press('Remove');
  await screen.findByText('1 material · 0 on this device');
}

test('the notes of a removed download are in its menu', async () => {
  await openWithNote();
  await removeDownload();
  await press('More options for Cells');
  await press('Your notes');
  await screen.findByText('Ask about mitosis');
});

test('the notes of a book that is gone stay in the Library and its search, until they are deleted', async () => {
  const { student, withdraw } = await openWithNote();
  await withdraw();
  await screen.findByText('No longer shared');
  await removeDownload();

  await restartApp();
  await press('Search inside your books');
  await fill('Search all downloaded books', 'MITOSIS');
  await press(/Page 1.*mitosis/);
  await screen.findByRole('heading', { name: 'Your notes' });
  await press('Back');
  await press('Back');
  await press(/^Only your notes are left Cells 1 note/);
  await screen.findByText('Ask about mitosis');
  expect(screen.getByText('Cells divide')).toBeOnTheScreen();

  await press('Delete these notes');
  await press('Delete');
  await screen.findByText('No materials yet');
  await waitFor(async () => {
    const { annotations = [] } = await student.call('getChanges');
    expect(annotations.filter(({ deleted }) => !deleted)).toEqual([]);
  });
});
