import { makeIndex } from '@textbook/book-extract/testing';
import { findPassage, openRows, rangeRects, splitIndex, type Point } from '@textbook/book-text';
import { makeSampleBook, SAMPLE_BOOK_TITLE } from '../tools/sample-book';
import type { School } from '../tools/testing/school';
import { button, expect, field, test as base, type Page, type Person } from './fixtures';

export const phone = { hasTouch: true, isMobile: true, deviceScaleFactor: 2 };

/** Uploads a book for a new class, and waits until the server has done all it will with it. */
export async function shareBook(school: School, pdf: Uint8Array, title = SAMPLE_BOOK_TITLE) {
  const [teacher, student] = await Promise.all([school.teacher(), school.student()]);
  const group = await school.group(teacher, [student]);
  const { id } = await teacher.upload(pdf, { title, groupIds: [group.id] });
  await untilProcessed(teacher, id);
  return { teacher, student, group, id };
}

export const untilProcessed = (person: Person, id: string) =>
  expect
    .poll(async () => (await person.call('getMaterial', { params: { id } })).processing, {
      timeout: 90_000,
    })
    .not.toBe('pending');

/** Knows where a PDF's words are, in fractions of their page. */
async function wordFinder(pdf: Uint8Array) {
  const book = await openRows(splitIndex(await makeIndex(pdf)));
  return async (page: number, words: string) => {
    const text = await book.page(page);
    const rects = rangeRects(text, findPassage(text, words)!);
    const [first, last] = [rects[0]!, rects.at(-1)!];
    return {
      start: { x: first.x, y: first.y + first.h / 2 },
      middle: { x: first.x + first.w / 2, y: first.y + first.h / 2 },
      end: { x: last.x + last.w, y: last.y + last.h / 2 },
    };
  };
}

type Sample = { pdf: Uint8Array; locate: Awaited<ReturnType<typeof wordFinder>> };

export const test = base.extend<
  { shared: Awaited<ReturnType<typeof shareBook>> },
  { sample: Sample }
>({
  sample: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const pdf = await makeSampleBook();
      await use({ pdf, locate: await wordFinder(pdf) });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  shared: async ({ school, sample }, use) => use(await shareBook(school, sample.pdf)),
});

/** The page in view. Its neighbours are hidden from screen readers, and so from this. */
export const sheet = (page: Page, number?: number) =>
  page.getByRole('img').and(page.getByTestId(number ? `page-${number}` : /^page-\d+$/));

/** The page is in view, painted and at rest. */
export async function expectPage(page: Page, number: number) {
  await expect(sheet(page, number)).toHaveAttribute('aria-busy', 'false');
  await (await sheet(page, number).elementHandle())!.waitForElementState('stable');
}

/** From the reader's own offer to download the book. */
export async function download(page: Page, firstPage = 1) {
  await button(page, 'Download').click();
  await expectPage(page, firstPage);
  return page;
}

export async function goToPage(page: Page, typed: string | number) {
  await button(page, /^Go to page, now/).click();
  await field(page, 'Page number').fill(String(typed));
  await page.keyboard.press('Enter');
}

export const searchBox = (page: Page) => page.getByRole('searchbox');
export const hits = (page: Page) => page.getByTestId('hit').filter({ visible: true });
export const ink = (page: Page, name: string) => page.getByTestId(`ink-${name}`);

export async function searchFor(page: Page, query: string) {
  await button(page, 'Search this book').click();
  await expect(searchBox(page)).toBeFocused();
  await searchBox(page).fill(query);
}

/** A point of the page in view, on the screen. */
export async function onScreen(page: Page, { x, y }: Point) {
  const box = (await sheet(page).boundingBox())!;
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function clickAt(page: Page, point: Point) {
  const { x, y } = await onScreen(page, point);
  await page.mouse.click(x, y);
}

export async function selectWithMouse(page: Page, words: { start: Point; end: Point }) {
  const [from, to] = [await onScreen(page, words.start), await onScreen(page, words.end)];
  // The page's words are read from the database beside its picture.
  await expect(page.getByRole('article')).toBeAttached();
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
  await page.mouse.up();
}

/** Real touches, which Playwright itself has only for taps. */
export async function fingers(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  return {
    down: (...points: Point[]) => send('touchStart', points),
    move: (...points: Point[]) => send('touchMove', points),
    up: () => send('touchEnd', []),
    /** Each finger from its first point to its second. Sent without a pause, so no drag turns into a long press. */
    async drag(...paths: [Point, Point][]) {
      const at = (share: number) =>
        paths.map(([a, b]) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share }));
      await Promise.all([send('touchStart', at(0)), send('touchMove', at(0.1))]);
      for (let step = 2; step <= 10; step++) await send('touchMove', at(step / 10));
      await send('touchEnd', []);
    },
  };
}

/** The share of dark pixels in the page's picture, or in a part of it, and a digest of them. */
export function printOf(page: Page, part = { x: 0, y: 0, w: 1, h: 1 }) {
  return sheet(page)
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement, { x, y, w, h }) => {
      const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d')!;
      context.drawImage(canvas, 0, 0);
      const { width, height } = canvas;
      const { data } = context.getImageData(x * width, y * height, w * width, h * height);
      let [dark, digest] = [0, 0];
      for (let at = 0; at < data.length; at += 4) {
        if (data[at + 3] !== 255 || data[at + 1]! > 170) continue;
        dark++;
        digest = (digest * 31 + at) | 0;
      }
      return { share: dark / (data.length / 4), digest };
    }, part);
}

/** Where something drawn on the page is, in fractions of the page. */
export async function placeOf(page: Page, name: string) {
  const [paper, box] = [
    (await sheet(page).boundingBox())!,
    (await ink(page, name).first().boundingBox())!,
  ];
  return {
    x: (box.x - paper.x) / paper.width,
    y: (box.y - paper.y) / paper.height,
    w: box.width / paper.width,
    h: box.height / paper.height,
  };
}
