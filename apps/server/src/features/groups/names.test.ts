import { expect, test } from 'vitest';
import { PASSWORD, seedClass, signUp } from '../../testing/client';
import { outcome, quiz, serverForFile } from '../../testing/suite';

const { url } = await serverForFile();
const member = (group, { id }, body?) => ({ params: { id: group.id, userId: id }, body });
const rename = (user, displayName) => user.call('updateProfile', { body: { displayName } });
const nameSeen = async (viewer, group, { id }) =>
  (await viewer.call('getChanges')).members.find(
    ({ groupId, userId }) => groupId === group.id && userId === id,
  ).displayName;

test.each([
  ['muted', 'updateMember', { muted: true }, { muted: false }],
  ['removed', 'removeMember', undefined, { status: 'active' }],
])(
  'a group keeps the name of a %s pupil until he may comment again',
  async (_, route, out, back) => {
    const { teacher, group, students } = await seedClass(url);
    const [ana, ben] = students;
    const other = await teacher.createGroup();
    await ben.join(other);
    await rename(ben, 'Benjamin');
    await teacher.call(route, member(group, ben, out));
    const { since } = await ana.call('getChanges');

    await rename(ben, 'Ana is stupid');
    expect(await ana.call('getChanges', { query: { since } })).not.toHaveProperty('members');
    expect(await nameSeen(ana, group, ben)).toBe('Benjamin');
    expect(await nameSeen(teacher, group, ben)).toBe('Benjamin');
    expect(await nameSeen(teacher, other, ben)).toBe('Ana is stupid');

    await rename(ben, 'Ben O.');
    await teacher.call('updateMember', member(group, ben, back));
    const { members } = await ana.call('getChanges', { query: { since } });
    expect(members).toMatchObject([{ displayName: 'Ben O.' }]);
  },
);

test('a muted pupil who deletes his account loses the name, and the register keeps the accepted one', async () => {
  const { teacher, group, students } = await seedClass(url);
  const [ana, ben] = students;
  const { id } = await teacher.call('createAssessment', { params: group, body: quiz });
  await teacher.call('putGrade', { params: { id, studentId: ben.id }, body: { score: 15 } });
  await teacher.call('updateMember', member(group, ben, { muted: true }));
  await rename(ben, 'Ana is stupid');
  await ben.call('deleteAccount', { body: { password: PASSWORD } });

  expect(await nameSeen(ana, group, ben)).toBe('');
  const register = (await teacher.call('getGradebook', { params: group })).students;
  expect(register[1]).toMatchObject({ displayName: '', registerName: 'Ben Okafor' });
});

test('a muted pupil can close a question but not reopen it', async () => {
  const { teacher, group, students } = await seedClass(url, ['Ana']);
  const [ana] = students;
  const params = await ana.comment(await teacher.post(group, 'Hi'), 'Why?', { kind: 'question' });
  await teacher.call('updateMember', member(group, ana, { muted: true }));
  const set = (state) => outcome(ana.call('setQuestionState', { params, body: { state } }));
  expect([await set('closed'), await set('open')]).toEqual(['ok', 'muted']);
});

test('a colleague is a member but not in the register, and marks given to her are kept', async () => {
  const { teacher, group, students } = await seedClass(url, ['Ana']);
  const colleague = await signUp(url, 'teacher');
  await colleague.join(group);
  const { id } = await teacher.call('createAssessment', { params: group, body: quiz });
  await teacher.call('putGrade', { params: { id, studentId: colleague.id }, body: { score: 15 } });

  expect(await teacher.call('getGradebook', { params: group })).toMatchObject({
    students: [{ id: students[0].id }],
    grades: [],
  });
  expect((await teacher.call('listMembers', { params: group })).items).toHaveLength(2);
  expect((await teacher.call('getChanges')).grades).toMatchObject([{ score: 15 }]);
});
