import { expect, test } from './fixtures';

/** Stands in for a closed page's database worker that is still busy writing a large index. */
const HOLDER = `(async () => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const { value: file } = await folder.values().next();
  while (!(self.handle = await file.createSyncAccessHandle().catch(() => null)));
  postMessage('held');
})()`;

test('the app waits for a database that the page before it still holds', async ({
  page,
  context,
}) => {
  const signIn = page.locator('input[autocomplete=email]');
  await page.goto('./');
  await expect(signIn).toBeVisible();
  await context.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  const holder = await context.newPage();
  await Promise.all([page.goto('/blank'), holder.goto('/blank')]);
  await holder.evaluate(async (source) => {
    globalThis.worker = new Worker(URL.createObjectURL(new Blob([source])));
    await new Promise((held) => (globalThis.worker.onmessage = held));
  }, HOLDER);

  const started = page.waitForEvent('worker', (worker) => worker.url().includes('databaseWait'));
  await page.goto('./');
  // From here on it is refused as WebKit refuses, and must still try again.
  await (
    await started
  ).evaluate(
    () =>
      new Promise((triedAgain) => {
        const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
        let refusals = 0;
        FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
          return createSyncAccessHandle.call(this).catch(() => {
            if (++refusals === 2) triedAgain(undefined);
            throw new DOMException('Held', 'InvalidStateError');
          });
        };
      }),
  );
  await holder.close();
  await expect(signIn).toBeVisible();
});
