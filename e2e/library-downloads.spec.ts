import { makePdf } from '@textbook/book-extract/testing';
import type { School } from '../tools/testing/school';
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  openTab,
  signIn,
  test,
  text,
  type Page,
} from './fixtures';
import { storedFiles } from './library';

const FILE = /\/file\?/;
const INDEX = /\/index\?/;

async function sharedBook(school: School) {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const pdf = await makePdf(['Cells divide', 'Leaves are green']);
  const material = await teacher.upload(pdf, { title: 'Cells', groupIds: [group.id] });
  return { teacher, student, group, pdf, material };
}

const expectFiles = (page: Page, sizes: number[]) =>
  expect.poll(() => storedFiles(page)).toEqual(sizes);

async function expectRetryToWork(page: Page, pdf: Buffer) {
  await button(page, 'Retry Cells').click();
  await expect(text(page, 'Downloaded')).toBeVisible();
  await expectFiles(page, [pdf.length]);
}

test('a failed download leaves no file and offers Retry', async ({ school, open }) => {
  const { student, pdf } = await sharedBook(school);
  const page = await open(student);
  await expect(text(page, 'Not downloaded')).toBeVisible();
  await goOffline(page);
  await text(page, 'Cells').click();
  await expect(button(page, /^Download failed Cells .* No connection/)).toBeVisible();
  await expectAccessible(page);
  await goOnline(page);

  const loginPage = { body: '<html>Sign in to School Wi-Fi</html>' };
  const otherFile = { body: Buffer.from(pdf).reverse(), headers: { 'x-contract-version': '1' } };
  for (const [reply, cause] of [
    [otherFile, /did not arrive whole/],
    [loginPage, /No connection/],
  ] as const) {
    await page.route(FILE, (route) => route.fulfill(reply), { times: 1 });
    await Promise.all([page.waitForResponse(FILE), button(page, 'Retry Cells').click()]);
    await expect(text(page, cause)).toBeVisible();
    await expectFiles(page, []);
  }
  await expectRetryToWork(page, pdf);
});

test('a full disk shows "Not enough space"', async ({ school, open }) => {
  const { student, pdf } = await sharedBook(school);
  const page = await open(student);
  await expect(text(page, 'Not downloaded')).toBeVisible();
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Storage.overrideQuotaForOrigin', { origin: school.url, quotaSize: 1 });
  await button(page, 'Download Cells').click();
  await expect(text(page, 'Not enough space')).toBeVisible();

  await cdp.send('Storage.overrideQuotaForOrigin', { origin: school.url });
  await expectFiles(page, []);
  await expectRetryToWork(page, pdf);
});

test('a browser that denies storage says so', async ({ school, open }) => {
  const page = await open((await sharedBook(school)).student);
  await page.evaluate(() => Object.defineProperty(navigator, 'storage', { value: undefined }));
  await button(page, 'Download Cells').click();
  await expect(text(page, /will not keep books here. Use HTTPS/)).toBeVisible();
});

test('a cancel ends a download, a kill does not, and neither leaves a stray file', async ({
  school,
  open,
}) => {
  const { student, pdf } = await sharedBook(school);
  const page = await open(student);
  async function downloadAllButIndex() {
    await page.route(INDEX, () => undefined, { times: 1 });
    await Promise.all([page.waitForRequest(INDEX), button(page, 'Download Cells').click()]);
    await expect(text(page, 'Downloading 99%')).toBeVisible();
    await expectFiles(page, [pdf.length]);
  }

  await downloadAllButIndex();
  await button(page, 'Cancel the download of Cells').click();
  await expect(text(page, 'Not downloaded')).toBeVisible();
  await expectFiles(page, []);

  await downloadAllButIndex();
  await page.reload();
  await expect(text(page, 'Downloaded')).toBeVisible();
  await expectFiles(page, [pdf.length]);
});

test('an expired token is refreshed during a download', async ({ school, open }) => {
  const page = await open((await sharedBook(school)).student);
  await page.route(FILE, (route) => route.continue({ headers: { authorization: 'Bearer old' } }), {
    times: 1,
  });
  const refreshed = page.waitForResponse('**/auth/refresh');
  await button(page, 'Download Cells').click();
  await refreshed;
  await expect(text(page, 'Downloaded')).toBeVisible();
});

test('books belong to one account, and wait for its return', async ({ school, open }) => {
  const { student, group } = await sharedBook(school);
  const classmate = await school.student('Ben Okafor');
  await classmate.call('joinGroup', { body: { code: group.joinCode! } });
  const page = await open(student);
  await button(page, 'Download Cells').click();
  await expect(text(page, 'Downloaded')).toBeVisible();

  for (const [person, state] of [
    [classmate, 'Not downloaded'],
    [student, 'Downloaded'],
  ] as const) {
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await signIn(page, person);
    await openTab(page, 'Library');
    await expect(text(page, state)).toBeVisible();
  }
});

test('a removed member keeps a book, and is warned before removing it', async ({
  school,
  open,
}) => {
  const { teacher, student, group } = await sharedBook(school);
  const page = await open(student);
  await button(page, 'Download Cells').click();
  await expect(text(page, 'Downloaded')).toBeVisible();
  await teacher.call('removeMember', { params: { id: group.id, userId: student.id } });
  await expect(text(page, 'No longer shared')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(button(page, /^No longer shared Cells/)).toBeVisible();

  await openTab(page, 'Settings');
  await expect(text(page, '1 book on this device')).toBeVisible();
  await button(page, 'Remove downloads').click();
  await expectAccessible(page);
  await expect(
    text(page, /“Cells” is no longer shared, and cannot be downloaded again/),
  ).toBeVisible();
  await button(page, 'Remove').click();
  await expect(text(page, '0 books on this device')).toBeVisible();
  await expectFiles(page, []);
});
