import { button, expect } from './fixtures';
import { download, expectPage, ink, placeOf, selectWithMouse, test } from './reading';

const WORDS = 'a slice of cork';

test('a student asks about a passage, and the quote opens its page with the words marked', async ({
  open,
  shared,
  sample,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=5`), 5);
  await selectWithMouse(page, await sample.locate(5, WORDS));
  await expect(button(page, 'Ask about this')).toBeVisible();
  const selected = await placeOf(page, 'selection');
  await button(page, 'Ask about this').click();
  await page.getByRole('textbox').fill('Why cork?');
  await button(page, 'Send').click();
  await expect
    .poll(
      async () =>
        (await shared.teacher.call('listPosts', { params: { id: shared.group.id } })).items[0]
          ?.commentCount,
    )
    .toBe(1);

  await page.getByRole('link').filter({ hasText: WORDS }).click();
  await expectPage(page, 5);
  await expect(ink(page, 'quote')).toBeVisible();
  expect((await placeOf(page, 'quote')).x).toBeCloseTo(selected.x, 2);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expectPage(page, 5);
});

test('a teacher posts a passage to the wall', async ({ open, shared, sample }) => {
  const page = await download(await open(shared.teacher, `read/${shared.id}?page=5`), 5);
  await selectWithMouse(page, await sample.locate(5, WORDS));
  await button(page, 'Post to wall').click();
  await page.getByRole('textbox', { name: 'Post text' }).fill('Read this for Monday.');
  await button(page, 'Post').click();
  await expect
    .poll(
      async () =>
        (await shared.student.call('listPosts', { params: { id: shared.group.id } })).items[0]
          ?.quote,
    )
    .toMatchObject({ materialId: shared.id, version: 1, page: 5, text: WORDS });
});

test('a quote is marked only in the version that it was taken from', async ({ open, shared }) => {
  const { teacher, student, group, id } = shared;
  const post = async (version: number) => {
    const quote = { materialId: id, version, page: 5, text: WORDS };
    const body = { id: crypto.randomUUID(), body: 'Look', groupIds: [group.id], quote };
    return (await teacher.call('createPost', { body })).items[0]!.id;
  };
  const [same, other] = [await post(1), await post(2)];
  const page = await download(await open(student, `read/${id}?page=5&postId=${same}`), 5);
  await expect(ink(page, 'quote')).toBeVisible();
  await page.goto(`read/${id}?page=5&postId=${other}`);
  await expectPage(page, 5);
  await expect(page.getByRole('article')).toBeAttached();
  await expect(ink(page, 'quote')).toHaveCount(0);
});
