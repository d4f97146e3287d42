import { randomUUID } from 'node:crypto';
import { startTestServer } from '@textbook/server/testing';
import { afterAll, expect, test } from 'vitest';
import { classWithQuiz, newNote, signedInDevice } from './testing/testDevice';

const server = await startTestServer();
afterAll(() => server.close());

const YEAR = 365 * 86_400_000;

/** A teacher's two devices, which both hold a yellow highlight. The phone is offline. */
async function twoDevices() {
  const school = await classWithQuiz(server.url);
  const laptop = await signedInDevice(server.url, school.teacher.email);
  await laptop.account.save('annotations', {
    ...newNote(''),
    kind: 'highlight',
    color: 'yellow',
    text: null,
  });
  await laptop.settled();
  const phone = await signedInDevice(server.url, school.teacher.email);
  phone.setOnline(false);

  async function expectOnBoth(name, records) {
    await laptop.settled();
    phone.setOnline(true);
    await phone.settled();
    for (const device of [phone, laptop]) {
      await expect.poll(() => device.records(name)).toMatchObject(records);
    }
  }
  return { ...school, phone, laptop, mark: phone.records('annotations')[0], expectOnBoth };
}

test.each([
  [{ score: 14 }, { comment: 'Good' }],
  [{ comment: 'Good' }, { score: 14 }],
])('%o entered offline and %o entered elsewhere both stay', async (offline, elsewhere) => {
  const { phone, laptop, grade, expectOnBoth } = await twoDevices();
  await phone.account.saveGrades({ ...grade, ...offline });
  await laptop.account.saveGrades({ ...grade, ...elsewhere });
  await expectOnBoth('grades', [{ score: 14, comment: 'Good' }]);
});

test.each([
  [{ status: 'excused' }, { score: 14 }, { score: 14, status: null }],
  [{ score: 14 }, { status: 'missing' }, { score: 0, status: 'missing' }],
  [{ late: true }, { score: 14 }, { score: 14, late: true }],
])('%o offline, and later %o elsewhere, give one whole mark', async (offline, elsewhere, mark) => {
  const { phone, laptop, grade, expectOnBoth } = await twoDevices();
  await phone.account.saveGrades({ ...grade, ...offline });
  await laptop.tick();
  await laptop.account.saveGrades({ ...grade, ...elsewhere });
  await expectOnBoth('grades', [mark]);
});

test('a highlight recoloured offline keeps the note that was added elsewhere', async () => {
  const { phone, laptop, mark, expectOnBoth } = await twoDevices();
  await laptop.account.update('annotations', mark, { text: 'Exam!' });
  await phone.tick();
  await phone.account.update('annotations', mark, { ...mark, color: 'blue' });
  await expectOnBoth('annotations', [{ color: 'blue', text: 'Exam!' }]);
});

test('an edit that waits shows over the newest version, and hides none of its other fields', async () => {
  const { phone, laptop, mark } = await twoDevices();
  await phone.account.update('annotations', mark, { color: 'blue' });
  phone.network.fate = (request) => (request.includes('/sync/') ? 'loseRequest' : 'deliver');
  phone.setOnline(true);
  await laptop.account.update('annotations', mark, { text: 'Exam!' });
  await expect
    .poll(() => phone.records('annotations'))
    .toMatchObject([{ color: 'blue', text: 'Exam!' }]);
  expect(phone.state.outbox).toHaveLength(1);
});

test('a second offline edit does not make the first one newer', async () => {
  const { phone, laptop, grade, expectOnBoth } = await twoDevices();
  await phone.account.saveGrades({ ...grade, score: 14 });
  await laptop.tick();
  await laptop.account.saveGrades({ ...grade, score: 15 });
  await phone.tick();
  await phone.account.saveGrades({ ...grade, comment: 'Good' });
  await expectOnBoth('grades', [{ score: 15, comment: 'Good' }]);
});

test('an edit made while another is in flight arrives too', async () => {
  const { laptop, mark, expectOnBoth } = await twoDevices();
  laptop.network.rewrite = async (request) => {
    if (!request.includes('/sync/')) return;
    laptop.network.rewrite = undefined;
    await laptop.account.update('annotations', mark, { text: 'Exam!' });
  };
  await laptop.account.update('annotations', mark, { color: 'blue' });
  await expectOnBoth('annotations', [{ color: 'blue', text: 'Exam!' }]);
});

test('an undo takes back its own change and no other', async () => {
  const { phone, laptop, mark, expectOnBoth } = await twoDevices();
  const blue = { ...mark, color: 'blue' };
  await phone.account.update('annotations', mark, blue);
  await laptop.account.update('annotations', mark, { text: 'Exam!' });
  await phone.tick();
  await phone.account.update('annotations', blue, mark);
  await expectOnBoth('annotations', [{ color: 'yellow', text: 'Exam!' }]);
});

test.each([true, false])('a deletion can be undone (already sent: %s)', async (sent) => {
  const { phone, expectOnBoth } = await twoDevices();
  const details = { weekday: 1, start: '09:00', end: '10:00', subject: 'Art', room: 'Lab 2' };
  await phone.account.save('slots', { id: randomUUID(), ...details });
  const [slot] = phone.records('slots');
  await phone.account.remove('slots', slot);
  expect(phone.records('slots')).toEqual([]);
  if (sent) await expectOnBoth('slots', []);
  await phone.account.restore('slots', slot);
  await expectOnBoth('slots', [details]);
});

test('a form saved untouched sends nothing', async () => {
  const { phone, mark } = await twoDevices();
  await phone.account.update('annotations', mark, { ...mark });
  expect(phone.state.outbox).toEqual([]);
});

test('once a server that was a year fast is corrected, an old offline edit no longer wins', async () => {
  const { phone, laptop, mark, grade, expectOnBoth } = await twoDevices();
  phone.network.rewrite = (_, { body }) => {
    if (body?.now) body.now = new Date(Date.now() + YEAR).toISOString();
  };
  await phone.account.catchUp();
  await phone.account.update('annotations', mark, { color: 'blue' });
  phone.network.rewrite = undefined;
  await expectOnBoth('annotations', [{ color: 'blue' }]);

  phone.setOnline(false);
  await phone.account.saveGrades({ ...grade, score: 14 });
  await laptop.tick();
  await laptop.account.saveGrades({ ...grade, score: 15 });
  await expectOnBoth('grades', [{ score: 15 }]);
});

test('a queued record that the server refuses does not take the rest of its batch with it', async () => {
  const { phone, laptop } = await twoDevices();
  const subject = (name) => ({ id: randomUUID(), name, color: '#112233' });
  await phone.account.save('subjects', subject('Art'));
  // 0.1.0 queued names that show nothing.
  const unseen = { ...subject('\u200b'), updatedAt: new Date().toISOString() };
  const write = { kind: 'edit', lane: 'subjects', route: 'subjects' };
  await phone.account.outbox.add({ ...write, id: unseen.id, body: { changes: [unseen] } });
  await phone.account.save('subjects', subject('Music'), subject('Physics'));

  phone.setOnline(true);
  const names = () =>
    laptop
      .records('subjects')
      .map(({ name }) => name)
      .sort();
  await expect.poll(names).toEqual(['Art', 'Music', 'Physics']);
  await expect.poll(() => phone.state.outbox).toMatchObject([{ id: unseen.id, state: 'refused' }]);
});

test('queued marks travel together, and one that is refused takes no other with it', async () => {
  const { phone, laptop, grade, students } = await twoDevices();
  const requests = [];
  phone.network.rewrite = (request) => void requests.push(request);
  const saveAll = (...scores) =>
    phone.account.saveGrades(
      ...scores.map((score, at) => ({ ...grade, studentId: students[at].id, score })),
    );
  const scores = () =>
    laptop
      .records('grades')
      .map(({ score }) => score)
      .sort();
  await saveAll(1, 2);
  phone.setOnline(true);
  await expect.poll(scores).toEqual([1, 2]);
  await phone.settled();
  expect(requests.filter((request) => request.includes('/grades'))).toHaveLength(1);

  await saveAll(21, 4);
  await expect.poll(scores).toEqual([1, 4]);
  await expect
    .poll(() => phone.state.outbox)
    .toMatchObject([{ state: 'refused', refusal: 'scoreAboveMax', body: { score: 21 } }]);
});
