// The acceptance checks again, with teachers on one server and students on another:
//   DATABASE_URL=postgres://… npx tsx tools/with-seaweedfs.ts npx playwright test -c e2e/cluster
import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import type { Options } from '../fixtures';

export default defineConfig<object, Options>({
  ...base,
  testDir: '..',
  projects: (['folder', 'bucket'] as const).flatMap((cluster) => [
    { name: cluster, grep: /Acceptance/, use: { cluster } },
    {
      name: `${cluster}, one killed`,
      // Help asks nothing of a server, so there is no moment to kill one at.
      grep: /Acceptance (?!12)/,
      use: { cluster, killOne: true },
    },
  ]),
});
