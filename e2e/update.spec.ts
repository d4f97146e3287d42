import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnTestServer } from '@textbook/server/testing/spawn';
import { School } from '../tools/testing/school';
import {
  button,
  expect,
  field,
  goOffline,
  heading,
  installServiceWorker,
  navigate,
  signIn,
  test,
  text,
} from './fixtures';

const SCRIPTS = '_expo/static/js/web';

/** Gives every script a new name, as a release does, and leaves none under its old one. */
function release(build: string) {
  const scripts = readdirSync(join(build, SCRIPTS)).map((name) => `${SCRIPTS}/${name}`);
  const renamed = (words: string) => words.replace(/(web\/\w+-[0-9a-f]{32})\.js/g, '$1-next.js');
  for (const file of [...scripts, 'index.html', 'service-worker.js']) {
    const content = renamed(readFileSync(join(build, file), 'utf8'));
    writeFileSync(join(build, file), content.replace(/("index.html",revision:")/, '$1next'));
    renameSync(join(build, file), join(build, renamed(file)));
  }
}

test('a new release reaches an app that stays open, and no draft is lost', async ({ page }) => {
  const build = test.info().outputPath('build');
  cpSync('apps/mobile/dist', build, {
    recursive: true,
    filter: (path) => !/\.(gz|br)$/.test(path),
  });
  const unloaded = readdirSync(join(build, SCRIPTS)).find((name) => name.startsWith('workbook'));
  const statusOfOldScript = () =>
    page.evaluate(async (url) => {
      return (await fetch(url, { cache: 'no-store' })).status;
    }, `/app/${SCRIPTS}/${unloaded}`);
  const server = await spawnTestServer({ DATABASE_URL: '', WEB_DIR: build });

  try {
    await page.goto(server.url);
    await signIn(page, await new School(server.url).teacher());
    await expect(heading(page, 'Library')).toBeVisible();
    await installServiceWorker(page);
    await navigate(page, 'upload');
    await field(page, 'Title').fill('Cells');

    release(build);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(text(page, 'A new version is ready')).toBeVisible();
    expect(await statusOfOldScript()).toBe(200);

    // The upload form has no draft.
    await button(page, 'Reload').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Title')).toHaveValue('Cells');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(heading(page, 'Library')).toBeVisible();

    await navigate(page, 'group-form');
    await field(page, 'Name').fill('Biology 9B');
    await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
    await expect(field(page, 'Name')).toHaveValue('Biology 9B');
    await expect(page.locator('script[src*="/index-"]')).toHaveAttribute('src', /-next\.js$/);
    await expect(button(page, 'Reload')).toBeHidden();
    await expect.poll(statusOfOldScript).toBe(404);

    await goOffline(page);
    await page.reload();
    await expect(field(page, 'Name')).toHaveValue('Biology 9B');
  } finally {
    await page.close();
    await server.close();
  }
});
