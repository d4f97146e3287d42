import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// `*.test.ts` runs here, in Node. `*.test.tsx` renders screens, and runs under Jest.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile', import.meta.url)) } },
  test: {
    include: ['{apps,packages,tools}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
