import { chromium, devices } from '@playwright/test';
import { makePdf } from '@textbook/book-extract/testing';
import { findChromium } from '../tools/chromium';
import {
  button,
  desktop,
  expect,
  expectAccessible,
  goOffline,
  heading,
  openTab,
  signIn,
  test as base,
  text,
  type Page,
} from './fixtures';

/** Each call closes the browser, and starts it again on the same profile. */
const test = base.extend<{ startBrowser(options?: { offline: boolean }): Promise<Page> }>({
  async startBrowser({ baseURL }, use, testInfo) {
    let context;
    await use(async (options) => {
      await context?.close();
      context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        executablePath: findChromium(),
        baseURL,
        ...desktop,
        ...options,
      });
      const [page] = context.pages();
      await page.goto('./');
      return page;
    });
    await context?.close();
  },
});

const choice = (page: Page) => page.getByRole('switch', { name: 'Stay signed in on this device' });

async function pupilWithBook(school) {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  await teacher.upload(await makePdf(['Cells divide']), { title: 'Cells', groupIds: [group.id] });
  return student;
}

async function download(page: Page, answer: string) {
  await button(page, 'Download Cells').click();
  await button(page, answer).click();
  await expect(text(page, 'Downloaded')).toBeVisible();
}

test('closing a desktop browser signs out, offline too, and a reload does not', async ({
  school,
  startBrowser,
}) => {
  const student = await pupilWithBook(school);
  let page = await startBrowser();
  await expect(choice(page)).not.toBeChecked();
  await expectAccessible(page);
  await signIn(page, student, { stay: false });
  await download(page, 'Not now');
  await goOffline(page);
  await page.reload();
  await expect(text(page, 'Downloaded')).toBeVisible();

  page = await startBrowser({ offline: true });
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await page.context().cookies()).map(({ name }) => name)).not.toContain('refresh_token');

  await page.context().setOffline(false);
  await signIn(page, student, { stay: false });
  await expect(text(page, 'Downloaded')).toBeVisible();
});

test('downloading a book offers to stay signed in', async ({ school, startBrowser }) => {
  let page = await startBrowser();
  await signIn(page, await pupilWithBook(school), { stay: false });
  const renewed = page.waitForResponse('**/auth/refresh');
  await download(page, 'Stay signed in');
  await renewed;

  page = await startBrowser();
  await openTab(page, 'Settings');
  await expect(choice(page)).toBeChecked();
  await button(page, 'Edit name').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana María');
  await button(page, 'Save').click();
  await expect(text(page, 'Ana María')).toBeVisible();
});

test('a browser that restores its last session an hour later has signed out', async ({
  school,
  page,
}) => {
  await page.goto('./');
  await signIn(page, await school.student(), { stay: false });
  await expect(heading(page, 'Library')).toBeVisible();
  await page.close();

  const restored = await page.context().newPage();
  await restored.clock.setSystemTime(Date.now() + 3_600_000);
  const ended = restored.waitForResponse('**/auth/logout');
  await restored.goto('./');
  await expect(button(restored, 'Sign in')).toBeVisible();
  await ended;
});

test.describe('a phone’s browser', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('stays signed in without asking', async ({ school, page }) => {
    await page.goto('./');
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(choice(page)).toHaveCount(0);
    await signIn(page, await school.student(), { stay: false });
    await expect(heading(page, 'Library')).toBeVisible();
    const cookies = await page.context().cookies();
    expect(cookies.find(({ name }) => name === 'refresh_token')?.expires).toBeGreaterThan(0);
  });
});
