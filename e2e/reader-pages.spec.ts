import { PDFDocument, PDFName, PDFString } from 'pdf-lib';
import { button, expect, expectAccessible, goOffline, text, type Page } from './fixtures';
import {
  clickAt,
  download,
  expectPage,
  ink,
  onScreen,
  phone,
  printOf,
  selectWithMouse,
  shareBook,
  sheet,
  test,
} from './reading';

const URL = 'https://example.org/cells?a=1&b=2';
const COLUMN = Array(40).fill('the quick brown fox jumps over the dog').join('\n');
/** In fractions of the page. */
const LINKS = { inside: { x: 0.4, y: 0.135 }, web: { x: 0.6, y: 0.135 } };

/** Three pages in two columns, the first with two links, and one in a Japanese font that is not embedded. */
async function makeBook() {
  const pdf = await PDFDocument.create();
  const pages = [1, 2, 3, 4].map(() => pdf.addPage([600, 800]));
  for (const page of pages.slice(0, 3)) {
    for (const x of [80, 310]) page.drawText(COLUMN, { x, y: 690, size: 12, lineHeight: 15 });
  }
  const add = (object: Parameters<typeof pdf.context.obj>[0]) =>
    pdf.context.register(pdf.context.obj(object));
  const link = { Type: 'Annot', Subtype: 'Link' };
  pages[0].node.addAnnot(add({ ...link, Rect: [200, 686, 280, 700], Dest: [pages[2].ref, 'Fit'] }));
  pages[0].node.addAnnot(
    add({ ...link, Rect: [320, 686, 400, 700], A: { S: 'URI', URI: PDFString.of(URL) } }),
  );

  const font = { Type: 'Font', BaseFont: 'Ryumin-Light' };
  const glyphs = add({
    ...font,
    Subtype: 'CIDFontType0',
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Japan1'),
      Supplement: 2,
    },
    FontDescriptor: add({ Type: 'FontDescriptor', FontName: font.BaseFont, Flags: 6 }),
  });
  const japanese = add({
    ...font,
    Subtype: 'Type0',
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts: [glyphs],
  });
  pages[3].node.setFontDictionary(PDFName.of('J'), japanese);
  const content = pdf.context.stream('BT /J 60 Tf 120 600 Td <30c730fc30bf69cb9020> Tj ET');
  pages[3].node.addContentStream(pdf.context.register(content));
  return pdf.save();
}

const widthOf = async (page: Page) => Math.round((await sheet(page).boundingBox())!.width);

async function doubleTap(page: Page, { x, y }: { x: number; y: number }) {
  await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
}

test('offline, a page is trimmed, toned and fitted to a column, and its links work', async ({
  open,
  school,
}) => {
  const { student, id } = await shareBook(school, await makeBook());
  const page = await download(await open(student, `read/${id}`, { ...phone, colorScheme: 'dark' }));
  await goOffline(page);
  const trimmed = await widthOf(page);
  expect(trimmed).toBeGreaterThan(1.25 * 390);
  await expect(sheet(page).getByTestId('night-paper')).toHaveCSS('filter', /invert/);

  await expect(page.getByRole('link', { name: /Page 3$/ })).toBeAttached();
  await expectAccessible(page);
  await clickAt(page, LINKS.web);
  await expect(text(page, URL)).toBeVisible();
  await button(page, 'Cancel').click();
  await page.getByRole('link', { name: /Page 3$/ }).press('Enter');
  await expectPage(page, 3);
  await button(page, 'Back to page 1').click();
  await expectPage(page, 1);
  await clickAt(page, LINKS.inside);
  await expectPage(page, 3);
  await button(page, 'Stay here').click();
  await expect(button(page, /^Back to page/)).toBeHidden();

  await doubleTap(page, { x: 30, y: 400 });
  await expect.poll(() => widthOf(page)).toBeGreaterThan(2 * trimmed);
  await expectPage(page, 3);
  expect((await onScreen(page, { x: 80 / 600, y: 0 })).x).toBeCloseTo(8, -1);
  await page.keyboard.press('0');

  await button(page, 'Appearance').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await page.getByRole('switch', { name: 'Show the whole page' }).click();
  await page.reload();
  await expectPage(page, 3);
  expect(await widthOf(page)).toBe(390);
  await expect(sheet(page).getByTestId('sepia-paper')).toBeVisible();

  await page.keyboard.press('End');
  await expectPage(page, 4);
  const words = { x: 0.2, y: 0.17, w: 0.5, h: 0.1 };
  const [inside, all] = [await printOf(page, words), await printOf(page)];
  expect(inside.share).toBeGreaterThan(0.01);
  expect(inside.share * words.w * words.h).toBeGreaterThan(0.9 * all.share);
  await doubleTap(page, { x: 10, y: 400 });
  await expectPage(page, 3);
});

test('on a phone on its side nothing covers the selection, and each of two marks can be reached', async ({
  open,
  shared,
  sample,
}) => {
  const viewport = { width: 844, height: 390 };
  const page = await download(
    await open(shared.student, `read/${shared.id}?page=5`, { viewport }),
    5,
  );
  const words = await sample.locate(5, 'Robert Hooke');
  const dialog = page.getByRole('dialog');
  async function select() {
    await selectWithMouse(page, words);
    await expect(button(page, 'Green')).toBeInViewport({ ratio: 1 });
    await expect
      .poll(async () => {
        const [selection, sheetBox] = [
          await ink(page, 'selection').boundingBox(),
          await dialog.boundingBox(),
        ];
        return sheetBox!.y - selection!.y - selection!.height;
      })
      .toBeGreaterThan(20);
  }
  async function choose(name: string) {
    await button(page, name).click();
    await expect(dialog).toBeHidden();
    await expectPage(page, 5);
  }
  await select();
  await choose('Green');
  await select();
  await choose('Underline');

  await clickAt(page, words.middle);
  const first = await dialog.getAttribute('aria-label');
  await button(page, 'Next mark').click();
  await expect(dialog).toHaveAttribute(
    'aria-label',
    first === 'Highlight' ? 'Underline' : 'Highlight',
  );
  await choose('Delete');
  await expect(button(page, 'Undo')).toBeVisible();
  await clickAt(page, words.middle);
  await expect(dialog).toHaveAttribute('aria-label', first!);
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 3000 });
});
