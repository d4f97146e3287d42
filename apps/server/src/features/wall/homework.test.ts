import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { seedClass, signUp } from '../../testing/client';
import { freshFetch } from '../../testing/replica';
import { inMs, outcome, serverForFile } from '../../testing/suite';

const { url } = await serverForFile();
const FRIDAY_IN_LIMA = '2027-01-15T23:59:00-05:00';

async function seed() {
  const { teacher, group, students } = await seedClass(url);
  const other = await teacher.createGroup({ name: 'Biology 2A' });
  const homework = { title: 'Worksheet 3', body: 'All of it', dueAt: FRIDAY_IN_LIMA, maxScore: 10 };
  return {
    ...{ teacher, group, other, students },
    set: async (fields = {}) =>
      (await teacher.call('createPost', { body: { ...homework, groupIds: [group.id], ...fields } }))
        .items,
    edit: (post, body, scope = 'group') =>
      teacher.call('updatePost', { params: post, query: { scope }, body }),
    columns: async (params = group) => (await teacher.call('getGradebook', { params })).assessments,
    ticked: async () =>
      ((await teacher.call('getChanges')).completions ?? []).map((one) => one.userId),
  };
}

const tick = (pupil, { id }, deleted = false, updatedAt = inMs(0)) =>
  pupil.call('ticks', { body: { changes: [{ id, deleted, updatedAt }] } });

describe('homework', () => {
  test('is due at each group’s own time, and enters each gradebook once, on the teacher’s day', async () => {
    const { group, other, students, set, columns } = await seed();
    const request = {
      id: randomUUID(),
      groupIds: [group.id, other.id],
      dueAtByGroup: { [other.id]: '2027-01-19T00:00:00+13:00' },
    };
    await set(request);
    const posts = await set(request);
    expect(posts.map(({ dueAt }) => dueAt)).toEqual([
      '2027-01-16T04:59:00.000Z',
      '2027-01-18T11:00:00.000Z',
    ]);
    const column = { kind: 'homework', title: 'Worksheet 3', maxScore: 10 };
    expect(await columns()).toMatchObject([
      { ...column, id: posts[0].assessmentId, date: '2027-01-15' },
    ]);
    expect(await columns(other)).toMatchObject([{ ...column, date: '2027-01-18' }]);

    const seen = { title: 'Worksheet 3', dueAt: posts[0].dueAt, assessmentId: null };
    expect(await students[0].call('getPost', { params: posts[0] })).toMatchObject(seen);
    expect((await students[0].call('getChanges')).posts).toMatchObject([seen]);
  });

  test('is neither posted nor graded anywhere if one group has no due date', async () => {
    const { teacher, group, other, set, columns } = await seed();
    const request = { groupIds: [group.id, other.id], dueAtByGroup: { [other.id]: null } };
    expect(await outcome(set(request))).toBe('invalid');
    expect(await columns()).toEqual([]);
    expect((await teacher.call('listPosts', { params: group })).items).toEqual([]);
  });

  test('an edit reaches the gradebook, but for what the teacher changed there', async () => {
    const { teacher, group, other, set, edit, columns } = await seed();
    const [post, copy] = await set({
      title: '',
      body: 'Read\npage 4',
      groupIds: [group.id, other.id],
    });
    expect(await columns()).toMatchObject([{ title: 'Read' }]);
    const own = { title: 'HW 1', date: '2027-02-01' };
    await teacher.call('updateAssessment', { params: { id: copy.assessmentId }, body: own });

    const dueAtByGroup = { [group.id]: '2027-01-22T08:00:00-05:00', [other.id]: FRIDAY_IN_LIMA };
    await edit(post, { title: 'Reading', dueAtByGroup }, 'all');
    expect(await columns()).toMatchObject([{ title: 'Reading', date: '2027-01-22' }]);
    expect(await columns(other)).toMatchObject([own]);
  });

  test('can enter and leave the gradebook later, and never takes grades with it', async () => {
    const { teacher, students, set, edit, columns } = await seed();
    const [post] = await set();
    await edit(post, { maxScore: null });
    expect(await columns()).toEqual([]);

    await edit(post, { maxScore: 20, dueAt: FRIDAY_IN_LIMA });
    const [{ id }] = await columns();
    await teacher.call('putGrade', {
      params: { id, studentId: students[0].id },
      body: { score: 15 },
    });
    expect(await outcome(edit(post, { maxScore: 10 }))).toBe('maxBelowScore');
    await edit(post, { maxScore: null });
    await teacher.call('deletePost', { params: post });
    expect(await columns()).toMatchObject([{ id, maxScore: 20, date: '2027-01-15' }]);
  });

  test('follows the rest of an edit when its marks keep it in the gradebook', async () => {
    const { teacher, students, set, edit, columns } = await seed();
    const [post] = await set();
    const params = { id: post.assessmentId, studentId: students[0].id };
    await teacher.call('putGrade', { params, body: { status: 'excused' } });
    await edit(post, { title: 'Worksheet 4', maxScore: null });
    expect(await columns()).toMatchObject([{ title: 'Worksheet 4' }]);
  });

  test('counts a score that was cleared as no mark', async () => {
    const { teacher, students, set, edit, columns } = await seed();
    const [deleted] = await set();
    const params = { id: deleted.assessmentId, studentId: students[0].id };
    for (const score of [7, null]) await teacher.call('putGrade', { params, body: { score } });
    await teacher.call('deletePost', { params: deleted });

    const [post] = await set();
    expect(await columns()).toMatchObject([{ id: deleted.assessmentId }]);
    await edit(post, { maxScore: null });
    expect(await columns()).toEqual([]);
    expect((await teacher.call('getChanges')).grades).toBeUndefined();
  });
});

describe('a tick', () => {
  test('reaches the teacher alone, and the later of two devices wins', async () => {
    const { students, set, ticked } = await seed();
    const [ana, ben] = students;
    const [post] = await set();
    await tick(ana, post, false, inMs(-2000));
    await tick(await signUp(url, 'student'), post);
    await tick(ana, post, true, inMs(-3000));
    expect(await ticked()).toEqual([ana.id]);
    expect(JSON.stringify((await freshFetch(ben)).completions ?? {})).not.toContain(ana.id);

    await tick(ana, post, true);
    expect(await ticked()).toEqual([]);
  });

  test('goes with its pupil’s account, and with its post', async () => {
    const { teacher, students, set, ticked } = await seed();
    const [ana, ben] = students;
    const [post] = await set();
    for (const pupil of students) await tick(pupil, post, false, inMs(-1000));
    await ana.call('deleteAccount', { body: { password: ana.password } });
    expect(await ticked()).toEqual([ben.id]);

    await teacher.call('deletePost', { params: post });
    await tick(ben, post);
    expect(await ticked()).toEqual([]);
  });
});
