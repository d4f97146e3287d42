import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnTestServer } from '@textbook/server/testing/spawn';
import { button, expect, goOffline, goOnline, test } from './fixtures';

test('a browser that keeps the app offline moves on to a new build', async ({ page }) => {
  const build = test.info().outputPath('build');
  cpSync('apps/mobile/dist', build, { recursive: true, filter: (path) => !path.endsWith('.gz') });
  const rewrite = (file: string, from: RegExp, to: string) =>
    writeFileSync(join(build, file), readFileSync(join(build, file), 'utf8').replace(from, to));
  const server = await spawnTestServer({ DATABASE_URL: '', WEB_DIR: build });

  try {
    await page.goto(server.url);
    await goOffline(page);
    rewrite('index.html', /<body>/, '<body data-build="next">');
    rewrite('service-worker.js', /"index.html",revision:"\w+"/, '"index.html",revision:"next"');
    await goOnline(page);

    await page.reload();
    await expect(page.locator('body')).not.toHaveAttribute('data-build');
    await button(page, 'Reload').click();
    await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
  } finally {
    await page.close();
    await server.close();
  }
});
