import { button, expect, expectAccessible, goOffline, heading, text } from './fixtures';
import {
  download,
  expectPage,
  hits,
  ink,
  searchBox,
  searchFor,
  selectWithMouse,
  test,
} from './reading';

test('offline, a question gets its answer first, and the list folds, filters and finds nearby words', async ({
  open,
  shared,
}) => {
  const page = await download(await open(shared.student, `read/${shared.id}`));
  const passages = page.getByTestId('passage');
  await goOffline(page);
  await searchFor(page, 'What is photosynthesis?');
  await expect(heading(page, 'Best matches')).toBeVisible();
  await expect(passages.first()).toContainText(/Making glucose .*\.Glossary/);
  await expectAccessible(page);
  await passages.first().click();
  await expect(text(page, 'Best match 1 of 3')).toBeVisible();
  await expect(ink(page, 'current-hit').first()).toBeVisible();

  await button(page, 'Back to the results').click();
  await searchBox(page).fill('photosynthesis');
  await expect(hits(page).first()).toContainText('Page 6');
  await button(page, /^In the contents and index/).click();
  await expect(hits(page).first()).toContainText('Page iii · PDF 3');
  await button(page, 'All chapters').click();
  await button(page, /^3\. Photosynthesis \(/).click();
  await expect(hits(page).filter({ hasText: /^Page [36]\D/ })).toHaveCount(0);

  await searchBox(page).fill('photosynthesis capture');
  await hits(page)
    .filter({ hasText: /^Page 6/ })
    .click();
  await expectPage(page, 6);
  await expect(ink(page, 'current-hit')).toHaveCount(2);
});

test('a selected word is looked up without leaving the page', async ({ open, shared, sample }) => {
  const page = await download(await open(shared.student, `read/${shared.id}?page=6`), 6);
  await goOffline(page);
  await selectWithMouse(page, await sample.locate(6, 'photosynthesis'));
  await button(page, 'Look up in this book').click();
  const sheet = page.getByRole('dialog', { name: '“photosynthesis” in this book' });
  await expect(sheet.getByTestId('passage')).toContainText('Making glucose');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expectPage(page, 6);
});
