import { expect, test } from 'vitest';
import { ligatureAsTyped } from './arabic';

test.each([
  ['lam-alef, spelt out and so reversed', '\u0627\u0644', '\u0644\u0627'],
  ['lam-alef, named by its own code', '\u0644\u0627', '\u0644\u0627'],
  ['a Latin ligature', 'ffi', 'ffi'],
])('%s is read as typed', (_name, given, typed) => {
  expect(ligatureAsTyped(given)).toBe(typed);
});
