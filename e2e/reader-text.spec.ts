import { makeIllustratedPdf } from '@textbook/book-extract/testing';
import {
  button,
  desktop,
  expect,
  expectAccessible,
  field,
  goOffline,
  heading,
  text,
  type Page,
  type Person,
} from './fixtures';
import {
  download,
  expectPage,
  fingers,
  hits,
  ink,
  phone,
  placeOf,
  searchFor,
  selectWithMouse,
  shareBook,
  test,
} from './reading';

const SENTENCE = 'In 1665 Robert Hooke looked at a slice of cork through a microscope.';

const flow = (page: Page) => page.getByTestId('text-view');
const inked = async (page: Page, name: string) =>
  (await ink(page, name).allTextContents()).join('');

/** Where the browser has set these words, which no mark may cut. */
function locateInText(page: Page, words: string) {
  return flow(page)
    .locator('span', { hasText: words })
    .evaluate((span, wanted) => {
      const range = document.createRange();
      const start = span.textContent.indexOf(wanted);
      range.setStart(span.firstChild!, start);
      range.setEnd(span.firstChild!, start + wanted.length);
      const rects = [...range.getClientRects()];
      const [first, last] = [rects[0]!, rects.at(-1)!];
      return {
        start: { x: first.left + 1, y: first.top + first.height / 2 },
        end: { x: last.right - 1, y: last.top + last.height / 2 },
      };
    }, words);
}

async function middleOf(page: Page, testId: string) {
  const box = (await page.getByTestId(testId).first().boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function untilPictured(person: Person, id: string) {
  await expect
    .poll(async () => (await person.call('getMaterial', { params: { id } })).packs?.length)
    .toBeGreaterThan(0);
}

test('a finger selects, scrolls, turns and finds in the text view, offline', async ({
  open,
  shared,
  sample,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=5`, phone), 5);
  await goOffline(page);
  await button(page, 'Text view').click();
  await expect(heading(flow(page), 'The unit of life')).toBeVisible();
  await expect(flow(page).locator('p', { hasText: SENTENCE })).toHaveCSS('font-size', '17px');

  const touch = await fingers(page);
  const [from, to] = [await locateInText(page, 'Robert'), await locateInText(page, 'of cork')];
  await touch.down(from.start);
  await expect.poll(() => inked(page, 'selection')).toBe('Robert');
  await touch.up();
  await expect(button(page, 'Green')).toBeVisible();
  const [handle, now] = [await middleOf(page, 'end-handle'), await locateInText(page, 'Robert')];
  const by = { x: to.end.x - from.end.x, y: to.end.y - from.end.y };
  expect(Math.abs(handle.x - now.end.x)).toBeLessThan(3);
  await touch.drag([handle, { x: handle.x + by.x, y: handle.y + by.y }]);
  await expect.poll(() => inked(page, 'selection')).toBe('Robert Hooke looked at a slice of cork');
  await button(page, 'Green').click();
  await expect.poll(() => inked(page, 'highlight')).toBe('Robert Hooke looked at a slice of cork');

  await button(page, 'Page view').click();
  await expectPage(page, 5);
  const printed = await sample.locate(5, 'Robert Hooke');
  const mark = await placeOf(page, 'highlight');
  expect(mark.x).toBeCloseTo(printed.start.x, 2);
  expect(mark.y + mark.h / 2).toBeCloseTo(printed.start.y, 2);
  await button(page, 'Text view').click();

  await button(page, 'Appearance').click();
  for (let step = 0; step < 4; step++) await button(page, 'Larger text').click();
  await button(page, 'Close').click();
  await page.reload();
  await expect(flow(page).locator('p', { hasText: SENTENCE })).toHaveCSS('font-size', '24px');
  await expectAccessible(page);

  // A handle that is held at the foot scrolls the text, and takes in what comes into view.
  const top = heading(flow(page), 'The unit of life');
  const title = (await top.boundingBox())!;
  await touch.down({ x: title.x + 10, y: title.y + title.height / 2 });
  await expect.poll(() => inked(page, 'selection')).toBe('The');
  await touch.up();
  await expect(button(page, 'Green')).toBeInViewport({ ratio: 1 });
  await touch.down(await middleOf(page, 'end-handle'));
  for (const y of [300, 500, 800]) await touch.move({ x: 300, y });
  await expect(button(page, 'Read on')).toBeInViewport();
  await expect.poll(() => inked(page, 'selection')).toContain('Robert Hooke');
  await touch.move({ x: 300, y: 20 });
  await expect(top).toBeInViewport();
  await touch.up();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Green')).toBeHidden();

  await touch.drag([
    { x: 200, y: 600 },
    { x: 200, y: 200 },
  ]);
  await expect(top).not.toBeInViewport();
  await button(page, 'Read on').click();
  await expect(heading(flow(page), 'Inside a cell')).toBeInViewport();
  // A new page's gestures are attached in the frame after it is drawn.
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
  await touch.drag([
    { x: 320, y: 400 },
    { x: 60, y: 400 },
  ]);
  await expect(heading(flow(page), 'Crossing the membrane')).toBeInViewport();

  await searchFor(page, 'typical bacterium');
  await hits(page).last().click();
  await expect(ink(page, 'current-hit')).toHaveText('typical bacterium');
  await expect(ink(page, 'current-hit')).toBeInViewport();
});

test('marks of both views are revised by chapter and colour, and printed without the book', async ({
  open,
  shared,
  sample,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=5`, desktop), 5);
  await selectWithMouse(page, await sample.locate(5, SENTENCE));
  await button(page, 'Pink').click();
  await button(page, 'Text view').click();
  await expect.poll(() => inked(page, 'highlight')).toBe(SENTENCE);
  const marked = await middleOf(page, 'ink-highlight');
  await page.mouse.click(marked.x, marked.y);
  await button(page, 'Note').click();
  await field(page, 'Your note').fill('Cork is <dead> tissue');
  await button(page, 'Save').click();
  await expect(button(page, 'Your note: Cork is <dead> tissue')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const words = await locateInText(page, 'Cells are measured in micrometres.');
  await page.mouse.move(words.start.x, words.start.y);
  await page.mouse.down();
  await page.mouse.move(words.end.x, words.end.y, { steps: 6 });
  await page.mouse.up();
  await button(page, 'Blue').click();
  await button(page, 'Contents, bookmarks and notes').click();
  await page.getByRole('radio', { name: 'Notes' }).click();
  await page.getByRole('checkbox', { name: 'Blue' }).click();
  await expect(page.getByTestId('note')).toHaveText([/Blue.*Cells are measured in micrometres\.$/]);
  await expect
    .poll(async () => (await shared.student.call('annotations', { body: { changes: [] } })).items)
    .toHaveLength(2);

  const other = await open(shared.student, `materials/${shared.id}/notes`);
  await expect(heading(other, /Cells$/)).toBeVisible();
  await other.context().setOffline(true);
  await other.getByRole('checkbox', { name: 'Pink' }).click();
  await expect(text(other, '1 note or highlight')).toBeVisible();
  await expectAccessible(other);
  await button(other, 'Share notes').click();
  await button(other, 'Print or save as PDF').click();
  const printout = other.frameLocator('iframe');
  await expect(printout.locator('h2')).toHaveText(/Cells$/);
  await expect(printout.locator('blockquote')).toHaveText([SENTENCE]);
  await expect(printout.locator('p')).toHaveText(['Cork is <dead> tissue']);
});

test('small print brings the offer once, and a picture opens large offline', async ({
  open,
  school,
}) => {
  const pdf = await makeIllustratedPdf(['Two discs lie side by side.'], 60);
  const { student, teacher, id } = await shareBook(school, pdf, 'Discs');
  await untilPictured(teacher, id);
  const page = await download(await open(student, `read/${id}`, phone));
  await goOffline(page);
  await button(page, 'Read as text').click();
  const picture = button(page, 'Enlarge picture');
  await expect(picture.locator('img')).toHaveJSProperty('complete', true);
  await picture.click();
  const large = page.getByTestId('large-picture');
  const width = async () => Math.round((await large.boundingBox())!.width);
  await expect.poll(width).toBe(374);
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBe(561);
  await button(page, 'Close').click();
  await button(page, 'Page view').click();
  await page.reload();
  await expectPage(page, 1);
  await expect(button(page, 'Read as text')).toBeHidden();
});
