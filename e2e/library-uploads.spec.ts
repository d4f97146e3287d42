import { truncateSync, writeFileSync } from 'node:fs';
import { makeDamagedPdf, makeLockedPdf, makePdf } from '@textbook/book-extract/testing';
import { maxUploadBytes } from '@textbook/contract';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  test,
  text,
  type Page,
} from './fixtures';
import { chooseFromMenu } from './library';

async function pick(page: Page, name: string, buffer?: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose (a|another) PDF/).click();
  await (await chooser).setFiles(buffer ? { name, buffer, mimeType: 'application/pdf' } : name);
}

const tick = (page: Page, group: string) => page.getByRole('checkbox', { name: group }).click();

test('Acceptance 3: Share a material', async ({ school, open }) => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const [desk, phone] = [await open(teacher), await open(student)];
  await expect(heading(phone, 'No materials yet')).toBeVisible();

  await button(desk, 'Upload Material').click();
  const pages = Array.from({ length: 40 }, (_, at) => `Page ${at + 1}`);
  await pick(desk, 'Cell_biology.pdf', await makePdf(pages));
  await expect(field(desk, 'Title')).toHaveValue('Cell biology');
  await tick(desk, 'Biology 2B');
  await expect(field(desk, 'Subject')).toHaveValue('Biology');
  await expectAccessible(desk);
  await button(desk, 'Upload').click();
  await expect(heading(desk, 'Library')).toBeVisible();

  await expect(heading(phone, 'Biology')).toBeVisible();
  await expect(button(phone, /^Not downloaded Cell biology 40 pages/)).toBeVisible();
  const { items } = await student.call('listPosts', { params: { id: group.id } });
  expect(items).toMatchObject([{ body: 'Cell biology', materialIds: [expect.any(String)] }]);
});

test('a file is refused with the cause, and the form is kept', async ({ school, open }, info) => {
  const teacher = await school.teacher();
  const page = await open(teacher, 'upload');
  let sent = 0;
  page.on('request', (request) => (sent += Number(request.url().endsWith('/materials'))));
  await field(page, 'Title').fill('My notes');
  await field(page, 'Subject').fill('Biology');
  await button(page, 'Upload').click();
  await expect(text(page, 'Choose the PDF to upload')).toBeVisible();

  await pick(page, 'essay.pdf', Buffer.from('PK a renamed Word file'));
  await expect(text(page, 'This file is not a PDF')).toBeVisible();
  const huge = info.outputPath('huge.pdf');
  writeFileSync(huge, '%PDF-1.7');
  truncateSync(huge, maxUploadBytes + 1);
  await pick(page, huge);
  await button(page, 'Upload').click();
  await expect(text(page, 'This file is larger than 200 MB')).toBeVisible();
  expect(sent).toBe(0);

  for (const [name, pdf, cause] of [
    ['damaged.pdf', await makeDamagedPdf(), /is damaged/],
    ['locked.pdf', await makeLockedPdf(), /needs a password/],
  ] as const) {
    await pick(page, name, pdf);
    await expect(text(page, name)).toBeVisible();
    await button(page, 'Upload').click();
    await expect(text(page, cause)).toBeVisible();
  }
  await expect(field(page, 'Title')).toHaveValue('My notes');
  expect((await teacher.call('listLibrary')).items).toEqual([]);
});

test('a cancelled upload sends nothing, and a lost reply makes no twin', async ({
  school,
  open,
}) => {
  const teacher = await school.teacher();
  const group = await school.group(teacher);
  const page = await open(teacher, `upload?groupId=${group.id}`);
  const titles = async () => (await teacher.call('listLibrary')).items.map((i) => i.material.title);
  await pick(page, 'Cells.pdf', await makePdf(['Cells']));
  await expect(field(page, 'Title')).toHaveValue('Cells');

  await page.route('**/materials', () => undefined, { times: 1 });
  const held = page.waitForRequest('**/materials');
  await button(page, 'Upload').click();
  await held;
  await expect(text(page, 'Uploading 0%')).toBeVisible();
  await button(page, 'Cancel upload').click();
  await expect(button(page, 'Upload')).toBeVisible();
  expect(await titles()).toEqual([]);

  // The server gets the file, and a proxy answers in its place.
  const cdp = await page.context().newCDPSession(page);
  cdp.once('Fetch.requestPaused', async ({ requestId }) => {
    await cdp.send('Fetch.fulfillRequest', { requestId, responseCode: 502, body: '' });
    await cdp.send('Fetch.disable');
  });
  await cdp.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/materials', requestStage: 'Response' }],
  });
  await button(page, 'Upload').click();
  await expect(text(page, 'No connection')).toBeVisible();
  expect(await titles()).toEqual(['Cells']);

  await field(page, 'Title').fill('Cells and tissues');
  await button(page, 'Upload').click();
  await expect(heading(page, 'Library')).toBeVisible();
  expect(await titles()).toEqual(['Cells and tissues']);
  expect((await teacher.call('listPosts', { params: { id: group.id } })).items).toHaveLength(1);
});

test('a teacher replaces, edits and deletes a material', async ({ school, open }) => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  await school.group(teacher, [], { name: 'Biology 2A' });
  await teacher.upload(await makePdf(['First']), { title: 'Cells', groupIds: [group.id] });
  const [desk, phone] = [await open(teacher), await open(student)];
  await button(phone, 'Download Cells').click();
  await expect(text(phone, 'Downloaded')).toBeVisible();

  await chooseFromMenu(desk, 'Cells', 'Replace the file');
  await pick(desk, 'second.pdf', await makePdf(['Second', 'edition']));
  await expect(text(desk, 'second.pdf')).toBeVisible();
  await button(desk, 'Replace').click();
  await expect(text(phone, 'Update available')).toBeVisible();
  await button(phone, 'Update Cells').click();
  await expect(button(phone, /^Downloaded Cells 2 pages/)).toBeVisible();

  await chooseFromMenu(desk, 'Cells', 'Edit or share');
  await field(desk, 'Title').fill('Tissues');
  await button(desk, 'Save').click();
  await expect(button(phone, /^Downloaded Tissues/)).toBeVisible();

  await chooseFromMenu(desk, 'Tissues', 'Edit or share');
  await tick(desk, 'Biology 2A');
  await tick(desk, 'Biology 2B');
  await button(desk, 'Save').click();
  await expect(heading(desk, 'Biology 2A · Spring')).toBeVisible();
  await expect(button(phone, /^No longer shared Tissues/)).toBeVisible();

  await chooseFromMenu(desk, 'Tissues', 'Delete material');
  await button(desk, 'Delete').click();
  await expect(heading(desk, 'No materials yet')).toBeVisible();
  await button(phone, /^No longer shared Tissues/).click();
  await expect(phone).toHaveURL(/read|book/);
});
