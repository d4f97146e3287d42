import { defineConfig } from 'vitest/config';
import { noSkips } from '../tools/testing/noSkips.ts';

// Checks that need more than a fresh clone has: real books, LibreOffice, PostgreSQL, a store.
// Those in `release` take minutes each, and have their own configuration.
export default defineConfig({
  test: {
    include: ['checks/*.test.ts'],
    reporters: ['default', ...noSkips()],
    maxWorkers: '50%',
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
