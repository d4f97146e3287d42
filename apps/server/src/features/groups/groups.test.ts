import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { seedClass, signUp } from '../../testing/client';
import { outcome, serverForFile } from '../../testing/suite';

const { url } = await serverForFile({ limits: { membersPerGroup: 3, groupsPerUser: 2 } });
const member = (group, { id }, body?) => ({ params: { id: group.id, userId: id }, body });

test('a code works as typed, and joining twice changes nothing', async () => {
  const { teacher, group } = await seedClass(url, []);
  expect(group.joinCode).toMatch(/^[A-Z2-9]{6}$/);
  const ana = await signUp(url, 'student');
  const joined = await ana.join({
    ...group,
    joinCode: ` ${[...group.joinCode.toLowerCase()].join(' ')}`,
  });
  expect(joined).toMatchObject({ name: 'Biology 2B', teacherEmail: teacher.email });
  expect(await ana.join(group)).toEqual(joined);
  expect(await teacher.join(group)).toEqual(group);
  expect((await teacher.call('listMembers', { params: group })).items).toHaveLength(1);
});

test('a changed code ends the old one', async () => {
  const { teacher, group } = await seedClass(url, []);
  const changed = await teacher.call('changeJoinCode', { params: group });
  const ana = await signUp(url, 'student');
  await expect(ana.join(group)).rejects.toThrow('Code not found');
  expect(await outcome(ana.join(changed))).toBe('ok');
});

test('creating is safe to retry, and another’s id is refused', async () => {
  const [teacher, other] = [await signUp(url, 'teacher'), await signUp(url, 'teacher')];
  const id = randomUUID();
  expect(await teacher.createGroup({ id })).toEqual(await teacher.createGroup({ id }));
  expect(await outcome(other.createGroup({ id }))).toBe('idTaken');
});

test('a removed member gets the tombstone, then nothing, until the teacher lets them back', async () => {
  const {
    teacher,
    group,
    students: [ana, ben],
  } = await seedClass(url);
  const socket = await ana.listen();
  await teacher.call('removeMember', member(group, ana));
  expect((await socket.next('changed')).changes.groups).toMatchObject([
    { id: group.id, deleted: true, name: '' },
  ]);
  const { since } = await ana.call('getChanges');

  await ben.comment(await teacher.post(group, 'Hello'), 'Hi');
  await teacher.call('updateGroup', { params: group, body: { name: 'Renamed' } });
  await teacher.call('updateMember', member(group, ana, { muted: true, registerName: 'Díaz' }));
  await ana.call('leaveGroup', { params: group });
  expect(await outcome(ana.join(group))).toBe('codeNotFound');
  expect(Object.keys(await ana.call('getChanges', { query: { since } }))).toEqual([
    'since',
    'next',
    'now',
    'epoch',
  ]);

  await teacher.call('updateMember', member(group, ana, { status: 'active' }));
  await socket.next('stale');
  expect(socket.frames.map(({ type }) => type)).toEqual(['ready', 'changed', 'stale']);
  expect((await ana.call('getChanges', { query: { since } })).comments).toHaveLength(1);
});

test('someone who left comes back only by their own choice, and still muted', async () => {
  const {
    teacher,
    group,
    students: [ana],
  } = await seedClass(url, ['Ana']);
  await teacher.call('updateMember', member(group, ana, { muted: true }));
  await ana.call('leaveGroup', { params: group });
  expect(
    await outcome(teacher.call('updateMember', member(group, ana, { status: 'active' }))),
  ).toBe('forbidden');
  expect(await ana.join(group)).toMatchObject({ muted: true, deleted: false });
});

test('classmates fetch a newcomer’s name, and nothing for a mute or a removal', async () => {
  const {
    teacher,
    group,
    students: [ana, ben],
  } = await seedClass(url);
  await teacher.post(group, 'Hello');
  const query = { since: (await ana.call('getChanges')).since };
  await teacher.call('updateMember', member(group, ben, { muted: true }));
  await teacher.call('removeMember', member(group, ben));
  await (await signUp(url, 'student', { displayName: 'Cai' })).join(group);
  const { since, next, now, epoch, ...changes } = await ana.call('getChanges', { query });
  expect(changes).toEqual({ members: [expect.objectContaining({ displayName: 'Cai' })] });
});

test('an archived group is read-only until it is restored', async () => {
  const {
    teacher,
    group,
    students: [ana],
  } = await seedClass(url, ['Ana']);
  const post = await teacher.post(group, 'Hello');
  await teacher.call('updateGroup', { params: group, body: { archived: true } });
  expect(await outcome(teacher.post(group, 'More'))).toBe('groupArchived');
  expect(await outcome(ana.comment(post, 'Hi'))).toBe('groupArchived');
  expect(await outcome((await signUp(url, 'student')).join(group))).toBe('groupArchived');
  expect((await ana.call('listPosts', { params: group })).items).toHaveLength(1);
  expect(await outcome(teacher.call('getGradebook', { params: group }))).toBe('ok');
  await teacher.call('updateGroup', { params: group, body: { archived: false } });
  expect(await outcome(ana.comment(post, 'Hi'))).toBe('ok');
});

test('limits on members and groups are named', async () => {
  const { teacher, group } = await seedClass(url, ['A', 'B', 'C']);
  await expect((await signUp(url, 'student')).join(group)).rejects.toThrow('at most 3 members');
  await teacher.createGroup();
  await expect(teacher.createGroup()).rejects.toThrow('at most 2 groups');
});
