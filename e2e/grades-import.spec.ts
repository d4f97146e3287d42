import { readFile } from 'node:fs/promises';
import { classWithQuiz } from '../tools/testing/gradebook';
import {
  button,
  desktop,
  expect,
  expectAccessible,
  field,
  navigate,
  test,
  text,
  type Page,
} from './fixtures';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function paste(page: Page, cells: string) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), cells);
  await page.keyboard.press('ControlOrMeta+v');
}

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('pasted cells are corrected by hand in their preview, imported and undone', async ({
  school,
  open,
}) => {
  const marks = { 'Ana Ruiz': 3, 'Ben Cole': null, Cai: 5 };
  const { teacher, scoresPath, saved } = await classWithQuiz(school, marks);
  const page = await open(teacher, scoresPath, { permissions: ['clipboard-write'] });
  await field(page, 'Score for Ana Ruiz').click();
  await paste(page, 'Biology 2B\nNo.\tName\tMark /10\n1\tRuiz, Ana\t9,5\n2\tBenny\t4\n3\tZed\t1');

  await expect(text(page, 'Choose the column that has the scores.')).toBeVisible();
  await button(page, 'Say what it is').click();
  await expect(text(page, 'Out of 10, to convert')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'Replaces 3')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Row 4 · Benny/).click();
  await button(page.getByRole('dialog'), /^Ben Cole/).click();
  await radio(page, 'Changes').click();
  await expect(text(page, '3 → 19')).toBeVisible();
  await button(page, 'Import 2 marks').click();
  await expect.poll(saved).toEqual({ 'Ana Ruiz': 19, 'Ben Cole': 8, Cai: 5 });

  await field(page, 'Score for Ben Cole').fill('9');
  await expect.poll(saved).toMatchObject({ 'Ben Cole': 9 });
  await button(page, 'Undo').click();
  await expect.poll(saved).toEqual({ ...marks, 'Ben Cole': 9 });
});

test('an exported xlsx fills an empty gradebook, and a CSV file is read as Excel saved it', async ({
  school,
  open,
}) => {
  const { teacher, students, quiz, path } = await classWithQuiz(school, { José: 15, Ben: null });
  const params = { id: quiz.id, studentId: students[1]!.id };
  await teacher.call('putGrade', { params, body: { status: 'missing', late: true } });
  const { id } = await school.group(teacher, students, { name: 'Chemistry' });
  const gradebook = () => teacher.call('getGradebook', { params: { id } });
  const page = await open(teacher, `${path}/export`);
  const downloading = page.waitForEvent('download');
  await button(page, 'Export xlsx').click();
  const xlsx = await readFile(await (await downloading).path());

  await navigate(page, `groups/${id}/grades`);
  await button(page, 'Import scores').click();
  await chooseFile(page, 'grades.xlsx', xlsx);
  await button(page, 'Add it as an assessment').click();
  await button(page.getByRole('dialog'), 'Add').click();
  await button(page, 'Import 2 marks').click();
  await expect.poll(gradebook).toMatchObject({
    assessments: [{ title: 'Cells', kind: 'quiz', date: '2027-01-04', maxScore: 20 }],
    grades: expect.arrayContaining([
      expect.objectContaining({ studentId: students[0]!.id, score: 15 }),
      expect.objectContaining({ studentId: students[1]!.id, status: 'missing', late: true }),
    ]),
  });

  await button(page, 'Import scores').click();
  await chooseFile(page, 'notas.csv', Buffer.from('Nombre;Cells\r\nJosé;7,5', 'latin1'));
  await expect(text(page, 'Replaces 15')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Undo').click();
  await expect(text(page, 'No assessments yet')).toBeVisible();
  expect(await gradebook()).toMatchObject({ assessments: [], grades: [] });
});

test('on a wide screen the table is edited like a spreadsheet', async ({ school, open }) => {
  const names = Array.from({ length: 20 }, (_, index) => `Pupil ${index + 1}`);
  const { teacher, group, path, saved } = await classWithQuiz(
    school,
    Object.fromEntries(names.map((name, at) => [name, at < 4 ? 10 : null])),
  );
  await teacher.call('createAssessment', {
    params: { id: group.id },
    body: { kind: 'homework', title: 'Essay', date: '2027-01-05', maxScore: 10 },
  });
  const page = await open(teacher, path, { ...desktop, permissions: ['clipboard-write'] });
  const cell = (name: string) => button(page, name);
  const cursor = (place: string) => field(page, `Score for ${place}`);
  await radio(page, 'Table').click();
  await expect(cursor('Pupil 1 in Cells')).toBeFocused();

  await cell('Pupil 1, Cells: 10').click();
  await page.keyboard.type('7,5\nex\n25\n');
  await expect(text(page, 'Enter a score from 0 to 20')).toBeVisible();
  await expect(cursor('Pupil 3 in Cells')).toHaveValue('25');
  for (const key of ['Escape', 'ArrowDown', 'Delete', 'Tab', '9', 'ArrowUp'])
    await page.keyboard.press(key);
  await expect(cursor('Pupil 3 in Essay')).toBeFocused();
  await expect(cell('Pupil 4, Essay: 9')).toBeVisible();
  await expect(cell('Pupil 2, Cells: EX')).toBeVisible();
  await expect
    .poll(saved)
    .toMatchObject({ 'Pupil 1': 7.5, 'Pupil 2': null, 'Pupil 3': 10, 'Pupil 4': null });
  await expectAccessible(page);

  await cell('Pupil 1, Cells: 7.5').dblclick();
  await expect(cursor('Pupil 1 in Cells')).toHaveValue('7.5');
  for (const key of ['Escape', 'Control+ArrowDown', 'Shift+Enter']) await page.keyboard.press(key);
  await expect(cursor('Pupil 19 in Cells')).toBeInViewport();
  await paste(page, '1\n2\n3');
  await expect(text(page, /^Nothing was pasted/)).toBeVisible();
  await paste(page, '1\t2\r\n3\t4\r\n');
  await expect(cell('Pupil 20, Essay: 4')).toBeVisible();
  await expect(text(page, '4 marks pasted')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+z');
  await expect(cell('Pupil 19, Cells: Not marked')).toBeVisible();
});
