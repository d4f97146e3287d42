import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import { routes } from '@textbook/contract';
import { describe, expect, test } from 'vitest';
import { PASSWORD, seedClass, send, signUp, uploadForm } from './testing/client';
import { inMs, quiz, serverForFile } from './testing/suite';

const server = await serverForFile();
const pdf = await makePdf(['Cells']);

/** A class whose owner made everything in it, bar the member's question and their thread. */
async function school() {
  const { teacher: owner, group, students } = await seedClass(server.url, ['M', 'R', 'P']);
  const [member, removed, pupil] = students;
  const stranger = await signUp(server.url, 'student');
  const otherTeacher = await signUp(server.url, 'teacher');
  const guestTeacher = await signUp(server.url, 'teacher');
  await guestTeacher.join(group);
  const material = await owner.indexed(await owner.upload(pdf, { groupIds: [group.id] }));
  const post = await owner.post(group, 'Read chapter 1');
  const question = await member.comment(post, 'Why?', { kind: 'question' });
  const reply = await pupil.comment(post, 'Because', { parentId: question.id });
  const thread = await member.call('openThread', { body: { userId: owner.id } });
  const test = await owner.call('createAssessment', { params: { id: group.id }, body: quiz });
  await owner.call('removeMember', { params: { id: group.id, userId: removed.id } });
  const people = { stranger, member, removed, otherTeacher, guestTeacher, owner };
  return { people, pupil, group, material, post, question, reply, thread, test };
}

const { people, pupil, group, material, post, question, reply, thread, ...s } = await school();
const on = ({ id }, body?, more?) => ({ params: { id, ...more }, body });
const details = { title: 'Book', subject: 'Biology' };

// Statuses for: stranger, member, removed member, other teacher, teacher who is a member, owner.
const anyone = [200, 200, 200, 200, 200, 200];
const members = [404, 200, 404, 404, 200, 200];
const teacher = [404, 403, 404, 404, 403, 200];
const participants = [404, 200, 404, 404, 404, 200];
const sync = [anyone, () => ({ body: { changes: [] } })];

// In an order in which nothing is deleted before its last use. The owner always goes last.
const table = {
  health: [anyone],
  signUp: [
    anyone,
    () => ({
      body: {
        email: `${randomUUID()}@a.org`,
        password: PASSWORD,
        displayName: 'A',
        role: 'student',
      },
    }),
  ],
  signIn: [anyone, ({ email }) => ({ body: { email, password: PASSWORD } })],
  refresh: [anyone, ({ tokens }) => ({ body: { refreshToken: tokens.refreshToken } })],
  findDeletedAccounts: [anyone, () => ({ body: { userIds: [randomUUID()] } })],
  signOut: [anyone, () => ({ body: { refreshToken: 'unknown' } })],
  contactSupport: [anyone, ({ email }) => ({ body: { email, body: 'Help' } })],
  updateProfile: [anyone, () => ({ body: { pushEnabled: false } })],
  changePassword: [anyone, () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } })],
  getTeacherCode: [[403, 403, 403, 200, 200, 200]],
  putPushToken: [anyone, () => ({ body: { token: 'local', platform: 'ios' } })],
  deletePushToken: [anyone],
  getChanges: [anyone],
  annotations: sync,
  slots: sync,
  subjects: sync,
  placements: sync,
  postViews: sync,
  ticks: sync,
  readMarks: sync,

  listGroups: [anyone],
  createGroup: [
    [403, 403, 403, 200, 200, 200],
    () => ({ body: { name: 'A', subject: 'B', term: 'C' } }),
  ],
  copyGroup: [teacher, () => on(group, { name: 'A', subject: 'B', term: 'C' })],
  updateGroup: [teacher, () => on(group, { name: 'Biology 2C' })],
  handOverGroup: [teacher, () => on(group, { userId: people.owner.id })],
  askToTeach: [[404, 403, 404, 404, 403, 403], () => on(group, { asksToTeach: true })],
  listMembers: [teacher, () => on(group)],
  updateMember: [teacher, () => on(group, { muted: true }, { userId: pupil.id })],

  listLibrary: [anyone],
  uploadMaterial: [
    [403, 403, 403, 404, 403, 200],
    () => ({ body: uploadForm(pdf, { ...details, groupIds: [group.id] }) }),
  ],
  getMaterial: [members, () => on(material)],
  downloadFile: [members, () => on(material)],
  downloadIndex: [members, () => on(material)],
  downloadPicture: [members, () => ({ ...on(material), query: { key: material.cover.small.key } })],
  updateMaterial: [teacher, () => on(material, details)],
  replaceMaterialFile: [teacher, () => on(material, uploadForm(pdf))],
  deleteMaterial: [teacher, () => on(material)],

  getGroupContents: [members, () => on(group)],
  getPost: [members, () => on(post)],
  listPosts: [members, () => on(group)],
  createPost: [teacher, () => ({ body: { body: 'Hello', groupIds: [group.id] } })],
  updatePost: [teacher, () => on(post, { pinned: true })],
  getPostReaders: [teacher, () => on(post)],
  listComments: [members, () => on(post)],
  addComment: [members, () => on(post, { body: 'Thanks' })],
  setQuestionState: [[404, 200, 404, 404, 403, 403], () => on(question, { state: 'closed' })],
  endorseReply: [teacher, () => on(reply, { endorsed: true })],
  reportComment: [[404, 200, 404, 404, 200, 403], () => on(reply)],
  closeReports: [teacher, () => on(reply)],
  deleteComment: [teacher, () => on(reply)],
  deleteMemberComments: [teacher, () => on(group, undefined, { userId: pupil.id })],
  deletePost: [teacher, () => on(post)],

  listThreads: [anyone],
  openThread: [[403, 403, 403, 403, 403, 200], () => ({ body: { userId: pupil.id } })],
  listMessages: [participants, () => on(thread)],
  sendMessage: [participants, () => on(thread, { body: 'Hello' })],
  markThreadRead: [participants, () => on(thread, { upTo: inMs(0) })],

  getGradebook: [teacher, () => on(group)],
  createAssessment: [teacher, () => on(group, quiz)],
  updateAssessment: [teacher, () => on(s.test, { title: 'Tissues' })],
  putGrade: [teacher, () => on(s.test, { score: 15 }, { studentId: pupil.id })],
  putGrades: [teacher, () => on(s.test, { grades: [{ studentId: pupil.id, score: 15 }] })],
  updateGrading: [teacher, () => on(group, { method: 'points' })],
  copyGrading: [teacher, () => on(group, { groupIds: [group.id] })],
  updateTermDetails: [teacher, () => on(group, { termComment: 'Steady' }, { studentId: pupil.id })],
  sendMarks: [teacher, () => on(s.test, { messages: [] })],
  deleteAssessment: [teacher, () => on(s.test)],

  removeMember: [teacher, () => on(group, undefined, { userId: pupil.id })],
  leaveGroup: [[404, 200, 200, 404, 200, 403], () => on(group)],
  joinGroup: [[200, 200, 404, 200, 200, 200], () => ({ body: { code: group.joinCode } })],
  // By now the stranger and the other teacher have joined.
  changeJoinCode: [[403, 403, 404, 403, 403, 200], () => on(group)],
  deleteAccount: [anyone, () => ({ body: { password: PASSWORD } })],
};

async function statusOf(response: Promise<Response>) {
  const { ok, status, body } = await response;
  await body?.cancel();
  return ok ? 200 : status;
}

test('the table has every route', () => {
  expect(Object.keys(table).sort()).toEqual(Object.keys(routes).sort());
});

test('only these routes are open without signing in', () => {
  const open = Object.keys(routes).filter((name) => routes[name].public);
  expect(open).toEqual([
    'health',
    'signUp',
    'signIn',
    'refresh',
    'signOut',
    'findDeletedAccounts',
    'contactSupport',
  ]);
});

describe.each(Object.entries(table))('%s', (name, [statuses, input = () => ({})]) => {
  if (!routes[name].public) {
    test('needs a valid access token', async () => {
      for (const headers of [{}, { authorization: 'Bearer not.a.token' }]) {
        expect(await statusOf(send(server.url, name, { ...input(pupil), headers }))).toBe(401);
      }
    });
  }

  test('answers each person as the table says', async () => {
    const found = {};
    for (const [who, person] of Object.entries(people)) {
      found[who] = await statusOf(person.send(name, input(person)));
    }
    expect(found).toEqual(
      Object.fromEntries(Object.keys(people).map((who, i) => [who, statuses[i]])),
    );
  });
});
