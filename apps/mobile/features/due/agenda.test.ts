import { createInstance } from 'i18next';
import { afterEach, expect, test, vi } from 'vitest';
import { en } from '@/locales/en';
import { createFormats } from '@/locales/formats';
import { arrange, progressOf, summarise } from './agenda';
import { describeDue } from './describeDue';

afterEach(() => vi.unstubAllEnvs());

const t = await createInstance().init({ lng: 'en', resources: { en }, defaultNS: 'due' });

test.each([
  // The end of Friday 26 March in Madrid, two days before its clocks go forward.
  ['Europe/Madrid', '2027-03-26T22:59:59.999Z', '2027-03-22T09:00Z', 'Due Friday'],
  ['Europe/Madrid', '2027-03-26T22:59:59.999Z', '2027-03-25T22:59Z', 'Due tomorrow'],
  ['Europe/Madrid', '2027-03-26T22:59:59.999Z', '2027-03-25T23:00Z', 'Due today'],
  ['Europe/Madrid', '2027-03-26T22:59:59.999Z', '2027-03-26T22:59:30Z', 'Due today'],
  ['Europe/Madrid', '2027-03-26T22:59:59.999Z', '2027-03-26T23:00Z', 'Was due yesterday'],
  ['Europe/Madrid', '2027-03-26T22:59:59.999Z', '2027-03-19T09:00Z', 'Due Mar 26, 2027'],
  ['Asia/Tokyo', '2027-03-26T22:59:59.999Z', '2027-03-22T09:00Z', 'Due Saturday, 7:59 AM'],
  ['America/Lima', '2027-03-26T22:59:59.999Z', '2027-03-26T23:00Z', 'Was due today, 5:59 PM'],
  ['Europe/Madrid', '2027-03-26T23:00:00.000Z', '2027-03-26T09:00Z', 'Due today at midnight'],
  // Under 24 hours away, and yet the day after tomorrow.
  ['Europe/Madrid', '2027-03-28T22:15:00.000Z', '2027-03-27T22:45Z', 'Due Monday, 12:15 AM'],
])('in %s, %s reads at %s as "%s"', (zone, dueAt, now, words) => {
  vi.stubEnv('TZ', zone);
  const shown = describeDue(dueAt, new Date(now), t, createFormats('en-US', t));
  expect(shown.replace(/\s/g, ' ')).toBe(words);
});

const now = new Date(2027, 0, 20, 12);
const on = (day: number, hour = 18) => new Date(2027, 0, day, hour).toISOString();
const group = { teaches: false, joinedAt: on(3) };
const days = {
  beforeJoining: 2,
  longDone: 5,
  missed: 6,
  doneLate: 7,
  justTicked: 19,
  tonight: 20,
  doneEarly: 21,
  soon: 26,
  far: 27,
};
const homework = Object.entries(days).map(([id, day]) => ({ group, post: { id, dueAt: on(day) } }));
const ticks = {
  longDone: { updatedAt: on(4) },
  doneLate: { updatedAt: on(18) },
  justTicked: { updatedAt: on(20, 11) },
  doneEarly: { updatedAt: on(4) },
};

test('the list goes by day, and keeps in place what was ticked during this visit', () => {
  const sections = arrange(homework, ticks, now, on(20, 10));
  expect(sections.map(([name, items]) => [name, ...items.map(({ post }) => post.id)])).toEqual([
    ['overdue', 'missed', 'justTicked'],
    ['today', 'tonight'],
    ['tomorrow', 'doneEarly'],
    ['week', 'soon'],
    ['later', 'far'],
    ['past', 'doneLate', 'longDone', 'beforeJoining'],
  ]);
});

test('the ring leaves out what was never owed, and what was done long ago', () => {
  expect(summarise(homework, ticks, now)).toEqual({ done: 3, total: 7, overdue: 1, today: 1 });
  const handedOver = homework.map(({ post }) => ({
    post,
    group: { ...group, asksToTeach: false },
  }));
  expect(summarise(handedOver, {}, now).total).toBe(0);
});

test('a teacher’s count is over the pupils who were there in time', () => {
  const member = (userId, fields = {}) => ({
    userId,
    displayName: userId,
    status: 'active',
    joinedAt: on(1),
    ...fields,
  });
  const members = [
    member('ana'),
    member('ben'),
    member('removed', { status: 'removed' }),
    member('colleague', { role: 'teacher' }),
    member('newcomer', { joinedAt: on(9) }),
  ];
  const progress = progressOf({ dueAt: on(8) }, members, { ana: {}, removed: {} });
  expect(progress).toMatchObject({ done: [{ userId: 'ana' }], notDone: [{ userId: 'ben' }] });
});
