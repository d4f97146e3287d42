import { readFile } from 'node:fs/promises';
import { makePdf, makeScannedPdf } from '@textbook/book-extract/testing';
import {
  button,
  desktop,
  expect,
  expectAccessible,
  field,
  goOffline,
  heading,
  text,
} from './fixtures';
import {
  download,
  expectPage,
  hits,
  ink,
  searchBox,
  searchFor,
  shareBook,
  test,
  untilProcessed,
} from './reading';

test('Acceptance 6: Search', async ({ open, shared }) => {
  const page = await download(await open(shared.student, `read/${shared.id}`));
  await goOffline(page);
  await page.reload();
  await searchFor(page, 'photosynthesis');
  await expect(text(page, '15 results')).toBeVisible();
  await expect(hits(page).first()).toHaveText(/^Page 6.*capture light for photosynthesis\./);
  await expect(heading(page, '3. Photosynthesis')).toBeVisible();
  await expectAccessible(page);

  await hits(page).first().click();
  await expectPage(page, 6);
  await expect(ink(page, 'current-hit')).toBeVisible();
});

test('next and previous go through the hits, back to the list as it was, and back to the reading', async ({
  open,
  shared,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=9`), 9);
  await searchFor(page, 'PHOTOSÝNTHESIS ');
  const list = page.getByTestId('hits');
  const last = hits(page).filter({ hasText: 'Page 38' });
  await expect(hits(page).first()).toBeVisible();
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(last).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  const scrolled = await list.evaluate((element) => element.scrollTop);
  await last.click();
  await expectPage(page, 38);
  await expect(text(page, '14 of 15')).toBeVisible();

  await button(page, 'Back to the results').click();
  await expect(last).toHaveAttribute('aria-current', 'true');
  expect(await list.evaluate((element) => element.scrollTop)).toBe(scrolled);
  await page.keyboard.press('Escape');

  await button(page, 'Next result').click();
  await expectPage(page, 40);
  await button(page, 'Next result').click();
  await expect(text(page, '1 of 15')).toBeVisible();
  await button(page, 'Previous result').click();
  await expect(text(page, '15 of 15')).toBeVisible();
  await button(page, 'End search').click();
  await expect(ink(page, 'current-hit')).toHaveCount(0);
  await button(page, 'Back to page 9').click();
  await expectPage(page, 9);
});

test('limits, whole words, a suggestion, notes and recent searches', async ({ open, school }) => {
  const pdf = await makePdf(['The cell wall holds cellulose.', 'Photosynthesis feeds each cell.']);
  const { student, id } = await shareBook(school, pdf);
  const note = {
    id: crypto.randomUUID(),
    materialId: id,
    page: 2,
    updatedAt: new Date().toISOString(),
  };
  await student.call('annotations', {
    body: { changes: [{ ...note, kind: 'note', text: 'Révise for Friday' }] },
  });
  const page = await download(await open(student, `read/${id}`));

  await searchFor(page, 'c');
  await expect(text(page, 'Type at least 2 characters')).toBeVisible();
  await searchBox(page).fill('c'.repeat(101));
  await expect(text(page, 'Type at most 100 characters')).toBeVisible();
  await searchBox(page).fill('cell');
  await expect(text(page, '3 results')).toBeVisible();
  await page.getByRole('switch', { name: 'Whole words' }).click();
  await expect(text(page, '2 results')).toBeVisible();

  await searchBox(page).fill('photosinthesis');
  await expect(heading(page, 'Nothing found for “photosinthesis”')).toBeVisible();
  await button(page, /^Search for “photosynthesis”/i).click();
  await hits(page).click();
  await expectPage(page, 2);
  await page.keyboard.press('ArrowLeft');

  await searchFor(page, 'revise');
  await expect(heading(page, 'Your notes')).toBeVisible();
  await hits(page).filter({ hasText: 'Révise for Friday' }).click();
  await expectPage(page, 2);
  await expect(page.getByRole('dialog', { name: 'Note' })).toContainText('Révise for Friday');

  await page.reload();
  await searchFor(page, '');
  await button(page, /^photosynthesis$/i).click();
  await expect(text(page, '1 result')).toBeVisible();
});

test('on a wide screen Ctrl-F opens the results beside the page, and thousands of hits stay a short list', async ({
  open,
  school,
}) => {
  const pdf = await makePdf(
    Array(100).fill(Array(30).fill('one leaf and another leaf').join('\n')),
  );
  const { student, id } = await shareBook(school, pdf);
  const page = await download(await open(student, `read/${id}`, desktop));
  await page.keyboard.press('ControlOrMeta+f');
  await expect(searchBox(page)).toBeFocused();
  await page.keyboard.type('leaf');
  await expect(text(page, '6,000 results')).toBeVisible();
  await expect(ink(page, 'hit')).toHaveCount(60);

  await page.keyboard.press('Enter');
  await expect(text(page, '1 of 6,000')).toBeVisible();
  await button(page, 'Previous result').click();
  await expectPage(page, 100);
  await expect(page.locator('[data-testid=hit][aria-current=true]')).toBeInViewport();
  await expect(hits(page).last()).toHaveText(/^Page 100.*another leaf$/);
  expect(await hits(page).count()).toBeLessThan(60);
  await expectAccessible(page);
});

test('one box in the Library searches every downloaded book, offline', async ({ open, shared }) => {
  const { teacher, student, group } = shared;
  const share = async (title: string, words: string) => {
    const { id } = await teacher.upload(await makePdf(['Cover', words]), {
      title,
      groupIds: [group.id],
    });
    await untilProcessed(teacher, id);
  };
  await share('Lab sheet', 'Measure photosynthesis in pondweed.');
  await share('Not fetched', 'More photosynthesis.');
  const page = await open(student);
  await button(page, 'Download The Living World').click();
  await button(page, 'Download Lab sheet').click();
  await expect(text(page, /^Downloaded/)).toHaveCount(2);
  await goOffline(page);

  await button(page, 'Search inside your books').click();
  await searchBox(page).fill('photosinthesis');
  await expect(button(page, /^Search for/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Search for “photosynthesis”/i).click();
  await expect(text(page, '16 results')).toBeVisible();
  await expectAccessible(page);
  await hits(page).filter({ hasText: 'pondweed' }).click();
  await expectPage(page, 2);
  await expect(ink(page, 'current-hit')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Show all 15 results').click();
  await expect(text(page, '15 results')).toBeVisible();
});

test('a phrase that runs over a page end is one hit, marked on both pages', async ({
  open,
  school,
}) => {
  const { student, id } = await shareBook(
    school,
    await makePdf(['Leaves take in carbon', 'dioxide by day']),
  );
  const page = await download(await open(student, `read/${id}`));
  await searchFor(page, 'carbon dioxide');
  await expect(hits(page)).toHaveText(/^Page 1Leaves take in carbon dioxide by day$/);
  await hits(page).click();
  await expect(ink(page, 'current-hit')).toBeVisible();
  await button(page, 'Next page').click();
  await expectPage(page, 2);
  await expect(ink(page, 'current-hit')).toBeVisible();
  await expect(text(page, '1 of 1')).toBeVisible();
});

test('a scan becomes searchable on the device without a second download', async ({
  open,
  school,
}) => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const page = await open(student);
  let downloads = 0;
  page.context().on('request', (request) => (downloads += Number(/\/file\b/.test(request.url()))));
  const pdf = await makeScannedPdf(['Cells divide by mitosis.', 'Leaves capture sunlight.']);
  await teacher.upload(pdf, { title: 'Scan', groupIds: [group.id] });
  await button(page, 'Download Scan').click();
  await expect(text(page, /^Downloaded/)).toBeVisible();
  await text(page, 'Scan').click();

  await searchFor(page, 'sunlight');
  await hits(page).click({ timeout: 90_000 });
  await expectPage(page, 2);
  await expect(ink(page, 'current-hit')).toBeVisible();
  expect(downloads).toBe(1);
});

test('a book without any text says that search is unavailable, and still reads', async ({
  open,
  school,
}) => {
  const { student, id } = await shareBook(school, await makePdf(['', '']));
  const page = await download(await open(student, `read/${id}`));
  await searchFor(page, 'anything');
  await expect(text(page, 'Search unavailable for this document')).toBeVisible({ timeout: 90_000 });
  await expectAccessible(page);
  await button(page, 'Close search').click();
  await button(page, 'Next page').click();
  await expectPage(page, 2);
});

test('a real textbook goes from upload to an offline hit', async ({ open, school }) => {
  test.skip(!process.env.BOOKS_DIR, 'Needs BOOKS_DIR');
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const desk = await open(teacher, undefined, desktop);
  await button(desk, 'Upload Material').first().click();
  const chooser = desk.waitForEvent('filechooser');
  await button(desk, /^Choose a PDF/).click();
  const buffer = await readFile(`${process.env.BOOKS_DIR}/en-biology-lab-manual.pdf`);
  await (await chooser).setFiles({ name: 'manual.pdf', mimeType: 'application/pdf', buffer });
  await field(desk, 'Title').fill('Lab manual');
  await field(desk, 'Subject').fill('Biology');
  await desk.getByRole('checkbox', { name: group.name }).check();
  await button(desk, 'Upload').click();

  const page = await open(student);
  await expect(button(page, 'Download Lab manual')).toBeVisible();
  await untilProcessed(student, (await student.call('listLibrary')).items[0]!.materialId);
  await button(page, 'Download Lab manual').click();
  await expect(text(page, /^Downloaded/)).toBeVisible();
  await text(page, 'Lab manual').click();
  await searchFor(page, 'photosynthesis');
  await expect(hits(page).first()).toBeVisible();
  await goOffline(page);
  await page.reload();

  await searchFor(page, 'photosynthesis');
  await page.getByTestId('passage').first().click();
  await expectPage(page, 57);
  await expect(ink(page, 'current-hit').first()).toBeVisible();
});
