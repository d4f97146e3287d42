import { act, screen, waitFor } from '@testing-library/react-native';
import { mayReload } from '@/components/modals';
import { caughtUp, fill, openApp, press, restartApp, school } from '@/testing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';
import { classWithQuiz } from '../../../../tools/testing/gradebook';

const RESTORED = 'What you had typed is back. It is not saved yet';

test('a form gets back the fields that were changed, and only those, until it is saved', async () => {
  const { teacher, group, quiz, path } = await classWithQuiz(school, { Ana: null });
  const form = `${path}/assessment?assessmentId=${quiz.id}`;
  await openApp(teacher, form);
  await fill('Title', 'Cells and tissues');
  await teacher.call('updateAssessment', { params: quiz, body: { maxScore: 30 } });
  await caughtUp();
  expect(screen.queryByText(RESTORED)).toBeNull();

  await restartApp(form);
  await screen.findByDisplayValue('Cells and tissues');
  await screen.findByText(RESTORED);
  await press('Save');
  await waitFor(async () =>
    expect((await teacher.call('getGradebook', { params: group })).assessments).toMatchObject([
      { title: 'Cells and tissues', maxScore: 30 },
    ]),
  );
  await teacher.call('updateAssessment', { params: quiz, body: { title: 'Organs' } });
  await caughtUp();
  await restartApp(form);
  await screen.findByDisplayValue('Organs');
});

test('a dialog’s text outlives a restart, but not a discard', async () => {
  const { teacher, scoresPath } = await classWithQuiz(school, { Ana: 12 });
  const reopen = async () => {
    await restartApp(scoresPath);
    await press(/comment.*Ana/i);
  };
  await openApp(teacher, scoresPath);
  await press(/comment.*Ana/i);
  await fill('Comment', 'Show your working');
  await reopen();
  await screen.findByDisplayValue('Show your working');
  await press('Cancel');
  await press('Discard');
  await reopen();
  expect(screen.queryByDisplayValue('Show your working')).toBeNull();
});

test('a reload asks first only about what the draft does not hold', async () => {
  const teacher = await school.teacher();
  await school.group(teacher, [], { name: 'Class A' });
  const { id } = await teacher.upload(await makePdf(['Cells']));
  await openApp(teacher, `materials/${id}/edit`);
  await fill('Title', 'Cells and tissues');
  expect(await mayReload()).toBe(true);

  await press(/Class A/, 'checkbox');
  let answer;
  await act(() => void (answer = mayReload()));
  await press('Keep editing');
  expect(await answer).toBe(false);
});
