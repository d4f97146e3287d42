import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { noSkips } from './tools/testing/noSkips.ts';

/** CI runs these a second time, with PostgreSQL and S3, and then nothing in them may be skipped. */
const repeated = process.env.DATABASE_URL ? [] : ['apps/server', 'apps/mobile/data'];

// `*.test.ts` runs here, in Node. `*.test.tsx` renders screens, and runs under Jest.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile', import.meta.url)) } },
  test: {
    include: ['{apps,packages,tools}/**/*.test.ts'],
    reporters: ['default', ...noSkips(repeated)],
    // Most files start a server and its book workers besides.
    maxWorkers: '50%',
    retry: Number(process.env.TEST_RETRIES ?? 0),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
