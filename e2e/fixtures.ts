import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { School, type Person } from '../tools/testing/school';
import { startServerProcess } from '../tools/testing/serverProcess';
import { signIn } from './actions';

export * from './actions';
export { expect, type Page, type Person };

export const desktop = { viewport: { width: 1280, height: 800 } };

interface Fixtures {
  /**
   * A browser of someone's own, signed in through the form. `path` is an address under `/app/`.
   * An uncaught error in it fails the test.
   */
  open(person: Person, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { school: School }>({
  school: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startServerProcess();
      await use(new School(server.url));
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ school }, use) => use(`${school.url}/app/`),

  async open({ browser, baseURL }, use) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (person, path, options) => {
      const page = await browser.newPage({ baseURL, ...options });
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await page.goto('./');
      await signIn(page, person);
      await expect(page.getByRole('tablist')).toBeVisible();
      if (path) await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(errors).toEqual([]);
  },
});
