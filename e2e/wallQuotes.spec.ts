import { button, expect, text } from './fixtures';
import { download, expectPage, selectWithMouse, test } from './reading';
import { article, publish, send } from './wallActions';

const PASSAGE = 'Chlorophyll absorbs red and blue light';

test('a student asks about a passage on the newest open post that carries the book', async ({
  shared,
  sample,
  school,
  open,
}) => {
  const { teacher, student, group, id } = shared;
  const club = await school.group(teacher, [student], { name: 'Science club' });
  await publish(teacher, [club], 'Club reading', { materialIds: [id] });
  await publish(teacher, [group], 'Read chapter 3', { materialIds: [id] });
  await publish(teacher, [group], 'No lesson on Friday');
  const page = await download(await open(student, `read/${id}?page=15`), 15);
  async function askAboutPassage() {
    await selectWithMouse(page, await sample.locate(15, PASSAGE));
    await button(page, 'Ask about this').click();
  }

  await askAboutPassage();
  await button(page.getByRole('dialog', { name: 'Ask in which group?' }), group.name).click();
  await expect(article(page, 'Read chapter 3')).toBeVisible();
  await send(page, 'Why not green?', 'Ask a question');
  const desk = await open(teacher, 'questions');
  await button(desk, /Why not green/).click();
  await expect(article(desk, 'Why not green?').getByRole('link')).toContainText(PASSAGE);

  await send(desk, 'That is the part it reflects', 'Write an answer');
  await button(page, 'Back').click();
  const mark = button(page, 'Asked in class: Why not green?');
  const sheet = page.getByRole('dialog', { name: 'Asked in class' });
  const pin = (await mark.boundingBox())!;
  await page.mouse.click(pin.x + pin.width / 2, pin.y + pin.height / 2);
  await expect(sheet).toContainText(/Chlorophyll.*Why not green\?.*That is the part it reflects/);
  await button(sheet, 'Close').click();
  await button(page, 'Text view').click();
  await button(page.getByTestId('text-view'), 'Asked in class: Why not green?').click();
  await expect(sheet).toContainText('That is the part it reflects');
  await button(sheet, 'Close').click();
  await button(page, 'Page view').click();

  for (const post of (await teacher.call('getChanges')).posts!) {
    await teacher.call('updatePost', { params: { id: post.id }, body: { commentsClosed: true } });
  }
  await page.goto(`groups/${club.id}`);
  await expect(button(page, 'Comments closed')).toBeVisible();
  await page.goto(`read/${id}?page=15`);
  await expectPage(page, 15);
  await askAboutPassage();
  await expect(text(page, /^No open post carries this book/)).toBeVisible();
});
