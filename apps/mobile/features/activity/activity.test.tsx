import { screen, waitFor } from '@testing-library/react-native';
import { caughtUp, fill, openApp, press, restartApp, school, setOnline } from '@/testing';

async function classWithPost() {
  const teacher = await school.teacher();
  const [ana, ben] = [await school.student(), await school.student('Ben Cole')];
  const group = await school.group(teacher, [ana, ben]);
  return { teacher, ana, ben, group, post: await teacher.post(group, 'Read chapter 3') };
}

test('an answer reaches its asker’s activity, and is read once she has seen it', async () => {
  const { teacher, ana, post } = await classWithPost();
  const question = await ana.comment(post, 'Why are leaves green?', { kind: 'question' });
  await openApp(ana, 'activity');
  await screen.findByText('Nothing new for you');
  const answer = await teacher.comment(post, 'Chlorophyll', { parentId: question.id });
  await press(/Marta Rivera answered your question/);
  await waitFor(async () =>
    expect((await ana.call('getChanges')).readMarks).toMatchObject([
      { id: post.id, spans: [[answer.createdStamp, answer.createdStamp]] },
    ]),
  );
  await press('Back');
  await screen.findByText('Nothing new for you');
});

test('offline, a pupil finds her question answered already, and reports an insult', async () => {
  const { teacher, ana, ben, group, post } = await classWithPost();
  const old = await teacher.post(group, 'Last week');
  const { id } = await ben.comment(old, 'Why are leaves green?', { kind: 'question' });
  await teacher.comment(old, 'Chlorophyll reflects that colour', { parentId: id });
  const insult = await ben.comment(post, 'Ana is stupid');
  await openApp(ana, `posts/${post.id}`);
  await caughtUp();
  setOnline(false);
  await fill('Add a comment', 'what makes leaves so green?');
  await screen.findByText('Chlorophyll reflects that colour');

  await press('Options for Ben Cole’s comment');
  await press('Report to the teacher');
  await press('Report');
  await screen.findByText('You reported this');
  await ben.call('deleteComment', { params: insult });
  await restartApp();
  setOnline(true);
  await waitFor(async () =>
    expect((await teacher.call('getChanges')).reports).toMatchObject([{ body: 'Ana is stupid' }]),
  );
});

test('a teacher deletes all that a reported member wrote', async () => {
  const { teacher, ana, ben, post } = await classWithPost();
  await ben.comment(post, 'This is boring');
  await ana.call('reportComment', { params: await ben.comment(post, 'Ana is stupid') });
  await openApp(teacher, 'activity');
  await screen.findByText(/Reported by Ana Ruiz/);
  await screen.findByText('Ben Cole and Ana Ruiz joined');
  await press('Options for the report on Ben Cole');
  await press('Delete all comments by Ben Cole');
  await screen.findByText('Delete all 2 comments by Ben Cole?');
  await press('Delete all');
  await screen.findByText('Report closed');
  await screen.findByText('Nothing new for you');
  expect(screen.getByText('Ana is stupid')).toBeOnTheScreen();
  expect((await ana.call('listComments', { params: post })).items).toEqual([]);
});
