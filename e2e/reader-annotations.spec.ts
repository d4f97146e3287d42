import { makePdf } from '@textbook/book-extract/testing';
import {
  button,
  desktop,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  text,
  type Page,
  type Person,
} from './fixtures';
import {
  clickAt,
  download,
  expectPage,
  fingers,
  goToPage,
  ink,
  onScreen,
  phone,
  placeOf,
  printOf,
  selectWithMouse,
  shareBook,
  sheet,
  test,
} from './reading';

const SENTENCE = 'In 1665 Robert Hooke looked at a slice of cork through a microscope.';
const GREEN = /^rgba\(126, 224, 138/;
const PINK = /^rgba\(255, 156, 203/;

async function onServer(person: Person) {
  const { items } = await person.call('annotations', { body: { changes: [] } });
  return items.filter(({ deleted }) => !deleted).sort((a, b) => a.page - b.page);
}

async function openPanel(page: Page, name: string) {
  await button(page, 'Contents, bookmarks and notes').click();
  await page.getByRole('radio', { name }).click();
}

test('Acceptance 5: Annotate offline', async ({ open, shared, sample }) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=5`), 5);
  await goOffline(page);
  await selectWithMouse(page, await sample.locate(5, SENTENCE));
  await button(page, 'Green').click();
  await expect(ink(page, 'highlight').first()).toHaveCSS('background-color', GREEN);
  await goToPage(page, 12);
  await button(page, 'Bookmark this page').click();
  await expect(button(page, 'Remove bookmark')).toBeVisible();

  await page.reload();
  await openPanel(page, 'Notes');
  await text(page, SENTENCE).click();
  await expectPage(page, 5);
  await expect(ink(page, 'highlight').first()).toHaveCSS('background-color', GREEN);
  await openPanel(page, 'Bookmarks');
  await expectAccessible(page);
  await button(page, /^Page 12/).click();
  await expectPage(page, 12);
  expect(await onServer(shared.student)).toEqual([]);

  await goOnline(page);
  await expect
    .poll(() => onServer(shared.student))
    .toMatchObject([
      { kind: 'highlight', color: 'green', page: 5, passage: SENTENCE },
      { kind: 'bookmark', page: 12 },
    ]);
});

test('a long press selects a word, and its handles reach further at any zoom', async ({
  open,
  shared,
  sample,
}) => {
  const options = { ...phone, permissions: ['clipboard-read', 'clipboard-write'] };
  const page = await download(await open(shared.student, `read/${shared.id}?page=5`, options), 5);
  const touch = await fingers(page);
  const at = async (words: string, part: 'start' | 'middle' | 'end') =>
    onScreen(page, (await sample.locate(5, words))[part]);
  async function dragHandle(end: 'start' | 'end', from: string, to: string) {
    const box = (await page.getByTestId(`${end}-handle`).boundingBox())!;
    expect(Math.round(box.width)).toBe(12);
    const grip = { x: box.x + 20, y: box.y + 6 };
    const [a, b] = [await at(from, end), await at(to, end)];
    await touch.drag([grip, { x: grip.x + b.x - a.x, y: grip.y + b.y - a.y }]);
  }

  await expect(page.getByRole('article')).toHaveAccessibleName(/Robert Hooke/);
  await touch.down(await at('Hooke', 'middle'));
  await expect(ink(page, 'selection')).toHaveCount(1);
  await touch.up();
  await expect(button(page, 'Yellow')).toBeVisible();
  await expectAccessible(page);
  await dragHandle('end', 'Hooke', 'slice');
  const fitted = (await sheet(page).boundingBox())!.width;
  await page.keyboard.press('+');
  await expect.poll(async () => (await sheet(page).boundingBox())!.width).toBe(fitted * 1.5);
  await dragHandle('start', 'Hooke', 'Robert');
  await button(page, 'Copy').click();
  await expect(text(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Robert Hooke looked at a slice',
  );
  await expect(ink(page, 'selection')).toHaveCount(0);
});

test('a mark is recoloured, annotated and deleted, each with undo', async ({
  open,
  shared,
  sample,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=5`, desktop), 5);
  const words = await sample.locate(5, 'Robert Hooke');
  await selectWithMouse(page, words);
  await button(page, 'Green').click();
  await expect(ink(page, 'highlight')).toHaveCSS('background-color', GREEN);

  await clickAt(page, words.middle);
  await expect(page.getByRole('checkbox', { name: 'Green' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Pink' }).click();
  await expect(ink(page, 'highlight')).toHaveCSS('background-color', PINK);
  await button(page, 'Undo').click();
  await expect(ink(page, 'highlight')).toHaveCSS('background-color', GREEN);

  await clickAt(page, words.middle);
  await button(page, 'Note').click();
  await field(page, 'Your note').fill('In the exam');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('note-pin')).toBeVisible();

  await clickAt(page, words.middle);
  await expect(text(page, 'In the exam')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(ink(page, 'highlight')).toHaveCount(0);
  await expect.poll(() => onServer(shared.student)).toEqual([]);
  await button(page, 'Undo').click();
  await expect
    .poll(() => onServer(shared.student))
    .toMatchObject([{ color: 'green', text: 'In the exam' }]);

  await selectWithMouse(page, await sample.locate(5, 'electron microscope'));
  await button(page, 'Underline').click();
  await expect(ink(page, 'underline').first()).toBeVisible();
});

test('a page without text takes a note and a bookmark', async ({ open, school }) => {
  const { student, id } = await shareBook(school, await makePdf(['', 'Words']));
  const page = await download(await open(student, `read/${id}`));
  await button(page, 'Bookmark this page').click();
  await button(page, 'Add a note to this page').click();
  await field(page, 'Your note').fill('x'.repeat(2001));
  await button(page, 'Save').click();
  await expect(field(page, 'Your note')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await field(page, 'Your note').fill('Draw this diagram');
  await button(page, 'Save').click();

  await page.getByTestId('note-pin').click();
  await button(page, 'Edit note').click();
  await field(page, 'Your note').fill('Draw it twice');
  await button(page, 'Save').click();
  await openPanel(page, 'Notes');
  await expect(page.getByTestId('note')).toHaveText(/Page 1.*Draw it twice/);
  await expectAccessible(page);
  await expect
    .poll(async () => (await onServer(student)).map(({ kind }) => kind).sort())
    .toEqual(['bookmark', 'note']);
});

test("the browser's Back button asks before it drops a half-written note", async ({
  open,
  shared,
}) => {
  const page = await open(shared.student);
  await button(page, 'Download The Living World').click();
  await expect(text(page, /^Downloaded/)).toBeVisible();
  await text(page, 'The Living World').click();
  await button(page, 'Add a note to this page').click();
  await field(page, 'Your note').fill('Half a thought');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect.poll(() => onServer(shared.student)).toMatchObject([{ text: 'Half a thought' }]);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('library');
});

test('a second device converges, and its older edit does not revive a deletion', async ({
  open,
  shared,
  sample,
}) => {
  const path = `read/${shared.id}?page=5`;
  const first = await download(await open(shared.student, path), 5);
  const second = await download(await open(shared.student, path), 5);
  const words = await sample.locate(5, 'Robert Hooke');
  await selectWithMouse(first, words);
  await button(first, 'Green').click();
  await expect(ink(second, 'highlight')).toHaveCSS('background-color', GREEN);

  await goOffline(second);
  await clickAt(second, words.middle);
  await second.getByRole('checkbox', { name: 'Pink' }).click();
  await button(second, 'Bookmark this page').click();
  await expect(ink(second, 'highlight')).toHaveCSS('background-color', PINK);
  await clickAt(first, words.middle);
  await button(first, 'Delete').click();
  await expect.poll(() => onServer(shared.student)).toEqual([]);

  await goOnline(second);
  await expect(button(first, 'Remove bookmark')).toBeVisible();
  await expect(ink(second, 'highlight')).toHaveCount(0);
  await expect(ink(first, 'highlight')).toHaveCount(0);
});

test('a hit and a mark lie on their print on turned pages, and stay there when magnified', async ({
  open,
  school,
}) => {
  const rotations = [90, 180, 270] as const;
  const pdf = await makePdf(
    rotations.map((rotation) => ({ text: 'CHLOROPHYLL', rotation, size: [300, 200] })),
  );
  const { student, id } = await shareBook(school, pdf);
  const page = await download(
    await open(student, `read/${id}?page=1&query=chlorophyll&hit=0`, desktop),
  );

  for (const [index, side] of ['left', 'top', 'right'].entries()) {
    await expectPage(page, index + 1);
    const hit = await placeOf(page, 'current-hit');
    const [inside, all] = [await printOf(page, hit), await printOf(page)];
    expect(inside.share * hit.w * hit.h).toBeGreaterThan(0.95 * all.share);
    expect(inside.share).toBeGreaterThan(0.1);

    await selectWithMouse(page, { start: hit, end: { x: hit.x + hit.w, y: hit.y + hit.h } });
    await button(page, 'Underline').click();
    await expect(ink(page, 'underline')).not.toHaveCSS(`border-${side}-width`, '0px');
    await page.keyboard.press('+');
    await expectPage(page, index + 1);
    const mark = await placeOf(page, 'underline');
    for (const key of ['x', 'y', 'w', 'h'] as const) expect(mark[key]).toBeCloseTo(hit[key], 2);
    await page.keyboard.press('0');
    await button(page, 'Next result').click();
  }
});
