import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { exportOffice, exportPrint, missingFrom } from './export';
import { options, tableOf } from './testing/gradebooks';
import { readDocxTables, readHtmlTables, readPart, readSheets, readWorkbook } from './testing';

const quiz = {
  students: ['Cai', 'Ben', 'Ana'],
  assessments: [
    { title: 'Cells', maxScore: 20, marks: [[null, 'Was ill'], 18, [15, 'Neat\vwork']] as const },
  ],
};
const table = tableOf(quiz);
const withComments = { ...options, includeComments: true };
const bytesOf = async (...args: Parameters<typeof exportOffice>) =>
  (await exportOffice(...args)).bytes;

const sized = (students: number, assessments: number) =>
  tableOf({
    students: Array.from({ length: students }, (_, index) => `Pupil ${index}`),
    assessments: Array.from({ length: assessments }, (_, column) => ({
      title: `Task ${column}`,
      maxScore: 100,
      marks: Array.from({ length: students }, (_, row) => (row + column) % 101),
    })),
  });

describe('xlsx', () => {
  test('holds the table, then scores and statistics', async () => {
    expect(await readSheets(await bytesOf(table, 'xlsx', options))).toEqual({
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
      ],
    });
  });

  test('has live averages, one decimal, frozen names, a filter and print titles', async () => {
    const [sheet] = (await readWorkbook(await bytesOf(table, 'xlsx', options))).worksheets;
    expect(sheet!.getCell('C2').formula).toContain('AVERAGE(B2:B2)');
    expect([sheet!.getCell('B2').numFmt, sheet!.getCell('C2').numFmt]).toEqual(['0.0', '0.0']);
    expect(sheet).toMatchObject({
      views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
      autoFilter: 'A1:C4',
      pageSetup: { paperSize: 9, orientation: 'portrait', printTitlesRow: '1:1' },
    });
  });

  test('names each cell once, past column Z too', async () => {
    const xml = await readPart(
      await bytesOf(sized(2, 60), 'xlsx', options),
      'xl/worksheets/sheet1.xml',
    );
    const references = [...xml.matchAll(/<c r="(\w+)"/g)].map(([, reference]) => reference);
    expect([new Set(references).size, references.at(-1)]).toEqual([3 * 62, 'BJ3']);
  });
});

describe.each([
  ['docx', async (of, how) => readDocxTables(await bytesOf(of, 'docx', how))],
  ['print HTML', async (of, how) => readHtmlTables(exportPrint(of, how).html)],
])('%s', (_, tablesOf) => {
  test('holds the table with class averages, and comments only on request', async () => {
    const grades = [
      ['Student', 'Cells', 'Average'],
      ['Ana', '75.0', '75.0'],
      ['Ben', '90.0', '90.0'],
      ['Cai', '', ''],
      ['Class average', '82.5', '82.5'],
    ];
    expect(await tablesOf(table, options)).toEqual([grades]);
    expect(await tablesOf(table, withComments)).toEqual([
      grades,
      [
        ['Student', 'Assessment', 'Comment'],
        ['Ana', 'Cells', 'Neat\nwork'],
        ['Cai', 'Cells', 'Was ill'],
      ],
    ]);
  });

  test('writes the decimal mark of the language', async () => {
    expect((await tablesOf(table, { ...options, locale: 'es-ES' }))[0]![1]).toEqual([
      'Ana',
      '75,0',
      '75,0',
    ]);
  });

  test('splits a wide table into blocks that repeat the names, and loses no figure', async () => {
    const wide = sized(40, 70);
    const figures = new Map<string, string[]>();
    for (const [header, ...rows] of await tablesOf(wide, options)) {
      expect(header!.length).toBeLessThan(15);
      expect(header![0]).toBe('Student');
      for (const [name, ...cells] of rows)
        figures.set(name!, [...(figures.get(name!) ?? []), ...cells]);
    }
    for (const { name, percents, average } of wide.rows) {
      expect(figures.get(name)!.map(Number)).toEqual([...percents, average]);
    }
  });

  test('gives each student a report of their own', async () => {
    const reports = await tablesOf(table, { ...withComments, content: 'reports' });
    expect(reports.map((rows) => rows.slice(1))).toEqual([
      [
        ['Cells', 'Quiz', 'Jan 4, 2027', '15 / 20', '75.0', 'Neat\nwork'],
        ['Average', '', '', '', '75.0', ''],
      ],
      [
        ['Cells', 'Quiz', 'Jan 4, 2027', '18 / 20', '90.0'],
        ['Average', '', '', '', '90.0'],
      ],
      [
        ['Cells', 'Quiz', 'Jan 4, 2027', '', '', 'Was ill'],
        ['Average', '', '', '', '', ''],
      ],
    ]);
  });
});

test("one student's report says nothing of the others", () => {
  const { html, name } = exportPrint(tableOf(quiz, { studentId: 's2' }), {
    ...withComments,
    content: 'reports',
  });
  expect(name).toBe('Biology 2B Ana report 2027-01-06.pdf');
  expect(html).not.toMatch(/Ben|Cai|Was ill|90\.0|82\.5/);
});

test('turns the page only when the table needs it', () => {
  expect(exportPrint(table, { ...options, paper: 'letter' })).toMatchObject({
    width: 612,
    height: 792,
  });
  expect(exportPrint(sized(3, 9), options)).toMatchObject({ width: 842, height: 595 });
});

test('compresses a file that would be too large to e-mail', async () => {
  const bytes = await bytesOf(sized(200, 100), 'docx', { ...options, content: 'reports' });
  expect(bytes.length).toBeLessThan(1_000_000);
  expect(await readPart(bytes, 'word/document.xml')).toContain('Pupil 199');
});

test('refuses an empty table with its cause', async () => {
  const [noStudents, noAssessments] = [
    tableOf({ ...quiz, students: [] }),
    tableOf({ ...quiz, assessments: [] }),
  ];
  expect([noStudents, noAssessments, table].map(missingFrom)).toEqual([
    'students',
    'assessments',
    null,
  ]);
  await expect(exportOffice(noStudents, 'xlsx', options)).rejects.toThrow('no students');
  expect(() => exportPrint(noAssessments, options)).toThrow('no assessments');
});

const awkward = [
  '=1+1',
  '+1',
  '-1',
  '@a',
  '007',
  '<b>&amp;"',
  ']]>',
  '_x0041_',
  '🌱',
  '王小明',
  'مريم حسن',
  'अनन्या',
  '\u0000',
  '\v',
  '\ud83c',
  '&P',
  ' ',
];
const text = fc.string({
  unit: fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'binary', maxLength: 3 })),
  minLength: 1,
});

test('any name, title and comment is read back from each format', async () => {
  await fc.assert(
    fc.asyncProperty(text, text, text, text, async (group, student, title, comment) => {
      const odd = tableOf({
        group,
        students: [`${student}.`],
        assessments: [{ title: `${title}.`, maxScore: 1, marks: [[1, `${comment}.`]] }],
      });
      const shown = [odd.rows[0]!.name, odd.columns[0]!.heading];
      const visible = (written: unknown) =>
        String(written).replace(/[\s\p{Cc}\p{Cs}\ufffd-\uffff]/gu, '');
      const remarks = [
        (await readSheets(await bytesOf(odd, 'xlsx', withComments))).Comments![1]!,
        (await readDocxTables(await bytesOf(odd, 'docx', withComments))).at(-1)![1]!,
        readHtmlTables(exportPrint(odd, withComments).html).at(-1)![1]!,
      ];
      for (const cells of remarks) {
        expect(cells.slice(0, 2)).toEqual(shown);
        expect([cells[0], cells[1], cells.at(-1)].map(visible)).toEqual(
          [student, title, comment].map((each) => `${visible(each)}.`),
        );
      }
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('names files after the group and the day, legally whatever the group is called', async () => {
  expect((await exportOffice(table, 'xlsx', options)).name).toBe(
    'Biology 2B grades 2027-01-06.xlsx',
  );
  const group = fc.oneof(
    text,
    fc.constantFrom('../..', 'CON.x', 'a/b\\c:d*?"<>|', '🌱'.repeat(80)),
  );
  fc.assert(
    fc.property(group, group, (name, student) => {
      const file = exportPrint(tableOf({ ...quiz, group: name, students: [student] }), {
        ...options,
        content: 'reports',
      }).name;
      expect(file).toMatch(/^(?![. ]|con\.)[^\\/:*?"<>|\p{Cc}\p{Cs}]*report 2027-01-06\.pdf$/iu);
      expect(Buffer.byteLength(file)).toBeLessThan(255);
    }),
    { seed: 5, numRuns: 200 },
  );
});
