import { expect, goOffline, heading, installServiceWorker, test } from './fixtures';

test('the server’s bare address opens the app offline', async ({ school, open }) => {
  const page = await open(await school.student());
  await installServiceWorker(page);
  const rootWorker = async () =>
    (await navigator.serviceWorker.getRegistration('/'))?.active?.state;
  await expect.poll(() => page.evaluate(rootWorker)).toBe('activated');
  await goOffline(page);
  for (const path of ['/', '/app']) {
    await page.goto(path);
    await expect(heading(page, 'Library')).toBeVisible();
  }
});
