import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { exportOffice, exportPrint, exportReportsZip, missingFrom } from './export';
import { options, quiz, sized, tableOf, weightedClass } from './testing/gradebooks';
import { readDocxTables, readHtmlTables, readSheets, readZip } from './testing';

const table = tableOf(quiz);
const withComments = { ...options, includeComments: true };
const asReports = { ...withComments, content: 'reports' } as const;
const weighted = tableOf(weightedClass);
const bytesOf = async (...args: Parameters<typeof exportOffice>) =>
  (await exportOffice(...args)).bytes;

test('a small class is never split over two pages', () => {
  const tables = readHtmlTables(exportPrint(sized(12, 60), options).html);
  expect(tables.length).toBeGreaterThan(2);
  // With its headings and its average.
  expect(new Set(tables.map((rows) => rows.length))).toEqual(new Set([14]));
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
        ['Cells', 'Quiz', 'Jan 4, 2027', '15 / 20', '75.0'],
        ['Neat\nwork'],
        ['Average', '', '', '', '75.0'],
      ],
      [
        ['Cells', 'Quiz', 'Jan 4, 2027', '18 / 20', '90.0'],
        ['Average', '', '', '', '90.0'],
      ],
      [['Cells', 'Quiz', 'Jan 4, 2027', '', ''], ['Was ill'], ['Average', '', '', '', '']],
    ]);
  });

  test('shows codes in the table, and term grades after it', async () => {
    const [grades, terms, comments] = await tablesOf(weighted, withComments);
    expect(grades!.map((cells) => cells.slice(-3))).toEqual([
      ['Lab', 'Exam', 'Average'],
      ['0.0 NH', '40.0', '73.3'],
      ['80.0 L', 'EX', '80.0'],
      ['', '75.0', '75.0'],
      ['40.0', '57.5', '76.1'],
    ]);
    expect(terms).toEqual([
      ['Student', 'Homework', 'Exams', 'Term percent', 'Grade'],
      ['Ana', '100.0', '40.0', '58.0', 'F'],
      ['Ben', '80.0', '', '80.0', 'B'],
      ['Cai', '', '75.0', '75.0', 'B *'],
      ['Class average', '', '', '71.0', ''],
    ]);
    expect(comments!.at(-1)).toEqual(['Ana', 'Term comment', 'Revise for exams.']);
  });

  test('says in a report what was not handed in, dropped and weighted', async () => {
    const [marks, breakdown, , bens] = await tablesOf(weighted, asReports);
    expect(marks![5]).toEqual([
      'Lab',
      'Homework',
      'Jan 8, 2027',
      '0 / 5',
      '0.0',
      'Not handed in, Dropped',
    ]);
    expect(breakdown).toEqual([
      ['Category', 'Weight', 'Counts for', 'Points', 'Percent'],
      ['Homework', '30', '30.0%', '20 / 20', '100.0'],
      ['Exams', '70', '70.0%', '40 / 100', '40.0'],
      ['Term percent', '', '', '', '58.0'],
    ]);
    expect(bens!.slice(1, 3)).toEqual([
      ['Homework', '30', '100.0%', '16 / 20', '80.0'],
      ['Exams', '70', '–', '', ''],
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

test.each(['xlsx', 'docx'] as const)('compresses even a small %s', async (format) => {
  const bytes = await bytesOf(sized(35, 20), format, options);
  const unpacked = Object.values(await readZip(bytes)).reduce((sum, { length }) => sum + length, 0);
  expect(bytes.length).toBeLessThan(unpacked / 4);
});

describe('reports', () => {
  const long = { ...sized(2, 90), schoolName: 'Hill & Dale School' };

  test('have the school, teacher, term grade, chart, comment and lines to sign', async () => {
    const own = { ...tableOf(weightedClass, { studentId: 's0' }), schoolName: 'Riverside' };
    const parts = Object.values(await readZip(await bytesOf(own, 'docx', asReports)));
    const docx = Buffer.concat(parts).toString();
    for (const file of [docx, exportPrint(own, asReports).html]) {
      for (const shown of [
        'Riverside',
        'Teacher: Ms Okafor',
        'Student number: 007',
        '>58.0%<',
        '>F<',
        'Revise for exams.',
        'Parent or guardian',
        'Not handed in: counts as zero.',
      ])
        expect(file).toContain(shown);
    }
    const bars = /<c:numLit>.*<\/c:numLit>/.exec(docx)![0].match(/(?<=<c:v>)[\d.]+/g);
    expect(bars).toEqual(['100', '100', '100', '100', '0', '40']);
    expect(exportPrint(own, asReports).html.match(/<rect /g)).toHaveLength(6);
    expect(exportPrint(own, { ...asReports, includeComments: false }).html).not.toContain('Revise');
  });

  test("name their student on every printed page, and count that student's pages", () => {
    const pages = exportPrint(long, asReports).html.split('<section>').slice(1);
    expect(
      pages.map((page) => /<header.*?(Pupil \d).*(Page \d of \d)/s.exec(page)!.slice(1).join()),
    ).toEqual(
      [0, 1].flatMap((pupil) => [1, 2, 3].map((page) => `Pupil ${pupil},Page ${page} of 3`)),
    );
  });

  test('come as a zip, with a file under each name and nothing of the others in it', async () => {
    const students = ['Ana/Ruiz', 'Ana:Ruiz', 'Zoë 王'];
    const { name, bytes } = await exportReportsZip(tableOf({ ...quiz, students }), asReports);
    expect(name).toBe('Biology 2B student reports 2027-01-06.zip');
    const files = await readZip(bytes);
    expect(Object.keys(files)).toEqual([
      'Biology 2B Ana Ruiz report 2027-01-06.docx',
      'Biology 2B Ana Ruiz report 2027-01-06 (2).docx',
      'Biology 2B Zoë 王 report 2027-01-06.docx',
    ]);
    const texts = await Promise.all(
      Object.values(files).map(async (file) =>
        Buffer.concat(Object.values(await readZip(file))).toString(),
      ),
    );
    expect(texts.map((text) => text.includes('<c:chartSpace'))).toEqual([true, false, true]);
    const held = texts.map((text) =>
      [...students, 'Was ill', '90.0', '75.0'].filter((each) => text.includes(each)),
    );
    expect(held).toEqual([
      ['Ana:Ruiz', '90.0'],
      ['Ana/Ruiz', 'Was ill'],
      ['Zoë 王', '75.0'],
    ]);
  });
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
    { seed: 5, numRuns: 50 },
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
