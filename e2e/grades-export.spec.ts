import { readFile } from 'node:fs/promises';
import {
  readDocxTables,
  readHtmlTables,
  readSheets,
  readWorkbook,
  readZip,
} from '@textbook/gradebook/testing';
import { classesWithTermGrade } from '../tools/testing/termGrades';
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
const toggle = (page: Page, name: string) => page.getByRole('switch', { name }).click();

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
  await toggle(page, 'Only between two dates');
  await field(page, 'From').fill('2027-01-05');
  await expect(text(page, 'Choose a day on or after the first')).toBeVisible();
  await expect(button(page, 'Export xlsx')).toBeDisabled();
});

test('reports come as a zip under the school’s name, and all classes as one workbook', async ({
  school,
  open,
}) => {
  const { teacher, path } = await classesWithTermGrade(school);
  const page = await open(teacher, `${path}/export`);
  const widths = await Promise.all(
    ['Spreadsheet', 'Document', 'PDF'].map(
      async (name) => (await page.getByRole('radio', { name }).boundingBox())!.width,
    ),
  );
  expect(Math.max(...widths) - Math.min(...widths)).toBeLessThan(1);

  await toggle(page, 'All my classes');
  await toggle(page, 'Include student numbers');
  await expect(text(page, 'Left out, with nothing to export: Physics 1A')).toBeVisible();
  const workbook = await download(page, 'xlsx');
  expect(workbook.name).toMatch(/^All classes grades /);
  const sheets = await readSheets(workbook.bytes);
  expect(sheets['Biology 2B Term grades']![1]!.slice(0, 4)).toEqual(['Ana', '007', 75, 'C']);
  expect(sheets['Chemistry 3C Grades']![1]).toEqual(['Ben', 50, 50, null]);

  await pick(page, 'Student reports');
  await expect(text(page, /^A browser prints one PDF at a time/)).toBeVisible();
  await pick(page, 'Document');
  await toggle(page, 'A file for each student');
  await button(page, /^School/).click();
  await field(page, 'School name').fill('Riverside School');
  await button(page, 'Save').click();
  await expect(field(page, 'School name')).toBeHidden();
  await expectAccessible(page);
  const reports = await readZip((await download(page, 'zip')).bytes);
  expect(Object.keys(reports).map((name) => name.replace(/[\d-]{10}/, 'DAY'))).toEqual([
    'Biology 2B Ana report DAY.docx',
    'Biology 2B Ben report DAY.docx',
  ]);
  const anas = Buffer.concat(Object.values(await readZip(Object.values(reports)[0]!))).toString();
  for (const shown of ['Riverside School', teacher.name, 'A steady term.'])
    expect(anas).toContain(shown);
  expect(anas).not.toContain('Ben');
});
