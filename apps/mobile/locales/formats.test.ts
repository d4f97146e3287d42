import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { en } from './en';
import { es } from './es';
import { clockOf, createFormats, dayOf, toDate } from './formats';

// West of Greenwich, where a bare day that is read as UTC shows as the day before.
process.env.TZ = 'America/Mexico_City';

const i18n = createInstance();
await i18n.init({ resources: { en, es }, defaultNS: 'common' });
const [american, british, spanish] = ['en-US', 'en-GB', 'es-ES'].map((locale) =>
  createFormats(locale, i18n.getFixedT(locale)),
);

test('a calendar day stays that day', () => {
  expect(american.date('2027-01-06')).toBe('Jan 6, 2027');
  expect(british.date('2027-01-06')).toBe('6 Jan 2027');
  expect(spanish.date('2027-01-06')).toBe('6 ene 2027');
  expect(dayOf(toDate('2027-01-06'))).toBe('2027-01-06');
});

test('a timestamp is shown in local time', () => {
  expect(clockOf(toDate('2027-01-06T15:05:00.000Z'))).toBe('09:05');
  expect(spanish.time('2027-01-06T20:05:00.000Z')).toBe('14:05');
  expect(american.clock('14:05')).toMatch(/^2:05\sPM$/);
});

test('the week runs from Monday to Sunday', () => {
  expect([american.weekday(1), spanish.weekday(7)]).toEqual(['Monday', 'domingo']);
});

test.each([
  ['2027-01-06T12:30', 'just now'],
  ['2027-01-06T11:59:30', 'just now'],
  ['2027-01-06T11:01', '59 min ago'],
  ['2027-01-05T12:01', '23 h ago'],
  ['2027-01-05T00:00', 'yesterday'],
  ['2027-01-04T23:59', 'Jan 4'],
  ['2026-12-31T10:00', 'Dec 31, 2026'],
])('at noon on 6 January 2027, %s is "%s"', (when, shown) => {
  expect(american.ago(when, toDate('2027-01-06T12:00').getTime())).toBe(shown);
});

test('numbers follow the locale', () => {
  expect([american.number(7.5), spanish.number(7.5), american.number(75, 1)]).toEqual([
    '7.5',
    '7,5',
    '75.0',
  ]);
  expect([american.percent(28.8), spanish.percent(28.8)]).toEqual(['28.8%', '28,8\u00a0%']);
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [999_999, '1 MB'],
  [1_440_000, '1.4 MB'],
  [2e12, '2,000 GB'],
])('%d bytes are %s', (size, shown) => {
  expect(american.bytes(size)).toBe(shown.replace(' ', '\u00a0'));
});
