import { act, screen, waitFor } from '@testing-library/react-native';
import { willPick } from 'expo-document-picker';
import { stallUploads } from 'expo-file-system';
import { fill, holdReply, loseReply, openApp, press, restartApp, school } from '@/testing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';

async function pick(name: string, content: Uint8Array) {
  willPick(name, content);
  await press(/Choose (a|another) PDF/);
  await screen.findByText(name);
}

async function startUpload() {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const [path, pdf] = [`upload?groupId=${group.id}`, await makePdf(['Cells'])];
  await openApp(teacher, path);
  await pick('Cells.pdf', pdf);
  const shared = async () => (await student.call('listLibrary')).items.map((item) => item.material);
  return { path, pdf, shared };
}

test('leaving stops an upload until its last byte, and is closed off from then', async () => {
  const { path, pdf, shared } = await startUpload();
  let resume = stallUploads();
  await press('Upload');
  await screen.findByText('Uploading 0%');
  await press('Back');
  await press('Discard');
  await screen.findByText('No materials yet');
  resume();

  await restartApp(path);
  expect(await shared()).toEqual([]);
  await pick('Cells.pdf', pdf);
  resume = stallUploads();
  const held = holdReply('POST /materials');
  await press('Upload');
  await press('Back');
  await screen.findByText('Discard your changes?');
  resume();
  const reply = await act(() => held);
  await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
  await press('Back');
  await screen.findByText(/can’t be stopped/);
  reply.deliver();
  await screen.findByText('“Cells” uploaded');
  expect(await shared()).toHaveLength(1);
});

test('Replace cannot be cancelled while the server checks the file', async () => {
  const teacher = await school.teacher();
  await teacher.upload(await makePdf(['First']), { title: 'Cells' });
  await openApp(teacher);
  await press('More options for Cells');
  await press('Replace the file');
  await pick('second.pdf', await makePdf(['Second']));
  const held = holdReply('PUT /materials');
  await press('Replace');
  const reply = await act(() => held);
  await press('Cancel');
  await screen.findByText(/can’t be stopped/);
  reply.lose();
  await screen.findByText(/did arrive/);
});

test('after a lost reply, a retry corrects the one material, file and all', async () => {
  const { shared } = await startUpload();
  loseReply('POST /materials');
  await press('Upload');
  await screen.findByText(/“Cells” did arrive/);
  await pick('Other.pdf', await makePdf(['Cells', 'Tissues']));
  await fill('Title', 'Tissues');
  await press('Upload');
  await screen.findByText('“Tissues” uploaded');
  expect(await shared()).toMatchObject([{ title: 'Tissues', pageCount: 2 }]);
});

test('an upload that is repeated by hand after a restart makes no second copy', async () => {
  const { path, pdf, shared } = await startUpload();
  loseReply('POST /materials');
  await press('Upload');
  await screen.findByText('No connection');
  await restartApp(path);
  await pick('Cells.pdf', pdf);
  await press('Upload');
  await screen.findByText('“Cells” uploaded');
  expect(await shared()).toMatchObject([{ title: 'Cells', version: 1 }]);
});
