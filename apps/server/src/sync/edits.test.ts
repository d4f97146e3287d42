import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import { expect, test } from 'vitest';
import { seedClass } from '../testing/client';
import { HOUR, inMs, outcome, quiz, serverForFile } from '../testing/suite';

const { url } = await serverForFile();
const { teacher, group, students } = await seedClass(url, ['Ana']);
const pdf = await makePdf(['Cells']);

async function newGrade() {
  const { id } = await teacher.call('createAssessment', { params: group, body: quiz });
  const params = { id, studentId: students[0].id };
  return (body) => teacher.call('putGrade', { params, body });
}

test('a score alone keeps the comment, and the reverse', async () => {
  const put = await newGrade();
  expect(await put({ comment: 'Neat' })).toMatchObject({ score: null, comment: 'Neat' });
  expect(await put({ score: 14 })).toMatchObject({ score: 14, comment: 'Neat' });
  expect(await put({ comment: '' })).toMatchObject({ score: 14, comment: '' });
  expect(await put({ score: null, comment: 'Ill' })).toMatchObject({ score: null, comment: 'Ill' });
  expect(await outcome(put({}))).toBe('invalid');
});

test('a score given offline arrives after a later comment, but not over a later score', async () => {
  const put = await newGrade();
  await put({ comment: 'Neat' });
  const both = { score: 14, comment: 'Neat' };
  expect(await put({ score: 14, updatedAt: inMs(-HOUR) })).toMatchObject(both);
  expect(await put({ score: 9, comment: 'Old', updatedAt: inMs(-2 * HOUR) })).toMatchObject(both);
});

test('each field of an edit counts from its own time', async () => {
  const put = await newGrade();
  await put({ score: 10, comment: 'Laptop', updatedAt: inMs(-2 * HOUR) });
  const fieldTimes = { score: inMs(-3 * HOUR), comment: inMs(-HOUR) };
  expect(await put({ score: 5, comment: 'Phone', fieldTimes })).toMatchObject({
    score: 10,
    comment: 'Phone',
  });
});

test('a note from one device and a colour from another both stay, in either order', async () => {
  for (const reversed of [false, true]) {
    const place = { id: randomUUID(), materialId: randomUUID(), page: 1 };
    const mark = { ...place, kind: 'highlight', color: 'green', updatedAt: inMs(-3 * HOUR) };
    const edit = (field, value, updatedAt) => {
      return { ...mark, [field]: value, updatedAt, fieldTimes: { [field]: updatedAt } };
    };
    const edits = [edit('text', 'Exam!', inMs(-2 * HOUR)), edit('color', 'blue', inMs(-HOUR))];
    let items;
    for (const change of [mark, ...(reversed ? edits.reverse() : edits)]) {
      ({ items } = await teacher.call('annotations', { body: { changes: [change] } }));
    }
    expect(items.find(({ id }) => id === mark.id)).toMatchObject({ color: 'blue', text: 'Exam!' });
  }
});

test('a deletion that loses to a later edit erases nothing', async () => {
  const rects = [{ x: 0, y: 0, w: 1, h: 1 }];
  const [created, noted, deleted, recoloured] = [4, 3, 2, 1].map((hours) => inMs(-hours * HOUR));
  const deletions = [
    [{ text: 'Exam!', fieldTimes: { text: noted, deleted } }, 'Exam!'],
    // As 0.1.0 sends it, naming no fields.
    [{ text: null }, 'Learn'],
  ];
  for (const [deletion, text] of deletions) {
    const ids = { id: randomUUID(), materialId: randomUUID() };
    const mark = { ...ids, page: 1, kind: 'highlight', color: 'green', rects, text: 'Learn' };
    let items;
    for (const change of [
      { ...mark, updatedAt: created },
      { ...mark, color: 'blue', updatedAt: recoloured, fieldTimes: { color: recoloured } },
      { ...mark, ...deletion, deleted: true, updatedAt: deleted },
    ]) {
      ({ items } = await teacher.call('annotations', { body: { changes: [change] } }));
    }
    expect(items.find(({ id }) => id === mark.id)).toMatchObject({ color: 'blue', text, rects });
  }
});

test('groups and attachments are added and removed without touching the others', async () => {
  const [a, b, c] = await Promise.all([1, 2, 3].map(() => teacher.createGroup()));
  const book = await teacher.upload(pdf, { groupIds: [a.id] });
  const post = await teacher.post(b, 'Read this', { materialIds: [book.id] });
  const share = async (groupIds) =>
    (await teacher.call('updateMaterial', { params: book, body: { groupIds } })).groupIds;
  expect(await share({ add: [c.id] })).toEqual([a.id, b.id, c.id].sort());
  expect(await share({ remove: [a.id] })).toEqual([b.id, c.id].sort());

  const other = await teacher.upload(pdf);
  const edit = async (body) => (await teacher.call('updatePost', { params: post, body })).items[0];
  await edit({ materialIds: { add: [other.id] } });
  expect((await edit({ body: 'Read these' })).materialIds).toEqual([book.id, other.id]);
  expect((await edit({ materialIds: { remove: [book.id] } })).materialIds).toEqual([other.id]);
});
