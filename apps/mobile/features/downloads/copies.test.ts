import { expect, test, vi } from 'vitest';
import { stateOf } from './copies';

vi.mock('@/data', () => import('@/data/localValues'));

test.each([
  [2, 'same', 'downloaded'],
  [3, 'same', 'stale'],
  [1, 'same', 'downloaded'],
  [2, 'other', 'stale'],
  [1, 'other', 'stale'],
])(
  'a copy of version 2, where the server has version %i with the %s bytes, is %s',
  (version, sha256, state) => {
    expect(stateOf({ version, sha256 }, { version: 2, sha256: 'same' }, undefined)).toBe(state);
  },
);
