import { button, expect, test } from './fixtures';
import { publish } from './wallActions';

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`a sheet closes at any moment of its entrance (motion: ${reducedMotion})`, async ({
    school,
    open,
  }) => {
    const marta = await school.teacher();
    const group = await school.group(marta);
    await publish(marta, [group], 'Read chapter 3');
    const page = await open(marta, `groups/${group.id}`, { reducedMotion });
    const sheets = page.locator('[role=dialog]');

    for (const frames of [0, 1, 2, 3, 4, 6, 10, 20]) {
      await button(page, 'Post options').evaluate(async (opener: HTMLElement, frames) => {
        const frame = () => new Promise(requestAnimationFrame);
        const close = () => document.querySelector<HTMLElement>('[role=dialog] [aria-label=Close]');
        opener.click();
        while (!close()) await frame();
        for (let passed = 0; passed < frames; passed++) await frame();
        close()!.click();
      }, frames);
      await expect(sheets, `closed after ${frames} frames`).toHaveCount(0);
    }
  });
}
