import { expect, test } from 'vitest';
import { exportClasses, exportOffice } from '../export';
import type { ExportOptions } from '../options';
import type { GradeTable } from '../table';
import { readPart, readSheets, readWorkbook } from '../testing';
import { options, quiz, sized, tableOf, weightedClass } from '../testing/gradebooks';

const table = tableOf(quiz);
const weighted = tableOf(weightedClass);
const xlsxOf = async (of: GradeTable, choices: Partial<ExportOptions> = {}) =>
  (await exportOffice(of, 'xlsx', { ...options, ...choices })).bytes;

test('holds the table, then scores and statistics', async () => {
  expect(await readSheets(await xlsxOf(table))).toEqual({
    Grades: [
      ['Student', 'Cells', 'Average'],
      ['Ana', 75, 75],
      ['Ben', 90, 90],
      ['Cai', null, null],
    ],
    Scores: [
      ['Student', 'Cells'],
      ['Maximum', 20],
      ['Ana', 15],
      ['Ben', 18],
      ['Cai', null],
    ],
    Statistics: [
      expect.any(Array),
      ['Cells', 'Quiz', new Date('2027-01-04'), 20, 2, 82.5, 82.5, 75, 90],
      ['Class average', null, null, null, 2, 82.5, 82.5, 75, 90],
    ],
    Key: expect.arrayContaining([['NH', 'Not handed in: counts as zero.']]),
  });
});

test('has live averages, one decimal, frozen names, a filter and print titles', async () => {
  const [sheet] = (await readWorkbook(await xlsxOf(table))).worksheets;
  expect(sheet!.getCell('C2').formula).toContain('AVERAGE(B2:B2)');
  expect([sheet!.getCell('B2').numFmt, sheet!.getCell('C2').numFmt]).toEqual(['0.0', '0.0']);
  expect(sheet).toMatchObject({
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
    autoFilter: 'A1:C4',
    pageSetup: { paperSize: 9, orientation: 'portrait' },
  });
  const [large] = (await readWorkbook(await xlsxOf(sized(30, 20)))).worksheets;
  expect(large!.pageSetup).toMatchObject({ printTitlesRow: '1:1', printTitlesColumn: 'A:A' });
});

test('writes each formula once, and names its cells, past column Z too', async () => {
  const xml = await readPart(await xlsxOf(sized(2, 60)), 'xl/worksheets/sheet1.xml');
  const references = [...xml.matchAll(/<c r="(\w+)"/g)].map(([, reference]) => reference);
  expect([new Set(references).size, references.at(-1)]).toEqual([1 + 2 * 62, 'BJ3']);
  expect(xml.match(/<f [^>]*ref="[\w:]+"/g)).toEqual([
    '<f t="shared" ref="B2:BI3"',
    '<f t="shared" ref="BJ2:BJ3"',
  ]);
});

test('keeps the table first and whole, with codes, details and term grades beside it', async () => {
  const bytes = await xlsxOf(weighted, {
    includeComments: true,
    includeNumbers: true,
    includeEmails: true,
  });
  const sheets = await readSheets(bytes);
  expect(Object.keys(sheets)).toEqual([
    'Grades',
    'Scores',
    'Term grades',
    'Scale',
    'Late work',
    'Comments',
    'Statistics',
    'Key',
  ]);
  expect(sheets.Grades![1]).toEqual([
    'Ana',
    100,
    100,
    100,
    100,
    0,
    40,
    73.3,
    '007',
    'ana@school.test',
  ]);
  expect(sheets.Scores!.map((cells) => cells.slice(5, 7))).toEqual([
    ['Lab', 'Exam'],
    [5, 100],
    ['Homework', 'Exams'],
    ['NH', 40],
    [4, 'EX'],
    [null, 75],
  ]);
  expect(sheets['Term grades']!.map((cells) => cells.slice(3, 9))).toEqual([
    ['Homework', 'Exams', 'Term percent', 'Grade', 'Set by the teacher', 'Term comment'],
    [30, 70, null, null, null, null],
    ['Lowest dropped', null, null, null, null, null],
    [100, 40, 58, 'F', null, 'Revise for exams.'],
    [80, null, 80, 'B', null, null],
    [null, 75, 75, 'B', 'B', null],
  ]);
  expect(sheets['Late work']![1]).toEqual(['Ben', 'Lab', new Date('2027-01-08')]);
  const [grades] = (await readWorkbook(bytes)).worksheets;
  expect(['F2', 'F3', 'G3'].map((cell) => grades!.getCell(cell).numFmt)).toEqual([
    '0.0;-0.0;0.0" NH";@',
    '0.0" L";-0.0;0.0" L";@" L"',
    '0.0;-0.0;0.0;@" EX"',
  ]);
});

test('holds no number, address or comment unless asked', async () => {
  const strings = await readPart(await xlsxOf(weighted), 'xl/sharedStrings.xml');
  expect(strings).not.toMatch(/007|school\.test|Revise|Ran out/);
});

test('gives each class sheets of its own, under names that Excel accepts', async () => {
  const groups = [
    'Biology 2B',
    'biology 2b',
    "Year 10 Biology: Ms O'Neil's set A",
    "Year 10 Biology: Ms O'Neil's set B",
    '🌱'.repeat(40),
    '[?]',
    '///',
  ];
  const { name, bytes } = await exportClasses(
    groups.map((group) => tableOf({ ...quiz, group })),
    options,
  );
  expect(name).toBe('All classes grades 2027-01-06.xlsx');
  const { worksheets } = await readWorkbook(bytes);
  const names = worksheets.map((sheet) => sheet.name);
  expect(new Set(names.map((each) => each.toLowerCase())).size).toBe(3 * groups.length + 1);
  for (const each of names) expect(each).toMatch(/^[^\\/?*[\]:'\ufffd]{1,31}$/);
  expect(names.slice(0, 4)).toEqual([
    'Biology 2B Grades',
    'Biology 2B Scores',
    'Biology 2B Statistics',
    'biology 2b (2) Grades',
  ]);
  expect(names[9]).toMatch(/^Year 10.*….*set B Grades$/);
  expect(worksheets[3]!.getCell('B2').formula).toContain("'biology 2b (2) Scores'!");
});
