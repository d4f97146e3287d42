import { readdirSync, statSync } from 'node:fs';
import { button, expect, expectAccessible, heading, openTab, signIn, test, text } from './fixtures';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 16_4 like Mac OS X) Mobile/15E148 Safari/604.1';

test('the app has a manifest, and offers to install where the browser can', async ({
  school,
  open,
}) => {
  const page = await open(await school.student());
  const devTools = await page.context().newCDPSession(page);
  const { url, errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, ...manifest } = JSON.parse(data!);
  expect(manifest).toMatchObject({ display: 'standalone', scope: '/app/', start_url: '/app/' });
  expect((await page.request.get(url)).headers()['content-type']).toMatch(/manifest\+json/);
  const forIos = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const src of [forIos, ...icons.map(({ src }) => src)]) {
    const icon = await page.request.get(new URL(src, url).href);
    expect(icon.headers()['content-type']).toBe('image/png');
  }

  await expect(heading(page, 'Install Textbook')).toBeHidden();
  await page.evaluate(() => {
    const prompt = async () => void (document.body.dataset.prompted = 'yes');
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, 'Install').click();
  await expect(page.locator('body')).toHaveAttribute('data-prompted');
  await expect(heading(page, 'Install Textbook')).toBeHidden();
});

test('an iPhone is told the steps once, and in Settings until it has installed', async ({
  school,
  open,
}) => {
  const page = await open(await school.student(), undefined, { userAgent: IPHONE });
  const step = text(page, 'Choose “Add to Home Screen”');
  await expect(step).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Hide this hint').click();
  await expect(step).toBeHidden();
  await openTab(page, 'Settings');
  await expect(step).toBeVisible();

  await page.addInitScript(() => {
    const real = matchMedia;
    window.matchMedia = (query) => real(query.includes('standalone') ? 'all' : query);
    navigator.storage.persist = async () => Boolean((document.body.dataset.persisted = 'yes'));
  });
  await page.reload();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(step).toBeHidden();
  await expect(page.locator('body')).toHaveAttribute('data-persisted');
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('signing in needs only the first script, and the second is tried again', async ({
    school,
    page,
  }) => {
    await page.route('**/SignedInScreens-*.js', (route) => route.abort());
    await page.goto('./');
    await signIn(page, await school.student());
    await expect(text(page, 'Textbook has not finished loading')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Retry').click();
    await expect(heading(page, 'Library')).toBeVisible();
  });
});

// One import of a feature's index from the sign-in screen is enough to break this.
test('the first script keeps to its budget, which is what SQLite and fonts leave of 1 MB', () => {
  const scripts = 'apps/mobile/dist/_expo/static/js/web';
  const first = readdirSync(scripts).find((name) => /^index-.*\.br$/.test(name));
  expect(statSync(`${scripts}/${first}`).size).toBeLessThan(555_000);
});
