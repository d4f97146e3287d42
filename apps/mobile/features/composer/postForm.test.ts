import { afterEach, expect, test, vi } from 'vitest';
import { postForm, suggestedSchedule } from './postForm';

const now = () => new Date('2027-03-27T12:00:00Z');
const groupIds = ['3f0e1c9a-7d52-4c1b-9a44-0c6f5e2b8d17'];
const values = { body: ' Quiz ', groupIds, materialIds: [], quote: null, schedule: null };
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
