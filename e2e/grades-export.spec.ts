import { readFile } from 'node:fs/promises';
import {
  readDocxTables,
  readHtmlTables,
  readSheets,
  readWorkbook,
} from '@textbook/gradebook/testing';
import { classWithQuiz } from '../tools/testing/gradebook';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  goOffline,
  openTab,
  test,
  text,
  type Page,
} from './fixtures';

const pick = (page: Page, name: string) => page.getByRole('radio', { name }).click();

async function download(page: Page, format: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, `Export ${format}`).click(),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('Acceptance 10: Grade export', async ({ school, open }) => {
  const teacher = await school.teacher();
  await school.group(
    teacher,
    await Promise.all(['Ana', 'Ben', 'Cai'].map((name) => school.student(name))),
  );
  const page = await open(teacher);
  await openTab(page, 'Groups');
  await button(page, /Biology 2B/).click();
  await button(page, 'Grades').click();

  await button(page, 'Add assessment').click();
  await pick(page, 'Quiz');
  await field(page, 'Title').fill('Cells');
  await field(page, 'Maximum score').fill('20');
  await button(page, 'Save').click();
  await field(page, 'Score for Ana').fill('15');
  await field(page, 'Score for Ben').fill('18');
  await button(page, 'Back').click();
  await button(page, 'Export').click();
  await expectAccessible(page);

  const { name, bytes } = await download(page, 'xlsx');
  expect(name).toMatch(/^Biology 2B grades \d{4}-\d\d-\d\d\.xlsx$/);
  expect((await readSheets(bytes)).Grades).toEqual([
    ['Student', 'Cells', 'Average'],
    ['Ana', 75, 75],
    ['Ben', 90, 90],
    ['Cai', null, null],
  ]);
  expect((await readWorkbook(bytes)).worksheets[0]!.getCell('B2').numFmt).toBe('0.0');
});

test('offline, the export says how old it is and holds the scores still queued', async ({
  school,
  open,
}) => {
  const { teacher, path } = await classWithQuiz(school, { Ana: 15, Ben: null });
  const page = await open(teacher, path);
  await button(page, /Cells/).click();
  await goOffline(page);
  await field(page, 'Score for Ben').fill('5,75');
  await button(page, 'Back').click();
  await button(page, 'Export').click();

  await expect(text(page, /^You are offline\. This is the gradebook as of /)).toBeVisible();
  await pick(page, 'Document');
  const [table] = await readDocxTables((await download(page, 'docx')).bytes);
  expect(table!.slice(1, 3)).toEqual([
    ['Ana', '75.0', '75.0'],
    ['Ben', '28.8', '28.8'],
  ]);
});

test("a removed student's report goes to the print dialog, alone", async ({ school, open }) => {
  const { teacher, students, group, path } = await classWithQuiz(school, { Ana: 15, Ben: 18 });
  await teacher.call('removeMember', { params: { id: group.id, userId: students[1]!.id } });
  const page = await open(teacher);
  const printed: string[] = [];
  await page.exposeFunction('recordPrint', (html: string) => printed.push(html));
  await page.addInitScript('window.print = () => top.recordPrint(frameElement.srcdoc)');
  await page.goto(`${path}/export`);

  await pick(page, 'Student reports');
  await choose(page, 'Student', 'Ben (not in the register)');
  await button(page, 'Export PDF').click();
  await expect.poll(() => printed.length).toBe(1);
  expect(readHtmlTables(printed[0]!)[0]![1]).toEqual([
    'Cells',
    'Quiz',
    'Jan 4, 2027',
    '18 / 20',
    '90.0',
  ]);
  expect(printed[0]).not.toContain('Ana');
});

test('a choice that leaves nothing gets a message, not a file', async ({ school, open }) => {
  const { teacher, path } = await classWithQuiz(school, { Ana: 15 });
  const page = await open(teacher, `${path}/export`);
  await pick(page, 'Homework');
  await expect(text(page, /^No assessment matches/)).toBeVisible();
  await expect(button(page, 'Export xlsx')).toBeDisabled();

  await pick(page, 'Quizzes');
  await expect(button(page, 'Export xlsx')).toBeEnabled();
  await page.getByRole('switch', { name: 'Only between two dates' }).click();
  await field(page, 'From').fill('2027-01-05');
  await expect(text(page, 'Choose a day on or after the first')).toBeVisible();
  await expect(button(page, 'Export xlsx')).toBeDisabled();
});
