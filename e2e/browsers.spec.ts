import { makePdf } from '@textbook/book-extract/testing';
import { button, expect, goOffline, heading, installServiceWorker, test, text } from './fixtures';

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

test('a browser that cannot write files says so', async ({ school, open }) => {
  const teacher = await school.teacher();
  await teacher.upload(await makePdf(['One']), { title: 'Cells' });
  const page = await open(teacher);
  await page.evaluate(() =>
    Reflect.deleteProperty(FileSystemFileHandle.prototype, 'createWritable'),
  );
  await button(page, 'Download Cells').click();
  await expect(text(page, /^This browser is too old to keep books/)).toBeVisible();
});
