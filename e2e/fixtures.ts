import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { spawnTestServer } from '../apps/server/src/testing/spawn';
import { School, type Person } from '../tools/testing/school';
import { deferServiceWorker, navigate, signIn } from './actions';
import { startTwoServers } from './cluster/twoServers';

export * from './actions';
export { expect, type Page, type Person };

export const desktop = { viewport: { width: 1280, height: 800 } };

interface Fixtures {
  /**
   * A browser of someone's own, signed in on a fresh install. `path` is an address under `/app/`.
   * An uncaught error in it fails the test.
   */
  open(person: Person, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

/** Set by `cluster/playwright.config.ts`. */
export interface Options {
  /** Two servers on PostgreSQL with their books here, in place of one on SQLite. */
  cluster: 'folder' | 'bucket' | undefined;
  /** Kills one of the two in the middle of each test. */
  killOne: boolean;
}

interface WorkerFixtures extends Options {
  servers: Awaited<ReturnType<typeof spawnTestServer | typeof startTwoServers>>;
  school: School;
}

export const test = base.extend<Fixtures & { killing: undefined }, WorkerFixtures>({
  cluster: [undefined, { scope: 'worker', option: true }],
  killOne: [false, { scope: 'worker', option: true }],

  servers: [
    async ({ cluster }, use) => {
      const servers = await (cluster
        ? startTwoServers({ bucket: cluster === 'bucket' })
        : spawnTestServer({ DATABASE_URL: '' }));
      await use(servers);
      await servers.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  school: [({ servers }, use) => use(new School(servers.url)), { scope: 'worker' }],

  killing: [
    ({ servers, killOne }, use) => {
      const run = () => use(undefined);
      return killOne && 'withOneKilled' in servers ? servers.withOneKilled(run) : run();
    },
    { auto: true },
  ],

  baseURL: ({ school }, use) => use(`${school.url}/app/`),

  async open({ browser, baseURL }, use) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (person, path, options) => {
      const page = await browser.newPage({ baseURL, ...options });
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await deferServiceWorker(page);
      await page.goto('./');
      await signIn(page, person);
      await expect(page.getByRole('tablist')).toBeVisible();
      if (path) await navigate(page, path);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(errors).toEqual([]);
  },
});
