import { makeIllustratedPdf } from '@textbook/book-extract/testing';
import { button, expect, expectAccessible, goOffline, test, text } from './fixtures';
import { expectPage, goToPage, shareBook } from './reading';

test('offline, the Library has its covers and leads back to a page with its picture', async ({
  school,
  open,
}) => {
  const pdf = await makeIllustratedPdf(['Cells divide', 'Leaves are green', 'Roots drink'], 60);
  const { student, id } = await shareBook(school, pdf, 'Cells');
  const packs = async () => (await student.call('getMaterial', { params: { id } })).packs;
  await expect.poll(packs, { timeout: 90_000 }).toHaveLength(1);
  const page = await open(student);
  await button(page, 'Download Cells').click();
  await text(page, 'Downloaded').click();
  await expectPage(page, 1);
  await goToPage(page, 2);
  await expectPage(page, 2);
  await page.goBack();
  const resume = button(page, 'Continue reading Cells. Page 2, 50% read');
  await expect(resume).toBeVisible();

  await goOffline(page);
  await page.reload();
  const widthOf = (scope) => () =>
    scope.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(widthOf(page.getByTestId('cover'))).toBe(254);
  await expect(page.getByRole('progressbar', { name: 'Read so far in Cells' })).toHaveText('50%');
  await expectAccessible(page);
  await resume.click();
  await expectPage(page, 2);
  await button(page, 'Text view').click();
  await expect.poll(widthOf(button(page, 'Enlarge picture'))).toBeGreaterThan(700);
});
