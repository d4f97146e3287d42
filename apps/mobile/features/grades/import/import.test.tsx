import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTable, englishLabels, exportOffice } from '@textbook/gradebook';
import { setStringAsync } from 'expo-clipboard';
import { Dimensions } from 'react-native';
import { caughtUp, choose, fill, loseReply, openApp, press, school, setOnline } from '@/testing';
import { willPick } from '@/testing/native/expo-document-picker';
import { classWithQuiz } from '../../../../../tools/testing/gradebook';

// Beside Node's Buffer, which phones lack, the decoder would take Expo's TextDecoder for a whole one.
beforeAll(async () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  await import('@exodus/bytes/encoding-lite.js').finally(() => (globalThis.Buffer = Buffer));
});

test('a CSV file is matched by hand, adds its missing assessment once, and is undone', async () => {
  const { teacher, group, path, saved } = await classWithQuiz(school, {
    'José Núñez': 3,
    'Ben Cole': null,
  });
  const gradebook = () => teacher.call('getGradebook', { params: { id: group.id } });
  await openApp(teacher, path);
  await press('Import scores');
  willPick('scan.pdf', '%PDF-1.7');
  await press('Choose a file');
  await screen.findByText(/^This is not a spreadsheet/);

  willPick(
    'notas.csv',
    Buffer.from('Alumno;Cells;Tarea 1\r\nNúñez, José;7,5;4\r\nBenjamin Cole;12;NE', 'latin1'),
  );
  await press('Choose a file');
  await screen.findByText('Replaces 3');
  await press('Accept the similar name');
  await press('Add it as an assessment');
  await fill('Out of: Tarea 1', '5');
  await press('Add');
  loseReply(`POST /groups/${group.id}/assessments`);
  await press('Import 4 marks');
  await screen.findByText(/^No connection/);
  await press('Import 4 marks');
  await screen.findByText('4 marks imported');
  await caughtUp();
  expect(await saved()).toEqual({ 'José Núñez': 7.5, 'Ben Cole': 12 });
  expect((await gradebook()).assessments).toContainEqual(
    expect.objectContaining({ title: 'Tarea 1', kind: 'homework', maxScore: 5 }),
  );
  expect((await gradebook()).assessments).toHaveLength(2);

  await press('Undo');
  await screen.findByText('The import is undone');
  await caughtUp();
  expect(await saved()).toEqual({ 'José Núñez': 3, 'Ben Cole': null });
  expect((await gradebook()).assessments).toHaveLength(1);
});

test('offline, an xlsx and a bare column are imported into one assessment', async () => {
  const { teacher, group, scoresPath, saved } = await classWithQuiz(school, {
    Ana: null,
    Ben: null,
  });
  const gradebook = await teacher.call('getGradebook', { params: { id: group.id } });
  const grades = [
    {
      assessmentId: gradebook.assessments[0].id,
      studentId: gradebook.students[0].id,
      score: 9,
      comment: 'Neat',
    },
  ];
  const table = buildTable({ ...gradebook, grades }, { locale: 'en', order: 'first' });
  const options = {
    content: 'table',
    includeComments: true,
    paper: 'a4',
    date: '2027-01-06',
    locale: 'en',
    labels: englishLabels,
  };
  willPick('grades.xlsx', (await exportOffice(table, 'xlsx', options)).bytes);
  await openApp(teacher, scoresPath);
  await screen.findByLabelText('Score for Ana');
  await setOnline(false);

  await press('More options');
  await press('Import scores');
  await press('Choose a file');
  await press('Import 2 marks');
  await screen.findByText('Neat');

  await setStringAsync('50\n75');
  await press('More options');
  await press('Import scores');
  await press('Paste from clipboard');
  await press('Match in the order of my list');
  await press('Say what it is');
  await choose('Its figures are', 'Percents');
  await press('Done');
  await press('Import 2 marks');
  await screen.findByDisplayValue('15');
  await setOnline(true);
  await caughtUp();
  expect(await saved()).toEqual({ Ana: 10, Ben: 15 });
});

test('on a tablet, Next saves a cell of the table and moves down', async () => {
  const { teacher, path, saved } = await classWithQuiz(school, { Ana: 3, Ben: 4 });
  await openApp(teacher, path);
  const window = { ...Dimensions.get('window'), width: 1180, height: 820 };
  await act(() => Dimensions.set({ window }));
  await press('Table', 'radio');
  await press('Ana, Cells: 3');
  await fill('Score for Ana in Cells', '12 L');
  await fireEvent(screen.getByLabelText('Score for Ana in Cells'), 'submitEditing');
  await fill('Score for Ben in Cells', 'nh');
  await fireEvent(screen.getByLabelText('Score for Ben in Cells'), 'blur');
  await waitFor(async () => expect(await saved()).toEqual({ Ana: 12, Ben: 0 }));
  await screen.findByLabelText('Ana, Cells: 12 L');
});
