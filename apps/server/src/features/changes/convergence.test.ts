import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signUp } from '../../testing/client';
import { freshFetch, Replica } from '../../testing/replica';
import { HOUR, inMs, outcome, quiz, serverForFile } from '../../testing/suite';

const server = await serverForFile();
const pdf = await makePdf(['Cells']);

/** Every kind of write, on records picked at random. Many are refused, which is part of the test. */
async function schoolDay(random: () => number) {
  const pick = (items) => items[random() % items.length];
  const flag = () => random() % 2 === 0;
  const some = (items) => items.filter(flag).map(({ id }) => id);
  const teacher = await signUp(server.url, 'teacher');
  const pupils = [await signUp(server.url, 'student'), await signUp(server.url, 'teacher')];
  const users = [teacher, ...pupils];
  const groups = [await teacher.createGroup(), await teacher.createGroup()];
  for (const pupil of pupils) await pupil.join(groups[0]);
  const books = await Promise.all([teacher.upload(pdf), teacher.upload(pdf)]);
  for (const book of books) await teacher.indexed(book);
  const posts = [await teacher.post(groups[0], 'First')];
  const comments = [await pupils[0].comment(posts[0], 'Why?', { kind: 'question' })];
  const threads = [await teacher.call('openThread', { body: { userId: pupils[0].id } })];
  const tests = [await teacher.call('createAssessment', { params: groups[0], body: quiz })];
  const notes = [{ id: randomUUID() }, { id: randomUUID() }];

  const on = (items, body?, more?) => ({ params: { id: pick(items).id, ...more }, body });
  const member = (body?) => on(groups, body, { userId: pick(pupils).id });
  const scoped = (input) => ({ ...input, query: { scope: pick(['group', 'all']) } });
  const rarely = (action) => async () => random() % 5 === 0 && action();
  const comment = async () => {
    const parent = pick(comments.slice(-4));
    const more = flag() ? { parentId: parent.id } : { kind: pick(['comment', 'question']) };
    comments.push(
      await pick(users).comment(
        more.parentId ? { id: parent.postId } : pick(posts.slice(-4)),
        'Text',
        more,
      ),
    );
  };
  const post = async () => {
    const body = { body: 'Post', groupIds: some(groups), materialIds: some(books) };
    const scheduledFor = pick([null, null, inMs(HOUR)]);
    if (flag()) Object.assign(body, { title: 'Homework', dueAt: inMs(HOUR), maxScore: 10 });
    posts.push(...(await teacher.call('createPost', { body: { ...body, scheduledFor } })).items);
  };

  const tick = () => {
    const change = { id: pick(posts.slice(-3)).id, deleted: random() % 3 === 0 };
    return pick(pupils).call('ticks', {
      body: { changes: [{ ...change, updatedAt: inMs(HOUR) }] },
    });
  };

  const actions = [
    ...[comment, comment, comment, tick, tick, post, post],
    () => pick(pupils).join(pick(groups)),
    () => pick(pupils).join(pick(groups)),
    rarely(() => teacher.call('copyGroup', on(groups, { name: 'A', subject: 'B', term: 'C' }))),
    () => pick(pupils).call('leaveGroup', on(groups)),
    () => teacher.call('removeMember', member()),
    rarely(() => teacher.call('handOverGroup', on(groups, { userId: pupils[1].id }))),
    () => teacher.call('askToTeach', on(groups, { asksToTeach: flag() })),
    () => pupils[1].call('handOverGroup', on(groups, { userId: teacher.id })),
    () => teacher.call('updateMember', member({ status: 'active' })),
    () => teacher.call('updateMember', member({ muted: random() % 3 === 0 })),
    () => teacher.call('updateMember', member({ registerName: `Name ${random()}` })),
    () =>
      teacher.call(
        'updateGroup',
        on(groups, { name: `G${random()}`, archived: random() % 5 === 0 }),
      ),
    () => pick(users).call('updateProfile', { body: { displayName: `Name ${random()}` } }),
    () =>
      teacher.call('updateMaterial', on(books, { title: `T${random()}`, groupIds: some(groups) })),
    rarely(() => teacher.call('deleteMaterial', on(books))),
    () =>
      teacher.call(
        'updatePost',
        scoped(on(posts, { body: `P${random()}`, materialIds: some(books) })),
      ),
    () => teacher.call('updatePost', scoped(on(posts, { pinned: flag(), scheduledFor: null }))),
    () => teacher.call('updatePost', on(posts, { dueAt: inMs(HOUR), maxScore: pick([5, null]) })),
    rarely(() => teacher.call('deletePost', scoped(on(posts)))),
    () => pick(users).call('deleteComment', on(comments)),
    () => pick(pupils).call('reportComment', on(comments)),
    () => pick(pupils).call('reportComment', on(comments.slice(-3))),
    () => teacher.call('closeReports', on(comments)),
    rarely(() => teacher.call('deleteMemberComments', member())),
    () => {
      const { postId: id, createdStamp } = pick(comments);
      const change = { id, spans: [[createdStamp, createdStamp]], updatedAt: inMs(0) };
      return pick(users).call('readMarks', { body: { changes: [change] } });
    },
    () => teacher.call('endorseReply', on(comments, { endorsed: flag() })),
    () => pick(users).call('setQuestionState', on(comments, { state: pick(['open', 'closed']) })),
    async () =>
      threads.push(await pick(pupils).call('openThread', { body: { userId: teacher.id } })),
    () => pick(users).call('sendMessage', on(threads, { body: 'Hello' })),
    () => pick(users).call('markThreadRead', on(threads, { upTo: inMs(HOUR) })),
    async () => tests.push(await teacher.call('createAssessment', on(groups, quiz))),
    () =>
      teacher.call('putGrade', on(tests, { score: random() % 20 }, { studentId: pick(pupils).id })),
    () => {
      const body = pick([{ status: 'excused' }, { status: 'missing' }, { late: flag() }]);
      return teacher.call('putGrade', on(tests, body, { studentId: pick(pupils).id }));
    },
    () => teacher.call('updateGrading', on(groups, { method: pick(['off', 'points']) })),
    rarely(() => teacher.call('copyGrading', on(groups, { groupIds: some(groups) }))),
    () => {
      const body = { termComment: pick(['', 'Steady']) };
      return teacher.call('updateTermDetails', on(groups, body, { studentId: pick(pupils).id }));
    },
    () => {
      const mark = {
        score: 0,
        maxScore: quiz.maxScore,
        status: 'missing',
        late: false,
        comment: '',
      };
      const messages = pupils.map(({ id }) => ({ studentId: id, mark, body: 'Nothing came' }));
      return teacher.call('sendMarks', on(tests, { messages }));
    },
    rarely(() => teacher.call('deleteAssessment', on(tests))),
    () => {
      const change = { ...pick(notes), name: 'Art', color: '#112233', deleted: flag() };
      return pick(users).call('subjects', {
        body: { changes: [{ ...change, updatedAt: inMs(HOUR) }] },
      });
    },
  ];
  return { users, act: () => outcome(pick(actions)()) };
}

/** A device that is always connected, and fetches only when a frame tells it to. */
async function liveDevice(user) {
  const socket = await user.listen();
  const replica = await new Replica(user).catchUp();
  const drain = async () => {
    const behind = socket.frames.splice(0).map((frame) => replica.hear(frame));
    if (behind.includes(true)) await replica.catchUp();
    return replica.state();
  };
  return { socket, drain };
}

test.each([1, 2])(
  'every device ends equal to a fresh fetch (seed %i)',
  { timeout: 180_000 },
  async (seed) => {
    const numbers = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 5000 });
    const random = () => numbers.pop() ?? 0;
    const { users, act } = await schoolDay(random);
    const live = await Promise.all(users.map(liveDevice));
    const offline = await Promise.all(users.map((user) => new Replica(user).catchUp()));

    for (let step = 0; step < 160; step++) {
      await act();
      const who = random() % users.length;
      if (random() % 3 > 0) continue;
      const truth = await freshFetch(users[who]);
      await expect.poll(live[who].drain, { interval: 10 }).toEqual(truth);
      if (random() % 3 === 0) expect((await offline[who].catchUp()).state()).toEqual(truth);
    }

    await users[1].call('deleteAccount', { body: { password: users[1].password } });
    for (const who of [0, 2]) {
      const truth = await freshFetch(users[who]);
      await expect.poll(live[who].drain).toEqual(truth);
      expect((await offline[who].catchUp()).state()).toEqual(truth);
    }
    for (const { socket } of live) socket.close();
  },
);
