import { dueDayOf } from '@textbook/contract';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { dueDatesOf, postForm, suggestedSchedule } from './postForm';

const now = () => new Date('2027-03-27T12:00:00Z');
const groupIds = ['3f0e1c9a-7d52-4c1b-9a44-0c6f5e2b8d17'];
const unset = { quote: null, schedule: null, due: null, maxScore: null };
const values = { title: '', body: ' Quiz ', groupIds, materialIds: [], ...unset };
const parse = (fields: object) => postForm(now).safeParse({ ...values, ...fields });
const problemsOf = (fields: object) => parse(fields).error?.issues.map(({ message }) => message);

afterEach(() => vi.unstubAllEnvs());

test('a schedule is read in the device’s time zone, across a change of the clocks', () => {
  vi.stubEnv('TZ', 'Europe/Madrid');
  const schedule = suggestedSchedule(now());
  expect(schedule).toEqual({ day: '2027-03-28', time: '08:00' });
  expect(parse({ schedule }).data?.scheduledFor).toBe('2027-03-28T06:00:00.000Z');
});

test('names what is wrong', () => {
  expect(problemsOf({})).toBeUndefined();
  expect(problemsOf({ body: ' \n', groupIds: [] })).toEqual(['required', 'chooseGroup']);
  expect(problemsOf({ body: '👩‍🔬'.repeat(4000) })).toBeUndefined();
  expect(problemsOf({ body: 'a'.repeat(4001) })).toEqual(['tooLong:4000']);
  expect(problemsOf({ schedule: { day: '2027-03-26', time: '08:00' } })).toEqual(['past']);
  expect(problemsOf({ schedule: { day: '', time: '08:00' } })).toEqual(['date']);
});

const dueOn = (day: string, time = '23:59') => ({ common: { day, time }, byGroup: null });

test('a due date is the day that was picked, in any time zone and on any day of the year', () => {
  const zones = [
    'America/St_Johns',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'UTC',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.nat(365),
      fc.constantFrom('01:30', '08:00', '23:59'),
      (zone, days, time) => {
        vi.stubEnv('TZ', zone);
        const day = new Date(Date.UTC(2028, 0, 1 + days)).toISOString().slice(0, 10);
        const written = parse({ due: dueOn(day, time) }).data.dueAtByGroup[groupIds[0]];
        expect(dueDayOf(written)).toBe(day);
        expect(Date.parse(written) - new Date(`${day}T${time}`).getTime()).toBe(
          time === '23:59' ? 59_999 : 0,
        );
      },
    ),
    { seed: 1 },
  );
});

test('a due date lies ahead, and after the post appears, unless an edit leaves it alone', () => {
  vi.stubEnv('TZ', 'Europe/London');
  const schedule = { day: '2027-04-02', time: '08:00' };
  expect(problemsOf({ due: dueOn('2027-04-01'), schedule })).toEqual(['dueBeforePost']);
  expect(problemsOf({ due: dueOn('2027-04-01', '') })).toEqual(['time']);
  const due = dueOn('2027-03-01', '22:59');
  expect(problemsOf({ due })).toEqual(['past']);

  const held = dueDatesOf([{ groupId: groupIds[0], dueAt: '2027-03-01T22:59:59.999Z' }]);
  expect(postForm(now, held).parse({ ...values, due }).dueAtByGroup).toEqual(held);
});

test('a maximum is read as a score is, and counts only with a due date', () => {
  const due = dueOn('2027-04-01');
  expect(parse({ due, maxScore: ' 7,5 ' }).data.maxScore).toBe(7.5);
  expect(problemsOf({ due, maxScore: 'ten' })).toEqual(['notPositive']);
  expect(parse({ maxScore: 'ten' }).data.maxScore).toBeNull();
});
