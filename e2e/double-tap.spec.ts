import { makePdf } from '@textbook/book-extract/testing';
import type { Locator } from '@playwright/test';
import { button, expect, field, heading, openTab, test, text } from './fixtures';

/** Two taps 150 ms apart by their own clock, however long the app takes between them. */
async function doubleTap(target: Locator, by: 'finger' | 'mouse', between?: () => Promise<void>) {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const cdp = await target.page().context().newCDPSession(target.page());
  const start = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    const timestamp = start + 0.15 * (clickCount - 1);
    if (by === 'finger') {
      await cdp.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [point],
        timestamp,
      });
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    } else {
      for (const type of ['mousePressed', 'mouseReleased'] as const) {
        await cdp.send('Input.dispatchMouseEvent', {
          type,
          ...point,
          button: 'left',
          clickCount,
          timestamp,
        });
      }
    }
    if (clickCount === 1) await between?.();
  }
}

for (const by of ['finger', 'mouse'] as const) {
  test(`a double tap by ${by} acts once and lands nowhere else`, async ({ school, open }) => {
    const [teacher, student] = [await school.teacher(), await school.student()];
    const { id } = await school.group(teacher, [student]);
    await teacher.upload(await makePdf(['One', 'Two', 'Three']), {
      title: 'Cells',
      groupIds: [id],
    });
    const page = await open(student, 'schedule', { hasTouch: by === 'finger' });

    await button(page, 'Add slot').first().click();
    await field(page, 'Subject').fill('Biology');
    await doubleTap(button(page, 'Save'), by, () =>
      expect(text(page, '1 class a week')).toBeVisible(),
    );
    await expect(heading(page, 'Schedule')).toBeVisible();

    const edit = button(page, 'Edit');
    await doubleTap(button(page, /^Biology/), by, () => expect(edit).toBeInViewport());
    await button(page, 'Close').click();

    // After the browser's Back, the same tab is pressed on purpose.
    await doubleTap(page.getByRole('tab', { name: 'Messages' }), by, async () => {
      await expect(page).toHaveURL('messages');
      await page.evaluate(() => history.back());
      await expect(heading(page, 'Messages')).toBeHidden();
    });
    await expect(heading(page, 'Messages')).toBeVisible();

    await openTab(page, 'Library');
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route(/\/file\?/, (route) => released.then(() => route.continue()));
    await doubleTap(button(page, 'Download Cells'), by, () =>
      expect(text(page, 'Downloading 0%')).toBeVisible(),
    );
    release();
    await text(page, 'Downloaded').click();

    await doubleTap(button(page, 'Next page'), by);
    await expect(button(page, 'Next page')).toBeDisabled();
  });
}
