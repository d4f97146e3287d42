import { expect, test } from 'vitest';
import { readServerAddress } from './serverAddress';

test.each([
  ['textbook.school.test', 'https://textbook.school.test'],
  ['  HTTPS://Textbook.School.test/app/library?x=1 ', 'https://textbook.school.test'],
  ['school.test:8443/', 'https://school.test:8443'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['172.31.0.2:4000', 'http://172.31.0.2:4000'],
  ['172.32.0.2', 'https://172.32.0.2'],
  ['library-pc.local:4000', 'http://library-pc.local:4000'],
  ['localhost:4000', 'http://localhost:4000'],
])('"%s" is %s', (typed, origin) => {
  expect(readServerAddress(typed)).toEqual({ origin });
});

test.each([
  '',
  'my school',
  'https://',
  'ftp://school.test',
  'ana@school.test',
  'javascript:alert(1)',
])('"%s" is no address', (typed) => {
  expect(readServerAddress(typed)).toEqual({ problem: 'invalid' });
});

test.each(['http://school.test', 'http://192.168.1.20.school.test', 'http://[2001:db8::1]'])(
  '%s would expose passwords',
  (typed) => {
    expect(readServerAddress(typed)).toEqual({ problem: 'insecure' });
  },
);
