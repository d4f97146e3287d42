import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { makePdf } from '@textbook/book-extract/testing';
import { conversationIn } from '../tools/testing/conversation';
import { button, expect, openTab, test, text } from './fixtures';

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

test('long words stay whole and inside their boxes', async ({ school, open }) => {
  const { teacher, student, say } = await conversationIn(school);
  const { id } = await school.group(teacher, [student], { name: 'Mathematics' });
  await teacher.upload(await makePdf(['One']), { subject: 'Mathematics', groupIds: [id] });
  await say(teacher, `https://example.org/${'a'.repeat(100)}`);
  const page = await open(student);

  for (const name of ['Filter by subject', 'Filter by group']) {
    await page.getByRole('combobox', { name }).click();
    const option = page.getByRole('radio', { name: 'Mathematics' });
    expect((await boxOf(text(option, 'Mathematics'))).height).toBeLessThan(30);
    await expect(option).toBeInViewport({ ratio: 1 });
    await option.click();
  }

  await openTab(page, 'Messages');
  const thread = button(page, /^Marta Rivera/);
  const [card, badge] = [await boxOf(thread), await boxOf(text(thread, '1'))];
  expect(badge.x + badge.width).toBeLessThan(card.x + card.width);
});

test('a week that scrolls sideways keeps its hours, and a tall block its name', async ({
  school,
  open,
}) => {
  const student = await school.student();
  const subject = 'Earth and Space Science';
  const times = { start: '09:00', end: '11:00', updatedAt: new Date().toISOString() };
  const changes = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    id: randomUUID(),
    weekday,
    subject,
    ...times,
  }));
  await student.call('slots', { body: { changes } });
  const page = await open(student, 'schedule', { viewport: { width: 320, height: 640 } });

  const sunday = button(page, /^Earth.*Sunday/);
  await sunday.scrollIntoViewIfNeeded();
  await expect(text(page, /^10\sAM$/)).toBeInViewport({ ratio: 1 });
  const isCut = (name: HTMLElement) =>
    name.scrollHeight > name.clientHeight + 1 || name.scrollWidth > name.clientWidth;
  expect(await text(sunday, subject).evaluate(isCut)).toBe(false);
});
