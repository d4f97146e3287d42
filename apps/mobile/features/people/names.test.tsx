import { screen } from '@testing-library/react-native';
import { caughtUp, openApp, openTab, press, school } from '@/testing';
import { classWithQuiz } from '../../../../tools/testing/gradebook';

/** Ben has taken Ana's name, and Cai the teacher's. Each has asked a question. */
async function classWithImpostors() {
  const teacher = await school.teacher('Marta Rivera');
  const names = ['Ana Ruiz', 'ana ruíz', 'Marta Rivera'];
  const [ana, ben, cai] = await Promise.all(names.map((name) => school.student(name)));
  const group = await school.group(teacher, [ana, ben, cai]);
  const post = await teacher.post(group, 'Read chapter 3');
  for (const pupil of [ana, ben, cai]) {
    await pupil.comment(post, `Asked by ${pupil.id}`, { kind: 'question' });
  }
  const member = ({ id }) => ({ id: group.id, userId: id });
  await teacher.call('updateMember', { params: member(cai), body: { registerName: 'Wu, Cai' } });
  return { teacher, ana, ben, cai, post, member };
}

test('a teacher tells pupils apart in comments and threads, and a removed one asks no more', async () => {
  const { teacher, ana, ben, cai, post, member } = await classWithImpostors();
  for (const pupil of [ben, cai]) {
    const params = await pupil.call('openThread', { body: { userId: teacher.id } });
    await pupil.call('sendMessage', { params, body: { body: 'Hello' } });
  }
  await openApp(teacher, `posts/${post.id}`);
  for (const shown of [ana.email, ben.email, 'Wu, Cai']) await screen.findByText(shown);

  await press('Back');
  await openTab('Messages');
  await screen.findByRole('button', { name: /^Wu, Cai, / });
  await screen.findByText(ben.email);

  await teacher.call('removeMember', { params: member(ben) });
  await caughtUp();
  await openTab('Groups');
  await press(/^Open questions/);
  await screen.findByText(`Asked by ${ana.id}`);
  expect(screen.queryByText(`Asked by ${ben.id}`)).toBeNull();
});

test('a classmate sees that the teacher’s namesake is a student, and no address', async () => {
  const { ana, ben, post } = await classWithImpostors();
  await openApp(ana, `posts/${post.id}`);
  await screen.findByLabelText('Comment by Marta Rivera (student)');
  expect(screen.queryByText(ben.email)).toBeNull();
});

test('a colleague is not among the students, and is listed apart if she has marks', async () => {
  const { teacher, group, quiz, path } = await classWithQuiz(school, { Ana: 10 });
  const [marked, visitor] = [await school.teacher('Luis'), await school.teacher('Eva')];
  for (const colleague of [marked, visitor]) await colleague.join(group);
  const params = { id: quiz.id, studentId: marked.id };
  await teacher.call('putGrade', { params, body: { score: 20 } });
  await openApp(teacher, path);
  await screen.findByText('1 student');
  await press('Students', 'radio');
  await screen.findByText('Not in the register');
  expect(screen.getByText('Luis')).toBeOnTheScreen();
  expect(screen.queryByText('Eva')).toBeNull();
});
