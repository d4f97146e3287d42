import { defineConfig } from 'vitest/config';

// Checks that need more than a fresh clone has: real books, LibreOffice, PostgreSQL, a store.
export default defineConfig({
  test: { include: ['checks/**/*.test.ts'], testTimeout: 600_000, hookTimeout: 600_000 },
});
