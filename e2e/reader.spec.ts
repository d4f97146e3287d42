import { makePdf } from '@textbook/book-extract/testing';
import { button, desktop, expect, expectAccessible, goOffline, text, type Page } from './fixtures';
import {
  download,
  expectPage,
  fingers,
  goToPage,
  onScreen,
  phone,
  printOf,
  shareBook,
  sheet,
  test,
} from './reading';

const widthOf = async (page: Page) => Math.round((await sheet(page).boundingBox())!.width);

test('Acceptance 4: Read offline', async ({ open, shared }) => {
  const page = await open(shared.student);
  await button(page, 'Download The Living World').click();
  await expect(text(page, /^Downloaded/)).toBeVisible();
  await goOffline(page);
  await page.reload();
  await text(page, 'The Living World').click();

  const digests = new Set<number>();
  for (let number = 1; number <= 40; number++) {
    await expectPage(page, number);
    const { share, digest } = await printOf(page);
    expect(share, `the print on page ${number}`).toBeGreaterThan(0.002);
    digests.add(digest);
    await page.keyboard.press('ArrowRight');
  }
  expect(digests.size).toBe(40);
  await expect(button(page, 'Next page')).toBeDisabled();
  expect(await page.locator('canvas').count()).toBeLessThanOrEqual(3);
});

test('fingers turn, zoom and pan the page, and put the bars away', async ({ open, shared }) => {
  const page = await download(await open(shared.student, `read/${shared.id}`, phone));
  const touch = await fingers(page);
  const y = 400;
  const [fitted, left] = [await widthOf(page), (await sheet(page).boundingBox())!.x];
  await touch.drag([
    { x: 320, y },
    { x: 60, y },
  ]);
  await expectPage(page, 2);
  await page.touchscreen.tap(370, y);
  await expectPage(page, 3);
  await page.touchscreen.tap(20, y);
  await expectPage(page, 2);
  await touch.drag([
    { x: 60, y },
    { x: 320, y },
  ]);
  await expectPage(page, 1);
  await touch.drag([
    { x: 60, y },
    { x: 320, y },
  ]);
  await expect.poll(async () => (await sheet(page, 1).boundingBox())!.x).toBe(left);

  await touch.drag(
    [
      { x: 170, y },
      { x: 60, y },
    ],
    [
      { x: 220, y },
      { x: 330, y },
    ],
  );
  await expect.poll(() => widthOf(page)).toBeGreaterThan(700);
  const before = await onScreen(page, { x: 0, y: 0 });
  await touch.drag([
    { x: 300, y },
    { x: 150, y },
  ]);
  await expect
    .poll(async () => (await onScreen(page, { x: 0, y: 0 })).x)
    .toBeLessThan(before.x - 50);
  await expectPage(page, 1);

  await Promise.all([page.touchscreen.tap(195, y), page.touchscreen.tap(195, y)]);
  await expect.poll(() => widthOf(page)).toBe(fitted);

  await page.touchscreen.tap(195, y);
  await expect(button(page, 'Search this book')).toBeHidden();
  await page.touchscreen.tap(195, y);
  await expect(button(page, 'Search this book')).toBeVisible();
});

test('a magnified page is painted again, a pixel for each of the screen’s', async ({
  open,
  shared,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=5`, desktop), 5);
  const fitted = await widthOf(page);
  const { x, y } = await onScreen(page, { x: 0.5, y: 0.3 });
  await button(page, 'Zoom in').click();
  await expect.poll(() => widthOf(page)).toBe(Math.round(fitted * 1.5));
  await button(page, 'Zoom in').click();
  await expect.poll(() => widthOf(page)).toBe(Math.round(fitted * 2.25));
  const closeUp = sheet(page).locator('canvas').nth(1);
  await expect
    .poll(() =>
      closeUp.evaluate(
        (canvas: HTMLCanvasElement) => canvas.width / canvas.getBoundingClientRect().width,
      ),
    )
    .toBeCloseTo(1, 1);
  expect(await closeUp.evaluate((canvas: HTMLCanvasElement) => canvas.width)).toBeLessThanOrEqual(
    1282,
  );

  await page.keyboard.press('0');
  await expect.poll(() => widthOf(page)).toBe(fitted);
  await expect(closeUp).toHaveCount(0);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 120);
  await expectPage(page, 6);
});

test('the outline, the scrubber and a printed number lead to a page, with a way back', async ({
  open,
  shared,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}`));
  await expectAccessible(page);
  await button(page, 'Contents, bookmarks and notes').click();
  await expectAccessible(page);
  await button(page, /^3\. Photosynthesis/).click();
  await expectPage(page, 14);
  await expect(text(page, '3. Photosynthesis')).toBeVisible();

  await page.getByRole('slider').fill('30');
  await expectPage(page, 30);
  await goToPage(page, ' III ');
  await expectPage(page, 3);
  await expect(text(page, 'PDF 3 of 40')).toBeVisible();

  await goToPage(page, 41);
  await expect(text(page, 'This book has no such page. It has pages 1 to 40.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Back to page i').click();
  await expectPage(page, 1);
  await expect(button(page, /^Back to page/)).toBeHidden();
});

test('a book reopens where it was left, even if a link first opened it elsewhere', async ({
  open,
  shared,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=20`), 20);
  await page.mouse.click(385, 400);
  await expectPage(page, 21);
  await button(page, 'Back').click();
  await button(page, /^Continue reading/).click();
  await expectPage(page, 21);
  await page.reload();
  await expectPage(page, 21);
});

test('each page of a book of mixed sizes keeps its own shape', async ({ open, school }) => {
  const pdf = await makePdf([
    'Upright',
    { text: 'Turned', rotation: 90 },
    { text: 'Square', size: [300, 300] },
  ]);
  const { student, id } = await shareBook(school, pdf);
  const page = await download(await open(student, `read/${id}`));
  for (const [index, shape] of [595 / 842, 842 / 595, 1].entries()) {
    await expectPage(page, index + 1);
    const { width, height } = (await sheet(page).boundingBox())!;
    expect(width / height).toBeCloseTo(shape, 2);
    await page.keyboard.press('ArrowRight');
  }
});
