import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { makeHeavyPdf, makePdf } from '@textbook/book-extract/testing';
import type { School } from '../tools/testing/school';
import { button, expect, field, test, text } from './fixtures';
import { storedFiles } from './library';
import { article, box, commentsOf, publish, send } from './wallActions';

async function classWithBook(school: School) {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const pdf = await makePdf(['Cells divide']);
  await teacher.upload(pdf, { title: 'Cells', groupIds: [group.id] });
  const post = await publish(teacher, [group], 'Read chapter 3');
  return { teacher, student, group, post, pdf };
}

test('a download that stalls ends in Retry if it has nothing, and otherwise waits', async ({
  school,
  open,
}) => {
  const { student, pdf } = await classWithBook(school);
  const page = await open(student);
  await page.clock.install();
  await page.route(/\/file\?/, () => undefined);
  await Promise.all([page.waitForRequest(/\/file\?/), button(page, 'Download Cells').click()]);
  await page.clock.fastForward(30_000);
  await expect(button(page, /^Download failed Cells .* No connection/)).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await page.unrouteAll();

  await page.route(/\/index\?/, (route) => route.fulfill({ body: '<html>School Wi-Fi</html>' }));
  await button(page, 'Retry Cells').click();
  await expect(text(page, 'Paused at 99%')).toBeVisible();
  expect(await storedFiles(page)).toEqual([pdf.length]);
  await page.unrouteAll();
  await page.clock.fastForward(20_000);
  await expect(text(page, 'Downloaded')).toBeVisible();
});

test('a download that is cut midway fetches only the rest after a reload', async ({
  school,
  open,
}) => {
  const teacher = await school.teacher();
  const pdf = await makeHeavyPdf(1_000_000);
  await teacher.upload(pdf, { title: 'Cells' });
  const page = await open(teacher);

  // Passes on the first 600 kB of a reply, and then holds it.
  const proxy = createServer(({ url, headers }, response) =>
    get(`${school.url}${url}`, { headers }, async (reply) => {
      const body = Buffer.concat(await reply.toArray());
      response.writeHead(reply.statusCode!, reply.headers).write(body.subarray(0, 600_000));
    }),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = `http://127.0.0.1:${proxy.address().port}`;
  await page.route(/\/file\?/, (route) =>
    route.continue({ url: route.request().url().replace(school.url, proxyUrl) }),
  );
  await button(page, 'Download Cells').click();
  await expect(text(page, 'Downloading 52%')).toBeVisible();
  proxy.close().closeAllConnections();
  await expect(text(page, /^Paused at 5\d%/)).toBeVisible();
  await page.reload();
  await expect(text(page, /^Paused at 5\d%/)).toBeVisible();
  const [kept] = await storedFiles(page);

  const [rest] = await Promise.all([page.waitForResponse(/\/file\?/), page.unrouteAll()]);
  expect(rest.status()).toBe(206);
  expect(Number(rest.headers()['content-length'])).toBe(pdf.length - kept);
  await expect(text(page, 'Downloaded')).toBeVisible();
  expect(await storedFiles(page)).toEqual([pdf.length]);
});

test('a Wi-Fi login page is not taken for a finished upload', async ({ school, open }) => {
  const teacher = await school.teacher();
  const page = await open(teacher, `upload?groupId=${(await school.group(teacher)).id}`);
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a PDF/).click();
  const buffer = await makePdf(['Cells']);
  await (await chooser).setFiles({ name: 'Cells.pdf', buffer, mimeType: 'application/pdf' });
  await expect(field(page, 'Title')).toHaveValue('Cells');

  const body = '<html>Sign in to School Wi-Fi</html>';
  await page.route('**/materials', (route) => route.fulfill({ body }), { times: 1 });
  await button(page, 'Upload').click();
  await expect(text(page, 'No connection')).toBeVisible();
  await button(page, 'Upload').click();
  await expect(text(page, 'Not downloaded')).toBeVisible();
  expect((await teacher.call('listLibrary')).items).toHaveLength(1);
});

test('a comment whose send is cut short by a kill arrives once', async ({ school, open }) => {
  const { teacher, student, post } = await classWithBook(school);
  const page = await open(student, `posts/${post.id}`);
  await page.route('**/comments', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/comments'), send(page, 'Which pages?')]);
  await page.reload();
  await expect.poll(() => commentsOf(teacher, post)).toEqual(['Which pages?']);
  await expect(article(page, 'Which pages?')).toHaveCount(1);
});

test('on a full disk the app says so, shows news, and keeps typed text', async ({
  school,
  open,
}) => {
  const { teacher, student, group, post } = await classWithBook(school);
  const page = await open(student, `posts/${post.id}`);
  await expect(box(page, 'Add a comment')).toBeVisible();
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Storage.overrideQuotaForOrigin', { origin: school.url, quotaSize: 1 });
  // The database's files have some room of their own, which this uses up.
  const full = text(page, /^Not enough space · /);
  await expect(async () => {
    for (let count = 0; count < 20; count++) await publish(teacher, [group], 'Long '.repeat(800));
    await expect(full).toBeVisible({ timeout: 500 });
  }).toPass();

  await teacher.call('addComment', { params: { id: post.id }, body: { body: 'Pages 14 to 18' } });
  await expect(article(page, 'Pages 14 to 18')).toBeVisible();
  await expect(async () => {
    await box(page, 'Add a comment').clear();
    await box(page, 'Add a comment').pressSequentially('Thank you');
    await expect(text(page, /^Not enough space\. Remove/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(box(page, 'Add a comment')).toHaveValue('Thank you');

  await cdp.send('Storage.overrideQuotaForOrigin', { origin: school.url });
  await button(page, 'Send').click();
  await expect.poll(() => commentsOf(teacher, post)).toEqual(['Pages 14 to 18', 'Thank you']);
  await expect(full).toBeHidden();
});
