import { makePdf } from '@textbook/book-extract/testing';
import { conversationIn } from '../tools/testing/conversation';
import { expect, field, heading, test } from './fixtures';
import { download, shareBook } from './reading';

test('the tests’ pages and workers lack what the oldest browsers lack', async ({
  school,
  open,
}) => {
  const { student, id } = await shareBook(school, await makePdf(['One']));
  const page = await download(await open(student, `read/${id}`));
  const newFeatures = () => [typeof navigator.storage.estimate, typeof Array.prototype.toSorted];
  const painter = page.workers().find((worker) => worker.url().includes('paintWorker'))!;
  expect(await page.evaluate(newFeatures)).toEqual(['undefined', 'undefined']);
  expect(await painter.evaluate(newFeatures)).toEqual(['undefined', 'undefined']);
});

test('a browser that is too old is told which versions work', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(window, 'OffscreenCanvas'));
  await page.goto('groups', { waitUntil: 'commit' });
  await expect(page.getByRole('heading')).toHaveText([/too old/, /demasiado antiguo/]);
  await expect(page.getByText('iOS 16.4, Chrome 109')).toHaveCount(2);
});

test('a message box grows with its text, and stays above a keyboard that covers the page', async ({
  school,
  open,
}) => {
  const { teacher, threadId } = await conversationIn(school);
  const page = await open(teacher, `messages/${threadId}`);
  const box = field(page, 'Message');
  for (const [words, rows] of [
    ['one\ntwo\n', 3],
    ['long '.repeat(200), 8],
    ['', 1],
  ] as const) {
    await box.fill(words);
    await expect(box).toHaveCSS('height', `${22 + rows * 22}px`);
  }

  // As iOS reports its keyboard: a smaller view, slid down the page.
  const showOnly = (view: { pageTop: number; height: number }) =>
    page.evaluate(({ pageTop, height }) => {
      Object.defineProperties(visualViewport, {
        pageTop: { value: pageTop, configurable: true },
        height: { value: height, configurable: true },
      });
      visualViewport!.dispatchEvent(new Event('resize'));
    }, view);
  const resting = await box.boundingBox();
  await showOnly({ pageTop: 200, height: 500 });
  expect((await heading(page, 'Ana Ruiz').boundingBox())!.y).toBeGreaterThan(200);
  expect((await box.boundingBox())!.y).toBe(resting!.y - (844 - 700));
  await showOnly({ pageTop: 0, height: 844 });
  expect(await box.boundingBox()).toEqual(resting);
});
