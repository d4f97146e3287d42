import { expect, test } from 'vitest';
import { settingsFrom } from './environment';
import { defaultSettings } from './settings';

test('empty variables count as unset, and stray spaces and capitals do no harm', () => {
  expect(settingsFrom({ PORT: '', DATABASE_URL: ' ' })).toEqual(defaultSettings);
  const env = { PORT: ' 80 ', LOG_LEVEL: 'INFO', TRUST_PROXY: '::1, 10.0.0.0/8' };
  expect(settingsFrom(env)).toMatchObject({ port: 80, logLevel: 'info' });
});

test.each([
  ':memory:',
  'postgresql://school:p%2Fss@db.example:5432/school?sslmode=verify-full',
  'postgres:///school?host=/var/run/postgresql',
])('DATABASE_URL may be %s', (url) => {
  expect(settingsFrom({ DATABASE_URL: url }).databaseUrl).toBe(url);
});

test.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['PORT', '40.5'],
  ['DATABASE_URL', 'mysql://school:hunter2@db.example/school'],
  ['DATABASE_URL', 'postgres://school:12/hunter2@db.example/school'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '127.0.0.1;::1'],
  ['LOG_LEVEL', 'loud'],
  ['TOKEN_SECRET', 'hunter2'],
  ['OCR_DIR', 'no-such-folder'],
  ['OCR_DIR', 'package.json'],
  ['WEB_DIR', 'docs'],
  ['S3_ENDPOINT', 'files.example'],
])('%s=%s is refused by name, and not repeated', (name, value) => {
  const parse = () => settingsFrom({ [name]: value });
  expect(parse).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  expect(parse).not.toThrow(value);
});

test('half of the S3 settings are refused', () => {
  expect(() => settingsFrom({ S3_BUCKET: 'books', S3_ACCESS_KEY_ID: 'school' })).toThrow(
    'An S3 store also needs S3_ENDPOINT, S3_SECRET_ACCESS_KEY.',
  );
});
