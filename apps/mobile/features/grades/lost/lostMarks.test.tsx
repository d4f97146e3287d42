import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readPart } from '@textbook/gradebook/testing/readers';
import { fill, openApp, press, restartApp, school, setOnline } from '@/testing';
import { shared } from '@/testing/native/expo-sharing';
import { classWithQuiz } from '../../../../../tools/testing/gradebook';

test('a teacher is told of a mark that has lost its assessment, exports it and puts it back', async () => {
  const { teacher, group, quiz, scoresPath } = await classWithQuiz(school, { Ana: null });
  await openApp(teacher, scoresPath);
  setOnline(false);
  await fill('Score for Ana', '18');
  await fireEvent(screen.getByLabelText('Score for Ana'), 'blur');
  await screen.findByText('Kept on this device');
  await teacher.call('deleteAssessment', { params: quiz });
  setOnline(true);
  await screen.findByText('Some marks are missing from the server');
  await press('Later');

  await restartApp();
  await press('Review');
  await press('Export');
  await waitFor(() => expect(shared).toHaveLength(1));
  expect(await readPart(shared[0].bytes, 'xl/worksheets/sheet2.xml')).toContain('<v>18</v>');

  await press('Put back');
  await screen.findByText('No marks to recover');
  await waitFor(async () =>
    expect(await teacher.call('getGradebook', { params: group })).toMatchObject({
      assessments: [{ title: 'Cells' }],
      grades: [{ score: 18 }],
    }),
  );
});

test('a mistyped score keeps its text and its warning over a restart', async () => {
  const { teacher, path, scoresPath, saved } = await classWithQuiz(school, { Ana: 7 });
  await openApp(teacher, scoresPath);
  await fill('Score for Ana', '25');
  await fireEvent(screen.getByLabelText('Score for Ana'), 'blur');

  await restartApp(path);
  await screen.findByText(/^1 score/);
  await press(/Cells/);
  await screen.findByDisplayValue('25');
  expect(await saved()).toEqual({ Ana: 7 });
});
