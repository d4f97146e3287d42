import { conversationIn } from '../tools/testing/conversation';
import { button, expect, field, test, text } from './fixtures';

test('a message is read only once it has been shown', async ({ school, open }) => {
  const { teacher, student, say, stored } = await conversationIn(school);
  const unread = async () =>
    (await stored()).filter(({ readAt }) => !readAt).map(({ body }) => body);
  for (let number = 1; number <= 12; number++) await say(teacher, `Old ${number}\n\n\nend`);
  const page = await open(student, 'messages');
  const line = (start: string) => text(page, new RegExp(`^${start}\\s+end$`));

  await button(page, /^Marta Rivera, 12 unread/).click();
  await expect(line('Old 1')).toBeInViewport();
  await expect.poll(unread).not.toContain('Old 3\n\n\nend');
  expect(await unread()).toContain('Old 12\n\n\nend');

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await unread()).toEqual([]);
  }).toPass();
  await say(teacher, 'Followed\n\n\nend');
  await expect(line('Followed')).toBeInViewport({ ratio: 1 });
  // As a keyboard does.
  await page.setViewportSize({ width: 390, height: 450 });
  await expect(line('Followed')).toBeInViewport({ ratio: 1 });
  await expect.poll(unread).toEqual([]);

  await page.mouse.move(195, 200);
  await page.mouse.wheel(0, -5000);
  await expect(line('Old 1')).toBeInViewport();
  await say(teacher, 'Unseen');
  await button(page, 'Back').click();
  await button(page, /^Marta Rivera, 1 unread message, Unseen/).click();
  await expect(text(page, '1 unread message')).toBeInViewport();
  await expect.poll(unread).toEqual([]);

  await page.mouse.move(195, 200);
  await page.mouse.wheel(0, -600);
  await field(page, 'Message').fill('Mine\nend');
  await button(page, 'Send').click();
  await expect(line('Mine')).toBeInViewport();
});
