import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import { call, signUp } from '../../testing/client';

const PAGES = [
  'Chapter 1\nEvery living thing is made of cells.',
  'Plants make sugar by photo-\nsynthesis. En español: la fotosíntesis.',
  { text: 'A table of photosynthesis rates', rotation: 90 as const },
];

/** A small school with a row in every table that lasts, and a value of every type. */
export async function seedSampleSchool(url: string) {
  const teacher = await signUp(url, 'teacher', { email: 'marta@school.example' });
  const ana = await signUp(url, 'student', { email: 'ana@school.example' });
  const group = await teacher.createGroup();
  await ana.join(group);

  const pdf = await makePdf(PAGES);
  const book = await teacher.indexed(await teacher.upload(pdf, { groupIds: [group.id] }));
  const homework = { title: 'Plants', dueAt: '2027-01-15T08:00:00.000Z', materialIds: [book.id] };
  const post = await teacher.post(group, 'Read page 2 🌱', homework);
  const rects = [{ x: 0.125, y: 0.08, w: 0.3, h: 0.02 }];
  const quote = { materialId: book.id, version: 1, page: 2, text: 'Plants make sugar', rects };
  await ana.comment(post, '¿Y de noche?', { kind: 'question', quote });
  await teacher.call('deleteComment', { params: await ana.comment(post, 'Oops') });
  const rude = await teacher.comment(post, 'Hurry up');
  await ana.call('reportComment', { params: rude });
  await teacher.call('deleteComment', { params: rude });

  const thread = await ana.call('openThread', { body: { userId: teacher.id } });
  await ana.call('sendMessage', { params: thread, body: { body: 'I was ill on Monday' } });
  const quiz = await teacher.call('createAssessment', {
    params: group,
    body: { kind: 'quiz', title: 'Cells', date: '2027-01-04', maxScore: 20 },
  });
  await teacher.call('putGrade', {
    params: { id: quiz.id, studentId: ana.id },
    body: { score: 17.3, comment: 'Good work' },
  });
  const told = { score: 17.3, maxScore: 20, status: null, late: true, comment: 'Good work' };
  await teacher.call('putGrade', {
    params: { id: quiz.id, studentId: ana.id },
    body: { late: true },
  });
  const messages = [{ studentId: ana.id, mark: told, body: '17.3 / 20' }];
  await teacher.call('sendMarks', { params: quiz, body: { messages } });
  await teacher.call('updateGrading', {
    params: group,
    body: { method: 'points', scale: [{ label: 'Pass', from: 0 }] },
  });
  await teacher.call('updateTermDetails', {
    params: { id: group.id, studentId: ana.id },
    body: { studentNumber: '007' },
  });

  // A book that she hands over with a group, and gets back.
  const sam = await signUp(url, 'teacher', { email: 'sam@school.example', displayName: 'Sam' });
  await sam.join(group);
  await teacher.call('handOverGroup', { params: group, body: { userId: sam.id } });
  await sam.call('handOverGroup', { params: group, body: { userId: teacher.id } });

  const edit = () => ({ id: randomUUID(), updatedAt: new Date().toISOString() });
  const mark = { materialId: book.id, page: 2, kind: 'highlight', color: 'green' } as const;
  const slot = { weekday: 1, start: '09:00', end: '10:00', subject: 'Biology', room: 'Lab 2' };
  await ana.call('annotations', {
    body: { changes: [{ ...edit(), ...mark, rects, text: 'Exam!' }] },
  });
  await ana.call('ticks', { body: { changes: [{ ...edit(), id: post.id }] } });
  await ana.call('slots', { body: { changes: [{ ...edit(), ...slot }] } });
  await call(url, 'contactSupport', { body: { email: ana.email, body: 'My tablet is full' } });
  return { teacher, ana, group, book, pdf, post };
}
