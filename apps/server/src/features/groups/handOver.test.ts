import { makePdf } from '@textbook/book-extract/testing';
import { joinLink } from '@textbook/contract';
import { expect, test } from 'vitest';
import { admin } from '../../admin/testing/schools';
import { seedClass, signUp } from '../../testing/client';
import { freshFetch, Replica } from '../../testing/replica';
import { HOUR, inMs, outcome, quiz, serverForFile } from '../../testing/suite';

const { url, settings } = await serverForFile();
const pdf = await makePdf(['Cells']);

/** Marta's class, with a colleague in it. One book is only there, and one in her other group too. */
async function school() {
  const { teacher: marta, group, students } = await seedClass(url, ['Ana']);
  const [ana] = students;
  const sam = await signUp(url, 'teacher', { displayName: 'Sam Bell' });
  await sam.join(group);
  const other = await marta.createGroup({ name: 'Biology 2C' });
  const handout = await marta.upload(pdf, { title: 'Handout', groupIds: [group.id] });
  const textbook = await marta.upload(pdf, { title: 'Textbook', groupIds: [group.id, other.id] });
  for (const book of [handout, textbook]) await marta.indexed(book);
  const test = await marta.call('createAssessment', { params: group, body: quiz });
  await marta.call('putGrade', { params: { id: test.id, studentId: ana.id }, body: { score: 15 } });
  const hand = (from, to) => from.call('handOverGroup', { params: group, body: { userId: to.id } });
  return { marta, sam, ana, group, other, handout, textbook, hand };
}

const devicesOf = (...users) => Promise.all(users.map((user) => new Replica(user).catchUp()));

async function expectUpToDate(devices, users) {
  for (const [at, user] of users.entries()) {
    expect((await devices[at].catchUp()).state()).toEqual(await freshFetch(user));
  }
}

test('the colleague gets the wall and the grades, and they leave the former teacher’s device', async () => {
  const { marta, sam, ana, group, hand } = await school();
  const waiting = await marta.post(group, 'Next week', { scheduledFor: inMs(HOUR) });
  const devices = await devicesOf(marta, sam, ana);

  const after = await hand(marta, sam);
  expect(after).toMatchObject({ teaches: false, teacherName: 'Sam Bell', asksToTeach: false });
  expect(after.joinCode).toBeUndefined();
  expect(await hand(marta, sam)).toEqual(after);

  await expectUpToDate(devices, [marta, sam, ana]);
  const [hers, his] = devices.map((device) => device.state());
  expect([hers.grades, hers.assessments, hers.posts[waiting.id]]).toEqual([{}, {}, undefined]);
  expect(JSON.stringify(hers.members)).not.toContain(ana.email);
  expect(Object.values(his.grades)).toMatchObject([{ studentId: ana.id, score: 15 }]);
  expect(his.posts[waiting.id].body).toBe('Next week');
  expect((await sam.call('getGradebook', { params: group })).students).toHaveLength(1);
  expect(await outcome(sam.post(group, 'Hello'))).toBe('ok');
  expect(await outcome(marta.post(group, 'Hello'))).toBe('forbidden');
  expect(await outcome(marta.call('getGradebook', { params: group }))).toBe('forbidden');
});

test('a caller that keeps the later stamp takes the teacher’s view of each member', async () => {
  const { teacher, group, students } = await seedClass(url, ['Ana']);
  const sam = await signUp(url, 'teacher');
  await sam.join(group);
  const fetchAna = async () =>
    (await sam.call('getChanges')).members.find(({ userId }) => userId === students[0].id);
  const asClassmate = await fetchAna();
  await teacher.call('handOverGroup', { params: group, body: { userId: sam.id } });
  expect((await fetchAna()).stamp > asClassmate.stamp).toBe(true);
});

test('only a teacher who is in the group can take it', async () => {
  const { marta, sam, ana, group, hand } = await school();
  await sam.call('leaveGroup', { params: group });
  for (const user of [ana, sam, await signUp(url, 'teacher')]) {
    expect(await outcome(hand(marta, user))).toBe('notColleague');
  }
});

test('she gets it back only if the colleague agrees', async () => {
  const { marta, sam, group, handout, hand } = await school();
  await hand(marta, sam);
  expect(await outcome(hand(marta, marta))).toBe('forbidden');
  const ask = () => marta.call('askToTeach', { params: group, body: { asksToTeach: true } });
  const asking = async () =>
    (await sam.call('listMembers', { params: group })).items.filter((one) => one.asksToTeach);
  const [device] = await devicesOf(marta);

  await ask();
  expect(await asking()).toMatchObject([{ userId: marta.id, taught: true }]);
  const params = { id: group.id, userId: marta.id };
  await sam.call('updateMember', { params, body: { asksToTeach: false } });
  expect(await asking()).toEqual([]);
  expect((await device.catchUp()).state().groups[group.id].asksToTeach).toBe(false);

  await ask();
  await hand(sam, marta);
  await expectUpToDate([device], [marta]);
  expect(Object.values(device.state().grades)).toMatchObject([{ score: 15 }]);
  expect(device.state().materials[handout.id].ownerId).toBe(marta.id);
});

test('a book passes with the group unless she still teaches with it, and he can post either', async () => {
  const { marta, sam, group, handout, textbook, hand } = await school();
  const unseen = await marta.upload(pdf, { title: 'Exam' });
  await marta.indexed(unseen);
  await marta.post(group, 'Exam', { materialIds: [unseen.id], scheduledFor: inMs(HOUR) });
  const devices = await devicesOf(marta, sam);
  await hand(marta, sam);

  await expectUpToDate(devices, [marta, sam]);
  const owners = [handout, unseen, textbook].map(
    ({ id }) => devices[1].state().materials[id].ownerId,
  );
  expect(owners).toEqual([sam.id, sam.id, marta.id]);
  const post = await sam.post(group, 'Read these', { materialIds: [handout.id, textbook.id] });
  expect(post.materialIds).toHaveLength(2);
  expect(await outcome(marta.call('deleteMaterial', { params: handout }))).toBe('ok');
  expect((await sam.call('getMaterial', { params: handout })).groupIds).toEqual([group.id]);
});

test('she cannot take a book from the group by unsharing it, deleting it, or deleting her account', async () => {
  const { marta, sam, ana, group, other, textbook, hand } = await school();
  const atlas = await marta.upload(pdf, { title: 'Atlas', groupIds: [group.id, other.id] });
  await marta.indexed(atlas);
  await hand(marta, sam);
  await marta.call('updateMaterial', { params: textbook, body: { groupIds: [] } });
  await marta.call('leaveGroup', { params: group });
  const devices = await devicesOf(marta, sam);

  await marta.call('deleteMaterial', { params: textbook });
  await expectUpToDate(devices, [marta, sam]);
  expect(Object.keys(devices[0].state().materials)).toEqual([atlas.id]);
  await marta.call('deleteAccount', { body: { password: marta.password } });

  for (const { id } of [textbook, atlas]) {
    expect((await ana.call('getMaterial', { params: { id } })).ownerId).toBe(sam.id);
    expect((await ana.send('downloadFile', { params: { id } })).status).toBe(200);
  }
});

test('a book that she deletes leaves her scheduled posts, though the colleague keeps it', async () => {
  const { marta, sam, other, textbook, hand } = await school();
  const materialIds = [textbook.id];
  const waiting = await marta.post(other, 'Soon', { materialIds, scheduledFor: inMs(HOUR) });
  await hand(marta, sam);
  await marta.call('deleteMaterial', { params: textbook });
  const { items } = await marta.call('updatePost', {
    params: waiting,
    body: { scheduledFor: null },
  });
  expect(items).toMatchObject([{ scheduledFor: null, materialIds: [] }]);
  expect((await sam.call('getMaterial', { params: textbook })).ownerId).toBe(sam.id);
});

test('whoever runs the server hands over the groups of a teacher who has left', async () => {
  const { marta, ana, group, other, textbook } = await school();
  const kim = await signUp(url, 'teacher');
  const devices = await devicesOf(marta, kim, ana);
  const run = (...words) => admin(settings, 'hand-over', ...words);
  await expect(run(marta.email, ana.email)).rejects.toThrow("is not a teacher's account");
  await expect(run(marta.email, kim.email, 'Art')).rejects.toThrow('Biology 2C (Spring 2027)');

  expect(await run(marta.email.toUpperCase(), kim.email, ' biology 2c')).not.toContain('2B');
  expect(await run(marta.email, kim.email)).toContain('Biology 2B');

  await expectUpToDate(devices, [marta, kim, ana]);
  const [hers, kims] = devices.map((device) => device.state());
  expect([hers.groups, hers.materials]).toEqual([{}, {}]);
  expect([group, other].map(({ id }) => kims.groups[id].teaches)).toEqual([true, true]);
  expect(kims.materials[textbook.id].ownerId).toBe(kim.id);
  expect(await outcome(marta.join(group))).toBe('codeNotFound');
});

test('a closed group keeps its members and takes no other, by code or by link', async () => {
  const { teacher, group, students } = await seedClass(url, ['Ana', 'Ben']);
  const [ana, ben] = students;
  const close = (closed) => teacher.call('updateGroup', { params: group, body: { closed } });
  const invitation = { ...group, joinCode: `Join us: ${joinLink(url, group.joinCode)} ` };
  const cho = await signUp(url, 'student');
  await ben.call('leaveGroup', { params: group });

  await close(true);
  const tries = [ana.join(group), ben.join(group), cho.join(invitation)];
  expect(await Promise.all(tries.map(outcome))).toEqual(['ok', 'groupClosed', 'groupClosed']);
  await close(false);
  expect(await outcome(cho.join(invitation))).toBe('ok');

  await teacher.call('removeMember', { params: { id: group.id, userId: ben.id } });
  expect(await outcome(ben.join(group))).toBe('codeNotFound');
});
