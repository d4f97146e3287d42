import { screen, waitFor } from '@testing-library/react-native';
import { caughtUp, fill, openApp, press, restartApp, school } from '@/testing';
import { classWithQuiz } from '../../../../tools/testing/gradebook';

test('a join link waits through a restart and a sign-in', async () => {
  const group = await school.group(await school.teacher());
  const student = await school.student();
  await openApp(undefined, `join?code=${group.joinCode}`);
  await screen.findByText(/^You have been invited/);
  await restartApp();
  await fill('E-mail', student.email);
  await fill('Password', student.password);
  await press('Sign in');
  await screen.findByDisplayValue(group.joinCode);
  await press('Join');
  await screen.findByText('You are in Biology 2B');
});

test('a teacher bars a member who left, and hands the group over with its grades', async () => {
  const { teacher, group, path } = await classWithQuiz(school, { Ana: 15 });
  const [ben, sam] = [await school.student('Ben'), await school.teacher('Sam Bell')];
  for (const member of [ben, sam]) await member.join(group);
  await ben.call('leaveGroup', { params: group });
  await openApp(teacher, `groups/${group.id}/details`);
  await press('Bar');
  await screen.findByText('Bar Ben?');
  await press('Bar');
  await screen.findByText('Let back in');
  await expect(ben.join(group)).rejects.toThrow('Code not found');

  await press('Hand over to a colleague');
  await press(`Sam Bell (${sam.email})`);
  await press('Hand over');
  await screen.findByText('Ask for the group back');
  await sam.call('handOverGroup', { params: group, body: { userId: teacher.id } });
  await screen.findByText('Hand over to a colleague');
  await caughtUp();
  await restartApp(path);
  await waitFor(() => expect(screen.getAllByText(/75\.0/)).not.toHaveLength(0));
});
