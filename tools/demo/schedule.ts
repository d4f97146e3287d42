import { randomUUID } from 'node:crypto';
import type { Person } from './people';
import type { School } from './school';

const periods = [
  ['08:30', '09:20'],
  ['09:25', '10:15'],
  ['10:40', '11:30'],
  ['11:35', '12:25'],
  ['13:30', '14:20'],
] as const;

interface Lesson {
  subject: string;
  room: string;
  groupId?: string;
}

/** `week` has a row for each day from Monday, and in it a lesson or a gap for each period. */
async function saveWeek(person: Person, week: (Lesson | null)[][]): Promise<void> {
  const updatedAt = new Date().toISOString();
  const changes = week.flatMap((lessons, day) =>
    periods.flatMap(([start, end], period) => {
      const lesson = lessons[period];
      return lesson ? { ...lesson, id: randomUUID(), updatedAt, weekday: day + 1, start, end } : [];
    }),
  );
  await person.call('slots', { body: { changes } });
}

export async function seedSchedule(school: School): Promise<void> {
  const biology = { subject: 'Biology', room: 'Lab 2', groupId: school.biology.id };
  const history = { subject: 'History', room: 'B14', groupId: school.history.id };
  const maths = { subject: 'Maths', room: 'A3' };
  const english = { subject: 'English', room: 'B2' };
  const art = { subject: 'Art', room: 'Studio' };
  const sport = { subject: 'Sport', room: 'Gym' };
  await saveWeek(school.student, [
    [maths, biology, english, null, art],
    [english, maths, history, sport],
    [biology, biology, maths, english],
    [history, english, null, maths, art],
    [maths, history, biology, null, sport],
  ]);

  const other = { subject: 'Biology', room: 'Lab 1', groupId: school.otherBiology.id };
  await saveWeek(school.teacher, [
    [other, biology],
    [null, null, other, other],
    [biology, biology, null, { subject: 'Meeting', room: 'Library' }],
    [null, other],
    [null, null, biology],
  ]);
}
